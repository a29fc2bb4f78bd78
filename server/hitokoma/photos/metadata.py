"""Removes metadata from a JPEG without re-encoding it.

A location can be in EXIF, XMP, IPTC, a vendor's segment or a file appended to the image, so
only the segments that affect decoding are kept.
"""

import re

# Any marker but those without a length: a stuffed zero, TEM, RST0-RST7, SOI and padding.
_MARKER = re.compile(rb"\xff[^\x00\x01\xd0-\xd8\xff]")
_END_OF_IMAGE = b"\xff\xd9"
_APPLICATION_OR_COMMENT_SEGMENT = re.compile(rb"\xff[\xe0-\xef\xfe]")
_COLOR_SEGMENT = re.compile(rb"\xff(\xe0..JFIF|\xe2..ICC_PROFILE|\xee..Adobe)", re.DOTALL)


def strip_metadata(jpeg: bytes) -> bytes:
    kept_parts = []
    part_start = segment_end = 0
    while (marker := _MARKER.search(jpeg, segment_end)) and marker[0] != _END_OF_IMAGE:
        segment_end = marker.end() + int.from_bytes(jpeg[marker.end() : marker.end() + 2])
        segment = jpeg[marker.start() : segment_end]
        if _APPLICATION_OR_COMMENT_SEGMENT.match(segment) and not _COLOR_SEGMENT.match(segment):
            kept_parts.append(jpeg[part_start : marker.start()])
            part_start = segment_end
    kept_parts.append(jpeg[part_start : marker.end() if marker else len(jpeg)])
    return b"".join(kept_parts)
