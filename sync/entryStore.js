import { Mutex } from "async-mutex";

import { openEntryCache } from "../storage/entryCache";
import { openOutbox } from "../storage/outbox";
import { createEntryView, isPhotoUploaded } from "./entryView";
import { stampDeletion, stampEdit } from "./stamps";
import { createTransfers } from "./transfers";

// The newest months are shown as soon as they hold this many entries.
const FIRST_SCREEN_ENTRY_COUNT = 20;

function isPhotoAwaited(serverEntry, photoId) {
  return serverEntry.photoIds.includes(photoId) && !isPhotoUploaded(serverEntry, photoId);
}

function addPhotos(photos, newPhotos) {
  return [...photos, ...newPhotos.filter((photo) => !photos.some(({ id }) => id === photo.id))];
}

/**
 * Opens the store that owns the entry cache, the outbox and all writes to them.
 *
 * The process can end between any two writes, so each operation writes the new location of data
 * before it removes the old one. A user action is a single outbox write. Only sync writes the
 * cache, so a save never waits for a download.
 */
export async function openEntryStore({ userStorage, photoStorage, generateId, getNow }) {
  const [cache, outbox] = await Promise.all([openEntryCache(userStorage), openOutbox(userStorage)]);
  const transfers = createTransfers();
  const view = createEntryView({ cache, outbox, transfers });
  const outboxMutex = new Mutex();

  const listOutboxEntryIds = () => outbox.listItems().map((item) => item.entryId);

  async function loadCache() {
    let unpublishedIds = listOutboxEntryIds();
    let isFirstScreenPublished = false;
    await cache.loadEntries((entryIds) => {
      unpublishedIds.push(...entryIds);
      if (isFirstScreenPublished || unpublishedIds.length < FIRST_SCREEN_ENTRY_COUNT) return;
      view.refreshEntries(unpublishedIds);
      unpublishedIds = [];
      isFirstScreenPublished = true;
    });
    view.refreshEntries(unpublishedIds);
    view.markCacheLoaded();
  }
  const cacheLoaded = loadCache();

  /** Queues the result of stampEntry(currentEntry, mutation), unless it is null. */
  async function queueChange(entryId, stampEntry, newPhotos = []) {
    // An unknown id can belong to a month that is still loading.
    if (!view.getEntry(entryId)) await cacheLoaded;
    await outboxMutex.runExclusive(async () => {
      const item = outbox.getItem(entryId);
      const mutationId = generateId();
      const currentEntry = item?.change?.entry ?? cache.getEntry(entryId);
      const entry = stampEntry(currentEntry, { now: getNow(), mutationId });
      if (entry === null) return;

      const photos = addPhotos(item?.photos ?? [], newPhotos);
      await outbox.putItem({ entryId, change: { mutationId, entry }, photos });
      view.refreshEntries([entryId]);
    });
  }

  function saveEntry(fields, newPhotos) {
    function stampEntry(entry, mutation) {
      if (!entry?.deletedAt) return stampEdit(entry, fields, mutation);
      // Another phone deleted the entry during this edit. Its tombstone has no content to keep.
      const { deletedAt, stamps } = entry;
      const lastShownEntry = view.getRemovedEntry(entry.id) ?? entry;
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

  function deleteEntry(entryId) {
    return queueChange(entryId, (entry, mutation) =>
      entry && !entry.deletedAt ? stampDeletion(entry, mutation) : null
    );
  }

  /** Removes the pending photos that the server has received or no longer lists. */
  async function prunePhotos(entryId) {
    const item = outbox.getItem(entryId);
    const serverEntry = cache.getEntry(entryId);
    if (!item || item.change || !serverEntry) return;
    const photos = item.photos.filter((photo) => isPhotoAwaited(serverEntry, photo.id));
    if (photos.length === item.photos.length) return;

    await outbox.putItem({ ...item, photos });
    for (const { id } of item.photos.filter((photo) => !photos.includes(photo))) {
      transfers.setStatus(id, null);
      if (isPhotoUploaded(serverEntry, id)) await photoStorage.moveToCache(id);
      else await photoStorage.deletePhoto(id);
    }
  }

  /** Returns the photos that the server once held, lacks now, and can get again from this phone. */
  async function recoverPhotos(sentEntry, serverEntry) {
    const photos = [];
    for (const photo of sentEntry.uploadedPhotos) {
      if (!isPhotoAwaited(serverEntry, photo.id)) continue;
      if (await photoStorage.restoreFromCache(photo.id)) photos.push(photo);
    }
    return photos;
  }

  async function cacheEntries(serverEntries) {
    const removedPhotoIds = serverEntries.flatMap(
      ({ id, photoIds }) =>
        cache.getEntry(id)?.photoIds.filter((photoId) => !photoIds.includes(photoId)) ?? []
    );
    await Promise.all(removedPhotoIds.map(photoStorage.deleteCachedPhoto));
    await cache.putEntries(serverEntries);
  }

  /** Stores the response to the change with mutationId. A newer local change stays queued. */
  async function acknowledgeChange(mutationId, serverEntry) {
    try {
      await cacheEntries([serverEntry]);
      await outboxMutex.runExclusive(async () => {
        const item = outbox.getItem(serverEntry.id);
        if (item.change.mutationId !== mutationId) return;
        const recoveredPhotos = await recoverPhotos(item.change.entry, serverEntry);
        const photos = addPhotos(item.photos, recoveredPhotos);
        await outbox.putItem({ ...item, change: null, photos });
        await prunePhotos(serverEntry.id);
      });
    } finally {
      view.refreshEntries([serverEntry.id]);
    }
  }

  /** After the server was restored from a backup, queues every entry that this phone holds. */
  async function requeueCachedEntries() {
    for (const entry of cache.listEntries()) {
      await outboxMutex.runExclusive(async () => {
        const item = outbox.getItem(entry.id);
        if (item?.change) return;
        const change = { mutationId: generateId(), entry };
        await outbox.putItem({ entryId: entry.id, change, photos: item?.photos ?? [] });
      });
    }
    await cache.clearEntries();
    outbox.listItems().forEach(transfers.clearErrors);
    view.refreshEntries(listOutboxEntryIds());
  }

  async function applyPage({ entries, cursor, isReset }) {
    if (isReset) await requeueCachedEntries();
    const changedEntries = entries.filter(
      (entry) => entry.revision !== cache.getEntry(entry.id)?.revision
    );
    const previousItems = outbox.listItems();
    try {
      await cacheEntries(changedEntries);
      await cache.saveCursor(cursor);
      for (const { entryId } of previousItems.filter((item) => !item.change)) {
        await outboxMutex.runExclusive(() => prunePhotos(entryId));
      }
    } finally {
      const prunedItems = previousItems.filter((item) => outbox.getItem(item.entryId) !== item);
      view.refreshEntries([
        ...changedEntries.map((entry) => entry.id),
        ...prunedItems.map((item) => item.entryId)
      ]);
    }
  }

  /** Holds a photo that the free plan's limit refused, also across launches. */
  function blockPhoto(entryId, photoId) {
    return outboxMutex.runExclusive(async () => {
      const item = outbox.getItem(entryId);
      if (!item) return;
      const photos = item.photos.map((photo) =>
        photo.id === photoId ? { ...photo, isBlocked: true } : photo
      );
      await outbox.putItem({ ...item, photos });
      view.refreshEntries([entryId]);
    });
  }

  function refreshSyncState(entryId) {
    const syncState = transfers.getSyncState(outbox.getItem(entryId));
    const shownEntry = view.getEntry(entryId);
    if (shownEntry && shownEntry.syncState !== syncState) view.refreshEntries([entryId]);
  }

  return {
    getState: view.getState,
    subscribe: view.subscribe,
    getEntry: view.getEntry,
    getPhotoState: view.getPhotoState,
    saveEntry,
    fillMissingPlaceName,
    deleteEntry,

    /** Deletes the file of a draft photo, unless a saved entry still has to upload it. */
    discardPhoto: (photoId) =>
      outboxMutex.runExclusive(async () => {
        const pendingPhotos = outbox.listItems().flatMap((item) => item.photos);
        if (!pendingPhotos.some(({ id }) => id === photoId))
          await photoStorage.deletePhoto(photoId);
      }),

    clearSyncErrors(entryId) {
      const item = outbox.getItem(entryId);
      if (item) transfers.clearErrors(item);
      refreshSyncState(entryId);
    },

    waitUntilLoaded: () => cacheLoaded,
    getCursor: cache.getCursor,
    listOutboxItems: outbox.listItems,
    getTransferStatus: transfers.getStatus,
    getFailureCount: transfers.getFailureCount,
    setTransferStatus(entryId, transferId, status) {
      transfers.setStatus(transferId, status);
      refreshSyncState(entryId);
    },
    acknowledgeChange,
    blockPhoto,
    applyPage
  };
}
