import AsyncStorage from "@react-native-async-storage/async-storage";

import { createQueryClient } from "../api/queryClient";
import { createAppVisibility } from "./appVisibility";
import { createArchiveFiles } from "./archiveFiles";
import { createBilling } from "./billing";
import { createConfig } from "./config";
import { createCrypto } from "./crypto";
import DateTimePicker from "./DateTimePicker";
import { createDeviceAuthentication } from "./deviceAuthentication";
import { createGeocoder } from "./geocoder";
import { createHaptics } from "./haptics";
import { createHostedSignIn } from "./hostedSignIn";
import { createImageCache } from "./imageCache";
import { createLinks } from "./links";
import { createLiveUpdates } from "./liveUpdates";
import { createNetwork } from "./network";
import { createPhotoFiles } from "./photoFiles";
import { createPhotoPicker } from "./photoPicker";
import { createPhotoProcessor } from "./photoProcessor";
import { createReminders } from "./reminders";
import { createSecureStore } from "./secureStore";

/** Builds the device adapters that useServices returns. */
export function createDeviceServices(apiBaseUrl) {
  return {
    config: createConfig(apiBaseUrl),
    queryClient: createQueryClient(),
    fetch: (request) => fetch(request),
    clock: { getNow: () => Date.now() },
    keyValueStore: AsyncStorage,
    secureStore: createSecureStore(),
    crypto: createCrypto(),
    photoFiles: createPhotoFiles(),
    imageCache: createImageCache(),
    network: createNetwork(),
    signInMethods: [createHostedSignIn(apiBaseUrl)],
    liveUpdates: createLiveUpdates(apiBaseUrl),
    haptics: createHaptics(),
    photoPicker: createPhotoPicker(),
    photoProcessor: createPhotoProcessor(),
    geocoder: createGeocoder(),
    DateTimePicker,
    billing: createBilling(),
    reminders: createReminders(),
    deviceAuthentication: createDeviceAuthentication(),
    appVisibility: createAppVisibility(),
    archiveFiles: createArchiveFiles(),
    links: createLinks()
  };
}
