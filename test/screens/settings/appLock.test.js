import { act, screen } from "expo-router/testing-library";

import { createFakeDeviceAuthentication } from "../../fakes/deviceAuthentication";
import { buildEntry } from "../../support/factories";
import { pressControl } from "../../support/pressControl";
import { advanceTime, renderRoute } from "../../support/renderRoute";

const NOTE = "海でかき氷";
const LOCK_TITLE = "日記はロック中です";
const SWITCH_LABEL = "アプリロック";
const getLockSwitch = () => screen.getByRole("switch", { name: SWITCH_LABEL });

/** Launches with the lock on. Successive prompts give outcomes, and later ones are cancelled. */
async function launchWithLock({ url = "/", outcomes = [], method = "faceId" } = {}) {
  const deviceAuthentication = createFakeDeviceAuthentication();
  deviceAuthentication.getMethod.mockResolvedValue(method);
  deviceAuthentication.authenticateOwner.mockImplementation(
    async () => outcomes.shift() ?? "cancelled"
  );
  const app = await renderRoute(url, {
    entries: [buildEntry({ note: NOTE })],
    preferences: { isAppLockEnabled: true },
    services: { deviceAuthentication }
  });
  await advanceTime();
  return app;
}

async function changeVisibility({ appVisibility }, ...visibilities) {
  for (const visibility of visibilities) {
    act(() => appVisibility.emitVisibility(visibility));
    await advanceTime();
  }
}

describe("setting", () => {
  test("turns on after the owner authenticates, without locking", async () => {
    await renderRoute("/settings");

    await pressControl(SWITCH_LABEL, "switch");

    expect(getLockSwitch()).toBeChecked();
  });

  test("opens no second prompt while the first is pending", async () => {
    const { services } = await renderRoute("/settings");
    services.deviceAuthentication.authenticateOwner.mockReturnValue(new Promise(() => {}));
    await pressControl(SWITCH_LABEL, "switch");

    await pressControl(SWITCH_LABEL, "switch");

    expect(services.deviceAuthentication.authenticateOwner).toHaveBeenCalledTimes(1);
  });

  test("stays off when the prompt is cancelled", async () => {
    const { services } = await renderRoute("/settings");
    services.deviceAuthentication.authenticateOwner.mockResolvedValue("cancelled");

    await pressControl(SWITCH_LABEL, "switch");

    expect(getLockSwitch()).not.toBeChecked();
  });

  test("asks for a passcode on a phone that has none", async () => {
    const { services } = await renderRoute("/settings");
    services.deviceAuthentication.getMethod.mockResolvedValue("none");

    await pressControl(SWITCH_LABEL, "switch");

    expect(screen.getByText("先に、端末のパスコードを設定してください")).toBeOnTheScreen();
  });

  test("blocks the app-switcher snapshot only while on", async () => {
    const { services } = await launchWithLock({ url: "/settings", outcomes: ["succeeded"] });

    await pressControl(SWITCH_LABEL, "switch");

    expect(services.appVisibility.setSnapshotBlocked.mock.calls).toEqual([[true], [false]]);
  });
});

describe("locking", () => {
  test("hides the diary at launch", async () => {
    await launchWithLock();

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(NOTE)).toBeNull();
  });

  test("covers an open dialog after the user leaves and returns", async () => {
    const { services } = await launchWithLock({ url: "/settings", outcomes: ["succeeded"] });
    await pressControl("サインアウト");

    await changeVisibility(services, "background", "active");

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText("サインアウトしますか？")).toBeNull();
  });

  test("hides the diary in the app switcher", async () => {
    const { services } = await launchWithLock({ outcomes: ["succeeded"] });

    await changeVisibility(services, "inactive");

    expect(screen.queryByText(NOTE)).toBeNull();
  });

  test("does not lock on a return from the picker or the camera", async () => {
    const { services } = await launchWithLock({ outcomes: ["succeeded"] });

    await changeVisibility(services, "behindSystemScreen", "active");

    expect(screen.getByText(NOTE)).toBeOnTheScreen();
  });
});

describe("unlocking", () => {
  test.each([
    ["Face IDでひらく", false],
    ["端末のパスコードを使う", true]
  ])("%s shows the diary", async (label, isPasscodeAllowed) => {
    const { services } = await launchWithLock({ outcomes: ["cancelled", "succeeded"] });

    await pressControl(label);

    expect(services.deviceAuthentication.authenticateOwner).toHaveBeenLastCalledWith({
      isPasscodeAllowed
    });
    expect(screen.getByText(NOTE)).toBeOnTheScreen();
  });

  test("does not prompt again when its own prompt is dismissed", async () => {
    const { services } = await launchWithLock();

    await changeVisibility(services, "behindSystemScreen", "active");

    expect(services.deviceAuthentication.authenticateOwner).toHaveBeenCalledTimes(1);
  });

  test("turns the lock off when the phone's passcode was removed", async () => {
    await launchWithLock({ url: "/settings", method: "none" });

    expect(getLockSwitch()).not.toBeChecked();
  });

  test("accepts a new sign-in when authentication fails", async () => {
    await launchWithLock({ outcomes: ["failed"] });

    await pressControl("サインインしなおす");
    await pressControl("サインインしてはじめる");

    expect(screen.getByText(NOTE)).toBeOnTheScreen();
  });
});
