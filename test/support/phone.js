import { storeAccount } from "../../storage/cachedAccount";
import { openEntryCache } from "../../storage/entryCache";
import { savePreference } from "../../storage/preferences";
import { saveSession } from "../../storage/storedSession";
import { openUserStorage } from "../../storage/userStorage";
import { createFakeServices } from "../fakes";
import { createFakeApi } from "../fakes/api";
import { buildSession } from "./factories";

async function storeSyncedAccount(services, api, userValues) {
  const session = buildSession({ userId: api.account.id });
  await saveSession(services, session);
  const userStorage = await openUserStorage(services, session.userId);
  const cache = await openEntryCache(userStorage);
  await cache.putEntries([...api.entries.values()]);
  await cache.saveCursor(`${api.epoch}.${api.entries.size}`);
  await storeAccount(userStorage, api.account);
  for (const [name, value] of Object.entries(userValues)) await userStorage.setValue(name, value);
}

/**
 * Builds the fake API and the services of a phone that is not running yet. A signed-in phone has
 * already synced entries and account; preferences and userValues are stored on it.
 */
export async function createPhone({
  entries,
  account,
  routes,
  isConnected = true,
  isSignedIn = true,
  services: serviceOverrides,
  preferences = {},
  userValues = {}
} = {}) {
  const api = createFakeApi({ entries, account, routes });
  const services = { ...createFakeServices({ api, isConnected }), ...serviceOverrides };
  for (const [name, value] of Object.entries(preferences)) {
    await savePreference(services.keyValueStore, name, value);
  }
  if (isSignedIn) await storeSyncedAccount(services, api, userValues);
  return { api, services };
}
