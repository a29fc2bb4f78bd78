import Constants from "expo-constants";
import { Platform } from "react-native";

const API_PORT = 8000;
const OVERRIDE_KEY = "hitokoma.dev.apiBaseUrl";

/** The dev API runs on the computer that serves the bundle. In a browser, localStorage overrides it. */
export function getDevApiBaseUrl() {
  if (Platform.OS === "web") {
    return localStorage.getItem(OVERRIDE_KEY) ?? `http://${window.location.hostname}:${API_PORT}`;
  }
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  return `http://${hostname}:${API_PORT}`;
}
