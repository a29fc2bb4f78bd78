import { createStore, del, delMany, get, keys, set } from "idb-keyval";

/** AsyncStorage uses localStorage in a browser, which holds only 5 MB. This uses IndexedDB. */
export function createBrowserKeyValueStore() {
  const store = createStore("hitokoma-values", "values");
  return {
    getItem: async (key) => (await get(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    multiRemove: (removedKeys) => delMany(removedKeys, store),
    getAllKeys: () => keys(store)
  };
}
