import { addPhotos, isPhotoAwaited, isPhotoMoved, isPhotoUploaded } from "./photoLists";
import { createPhotoRetention } from "./photoRetention";
import { stampOverflowEntry } from "./stamps";

/** Applies the server's responses to the cache, the outbox and the photo files. */
export function createServerChanges(context) {
  const { photoStorage, cache, outbox, transfers, view, generateId } = context;
  const { retainPhotos, reconcileRetainedPhotos } = createPhotoRetention(context);

  /**
   * Queues a photo that a merge moved out of sourceEntry for its destination entry. An uncached
   * destination is queued too, because a backup restoration can erase it before it is pulled.
   */
  async function queueMovedPhoto(sourceEntry, photo) {
    const item = await outbox.readItem(sourceEntry.photoDestinations[photo.id]);
    const isKnown = item.change || cache.getEntry(item.entryId);
    const change = isKnown
      ? item.change
      : { mutationId: generateId(), entry: stampOverflowEntry(sourceEntry, item.entryId) };
    await outbox.putItem({ ...item, change, photos: addPhotos(item.photos, [photo]) });
  }

  /** Also refreshes the entries to which photos have moved from those of entryIds. */
  function refreshEntries(entryIds) {
    const destinationIds = entryIds.flatMap((entryId) =>
      Object.values(cache.getEntry(entryId)?.photoDestinations ?? {})
    );
    view.refreshEntries([...entryIds, ...destinationIds]);
  }

  /** Removes the pending photos that the server has received or no longer lists. */
  async function prunePhotos(item) {
    const serverEntry = cache.getEntry(item.entryId);
    if (item.change || !serverEntry) return;
    const photos = item.photos.filter(({ id }) => isPhotoAwaited(serverEntry, id));
    if (photos.length === item.photos.length) return;

    const uploadedPhotos = item.photos.filter(({ id }) => isPhotoUploaded(serverEntry, id));
    const unlistedPhotos = item.photos.filter(({ id }) => !serverEntry.photoIds.includes(id));
    const movedPhotos = unlistedPhotos.filter(({ id }) => isPhotoMoved(serverEntry, id));
    const removedPhotos = unlistedPhotos.filter((photo) => !movedPhotos.includes(photo));
    for (const photo of movedPhotos) await queueMovedPhoto(serverEntry, photo);
    await retainPhotos(serverEntry, removedPhotos);
    await outbox.putItem({ ...item, photos });
    [...uploadedPhotos, ...unlistedPhotos].forEach(({ id }) => transfers.setStatus(id, null));
    for (const { id } of uploadedPhotos) await photoStorage.moveToCache(id);
  }

  /** Returns the photos that the server once held, lacks now, and can get again from this phone. */
  async function recoverPhotos(sentEntry, serverEntry) {
    const photos = [];
    for (const photo of sentEntry.uploadedPhotos) {
      if (!isPhotoMoved(serverEntry, photo.id) && !isPhotoAwaited(serverEntry, photo.id)) continue;
      if (await photoStorage.restoreFromCache(photo.id)) photos.push(photo);
    }
    return photos;
  }

  async function cacheEntries(serverEntries) {
    const removedPhotoIds = serverEntries.flatMap((entry) =>
      (cache.getEntry(entry.id)?.photoIds ?? []).filter(
        (photoId) => !entry.photoIds.includes(photoId) && !isPhotoMoved(entry, photoId)
      )
    );
    await Promise.all(removedPhotoIds.map(photoStorage.deleteCachedPhoto));
    await cache.putEntries(serverEntries);
  }

  /** Stores the response to the change with mutationId. A newer local change stays queued. */
  async function acknowledgeChange(mutationId, serverEntry) {
    try {
      await cacheEntries([serverEntry]);
      await outbox.lockItem(serverEntry.id, async (item) => {
        if (item.change.mutationId !== mutationId) return;
        const photos = addPhotos(item.photos, await recoverPhotos(item.change.entry, serverEntry));
        const acknowledgedItem = { ...item, change: null, photos };
        await outbox.putItem(acknowledgedItem);
        await prunePhotos(acknowledgedItem);
      });
    } finally {
      refreshEntries([serverEntry.id]);
    }
  }

  /** After the server was restored from a backup, queues every entry that this phone holds. */
  async function requeueCachedEntries() {
    for (const entry of cache.listEntries()) {
      // The tombstone of an entry that a merge emptied has no deletion to send.
      if (entry.deletedAt && !entry.stamps.deletion) continue;
      await outbox.lockItem(entry.id, async (item) => {
        if (item.change) return;
        await outbox.putItem({ ...item, change: { mutationId: generateId(), entry } });
      });
    }
    await cache.clearEntries();
    outbox.listItems().forEach(transfers.clearErrors);
    view.refreshEntries(outbox.listEntryIds());
  }

  async function applyPage({ entries, cursor, remainingCount, isReset }) {
    if (isReset) await requeueCachedEntries();
    const changedEntries = entries.filter(
      (entry) => entry.revision !== cache.getEntry(entry.id)?.revision
    );
    const previousItems = outbox.listItems();
    try {
      await cacheEntries(changedEntries);
      await cache.saveCursor(cursor);
      for (const { entryId } of previousItems.filter((item) => !item.change)) {
        await outbox.lockItem(entryId, prunePhotos);
      }
    } finally {
      const prunedItems = previousItems.filter((item) => outbox.getItem(item.entryId) !== item);
      refreshEntries([
        ...changedEntries.map((entry) => entry.id),
        ...prunedItems.map((item) => item.entryId)
      ]);
    }
    if (remainingCount === 0) await reconcileRetainedPhotos();
  }

  /** Holds a photo that the free plan's limit refused, also across launches. */
  function blockPhoto(entryId, photoId) {
    return outbox.lockItem(entryId, async (item) => {
      const photos = item.photos.map((photo) =>
        photo.id === photoId ? { ...photo, isBlocked: true } : photo
      );
      await outbox.putItem({ ...item, photos });
      view.refreshEntries([entryId]);
    });
  }

  return { acknowledgeChange, applyPage, blockPhoto };
}
