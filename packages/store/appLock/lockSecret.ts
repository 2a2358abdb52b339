import { type LockConfig, lockConfigSchema } from "@ringlet/domain/appLock/lockConfigSchema";
import type { SecretStorage } from "@ringlet/platform/secretStorage";

/** Resolves to null when the lock is off. Rejects when the secret is unreadable or malformed. */
export async function readLockConfig(secretStorage: SecretStorage): Promise<LockConfig | null> {
  const secret = await secretStorage.getSecret("appLock");
  return secret === null ? null : lockConfigSchema.parse(JSON.parse(secret));
}

export function writeLockConfig(secretStorage: SecretStorage, config: LockConfig): Promise<void> {
  return secretStorage.setSecret("appLock", JSON.stringify(config));
}
