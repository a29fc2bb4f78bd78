import * as MediaLibrary from "expo-media-library/legacy";
import { Platform } from "react-native";

import { createPhotoPicker } from "../../services/photoPicker";

jest.mock("expo-media-library/legacy", () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getAssetsAsync: jest.fn(),
  getAssetInfoAsync: jest.fn()
}));

const ENOSHIMA = { latitude: 35.3, longitude: 139.48 };
const REDACTED_EXIF = { DateTimeOriginal: "2026:08:15 19:30:00", GPSLatitude: 0, GPSLongitude: 0 };

function buildImagePicker({ asset = {}, granted = true, ...overrides } = {}) {
  const result = { canceled: false, assets: [{ uri: "file:///cache/a.jpg", ...asset }] };
  return {
    requestCameraPermissionsAsync: async () => ({ granted }),
    requestMediaLibraryPermissionsAsync: async () => ({ granted }),
    launchCameraAsync: async () => result,
    launchImageLibraryAsync: jest.fn(async () => result),
    getPendingResultAsync: async () => result,
    ...overrides
  };
}

async function pickPhoto(asset) {
  const [photo] = await createPhotoPicker(buildImagePicker({ asset })).pickLibraryPhotos(1);
  return photo;
}

async function findCoordinates(asset) {
  return createPhotoPicker(buildImagePicker()).findCoordinates(await pickPhoto(asset));
}

beforeEach(() => {
  jest.clearAllMocks();
  MediaLibrary.getPermissionsAsync.mockResolvedValue({ status: "granted", granted: true });
  MediaLibrary.getAssetsAsync.mockResolvedValue({
    assets: [
      { id: "4", filename: "PXL_1.jpg" },
      { id: "42", filename: "PXL_2.jpg" }
    ]
  });
  MediaLibrary.getAssetInfoAsync.mockImplementation(async (id) => ({
    location: id === "42" ? ENOSHIMA : null
  }));
});

test.each([
  ["iOS unsigned degrees", { GPSLatitude: 22.95, GPSLongitude: 43.21 }],
  ["Android signed degrees", { GPSLatitude: -22.95, GPSLongitude: -43.21 }]
])("reads a south-west position from %s", async (_shape, degrees) => {
  const photo = await pickPhoto({
    exif: { ...degrees, GPSLatitudeRef: "S", GPSLongitudeRef: "W" }
  });

  expect(photo.coordinates).toEqual({ latitude: -22.95, longitude: -43.21 });
});

test.each([
  ["no EXIF", null],
  ["no GPS tags", {}],
  ["the position 0,0", REDACTED_EXIF],
  ["a latitude alone", { GPSLatitude: 35.3 }]
])("reports no coordinates for %s", async (_description, exif) => {
  expect((await pickPhoto({ exif })).coordinates).toBeNull();
});

test.each([
  ["iOS, with an offset", { OffsetTimeOriginal: "-03:30" }, -210],
  ["Android, without an offset", {}, null]
])("reads the capture time on %s", async (_shape, tags, utcOffsetMinutes) => {
  const photo = await pickPhoto({ exif: { DateTimeOriginal: "2026:08:15 19:30:00", ...tags } });

  expect(photo.captureTime).toEqual({ localDateTime: "2026-08-15T19:30:00", utcOffsetMinutes });
});

test.each(["0000:00:00 00:00:00", "    :  :     :  :  ", "2026:02:30 10:00:00"])(
  "reports no capture time for DateTimeOriginal=%j",
  async (DateTimeOriginal) => {
    expect((await pickPhoto({ exif: { DateTimeOriginal } })).captureTime).toBeNull();
  }
);

test("limits the selection to the free slots", async () => {
  const imagePicker = buildImagePicker();

  await createPhotoPicker(imagePicker).pickLibraryPhotos(3);

  expect(imagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3, exif: true })
  );
});

test("rejects a selection limit of 0, which the picker treats as unlimited", async () => {
  await expect(createPhotoPicker(buildImagePicker()).pickLibraryPhotos(0)).rejects.toThrow(
    RangeError
  );
});

test("returns no photos when the user cancels", async () => {
  const launchCameraAsync = async () => ({ canceled: true, assets: null });

  expect(await createPhotoPicker(buildImagePicker({ launchCameraAsync })).takePhoto()).toEqual([]);
});

test.each([
  ["camera", (picker) => picker.takePhoto()],
  ["library", (picker) => picker.pickLibraryPhotos(1)]
])("names the denied %s permission", async (permission, openPicker) => {
  const picker = createPhotoPicker(buildImagePicker({ granted: false }));

  await expect(openPicker(picker)).rejects.toMatchObject({ permission });
});

test("recovers the photo taken while the activity was destroyed", async () => {
  const photos = await createPhotoPicker(buildImagePicker()).getPendingPhotos();

  expect(photos).toMatchObject([{ uri: "file:///cache/a.jpg" }]);
});

test.each([null, { code: "ERR_FAILED", message: "Failed" }])(
  "recovers nothing from the pending result %j",
  async (result) => {
    const picker = createPhotoPicker(
      buildImagePicker({ getPendingResultAsync: async () => result })
    );

    expect(await picker.getPendingPhotos()).toEqual([]);
  }
);

test.each([
  ["its original name", { fileName: "PXL_2.jpg" }],
  ["its MediaStore id as the name", { fileName: "42.jpg" }],
  ["its asset id", { assetId: "42" }]
])("looks up a redacted position by %s on Android only", async (_key, asset) => {
  const coordinates = await findCoordinates({ ...asset, exif: REDACTED_EXIF });

  expect(coordinates).toEqual(Platform.select({ android: ENOSHIMA, ios: null }));
});

test("finds no position for a photo that is not in the media library", async () => {
  expect(await findCoordinates({ fileName: "cloud.jpg", exif: REDACTED_EXIF })).toBeNull();
});

test("does not ask again for media-library access after a refusal", async () => {
  MediaLibrary.getPermissionsAsync.mockResolvedValue({ status: "denied", granted: false });

  await findCoordinates({ fileName: "42.jpg", exif: REDACTED_EXIF });

  expect(MediaLibrary.requestPermissionsAsync).not.toHaveBeenCalled();
});
