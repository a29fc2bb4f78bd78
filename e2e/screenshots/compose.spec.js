const {
  POSITIONS,
  buildPanoramaFile,
  buildPhotoFile,
  choosePhotos,
  fillPhotoStorage
} = require("../support/photos");
const { test, expect } = require("../support/screenshotFixtures");

const SCENES = ["beach-sunset", "shaved-ice-by-the-sea", "cafe-latte", "ramen"];
const NOTE = "夏の終わりの江の島。夕日に間に合った。";
const METADATA = { takenAt: "2025:09:20 17:32:00", position: POSITIONS.enoshima };

const buildPhotoFiles = (scenes) => scenes.map((scene) => buildPhotoFile(scene, METADATA));
const clickButton = (page, name) => page.getByRole("button", { name, exact: true }).click();

test("new entry", async ({ page, account, openApp, captureScreen }) => {
  await account.createEntry({
    note: "ひと休み",
    placeName: "鎌倉",
    tags: ["カフェ", "猫", "旅行", "家族"]
  });
  await openApp("/compose");
  await expect(page.getByText("今日は、どんな日でしたか？")).toBeVisible();
  await captureScreen("compose-empty");

  await choosePhotos(page, buildPhotoFiles(SCENES.slice(0, 2)));
  await page.getByRole("textbox", { name: "ひとこと" }).fill(NOTE);
  await expect(page.getByText("2/4")).toBeVisible();
  // The action sheet keeps the colors that it was opened with.
  for (const colorScheme of ["dark", "light"]) {
    await page.emulateMedia({ colorScheme });
    await clickButton(page, "写真を追加");
    await captureScreen("compose-photo-source", page, [colorScheme]);
    await clickButton(page, "キャンセル");
    await expect(page.getByText("ライブラリから")).toBeHidden();
  }

  await clickButton(page, "写真を追加");
  await choosePhotos(page, buildPhotoFiles(SCENES.slice(2)), "ライブラリから");
  await expect(page.getByText("4/4")).toBeVisible();
  await clickButton(page, "タグを追加");
  const tagField = page.getByRole("textbox", { name: "新しいタグ" });
  await tagField.fill("海、夕日、かき氷");
  await clickButton(page, "追加");
  await tagField.fill("おでかけ");
  await captureScreen("compose-tags");

  await tagField.clear();
  await clickButton(page, "完了");
  await captureScreen("compose-filled");

  await clickButton(page, /^日付/);
  await captureScreen("compose-date");

  await clickButton(page, "この日時にする");
  await clickButton(page, /^場所/);
  await captureScreen("compose-place");

  await clickButton(page, "完了");
  await clickButton(page, "とじる");
  await captureScreen("compose-discard");

  await clickButton(page, "編集をつづける");
  await clickButton(page, "写真を追加");
  await captureScreen("compose-fifth-photo");
});

test("edit", async ({ page, account, openApp, captureScreen }) => {
  const entry = await account.createEntry({
    note: NOTE,
    scenes: SCENES,
    occurredAt: "2025-09-20T08:32:00Z",
    placeName: "江の島"
  });
  await openApp(`/compose?entryId=${entry.id}`);
  await expect(page.getByRole("button", { name: "4枚目の写真" }).locator("img")).toBeVisible();
  await captureScreen("compose-edit");

  await clickButton(page, "このひとこまを削除");
  await captureScreen("compose-delete");
});

test("longest content", async ({ page, account, openApp, captureScreen }) => {
  const entry = await account.createEntry({
    scenes: ["snowy-onsen"],
    placeName: "群馬県 吾妻郡草津町 西の河原公園の奥にある、とても広い露天風呂の休憩所",
    tags: Array.from(
      { length: 8 },
      (_, index) => `${"雪見の温泉旅行".repeat(1 + (index % 4))}${index}`
    )
  });
  await openApp(`/compose?entryId=${entry.id}`);
  await page.getByRole("textbox", { name: "ひとこと" }).fill(NOTE.repeat(11));
  await page.getByRole("button", { name: "このひとこまを削除" }).scrollIntoViewIfNeeded();
  await captureScreen("compose-long-content");
});

test("panorama", async ({ page, openApp, captureScreen }) => {
  await openApp();
  await clickButton(page, "ひとこまをのこす");
  await choosePhotos(page, [await buildPanoramaFile(page, "beach-sunset")]);
  await page.getByRole("textbox", { name: "ひとこと" }).fill(NOTE);
  await expect(page.getByText("1/4")).toBeVisible();
  await captureScreen("panorama-compose");

  await clickButton(page, "保存");
  await clickButton(page, "今はしない");
  await captureScreen("panorama-timeline");

  await clickButton(page, /夏の終わりの/);
  await captureScreen("panorama-detail");

  await clickButton(page, "1枚目の写真を拡大する");
  await captureScreen("panorama-viewer");
});

test("denied permission", async ({ page, openApp, captureScreen }) => {
  await openApp("/compose");
  await page.evaluate(() => localStorage.setItem("hitokoma.dev.photoPermission", "denied"));
  await clickButton(page, "写真をえらぶ");
  await captureScreen("compose-permission-denied");
});

test("photo limit", async ({ page, account, openApp, captureScreen }) => {
  await fillPhotoStorage(account, 99);
  await openApp();
  await expect(page.getByRole("article").first()).toBeVisible();
  await clickButton(page, "ひとこまをのこす");
  await choosePhotos(page, buildPhotoFiles(SCENES.slice(0, 2)));
  await expect(page.getByText("写真が100枚になりました")).toBeVisible();
  await captureScreen("compose-photo-limit");

  await clickButton(page, "ひとこま プラスを見る");
  await expect(page.getByText("保存前の1枚をふくみます")).toBeVisible();
  await captureScreen("paywall-with-draft");
});
