/** Holds an immutable object outside React, in the shape that useSyncExternalStore reads. */
export function createObservableState(initialState) {
  const listeners = new Set();
  let state = initialState;

  return {
    getState: () => state,

    updateState(changes) {
      if (Object.keys(changes).every((key) => changes[key] === state[key])) return;
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener());
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    }
  };
}
