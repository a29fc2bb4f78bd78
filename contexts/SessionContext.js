import { createContext, use, useEffect, useState, useSyncExternalStore } from "react";

import { createSessionManager } from "../sync/sessionManager";
import { useServices } from "./ServicesContext";

const SessionContext = createContext(null);
const DiaryDataContext = createContext(null);

export function SessionProvider({ children }) {
  const services = useServices();
  const [manager] = useState(() => createSessionManager(services));
  const { status, diary, isSessionExpired } = useSyncExternalStore(
    manager.subscribe,
    manager.getState
  );

  useEffect(() => {
    manager.restoreSession();
    return () => {
      manager.suspendSession();
    };
  }, [manager]);

  const { signIn, signOut, expireSession } = manager;
  const userId = status === "signedIn" ? diary.userId : null;
  const session = { status, userId, isSessionExpired, signIn, signOut, expireSession };

  return (
    <SessionContext value={session}>
      <DiaryDataContext value={diary}>{children}</DiaryDataContext>
    </SessionContext>
  );
}

/** status is "loading", "signedOut" or "signedIn". */
export function useSession() {
  return use(SessionContext);
}

/** Returns the stores of the signed-in account. Only for screens behind the sign-in guard. */
export function useDiaryData() {
  return use(DiaryDataContext);
}

export function useApiClient() {
  return useDiaryData().apiClient;
}
