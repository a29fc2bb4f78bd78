const getCacheName = (photoId, size) => `${photoId}-${size}`;

/**
 * Opens the photo files of one account. A photo is in durable storage until the server holds it,
 * and in the image cache, which the operating system may evict, afterwards.
 */
export async function openPhotoStorage({ photoFiles, imageCache }, userId) {
  const [durableFiles, cachedFiles] = await Promise.all([
    photoFiles.openDirectory(userId),
    imageCache.openDirectory(userId)
  ]);

  async function deleteCachedPhoto(photoId) {
    await cachedFiles.deletePhoto(getCacheName(photoId, "full"));
    await cachedFiles.deletePhoto(getCacheName(photoId, "thumbnail"));
  }

  return {
    storePhoto: durableFiles.storePhoto,
    readPhoto: durableFiles.readPhoto,
    deletePhoto: durableFiles.deletePhoto,
    deleteCachedPhoto,

    /** Returns the URI of a file that is at least as large as size, or null. */
    getPhotoUri: (photoId, size = "full") =>
      cachedFiles.getPhotoUri(getCacheName(photoId, size)) ??
      cachedFiles.getPhotoUri(getCacheName(photoId, "full")) ??
      durableFiles.getPhotoUri(photoId),

    cacheDownload: (photoId, size, bytes) =>
      cachedFiles.writePhoto(bytes, getCacheName(photoId, size)),

    async moveToCache(photoId) {
      const uri = durableFiles.getPhotoUri(photoId);
      if (uri === null) return;
      await cachedFiles.storePhoto(uri, getCacheName(photoId, "full"));
      await durableFiles.deletePhoto(photoId);
    },

    /** Resolves whether the photo is in durable storage afterwards. */
    async restoreFromCache(photoId) {
      const uri = cachedFiles.getPhotoUri(getCacheName(photoId, "full"));
      if (uri !== null) await durableFiles.storePhoto(uri, photoId);
      return durableFiles.getPhotoUri(photoId) !== null;
    },

    clearCache: cachedFiles.deleteAll,

    async deleteAll() {
      await durableFiles.deleteAll();
      await cachedFiles.deleteAll();
    }
  };
}
