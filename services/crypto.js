import { fromByteArray, toByteArray } from "base64-js";
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  randomUUID
} from "expo-crypto";

/** Random ids and AES-256-GCM. Keys are hexadecimal strings and ciphertexts are base64. */
export function createCrypto() {
  return {
    generateId: () => randomUUID(),

    async generateKey() {
      const key = await AESEncryptionKey.generate();
      return key.encoded("hex");
    },

    async encryptText(text, hexKey) {
      const key = await AESEncryptionKey.import(hexKey, "hex");
      const sealedData = await aesEncryptAsync(new TextEncoder().encode(text), key);
      return fromByteArray(await sealedData.combined());
    },

    async decryptText(ciphertext, hexKey) {
      const key = await AESEncryptionKey.import(hexKey, "hex");
      // On Android, fromCombined accepts only bytes.
      const sealedData = AESSealedData.fromCombined(toByteArray(ciphertext));
      return new TextDecoder().decode(await aesDecryptAsync(sealedData, key));
    }
  };
}
