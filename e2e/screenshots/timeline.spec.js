const { setSampleClock } = require("../support/clock");
const { API_URL } = require("../support/environment");
const { buildPhotoFile, choosePhotos } = require("../support/photos");
const { createSampleEntries } = require("../support/sampleEntries");
const { test, expect } = require("../support/screenshotFixtures");

const LONGEST_ENTRY = {
  occurredAt: "2025-11-23T16:10:00+09:00",
  note: "朝から電車を乗りついで、ずっと行きたかった庭園へ。".repeat(8),
  placeName: "京都府 京都市右京区 嵯峨天龍寺芒ノ馬場町 曹源池庭園の奥にある小さな休憩所",
  tags: [
    "とても長い名前をつけてしまった秋の家族旅行の思い出をまとめて",
    "紅葉ライトアップ",
    "世界遺産めぐり",
    "ローカル線の旅",
    "autumn-leaves",
    "抹茶スイーツ",
    "御朱印あつめ",
    "はじめての場所"
  ],
  scenes: ["autumn-leaves-at-temple", "cafe-latte"],
  isFavorite: true
};

test.beforeEach(({ page }) => setSampleClock(page));

const waitForPhoto = (page, name) =>
  expect(page.getByRole("button", { name }).locator("img").first()).toBeVisible();

async function saveNote(page, note, scene) {
  await page.getByRole("button", { name: "ひとこまをのこす" }).click();
  await page.getByRole("textbox", { name: "ひとこと" }).fill(note);
  if (scene) {
    await choosePhotos(page, [buildPhotoFile(scene)]);
    await expect(page.getByText("1/4")).toBeVisible();
  }
  await page.getByRole("button", { name: "保存", exact: true }).click();
}

test("Timeline modes", async ({ page, account, openApp, captureScreen }) => {
  await createSampleEntries(account);
  await openApp();
  await waitForPhoto(page, /母の誕生日/);
  await captureScreen("timeline");

  // The list mounts a card only when the one before it is near the visible area.
  for (const name of [/^2026年9月26日 今日/, /^2026年9月25日/, /^2026年9月24日/]) {
    await page.getByRole("heading", { name }).evaluate((heading) => heading.scrollIntoView());
  }
  await waitForPhoto(page, /4時起きのごほうび/);
  await captureScreen("timeline-scrolled");

  await page.getByRole("radio", { name: "写真" }).click();
  await waitForPhoto(page, /最後の大玉/);
  await captureScreen("timeline-grid");

  await page.getByRole("radio", { name: "カレンダー" }).click();
  await captureScreen("timeline-calendar");

  await page.getByRole("button", { name: /月をえらぶ/ }).click();
  await waitForPhoto(page, /2026年1月/);
  await captureScreen("timeline-month-picker");
});

test("empty states", async ({ page, account, openApp, captureScreen }) => {
  await openApp();
  await expect(page.getByText(/最初のひとこまを/)).toBeVisible();
  await captureScreen("timeline-empty");
  await page.getByRole("tab", { name: "さがす" }).click();
  await captureScreen("search-empty");
  await page.getByRole("tab", { name: "タイムライン" }).click();

  await createSampleEntries(account, ["osmanthus"]);
  await page.getByRole("radio", { name: "写真" }).click();
  await captureScreen("timeline-grid-empty");

  await page.getByRole("radio", { name: "カレンダー" }).click();
  await page.getByRole("button", { name: "前の月" }).click();
  await captureScreen("timeline-calendar-empty");

  await openApp("/?favorites=only");
  await expect(page.getByText("0件")).toBeVisible();
  await captureScreen("timeline-no-favorites");

  await openApp("/?mode=grid&tag=秋");
  await expect(page.getByText(/あてはまる写真は/)).toBeVisible();
  await captureScreen("timeline-grid-no-matches");
});

test("loading and restoring", async ({ page, account, openApp, captureScreen }) => {
  await createSampleEntries(account, ["osmanthus", "fuji"]);
  const pendingRoutes = [];
  await page.route(`${API_URL}/entries*`, (route) => pendingRoutes.push(route));
  await openApp();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen("timeline-loading");

  const firstPage = await account.sendRequest("GET", "/entries");
  await pendingRoutes.at(-1).fulfill({ json: { ...firstPage, remainingCount: 3 } });
  await expect(page.getByText("日記を復元しています")).toBeVisible();
  await captureScreen("timeline-restoring");
});

test("offline with a tag filter", async ({ page, context, account, openApp, captureScreen }) => {
  await createSampleEntries(account, ["latte"]);
  await account.createEntry({
    occurredAt: "2026-09-02T16:05:00+09:00",
    note: "雨やどりの喫茶店で、プリン。",
    placeName: "神保町",
    tags: ["カフェ", "雨"]
  });
  await openApp("/?tag=カフェ");
  await waitForPhoto(page, /ラテ。/);
  await context.setOffline(true);

  await page.getByRole("button", { name: /ラテ。/ }).click();
  await page.getByRole("switch", { name: "お気に入り", exact: true }).click();
  await page.getByRole("button", { name: "もどる" }).click();
  await expect(page.getByText("同期待ち")).toBeVisible();
  await captureScreen("timeline-offline");
});

test("saved, uploading and refused", async ({ page, account, openApp, captureScreen }) => {
  await createSampleEntries(account, ["cat"]);
  await openApp();
  await page.route(`${API_URL}/entries/*`, (route) =>
    route.fulfill({ status: 422, json: { error: { code: "invalid_request" } } })
  );
  await saveNote(page, "花屋さんで、母の好きなダリアを。");
  await expect(page.getByText("同期できませんでした")).toBeVisible();
  await page.getByRole("button", { name: "今はしない" }).click();

  await page.route(`${API_URL}/entries/*`, () => {});
  await saveNote(page, "母の誕生日に、乾杯！", "birthday-cake");
  await expect(page.getByText("同期中")).toBeVisible();
  await captureScreen("timeline-sync-states");
});

test("entry detail", async ({ page, account, openApp, captureScreen }) => {
  const [entry] = await createSampleEntries(account, ["osmanthus", "cat", "temple", "yearAgo"]);
  await openApp(`/entry/${entry.id}`);
  await waitForPhoto(page, /五重塔と/);
  await captureScreen("entry-detail-no-photo");

  await page.getByRole("button", { name: /五重塔と/ }).click();
  await waitForPhoto(page, "4枚目の写真を拡大する");
  await expect(page.getByRole("tab").locator("img")).toHaveCount(4);
  await captureScreen("entry-detail");

  await page.getByRole("button", { name: "1枚目の写真を拡大する" }).click();
  await captureScreen("photo-viewer");
});

test("longest text and a photo that fails to load", async ({
  page,
  account,
  openApp,
  captureScreen
}) => {
  await account.createEntry(LONGEST_ENTRY);
  await page.route(`${API_URL}/photos/urls`, (route) => route.fulfill({ json: { photos: [] } }));
  await openApp();
  await expect(page.getByText("写真を読み込めません")).toBeVisible();
  await captureScreen("timeline-longest-text");

  await page.getByRole("button", { name: /朝から電車/ }).click();
  await expect(page.getByRole("button", { name: "編集" })).toBeVisible();
  await page.getByRole("button", { name: "#はじめての場所" }).scrollIntoViewIfNeeded();
  await captureScreen("entry-detail-longest-text");
});

test("recap", async ({ page, account, openApp, captureScreen }) => {
  await createSampleEntries(account, ["lateSummer", "fireworks", "shavedIce"]);
  await openApp("/recap/2026-08");
  await waitForPhoto(page, /8月のお気に入り/);
  await captureScreen("recap");
});

test("recap without a favorite", async ({ page, account, openApp, captureScreen }) => {
  await createSampleEntries(account, ["osmanthus", "lateSummer", "shavedIce", "hydrangea"]);
  for (const [name, month] of [
    ["recap-no-favorite", "2026-08"],
    ["recap-one-entry", "2026-06"],
    ["recap-no-photo", "2026-09"]
  ]) {
    await openApp(`/recap/${month}`);
    await expect(page.getByRole("button", { name: /月のひとこまから/ })).toBeVisible();
    await captureScreen(name);
  }
});

for (const [name, route, title] of [
  ["recap-empty", "/recap/2026-07", /ひとこまはありません/],
  ["entry-not-found", "/entry/unknown", /見つかりません/],
  ["unknown-route", "/no/such/route", /ページが見つかりません/]
]) {
  test(name, async ({ page, openApp, captureScreen }) => {
    await openApp(route);
    await expect(page.getByRole("heading", { name: title })).toBeVisible();
    await captureScreen(name);
  });
}

test("render error", async ({ page, account, openApp, captureScreen }) => {
  const [entry] = await createSampleEntries(account, ["osmanthus"]);
  const firstPage = await account.sendRequest("GET", "/entries");
  // React throws when it renders an object as text.
  const json = { ...firstPage, entries: [{ ...entry, note: {} }] };
  await page.route(`${API_URL}/entries*`, (route) => route.fulfill({ json }));
  await openApp();
  await expect(page.getByText("画面をひらけませんでした")).toBeVisible();
  await captureScreen("render-error");
});
