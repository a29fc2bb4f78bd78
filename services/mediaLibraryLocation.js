import { millisecondsInHour } from "date-fns/constants";
import * as MediaLibrary from "expo-media-library/legacy";

import { validateCoordinates } from "../utils/exif";
import { requestPermissionOnce } from "./permissions";

const PHOTO_PERMISSIONS = ["photo"];
// The picker reports a wall-clock time without an offset, so every UTC offset is searched.
const SEARCH_RADIUS_MS = 15 * millisecondsInHour;
const MAX_CANDIDATE_COUNT = 1000;

function requestAccessOnce() {
  return requestPermissionOnce(
    () => MediaLibrary.getPermissionsAsync(false, PHOTO_PERMISSIONS),
    () => MediaLibrary.requestPermissionsAsync(false, PHOTO_PERMISSIONS)
  );
}

// The system photo picker names a file either as the original or as "<MediaStore id>.jpg".
function isSameFile(asset, fileName) {
  return asset.filename === fileName || fileName?.startsWith(`${asset.id}.`);
}

async function findAssetId({ assetId, fileName, captureTime }) {
  if (assetId) return assetId;
  const wallClockMs = Date.parse(`${captureTime.localDateTime}Z`);
  const { assets } = await MediaLibrary.getAssetsAsync({
    mediaType: "photo",
    createdAfter: wallClockMs - SEARCH_RADIUS_MS,
    createdBefore: wallClockMs + SEARCH_RADIUS_MS,
    first: MAX_CANDIDATE_COUNT
  });
  return assets.find((asset) => isSameFile(asset, fileName))?.id;
}

/**
 * Reads the GPS position that Android's photo picker redacts from the original in the media
 * library. Resolves to null without permission or when the original is not on the device.
 */
export async function findMediaLibraryCoordinates(pickedPhoto) {
  const isIdentifiable = pickedPhoto.assetId || pickedPhoto.captureTime;
  if (!isIdentifiable || !(await requestAccessOnce())) return null;
  const assetId = await findAssetId(pickedPhoto);
  if (!assetId) return null;
  const assetInfo = await MediaLibrary.getAssetInfoAsync(assetId);
  return assetInfo?.location ? validateCoordinates(assetInfo.location) : null;
}
