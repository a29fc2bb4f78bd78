import { addDays, parse } from "date-fns";

import {
  REMINDER_BODY,
  REMINDER_ROUTE,
  REMINDER_TITLE,
  TIME_PATTERN
} from "../../constants/reminder";
import { showSystemDialog, showSystemNotification } from "./systemUi";

const PERMISSION_KEY = "hitokoma.dev.notificationPermission";

async function hasPermission() {
  return localStorage.getItem(PERMISSION_KEY) === "granted";
}

/** Unlike a phone, this asks again after a denial, because a browser has no system settings. */
async function requestPermission() {
  if (await hasPermission()) return true;
  const outcome = await showSystemDialog({
    title: "通知を許可しますか？",
    message: "このページをひらいているあいだ、表示します。",
    choices: [
      { outcome: "granted", label: "許可する" },
      { outcome: "denied", label: "許可しない" }
    ]
  });
  localStorage.setItem(PERMISSION_KEY, outcome);
  return hasPermission();
}

function getMillisecondsUntil(time) {
  const now = new Date();
  const timeToday = parse(time, TIME_PATTERN, now);
  return (timeToday > now ? timeToday : addDays(timeToday, 1)) - now;
}

/** Shows the reminder as a clickable banner while the page is open. */
export function createBrowserReminders() {
  const tapListeners = new Set();
  let timeoutId;
  let banner;

  function startTimer(time) {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => {
      banner?.remove();
      banner = showSystemNotification({
        title: REMINDER_TITLE,
        body: REMINDER_BODY,
        onClick: () => tapListeners.forEach((listener) => listener(REMINDER_ROUTE))
      });
      startTimer(time);
    }, getMillisecondsUntil(time));
  }

  return {
    hasPermission,
    requestPermission,
    async scheduleReminder(time) {
      startTimer(time);
      return "browser-reminder";
    },
    async cancelReminder() {
      clearTimeout(timeoutId);
      banner?.remove();
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    }
  };
}
