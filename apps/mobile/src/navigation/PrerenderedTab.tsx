import { useIsFocused, useNavigation } from "@react-navigation/native";
import { Activity, type ReactNode, useEffect, useState } from "react";

/** The delay between mounting and the first render of an unfocused tab. */
export const PRERENDER_DELAY_MS = 250;

/**
 * Until their tab is first focused, `children` render at idle priority and run no effects, so they
 * neither delay an input nor subscribe to the store. After that the tab is frozen while blurred.
 */
export function PrerenderedTab({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  const [isDelayOver, setIsDelayOver] = useState(false);
  if (isFocused && !wasFocused) setWasFocused(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsDelayOver(true), PRERENDER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  useEffect(() => {
    if (wasFocused) navigation.setOptions({ freezeOnBlur: true });
  }, [navigation, wasFocused]);

  if (!wasFocused && !isDelayOver) return null;
  return <Activity mode={wasFocused ? "visible" : "hidden"}>{children}</Activity>;
}
