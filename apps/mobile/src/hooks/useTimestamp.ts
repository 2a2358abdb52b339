import { useIsFocused } from "@react-navigation/native";
import { useEffect, useReducer } from "react";
import { useServices } from "./useServices";

/**
 * Returns the current timestamp, and re-renders the caller every `intervalMs` while its screen is
 * focused. A null `intervalMs` stops the updates. Call it in the smallest component that shows time.
 */
export function useTimestamp(intervalMs: number | null): number {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    if (intervalMs === null || !isFocused) return;
    const intervalId = setInterval(requestRender, intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs, isFocused]);

  return clock.getTimestamp();
}
