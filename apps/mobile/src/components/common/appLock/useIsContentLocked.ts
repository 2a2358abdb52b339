import { createContext, use } from "react";

export const IsContentLockedContext = createContext(false);

/** Whether the caller is hidden by the lock screen. It is false inside the lock screen itself. */
export function useIsContentLocked(): boolean {
  return use(IsContentLockedContext);
}
