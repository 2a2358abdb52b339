import { useIsFocused } from "@react-navigation/native";
import { useEffect, useReducer } from "react";
import { useServices } from "./useServices";

/**
 * Returns the current timestamp, and re-renders the caller at each multiple of `intervalMs` after
 * `originTimestamp` while its screen is focused. A null `intervalMs` stops the updates. Call it in
 * the smallest component that shows time.
 */
export function useTimestamp(intervalMs: number | null, originTimestamp = 0): number {
  const { clock, lifecycle } = useServices();
  const isFocused = useIsFocused();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  // Each render schedules the next. `setInterval` drifts, which makes a countdown skip seconds.
  useEffect(() => {
    if (intervalMs === null || !isFocused) return;
    const delayMs = intervalMs - ((clock.getTimestamp() - originTimestamp) % intervalMs);
    const timeoutId = setTimeout(requestRender, delayMs);
    return () => clearTimeout(timeoutId);
  });

  // Timers stop in the background.
  useEffect(() => lifecycle.addChangeListener(requestRender), [lifecycle]);

  return clock.getTimestamp();
}
