// A card shows the error state after this many consecutive failures. Retries continue meanwhile.
const FAILURE_COUNT_FOR_ERROR_STATE = 3;

/**
 * Tracks the attempts to send each outbox change (by mutation id) and photo (by photo id). The
 * state is in memory only, so a rejected transfer is attempted again at the next launch.
 *
 * A status is "inFlight", "sent", "failed" (retried with backoff) or "rejected" (a 4xx).
 */
export function createTransfers() {
  const transfersById = new Map();

  const getStatus = (transferId) => transfersById.get(transferId)?.status;
  const getFailureCount = (transferId) => transfersById.get(transferId)?.failureCount ?? 0;
  const listTransferIds = ({ change, photos }) =>
    change ? [change.mutationId] : photos.map((photo) => photo.id);

  const hasError = (transferId) =>
    getStatus(transferId) === "rejected" ||
    getFailureCount(transferId) >= FAILURE_COUNT_FOR_ERROR_STATE;

  return {
    getStatus,
    getFailureCount,

    /** A null status forgets the transfer. */
    setStatus(transferId, status) {
      const failureCount = getFailureCount(transferId) + (status === "failed" ? 1 : 0);
      if (status === null) transfersById.delete(transferId);
      else transfersById.set(transferId, { status, failureCount });
    },

    clearErrors(outboxItem) {
      listTransferIds(outboxItem)
        .filter(hasError)
        .forEach((transferId) => transfersById.delete(transferId));
    },

    /** @returns {"synced" | "uploading" | "error" | "local"} */
    getSyncState(outboxItem) {
      if (!outboxItem) return "synced";
      const transferIds = listTransferIds(outboxItem);
      const statuses = transferIds.map(getStatus);
      if (statuses.includes("inFlight") || statuses.includes("sent")) return "uploading";
      return transferIds.some(hasError) ? "error" : "local";
    }
  };
}
