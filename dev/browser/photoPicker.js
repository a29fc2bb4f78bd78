import { load as loadTags } from "exifreader";
import * as ImagePicker from "expo-image-picker";

import { createPhotoPicker } from "../../services/photoPicker";

// A file input needs no permission. Set this localStorage key to "denied" to preview a refusal.
const PERMISSION_KEY = "hitokoma.dev.photoPermission";

async function requestPermission() {
  return { granted: localStorage.getItem(PERMISSION_KEY) !== "denied" };
}

/** Returns the tags of `file` in the flat shape that the picker reports on iOS. */
async function readExif(file) {
  try {
    const tags = loadTags(await file.arrayBuffer());
    return {
      DateTimeOriginal: tags.DateTimeOriginal?.description,
      OffsetTimeOriginal: tags.OffsetTimeOriginal?.description,
      GPSLatitude: tags.GPSLatitude?.description,
      GPSLatitudeRef: tags.GPSLatitudeRef?.value[0],
      GPSLongitude: tags.GPSLongitude?.description,
      GPSLongitudeRef: tags.GPSLongitudeRef?.value[0]
    };
  } catch {
    return null;
  }
}

async function attachExif(result) {
  if (result.canceled) return result;
  const assets = result.assets.map(async (asset) => ({
    ...asset,
    exif: await readExif(asset.file)
  }));
  return { ...result, assets: await Promise.all(assets) };
}

export function createBrowserPhotoPicker() {
  return createPhotoPicker({
    requestCameraPermissionsAsync: requestPermission,
    requestMediaLibraryPermissionsAsync: requestPermission,
    launchCameraAsync: (options) => ImagePicker.launchCameraAsync(options).then(attachExif),
    launchImageLibraryAsync: (options) =>
      ImagePicker.launchImageLibraryAsync(options).then(attachExif),
    getPendingResultAsync: ImagePicker.getPendingResultAsync
  });
}
