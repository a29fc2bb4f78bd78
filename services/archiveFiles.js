import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { trackSystemScreen } from "./systemScreen";

// Android document providers report a ZIP made on Windows with the second type.
const ZIP_MIME_TYPES = ["application/zip", "application/x-zip-compressed"];

function getExportDirectory() {
  return new Directory(Paths.cache, "export");
}

async function copyToPickedDirectory(archive) {
  try {
    const destination = await trackSystemScreen(() => Directory.pickDirectoryAsync());
    await archive.copy(destination, { overwrite: true });
    return "saved";
  } catch (error) {
    if (error.code === "ERR_PICKER_CANCELLED") return "dismissed";
    throw error;
  }
}

export function createArchiveFiles() {
  return {
    /**
     * Writes the ReadableStream byteStream to a temporary file, chunk by chunk, and returns the
     * file. onProgress receives the number of bytes written so far.
     */
    async writeArchive(byteStream, fileName, onProgress) {
      const archive = new File(getExportDirectory(), fileName);
      archive.create({ intermediates: true, overwrite: true });
      const fileHandle = archive.open();
      let byteCount = 0;
      try {
        await byteStream.pipeTo(
          new WritableStream({
            write(chunk) {
              fileHandle.writeBytes(chunk);
              byteCount += chunk.byteLength;
              onProgress(byteCount);
            }
          })
        );
      } finally {
        fileHandle.close();
      }
      return archive;
    },

    getAvailableByteCount: () => Paths.availableDiskSpace,

    /**
     * Opens the system's save dialog: the directory picker on Android, and on iOS the share sheet
     * with "Save to Files", which does not report what the user chose.
     *
     * @returns {Promise<"saved" | "dismissed">}
     */
    async saveArchive(archive) {
      if (Platform.OS === "android") return copyToPickedDirectory(archive);
      await trackSystemScreen(() => shareAsync(archive.uri));
      return "dismissed";
    },

    /** Deletes every file from writeArchive. They are not encrypted. */
    deleteTemporaryArchives() {
      const exportDirectory = getExportDirectory();
      if (exportDirectory.exists) exportDirectory.delete();
    },

    /** Resolves to the picked file, which has name and size, or to null when cancelled. */
    async pickArchive() {
      const { result } = await trackSystemScreen(() =>
        File.pickFileAsync({ mimeTypes: ZIP_MIME_TYPES })
      );
      return result;
    },

    /**
     * POSTs the picked archive from disk. onProgress receives the number of bytes sent so far.
     *
     * @returns {Promise<{ status: number, body: string }>} Also for a status other than 2xx.
     */
    async uploadArchive(archive, { url, headers, signal, onProgress }) {
      try {
        return await archive.upload(url, {
          httpMethod: "POST",
          headers,
          signal,
          // An iOS background session waits for days instead of reporting a lost connection.
          sessionType: "foreground",
          onProgress: ({ bytesSent }) => onProgress(bytesSent)
        });
      } finally {
        // The iOS picker returns an unencrypted copy. Android's returns the user's own file.
        if (Platform.OS === "ios" && archive.exists) archive.delete();
      }
    }
  };
}
