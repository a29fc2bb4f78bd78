import { act, fireEvent, screen } from "expo-router/testing-library";

import { openOutbox } from "../../../storage/outbox";
import { openPhotoStorage } from "../../../storage/photoStorage";
import { openUserStorage } from "../../../storage/userStorage";
import { buildErrorResponse } from "../../fakes/api";
import { buildEntry, buildPhoto } from "../../support/factories";
import { advanceTime, renderRoute, renderRouteToday } from "../../support/renderRoute";

const URL_ROUTE = "POST /photos/urls";

function buildPhotoEntry(overrides) {
  return buildEntry({ photoIds: [buildPhoto().id], ...overrides });
}

function findPhoto({ photoIds }) {
  return screen.findByTestId(`photo-${photoIds[0]}`);
}

/** Stores the entry's photo as one that this phone has yet to upload. */
async function storePendingPhoto(services, userId, { id: entryId, photoIds: [photoId] }) {
  const photoStorage = await openPhotoStorage(services, userId);
  await photoStorage.storePhoto("file:///camera.jpg", photoId);
  const outbox = await openOutbox(await openUserStorage(services, userId));
  await outbox.putItem({ entryId, change: null, photos: [buildPhoto({ id: photoId })] });
}

test("a screen of photos makes one request for their signed URLs", async () => {
  const entries = [buildPhotoEntry(), buildPhotoEntry(), buildPhotoEntry()];

  const { api } = await renderRoute("/", { entries });
  for (const entry of entries) await findPhoto(entry);

  expect(api.listRequests(URL_ROUTE)).toHaveLength(1);
});

test("a photo seen before makes no request after a relaunch", async () => {
  const entry = buildPhotoEntry();
  const { api, relaunchApp } = await renderRoute("/", { entries: [entry] });
  await findPhoto(entry);

  await relaunchApp();
  await findPhoto(entry);

  expect(api.listRequests(URL_ROUTE)).toHaveLength(1);
});

test("a photo that is unavailable offline loads on reconnect", async () => {
  const entry = buildPhotoEntry();
  const { services } = await renderRoute("/", { entries: [entry], isConnected: false });
  await screen.findByLabelText("写真を読み込めません");

  act(() => services.network.setConnected(true));

  expect(await findPhoto(entry)).toBeOnTheScreen();
});

test("a download that fails once is retried", async () => {
  const entry = buildPhotoEntry();
  const handleDownload = jest
    .fn(({ callDefault }) => callDefault())
    .mockReturnValueOnce(buildErrorResponse(503, "unavailable"));

  await renderRoute("/", {
    entries: [entry],
    routes: { "GET /files/{id}/{size}": handleDownload }
  });
  await advanceTime(2_000);

  expect(await findPhoto(entry)).toBeOnTheScreen();
});

test("a photo whose file is evicted after the lookup is downloaded again", async () => {
  const entry = buildPhotoEntry();
  const { api, services, relaunchApp } = await renderRoute("/", { entries: [entry] });
  await findPhoto(entry);
  await relaunchApp();
  const image = await findPhoto(entry);

  services.imageCache.files.clear();
  fireEvent(image, "error", { nativeEvent: { error: "ENOENT" } });

  expect(await findPhoto(entry)).toBeOnTheScreen();
  expect(api.listRequests(URL_ROUTE)).toHaveLength(2);
});

test("the calendar downloads the shown month's covers before the adjacent month's", async () => {
  const entries = ["2026-09-10T03:00:00Z", "2026-08-10T03:00:00Z"].map((occurredAt) =>
    buildPhotoEntry({ occurredAt })
  );

  const { api } = await renderRouteToday("/?mode=calendar", { entries });
  await advanceTime(1_000);

  const [firstDownload] = api.listRequests("GET /files/{id}/{size}");
  expect(firstDownload.path).toContain(entries[0].photoIds[0]);
});

test("another phone's photo appears when its upload completes", async () => {
  const entry = buildPhotoEntry({ uploadedPhotos: [] });
  const { api, services } = await renderRoute("/", { entries: [entry] });
  await screen.findByLabelText("写真の同期を待っています");

  api.updateEntry({ id: entry.id, uploadedPhotos: [buildPhoto({ id: entry.photoIds[0] })] });
  act(() => services.liveUpdates.emitEntriesChanged());

  expect(await findPhoto(entry)).toBeOnTheScreen();
});

test("an upload that the photo limit refuses opens the paywall", async () => {
  const entry = buildPhotoEntry({ uploadedPhotos: [] });
  const { api, services, relaunchApp } = await renderRoute("/", {
    entries: [entry],
    account: { photoCount: 100 }
  });
  await storePendingPhoto(services, api.account.id, entry);

  await relaunchApp();

  expect(screen).toHavePathnameWithParams("/paywall?reason=photos");
});
