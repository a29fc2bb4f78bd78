import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { pressControl } from "../../support/pressControl";
import { advanceTime, renderRoute } from "../../support/renderRoute";

async function signOut() {
  await pressControl("サインアウト");
  await pressControl("サインアウトする");
}

test("returns to sign-in after the confirmation", async () => {
  await renderRoute("/settings");

  await signOut();

  expect(screen).toHavePathname("/sign-in");
});

test("stays signed in when the confirmation is cancelled", async () => {
  await renderRoute("/settings");

  await pressControl("サインアウト");
  await pressControl("キャンセル");

  expect(screen).toHavePathname("/settings");
});

test("warns that unsynced entries would be lost", async () => {
  await renderRoute("/compose", { isConnected: false });
  fireEvent.changeText(await screen.findByLabelText("ひとこと"), "雨の鎌倉");
  await pressControl("保存");
  act(() => router.navigate("/settings"));
  await advanceTime();

  await pressControl("サインアウト");

  expect(screen.getByText("同期していない ひとこまが1件あります")).toBeOnTheScreen();
});

test("removes the reminder", async () => {
  const { services } = await renderRoute("/settings");
  await pressControl("毎日のお知らせ", "switch");

  await signOut();

  expect(services.reminders.getScheduledTimes()).toEqual([]);
});

test("signs out even when the reminder cannot be removed", async () => {
  const { services } = await renderRoute("/settings");
  await pressControl("毎日のお知らせ", "switch");
  services.reminders.cancelReminder.mockRejectedValue(new Error("Scheduler unavailable"));

  await signOut();

  expect(screen).toHavePathname("/sign-in");
});
