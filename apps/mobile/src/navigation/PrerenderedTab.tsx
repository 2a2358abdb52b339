import { useIsFocused, useNavigation } from "@react-navigation/native";
import { Activity, type ReactNode, useEffect, useState } from "react";

/**
 * Until their tab is first focused, `children` render at idle priority and run no effects, so they
 * neither delay an input nor subscribe to the store. After that the tab is frozen while blurred.
 */
export function PrerenderedTab({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) setWasFocused(true);

  useEffect(() => {
    if (wasFocused) navigation.setOptions({ freezeOnBlur: true });
  }, [navigation, wasFocused]);

  return <Activity mode={wasFocused ? "visible" : "hidden"}>{children}</Activity>;
}
