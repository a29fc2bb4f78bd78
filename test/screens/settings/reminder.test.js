import { router } from "expo-router";
import { act, fireEvent, screen, within } from "expo-router/testing-library";

import { createFakeReminders } from "../../fakes/reminders";
import { rejectWithFullDisk } from "../../support/compose";
import { buildEntry } from "../../support/factories";
import { pressControl, pressControlRapidly } from "../../support/pressControl";
import { advanceTime, renderRoute } from "../../support/renderRoute";

const SWITCH_LABEL = "毎日のお知らせ";

async function pickTime(hour, minute) {
  await pressControl(/^時刻/);
  fireEvent(screen.getByTestId("date-time-picker"), "change", new Date(2026, 0, 1, hour, minute));
  await pressControl("この時刻にする");
}

function setPermission(reminders, isGranted) {
  reminders.hasPermission.mockResolvedValue(isGranted);
  reminders.requestPermission.mockResolvedValue(isGranted);
}

describe("settings", () => {
  test("schedules 21:00 when switched on", async () => {
    const { services } = await renderRoute("/settings");

    await pressControl(SWITCH_LABEL, "switch");

    expect(services.reminders.getScheduledTimes()).toEqual(["21:00"]);
  });

  test("cancels the reminder when switched off", async () => {
    const { services } = await renderRoute("/settings");
    await pressControl(SWITCH_LABEL, "switch");

    await pressControl(SWITCH_LABEL, "switch");

    expect(services.reminders.getScheduledTimes()).toEqual([]);
  });

  test.each([
    [2, []],
    [3, ["21:00"]]
  ])("after %i rapid presses of the switch schedules %j", async (pressCount, expectedTimes) => {
    const { services } = await renderRoute("/settings");

    await pressControlRapidly(SWITCH_LABEL, "switch", pressCount);

    expect(services.reminders.getScheduledTimes()).toEqual(expectedTimes);
  });

  test("stays off when switched off while its schedule is renewed", async () => {
    const reminders = createFakeReminders();
    const { scheduleReminder } = reminders;
    reminders.scheduleReminder = (time) =>
      new Promise((resolve) => setTimeout(() => resolve(scheduleReminder(time)), 1000));
    await renderRoute("/settings", { services: { reminders } });
    await pressControl(SWITCH_LABEL, "switch");
    await advanceTime(1500);

    await pressControl(SWITCH_LABEL, "switch");
    await advanceTime(1500);

    expect(reminders.getScheduledTimes()).toEqual([]);
  });

  test("reschedules when the time changes after a relaunch", async () => {
    const { relaunchApp } = await renderRoute("/settings");
    await pressControl(SWITCH_LABEL, "switch");

    const { services } = await relaunchApp("/settings");
    await pickTime(22, 30);

    expect(services.reminders.getScheduledTimes()).toEqual(["22:30"]);
  });

  test("schedules nothing when the time changes while switched off", async () => {
    const { services } = await renderRoute("/settings");

    await pickTime(7, 5);

    expect(screen.getByText("07:05")).toBeOnTheScreen();
    expect(services.reminders.getScheduledTimes()).toEqual([]);
  });

  test("links to the system settings when notifications are denied", async () => {
    const { services } = await renderRoute("/settings");
    setPermission(services.reminders, false);

    await pressControl(SWITCH_LABEL, "switch");
    await pressControl("設定で通知を許可してください");

    expect(services.links.openSystemSettings).toHaveBeenCalled();
  });

  test("starts a denied reminder once notifications are allowed", async () => {
    const { services, relaunchApp } = await renderRoute("/settings");
    setPermission(services.reminders, false);
    await pressControl(SWITCH_LABEL, "switch");

    setPermission(services.reminders, true);
    await relaunchApp();
    await advanceTime();

    expect(services.reminders.getScheduledTimes()).toEqual(["21:00"]);
  });

  test("stays off and says so when scheduling fails", async () => {
    const { services } = await renderRoute("/settings");
    services.reminders.scheduleReminder.mockRejectedValue(new Error("Scheduler unavailable"));

    await pressControl(SWITCH_LABEL, "switch");

    expect(screen.getByRole("switch", { name: SWITCH_LABEL })).not.toBeChecked();
    expect(screen.getByText(/お知らせを設定できませんでした/)).toBeOnTheScreen();
  });
});

describe("tap", () => {
  async function launchByTap() {
    const reminders = createFakeReminders();
    reminders.tapReminder();
    return renderRoute("/", { services: { reminders } });
  }

  test("opens Compose from a cold start", async () => {
    await launchByTap();

    expect(screen).toHavePathname("/compose");
  });

  test("does not open a second Compose", async () => {
    const { services } = await launchByTap();
    act(() => router.push("/paywall"));

    act(() => services.reminders.tapReminder());
    await advanceTime();

    expect(screen).toHavePathname("/paywall");
  });
});

describe("offer", () => {
  const OFFER_TITLE = "毎日、お知らせしますか？";

  async function saveEntry() {
    act(() => router.navigate("/compose"));
    fireEvent.changeText(await screen.findByLabelText("ひとこと"), "海でかき氷");
    await advanceTime(1);
    await pressControl("保存");
    await advanceTime();
  }

  test("is absent before a save", async () => {
    await renderRoute("/", { isConnected: false });

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test("schedules the reminder when accepted", async () => {
    const { services } = await renderRoute("/", { isConnected: false });
    await saveEntry();

    await pressControl("受けとる");

    expect(services.reminders.getScheduledTimes()).toEqual(["21:00"]);
  });

  test("disappears when dismissed", async () => {
    await renderRoute("/", { isConnected: false });
    await saveEntry();

    await pressControl("今はしない");

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test.each([
    ["リスト", "entry-list"],
    ["カレンダー", "entry-calendar"],
    ["写真", "photo-grid"]
  ])("scrolls with the content of the %s mode", async (modeLabel, testId) => {
    await renderRoute("/", { entries: [buildEntry({ photoIds: ["a"] })], isConnected: false });
    await saveEntry();

    await pressControl(modeLabel, "radio");

    expect(within(screen.getByTestId(testId)).getByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  test("remains after a relaunch while it is unanswered", async () => {
    const { relaunchApp } = await renderRoute("/", { isConnected: false });
    await saveEntry();

    await relaunchApp();

    expect(await screen.findByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  test("does not return after a dismissal and a relaunch", async () => {
    const { relaunchApp } = await renderRoute("/", { isConnected: false });
    await saveEntry();
    await pressControl("今はしない");

    await relaunchApp();
    await saveEntry();

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test("does not return after the reminder is switched on and off", async () => {
    await renderRoute("/", { isConnected: false });
    await saveEntry();
    await pressControl("設定", "tab");

    await pressControl(SWITCH_LABEL, "switch");
    await pressControl(SWITCH_LABEL, "switch");
    await pressControl("タイムライン", "tab");

    expect(screen.queryByText(OFFER_TITLE, { includeHiddenElements: true })).toBeNull();
  });

  test("is absent on a phone that stored wasReminderOffered", async () => {
    await renderRoute("/", { isConnected: false, preferences: { wasReminderOffered: true } });

    await saveEntry();

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test("disappears when its dismissal cannot be stored", async () => {
    const { services } = await renderRoute("/", { isConnected: false });
    await saveEntry();
    services.keyValueStore.setItem = rejectWithFullDisk;
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});

    await pressControl("今はしない");

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});
