import { useSyncExternalStore } from "react";

/** Returns one property of an observable state and re-renders only when it changes. */
export function useStoreValue(store, key) {
  return useSyncExternalStore(store.subscribe, () => store.getState()[key]);
}
