import { allowScreenCaptureAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { AppState, Platform } from "react-native";

import { isSystemScreenOpen } from "./systemScreen";

/** @returns {"active" | "inactive" | "background" | "behindSystemScreen"} */
function getVisibility(appState) {
  // Android reports every other activity as "background". iOS presents pickers in process and
  // reports its prompts as "inactive", so "background" there always means that the user left.
  const systemScreenState = Platform.OS === "android" ? "background" : "inactive";
  return appState === systemScreenState && isSystemScreenOpen() ? "behindSystemScreen" : appState;
}

export function createAppVisibility() {
  return {
    /** Calls listener with each new visibility. Returns the function that unsubscribes. */
    subscribe(listener) {
      const subscription = AppState.addEventListener("change", (appState) =>
        listener(getVisibility(appState))
      );
      return () => subscription.remove();
    },

    /**
     * Android takes its app-switcher snapshot before JavaScript can render a cover, so it needs
     * FLAG_SECURE, which also blocks screenshots. iOS reports "inactive" early enough for a cover.
     */
    async setSnapshotBlocked(isBlocked) {
      if (Platform.OS !== "android") return;
      // The module ignores a repeated block, but a recreated activity has lost the flag.
      await Promise.all([allowScreenCaptureAsync(), isBlocked && preventScreenCaptureAsync()]);
    }
  };
}
