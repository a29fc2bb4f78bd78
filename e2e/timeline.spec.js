const { setSampleClock } = require("./support/clock");
const { test, expect } = require("./support/fixtures");
const { dragPointer } = require("./support/pointer");
const { createSampleEntries } = require("./support/sampleEntries");

test.beforeEach(({ page }) => setSampleClock(page));

test(
  "a new account sees the empty state with a Compose button",
  { tag: "@acceptance" },
  async ({ page, openApp }) => {
    await openApp();

    await expect(page.getByRole("heading", { name: /最初のひとこまを/ })).toBeVisible();
    await page.getByRole("button", { name: "ひとこまをのこす" }).click();
    await expect(page.getByRole("heading", { name: "新しいひとこま" })).toBeVisible();
  }
);

test(
  "Timeline shows the diary as a list, a calendar and a photo grid",
  { tag: "@retrospective" },
  async ({ page, account, openApp }) => {
    await createSampleEntries(account, ["cat", "fuji", "fireworks"]);
    await openApp();
    await expect(page.getByRole("article").first()).toContainText("ひなたぼっこ");

    await page.getByRole("radio", { name: "カレンダー" }).click();
    await page.getByRole("button", { name: /秋分の日/ }).click();
    await expect(page.getByRole("button", { name: /4時起きのごほうび/ })).toBeVisible();

    await page.getByRole("radio", { name: "写真" }).click();
    await page.getByRole("switch", { name: "お気に入りだけ見る" }).click();
    await expect(page.getByRole("button", { name: /最後の大玉/ }).locator("img")).toBeVisible();
    await expect(page.getByRole("button", { name: /4時起きのごほうび/ })).toBeHidden();
  }
);

test("the list mounts only the cards near the visible area", async ({ page, account, openApp }) => {
  await createSampleEntries(account, Array(60).fill("osmanthus"));
  await openApp("/?tag=秋");

  await expect(page.getByText("60件")).toBeVisible();
  await expect(page.getByRole("article").nth(3)).toBeVisible();
  expect(await page.getByRole("article").count()).toBeLessThan(20);
});

test("a new phone downloads thumbnails as they scroll into view", async ({
  page,
  account,
  openApp
}) => {
  await createSampleEntries(account, Array(20).fill("cat"));
  let downloadCount = 0;
  page.on("request", (request) => {
    if (new URL(request.url()).pathname.endsWith("/content")) downloadCount += 1;
  });
  await openApp();
  await expect(page.getByRole("article").first().locator("img").first()).toBeVisible();
  await page.waitForLoadState("networkidle");
  const initialCount = downloadCount;
  expect(initialCount).toBeLessThan(10);

  await page.getByTestId("entry-list").hover();
  await page.mouse.wheel(0, 4000);

  await expect.poll(() => downloadCount).toBeGreaterThan(initialCount);
});

test("a swipe moves the calendar to the previous month", async ({ page, account, openApp }) => {
  await createSampleEntries(account, ["shavedIce"]);
  await openApp("/?mode=calendar");
  await expect(page.getByText("この月のひとこまはありません")).toBeVisible();

  await dragPointer(page, { x: 100, y: 280 }, { x: 300, y: 280 });

  await expect(page.getByRole("button", { name: /海でかき氷/ })).toBeVisible();
});

test(
  "On this day opens the entry from a year ago",
  { tag: "@retrospective" },
  async ({ page, account, openApp }) => {
    const [entry] = await createSampleEntries(account, ["yearAgo", "osmanthus"]);
    await openApp();

    await page.getByRole("button", { name: /1年前の今日/ }).click();

    await expect(page).toHaveURL(`/entry/${entry.id}`);
  }
);

test(
  "Entry detail leads to adjacent and related entries",
  { tag: "@retrospective" },
  async ({ page, account, openApp }) => {
    await createSampleEntries(account, ["osmanthus", "fuji", "yearAgo"]);
    await openApp();
    await page.getByRole("button", { name: /はじめての金木犀/ }).click();

    await page.getByRole("button", { name: /帰りたくなくて/ }).click();
    await expect(page.getByRole("heading", { name: "2025年9月26日" })).toBeVisible();

    await page.getByRole("button", { name: /次のひとこま/ }).click();
    await expect(page.getByRole("heading", { name: "2026年9月23日" })).toBeVisible();
  }
);

test(
  "the recap summarizes a past month and lists its entries",
  { tag: "@retrospective" },
  async ({ page, account, openApp }) => {
    await createSampleEntries(account, ["osmanthus", "fireworks", "shavedIce"]);
    await openApp("/?mode=grid");

    await page.getByRole("button", { name: "2026年8月のふりかえり" }).click();
    await expect(page.getByRole("group", { name: "写真 3" })).toBeVisible();
    await expect(page.getByRole("button", { name: /8月のお気に入り/ })).toContainText("最後の大玉");

    await page.getByRole("button", { name: "8月のひとこまをすべて見る" }).click();
    await expect(page.getByRole("article")).toHaveCount(2);
  }
);

test("Timeline scrolls to an old entry after its edit", async ({ page, account, openApp }) => {
  const days = ["01", "02", "03", "04", "05", "06", "07", "08", "09"];
  const [oldestEntry] = await Promise.all(
    days.map((day) => account.createEntry({ note: "散歩", occurredAt: `2026-08-${day}T03:00:00Z` }))
  );
  await openApp(`/entry/${oldestEntry.id}`);
  await page.getByRole("button", { name: "編集" }).click();
  await page.getByRole("textbox", { name: "ひとこと" }).fill("川ぞいを散歩");

  await page.getByRole("button", { name: "保存" }).click();

  const card = page.getByRole("article").filter({ hasText: "川ぞいを散歩" });
  await expect(page.getByText("毎日、お知らせしますか？")).toBeAttached();
  await expect(card).toBeInViewport({ ratio: 0.9 });
});

test("a control shrinks while it is pressed", async ({ page, openApp }) => {
  await openApp();
  const button = page.getByRole("button", { name: "ひとこまをのこす" });
  await expect(page.getByRole("heading", { name: /最初のひとこまを/ })).toBeVisible();

  await button.hover();
  await page.mouse.down();

  await expect(button).toHaveCSS("transform", "matrix(0.97, 0, 0, 0.97, 0, 0)");
});

test("the carousel snaps a photo to the screen margin", async ({ page, account, openApp }) => {
  const entry = await account.createEntry({ scenes: ["ramen", "fireworks", "cafe-latte"] });
  await openApp(`/entry/${entry.id}`);

  await page.getByRole("button", { name: "1枚目の写真を拡大する" }).hover();
  await page.mouse.wheel(250, 0);

  const secondPhoto = page.getByRole("button", { name: "2枚目の写真を拡大する" });
  await expect.poll(() => secondPhoto.boundingBox()).toMatchObject({ x: 20 });
});
