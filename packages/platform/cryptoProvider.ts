export const KEY_BYTE_COUNT = 32;
export const NONCE_BYTE_COUNT = 12;
export const TAG_BYTE_COUNT = 16;

export type CryptoProvider = {
  /** Uses a cryptographically secure generator. */
  createRandomBytes(byteCount: number): Promise<Uint8Array>;
  /** PBKDF2-SHA256. Resolves to `KEY_BYTE_COUNT` bytes. */
  deriveKey(password: Uint8Array, salt: Uint8Array, iterationCount: number): Promise<Uint8Array>;
  /** AES-256-GCM. Resolves to a payload: a random nonce, the ciphertext, and the tag. */
  encryptBytes(plaintext: Uint8Array, key: Uint8Array): Promise<Uint8Array>;
  /** Rejects in the same way for a wrong `key` and for a modified `payload`. */
  decryptBytes(payload: Uint8Array, key: Uint8Array): Promise<Uint8Array>;
};
