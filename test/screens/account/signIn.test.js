import { act, fireEvent, screen } from "expo-router/testing-library";

import { API_BASE_URL, buildErrorResponse } from "../../fakes/api";
import { buildEntry } from "../../support/factories";
import { pressControl } from "../../support/pressControl";
import { advanceTime, renderRoute } from "../../support/renderRoute";

const pressSignIn = () => pressControl("サインインしてはじめる");

test("a signed-out launch shows the privacy statement", async () => {
  await renderRoute("/", { isSignedIn: false });

  expect(screen.getByText("見られるのは、あなただけ")).toBeOnTheScreen();
});

test("signing in shows the account's entries", async () => {
  await renderRoute("/", { isSignedIn: false, entries: [buildEntry({ note: "雨の鎌倉" })] });

  await pressSignIn();

  expect(await screen.findByText("雨の鎌倉")).toBeOnTheScreen();
});

test("a failed sign-in shows a toast and stays on the screen", async () => {
  const { services } = await renderRoute("/", { isSignedIn: false });
  services.signInMethods[0].requestSession.mockRejectedValue(new Error("invalid_grant"));

  await pressSignIn();

  expect(screen.getByText("サインインできませんでした")).toBeOnTheScreen();
  expect(screen).toHavePathname("/sign-in");
});

test("a cancelled sign-in shows no error and can be started again", async () => {
  const { services } = await renderRoute("/", { isSignedIn: false });
  services.signInMethods[0].requestSession.mockResolvedValue(null);

  await pressSignIn();

  expect(screen.queryByText("サインインできませんでした")).toBeNull();
  expect(screen.getByRole("button", { name: "サインインしてはじめる" })).toBeEnabled();
});

test("signing in offline names the cause and opens no page", async () => {
  const { services } = await renderRoute("/", { isSignedIn: false, isConnected: false });

  await pressSignIn();

  expect(screen.getByText(/オフラインです/)).toBeOnTheScreen();
  expect(services.signInMethods[0].requestSession).not.toHaveBeenCalled();
});

test("a 401 returns to Sign-in with a toast", async () => {
  const { api, services } = await renderRoute("/");
  api.setRoute("GET /entries", () => buildErrorResponse(401, "unauthorized"));

  act(() => services.liveUpdates.emitEntriesChanged());
  await advanceTime();

  expect(await screen.findByText("もう一度サインインしてください")).toBeOnTheScreen();
  expect(screen).toHavePathname("/sign-in");
});

test("an unreadable token at launch shows Sign-in", async () => {
  const { services, relaunchApp } = await renderRoute("/");
  services.secureStore.getItem = () => Promise.reject(new Error("Could not decrypt the value"));
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});

  await relaunchApp();

  expect(screen.getByRole("button", { name: "サインインしてはじめる" })).toBeOnTheScreen();
});

test.each([
  ["利用規約", "/legal/terms"],
  ["プライバシーポリシー", "/legal/privacy"]
])("the %s link opens %s", async (name, path) => {
  const { services } = await renderRoute("/", { isSignedIn: false });

  fireEvent.press(screen.getByRole("link", { name }));

  expect(services.links.openWebPage).toHaveBeenCalledWith(API_BASE_URL + path);
});
