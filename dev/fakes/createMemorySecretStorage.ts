import type { SecretKey, SecretStorage } from "@ringlet/platform/secretStorage";

export function createMemorySecretStorage(): SecretStorage {
  const values = new Map<SecretKey, string>();
  return {
    getSecret: async (key) => values.get(key) ?? null,
    setSecret: async (key, value) => void values.set(key, value),
    deleteSecret: async (key) => void values.delete(key),
  };
}
