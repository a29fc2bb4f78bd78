import Constants from "expo-constants";

import { getReleaseApiBaseUrl } from "../../services/config";

jest.mock("expo-constants", () => ({ expoConfig: {} }));

test("a release uses the HTTPS address without its trailing slash", () => {
  Constants.expoConfig.extra = { apiBaseUrl: "https://hitokoma.example/" };

  expect(getReleaseApiBaseUrl()).toBe("https://hitokoma.example");
});

test.each(["http://hitokoma.example", undefined])(
  "a release refuses the address %s",
  (apiBaseUrl) => {
    Constants.expoConfig.extra = { apiBaseUrl };

    expect(getReleaseApiBaseUrl).toThrow("extra.apiBaseUrl");
  }
);
