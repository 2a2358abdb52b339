import { type ReactNode, useDeferredValue } from "react";

type DeferredContentProps = { fallback?: ReactNode; children: ReactNode };

/** Mounts `children` in a background render, so that they do not delay a screen's first frame. */
export function DeferredContent({ fallback = null, children }: DeferredContentProps) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : fallback;
}
