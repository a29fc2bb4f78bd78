const { API_URL } = require("./support/environment");
const { test, expect } = require("./support/fixtures");
const { buildPhotoFile, choosePhotos } = require("./support/photos");
const { signInWithEmail } = require("./support/signIn");

const getCard = (page, note) => page.getByRole("article").filter({ hasText: note });

async function composeEntry(page, note) {
  await page.getByRole("button", { name: "ひとこまをのこす", exact: true }).click();
  await choosePhotos(page, [buildPhotoFile("hydrangea-in-rain")]);
  await page.getByRole("textbox", { name: "ひとこと" }).fill(note);
  await page.getByRole("button", { name: "保存", exact: true }).click();
}

async function expectLoadedPhoto(card) {
  const image = card.locator("img").last();
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
}

test.beforeEach(async ({ page, account, openApp }) => {
  await account.createEntry({ note: "海でかき氷", scenes: ["shaved-ice-by-the-sea"] });
  await openApp();
  await expectLoadedPhoto(getCard(page, "海でかき氷"));
});

test(
  "an entry created offline syncs on reconnect, and Search is enabled again",
  { tag: "@acceptance" },
  async ({ page, context, account }) => {
    const submitButton = page.getByRole("button", { name: "AIにきく" });
    await context.setOffline(true);
    await composeEntry(page, "雨の鎌倉");
    await expect(getCard(page, "雨の鎌倉")).toContainText("同期待ち");
    await page.getByRole("tab", { name: "さがす" }).click();
    await page.getByRole("textbox", { name: "質問" }).fill("今日どこ行った?");
    await expect(submitButton).toBeDisabled();

    await context.setOffline(false);

    await expect(submitButton).toBeEnabled();
    await page.getByRole("tab", { name: "タイムライン" }).click();
    await expect(getCard(page, "雨の鎌倉")).not.toContainText("同期");
    const syncedEntry = (await account.listEntries()).find(({ note }) => note === "雨の鎌倉");
    expect(syncedEntry.uploadedPhotos).toHaveLength(1);
  }
);

test("a cold start offline shows synced and unsynced entries with their photos", async ({
  page,
  context
}) => {
  // setOffline would also block the app's own files, which a phone has installed.
  await context.route(`${API_URL}/**`, (route) => route.abort());
  await context.addInitScript(() => Object.defineProperty(navigator, "onLine", { value: false }));
  await composeEntry(page, "雨の鎌倉");
  // The browser's URL changes after the card appears, and a reload would reopen Compose.
  await expect(page).toHaveURL("/");

  await page.reload();

  await expect(page.getByText("オフラインです")).toBeVisible();
  await expectLoadedPhoto(getCard(page, "雨の鎌倉"));
  await expectLoadedPhoto(getCard(page, "海でかき氷"));
});

test("an entry from another phone appears without a refresh", async ({ page, account }) => {
  await account.createEntry({ note: "ランチは蕎麦", scenes: ["ramen"] });

  await expectLoadedPhoto(getCard(page, "ランチは蕎麦"));
});

test("an unsynced entry survives a refused session and syncs after signing in again", async ({
  page,
  context,
  account
}) => {
  await context.route("**/entries/*", (route) => route.abort());
  await composeEntry(page, "雨の鎌倉");
  await expect(getCard(page, "雨の鎌倉")).toContainText("同期");
  await account.sendRequest("DELETE", "/session");
  await context.unroute("**/entries/*");
  await expect(page.getByText("もう一度サインインしてください")).toBeVisible();

  await signInWithEmail(page, account.email);

  await expect(getCard(page, "雨の鎌倉")).not.toContainText("同期");
  await expectLoadedPhoto(getCard(page, "雨の鎌倉"));
});
