import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { DeviceEventEmitter, Platform } from "react-native";

import { durations } from "../../../constants/theme";
import { buildErrorResponse } from "../../fakes/api";
import { buildPickedPhoto } from "../../fakes/photoPicker";
import {
  buildPickedPhotos,
  getButton,
  pickPhotos,
  queryPhotoSlots,
  rejectWithFullDisk,
  typeText
} from "../../support/compose";
import { buildEntry } from "../../support/factories";
import { pressControl } from "../../support/pressControl";
import { advanceTime, renderRoute } from "../../support/renderRoute";

async function startDraft() {
  const app = await renderRoute("/");
  await pressControl("ひとこまをのこす");
  await typeText("ひとこと", "雨の鎌倉");
  return app;
}

test("a relaunch reopens the draft with its note, photo and date", async () => {
  const { services, relaunchApp } = await startDraft();
  await pickPhotos(services, [buildPickedPhoto({ localDateTime: "2026-06-14T10:05:00" })]);

  await relaunchApp();

  expect(await screen.findByDisplayValue("雨の鎌倉")).toBeOnTheScreen();
  expect(queryPhotoSlots()).toHaveLength(1);
  expect(getButton("日付 2026年6月14日")).toBeOnTheScreen();
});

test("a relaunch recovers the shot taken while the process was dead", async () => {
  const { services, relaunchApp } = await renderRoute("/compose");
  services.photoPicker.takePhoto = () => new Promise(() => {});
  await pressControl("撮る");
  services.photoPicker.pendingPhotos = buildPickedPhotos(1);

  await relaunchApp();

  expect(await screen.findByLabelText("1枚目の写真")).toBeOnTheScreen();
});

test("a relaunch reopens an unsaved edit", async () => {
  const entry = buildEntry({ note: "ランチ" });
  const { relaunchApp } = await renderRoute(`/compose?entryId=${entry.id}`, { entries: [entry] });
  await typeText("ひとこと", "ランチは蕎麦");

  await relaunchApp();

  expect(await screen.findByDisplayValue("ランチは蕎麦")).toBeOnTheScreen();
  expect(screen.getByText("ひとこまを編集")).toBeOnTheScreen();
});

describe("after a reminder launches the app", () => {
  async function relaunchByReminder({ services, relaunchApp }) {
    const relaunch = relaunchApp();
    services.reminders.tapReminder();
    await relaunch;
    await screen.findByText("新しいひとこま");
  }

  test("an unsaved edit reopens when Compose closes", async () => {
    const entry = buildEntry({ note: "ランチ" });
    const app = await renderRoute(`/compose?entryId=${entry.id}`, { entries: [entry] });
    await typeText("ひとこと", "ランチは蕎麦");
    await relaunchByReminder(app);

    await pressControl("とじる");

    expect(await screen.findByDisplayValue("ランチは蕎麦")).toBeOnTheScreen();
  });

  test("a discarded draft does not reopen", async () => {
    await relaunchByReminder(await startDraft());

    await pressControl("とじる");
    await pressControl("保存せずにとじる");
    await advanceTime();

    expect(screen).toHavePathname("/");
  });
});

test("signing in again after a 401 reopens the draft", async () => {
  const { api, services } = await startDraft();
  api.setRoute("GET /entries", () => buildErrorResponse(401, "unauthorized"));
  services.liveUpdates.emitEntriesChanged();
  await advanceTime();
  api.removeRoute("GET /entries");

  await pressControl("サインインしてはじめる");

  expect(await screen.findByDisplayValue("雨の鎌倉")).toBeOnTheScreen();
});

test("a saved draft does not reopen", async () => {
  const { relaunchApp } = await startDraft();
  await pressControl("保存");

  await relaunchApp();
  await advanceTime();

  expect(screen).toHavePathname("/");
});

test("a draft that was saved just before the process ended is not edited again", async () => {
  const { services, relaunchApp } = await startDraft();
  const { values } = services.keyValueStore;
  const [draftKey, draftValue] = [...values].find(([key]) => key.endsWith("draft/new"));
  await pressControl("保存");
  values.set(draftKey, draftValue);

  await relaunchApp("/compose");

  expect(await screen.findByLabelText("ひとこと")).toHaveDisplayValue("");
});

test("going back asks first, and the user can keep editing", async () => {
  await startDraft();

  act(() => router.back());
  await advanceTime();
  await pressControl("編集をつづける");

  expect(screen.getByDisplayValue("雨の鎌倉")).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  describe("Android's back button", () => {
    async function pressBackButton() {
      act(() => DeviceEventEmitter.emit("hardwareBackPress"));
      await advanceTime();
    }

    test("asks before leaving a draft", async () => {
      await startDraft();

      await pressBackButton();

      expect(screen.getByText("保存せずにとじますか？")).toBeOnTheScreen();
    });

    test("closes only the open sheet", async () => {
      await startDraft();
      await pressControl("場所を追加");

      await pressBackButton();

      expect(screen.getByRole("button", { name: "保存" })).toBeOnTheScreen();
    });
  });
}

test("discarding leaves no draft and no photo file", async () => {
  const { services } = await startDraft();
  await pickPhotos(services, buildPickedPhotos(1));

  await pressControl("とじる");
  await pressControl("保存せずにとじる");
  await pressControl("ひとこまをのこす");

  expect(screen.getByLabelText("ひとこと")).toHaveDisplayValue("");
  expect(services.photoFiles.files.size).toBe(0);
});

test("closing without changes does not ask", async () => {
  await startDraft();
  await typeText("ひとこと", "");

  await pressControl("とじる");

  expect(screen).toHavePathname("/");
});

test("a draft that cannot be stored shows a warning", async () => {
  const { services } = await startDraft();
  services.keyValueStore.setItem = rejectWithFullDisk;

  await typeText("ひとこと", "雨の鎌倉、あじさい");

  expect(screen.getByText("書きかけの内容を保存できません")).toBeOnTheScreen();
});

describe.each(["ひとこまをのこす", "写真からふりかえる"])(
  "reading the draft of %s",
  (buttonName) => {
    test.each([
      [0, 0],
      [1, durations.spinnerDelay]
    ])("shows %i spinners after %i ms", async (expectedCount, durationMs) => {
      const { services } = await renderRoute("/");
      services.keyValueStore.getItem = () => new Promise(() => {});

      await pressControl(buttonName);
      await advanceTime(durationMs);

      expect(screen.queryAllByLabelText("読み込み中")).toHaveLength(expectedCount);
    });
  }
);
