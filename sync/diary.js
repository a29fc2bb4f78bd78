import { createApiClient } from "../api/client";
import { removeAccountQueries } from "../api/queryClient";
import { openPhotoStorage } from "../storage/photoStorage";
import { listStoredUserIds, openUserStorage, removeCachedValues } from "../storage/userStorage";
import { createObservableState } from "../utils/observableState";
import { ACCOUNT_QUERY_KEY, observeAccount, restoreAccountQuery } from "./accountQuery";
import { openEntryStore } from "./entryStore";
import { createPhotoDownloader } from "./photoDownloader";
import { createSyncScheduler } from "./syncScheduler";

/** Opens the local data of the session's account and keeps it in sync until closeDiary. */
export async function openDiary(services, { userId, token }, onUnauthorized) {
  const { config, fetch, queryClient, crypto, clock, liveUpdates } = services;
  const apiClient = createApiClient({ baseUrl: config.apiBaseUrl, fetch, token, onUnauthorized });
  const [userStorage, photoStorage] = await Promise.all([
    openUserStorage(services, userId),
    openPhotoStorage(services, userId)
  ]);
  const [entryStore] = await Promise.all([
    openEntryStore({
      userStorage,
      photoStorage,
      generateId: crypto.generateId,
      getNow: clock.getNow
    }),
    restoreAccountQuery({ queryClient, userStorage })
  ]);

  const refreshAccount = () => queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
  const syncScheduler = createSyncScheduler({
    queryClient,
    apiClient,
    entryStore,
    photoStorage,
    onServerChanged: refreshAccount
  });

  function resumeBlockedPhotos() {
    if (entryStore.getState().blockedPhotoCount > 0) syncScheduler.requestSync();
  }
  const stopObservingAccount = observeAccount(
    { queryClient, apiClient, userStorage },
    resumeBlockedPhotos
  );
  const closeConnection = liveUpdates.openConnection(token, {
    onEntriesChanged: syncScheduler.requestSync,
    onAccountChanged: refreshAccount
  });
  syncScheduler.requestSync();

  return {
    userId,
    apiClient,
    userStorage,
    photoStorage,
    entryStore,
    syncScheduler,
    photoDownloader: createPhotoDownloader({ apiClient, photoStorage }),
    /** The entry that an editor saved last, for Timeline to reveal. */
    lastSave: createObservableState({ entry: null }),

    /** Stops all requests and empties the query cache. Stored data is kept. */
    async closeDiary() {
      closeConnection();
      stopObservingAccount();
      await syncScheduler.stopSync();
      removeAccountQueries(queryClient);
    },

    async deleteLocalData() {
      try {
        await userStorage.deleteAll();
      } finally {
        await photoStorage.deleteAll();
      }
    }
  };
}

/** Removes what other accounts left after an expired session, except their unsynced data. */
export async function removeOtherAccountCaches(services, userId) {
  const storedUserIds = await listStoredUserIds(services.keyValueStore);
  for (const otherUserId of storedUserIds.filter((id) => id !== userId)) {
    const photoStorage = await openPhotoStorage(services, otherUserId);
    await photoStorage.clearCache();
    await removeCachedValues(services.keyValueStore, otherUserId);
  }
}
