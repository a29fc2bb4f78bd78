export const PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xda, 0, 2, 0xff, 0xd9);

/**
 * Serves as both the photo files and the image cache, which share one map of URIs to bytes.
 * A source URI that is not in files counts as a temporary file with PHOTO_BYTES.
 */
export function createFakePhotoFiles(rootUri, files) {
  async function openDirectory(userId) {
    const directoryUri = `${rootUri}/${userId}/`;
    const getUri = (name) => `${directoryUri}${name}.jpg`;
    return {
      getPhotoUri: (name) => (files.has(getUri(name)) ? getUri(name) : null),
      async storePhoto(sourceUri, name) {
        await photoFiles.writeFile(getUri(name), files.get(sourceUri) ?? PHOTO_BYTES);
        files.delete(sourceUri);
      },
      writePhoto: (bytes, name) => photoFiles.writeFile(getUri(name), bytes),
      async readPhoto(name) {
        if (!files.has(getUri(name))) throw new Error(`No file at uri=${getUri(name)}`);
        return files.get(getUri(name));
      },
      deletePhoto: (name) => photoFiles.deleteFile(getUri(name)),
      async deleteAll() {
        const uris = [...files.keys()].filter((uri) => uri.startsWith(directoryUri));
        await Promise.all(uris.map(photoFiles.deleteFile));
      }
    };
  }

  // Tests replace writeFile to simulate a full disk.
  const photoFiles = {
    files,
    openDirectory,
    async writeFile(uri, bytes) {
      files.set(uri, bytes);
    },
    async deleteFile(uri) {
      files.delete(uri);
    }
  };
  return photoFiles;
}
