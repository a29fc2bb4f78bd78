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
      const outputBuffer = await aesDecryptAsync(sealedData, key);
      // Android returns the cipher's whole buffer, which older versions pad with zero bytes.
      const byteCount = sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize;
      return new TextDecoder().decode(outputBuffer.subarray(0, byteCount));
    }
  };
}
