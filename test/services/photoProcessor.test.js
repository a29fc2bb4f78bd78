import { ImageManipulator } from "expo-image-manipulator";

import { createPhotoProcessor } from "../../services/photoProcessor";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" }
}));

const SOURCE_URI = "file:///cache/source";
const OUTPUT_URI = "file:///cache/output.jpeg";
const HEADER_WITH_THUMBNAIL = [0xff, 0xd8, 0xff, 0xe1, 0, 6, 0xff, 0xd8, 0xff, 0xd9];
const TRUNCATED_JPEG = [...HEADER_WITH_THUMBNAIL, 0xff, 0xda, 0, 2, 1, 0xff, 0, 2];
const JPEG = [...TRUNCATED_JPEG, 0xff, 0xd9];

function buildImage({ width, height }) {
  return {
    width,
    height,
    release: () => {},
    saveAsync: async ({ format }) => ({ uri: `file:///cache/output.${format}`, width, height })
  };
}

function buildContext(size) {
  return {
    release: () => {},
    renderAsync: async () => {
      if (!size) throw new Error("Could not load the image");
      return buildImage(size);
    },
    resize: ({ width, height }) => {
      const scale = width ? width / size.width : height / size.height;
      return buildContext({
        width: Math.round(size.width * scale),
        height: Math.round(size.height * scale)
      });
    }
  };
}

function buildProcessor({
  uprightSize = { width: 800, height: 600 },
  source = JPEG,
  output = JPEG
}) {
  ImageManipulator.manipulate.mockImplementation(() => buildContext(uprightSize));
  const files = new Map([
    [SOURCE_URI, source],
    [OUTPUT_URI, output]
  ]);
  const processor = createPhotoProcessor({
    readBytes: async (uri) => Uint8Array.from(files.get(uri)),
    deleteFile: (uri) => files.delete(uri)
  });
  const processPhoto = (size = { width: 4032, height: 3024 }) =>
    processor.processPhoto({ uri: SOURCE_URI, ...size });
  return { files, processPhoto };
}

test("turns a 4032×3024 file that displays in portrait into a 1536×2048 JPEG", async () => {
  const { processPhoto } = buildProcessor({ uprightSize: { width: 3024, height: 4032 } });

  expect(await processPhoto()).toEqual({
    uri: OUTPUT_URI,
    width: 1536,
    height: 2048,
    bytes: JPEG.length
  });
});

test("does not enlarge a small photo", async () => {
  const { processPhoto } = buildProcessor({ uprightSize: { width: 420, height: 280 } });

  expect(await processPhoto()).toMatchObject({ width: 420, height: 280 });
});

test("deletes the picker's copy of the original", async () => {
  const { files, processPhoto } = buildProcessor({});

  await processPhoto();

  expect([...files.keys()]).toEqual([OUTPUT_URI]);
});

test.each([
  ["a PNG", [0x89, 0x50, 0x4e, 0x47]],
  ["a motion photo with video after the image", [...JPEG, 0, 0, 0, 0x18, 0xff]]
])("converts %s", async (_description, source) => {
  expect(await buildProcessor({ source }).processPhoto()).toMatchObject({ uri: OUTPUT_URI });
});

test.each([
  ["a truncated JPEG whose thumbnail is complete", { source: TRUNCATED_JPEG }],
  ["a file that cannot be decoded", { uprightSize: null }]
])("rejects %s as unreadable", async (_description, options) => {
  await expect(buildProcessor(options).processPhoto()).rejects.toMatchObject({
    reason: "unreadable"
  });
});

test("rejects an image that is too large to decode", async () => {
  const result = buildProcessor({}).processPhoto({ width: 20000, height: 20000 });

  await expect(result).rejects.toMatchObject({ reason: "tooLarge" });
});

test("removes an output that a full disk cut short", async () => {
  const { files, processPhoto } = buildProcessor({ output: TRUNCATED_JPEG });

  await expect(processPhoto()).rejects.toThrow("incomplete");

  expect(files.has(OUTPUT_URI)).toBe(false);
});
