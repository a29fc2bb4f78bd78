import { Directory, File, Paths } from "expo-file-system";

/**
 * Opens a directory of JPEG files. Callers store names, never URIs: the app's directories move when
 * iOS updates the app.
 */
export function openPhotoDirectory(...pathSegments) {
  const directory = new Directory(...pathSegments);
  const getFile = (name) => new File(directory, `${name}.jpg`);
  const createDirectory = () => directory.create({ intermediates: true, idempotent: true });

  function deleteIfExists(fileOrDirectory) {
    if (fileOrDirectory.exists) fileOrDirectory.delete();
  }

  return {
    /** Moves the file at sourceUri into the directory. */
    async storePhoto(sourceUri, name) {
      createDirectory();
      await new File(sourceUri).move(getFile(name), { overwrite: true });
    },

    /** Writes under a temporary name first, so that a full disk leaves no truncated photo. */
    async writePhoto(bytes, name) {
      createDirectory();
      const temporaryFile = new File(directory, `${name}.partial`);
      temporaryFile.write(bytes);
      await temporaryFile.move(getFile(name), { overwrite: true });
    },

    getPhotoUri(name) {
      const file = getFile(name);
      return file.exists ? file.uri : null;
    },

    readPhoto: (name) => getFile(name).bytes(),
    deletePhoto: async (name) => deleteIfExists(getFile(name)),
    deleteAll: async () => deleteIfExists(directory)
  };
}

/** Durable storage, one directory per account, for photos that the server does not hold yet. */
export function createPhotoFiles() {
  return { openDirectory: async (userId) => openPhotoDirectory(Paths.document, "photos", userId) };
}
