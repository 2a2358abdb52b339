import { SECRET_KEYS, type SecretStorage } from "@ringlet/platform/secretStorage";
import type { Services } from "@ringlet/platform/services";
import { hasDatabase } from "../persistence/readSnapshot";

/** The `appLock` secret is deleted last, so a rejection leaves the lock on. */
export async function deleteSecrets(secretStorage: SecretStorage): Promise<void> {
  const otherKeys = SECRET_KEYS.filter((key) => key !== "appLock");
  await Promise.all(otherKeys.map((key) => secretStorage.deleteSecret(key)));
  await secretStorage.deleteSecret("appLock");
}

/**
 * Deletes the secrets of an earlier install, which the iOS keychain retains. Call it before
 * `openStore` creates the database. Rejects, without deleting, when `storage` cannot be read.
 */
export async function deleteSecretsOnFirstLaunch({
  storage,
  secretStorage,
}: Services): Promise<void> {
  if (!(await hasDatabase(storage))) await deleteSecrets(secretStorage);
}
