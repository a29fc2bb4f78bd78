import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createReminders } from "../../services/reminders";

// expo-linking reads the URL scheme from the manifest.
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { executionEnvironment: "bare", expoConfig: require("../../app.json").expo }
}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: "daily" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn()
}));

let requestsById;
let lastResponse;

beforeEach(() => {
  jest.clearAllMocks();
  requestsById = new Map();
  lastResponse = null;
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
    requestsById.set(request.identifier, request);
    return request.identifier;
  });
  Notifications.cancelScheduledNotificationAsync.mockImplementation((id) =>
    requestsById.delete(id)
  );
  Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
});

async function buildTapResponse() {
  const notificationId = await createReminders().scheduleReminder("21:00");
  return { notification: { request: requestsById.get(notificationId) } };
}

test("keeps one daily notification across relaunches and a time change", async () => {
  for (const time of ["21:00", "21:00", "21:00", "21:00", "22:30"]) {
    await createReminders().scheduleReminder(time);
  }

  expect([...requestsById.values()]).toMatchObject([
    { trigger: { type: "daily", hour: 22, minute: 30 } }
  ]);
});

test("cancels the notification by the id that scheduling returned", async () => {
  const reminders = createReminders();

  await reminders.cancelReminder(await reminders.scheduleReminder("21:00"));

  expect(requestsById.size).toBe(0);
});

test("has a channel when it requests permission, on Android only", async () => {
  let channelCountAtRequest;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCountAtRequest = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { granted: true };
  });

  await createReminders().requestPermission();

  expect(channelCountAtRequest).toBe(Platform.select({ android: 1, ios: 0 }));
});

test("reports a tap on the reminder as the compose route", async () => {
  const listener = jest.fn();
  createReminders().subscribeToTaps(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(await buildTapResponse());

  expect(listener.mock.calls).toEqual([["/compose"]]);
});

test("reports the tap that launched the app to the first subscription only", async () => {
  lastResponse = await buildTapResponse();
  const listener = jest.fn();

  createReminders().subscribeToTaps(listener);
  createReminders().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([["/compose"]]);
});
