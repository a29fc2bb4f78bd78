import * as Location from "expo-location";
import { Platform } from "react-native";

import { PermissionDeniedError } from "../utils/captureErrors";
import { formatPlaceName } from "../utils/placeName";
import { requestPermissionOnce } from "./permissions";
import { trackSystemScreen } from "./systemScreen";

const TIMEOUT_MS = 15_000;
const RECENT_POSITION_OPTIONS = { maxAge: 60_000, requiredAccuracy: 200 };

// Neither the geocoder nor the position request has a timeout or accepts an abort signal.
function applyTimeout(promise) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`The location request exceeded timeoutMs=${TIMEOUT_MS}`)),
      TIMEOUT_MS
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function createGeocoder(location = Location) {
  async function reverseGeocode({ latitude, longitude }) {
    const [address] = await applyTimeout(location.reverseGeocodeAsync({ latitude, longitude }));
    return address ? formatPlaceName(address) : null;
  }

  const requestAccessOnce = () =>
    requestPermissionOnce(
      location.getForegroundPermissionsAsync,
      location.requestForegroundPermissionsAsync
    );

  // With location services off, Android opens a system dialog that offers to turn them on.
  const getCurrentPosition = () =>
    trackSystemScreen(() => applyTimeout(location.getCurrentPositionAsync()));

  return {
    /** Resolves to null when the position has no name. Rejects when the geocoder is unavailable. */
    async findPlaceName(coordinates) {
      // Only Android's geocoder requires the location permission.
      if (Platform.OS === "android" && !(await requestAccessOnce())) return null;
      return reverseGeocode(coordinates);
    },

    /** @throws {PermissionDeniedError} */
    async findCurrentPlaceName() {
      const permission = await trackSystemScreen(location.requestForegroundPermissionsAsync);
      if (!permission.granted) throw new PermissionDeniedError("location");
      const position =
        (await location.getLastKnownPositionAsync(RECENT_POSITION_OPTIONS)) ??
        (await getCurrentPosition());
      return reverseGeocode(position.coords);
    }
  };
}
