import { QueryObserver } from "@tanstack/react-query";

import { getAccount } from "../api/account";
import { loadAccount, storeAccount } from "../storage/cachedAccount";

export const ACCOUNT_QUERY_KEY = ["account"];

const STALE_TIME_MS = 30_000;

export function getAccountQueryOptions(apiClient) {
  return {
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: ({ signal }) => getAccount(apiClient, { signal }),
    staleTime: STALE_TIME_MS
  };
}

/** Makes the account of the last launch available before, or without, a response. */
export async function restoreAccountQuery({ queryClient, userStorage }) {
  const account = await loadAccount(userStorage);
  if (account) queryClient.setQueryData(ACCOUNT_QUERY_KEY, account, { updatedAt: 0 });
}

/** Fetches the account, stores each version of it, and returns the function that stops doing so. */
export function observeAccount({ queryClient, apiClient, userStorage }, onAccountChanged) {
  const observer = new QueryObserver(queryClient, {
    ...getAccountQueryOptions(apiClient),
    notifyOnChangeProps: ["data"]
  });
  return observer.subscribe(({ data: account }) => {
    if (!account) return;
    storeAccount(userStorage, account);
    onAccountChanged();
  });
}
