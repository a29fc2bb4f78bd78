const RETAINED_PHOTOS_NAME = "retainedPhotos";

/**
 * A photo that left its entry before the upload.
 *
 * @typedef {object} RetainedPhoto
 * @property {string} entryId
 * @property {import("./outbox").PendingPhoto} photo
 * @property {number | null} expiresAt when to delete the file; null once it is deleted.
 */

/** Resolves an empty list when the value is unreadable, so that it cannot block sync. */
export async function loadRetainedPhotos(userStorage) {
  return (await userStorage.getValue(RETAINED_PHOTOS_NAME).catch(() => null)) ?? [];
}

export function storeRetainedPhotos(userStorage, retainedPhotos) {
  return userStorage.setValue(RETAINED_PHOTOS_NAME, retainedPhotos);
}
