import { Directory, File, Paths } from "expo-file-system";

import { openPhotoDirectory } from "../../services/photoFiles";
import { PHOTO_BYTES } from "../fakes/photoFiles";
import { buildEntry, buildPhoto } from "../support/factories";
import { startSync } from "../support/startSync";

function createTemporaryPhoto() {
  const file = new File(Paths.cache, "processed.jpg");
  file.write(PHOTO_BYTES);
  return file.uri;
}

test("storePhoto moves the temporary file into the directory", async () => {
  const directory = openPhotoDirectory(Paths.document, "stored");
  const temporaryUri = createTemporaryPhoto();

  await directory.storePhoto(temporaryUri, "photo");

  expect([...(await directory.readPhoto("photo"))]).toEqual([...PHOTO_BYTES]);
  expect(new File(temporaryUri).exists).toBe(false);
});

test("a full disk leaves no truncated photo", async () => {
  const directory = openPhotoDirectory(Paths.cache, "full");
  const writeFile = File.prototype.write;
  jest.spyOn(File.prototype, "write").mockImplementation(function writePartially(bytes) {
    writeFile.call(this, bytes.slice(0, 2));
    throw new Error("No space left on device");
  });

  await expect(directory.writePhoto(PHOTO_BYTES, "photo")).rejects.toThrow("No space left");

  expect(directory.getPhotoUri("photo")).toBeNull();
});

test("a photo saved offline is shown and uploaded after the document directory moves", async () => {
  let documentDirectory = new Directory(Paths.document, "before-update");
  const photoFiles = { openDirectory: async () => openPhotoDirectory(documentDirectory) };
  const phone = await startSync({ isConnected: false, services: { photoFiles } });
  const photo = buildPhoto();
  await phone.getDiary().photoStorage.storePhoto(createTemporaryPhoto(), photo.id);
  await phone.getDiary().entryStore.saveEntry(buildEntry({ photoIds: [photo.id] }), [photo]);
  const [storedFile] = documentDirectory.list();
  documentDirectory = new Directory(Paths.document, "after-update");
  documentDirectory.create();
  await storedFile.move(documentDirectory);

  await phone.relaunchApp();
  const shownUri = phone.getDiary().photoStorage.getPhotoUri(photo.id);
  await phone.setConnected(true);

  expect(shownUri).toContain("after-update");
  expect(phone.api.account.photoCount).toBe(1);
});
