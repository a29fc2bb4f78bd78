import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";

import { PermissionDeniedError } from "../utils/captureErrors";
import { readCaptureTime, readCoordinates } from "../utils/exif";
import { findMediaLibraryCoordinates } from "./mediaLibraryLocation";
import { trackSystemScreen } from "./systemScreen";

// At quality 1 both platforms copy the file instead of decoding and compressing it.
const PICKER_OPTIONS = { mediaTypes: ["images"], exif: true, quality: 1 };

/**
 * @typedef {object} PickedPhoto
 * @property {string} uri A temporary copy of the original file.
 * @property {number} width
 * @property {number} height
 * @property {import("../utils/exif").CaptureTime | null} captureTime
 * @property {{latitude: number, longitude: number} | null} coordinates
 * @property {string | null} assetId
 * @property {string | null} fileName
 * @property {boolean} isFromLibrary
 */

/** @returns {PickedPhoto[]} Empty when the user cancelled. */
function readPickedPhotos(result, { isFromLibrary }) {
  return (result?.assets ?? []).map(({ uri, width, height, exif, assetId, fileName }) => ({
    uri,
    width,
    height,
    captureTime: readCaptureTime(exif ?? {}),
    coordinates: readCoordinates(exif ?? {}),
    assetId,
    fileName,
    isFromLibrary
  }));
}

export function createPhotoPicker(imagePicker = ImagePicker) {
  return {
    /** @throws {PermissionDeniedError} */
    async pickLibraryPhotos(selectionLimit) {
      // The picker treats a limit of 0 as unlimited.
      if (selectionLimit < 1) {
        throw new RangeError(`selectionLimit must be at least 1, got ${selectionLimit}`);
      }
      const permission = await trackSystemScreen(imagePicker.requestMediaLibraryPermissionsAsync);
      if (!permission.granted) throw new PermissionDeniedError("library");
      const result = await trackSystemScreen(() =>
        imagePicker.launchImageLibraryAsync({
          ...PICKER_OPTIONS,
          allowsMultipleSelection: true,
          orderedSelection: true,
          selectionLimit
        })
      );
      return readPickedPhotos(result, { isFromLibrary: true });
    },

    /** @throws {PermissionDeniedError} */
    async takePhoto() {
      const permission = await trackSystemScreen(imagePicker.requestCameraPermissionsAsync);
      if (!permission.granted) throw new PermissionDeniedError("camera");
      const result = await trackSystemScreen(() => imagePicker.launchCameraAsync(PICKER_OPTIONS));
      return readPickedPhotos(result, { isFromLibrary: false });
    },

    /** Returns, once, the photos chosen while Android had destroyed the app's activity. */
    async getPendingPhotos() {
      return readPickedPhotos(await imagePicker.getPendingResultAsync(), { isFromLibrary: false });
    },

    async findCoordinates(pickedPhoto) {
      const mayBeRedacted = Platform.OS === "android" && pickedPhoto.isFromLibrary;
      if (pickedPhoto.coordinates || !mayBeRedacted) return pickedPhoto.coordinates;
      return findMediaLibraryCoordinates(pickedPhoto);
    }
  };
}
