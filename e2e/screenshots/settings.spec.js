const { createAccount } = require("../support/account");
const { downloadArchive, pickArchive } = require("../support/archive");
const { setSampleClock } = require("../support/clock");
const { answerStoreDialog } = require("../support/paywall");
const { test, expect } = require("../support/screenshotFixtures");

const SCENES = ["beach-sunset", "ramen", "cafe-latte", "fireworks"];

function clickButton(page, name) {
  return page.getByRole("button", { name }).click();
}

test.beforeEach(async ({ account }) => {
  await account.createEntry({ note: "夏の終わりの江の島", scenes: SCENES });
});

test("settings", async ({ page, openApp, captureScreen }) => {
  await openApp("/settings");
  await page.getByRole("switch", { name: "毎日のお知らせ" }).click();
  await clickButton(page, "許可する");
  await expect(page.getByText("4/100")).toBeVisible();
  await captureScreen("settings");

  await clickButton(page, "時刻");
  await captureScreen("settings-reminder-time");

  await clickButton(page, "この時刻にする");
  await page.getByRole("group", { name: "バージョン" }).scrollIntoViewIfNeeded();
  await captureScreen("settings-scrolled");

  await clickButton(page, "サインアウト");
  await captureScreen("settings-sign-out");
});

test("paywall", async ({ page, context, account, openApp, captureScreen }) => {
  await account.exhaustDailySearches();
  await openApp("/settings");
  await clickButton(page, "プラスで上限をなくす");
  await expect(page.getByText("¥480")).toBeVisible();
  await captureScreen("paywall");

  await answerStoreDialog(page, "失敗させる");
  await captureScreen("paywall-failed");

  await answerStoreDialog(page, "承認待ちにする");
  await captureScreen("paywall-pending");

  await context.setOffline(true);
  await captureScreen("paywall-offline");

  await context.setOffline(false);
  await answerStoreDialog(page, "購入する");
  await expect(page.getByText("プラスへようこそ")).toBeVisible();
  await captureScreen("paywall-complete");

  await clickButton(page, "つづける");
  await page.getByRole("switch", { name: "毎日のお知らせ" }).click();
  await clickButton(page, "許可しない");
  await captureScreen("settings-paid-notifications-denied");
});

test("reminder offer and unsynced sign-out", async ({ page, context, openApp, captureScreen }) => {
  await openApp();
  await clickButton(page, "ひとこまをのこす");
  await page.getByRole("textbox", { name: "ひとこと" }).fill("雨の鎌倉をさんぽ。");
  await context.route("**/entries/*", (route) => route.abort());
  await page.getByRole("button", { name: "保存", exact: true }).click();
  await expect(page.getByText("お知らせしますか？")).toBeVisible();
  await captureScreen("reminder-offer");

  await page.getByRole("tab", { name: "設定" }).click();
  await clickButton(page, "サインアウト");
  await captureScreen("settings-sign-out-unsynced");
});

test("app lock", async ({ page, openApp, captureScreen }) => {
  await setSampleClock(page);
  await openApp("/settings");
  await page.getByRole("switch", { name: "アプリロック" }).click();
  await clickButton(page, "認証する");
  await expect(page.getByRole("switch", { name: "アプリロック" })).toBeChecked();
  await page.reload();
  await clickButton(page, "キャンセル");
  await captureScreen("app-lock");

  await clickButton(page, "Face IDでひらく");
  await clickButton(page, "失敗させる");
  await captureScreen("app-lock-failed");
});

test("export", async ({ page, openApp, captureScreen }) => {
  await openApp("/settings");
  const heldRoute = new Promise((resolve) => page.route("**/archive", resolve));
  await clickButton(page, "データを書き出す");
  await captureScreen("export-progress");

  await (await heldRoute).continue();
  await expect(page.getByText("データがまとまりました")).toBeVisible();
  await captureScreen("export-complete");
});

test("import", async ({ page, request, openApp, captureScreen }) => {
  const sourceAccount = await createAccount(request);
  await sourceAccount.createEntry({ note: "隅田川の花火", scenes: SCENES });
  await openApp("/settings");
  await clickButton(page, "データを読み込む");
  await captureScreen("import");

  await pickArchive(page, Buffer.from("not a ZIP file"));
  await expect(page.getByText("読み込めませんでした")).toBeVisible();
  await captureScreen("import-failed");

  await pickArchive(page, await downloadArchive(request, sourceAccount));
  await expect(page.getByText("データを読み込みました")).toBeVisible();
  await captureScreen("import-report");
});

test("e-mail change", async ({ page, account, openApp, captureScreen }) => {
  await openApp("/email");
  await page.getByRole("textbox").fill(`new-${account.email}`);
  await captureScreen("email-address");

  await clickButton(page, "コードを送る");
  await page.getByRole("textbox", { name: "確認コード" }).fill("12345");
  await clickButton(page, "このアドレスにする");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen("email-invalid-code");
});

test("account deletion", async ({ page, openApp, captureScreen }) => {
  await openApp("/delete-account");
  await page.getByRole("textbox").fill("削除");
  await captureScreen("delete-account");
});
