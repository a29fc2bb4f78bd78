import { buildErrorResponse } from "../../fakes/api";
import { replaceNextResponse } from "../../support/apiScenarios";
import { buildEntry, buildPhoto } from "../../support/factories";
import { startSync } from "../../support/startSync";

const PUT_ROUTE = "PUT /entries/{id}";

const omitMergeProperties = ({ removedPhotoIds, photoDestinations, ...entry }) => entry;

describe("an entry stored by an app that does not track removals", () => {
  const [keptId, removedId] = [buildPhoto().id, buildPhoto().id];
  const entry = buildEntry({ photoIds: [keptId, removedId] });

  async function launchWithValue(name, value) {
    const phone = await startSync({ entries: [entry] });
    await phone.getDiary().userStorage.setValue(name, value);
    await phone.relaunchApp();
    return phone;
  }

  test("in the outbox removes the uploaded and pending photos that it does not list", async () => {
    const pendingPhoto = buildPhoto();
    const editedEntry = omitMergeProperties({ ...entry, photoIds: [keptId] });

    const { api } = await launchWithValue(`outbox/${entry.id}`, {
      entryId: entry.id,
      change: { mutationId: "mutation", entry: editedEntry },
      photos: [pendingPhoto]
    });

    expect(api.listRequests(PUT_ROUTE)).toMatchObject([
      { body: { photoIds: [keptId], removedPhotoIds: [removedId, pendingPhoto.id] } }
    ]);
  });

  test("in the outbox adds its removals to those that it copied from the server", async () => {
    const earlierId = buildPhoto().id;
    const editedEntry = { ...entry, photoIds: [keptId], removedPhotoIds: [earlierId] };

    const { api } = await launchWithValue(`outbox/${entry.id}`, {
      entryId: entry.id,
      change: { mutationId: "mutation", entry: editedEntry },
      photos: []
    });

    expect(api.listRequests(PUT_ROUTE)).toMatchObject([
      { body: { removedPhotoIds: [earlierId, removedId] } }
    ]);
  });

  test("in the cache can be edited", async () => {
    const phone = await launchWithValue("cache/entries/month/2026-08/0", [
      omitMergeProperties(entry)
    ]);

    await phone.saveEntry({ id: entry.id, removedPhotoIds: [removedId] });

    expect(phone.api.listRequests(PUT_ROUTE)).toMatchObject([
      { body: { photoIds: [keptId], removedPhotoIds: [removedId] } }
    ]);
  });
});

test("a relaunch does not remove a photo that an unsent change omits for lack of a slot", async () => {
  const entry = buildEntry({ photoIds: [buildPhoto().id] });
  const phone = await startSync({ entries: [entry] });
  replaceNextResponse(phone.api, PUT_ROUTE, () => buildErrorResponse(503, "error"));
  await phone.saveEntry({ id: entry.id, photoCount: 4 });

  await phone.relaunchApp();

  const requests = phone.api.listRequests(PUT_ROUTE);
  expect(requests.map(({ body }) => body.removedPhotoIds)).toEqual([[], []]);
});
