import { RETENTION_MS } from "../../../sync/photoRetention";
import { buildErrorResponse } from "../../fakes/api";
import { deleteOnAnotherPhone, replaceNextResponse } from "../../support/apiScenarios";
import { buildEntry } from "../../support/factories";
import { startSync } from "../../support/startSync";

const PUT_ROUTE = "PUT /entries/{id}";
const UPLOAD_ROUTE = "POST /photos";
const OVERFLOW_ID = buildEntry().id;

const failRequest = () => buildErrorResponse(503, "error");

/** Moves every photo of entry to the entry with OVERFLOW_ID, and returns the rest of entry. */
function moveToOverflowEntry(api, { photoIds, ...entry }) {
  api.updateEntry({ id: OVERFLOW_ID, note: "", photoIds, uploadedPhotos: [] });
  const photoDestinations = Object.fromEntries(photoIds.map((id) => [id, OVERFLOW_ID]));
  return api.updateEntry({ ...entry, photoIds: [], photoDestinations });
}

function overflowNextSave({ api }) {
  replaceNextResponse(api, PUT_ROUTE, ({ callDefault }) => moveToOverflowEntry(api, callDefault()));
}

test("a photo that a merge moved is uploaded to its new entry", async () => {
  const phone = await startSync();
  overflowNextSave(phone);

  await phone.saveEntry({ note: "雨の鎌倉", photoCount: 2 });

  expect(phone.getEntry(OVERFLOW_ID).uploadedPhotos).toHaveLength(2);
});

test("a moved photo counts as unsynced before its new entry is pulled", async () => {
  const phone = await startSync();
  overflowNextSave(phone);
  [UPLOAD_ROUTE, "GET /entries"].forEach((route) => phone.api.setRoute(route, failRequest));

  await phone.saveEntry({ note: "雨の鎌倉", photoCount: 1 });

  expect(phone.getDiary().entryStore.getState().unsyncedEntryCount).toBe(1);
});

describe("a retained photo that a restoration moved", () => {
  let phone;
  let entry;

  beforeEach(async () => {
    phone = await startSync();
    phone.api.setRoute(UPLOAD_ROUTE, failRequest);
    const { id } = await phone.saveEntry({ note: "雨の鎌倉", photoCount: 1 });
    entry = phone.api.entries.get(id);
    deleteOnAnotherPhone(phone.api, entry);
    await phone.runSync();
    moveToOverflowEntry(phone.api, entry);
  });

  test("is uploaded to its new entry", async () => {
    phone.api.removeRoute(UPLOAD_ROUTE);

    await phone.relaunchApp();

    expect(phone.getEntry(OVERFLOW_ID).uploadedPhotos).toHaveLength(1);
  });

  test("does not expire when its first entry loses photoDestinations", async () => {
    await phone.runSync();
    phone.api.updateEntry({ id: entry.id, photoDestinations: {} });
    jest.spyOn(phone.services.clock, "getNow").mockReturnValue(Date.now() + RETENTION_MS);
    await phone.relaunchApp();
    phone.api.removeRoute(UPLOAD_ROUTE);

    await phone.runSync();

    expect(phone.getEntry(OVERFLOW_ID).uploadedPhotos).toHaveLength(1);
  });
});

test("a photo that a restored server lacks and moves is uploaded from the image cache", async () => {
  const phone = await startSync();
  await phone.saveEntry({ note: "雨の鎌倉", photoCount: 1 });
  phone.api.entries.clear();
  phone.api.epoch += 1;
  overflowNextSave(phone);

  await phone.runSync();

  expect(phone.getEntry(OVERFLOW_ID).uploadedPhotos).toHaveLength(1);
});
