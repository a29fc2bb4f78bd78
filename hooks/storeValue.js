import { useSyncExternalStore } from "react";

const skipSubscription = () => () => {};

/**
 * Returns one property of an observable state and re-renders only when it changes. While isPaused,
 * a change causes no render; the next render reads the current value.
 */
export function useStoreValue(store, key, { isPaused = false } = {}) {
  const subscribe = isPaused ? skipSubscription : store.subscribe;
  return useSyncExternalStore(subscribe, () => store.getState()[key]);
}
