from contextlib import suppress
from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image

from hitokoma.photos.errors import InvalidPhotoError
from hitokoma.photos.images import process_jpeg
from tests.support.factories import build_jpeg

LOCATION = b"35.2996N139.4805E"


def build_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: LOCATION.decode()}
    return exif


def open_image(jpeg):
    return Image.open(BytesIO(jpeg))


@pytest.mark.parametrize(
    "save_options",
    [{}, {"progressive": True}, {"restart_marker_rows": 1}, {"icc_profile": b"\xff\xe1profile"}],
)
def test_jpeg_without_metadata_is_stored_byte_for_byte(save_options):
    jpeg = build_jpeg(640, 480, **save_options)

    assert process_jpeg(jpeg).jpeg == jpeg


@pytest.mark.parametrize(
    "jpeg",
    [
        build_jpeg(exif=build_exif()),
        build_jpeg(exif=build_exif(orientation=6), comment=LOCATION),
        build_jpeg(xmp=LOCATION),
        build_jpeg(comment=LOCATION),
        build_jpeg() + build_jpeg(exif=build_exif()),
    ],
    ids=["exif", "rotated", "xmp", "comment", "appended_image"],
)
def test_location_is_removed_from_the_photo_and_its_thumbnail(jpeg):
    image = process_jpeg(jpeg)

    assert LOCATION in jpeg
    assert LOCATION not in image.jpeg + image.thumbnail_jpeg


def test_removing_metadata_does_not_re_encode():
    assert process_jpeg(build_jpeg(exif=build_exif())).jpeg == build_jpeg()


def test_rotated_photo_is_stored_upright():
    image = process_jpeg(build_jpeg(64, 48, exif=build_exif(orientation=6)))

    assert (image.width, image.height) == (48, 64)
    assert open_image(image.jpeg).size == open_image(image.thumbnail_jpeg).size == (48, 64)


@pytest.mark.parametrize(
    ("size", "orientation", "expected_size"),
    [
        ((2048, 1536), 1, (1024, 768)),
        ((2048, 1536), 6, (768, 1024)),
        ((2048, 1365), 1, (1024, 683)),
        ((1152, 2048), 1, (680, 1209)),
        ((2048, 400), 1, (2048, 400)),
        ((1, 1), 1, (1, 1)),
    ],
)
def test_thumbnail_covers_a_card_without_enlarging(size, orientation, expected_size):
    jpeg = build_jpeg(*size, exif=build_exif(orientation))

    assert open_image(process_jpeg(jpeg).thumbnail_jpeg).size == expected_size


@pytest.mark.filterwarnings("ignore:::PIL")
@given(
    st.sampled_from([1, 6]), st.dictionaries(st.integers(0, 800), st.integers(0, 255), max_size=3)
)
def test_corrupted_jpeg_is_refused_or_stored_decodable(orientation, corrupted_bytes):
    jpeg = bytearray(build_jpeg(exif=build_exif(orientation)))
    for index, value in corrupted_bytes.items():
        jpeg[index] = value

    with suppress(InvalidPhotoError):
        image = process_jpeg(bytes(jpeg))
        assert open_image(image.jpeg).copy().size == (image.width, image.height)
