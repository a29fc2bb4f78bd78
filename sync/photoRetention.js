import { loadRetainedPhotos, storeRetainedPhotos } from "../storage/retainedPhotos";
import { addPhotos, includesPhoto, isPhotoAwaited, isPhotoUploaded } from "./photoLists";
import { hasServerContent, removePhoto } from "./stamps";

// Exceeds the server's 12 hours for uploaded photos, also when the phone's clock moves by days.
export const RETENTION_MS = 3 * 24 * 60 * 60 * 1000;

/**
 * Another phone's later edit can list a photo again that was deleted before its upload. This phone
 * has the only copy, so it keeps the file for RETENTION_MS and uploads it in that case. Afterwards
 * it removes the id from the entry instead, so that no phone waits for the upload indefinitely.
 */
export function createPhotoRetention(context) {
  const { userStorage, photoStorage, cache, outbox, view, generateId, getNow } = context;

  async function retainPhotos(serverEntry, photos) {
    if (photos.length === 0) return;
    const expiresAt = hasServerContent(serverEntry) ? getNow() + RETENTION_MS : 0;
    const records = await loadRetainedPhotos(userStorage);
    await storeRetainedPhotos(userStorage, [
      ...records.filter(({ photo }) => !includesPhoto(photos, photo.id)),
      ...photos.map((photo) => ({ entryId: serverEntry.id, photo, expiresAt }))
    ]);
  }

  async function queueUpload(item, photo) {
    await outbox.putItem({ ...item, photos: addPhotos(item.photos, [photo]) });
    view.refreshEntries([item.entryId]);
  }

  async function queueRemoval(item, serverEntry, photoId) {
    if (item.change) return;
    const change = { mutationId: generateId(), entry: removePhoto(serverEntry, photoId) };
    await outbox.putItem({ ...item, change });
    view.refreshEntries([item.entryId]);
  }

  /** Returns entryId, or the id of the entry to which merges have moved the photo from it. */
  function resolveEntryId(entryId, photoId) {
    const destinationId = cache.getEntry(entryId)?.photoDestinations[photoId];
    return destinationId ? resolveEntryId(destinationId, photoId) : entryId;
  }

  /** Resolves the record to keep, or null. */
  async function reconcileRecord(record, item) {
    const { photo, expiresAt } = record;
    const serverEntry = cache.getEntry(item.entryId);
    if (!serverEntry || includesPhoto(item.photos, photo.id)) return record;

    if (isPhotoUploaded(serverEntry, photo.id)) {
      await photoStorage.moveToCache(photo.id);
      return null;
    }
    if (isPhotoAwaited(serverEntry, photo.id)) {
      if (await photoStorage.restoreFromCache(photo.id)) await queueUpload(item, photo);
      else await queueRemoval(item, serverEntry, photo.id);
      return record;
    }
    if (expiresAt === null || expiresAt > getNow()) return record;
    await photoStorage.deletePhoto(photo.id);
    return { ...record, expiresAt: null };
  }

  /** Call only when the cache is current, so that a restoration is seen before an expiry. */
  async function reconcileRetainedPhotos() {
    const records = await loadRetainedPhotos(userStorage);
    const results = [];
    for (const record of records) {
      const entryId = resolveEntryId(record.entryId, record.photo.id);
      const currentRecord = entryId === record.entryId ? record : { ...record, entryId };
      results.push(await outbox.lockItem(entryId, (item) => reconcileRecord(currentRecord, item)));
    }
    if (results.every((result, index) => result === records[index])) return;
    await storeRetainedPhotos(userStorage, results.filter(Boolean));
  }

  return { retainPhotos, reconcileRetainedPhotos };
}
