import { fireEvent, screen } from "expo-router/testing-library";

import { buildErrorResponse } from "../../fakes/api";
import { buildAccount } from "../../support/factories";
import { pressControl } from "../../support/pressControl";
import { renderRoute } from "../../support/renderRoute";

const CODE_ROUTE = "POST /account/email/code";
const CHANGE_ROUTE = "PUT /account/email";
const NEW_EMAIL = "aki@example.com";
const routes = {
  [CODE_ROUTE]: () => undefined,
  [CHANGE_ROUTE]: ({ body }) => buildAccount({ email: body.email })
};

function typeEmail(email) {
  fireEvent.changeText(screen.getByLabelText("新しいメールアドレス"), email);
}

async function requestCode() {
  typeEmail(NEW_EMAIL);
  await pressControl("コードを送る");
}

async function submitCode() {
  fireEvent.changeText(screen.getByLabelText("6けたの確認コード"), "123456");
  await pressControl("このアドレスにする");
}

test.each([
  ["haru@example.com", "メールアドレスを変更しました"],
  [null, "メールアドレスを追加しました"]
])("replaces the address %s after the code is confirmed", async (email, expectedToast) => {
  await renderRoute("/settings", { account: { email }, routes });
  await pressControl("メールアドレス");

  await requestCode();
  await submitCode();

  expect(screen).toHavePathname("/settings");
  expect(screen.getByText(NEW_EMAIL)).toBeOnTheScreen();
  expect(screen.getByText(expectedToast)).toBeOnTheScreen();
});

test("recognizes the current address in full-width capitals", async () => {
  await renderRoute("/email");

  typeEmail("　ＨＡＲＵ＠example.com ");

  expect(screen.getByRole("alert")).toHaveTextContent("いまのアドレスと同じです。");
});

test.each([
  [422, "invalid_email", /形式/],
  [429, "rate_limited", /回数の上限/],
  [503, "mail_unavailable", /メールを送れませんでした/],
  [500, "internal_error", /通信できませんでした/]
])("explains %i %s and keeps the address", async (status, code, expectedText) => {
  await renderRoute("/email", { routes: { [CODE_ROUTE]: () => buildErrorResponse(status, code) } });

  await requestCode();

  expect(screen.getByRole("alert")).toHaveTextContent(expectedText);
  expect(screen.getByDisplayValue(NEW_EMAIL)).toBeOnTheScreen();
});

test.each([
  [422, "invalid_code", /コードがちがう/],
  [409, "email_in_use", /ほかのアカウント/]
])("explains %i %s at the code step", async (status, code, expectedText) => {
  const { api } = await renderRoute("/email", { routes });
  api.setRoute(CHANGE_ROUTE, () => buildErrorResponse(status, code));
  await requestCode();

  await submitCode();

  expect(screen.getByRole("alert")).toHaveTextContent(expectedText);
});

test("sends another code to the same address", async () => {
  const { api } = await renderRoute("/email", { routes });
  await requestCode();

  await pressControl("コードを送りなおす");

  expect(api.listRequests(CODE_ROUTE).map(({ body }) => body.email)).toEqual([
    NEW_EMAIL,
    NEW_EMAIL
  ]);
});

test("cannot request a code while offline", async () => {
  await renderRoute("/email", { isConnected: false });

  typeEmail(NEW_EMAIL);

  expect(screen.getByRole("button", { name: "コードを送る" })).toBeDisabled();
});
