const { POSITIONS, buildPhotoFile, choosePhotos, truncatePhotoFile } = require("../support/photos");
const { test, expect } = require("../support/screenshotFixtures");

function buildDayFiles(date, position, scenes) {
  return scenes.map((scene, index) =>
    buildPhotoFile(scene, { takenAt: `${date} ${12 + index}:00:00`, position })
  );
}

test("draft entries", async ({ page, openApp, captureScreen }) => {
  await openApp("/photo-import");
  await expect(page.getByRole("button", { name: "写真をえらぶ" })).toBeVisible();
  await captureScreen("photo-import-intro");

  await choosePhotos(page, [
    ...buildDayFiles("2025:08:15", POSITIONS.zushi, [
      "shaved-ice-by-the-sea",
      "beach-sunset",
      "fireworks",
      "ramen",
      "city-night-view"
    ]),
    ...buildDayFiles("2025:08:09", POSITIONS.roppongi, ["cafe-latte"]),
    ...buildDayFiles("2025:08:04", undefined, ["cat-on-windowsill"])
  ]);
  await page.getByRole("checkbox", { name: "2025年8月4日をのこす" }).click();
  await page.getByRole("button", { name: "2025年8月15日の写真をえらびなおす" }).click();
  for (const hour of [13, 14, 15]) await page.getByRole("checkbox", { name: `${hour}:00` }).click();
  await captureScreen("photo-import-selection");

  await page.getByRole("button", { name: "完了" }).click();
  await captureScreen("photo-import-review");
});

test("undated and unreadable photos", async ({ page, openApp, captureScreen }) => {
  await openApp("/photo-import");
  await choosePhotos(page, [
    ...buildDayFiles("2025:04:02", POSITIONS.roppongi, ["cherry-blossoms"]),
    buildPhotoFile("birthday-cake"),
    buildPhotoFile("snowy-onsen"),
    truncatePhotoFile(buildPhotoFile("ramen"))
  ]);
  await expect(page.getByText("日付のわからない写真 2枚")).toBeVisible();
  await captureScreen("photo-import-undated");

  await page.getByRole("button", { name: "1枚目の写真の日付をえらぶ" }).click();
  await captureScreen("photo-import-date");
});

test("progress", async ({ page, openApp, captureScreen }) => {
  await openApp("/photo-import");
  await choosePhotos(page, Array(100).fill(buildPhotoFile("ramen")));
  await expect(page.getByText("写真をまとめています")).toBeVisible();
  await captureScreen("photo-import-progress");
});
