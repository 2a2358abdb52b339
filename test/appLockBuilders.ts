import { createMemorySecretStorage } from "@ringlet/dev/fakes/createMemorySecretStorage";
import { createAppLock } from "@ringlet/store/appLock/createAppLock";
import { createTestServices } from "./createTestServices";

export const TEST_PIN = "2580";
export const WRONG_PIN = "1111";

/** Returns secret storage in which the lock is on. With `method` "pin", the PIN is `TEST_PIN`. */
export async function buildLockSecrets(method: "device" | "pin" = "pin") {
  const secretStorage = createMemorySecretStorage();
  const appLock = createAppLock({ ...createTestServices(), secretStorage });
  await appLock.loadConfig();
  if (method === "pin") await appLock.setPin(TEST_PIN);
  else await appLock.unlockWithDevice("Turn on the app lock");
  return secretStorage;
}
