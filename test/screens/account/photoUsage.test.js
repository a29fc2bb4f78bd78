import { screen } from "expo-router/testing-library";

import { removeCachedValues } from "../../../storage/userStorage";
import { buildErrorResponse } from "../../fakes/api";
import { buildPickedPhotos, pickPhotos } from "../../support/compose";
import { buildEntriesWithPhotos, buildEntry } from "../../support/factories";
import { pressControl } from "../../support/pressControl";
import { renderRoute } from "../../support/renderRoute";

const stallResponse = () => new Promise(() => {});

describe.each(["/settings", "/paywall"])("the photo count on %s", (route) => {
  async function saveTwoPhotos({ services }) {
    await pickPhotos(services, buildPickedPhotos(2));
    await pressControl("保存");
  }

  test("includes photos that are not uploaded yet", async () => {
    const app = await renderRoute("/compose", {
      entries: buildEntriesWithPhotos(5),
      isConnected: false
    });
    await saveTwoPhotos(app);

    await app.relaunchApp(route);

    expect(screen.getByText("7/100")).toBeOnTheScreen();
  });

  test("includes an upload once while only the account reports it", async () => {
    const app = await renderRoute("/compose", { entries: buildEntriesWithPhotos(5) });
    app.api.setRoute("GET /entries", stallResponse);
    await saveTwoPhotos(app);

    await app.relaunchApp(route);

    expect(app.api.account.photoCount).toBe(7);
    expect(screen.getByText("7/100")).toBeOnTheScreen();
  });
});

test.each(["abc", "-3"])("the paywall ignores draftPhotoCount=%s in a link", async (value) => {
  await renderRoute(`/paywall?draftPhotoCount=${value}`, { entries: buildEntriesWithPhotos(5) });

  expect(screen.getByText("5/100")).toBeOnTheScreen();
});

test("the photo count omits a photo that only another phone holds", async () => {
  const entry = buildEntry({ photoIds: ["a"], uploadedPhotos: [] });

  await renderRoute("/settings", { entries: [entry] });

  expect(screen.getByText("0/100")).toBeOnTheScreen();
});

test("the photo count is the account's while the diary's first download fails", async () => {
  const { api, services, relaunchApp } = await renderRoute("/", {
    entries: buildEntriesWithPhotos(5)
  });
  await removeCachedValues(services.keyValueStore, api.account.id);
  api.setRoute("GET /entries", () => buildErrorResponse(503, "unavailable"));

  await relaunchApp("/settings");

  expect(screen.getByText("5/100")).toBeOnTheScreen();
});
