import { fireEvent, screen } from "expo-router/testing-library";

import { buildPickedPhoto } from "../../fakes/photoPicker";
import {
  COORDINATES,
  getButton,
  listServerEntries,
  pickPhotos,
  rejectWithFullDisk,
  setPickerDate,
  typeText
} from "../../support/compose";
import { buildEntriesWithPhotos } from "../../support/factories";
import { pressControl } from "../../support/pressControl";
import { advanceTime, renderRoute } from "../../support/renderRoute";

const MORNING = buildPickedPhoto({
  localDateTime: "2026-08-15T07:10:00",
  coordinates: COORDINATES
});
const EVENING = buildPickedPhoto({ localDateTime: "2026-08-15T19:30:00" });
const EARLIER_DAY = buildPickedPhoto({ localDateTime: "2026-08-09T12:00:00" });

async function importPhotos(pickedPhotos, options) {
  const app = await renderRoute("/photo-import", options);
  app.services.geocoder.placeName = "逗子海岸";
  await pickPhotos(app.services, pickedPhotos);
  return app;
}

const toggleCheckbox = (name) => fireEvent.press(screen.getByRole("checkbox", { name }));

/** Makes each photo take one second to process. */
function delayProcessing({ photoProcessor }) {
  const { processPhoto } = photoProcessor;
  photoProcessor.processPhoto = (photo) =>
    new Promise((resolve) => setTimeout(() => resolve(processPhoto(photo)), 1000));
}

test("a day is saved with its time, place and note", async () => {
  const { api } = await importPhotos([EVENING, MORNING]);

  await typeText("2026年8月15日のひとこと", "海と花火");
  await pressControl("1日分をのこす");

  expect(screen).toHavePathname("/");
  expect(listServerEntries(api)).toMatchObject([
    { note: "海と花火", occurredAt: "2026-08-14T22:10:00.000Z", placeName: "逗子海岸" }
  ]);
});

test.each([
  [{ plan: "free" }, "写真2枚を追加します（保存後 42/100枚）"],
  [{ plan: "pro" }, "写真3枚を追加します"]
])("the preselection for the account %j is announced before saving", async (account, expected) => {
  await importPhotos([MORNING, EVENING, EARLIER_DAY], {
    account,
    entries: buildEntriesWithPhotos(40)
  });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ["free", 1],
  ["pro", 0]
])("the %s plan shows %i reasons for preselecting one photo a day", async (plan, expectedCount) => {
  await importPhotos([MORNING, EVENING], { account: { plan } });

  expect(screen.queryAllByText(/1日1枚ずつ/)).toHaveLength(expectedCount);
});

test("excluded days and unused photos leave nothing behind", async () => {
  const { api, services } = await importPhotos([MORNING, EVENING, EARLIER_DAY]);

  toggleCheckbox("2026年8月9日をのこす");
  await pressControl("1日分をのこす");
  await advanceTime();

  expect(listServerEntries(api)).toHaveLength(1);
  expect(services.photoFiles.files.size).toBe(1);
});

test("selecting more photos than the free plan has room for offers the paywall", async () => {
  await importPhotos([MORNING, EVENING], { entries: buildEntriesWithPhotos(99) });

  await pressControl("2026年8月15日の写真をえらびなおす");
  toggleCheckbox("19:30の写真");
  await pressControl("完了");

  expect(screen.getByText(/あと1枚へらしてください/)).toBeOnTheScreen();
  expect(getButton("ひとこま プラスを見る")).toBeOnTheScreen();
});

test("the paywall counts the selected photos", async () => {
  await importPhotos([MORNING, EVENING], { entries: buildEntriesWithPhotos(99) });
  await pressControl("2026年8月15日の写真をえらびなおす");
  toggleCheckbox("19:30の写真");
  await pressControl("完了");

  await pressControl("ひとこま プラスを見る");

  expect(screen.getByText("101/100")).toBeOnTheScreen();
});

test("a photo without a date is saved on the date that the user gives", async () => {
  const { api } = await importPhotos([buildPickedPhoto()]);

  await pressControl("1枚目の写真の日付をえらぶ");
  setPickerDate("2025-04-02T12:00");
  await pressControl("この日時にする");
  await pressControl("1日分をのこす");

  expect(listServerEntries(api)).toMatchObject([{ occurredAt: "2025-04-02T03:00:00.000Z" }]);
});

test("an unreadable photo does not stop the rest", async () => {
  await importPhotos([{ ...EARLIER_DAY, invalidReason: "unreadable" }, MORNING, EVENING]);

  expect(screen.getByText("1枚の写真は読み込めませんでした")).toBeOnTheScreen();
  expect(screen.getByText("2枚の写真を、1日分にまとめました")).toBeOnTheScreen();
});

test("photos are processed one at a time, with progress", async () => {
  const { services } = await renderRoute("/photo-import");
  delayProcessing(services);

  await pickPhotos(services, [MORNING, EVENING, EARLIER_DAY]);
  await advanceTime(1000);

  expect(screen.getByRole("progressbar", { name: "写真" })).toHaveAccessibilityValue({
    text: "1/3"
  });
});

test("cancelling returns to the start and deletes the processed photos", async () => {
  const { services } = await renderRoute("/photo-import");
  delayProcessing(services);
  await pickPhotos(services, [MORNING, EVENING, EARLIER_DAY]);
  await advanceTime(1000);

  await pressControl("キャンセル");
  await advanceTime(1000);

  expect(getButton("写真をえらぶ")).toBeOnTheScreen();
  expect(services.photoFiles.files.size).toBe(0);
});

test("a failed save keeps the days and their notes", async () => {
  const { services } = await importPhotos([MORNING]);
  await typeText("2026年8月15日のひとこと", "海と花火");
  services.keyValueStore.setItem = rejectWithFullDisk;

  await pressControl("1日分をのこす");

  expect(screen.getByText(/保存できませんでした/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("海と花火")).toBeOnTheScreen();
});

test("a relaunch reopens the unsaved days", async () => {
  const { relaunchApp } = await importPhotos([MORNING]);
  await typeText("2026年8月15日のひとこと", "海と花火");

  await relaunchApp();

  expect(await screen.findByDisplayValue("海と花火")).toBeOnTheScreen();
});

test("a relaunch recovers the photos picked while the process was dead", async () => {
  const { services, relaunchApp } = await renderRoute("/photo-import");
  services.photoPicker.pickLibraryPhotos = () => new Promise(() => {});
  await pressControl("写真をえらぶ");
  services.photoPicker.pendingPhotos = [MORNING, EARLIER_DAY];

  await relaunchApp();

  expect(await screen.findByText("2枚の写真を、2日分にまとめました")).toBeOnTheScreen();
});
