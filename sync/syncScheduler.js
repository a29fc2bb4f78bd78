import { focusManager, onlineManager, QueryObserver } from "@tanstack/react-query";
import { Mutex } from "async-mutex";

import { HTTP_STATUS } from "../api/client";
import { createObservableState } from "../utils/observableState";
import { runSync } from "./runSync";

const SYNC_QUERY_KEY = ["sync"];
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 120_000;

/** Exponential backoff, with jitter so that phones do not retry in step after an outage. */
function getRetryDelay(failureCount) {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return (delayMs * (1 + Math.random())) / 2;
}

/**
 * Runs one sync at a time: on request, on reconnect, on return to the foreground, and with backoff
 * after a failure. onServerChanged runs when a sync shows that the account's usage may have changed.
 */
export function createSyncScheduler({ queryClient, onServerChanged, ...syncContext }) {
  const { entryStore } = syncContext;
  const mutex = new Mutex();
  /** The resolve functions of the requestSync calls that no run has started for. */
  let waitingRequests = [];
  let notifyRunningSync = () => {};
  let isStopped = false;
  const { getState, updateState, subscribe } = createObservableState({
    isAwaitingFirstPage: entryStore.getCursor() === null && onlineManager.isOnline(),
    isDiaryDownloaded: entryStore.getCursor() !== null,
    restoreProgress: null,
    shouldOfferPaywall: false
  });

  function trackPage({ entries, remainingCount }) {
    const loadedCount = (getState().restoreProgress?.loadedCount ?? 0) + entries.length;
    const restoreProgress =
      remainingCount > 0 ? { loadedCount, totalCount: loadedCount + remainingCount } : null;
    const isDiaryDownloaded = remainingCount === 0;
    updateState({ restoreProgress, isDiaryDownloaded, isAwaitingFirstPage: false });
    if (entries.length > 0 && isDiaryDownloaded) onServerChanged();
  }

  function offerPaywall() {
    updateState({ shouldOfferPaywall: true });
    onServerChanged();
  }

  function waitForNextRequest() {
    return new Promise((resolve) => {
      notifyRunningSync = resolve;
    });
  }

  /** Resolves the error of the run, or null. */
  async function attemptSync(signal) {
    const requests = waitingRequests;
    waitingRequests = [];
    const listeners = { onPagePulled: trackPage, onPhotoLimitReached: offerPaywall };
    let syncError = null;
    try {
      await entryStore.waitUntilLoaded();
      await runSync({ ...syncContext, ...listeners, waitForNextRequest, signal });
    } catch (error) {
      syncError = error;
    }
    updateState({ isAwaitingFirstPage: false });
    requests.forEach((resolve) => resolve(syncError === null));
    return syncError;
  }

  async function syncUntilIdle(signal) {
    let syncError;
    do {
      syncError = await mutex.runExclusive(() => attemptSync(signal));
    } while (waitingRequests.length > 0 && !signal.aborted);
    if (syncError) throw syncError;
    return null;
  }

  const observer = new QueryObserver(queryClient, {
    queryKey: SYNC_QUERY_KEY,
    queryFn: ({ signal }) => syncUntilIdle(signal),
    enabled: false,
    // refetch interrupts a backoff delay only when the query has data.
    initialData: null,
    retry: (_, error) => error.status !== HTTP_STATUS.unauthorized,
    retryDelay: getRetryDelay
  });

  /** Resolves whether the next run succeeded. Never rejects. */
  function requestSync() {
    if (isStopped || !onlineManager.isOnline()) return Promise.resolve(false);
    return new Promise((resolve) => {
      waitingRequests.push(resolve);
      if (mutex.isLocked()) notifyRunningSync();
      else observer.refetch();
    });
  }

  const unsubscribeFunctions = [
    observer.subscribe(() => {}),
    onlineManager.subscribe((isOnline) => isOnline && requestSync()),
    focusManager.subscribe((isFocused) => isFocused && requestSync())
  ];

  /** Aborts the requests in flight and resolves when sync makes no further write. */
  async function stopSync() {
    isStopped = true;
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    await queryClient.cancelQueries({ queryKey: SYNC_QUERY_KEY });
    await mutex.waitForUnlock();
    waitingRequests.forEach((resolve) => resolve(false));
  }

  return {
    getState,
    subscribe,
    requestSync,
    stopSync,
    dismissPaywallOffer: () => updateState({ shouldOfferPaywall: false })
  };
}
