import { Paths } from "expo-file-system";
import { Image } from "expo-image";

import { openPhotoDirectory } from "./photoFiles";

/** Copies of uploaded photos, one directory per account. The system evicts them when space is low. */
export function createImageCache() {
  return {
    async openDirectory(userId) {
      const directory = openPhotoDirectory(Paths.cache, "photos", userId);
      return {
        ...directory,
        async deleteAll() {
          await directory.deleteAll();
          // expo-image-picker keeps the originals that were picked but never processed.
          await openPhotoDirectory(Paths.cache, "ImagePicker").deleteAll();
          await Image.clearMemoryCache();
        }
      };
    }
  };
}
