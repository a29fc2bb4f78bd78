import Constants from "expo-constants";

/** Returns extra.apiBaseUrl of app.json. Throws unless it is an HTTPS address. */
export function getReleaseApiBaseUrl() {
  const apiBaseUrl = Constants.expoConfig.extra?.apiBaseUrl;
  if (!apiBaseUrl?.startsWith("https://")) {
    throw new Error(`extra.apiBaseUrl in app.json must start with https://, got ${apiBaseUrl}`);
  }
  return apiBaseUrl.replace(/\/$/, "");
}

export function createConfig(apiBaseUrl) {
  return { apiBaseUrl, appVersion: Constants.expoConfig.version };
}
