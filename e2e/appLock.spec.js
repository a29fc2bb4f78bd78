const { test, expect } = require("./support/fixtures");

function setVisibilityState(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, visibilityState);
}

test("the lock covers an open sheet and returns to it", async ({ page, openApp }) => {
  const prompt = page.getByRole("dialog", { name: "テスト用の認証" });
  const sheet = page.getByRole("dialog", { name: "お知らせの時刻" });
  await openApp("/settings");
  await page.getByRole("switch", { name: "アプリロック" }).click();
  await prompt.getByRole("button", { name: "認証する" }).click();
  await expect(page.getByRole("switch", { name: "アプリロック" })).toBeChecked();
  await page.getByRole("button", { name: "時刻" }).click();

  await setVisibilityState(page, "hidden");
  await expect(sheet).toBeHidden();
  await setVisibilityState(page, "visible");
  await prompt.getByRole("button", { name: "キャンセル" }).click();
  // This button lies where the sheet is, so the click fails unless the lock is above it.
  await page.getByRole("button", { name: "Face IDでひらく" }).click();
  await prompt.getByRole("button", { name: "認証する" }).click();

  await expect(sheet).toBeVisible();
});
