import type { LockConfig } from "@ringlet/domain/appLock/lockConfigSchema";

const COUNTDOWN_INTERVAL_MS = 1000;

export type LockState = {
  /** `unknown` until the secret has been read, and after a failed read. It counts as locked. */
  status: "unknown" | "off" | "locked" | "unlocked";
  config: LockConfig | null;
  isForeground: boolean;
  /** The time until the next PIN attempt is accepted. */
  lockoutSeconds: number;
};

/**
 * Returns an observable `LockState`. In the foreground `lockoutSeconds` decreases with each timer
 * event and not with the clock, so a change of the clock has no effect on it.
 */
export function createLockState() {
  const listeners = new Set<() => void>();
  let state: LockState = { status: "unknown", config: null, isForeground: true, lockoutSeconds: 0 };
  let countdownTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function updateState(changes: Partial<LockState>) {
    state = { ...state, ...changes };
    scheduleCountdown();
    for (const listener of listeners) listener();
  }

  function scheduleCountdown() {
    clearTimeout(countdownTimeoutId);
    if (!state.isForeground || state.lockoutSeconds === 0) return;
    const lockoutSeconds = state.lockoutSeconds - 1;
    countdownTimeoutId = setTimeout(() => updateState({ lockoutSeconds }), COUNTDOWN_INTERVAL_MS);
  }

  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  return { getState: () => state, updateState, subscribe };
}
