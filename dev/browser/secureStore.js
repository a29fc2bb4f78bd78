const KEY_PREFIX = "hitokoma.dev.secureStore.";

/** A browser has no keychain. The preview keeps secrets in localStorage. */
export function createBrowserSecureStore() {
  return {
    getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
    removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key)
  };
}
