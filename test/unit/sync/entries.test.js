import { buildErrorResponse } from "../../fakes/api";
import { dropResponse, replaceNextResponse } from "../../support/apiScenarios";
import { buildEntry, buildSession } from "../../support/factories";
import { runPendingWork, startSync } from "../../support/startSync";

const PUT_ROUTE = "PUT /entries/{id}";
const TEN_MINUTES_MS = 10 * 60 * 1000;

test("an entry saved offline is sent on reconnect", async () => {
  const phone = await startSync({ isConnected: false });
  const entry = await phone.saveEntry({ note: "雨の鎌倉" });

  await phone.setConnected(true);

  expect([entry.syncState, phone.getEntry(entry.id).syncState]).toEqual(["local", "synced"]);
  expect(phone.api.entries.get(entry.id).note).toBe("雨の鎌倉");
});

test("saving the same entry twice sends it once", async () => {
  const phone = await startSync();
  const { saveEntry } = phone.getDiary().entryStore;
  const fields = { id: buildEntry().id, note: "雨の鎌倉" };

  await Promise.all([saveEntry(fields), saveEntry(fields)]);
  await phone.runSync();

  expect(phone.api.listRequests(PUT_ROUTE)).toHaveLength(1);
  expect(phone.listNotes()).toEqual(["雨の鎌倉"]);
});

test("a retry after a dropped response repeats the request unchanged", async () => {
  const phone = await startSync();
  replaceNextResponse(phone.api, PUT_ROUTE, dropResponse);

  await phone.saveEntry({ note: "雨の鎌倉" });
  await runPendingWork(TEN_MINUTES_MS);

  const requests = phone.api.listRequests(PUT_ROUTE).map(({ path, body }) => ({ path, body }));
  expect(requests).toEqual([requests[0], requests[0]]);
});

test("tagging that completes during an offline edit does not overwrite the edit", async () => {
  const phone = await startSync();
  const { id } = await phone.saveEntry({ note: "ランチ" });
  await phone.setConnected(false);
  await phone.saveEntry({ id, note: "ランチは蕎麦" });
  phone.api.updateEntry({ id, tags: ["ランチ"] });

  await phone.setConnected(true);

  const expectedEntry = { note: "ランチは蕎麦", tags: ["ランチ"] };
  expect(phone.getEntry(id)).toMatchObject(expectedEntry);
  expect(phone.api.entries.get(id)).toMatchObject(expectedEntry);
});

test("an edit made while the previous one is in flight is sent too", async () => {
  const phone = await startSync();
  replaceNextResponse(phone.api, PUT_ROUTE, async ({ params, callDefault }) => {
    await phone.getDiary().entryStore.saveEntry({ id: params.id, note: "ランチは蕎麦" });
    return callDefault();
  });

  const { id } = await phone.saveEntry({ note: "ランチ" });

  expect(phone.api.entries.get(id).note).toBe("ランチは蕎麦");
});

test("a live update delivers tags without a refresh", async () => {
  const entry = buildEntry();
  const phone = await startSync({ entries: [entry] });
  phone.api.updateEntry({ id: entry.id, tags: ["海"] });

  phone.services.liveUpdates.emitEntriesChanged();
  await runPendingWork();

  expect(phone.getEntry(entry.id).tags).toEqual(["海"]);
});

test.each([429, 500, 503])("a %i is retried with growing delays", async (status) => {
  const phone = await startSync({
    routes: { [PUT_ROUTE]: () => buildErrorResponse(status, "error") }
  });

  await phone.saveEntry({ note: "雨の鎌倉" });
  await runPendingWork(TEN_MINUTES_MS);

  expect(phone.api.listRequests(PUT_ROUTE).length).toBeGreaterThanOrEqual(10);
  expect(phone.api.listRequests(PUT_ROUTE).length).toBeLessThanOrEqual(16);
});

test("an entry shows the error state only after repeated failures", async () => {
  const phone = await startSync({
    routes: { [PUT_ROUTE]: () => buildErrorResponse(503, "error") }
  });

  const entry = await phone.saveEntry({ note: "雨の鎌倉" });
  await runPendingWork(TEN_MINUTES_MS);

  expect([entry.syncState, phone.getEntry(entry.id).syncState]).toEqual(["local", "error"]);
});

describe("an entry that the server rejects", () => {
  async function saveRejectedEntry() {
    const phone = await startSync();
    phone.api.setRoute(PUT_ROUTE, () => buildErrorResponse(422, "future_date"));
    const { id } = await phone.saveEntry({ note: "雨の鎌倉" });
    phone.api.removeRoute(PUT_ROUTE);
    return { phone, id };
  }

  test("keeps its text in the error state and is not retried", async () => {
    const { phone, id } = await saveRejectedEntry();

    await phone.runSync();
    await runPendingWork(TEN_MINUTES_MS);

    expect(phone.getEntry(id)).toMatchObject({ note: "雨の鎌倉", syncState: "error" });
  });

  test("does not block another entry", async () => {
    const { phone } = await saveRejectedEntry();

    const otherEntry = await phone.saveEntry({ note: "ランチ" });

    expect(otherEntry.syncState).toBe("synced");
  });

  test("is sent again at the next launch", async () => {
    const { phone, id } = await saveRejectedEntry();

    await phone.relaunchApp();

    expect(phone.getEntry(id).syncState).toBe("synced");
  });

  test("is sent again when the user retries", async () => {
    const { phone, id } = await saveRejectedEntry();

    phone.getDiary().entryStore.clearSyncErrors(id);
    await phone.runSync();

    expect(phone.getEntry(id).syncState).toBe("synced");
  });
});

test("a new phone restores the diary page by page and reports its progress", async () => {
  const entries = Array.from({ length: 5 }, () => buildEntry());
  const phone = await startSync({ entries, isSignedIn: false, isConnected: false });
  phone.api.pageSize = 2;
  await phone.manager.signIn(buildSession());
  const { syncScheduler } = phone.getDiary();
  const progressValues = new Set();
  syncScheduler.subscribe(() => progressValues.add(syncScheduler.getState().restoreProgress));

  await phone.setConnected(true);

  expect([...progressValues]).toEqual([
    { loadedCount: 2, totalCount: 5 },
    { loadedCount: 4, totalCount: 5 },
    null
  ]);
  expect(phone.listEntries()).toHaveLength(5);
});

test("after the server is restored from a backup, the phone sends the lost entry and photo", async () => {
  const phone = await startSync();
  const { id, photoIds } = await phone.saveEntry({ note: "雨の鎌倉", photoCount: 1 });
  phone.api.entries.clear();
  phone.api.epoch += 1;

  await phone.runSync();

  expect(phone.api.entries.get(id)).toMatchObject({
    note: "雨の鎌倉",
    uploadedPhotos: [{ id: photoIds[0] }]
  });
});
