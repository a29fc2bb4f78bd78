import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { MAX_PHOTO_EDGE_PIXELS } from "../constants/limits";
import { InvalidPhotoError } from "../utils/captureErrors";
import { isTruncatedJpeg } from "../utils/jpeg";

const JPEG_QUALITY = 0.82;
// Decoding takes 4 bytes a pixel. This admits 108-megapixel cameras.
const MAX_SOURCE_PIXEL_COUNT = 120_000_000;

const deviceTemporaryFiles = {
  readBytes: (uri) => new File(uri).bytes(),
  deleteFile: (uri) => new File(uri).delete()
};

async function renderImage(context) {
  try {
    return await context.renderAsync();
  } catch (cause) {
    throw new InvalidPhotoError("unreadable", "The image cannot be decoded", { cause });
  } finally {
    context.release();
  }
}

// The size is measured after decoding, when the EXIF orientation has been applied.
async function renderUprightImage(uri) {
  const image = await renderImage(ImageManipulator.manipulate(uri));
  if (Math.max(image.width, image.height) <= MAX_PHOTO_EDGE_PIXELS) return image;
  const size =
    image.width >= image.height
      ? { width: MAX_PHOTO_EDGE_PIXELS }
      : { height: MAX_PHOTO_EDGE_PIXELS };
  try {
    return await renderImage(ImageManipulator.manipulate(image).resize(size));
  } finally {
    image.release();
  }
}

async function saveJpeg(image) {
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    image.release();
  }
}

export function createPhotoProcessor(temporaryFiles = deviceTemporaryFiles) {
  async function validateSource({ uri, width, height }) {
    if (width * height > MAX_SOURCE_PIXEL_COUNT) {
      const message = `width=${width} and height=${height} exceed ${MAX_SOURCE_PIXEL_COUNT} pixels`;
      throw new InvalidPhotoError("tooLarge", message);
    }
    if (isTruncatedJpeg(await temporaryFiles.readBytes(uri))) {
      throw new InvalidPhotoError("unreadable", "The JPEG has no end-of-image marker");
    }
  }

  return {
    /**
     * Re-encodes a picked photo as an upright JPEG without metadata in the cache directory, and
     * deletes the picker's copy, which may hold GPS data.
     *
     * @returns {Promise<{uri: string, width: number, height: number, bytes: number}>}
     * @throws {InvalidPhotoError} The source is unusable. Any other error is a storage failure.
     */
    async processPhoto(pickedPhoto) {
      await validateSource(pickedPhoto);
      const { uri, width, height } = await saveJpeg(await renderUprightImage(pickedPhoto.uri));
      const output = await temporaryFiles.readBytes(uri);
      // On a full disk Android's encoder leaves a partial file and reports no error.
      if (isTruncatedJpeg(output)) {
        temporaryFiles.deleteFile(uri);
        throw new Error(`The encoded JPEG is incomplete at byteCount=${output.length}`);
      }
      temporaryFiles.deleteFile(pickedPhoto.uri);
      return { uri, width, height, bytes: output.length };
    }
  };
}
