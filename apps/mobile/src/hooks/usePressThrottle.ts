import { useRef } from "react";
import { useServices } from "./useServices";

const MIN_PRESS_INTERVAL_MS = 600;

/**
 * Returns a function that runs `handler` unless it ran one a moment ago. On a button that changes
 * into its opposite, the second press of a double tap would otherwise reverse the first.
 */
export function usePressThrottle() {
  const { clock } = useServices();
  const lastPressTimestamp = useRef(0);

  return (handler: () => void) => {
    const timestamp = clock.getTimestamp();
    if (Math.abs(timestamp - lastPressTimestamp.current) < MIN_PRESS_INTERVAL_MS) return;
    lastPressTimestamp.current = timestamp;
    handler();
  };
}
