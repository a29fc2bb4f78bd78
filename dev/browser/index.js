import { createBrowserArchiveFiles } from "./archiveFiles";
import { createBrowserBilling } from "./billing";
import DateTimePicker from "./DateTimePicker";
import { createBrowserDeviceAuthentication } from "./deviceAuthentication";
import { createBrowserGeocoder } from "./geocoder";
import { createBrowserKeyValueStore } from "./keyValueStore";
import { createBrowserLinks } from "./links";
import { createBrowserPhotoFiles } from "./photoFiles";
import { createBrowserPhotoPicker } from "./photoPicker";
import { createBrowserPhotoProcessor } from "./photoProcessor";
import { createBrowserReminders } from "./reminders";
import { createBrowserSecureStore } from "./secureStore";

/** Stand-ins for the device adapters that do not work in a browser. */
export function createBrowserServices() {
  return {
    keyValueStore: createBrowserKeyValueStore(),
    secureStore: createBrowserSecureStore(),
    photoFiles: createBrowserPhotoFiles("hitokoma-photo-files"),
    imageCache: createBrowserPhotoFiles("hitokoma-image-cache"),
    photoPicker: createBrowserPhotoPicker(),
    photoProcessor: createBrowserPhotoProcessor(),
    geocoder: createBrowserGeocoder(),
    DateTimePicker,
    billing: createBrowserBilling(),
    reminders: createBrowserReminders(),
    deviceAuthentication: createBrowserDeviceAuthentication(),
    archiveFiles: createBrowserArchiveFiles(),
    links: createBrowserLinks()
  };
}
