import * as Linking from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";

const APP_STORE_SUBSCRIPTIONS_URL = "https://apps.apple.com/account/subscriptions";
const GOOGLE_PLAY_SUBSCRIPTIONS_URL = "https://play.google.com/store/account/subscriptions";

export function createLinks() {
  return {
    openSystemSettings: () => Linking.openSettings(),
    openWebPage: (url) => openBrowserAsync(url),
    openSubscriptionManagement: () =>
      Linking.openURL(
        Platform.OS === "android" ? GOOGLE_PLAY_SUBSCRIPTIONS_URL : APP_STORE_SUBSCRIPTIONS_URL
      )
  };
}
