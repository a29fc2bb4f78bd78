import { useDiaryData } from "../contexts/SessionContext";
import { useStoreValue } from "./storeValue";

/**
 * restoreProgress is { loadedCount, totalCount } while a download spans several pages, else null.
 * pendingPhotoCount counts the photos that the server does not hold yet, blocked ones included.
 */
export function useSyncStatus() {
  const { entryStore, syncScheduler } = useDiaryData();
  return {
    isSyncing: useStoreValue(syncScheduler, "isSyncing"),
    restoreProgress: useStoreValue(syncScheduler, "restoreProgress"),
    unsyncedEntryCount: useStoreValue(entryStore, "unsyncedEntryCount"),
    pendingPhotoCount: useStoreValue(entryStore, "pendingPhotoCount"),
    blockedPhotoCount: useStoreValue(entryStore, "blockedPhotoCount"),
    requestSync: syncScheduler.requestSync
  };
}

/** shouldOfferPaywall turns true when the photo limit first blocks an upload. */
export function usePaywallOffer() {
  const { syncScheduler } = useDiaryData();
  return {
    shouldOfferPaywall: useStoreValue(syncScheduler, "shouldOfferPaywall"),
    dismissPaywallOffer: syncScheduler.dismissPaywallOffer
  };
}
