import { useIsMutating, useMutation } from "@tanstack/react-query";
import { durations } from "../constants/theme";
import { useDiaryData } from "../contexts/SessionContext";
import { useStoreValue } from "./storeValue";

const REFRESH_MUTATION_KEY = ["refresh"];

/** Returns `{ loadedCount, totalCount }` while a download spans several pages, else null. */
export function useRestoreProgress() {
  return useStoreValue(useDiaryData().syncScheduler, "restoreProgress");
}

export function useSyncStatus() {
  const { entryStore, syncScheduler } = useDiaryData();
  return {
    unsyncedEntryCount: useStoreValue(entryStore, "unsyncedEntryCount"),
    blockedPhotoCount: useStoreValue(entryStore, "blockedPhotoCount"),
    requestSync: syncScheduler.requestSync
  };
}

/** A sync that the user asked for. The mutation's result is whether it succeeded. */
export function useRefreshMutation() {
  const { syncScheduler } = useDiaryData();
  return useMutation({
    mutationKey: REFRESH_MUTATION_KEY,
    async mutationFn() {
      // A quick sync would only flash the indicator.
      const minDuration = new Promise((resolve) => setTimeout(resolve, durations.minRefresh));
      const [isSynced] = await Promise.all([syncScheduler.requestSync(), minDuration]);
      return isSynced;
    }
  });
}

export function useIsRefreshing() {
  return useIsMutating({ mutationKey: REFRESH_MUTATION_KEY }) > 0;
}

/** shouldOfferPaywall turns true when the photo limit first blocks an upload. */
export function usePaywallOffer() {
  const { syncScheduler } = useDiaryData();
  return {
    shouldOfferPaywall: useStoreValue(syncScheduler, "shouldOfferPaywall"),
    dismissPaywallOffer: syncScheduler.dismissPaywallOffer
  };
}
