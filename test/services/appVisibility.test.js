import { AppState, Platform } from "react-native";

import { createAppVisibility } from "../../services/appVisibility";
import { trackSystemScreen } from "../../services/systemScreen";

let mockWindow;

jest.mock("expo-screen-capture/build/ExpoScreenCapture", () => ({
  preventScreenCapture: async () => (mockWindow.isSecure = true),
  allowScreenCapture: async () => (mockWindow.isSecure = false)
}));

function createActivity() {
  mockWindow = { isSecure: false };
}

beforeEach(createActivity);

function getReportedVisibility(appState) {
  const listener = jest.fn();
  createAppVisibility().subscribe(listener);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  emitAppState(appState);
  return listener.mock.lastCall[0];
}

test("reports that the user left the app", () => {
  expect(getReportedVisibility("background")).toBe("background");
});

test("tells a system screen apart from leaving the app", async () => {
  const appState = Platform.select({ android: "background", ios: "inactive" });

  const visibility = await trackSystemScreen(() => getReportedVisibility(appState));

  expect(visibility).toBe("behindSystemScreen");
});

test("reports the background again after a system screen rejects", async () => {
  await trackSystemScreen(() => Promise.reject(new Error("No camera"))).catch(() => {});

  expect(getReportedVisibility("background")).toBe("background");
});

test("blocks the app-switcher snapshot on Android only", async () => {
  await createAppVisibility().setSnapshotBlocked(true);

  expect(mockWindow.isSecure).toBe(Platform.OS === "android");
});

test("blocks the snapshot again after Android recreates the activity", async () => {
  await createAppVisibility().setSnapshotBlocked(true);
  createActivity();

  await createAppVisibility().setSnapshotBlocked(true);

  expect(mockWindow.isSecure).toBe(Platform.OS === "android");
});

test("allows the snapshot after the block is lifted", async () => {
  await createAppVisibility().setSnapshotBlocked(true);

  await createAppVisibility().setSnapshotBlocked(false);

  expect(mockWindow.isSecure).toBe(false);
});
