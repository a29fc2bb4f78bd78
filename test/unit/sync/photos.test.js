import { UPLOAD_TIMEOUT_MS } from "../../../sync/runSync";
import { buildErrorResponse } from "../../fakes/api";
import { dropResponse, replaceNextResponse } from "../../support/apiScenarios";
import { buildAccount, buildEntry, buildPhoto } from "../../support/factories";
import { runPendingWork, startSync } from "../../support/startSync";

const UPLOAD_ROUTE = "POST /photos";
const TEN_MINUTES_MS = 10 * 60 * 1000;

test("a photo whose upload response is dropped is not uploaded again", async () => {
  const phone = await startSync();
  replaceNextResponse(phone.api, UPLOAD_ROUTE, dropResponse);

  const { id } = await phone.saveEntry({ photoCount: 1 });
  await runPendingWork(TEN_MINUTES_MS);

  expect(phone.api.listRequests(UPLOAD_ROUTE)).toHaveLength(1);
  expect(phone.getEntry(id).syncState).toBe("synced");
});

test("an upload that never responds does not block the others, and is retried", async () => {
  const phone = await startSync();
  replaceNextResponse(phone.api, UPLOAD_ROUTE, () => new Promise(() => {}));

  await phone.saveEntry({ photoCount: 3 });
  const countBeforeTimeout = phone.api.account.photoCount;
  await runPendingWork(UPLOAD_TIMEOUT_MS + 2_000);

  expect([countBeforeTimeout, phone.api.account.photoCount]).toEqual([2, 3]);
});

test("an upload that never responds does not delay a later entry", async () => {
  const phone = await startSync();
  replaceNextResponse(phone.api, UPLOAD_ROUTE, () => new Promise(() => {}));
  await phone.saveEntry({ photoCount: 1 });

  const laterEntry = await phone.saveEntry({ note: "雨の鎌倉", photoCount: 4 });

  expect(laterEntry.syncState).toBe("synced");
});

test("a rejected photo puts its entry in the error state and keeps the file", async () => {
  const phone = await startSync();
  phone.api.setRoute(UPLOAD_ROUTE, () => buildErrorResponse(422, "invalid_photo"));

  const entry = await phone.saveEntry({ photoCount: 1 });

  expect(entry.syncState).toBe("error");
  expect(phone.getDiary().photoStorage.getPhotoUri(entry.photoIds[0])).toContain("documents");
});

test("an uploaded photo moves from durable storage to the image cache", async () => {
  const phone = await startSync();

  await phone.saveEntry({ photoCount: 1 });

  expect([...phone.services.photoFiles.files.keys()]).toEqual([expect.stringContaining("cache")]);
});

test("deleting an entry deletes its photo files", async () => {
  const phone = await startSync();
  const { id } = await phone.saveEntry({ photoCount: 4 });

  await phone.getDiary().entryStore.deleteEntry(id);
  await phone.runSync();

  expect(phone.services.photoFiles.files.size).toBe(0);
});

describe("a deletion whose response is dropped", () => {
  async function deleteWithDroppedResponse() {
    const phone = await startSync({ account: { photoCount: 10 } });
    const { id } = await phone.saveEntry({ photoCount: 4 });
    replaceNextResponse(phone.api, "DELETE /entries/{id}", dropResponse);
    await phone.getDiary().entryStore.deleteEntry(id);
    await phone.runSync();
    await runPendingWork(TEN_MINUTES_MS);
    return phone;
  }

  test("is repeated with the same stamp", async () => {
    const { api } = await deleteWithDroppedResponse();

    const [firstRequest, secondRequest] = api.listRequests("DELETE /entries/{id}");
    expect(secondRequest.query).toEqual(firstRequest.query);
  });

  test("still updates the cached photo count", async () => {
    const { services } = await deleteWithDroppedResponse();

    expect(services.queryClient.getQueryData(["account"]).photoCount).toBe(10);
  });
});

test("a photo that is removed before its upload is never sent", async () => {
  const phone = await startSync({ isConnected: false });
  const { id, photoIds } = await phone.saveEntry({ note: "雨の鎌倉", photoCount: 1 });
  await phone.saveEntry({ id, removedPhotoIds: photoIds });

  await phone.setConnected(true);

  expect(phone.api.listRequests(UPLOAD_ROUTE)).toEqual([]);
});

test("discarding a draft keeps a photo that a saved entry has yet to upload", async () => {
  const phone = await startSync({ isConnected: false });
  const { photoIds } = await phone.saveEntry({ photoCount: 1 });

  await phone.getDiary().entryStore.discardPhoto(photoIds[0]);
  await phone.setConnected(true);

  expect(phone.api.account.photoCount).toBe(1);
});

describe("with three photos queued and 99 on the server", () => {
  const storedEntry = buildEntry({ photoIds: [buildPhoto().id] });

  async function reachPhotoLimit() {
    const phone = await startSync({ entries: [storedEntry], account: { photoCount: 99 } });
    await phone.saveEntry({ photoCount: 3 });
    return phone;
  }

  test("one photo is uploaded and the paywall is offered", async () => {
    const phone = await reachPhotoLimit();

    expect(phone.getDiary().entryStore.getState().blockedPhotoCount).toBe(2);
    expect(phone.getDiary().syncScheduler.getState().shouldOfferPaywall).toBe(true);
  });

  test("time and a relaunch cause no retry and no second paywall", async () => {
    const phone = await reachPhotoLimit();

    await runPendingWork(TEN_MINUTES_MS);
    await phone.relaunchApp();

    expect(phone.api.listRequests(UPLOAD_ROUTE)).toHaveLength(3);
    expect(phone.getDiary().syncScheduler.getState().shouldOfferPaywall).toBe(false);
  });

  test("the other two are uploaded after a purchase", async () => {
    const phone = await reachPhotoLimit();

    phone.api.account = buildAccount({ plan: "pro", photoCount: 100 });
    phone.services.liveUpdates.emitAccountChanged();
    await runPendingWork();

    expect(phone.api.account.photoCount).toBe(102);
  });

  test("deleting one stored photo makes room for exactly one", async () => {
    const phone = await reachPhotoLimit();

    await phone.getDiary().entryStore.deleteEntry(storedEntry.id);
    await phone.runSync();

    expect(phone.api.listRequests(UPLOAD_ROUTE)).toHaveLength(4);
    expect(phone.getDiary().entryStore.getState().blockedPhotoCount).toBe(1);
  });
});
