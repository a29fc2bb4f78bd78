import { buildErrorResponse } from "../../fakes/api";
import { buildEntry, buildSession } from "../../support/factories";
import { runPendingWork, startSync } from "../../support/startSync";

const OTHER_SESSION = buildSession({ userId: "00000000-0000-4000-8000-000000000002" });
const EVERY_ROUTE = ".*";

async function signIn(phone, session) {
  await phone.manager.signIn(session);
  await runPendingWork();
}

/** Returns a signed-out phone that holds a synced entry, a draft, and an unsynced entry and photo. */
async function expireSessionWithUnsyncedEntry() {
  const phone = await startSync({
    entries: [buildEntry()],
    userValues: { draft: { note: "下書き" } },
    isConnected: false
  });
  const entry = await phone.saveEntry({ note: "雨の鎌倉", photoCount: 1 });
  phone.api.setRoute(EVERY_ROUTE, () => buildErrorResponse(401, "unauthorized"));
  await phone.setConnected(true);
  phone.api.removeRoute(EVERY_ROUTE);
  return { phone, entry };
}

test("a 401 ends the session and stops all requests", async () => {
  const { phone } = await expireSessionWithUnsyncedEntry();
  const requestCount = phone.api.requests.length;

  await runPendingWork(10 * 60 * 1000);

  expect(phone.manager.getState()).toMatchObject({ status: "signedOut", isSessionExpired: true });
  expect(phone.api.requests).toHaveLength(requestCount);
});

test("after a 401, signing in to the same account sends the unsynced entry and photo", async () => {
  const { phone, entry } = await expireSessionWithUnsyncedEntry();

  await signIn(phone, buildSession());

  expect(phone.api.entries.get(entry.id)).toMatchObject({
    note: "雨の鎌倉",
    uploadedPhotos: [{ id: entry.photoIds[0] }]
  });
});

test("another account neither sees nor uploads the previous account's data", async () => {
  const { phone, entry } = await expireSessionWithUnsyncedEntry();
  phone.api.entries.clear();

  await signIn(phone, OTHER_SESSION);

  const { userStorage, photoStorage } = phone.getDiary();
  expect(phone.listEntries()).toEqual([]);
  expect(await userStorage.getValue("draft")).toBeNull();
  expect(photoStorage.getPhotoUri(entry.photoIds[0])).toBeNull();
  expect(phone.api.entries.size).toBe(0);
});

test("another account's sign-in removes the previous account's cache but not its outbox", async () => {
  const { phone } = await expireSessionWithUnsyncedEntry();
  await phone.setConnected(false);
  await signIn(phone, OTHER_SESSION);
  await phone.manager.signOut();

  await signIn(phone, buildSession());

  expect(phone.listNotes()).toEqual(["雨の鎌倉"]);
});

test("signing out leaves only the phone's preferences", async () => {
  const phone = await startSync({ entries: [buildEntry()], preferences: { mode: "calendar" } });
  const { keyValueStore, secureStore, photoFiles, queryClient, liveUpdates } = phone.services;
  await phone.saveEntry({ photoCount: 1 });
  await phone.setConnected(false);
  await phone.saveEntry({ photoCount: 1 });
  queryClient.setQueryData(["searchHistory"], [{ question: "去年の夏どこ行った?" }]);

  await phone.manager.signOut();

  expect([...keyValueStore.values.keys()]).toEqual(["preferences/mode"]);
  expect([secureStore.values.size, photoFiles.files.size]).toEqual([0, 0]);
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
  expect(liveUpdates.connections.size).toBe(0);
});

test("signing out revokes the token", async () => {
  const phone = await startSync();

  await phone.manager.signOut();
  await runPendingWork();

  expect(phone.api.listRequests("DELETE /session")).toHaveLength(1);
});

test("signing out offline revokes the token on reconnect", async () => {
  const phone = await startSync({ isConnected: false });
  await phone.manager.signOut();
  await runPendingWork();

  await phone.setConnected(true);

  expect(phone.api.listRequests("DELETE /session")).toHaveLength(1);
});

test("signing out deletes the photos even when SecureStore fails", async () => {
  const phone = await startSync();
  await phone.saveEntry({ photoCount: 1 });
  jest.spyOn(phone.services.secureStore, "removeItem").mockRejectedValueOnce(new Error("Keystore"));

  await expect(phone.manager.signOut()).rejects.toThrow("Keystore");

  expect(phone.services.photoFiles.files.size).toBe(0);
});

test("signing out does not wait for a request in flight", async () => {
  const phone = await startSync({ routes: { "POST /photos": () => new Promise(() => {}) } });
  await phone.saveEntry({ photoCount: 1 });

  await phone.manager.signOut();

  expect(phone.manager.getState().status).toBe("signedOut");
});

test("a draft that is written after signing out is not stored", async () => {
  const phone = await startSync();
  await phone.manager.signOut();

  await phone.getDiary().userStorage.setValue("draft", { note: "下書き" });

  expect(phone.services.keyValueStore.values.size).toBe(0);
});

test("a token that the keychain kept from an earlier installation is ignored", async () => {
  const phone = await startSync();
  phone.services.keyValueStore.values.clear();

  await phone.relaunchApp();

  expect(phone.manager.getState().status).toBe("signedOut");
});

test("a SecureStore error never replaces the key of unsynced entries", async () => {
  const { phone } = await expireSessionWithUnsyncedEntry();
  jest.spyOn(phone.services.secureStore, "getItem").mockRejectedValueOnce(new Error("Keystore"));
  await expect(phone.manager.signIn(buildSession())).rejects.toThrow("Keystore");

  await signIn(phone, buildSession());

  expect(phone.listNotes()).toContain("雨の鎌倉");
});
