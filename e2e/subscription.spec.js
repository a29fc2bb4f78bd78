const { test, expect } = require("./support/fixtures");
const { answerStoreDialog, purchaseSubscription } = require("./support/paywall");

test("a purchase changes the plan in Settings", async ({ page, openApp }) => {
  await openApp("/settings");
  await page.getByRole("button", { name: "プラスで上限をなくす" }).click();

  await purchaseSubscription(page);

  await expect(page.getByRole("button", { name: "サブスクリプションを管理" })).toBeVisible();
});

test("a purchase that was approved later is restored", async ({ page, account, openApp }) => {
  await openApp("/paywall");
  await answerStoreDialog(page, "承認待ちにする");
  await expect(page.getByText("お支払いの承認を待っています")).toBeVisible();

  await page.getByRole("button", { name: "購入を復元" }).click();

  await expect(page.getByRole("heading", { name: "プラスへようこそ" })).toBeVisible();
  expect(await account.sendRequest("GET", "/account")).toMatchObject({ plan: "pro" });
});

test("the smallest phone shows the purchase button without scrolling", async ({
  page,
  openApp
}) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await openApp("/paywall");

  await expect(page.getByText("¥480")).toBeInViewport();
  await expect(page.getByRole("button", { name: "プラスをはじめる" })).toBeInViewport({ ratio: 1 });
});
