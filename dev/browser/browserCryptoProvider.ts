import {
  type CryptoProvider,
  KEY_BYTE_COUNT,
  NONCE_BYTE_COUNT,
} from "@ringlet/platform/cryptoProvider";

/** WebCrypto's types exclude a view that may be backed by a `SharedArrayBuffer`. */
const copyBytes = (bytes: Uint8Array) => new Uint8Array(bytes);

function importKey(key: Uint8Array, algorithmName: string, usage: KeyUsage) {
  return crypto.subtle.importKey("raw", copyBytes(key), algorithmName, false, [usage]);
}

export const browserCryptoProvider: CryptoProvider = {
  createRandomBytes: async (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),

  async deriveKey(password, salt, iterations) {
    const algorithm = { name: "PBKDF2", hash: "SHA-256", salt: copyBytes(salt), iterations };
    const baseKey = await importKey(password, algorithm.name, "deriveBits");
    return new Uint8Array(await crypto.subtle.deriveBits(algorithm, baseKey, KEY_BYTE_COUNT * 8));
  },

  async encryptBytes(plaintext, key) {
    const nonce = crypto.getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
    const algorithm = { name: "AES-GCM", iv: nonce };
    const aesKey = await importKey(key, algorithm.name, "encrypt");
    const ciphertextAndTag = await crypto.subtle.encrypt(algorithm, aesKey, copyBytes(plaintext));
    return new Uint8Array(await new Blob([nonce, ciphertextAndTag]).arrayBuffer());
  },

  async decryptBytes(payload, key) {
    const algorithm = { name: "AES-GCM", iv: payload.slice(0, NONCE_BYTE_COUNT) };
    const aesKey = await importKey(key, algorithm.name, "decrypt");
    const ciphertextAndTag = payload.slice(NONCE_BYTE_COUNT);
    return new Uint8Array(await crypto.subtle.decrypt(algorithm, aesKey, ciphertextAndTag));
  },
};
