import {
  type CryptoProvider,
  KEY_BYTE_COUNT,
  NONCE_BYTE_COUNT,
  TAG_BYTE_COUNT,
} from "@ringlet/platform/cryptoProvider";
import {
  AESEncryptionKey,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
  getRandomBytesAsync,
} from "expo-crypto";
import { pbkdf2 } from "react-native-quick-crypto";

export const cryptoProvider: CryptoProvider = {
  createRandomBytes: getRandomBytesAsync,

  deriveKey(password, salt, iterationCount) {
    return new Promise((resolve, reject) => {
      pbkdf2(password, salt, iterationCount, KEY_BYTE_COUNT, "sha256", (error, key) => {
        if (key) resolve(new Uint8Array(key));
        else reject(error);
      });
    });
  },

  async encryptBytes(plaintext, key) {
    const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key));
    return sealedData.combined();
  },

  async decryptBytes(payload, key) {
    const sealedData = AESSealedData.fromCombined(payload);
    const plaintext = await aesDecryptAsync(sealedData, await AESEncryptionKey.import(key));
    // On some Android devices, expo-crypto 57 appends zero bytes to the plaintext.
    return plaintext.subarray(0, payload.length - NONCE_BYTE_COUNT - TAG_BYTE_COUNT);
  },
};
