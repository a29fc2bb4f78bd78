import { Mutex } from "async-mutex";

/** Values whose name has this prefix are copies of server data and can be downloaded again. */
export const CACHE_PREFIX = "cache/";

const getKeyPrefix = (userId) => `users/${userId}/`;
const getSecretName = (userId) => `dataKey.${userId}`;

async function listKeys(keyValueStore, prefix) {
  const keys = await keyValueStore.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

/** A SecureStore error propagates: a new key would make the stored values unreadable. */
async function loadEncryptionKey({ keyValueStore, secureStore, crypto }, userId) {
  const storedKeys = await listKeys(keyValueStore, getKeyPrefix(userId));
  if (storedKeys.length > 0) {
    const encryptionKey = await secureStore.getItem(getSecretName(userId));
    if (encryptionKey !== null) return encryptionKey;
    await keyValueStore.multiRemove(storedKeys);
  }
  const encryptionKey = await crypto.generateKey();
  await secureStore.setItem(getSecretName(userId), encryptionKey);
  return encryptionKey;
}

/** Opens the encrypted JSON values of one account. Writes take effect in call order. */
export async function openUserStorage(services, userId) {
  const { keyValueStore, secureStore, crypto } = services;
  const keyPrefix = getKeyPrefix(userId);
  const encryptionKey = await loadEncryptionKey(services, userId);
  const mutex = new Mutex();
  let isDeleted = false;

  return {
    async listNames(namePrefix) {
      const keys = await listKeys(keyValueStore, keyPrefix + namePrefix);
      return keys.map((key) => key.slice(keyPrefix.length));
    },

    /** Resolves null when name is absent. */
    async getValue(name) {
      const ciphertext = await keyValueStore.getItem(keyPrefix + name);
      if (ciphertext === null) return null;
      return JSON.parse(await crypto.decryptText(ciphertext, encryptionKey));
    },

    /** Does nothing after deleteAll, so that a screen that is still unmounting leaves no data. */
    setValue: (name, value) =>
      mutex.runExclusive(async () => {
        if (isDeleted) return;
        const ciphertext = await crypto.encryptText(JSON.stringify(value), encryptionKey);
        await keyValueStore.setItem(keyPrefix + name, ciphertext);
      }),

    removeValue: (name) => mutex.runExclusive(() => keyValueStore.removeItem(keyPrefix + name)),

    /** The key goes first: values that an interruption leaves behind are then unreadable. */
    deleteAll: () =>
      mutex.runExclusive(async () => {
        isDeleted = true;
        await secureStore.removeItem(getSecretName(userId));
        await keyValueStore.multiRemove(await listKeys(keyValueStore, keyPrefix));
      })
  };
}

/** Returns the ids of the accounts that have values on this phone. */
export async function listStoredUserIds(keyValueStore) {
  const keys = await listKeys(keyValueStore, "users/");
  return [...new Set(keys.map((key) => key.split("/")[1]))];
}

/** Removes the cached server data of userId and keeps its outbox and draft. */
export async function removeCachedValues(keyValueStore, userId) {
  const keys = await listKeys(keyValueStore, getKeyPrefix(userId) + CACHE_PREFIX);
  await keyValueStore.multiRemove(keys);
}
