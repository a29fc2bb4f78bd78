import { useMemo, useSyncExternalStore } from "react";

/**
 * Returns one property of an observable state and re-renders only when it changes. While isPaused,
 * it keeps the value that the property had when the pause began.
 */
export function useStoreValue(store, key, { isPaused = false } = {}) {
  const pausedState = useMemo(() => (isPaused ? store.getState() : null), [isPaused, store]);
  return useSyncExternalStore(store.subscribe, () => (pausedState ?? store.getState())[key]);
}
