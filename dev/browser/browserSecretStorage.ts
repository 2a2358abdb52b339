import type { SecretStorage } from "@ringlet/platform/secretStorage";

/** Survives a reload. A browser has no keychain, so these values are not protected. */
export const browserSecretStorage: SecretStorage = {
  getSecret: async (key) => localStorage.getItem(key),
  setSecret: async (key, value) => localStorage.setItem(key, value),
  deleteSecret: async (key) => localStorage.removeItem(key),
};
