import { getAccount } from "../api/account";
import { ApiError, HTTP_STATUS } from "../api/client";
import { deleteEntry, listEntryChanges, putEntry } from "../api/entries";
import { uploadPhoto } from "../api/photos";
import { hasServerContent } from "./stamps";

const CHANGES_PER_ROUND = 8;
const MAX_CONCURRENT_UPLOADS = 3;

// The timeout grows with each failure, so that a throttled connection completes an upload too.
export const UPLOAD_TIMEOUT_MS = 60_000;
const MAX_UPLOAD_TIMEOUT_MS = 300_000;

function getFailureStatus(error) {
  // A conflict means that the entry changed on the server. The next pull resolves it.
  const isRejected =
    error instanceof ApiError && !error.isRetryable && error.status !== HTTP_STATUS.conflict;
  return isRejected ? "rejected" : "failed";
}

/**
 * Resolves the merged entry. Edits that preceded a deletion are merged into its tombstone, because
 * another phone's later edit can restore the entry. They follow the deletion, so that deleted text
 * is not tagged, and the text of an entry that the server never received is not sent at all.
 */
async function sendChange(apiClient, { entry, includesEarlierEdit }, options) {
  if (!entry.deletedAt) return putEntry(apiClient, entry, options);
  const serverEntry = await deleteEntry(apiClient, entry, options);
  if (!includesEarlierEdit || !hasServerContent(serverEntry)) return serverEntry;
  try {
    return await putEntry(apiClient, entry, options);
  } catch (error) {
    // The user can no longer correct an invalid edit of a deleted entry.
    if (error.status === HTTP_STATUS.unprocessableContent) return serverEntry;
    throw error;
  }
}

/**
 * Sends the outbox and downloads the server's changes, in rounds of a few changes and one page,
 * while photos upload in the background. A long upload or restore therefore delays no new entry.
 * Each change and photo is attempted at most once per call, so a failing one never blocks another.
 *
 * Rejects when something failed that a retry can fix.
 */
export async function runSync(context) {
  const { apiClient, entryStore, photoStorage, signal } = context;
  const { waitForNextRequest, onPagePulled, onPhotoLimitReached } = context;
  const uploadsInFlight = new Set();
  const attemptedIds = new Set();
  const retryableErrors = [];

  const isDue = (transferId) =>
    !attemptedIds.has(transferId) &&
    !["rejected", "sent"].includes(entryStore.getTransferStatus(transferId));

  const listDueChanges = () =>
    entryStore
      .listOutboxItems()
      .flatMap(({ change }) => (change && isDue(change.mutationId) ? change : []));

  /** The server accepts a photo only after the entry that lists it. */
  const listUploads = () =>
    entryStore
      .listOutboxItems()
      .filter((item) => !item.change)
      .flatMap(({ entryId, photos }) => photos.map((photo) => ({ entryId, photo })));

  const listDueUploads = () => listUploads().filter(({ photo }) => isDue(photo.id));

  /** sendTransfer resolves the transfer's next status. */
  async function attemptTransfer(entryId, transferId, sendTransfer) {
    attemptedIds.add(transferId);
    entryStore.setTransferStatus(entryId, transferId, "inFlight");
    try {
      entryStore.setTransferStatus(entryId, transferId, await sendTransfer());
    } catch (error) {
      const status = getFailureStatus(error);
      entryStore.setTransferStatus(entryId, transferId, status);
      if (status === "failed") retryableErrors.push(error);
    }
  }

  function pushChange(change) {
    return attemptTransfer(change.entry.id, change.mutationId, async () => {
      const serverEntry = await sendChange(apiClient, change, { signal });
      await entryStore.acknowledgeChange(change.mutationId, serverEntry);
      return null;
    });
  }

  function pushPhoto({ entryId, photo }) {
    return attemptTransfer(entryId, photo.id, async () => {
      if (photoStorage.getPhotoUri(photo.id) === null) return "rejected";
      const bytes = await photoStorage.readPhoto(photo.id);
      const attemptCount = entryStore.getFailureCount(photo.id) + 1;
      const timeoutMs = Math.min(UPLOAD_TIMEOUT_MS * attemptCount, MAX_UPLOAD_TIMEOUT_MS);
      try {
        await uploadPhoto(apiClient, { entryId, photo, bytes }, { signal, timeoutMs });
        return "sent";
      } catch (error) {
        if (error.status !== HTTP_STATUS.paymentRequired) throw error;
        if (entryStore.getState().blockedPhotoCount === 0) onPhotoLimitReached();
        await entryStore.blockPhoto(entryId, photo.id);
        return null;
      }
    });
  }

  function startUpload(upload) {
    const promise = pushPhoto(upload).then(() => uploadsInFlight.delete(promise));
    uploadsInFlight.add(promise);
  }

  /** Blocked photos follow the others, and only as many as the account has room for. */
  async function selectUploads() {
    const uploads = listDueUploads();
    const unblockedUploads = uploads.filter(({ photo }) => !photo.isBlocked);
    if (unblockedUploads.length > 0) return unblockedUploads;
    if (uploads.length === 0 || uploadsInFlight.size > 0) return [];
    const { photoCount, photoLimit } = await getAccount(apiClient, { signal });
    return photoLimit === null ? uploads : uploads.slice(0, Math.max(photoLimit - photoCount, 0));
  }

  async function pullPage() {
    const page = await listEntryChanges(apiClient, entryStore.getCursor(), { signal });
    await entryStore.applyPage(page);
    onPagePulled(page);
    return page;
  }

  /** A sent photo that is still pending after a complete pull was removed and listed again. */
  function requeueSentPhotos() {
    for (const { entryId, photo } of listUploads()) {
      if (entryStore.getTransferStatus(photo.id) !== "sent") continue;
      entryStore.setTransferStatus(entryId, photo.id, "failed");
      retryableErrors.push(new Error(`The server does not list the sent photoId=${photo.id}`));
    }
  }

  /** Resolves whether another round is needed. */
  async function runRound() {
    const nextRequest = waitForNextRequest();
    await Promise.all(listDueChanges().slice(0, CHANGES_PER_ROUND).map(pushChange));
    const uploads = await selectUploads();
    uploads.slice(0, MAX_CONCURRENT_UPLOADS - uploadsInFlight.size).forEach(startUpload);

    // Listed before the pull, so that another pull follows the end of every upload.
    const unconfirmedUploads = [...uploadsInFlight];
    const duePhotoIds = new Set(listDueUploads().map(({ photo }) => photo.id));
    const { remainingCount } = await pullPage();
    if (remainingCount > 0 || listDueChanges().length > 0) return true;
    if (unconfirmedUploads.length === 0) {
      // The pull can queue a retained photo again.
      return listDueUploads().some(({ photo }) => !duePhotoIds.has(photo.id));
    }
    await Promise.race([...unconfirmedUploads, nextRequest]);
    return true;
  }

  try {
    let hasMoreWork = true;
    while (hasMoreWork) hasMoreWork = await runRound();
  } finally {
    await Promise.all(uploadsInFlight);
  }
  requeueSentPhotos();
  if (retryableErrors.length > 0) throw retryableErrors[0];
}
