"""The parsers either return the right value or raise a DomainError, whatever the input."""

import json
from contextlib import suppress
from io import BytesIO
from uuid import UUID

from hypothesis import given
from hypothesis import strategies as st

from hitokoma.archives.manifest import parse_manifest, stream_manifest
from hitokoma.archives.reader import ArchiveReader
from hitokoma.errors import DomainError
from tests.support.archives import build_zip
from tests.support.clock import NOW

VALID_ENTRY = {
    "id": str(UUID(int=1)),
    "note": "海でかき氷",
    "occurredAt": "2026-08-15T05:30:00.000Z",
    "utcOffsetMinutes": 540,
    "placeName": None,
    "tags": [],
    "tagSource": "ai",
    "isFavorite": False,
    "createdAt": "2026-08-15T05:30:00.000Z",
    "photos": [],
}
EMPTY_MANIFEST = b"".join(stream_manifest([], NOW))
VALID_ZIP = build_zip({"entries.json": EMPTY_MANIFEST})

json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(st.characters()),
    lambda values: st.lists(values) | st.dictionaries(st.sampled_from(["id", "path"]), values),
    max_leaves=4,
)


def parse_entries(manifest):
    return list(parse_manifest(BytesIO(manifest), NOW))


@given(st.dictionaries(st.integers(0, len(VALID_ZIP) - 1), st.integers(0, 255), max_size=3))
def test_corrupted_zip_is_refused_or_read_correctly(corrupted_bytes):
    content = bytes(corrupted_bytes.get(index, byte) for index, byte in enumerate(VALID_ZIP))

    with suppress(DomainError):
        archive = ArchiveReader(BytesIO(content))
        assert archive.read_file("entries.json", max_bytes=1000) == EMPTY_MANIFEST


@given(st.sampled_from(list(VALID_ENTRY)), json_values)
def test_entry_with_any_value_is_refused_or_importable_after_an_export(key, value):
    manifest = json.dumps({"version": 1, "entries": [VALID_ENTRY | {key: value}]}).encode()
    entries = []

    with suppress(DomainError):
        entries = parse_entries(manifest)

    assert parse_entries(b"".join(stream_manifest(entries, NOW))) == entries
