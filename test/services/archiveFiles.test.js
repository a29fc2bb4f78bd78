import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { createArchiveFiles } from "../../services/archiveFiles";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const archiveFiles = createArchiveFiles();

function writeArchive(onProgress = jest.fn()) {
  const byteStream = new ReadableStream({
    start(controller) {
      controller.enqueue(Uint8Array.of(80, 75));
      controller.enqueue(Uint8Array.of(3, 4, 5));
      controller.close();
    }
  });
  return archiveFiles.writeArchive(byteStream, "hitokoma.zip", onProgress);
}

test("writes every chunk to the file in order", async () => {
  const archive = await writeArchive();

  expect([...(await archive.bytes())]).toEqual([80, 75, 3, 4, 5]);
});

test("reports the written byte count after each chunk", async () => {
  const onProgress = jest.fn();

  await writeArchive(onProgress);

  expect(onProgress.mock.calls).toEqual([[2], [5]]);
});

test("rejects when the download is interrupted", async () => {
  const byteStream = new ReadableStream({
    pull: (controller) => controller.error(new Error("Connection lost"))
  });

  await expect(archiveFiles.writeArchive(byteStream, "hitokoma.zip", jest.fn())).rejects.toThrow(
    "Connection lost"
  );
});

test("deletes the unencrypted temporary file", async () => {
  const archive = await writeArchive();

  archiveFiles.deleteTemporaryArchives();

  expect(archive.exists).toBe(false);
});

test("deletes the uploaded file only on iOS, where it is the picker's copy", async () => {
  const archive = await writeArchive();
  jest.spyOn(archive, "upload").mockResolvedValue({ status: 200, body: "{}" });

  await archiveFiles.uploadArchive(archive, {});

  expect(archive.exists).toBe(Platform.select({ android: true, ios: false }));
});

if (Platform.OS === "ios") {
  test("saves through the share sheet", async () => {
    const archive = await writeArchive();

    await archiveFiles.saveArchive(archive);

    expect(shareAsync).toHaveBeenCalledWith(archive.uri);
  });
} else {
  test("saves a copy in the picked directory", async () => {
    const destination = new Directory(Paths.document, "backups");
    destination.create();
    jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(destination);

    await archiveFiles.saveArchive(await writeArchive());

    expect(new File(destination, "hitokoma.zip").size).toBe(5);
  });

  test("treats a cancelled directory picker as a dismissal", async () => {
    jest.spyOn(Directory, "pickDirectoryAsync").mockRejectedValue({ code: "ERR_PICKER_CANCELLED" });

    expect(await archiveFiles.saveArchive(await writeArchive())).toBe("dismissed");
  });
}
