import { useTheme } from "../theme/ThemeScope";
import { useServices } from "./useServices";

/** Returns a function that plays the current look's haptic effect for completing something. */
export function useCompletionHaptic(): () => void {
  const { haptics } = useServices();
  const { look } = useTheme();
  return () => haptics.playEffect(look === "playful" ? "light" : "soft");
}
