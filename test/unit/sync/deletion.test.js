import { RETENTION_MS } from "../../../sync/photoRetention";
import { buildErrorResponse } from "../../fakes/api";
import { deleteOnAnotherPhone } from "../../support/apiScenarios";
import { buildEntry } from "../../support/factories";
import { runPendingWork, startSync } from "../../support/startSync";

const PUT_ROUTE = "PUT /entries/{id}";
const UPLOAD_ROUTE = "POST /photos";

test("an unedited copy does not restore an entry that was deleted 40 days earlier", async () => {
  const entry = buildEntry();
  const phone = await startSync({ entries: [entry], isConnected: false });
  deleteOnAnotherPhone(phone.api, entry);
  await runPendingWork(40 * 24 * 60 * 60 * 1000);

  await phone.setConnected(true);

  expect(phone.listEntries()).toEqual([]);
  expect(phone.api.listRequests(PUT_ROUTE)).toEqual([]);
});

test("saving an edit of an entry that another phone just deleted keeps its other fields", async () => {
  const entry = buildEntry({ placeName: "由比ヶ浜" });
  const phone = await startSync({ entries: [entry] });
  deleteOnAnotherPhone(phone.api, entry);
  await phone.runSync();

  await phone.saveEntry({ id: entry.id, note: "雨の鎌倉" });

  expect(phone.api.entries.get(entry.id)).toMatchObject({ placeName: "由比ヶ浜", deletedAt: null });
});

test("an edit saved while another phone's deletion is being stored keeps the other fields", async () => {
  const entry = buildEntry({ note: "雨の鎌倉" });
  const phone = await startSync({ entries: [entry] });
  const { keyValueStore } = phone.services;
  const { setItem } = keyValueStore;
  keyValueStore.setItem = async (key, value) => {
    if (key.endsWith("checkpoint")) await new Promise((resolve) => setTimeout(resolve, 100));
    return setItem(key, value);
  };
  deleteOnAnotherPhone(phone.api, entry);
  await phone.runSync();

  phone.getDiary().entryStore.saveEntry({ id: entry.id, placeName: "長谷寺" });
  await runPendingWork(1000);

  expect(phone.getEntry(entry.id)).toMatchObject({ note: "雨の鎌倉", placeName: "長谷寺" });
});

test("a tombstone without a deletion stamp is not sent to a restored server", async () => {
  const phone = await startSync({ entries: [buildEntry({ deletedAt: "2026-09-01T00:00:00Z" })] });
  phone.api.epoch += 1;

  await phone.runSync();

  expect(phone.api.listRequests("(PUT|DELETE) /entries/{id}")).toEqual([]);
});

describe("an offline edit that is followed by a deletion", () => {
  async function editAndDeleteOffline({ entries, ...fields }) {
    const phone = await startSync({ entries, isConnected: false });
    const { id } = await phone.saveEntry({ id: entries[0]?.id, note: "雨の鎌倉", ...fields });
    await phone.getDiary().entryStore.deleteEntry(id);
    return phone;
  }

  test("is sent after the deletion", async () => {
    const phone = await editAndDeleteOffline({ entries: [buildEntry()] });

    await phone.setConnected(true);

    expect(phone.api.listRequests("(PUT|DELETE) /entries/{id}")).toMatchObject([
      { method: "DELETE" },
      { method: "PUT", body: { note: "雨の鎌倉" } }
    ]);
  });

  test("is not sent when the server never received the entry", async () => {
    const phone = await editAndDeleteOffline({ entries: [] });

    await phone.setConnected(true);

    expect(phone.api.listRequests(PUT_ROUTE)).toEqual([]);
  });

  test("leaves no photo file when the server never received the entry", async () => {
    const phone = await editAndDeleteOffline({ entries: [], photoCount: 1 });

    await phone.setConnected(true);

    expect(phone.services.photoFiles.files.size).toBe(0);
  });

  test("leaves the outbox when the server rejects it", async () => {
    const phone = await editAndDeleteOffline({ entries: [buildEntry()] });
    phone.api.setRoute(PUT_ROUTE, () => buildErrorResponse(422, "future_date"));

    await phone.setConnected(true);

    expect(phone.getDiary().entryStore.listOutboxItems()).toEqual([]);
  });
});

describe("a photo whose entry another phone deletes before the upload", () => {
  async function deleteBeforeUpload() {
    const phone = await startSync();
    phone.api.setRoute(UPLOAD_ROUTE, () => buildErrorResponse(503, "error"));
    const { id } = await phone.saveEntry({ note: "雨の鎌倉", photoCount: 1 });
    const entry = phone.api.entries.get(id);
    deleteOnAnotherPhone(phone.api, entry);
    phone.api.removeRoute(UPLOAD_ROUTE);
    await phone.runSync();
    return { phone, entry };
  }

  async function expireRetention(phone) {
    await runPendingWork(RETENTION_MS);
    await phone.runSync();
  }

  test("is uploaded when a later edit restores the entry", async () => {
    const { phone, entry } = await deleteBeforeUpload();
    phone.api.updateEntry(entry);

    await phone.relaunchApp();

    expect(phone.api.entries.get(entry.id).uploadedPhotos).toMatchObject([
      { id: entry.photoIds[0] }
    ]);
  });

  test("is uploaded when the phone learns of the restoration after the retention period", async () => {
    const { phone, entry } = await deleteBeforeUpload();
    await phone.setConnected(false);
    phone.api.updateEntry(entry);
    await runPendingWork(RETENTION_MS);

    await phone.setConnected(true);

    expect(phone.api.account.photoCount).toBe(1);
  });

  test("is deleted from the phone after the retention period", async () => {
    const { phone } = await deleteBeforeUpload();

    await expireRetention(phone);

    expect(phone.services.photoFiles.files.size).toBe(0);
  });

  test("is removed from an entry that is restored after the retention period", async () => {
    const { phone, entry } = await deleteBeforeUpload();
    await expireRetention(phone);
    phone.api.updateEntry(entry);

    await phone.runSync();

    expect(phone.api.entries.get(entry.id)).toMatchObject({
      note: "雨の鎌倉",
      photoIds: [],
      removedPhotoIds: entry.photoIds
    });
  });
});
