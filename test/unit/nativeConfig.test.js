import { execFileSync } from "node:child_process";

const KANA_PATTERN = /[ぁ-ん]/;

let nativeFiles;

beforeAll(() => {
  const json = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1" }
  });
  nativeFiles = JSON.parse(json)._internal.modResults;
});

function listAndroidPermissions() {
  return nativeFiles.android.manifest.manifest["uses-permission"]
    .map((element) => element.$)
    .filter((attributes) => attributes["tools:node"] !== "remove");
}

test("iOS has a Japanese prompt for each permission in use and no other", () => {
  const prompts = Object.entries(nativeFiles.ios.infoPlist).filter(([key]) =>
    key.endsWith("UsageDescription")
  );

  expect(Object.fromEntries(prompts)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(KANA_PATTERN),
    NSFaceIDUsageDescription: expect.stringMatching(KANA_PATTERN),
    NSLocalNetworkUsageDescription: expect.stringMatching(KANA_PATTERN),
    NSLocationWhenInUseUsageDescription: expect.stringMatching(KANA_PATTERN),
    NSPhotoLibraryUsageDescription: expect.stringMatching(KANA_PATTERN)
  });
});

test("the local-network prompt has the phrase by which a release build removes it", () => {
  expect(nativeFiles.ios.infoPlist.NSLocalNetworkUsageDescription).toContain("Expo Dev Launcher");
});

test("iOS needs no entitlement", () => {
  expect(nativeFiles.ios.entitlements).toEqual({});
});

test("Android declares only the permissions in use", () => {
  const names = listAndroidPermissions().map((attributes) =>
    attributes["android:name"].replace("android.permission.", "")
  );

  expect(names.sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_MEDIA_LOCATION",
    "INTERNET",
    "READ_EXTERNAL_STORAGE",
    "READ_MEDIA_IMAGES",
    "READ_MEDIA_VISUAL_USER_SELECTED",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE"
  ]);
});

test("no library limits the photo permission to older Android versions", () => {
  expect(listAndroidPermissions()).toContainEqual({
    "android:name": "android.permission.READ_MEDIA_IMAGES",
    "tools:node": "replace"
  });
});
