import { openEntryCache } from "../storage/entryCache";
import { openOutbox } from "../storage/outbox";
import { createEntryView } from "./entryView";
import { createLocalChanges } from "./localChanges";
import { createServerChanges } from "./serverChanges";
import { createTransfers } from "./transfers";

// The newest months are shown as soon as they hold this many entries.
const FIRST_SCREEN_ENTRY_COUNT = 20;

/**
 * Opens the store that owns the entry cache, the outbox and all writes to them.
 *
 * The process can end between any two writes, so each operation writes the new location of data
 * before it removes the old one.
 */
export async function openEntryStore({ userStorage, photoStorage, generateId, getNow }) {
  const [cache, outbox] = await Promise.all([openEntryCache(userStorage), openOutbox(userStorage)]);
  const transfers = createTransfers();
  const view = createEntryView({ cache, outbox, transfers });
  const context = { userStorage, photoStorage, generateId, getNow, cache, outbox, transfers, view };

  async function loadCache() {
    let unpublishedIds = outbox.listEntryIds();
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
    ...createLocalChanges(context, cacheLoaded),
    ...createServerChanges(context),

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
    }
  };
}
