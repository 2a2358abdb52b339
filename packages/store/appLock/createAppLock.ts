import { type LockConfig, pinSchema } from "@ringlet/domain/appLock/lockConfigSchema";
import {
  createPinConfig,
  getLockoutSeconds,
  recordFailedAttempt,
  shouldLockOnResume,
} from "@ringlet/domain/appLock/lockRules";
import type { LifecycleState } from "@ringlet/platform/appLifecycle";
import type { Services } from "@ringlet/platform/services";
import { compareSync, hashSync } from "bcryptjs";
import { createSerialQueue } from "../serialQueue";
import { readLockConfig, writeLockConfig } from "./lockSecret";
import { createLockState } from "./lockState";

// Hashing blocks the JS thread, and bcrypt's default cost of 10 takes seconds without a JIT.
const BCRYPT_COST = 8;

type DeviceUnlockResult = "unlocked" | "denied" | "noDeviceLock";

export type AppLock = ReturnType<typeof createAppLock>;

/**
 * The lock is independent of the Redux store, so it also works when the store cannot be loaded.
 * Each function that writes the secret rejects, and changes nothing, when that write fails.
 */
export function createAppLock({ clock, deviceAuthentication, secretStorage }: Services) {
  const { getState, updateState, subscribe } = createLockState();
  const enqueueTask = createSerialQueue();
  let backgroundedAt: number | null = null;

  /** Reads the secret, at launch and whenever it may have been deleted. Never rejects. */
  async function loadConfig() {
    try {
      const config = await readLockConfig(secretStorage);
      const statusIfOn = getState().status === "unlocked" ? "unlocked" : "locked";
      const lockoutSeconds =
        config?.method === "pin" ? getLockoutSeconds(config, clock.getTimestamp()) : 0;
      updateState({ status: config ? statusIfOn : "off", config, lockoutSeconds });
    } catch {
      updateState({ status: "unknown", config: null, lockoutSeconds: 0 });
    }
  }

  function markUnlocked(config: LockConfig) {
    // Android's credential prompt puts the app in the background. That time does not count.
    if (backgroundedAt !== null) backgroundedAt = clock.getTimestamp();
    updateState({ status: "unlocked", config });
  }

  async function saveAndUnlock(config: LockConfig) {
    await writeLockConfig(secretStorage, config);
    markUnlocked(config);
  }

  /** Unlocks with the system prompt. When the lock is off, a success turns it on. */
  async function unlockWithDevice(promptMessage: string): Promise<DeviceUnlockResult> {
    const { status, config } = getState();
    if (status === "unknown" || config?.method === "pin") return "denied";
    if (!(await deviceAuthentication.hasDeviceLock())) return "noDeviceLock";
    if (!(await deviceAuthentication.authenticateUser(promptMessage))) return "denied";

    if (config) markUnlocked(config);
    else await saveAndUnlock({ method: "device" });
    return "unlocked";
  }

  /** Resolves to whether `pin` was accepted. */
  async function unlockWithPin(pin: string): Promise<boolean> {
    const { config, lockoutSeconds } = getState();
    if (config?.method !== "pin" || lockoutSeconds > 0) return false;

    // The attempt is stored as failed before the comparison, so killing the app cannot undo it.
    const timestamp = clock.getTimestamp();
    const failedConfig = recordFailedAttempt(config, timestamp);
    await writeLockConfig(secretStorage, failedConfig);

    if (compareSync(pin, config.pinHash)) {
      await saveAndUnlock(createPinConfig(config.pinHash));
      return true;
    }
    updateState({
      config: failedConfig,
      lockoutSeconds: getLockoutSeconds(failedConfig, timestamp),
    });
    return false;
  }

  /** Turns the lock on with `pin`, or replaces the current PIN. */
  async function setPin(pin: string) {
    await saveAndUnlock(createPinConfig(hashSync(pinSchema.parse(pin), BCRYPT_COST)));
  }

  async function disableLock() {
    await secretStorage.deleteSecret("appLock");
    updateState({ status: "off", config: null });
  }

  function handleLifecycleChange(lifecycleState: LifecycleState) {
    let { status } = getState();
    if (lifecycleState === "background") backgroundedAt ??= clock.getTimestamp();
    if (lifecycleState === "active" && backgroundedAt !== null) {
      const hasTimedOut = shouldLockOnResume(backgroundedAt, clock.getTimestamp());
      if (status === "unlocked" && hasTimedOut) status = "locked";
      backgroundedAt = null;
    }
    // A single update, so that no subscriber sees the app in the foreground before it has locked.
    updateState({ status, isForeground: lifecycleState === "active" });
  }

  return {
    getState,
    subscribe,
    loadConfig,
    unlockWithDevice,
    unlockWithPin: (pin: string) => enqueueTask(() => unlockWithPin(pin)),
    setPin,
    disableLock,
    handleLifecycleChange,
  };
}
