// The user id is in the key-value store, which an uninstall removes. The iOS keychain survives an
// uninstall, so a token without a user id belongs to an earlier installation and is ignored.
const USER_ID_KEY = "session/userId";
const TOKEN_KEY = "sessionToken";

/** @typedef {{ userId: string, token: string }} Session */

/** @returns {Promise<Session | null>} */
export async function loadSession({ keyValueStore, secureStore }) {
  const userId = await keyValueStore.getItem(USER_ID_KEY);
  if (userId === null) return null;
  const token = await secureStore.getItem(TOKEN_KEY);
  return token === null ? null : { userId, token };
}

/** The user id is written last, so an interruption never pairs it with another user's token. */
export async function saveSession({ keyValueStore, secureStore }, { userId, token }) {
  await keyValueStore.removeItem(USER_ID_KEY);
  await secureStore.setItem(TOKEN_KEY, token);
  await keyValueStore.setItem(USER_ID_KEY, userId);
}

export async function removeSession({ keyValueStore, secureStore }) {
  await Promise.all([keyValueStore.removeItem(USER_ID_KEY), secureStore.removeItem(TOKEN_KEY)]);
}
