const { subDays } = require("date-fns");

const { API_URL } = require("../support/environment");
const { test, expect } = require("../support/screenshotFixtures");
const { submitQuestion, getAnswerCard, getDateLastYear } = require("../support/search");

const ENTRIES = [
  ["海でかき氷。いちご練乳。", "由比ヶ浜", getDateLastYear("08-10"), "shaved-ice-by-the-sea"],
  ["浴衣で花火大会へ。", "隅田川", getDateLastYear("07-26"), "fireworks"],
  ["帰りたくなくて、日が沈むまで海にいた。", "七里ヶ浜", getDateLastYear("09-26"), "beach-sunset"],
  ["4時起きのごほうび。逆さ富士！", "河口湖", getDateLastYear("09-23"), "mount-fuji-at-dawn"],
  ["海の見えるカフェでひと休み。", "葉山", subDays(new Date(), 3), "cafe-latte"]
];

test.beforeEach(async ({ account }) => {
  for (const [note, placeName, occurredAt, scene] of ENTRIES) {
    await account.createEntry({ note, placeName, occurredAt, scenes: [scene] });
  }
});

test("search history", async ({ page, account, openApp, captureScreen }) => {
  await account.askQuestion("今年の初詣はどこだった？");
  await account.askQuestion("先月、ラーメンを何回食べた？");
  await account.askQuestion("花火を見たのはいつ？");
  await openApp("/search");

  await expect(page.getByText("これまでの質問")).toBeVisible();
  await captureScreen("search-idle");
  await page.getByRole("button", { name: "すべて見る" }).click();
  await captureScreen("search-history");
  await page.getByRole("button", { name: "質問、花火を見た" }).click();
  await captureScreen("search-stored-answer");
});

test("search results", async ({ page, context, openApp, captureScreen }) => {
  await openApp("/search");

  await submitQuestion(page, "去年の夏、どこに行った？");
  await expect(getAnswerCard(page)).toBeVisible();
  await captureScreen("search-answer");
  await context.setOffline(true);
  await captureScreen("search-answer-offline");
  await context.setOffline(false);
  await submitQuestion(page, "先月、スキーに行った？");
  await expect(getAnswerCard(page)).toBeVisible();
  await captureScreen("search-no-match");
  await page.getByRole("textbox", { name: "質問" }).fill("海");
  await captureScreen("search-keywords");
  await context.setOffline(true);
  await captureScreen("search-offline");
});

test("search loading and failure", async ({ page, openApp, captureScreen }) => {
  await openApp("/search");
  const heldRoute = new Promise((resolve) => page.route(`${API_URL}/search`, resolve));

  await submitQuestion(page, "去年の夏、どこに行った？");
  await captureScreen("search-loading");
  await (await heldRoute).fulfill({ status: 502, json: { error: { code: "ai_unavailable" } } });
  await expect(page.getByText("うまくさがせませんでした")).toBeVisible();
  await captureScreen("search-failed");
});
