import { fromByteArray } from "base64-js";
import { aesDecryptAsync } from "expo-crypto";

import { createCrypto } from "../../services/crypto";

jest.mock("expo-crypto", () => ({
  AESEncryptionKey: { import: async () => ({}) },
  AESSealedData: {
    fromCombined: (bytes) => ({ combinedSize: bytes.length, ivSize: 12, tagSize: 16 })
  },
  aesDecryptAsync: jest.fn()
}));

const IV_AND_TAG_BYTE_COUNT = 28;

test.each([0, 16])("decrypts text that is followed by %i zero bytes", async (paddingByteCount) => {
  const plaintext = new TextEncoder().encode("雨の鎌倉");
  const ciphertext = fromByteArray(new Uint8Array(plaintext.length + IV_AND_TAG_BYTE_COUNT));
  const outputBuffer = new Uint8Array(plaintext.length + paddingByteCount);
  outputBuffer.set(plaintext);
  aesDecryptAsync.mockResolvedValue(outputBuffer);

  expect(await createCrypto().decryptText(ciphertext, "00")).toBe("雨の鎌倉");
});
