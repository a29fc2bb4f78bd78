import { buildSession } from "../support/factories";
import { API_BASE_URL, createFakeApi } from "./api";
import { createFakeAppVisibility } from "./appVisibility";
import { createFakeArchiveFiles } from "./archiveFiles";
import { createFakeBilling } from "./billing";
import DateTimePicker from "./DateTimePicker";
import { createFakeDeviceAuthentication } from "./deviceAuthentication";
import { createFakeGeocoder } from "./geocoder";
import { createFakeHaptics } from "./haptics";
import { createFakeLinks } from "./links";
import { createFakeNetwork } from "./network";
import { createFakePhotoPicker } from "./photoPicker";
import { createFakePhotoProcessor } from "./photoProcessor";
import { createFakeReminders } from "./reminders";
import { createFakeSyncServices } from "./syncServices";

/** Builds a fake for each service of createDeviceServices. Requests reach api while connected. */
export function createFakeServices({ api = createFakeApi(), isConnected = true } = {}) {
  const network = createFakeNetwork(isConnected);

  async function fetch(request) {
    if (!network.isConnected) throw new TypeError("Network request failed");
    return api.fetch(request);
  }

  return {
    ...createFakeSyncServices({ apiBaseUrl: API_BASE_URL, fetch }),
    network,
    signInMethods: [
      { label: "サインインしてはじめる", requestSession: jest.fn(async () => buildSession()) }
    ],
    haptics: createFakeHaptics(),
    photoPicker: createFakePhotoPicker(),
    photoProcessor: createFakePhotoProcessor(),
    geocoder: createFakeGeocoder(),
    DateTimePicker,
    billing: createFakeBilling(),
    reminders: createFakeReminders(),
    deviceAuthentication: createFakeDeviceAuthentication(),
    appVisibility: createFakeAppVisibility(),
    archiveFiles: createFakeArchiveFiles(),
    links: createFakeLinks()
  };
}
