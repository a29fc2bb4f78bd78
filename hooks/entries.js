import { useSyncExternalStore } from "react";

import { useDiaryData } from "../contexts/SessionContext";
import { useStoreValue } from "./storeValue";

/** Whether every stored month has been read. A launch shows the newest months first. */
export function useIsCacheLoaded() {
  return useStoreValue(useDiaryData().entryStore, "isCacheLoaded");
}

/** Whether entries may still appear from older months or from a new phone's first download. */
function useIsDiaryIncomplete() {
  const { syncScheduler } = useDiaryData();
  const isCacheLoaded = useIsCacheLoaded();
  const isAwaitingFirstPage = useStoreValue(syncScheduler, "isAwaitingFirstPage");
  return !isCacheLoaded || isAwaitingFirstPage;
}

/**
 * Returns the entries newest first. isLoading ends with the first content; older months follow.
 * A hidden screen sets isPaused, so that it renders all changes once, when it is shown again.
 */
export function useEntries({ isPaused } = {}) {
  const entries = useStoreValue(useDiaryData().entryStore, "entries", { isPaused });
  const isIncomplete = useIsDiaryIncomplete();
  return { entries, isLoading: isIncomplete && entries.length === 0 };
}

export function useEntry(entryId) {
  const { entryStore } = useDiaryData();
  const entry = useSyncExternalStore(entryStore.subscribe, () => entryStore.getEntry(entryId));
  const isIncomplete = useIsDiaryIncomplete();
  return { entry, isLoading: isIncomplete && entry === null };
}

/** A change resolves after the local write and never waits for the network. */
export function useEntryActions() {
  const { entryStore, syncScheduler } = useDiaryData();
  return {
    async saveEntry(fields, newPhotos) {
      await entryStore.saveEntry(fields, newPhotos);
      syncScheduler.requestSync();
    },
    async fillMissingPlaceName(entryId, placeName) {
      await entryStore.fillMissingPlaceName(entryId, placeName);
      syncScheduler.requestSync();
    },
    async toggleFavorite(entryId) {
      await entryStore.toggleFavorite(entryId);
      syncScheduler.requestSync();
    },
    async deleteEntry(entryId) {
      await entryStore.deleteEntry(entryId);
      syncScheduler.requestSync();
    },
    async retryEntrySync(entryId) {
      entryStore.clearSyncErrors(entryId);
      await syncScheduler.requestSync();
    }
  };
}
