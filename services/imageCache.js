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
          // expo-image keeps its own copies of the photos that it has displayed.
          await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
        }
      };
    }
  };
}
