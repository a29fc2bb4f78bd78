import { useDiaryData } from "../contexts/SessionContext";
import { useAccountQuery } from "./account";
import { useIsCacheLoaded } from "./entries";
import { useStoreValue } from "./storeValue";

function useHasAllEntries() {
  const isCacheLoaded = useIsCacheLoaded();
  const isDiaryDownloaded = useStoreValue(useDiaryData().syncScheduler, "isDiaryDownloaded");
  return isCacheLoaded && isDiaryDownloaded;
}

/**
 * usedCount counts the photos of this phone's entries, uploaded or not. The account's photoCount
 * lags behind uploads and deletions, so it serves only until all entries are loaded.
 *
 * photoLimit is null on the paid plan, and also before the account is first known, when only the
 * server applies the limit.
 */
export function usePhotoQuota() {
  const account = useAccountQuery().data;
  const localCount = useStoreValue(useDiaryData().entryStore, "photoCount");
  const hasAllEntries = useHasAllEntries();
  const photoLimit = account?.photoLimit ?? null;
  const usedCount = hasAllEntries ? localCount : Math.max(localCount, account?.photoCount ?? 0);

  return { photoLimit, usedCount, remainingCount: (photoLimit ?? Infinity) - usedCount };
}
