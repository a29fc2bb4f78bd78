"""Validates a JPEG and derives the two files that are stored for it."""

from dataclasses import dataclass
from io import BytesIO

from PIL import ExifTags, Image, UnidentifiedImageError

from hitokoma.photos.errors import InvalidPhotoError
from hitokoma.photos.metadata import strip_metadata

MAX_PHOTO_BYTES = 8 * 1024 * 1024
MAX_LONG_EDGE = 2048
# Covers a 340 pt wide timeline card at two pixels per point.
MIN_THUMBNAIL_WIDTH = 680
MIN_THUMBNAIL_HEIGHT = 460
# The JPEG decoder produces half size directly, which is faster than any resizing.
MIN_THUMBNAIL_SCALE = 0.5
THUMBNAIL_QUALITY = 75
ROTATED_PHOTO_QUALITY = 90
# ImageOps.exif_transpose is not used because it fails on damage in unrelated EXIF tags.
TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


@dataclass(frozen=True)
class ProcessedImage:
    """An upright photo and its thumbnail, both without metadata."""

    jpeg: bytes
    thumbnail_jpeg: bytes
    width: int
    height: int


def process_jpeg(jpeg: bytes) -> ProcessedImage:
    """Decode all of jpeg. Its image data is re-encoded only if it has to be rotated.

    :raises InvalidPhotoError: jpeg is not a complete JPEG within the size limits.
    """
    try:
        stored_jpeg = strip_metadata(_apply_orientation(jpeg))
        image = _open_jpeg(stored_jpeg)
        width, height = image.size
        return ProcessedImage(stored_jpeg, _create_thumbnail(image), width, height)
    except UnidentifiedImageError as error:
        raise InvalidPhotoError("The photo is not a JPEG file") from error
    except (IndexError, OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise InvalidPhotoError(f"The photo cannot be decoded: {error}") from error


def check_dimensions(width: int, height: int) -> None:
    if max(width, height) > MAX_LONG_EDGE:
        raise InvalidPhotoError(
            f"The photo is {width}x{height} px; the limit for the long edge is {MAX_LONG_EDGE} px"
        )


def _open_jpeg(jpeg: bytes) -> Image.Image:
    image = Image.open(BytesIO(jpeg), formats=["JPEG"])
    check_dimensions(*image.size)
    return image


def _apply_orientation(jpeg: bytes) -> bytes:
    image = _open_jpeg(jpeg)
    orientation = image.getexif().get(ExifTags.Base.Orientation)
    if orientation not in TRANSPOSITIONS_BY_ORIENTATION:
        return jpeg
    upright_image = image.transpose(TRANSPOSITIONS_BY_ORIENTATION[orientation])
    return _encode_jpeg(upright_image, ROTATED_PHOTO_QUALITY)


def _create_thumbnail(image: Image.Image) -> bytes:
    covering_scale = max(MIN_THUMBNAIL_WIDTH / image.width, MIN_THUMBNAIL_HEIGHT / image.height)
    scale = min(max(covering_scale, MIN_THUMBNAIL_SCALE), 1)
    size = (round(image.width * scale), round(image.height * scale))
    if scale == MIN_THUMBNAIL_SCALE:
        image.draft(None, (image.width // 2, image.height // 2))
    else:
        image = image.resize(size, Image.Resampling.HAMMING)
    return _encode_jpeg(image, THUMBNAIL_QUALITY)


def _encode_jpeg(image: Image.Image, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality, icc_profile=image.info.get("icc_profile"))
    return output.getvalue()
