import { createCipheriv, createDecipheriv, pbkdf2Sync, randomBytes } from "node:crypto";
import {
  type CryptoProvider,
  KEY_BYTE_COUNT,
  NONCE_BYTE_COUNT,
  TAG_BYTE_COUNT,
} from "@ringlet/platform/cryptoProvider";

/** Real cryptography through synchronous calls, so that it completes under fake timers. */
export const nodeCryptoProvider: CryptoProvider = {
  createRandomBytes: async (byteCount) => randomBytes(byteCount),

  deriveKey: async (password, salt, iterationCount) =>
    pbkdf2Sync(password, salt, iterationCount, KEY_BYTE_COUNT, "sha256"),

  async encryptBytes(plaintext, key) {
    const nonce = randomBytes(NONCE_BYTE_COUNT);
    const cipher = createCipheriv("aes-256-gcm", key, nonce);
    return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
  },

  async decryptBytes(payload, key) {
    const decipher = createDecipheriv("aes-256-gcm", key, payload.subarray(0, NONCE_BYTE_COUNT));
    decipher.setAuthTag(payload.subarray(-TAG_BYTE_COUNT));
    const ciphertext = payload.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
  },
};
