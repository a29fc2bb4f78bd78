const { withAndroidManifest } = require("expo/config-plugins");

const PERMISSION_NAME = "android.permission.READ_MEDIA_IMAGES";

/**
 * expo-screen-capture declares this permission with maxSdkVersion 33. The manifest merger would
 * copy that limit, and Android 14 and later could then not read a photo's position.
 */
module.exports = function withMediaImagesPermission(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    manifest["uses-permission"] = [
      ...manifest["uses-permission"].filter(({ $ }) => $["android:name"] !== PERMISSION_NAME),
      { $: { "android:name": PERMISSION_NAME, "tools:node": "replace" } }
    ];
    return manifestConfig;
  });
};
