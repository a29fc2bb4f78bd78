const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;

// Segments are skipped by their length because an EXIF thumbnail has its own end marker.
function findScanOffset(bytes) {
  let offset = 2;
  while (bytes[offset] === MARKER_PREFIX && bytes[offset + 1] !== START_OF_SCAN) {
    const isFillByte = bytes[offset + 1] === MARKER_PREFIX;
    offset += isFillByte ? 1 : 2 + ((bytes[offset + 2] << 8) | bytes[offset + 3]);
  }
  return offset;
}

/**
 * Reports whether `bytes` are the start of a JPEG that stops before the end-of-image marker.
 * Platform decoders accept such a file and fill the missing rows with gray.
 */
export function isTruncatedJpeg(bytes) {
  if (bytes.length < 2) return true;
  if (bytes[0] !== MARKER_PREFIX || bytes[1] !== START_OF_IMAGE) return false;
  let offset = bytes.indexOf(MARKER_PREFIX, findScanOffset(bytes));
  while (offset !== -1 && bytes[offset + 1] !== END_OF_IMAGE) {
    offset = bytes.indexOf(MARKER_PREFIX, offset + 1);
  }
  return offset === -1;
}
