import { screen } from "expo-router/testing-library";

import { createBilling } from "../../../services/billing";
import { buildErrorResponse } from "../../fakes/api";
import { createFakeBilling, PURCHASE } from "../../fakes/billing";
import { buildAccount, buildEntriesWithPhotos, USER_ID } from "../../support/factories";
import { pressControl } from "../../support/pressControl";
import { advanceTime, renderRoute } from "../../support/renderRoute";

const RECEIPT_ROUTE = "POST /billing/receipts";
const SUBSCRIBE_LABEL = "プラスをはじめる";
const RESTORE_LABEL = "購入を復元";
const buildProAccount = () => buildAccount({ plan: "pro", proExpiresAt: "2026-10-26T03:00:00Z" });

async function renderPaywall(options) {
  const app = await renderRoute("/paywall", {
    routes: { [RECEIPT_ROUTE]: buildProAccount },
    ...options
  });
  await advanceTime();
  return app;
}

test.each([
  ["あと32枚のこせます", { entries: buildEntriesWithPhotos(68) }],
  ["上限になりました", { entries: buildEntriesWithPhotos(102) }],
  ["残り0回・0時にリセット", { account: { searchesLeftToday: 0 } }]
])("describes the usage as %s", async (expectedText, options) => {
  await renderPaywall(options);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("shows the store's price", async () => {
  const billing = createFakeBilling();
  billing.getStatus.mockResolvedValue({ isAvailable: true, monthlyPrice: "¥600" });

  await renderPaywall({ services: { billing } });

  expect(screen.getByText("¥600")).toBeOnTheScreen();
});

test("reports the store as unavailable with the production billing", async () => {
  await renderPaywall({ services: { billing: createBilling() } });

  expect(screen.getByText("いまはストアを利用できません")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: SUBSCRIBE_LABEL })).toBeDisabled();
});

test("disables the purchase while offline", async () => {
  await renderPaywall({ isConnected: false });

  expect(screen.getByText("オフラインです")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: SUBSCRIBE_LABEL })).toBeDisabled();
});

test("completes a purchase that the server verifies", async () => {
  const { api } = await renderPaywall();

  await pressControl(SUBSCRIBE_LABEL);

  expect(api.listRequests(RECEIPT_ROUTE)).toMatchObject([{ body: PURCHASE }]);
  expect(screen.getByText("次回の更新日は 2026年10月26日 です")).toBeOnTheScreen();
});

test("starts one purchase for the user when the button is pressed twice", async () => {
  const { services } = await renderPaywall();
  services.billing.purchaseSubscription.mockReturnValue(new Promise(() => {}));

  await pressControl(SUBSCRIBE_LABEL);
  await pressControl("ストアに確認しています");

  expect(services.billing.purchaseSubscription.mock.calls).toEqual([[USER_ID]]);
});

test.each([
  ["pending", "お支払いの承認を待っています"],
  ["cancelled", "購入をキャンセルしました"]
])("explains a %s purchase", async (status, expectedText) => {
  const { services } = await renderPaywall();
  services.billing.purchaseSubscription.mockResolvedValue({ status });

  await pressControl(SUBSCRIBE_LABEL);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ["purchaseSubscription", SUBSCRIBE_LABEL, "購入できませんでした"],
  ["restorePurchases", RESTORE_LABEL, "購入を復元できませんでした"]
])("explains a failure of %s", async (methodName, buttonLabel, expectedText) => {
  const { services } = await renderPaywall();
  services.billing[methodName].mockRejectedValue(new Error("Store error"));

  await pressControl(buttonLabel);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [422, "invalid_receipt", "この購入は確認できませんでした"],
  [409, "receipt_belongs_to_another_account", "この購入は、ほかのアカウントのものです"],
  [409, "purchase_pending", "お支払いの承認を待っています"],
  [502, "store_unavailable", "購入をまだ反映できていません"]
])("explains the verification error %i %s", async (status, code, expectedText) => {
  await renderPaywall({ routes: { [RECEIPT_ROUTE]: () => buildErrorResponse(status, code) } });

  await pressControl(SUBSCRIBE_LABEL);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("restores an active purchase", async () => {
  const { services } = await renderPaywall();
  services.billing.restorePurchases.mockResolvedValue([PURCHASE]);

  await pressControl(RESTORE_LABEL);

  expect(screen.getByText("プラスへようこそ")).toBeOnTheScreen();
});

test.each([
  ["no purchase", []],
  ["a lapsed purchase", [PURCHASE]]
])("finds no subscription when the store returns %s", async (_, purchases) => {
  const { services } = await renderPaywall({ routes: { [RECEIPT_ROUTE]: () => buildAccount() } });
  services.billing.restorePurchases.mockResolvedValue(purchases);

  await pressControl(RESTORE_LABEL);

  expect(screen.getByText("有効なサブスクリプションが見つかりません")).toBeOnTheScreen();
});
