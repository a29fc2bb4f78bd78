import { addPhotos, includesPhoto } from "./photoLists";
import { stampDeletion, stampEdit } from "./stamps";

/** Queues the user's actions. Each is a single outbox write and never waits for a download. */
export function createLocalChanges(context, cacheLoaded) {
  const { photoStorage, cache, outbox, view, generateId, getNow } = context;

  /** Queues the result of stampEntry(currentEntry, mutation), unless it is null. */
  async function queueChange(entryId, stampEntry, newPhotos = []) {
    // An unknown id can belong to a month that is still loading.
    if (!view.getEntry(entryId)) await cacheLoaded;
    await outbox.lockItem(entryId, async (item) => {
      const mutationId = generateId();
      const currentEntry = item.change?.entry ?? cache.getEntry(entryId);
      const entry = stampEntry(currentEntry, { now: getNow(), mutationId });
      if (entry === null) return;

      const change = { mutationId, entry, includesEarlierEdit: item.change !== null };
      await outbox.putItem({ entryId, change, photos: addPhotos(item.photos, newPhotos) });
      view.refreshEntries([entryId]);
    });
  }

  function saveEntry(fields, newPhotos) {
    function stampEntry(entry, mutation) {
      if (!entry?.deletedAt) return stampEdit(entry, fields, mutation);
      // Another phone deleted the entry during this edit. Its tombstone has no content to keep.
      const { deletedAt, stamps } = entry;
      const lastShownEntry = view.getLastShownEntry(entry.id) ?? entry;
      return stampEdit({ ...lastShownEntry, deletedAt, stamps }, fields, mutation);
    }
    return queueChange(fields.id, stampEntry, newPhotos);
  }

  /** Does nothing when the entry has a place or has been deleted. */
  function fillMissingPlaceName(entryId, placeName) {
    return queueChange(entryId, (entry, mutation) =>
      entry.placeName || entry.deletedAt ? null : stampEdit(entry, { placeName }, mutation)
    );
  }

  /** Inverts the latest value, which the screen does not show while an earlier write is pending. */
  function toggleFavorite(entryId) {
    return queueChange(entryId, (entry, mutation) =>
      entry && !entry.deletedAt
        ? stampEdit(entry, { isFavorite: !entry.isFavorite }, mutation)
        : null
    );
  }

  function deleteEntry(entryId) {
    return queueChange(entryId, (entry, mutation) =>
      entry && !entry.deletedAt ? stampDeletion(entry, mutation) : null
    );
  }

  /** Deletes the file of a draft photo, unless a saved entry still has to upload it. */
  function discardPhoto(photoId) {
    return outbox.lockItems(async (items) => {
      if (items.some((item) => includesPhoto(item.photos, photoId))) return;
      await photoStorage.deletePhoto(photoId);
    });
  }

  return { saveEntry, fillMissingPlaceName, toggleFavorite, deleteEntry, discardPhoto };
}
