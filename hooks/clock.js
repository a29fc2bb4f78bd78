import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { formatIsoDate } from "../utils/dateFormat";

const POLL_INTERVAL_MS = 60_000;

function subscribeToClock(listener) {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener("change", listener);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/** Returns the device's date as "yyyy-MM-dd", and re-renders when it changes. */
export function useToday() {
  return useSyncExternalStore(subscribeToClock, () => formatIsoDate(new Date()));
}

/** Returns the device's hour from 0 to 23, and re-renders when it changes. */
export function useCurrentHour() {
  return useSyncExternalStore(subscribeToClock, () => new Date().getHours());
}
