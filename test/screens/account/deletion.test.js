import { fireEvent, screen } from "expo-router/testing-library";

import { buildErrorResponse } from "../../fakes/api";
import { buildEntriesWithPhotos, buildEntry, USER_ID } from "../../support/factories";
import { pressControl } from "../../support/pressControl";
import { renderRoute } from "../../support/renderRoute";

const DELETE_LABEL = "アカウントを完全に削除";

async function submitConfirmation(text = "削除") {
  fireEvent.changeText(screen.getByLabelText("確認のため「削除」と入力してください"), text);
  await pressControl(DELETE_LABEL);
}

test("counts what will be deleted", async () => {
  await renderRoute("/delete-account", {
    entries: buildEntriesWithPhotos(7),
    account: { searchQueryCount: 31 }
  });

  for (const label of ["ひとこま 2", "写真 7", "質問の履歴 31"]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test.each([
  ["", 0],
  ["さくじょ", 0],
  ["　削除 ", 1]
])("the confirmation %j sends %i requests", async (text, expectedCount) => {
  const { api } = await renderRoute("/delete-account");

  await submitConfirmation(text);

  expect(api.listRequests("DELETE /account")).toHaveLength(expectedCount);
});

test("returns to sign-in with a confirmation", async () => {
  await renderRoute("/delete-account");

  await submitConfirmation();

  expect(screen).toHavePathname("/sign-in");
  expect(screen.getByText("アカウントを削除しました")).toBeOnTheScreen();
});

test("removes the account's values from the phone", async () => {
  const { services } = await renderRoute("/delete-account", { entries: [buildEntry()] });

  await submitConfirmation();

  const keys = await services.keyValueStore.getAllKeys();
  expect(keys.filter((key) => key.includes(USER_ID))).toEqual([]);
});

test("stays signed in and says so when the server fails", async () => {
  await renderRoute("/delete-account", {
    routes: { "DELETE /account": () => buildErrorResponse(500, "internal_error") }
  });

  await submitConfirmation();

  expect(screen).toHavePathname("/delete-account");
  expect(screen.getByText("アカウントを削除できませんでした")).toBeOnTheScreen();
});

test("is unavailable while offline", async () => {
  await renderRoute("/delete-account", { isConnected: false });

  await submitConfirmation();

  expect(screen.getByRole("button", { name: DELETE_LABEL })).toBeDisabled();
});
