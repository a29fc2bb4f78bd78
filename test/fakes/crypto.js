import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from "node:crypto";

const ALGORITHM = "aes-256-gcm";

/** The crypto service on Node's AES-GCM, because expo-crypto has no implementation in Jest. */
export function createFakeCrypto() {
  return {
    generateId: () => randomUUID(),
    generateKey: async () => randomBytes(32).toString("hex"),

    async encryptText(text, hexKey) {
      const nonce = randomBytes(12);
      const cipher = createCipheriv(ALGORITHM, Buffer.from(hexKey, "hex"), nonce);
      const bytes = Buffer.concat([cipher.update(text, "utf8"), cipher.final()]);
      return [nonce, bytes, cipher.getAuthTag()].map((part) => part.toString("base64")).join(".");
    },

    async decryptText(ciphertext, hexKey) {
      const [nonce, bytes, tag] = ciphertext.split(".").map((part) => Buffer.from(part, "base64"));
      const decipher = createDecipheriv(ALGORITHM, Buffer.from(hexKey, "hex"), nonce);
      decipher.setAuthTag(tag);
      return Buffer.concat([decipher.update(bytes), decipher.final()]).toString("utf8");
    }
  };
}
