import { PermissionDeniedError } from "../../utils/captureErrors";

let pickedPhotoCount = 0;

export function buildPickedPhoto({ localDateTime, utcOffsetMinutes = null, ...overrides } = {}) {
  pickedPhotoCount += 1;
  return {
    uri: `file:///cache/picked-${pickedPhotoCount}.jpg`,
    width: 1200,
    height: 900,
    captureTime: localDateTime ? { localDateTime, utcOffsetMinutes } : null,
    coordinates: null,
    ...overrides
  };
}

/** Tests assign `selection`, `pendingPhotos` and `deniedPermissions`. */
export function createFakePhotoPicker() {
  async function getSelection(permission) {
    if (picker.deniedPermissions.includes(permission)) throw new PermissionDeniedError(permission);
    return picker.selection;
  }

  const picker = {
    selection: [],
    pendingPhotos: [],
    deniedPermissions: [],
    pickLibraryPhotos: () => getSelection("library"),
    takePhoto: () => getSelection("camera"),
    getPendingPhotos: async () => picker.pendingPhotos.splice(0),
    findCoordinates: async (pickedPhoto) => pickedPhoto.coordinates
  };
  return picker;
}
