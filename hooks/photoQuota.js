import { useAccountQuery } from "./account";
import { useSyncStatus } from "./sync";

/**
 * usedCount includes photos that are not uploaded yet. photoLimit is null on the paid plan, and
 * also before the account is first known, when only the server applies the limit.
 */
export function usePhotoQuota() {
  const account = useAccountQuery().data;
  const { pendingPhotoCount } = useSyncStatus();
  const photoLimit = account?.photoLimit ?? null;
  const usedCount = (account?.photoCount ?? 0) + pendingPhotoCount;

  return { photoLimit, usedCount, remainingCount: (photoLimit ?? Infinity) - usedCount };
}
