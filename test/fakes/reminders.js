import { REMINDER_ROUTE } from "../../constants/reminder";

const NOTIFICATION_ID = "fake-reminder";

export function createFakeReminders() {
  const timesById = new Map();
  let tapListener = null;
  let hasUnhandledTap = false;

  function deliverTap() {
    if (!hasUnhandledTap || tapListener === null) return;
    hasUnhandledTap = false;
    tapListener(REMINDER_ROUTE);
  }

  return {
    hasPermission: jest.fn(async () => true),
    requestPermission: jest.fn(async () => true),
    scheduleReminder: jest.fn(async (time) => {
      timesById.set(NOTIFICATION_ID, time);
      return NOTIFICATION_ID;
    }),
    cancelReminder: jest.fn(async (notificationId) => {
      timesById.delete(notificationId);
    }),
    subscribeToTaps(listener) {
      tapListener = listener;
      deliverTap();
      return () => {
        tapListener = null;
      };
    },

    getScheduledTimes: () => [...timesById.values()],
    /** Before the app renders, this is a tap that launches it. */
    tapReminder() {
      hasUnhandledTap = true;
      deliverTap();
    }
  };
}
