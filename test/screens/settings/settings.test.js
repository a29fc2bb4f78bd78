import { screen } from "expo-router/testing-library";

import { API_BASE_URL } from "../../fakes/api";
import { buildEntriesWithPhotos } from "../../support/factories";
import { pressControl } from "../../support/pressControl";
import { renderRoute } from "../../support/renderRoute";

const PRO_ACCOUNT = { plan: "pro", proExpiresAt: "2026-10-25T16:00:00Z" };

test("shows the free plan's usage, also offline", async () => {
  await renderRoute("/settings", {
    entries: buildEntriesWithPhotos(68),
    account: { searchesLeftToday: 3 },
    isConnected: false
  });

  expect(screen.getByText("68/100")).toBeOnTheScreen();
  expect(screen.getByText("今日の検索 残り 3/5")).toBeOnTheScreen();
});

test("shows the paid plan's renewal date in the device's time zone", async () => {
  await renderRoute("/settings", { account: PRO_ACCOUNT });

  expect(screen.getByText("2026.10.26")).toBeOnTheScreen();
});

test.each([
  [true, "次回の更新日"],
  [false, "有効期限"]
])("with proAutoRenews=%s, labels the paid plan's date %s", async (proAutoRenews, label) => {
  await renderRoute("/settings", { account: { ...PRO_ACCOUNT, proAutoRenews } });

  expect(screen.getByText(label)).toBeOnTheScreen();
});

test("opens the store's subscription page", async () => {
  const { services } = await renderRoute("/settings", { account: PRO_ACCOUNT });

  await pressControl("サブスクリプションを管理");

  expect(services.links.openSubscriptionManagement).toHaveBeenCalled();
});

test.each([
  ["プラスで上限をなくす", "/paywall"],
  ["写真からふりかえる", "/photo-import"],
  ["メールアドレス", "/email"],
  ["アカウントを削除", "/delete-account"]
])("%s opens %s", async (label, expectedPathname) => {
  await renderRoute("/settings");

  await pressControl(label);

  expect(screen).toHavePathname(expectedPathname);
});

test.each([
  ["利用規約", "/legal/terms"],
  ["プライバシーポリシー", "/legal/privacy"],
  ["特定商取引法に基づく表記", "/legal/commerce"]
])("%s opens the server's %s", async (label, expectedPath) => {
  const { services } = await renderRoute("/settings");

  await pressControl(label, "link");

  expect(services.links.openWebPage).toHaveBeenCalledWith(API_BASE_URL + expectedPath);
});

test("reports a page that cannot be opened", async () => {
  const { services } = await renderRoute("/settings");
  services.links.openWebPage.mockRejectedValue(new Error("No browser is installed"));

  await pressControl("利用規約", "link");

  expect(screen.getByText("ページをひらけませんでした")).toBeOnTheScreen();
});
