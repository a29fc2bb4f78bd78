import { File, Paths } from "expo-file-system";

import { createImageCache } from "../../services/imageCache";
import { USER_ID } from "../support/factories";

jest.mock("expo-image", () => ({ Image: { clearMemoryCache: jest.fn() } }));

test.each([
  ["a cached photo", `photos/${USER_ID}/photo-full.jpg`],
  ["a picked original that was never processed", "ImagePicker/original.jpg"]
])("deleteAll deletes %s", async (_description, path) => {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  const directory = await createImageCache().openDirectory(USER_ID);

  await directory.deleteAll();

  expect(file.exists).toBe(false);
});
