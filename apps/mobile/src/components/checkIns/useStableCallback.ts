import { useCallback, useLayoutEffect, useRef } from "react";

/** Returns a function whose identity never changes, and which calls the latest `callback`. */
export function useStableCallback<Arguments extends unknown[], Result>(
  callback: (...parameters: Arguments) => Result,
) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...parameters: Arguments) => callbackRef.current(...parameters), []);
}
