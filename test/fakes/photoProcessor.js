import { InvalidPhotoError } from "../../utils/captureErrors";

/** Rejects a picked photo that has an `invalidReason`. */
export function createFakePhotoProcessor() {
  return {
    async processPhoto({ uri, width, height, invalidReason }) {
      if (invalidReason) throw new InvalidPhotoError(invalidReason, `Cannot process uri=${uri}`);
      return { uri, width, height, bytes: 1000 };
    }
  };
}
