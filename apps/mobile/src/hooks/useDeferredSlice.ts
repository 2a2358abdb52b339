import { useDeferredValue } from "react";

/**
 * Returns the first `initialCount` of `elements` on mount, and then all of them in a background
 * render, so that content below the fold does not delay the first frame of a screen.
 */
export function useDeferredSlice<Element>(elements: Element[], initialCount: number): Element[] {
  const isLimited = useDeferredValue(false, elements.length > initialCount);
  return isLimited ? elements.slice(0, initialCount) : elements;
}
