import { CACHE_PREFIX } from "./userStorage";

// The stored account only serves offline launches, so a failed read or write is not an error.
const ACCOUNT_NAME = `${CACHE_PREFIX}account`;

export function loadAccount(userStorage) {
  return userStorage.getValue(ACCOUNT_NAME).catch(() => null);
}

export function storeAccount(userStorage, account) {
  return userStorage.setValue(ACCOUNT_NAME, account).catch(() => {});
}
