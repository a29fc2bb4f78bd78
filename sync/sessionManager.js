import { onlineManager } from "@tanstack/react-query";
import { Mutex } from "async-mutex";

import { removeAccountQueries } from "../api/queryClient";
import { revokeSession } from "../api/session";
import { loadSession, removeSession, saveSession } from "../storage/storedSession";
import { createObservableState } from "../utils/observableState";
import { openDiary, removeOtherAccountCaches } from "./diary";

/**
 * Repeats the revocation at each reconnect until the server answers. The token is in memory only:
 * a stored copy would leave a valid credential on a signed-out phone.
 */
function scheduleRevocation(apiClient) {
  async function attemptRevocation() {
    try {
      await revokeSession(apiClient);
    } catch (error) {
      if (error.isRetryable) return;
    }
    unsubscribe();
  }
  const unsubscribe = onlineManager.subscribe((isOnline) => isOnline && attemptRevocation());
  attemptRevocation();
}

/**
 * Opens the diary at sign-in and closes it at sign-out, one transition at a time. The state keeps a
 * closed diary until the next sign-in, because its screens can render once more before they unmount.
 */
export function createSessionManager(services) {
  const mutex = new Mutex();
  const { getState, updateState, subscribe } = createObservableState({
    status: "loading",
    diary: null,
    isSessionExpired: false
  });
  let activeSession = null;

  async function startSession(session) {
    const diary = await openDiary(services, session, () => expireSession(session));
    activeSession = session;
    updateState({ status: "signedIn", diary, isSessionExpired: false });
  }

  /** Keeps the account's data, so that its outbox is sent after the next sign-in. */
  function expireSession(session) {
    return mutex.runExclusive(async () => {
      if (activeSession === null || activeSession !== session) return;
      activeSession = null;
      updateState({ status: "signedOut", isSessionExpired: true });
      await getState().diary.closeDiary();
      await removeSession(services).catch((error) =>
        console.warn(`The expired session is still stored: ${error.message}`)
      );
    });
  }

  return {
    getState,
    subscribe,
    expireSession: () => expireSession(activeSession),

    restoreSession: () =>
      mutex.runExclusive(async () => {
        try {
          const session = await loadSession(services);
          if (session) await startSession(session);
        } catch (error) {
          console.warn(`The stored session is unreadable: ${error.message}`);
        }
        if (activeSession === null) updateState({ status: "signedOut" });
      }),

    signIn: (session) =>
      mutex.runExclusive(async () => {
        if (activeSession !== null) return;
        removeAccountQueries(services.queryClient);
        await removeOtherAccountCaches(services, session.userId);
        await saveSession(services, session);
        await startSession(session);
      }),

    /** Removes the account's data from the phone, unsynced entries included. Works offline. */
    signOut: () =>
      mutex.runExclusive(async () => {
        const { diary } = getState();
        activeSession = null;
        try {
          await diary.closeDiary();
          scheduleRevocation(diary.apiClient);
          await diary.deleteLocalData();
        } finally {
          updateState({ status: "signedOut", isSessionExpired: false });
          await removeSession(services);
        }
      }),

    /** Stops syncing and keeps the stored session. */
    suspendSession: () =>
      mutex.runExclusive(async () => {
        if (activeSession === null) return;
        activeSession = null;
        await getState().diary.closeDiary();
      })
  };
}
