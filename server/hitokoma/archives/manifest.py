"""Writes and reads entries.json, which docs/archive-format.md describes."""

import json
from codecs import BOM_UTF32
from collections.abc import Iterable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from io import TextIOWrapper
from typing import IO, Any
from uuid import UUID

import orjson
from marshmallow import ValidationError, fields, post_load

from hitokoma.archives.errors import (
    ArchiveEntriesInvalidError,
    ArchiveTooLargeError,
    ArchiveVersionUnsupportedError,
)
from hitokoma.archives.json_reader import InvalidJsonError, JsonReader
from hitokoma.archives.limits import MAX_ENTRY_COUNT
from hitokoma.entries.errors import FutureDateError
from hitokoma.entries.limits import MAX_PHOTOS_PER_ENTRY, MAX_PLACE_NAME_LENGTH, MAX_TAGS_PER_ENTRY
from hitokoma.entries.merging import EntryCopy
from hitokoma.entries.models import TagSource
from hitokoma.entries.schemas import EntryContentSchema, Tag, build_entry_copy
from hitokoma.entries.service import check_occurred_at
from hitokoma.schemas import (
    BoundedList,
    CamelCaseSchema,
    TrimmedText,
    UtcDateTime,
    describe_validation_error,
    format_utc_time,
)

MANIFEST_NAME = "entries.json"
FORMAT_VERSION = 1


@dataclass(frozen=True)
class ArchivedPhoto:
    id: UUID
    # Relative to the directory of entries.json.
    path: str
    taken_at: datetime | None


@dataclass(frozen=True, kw_only=True)
class ArchivedEntry:
    id: UUID
    content: EntryCopy
    tag_source: TagSource
    created_at: datetime
    photos: Sequence[ArchivedPhoto]


class ArchivedPhotoSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    path = fields.String(required=True)
    taken_at = UtcDateTime(load_default=None)

    @post_load
    def build_photo(self, values: dict[str, Any], **_: Any) -> ArchivedPhoto:
        return ArchivedPhoto(**values)


class ArchivedEntrySchema(EntryContentSchema):
    class Meta(EntryContentSchema.Meta):
        exclude = ("photo_ids",)

    id = fields.UUID(required=True)
    place_name = TrimmedText(load_default=None, max_length=MAX_PLACE_NAME_LENGTH)
    tags = BoundedList(Tag(), required=True, max_length=MAX_TAGS_PER_ENTRY)
    tag_source = fields.Enum(TagSource, by_value=fields.String, required=True)
    created_at = UtcDateTime(required=True)
    photos = BoundedList(
        fields.Nested(ArchivedPhotoSchema), required=True, max_length=MAX_PHOTOS_PER_ENTRY
    )

    @post_load
    def build_entry(self, values: dict[str, Any], **_: Any) -> ArchivedEntry:
        photo_ids = [photo.id for photo in values["photos"]]
        return ArchivedEntry(
            id=values["id"],
            content=build_entry_copy({**values, "photo_ids": photo_ids}),
            tag_source=values["tag_source"],
            created_at=values["created_at"],
            photos=values["photos"],
        )


def stream_manifest(entries: Iterable[ArchivedEntry], exported_at: datetime) -> Iterator[bytes]:
    """Yield indented JSON, one entry at a time."""
    manifest = {
        "version": FORMAT_VERSION,
        "exportedAt": format_utc_time(exported_at),
        "entries": [],
    }
    prefix, suffix = orjson.dumps(manifest, option=orjson.OPT_INDENT_2).split(b"[]")
    yield prefix + b"["
    for index, entry in enumerate(entries):
        item = orjson.dumps(_serialize_entry(entry), option=orjson.OPT_INDENT_2)
        separator = b",\n" if index else b"\n"
        yield (separator + item).replace(b"\n", b"\n    ")
    yield b"\n  ]" + suffix + b"\n"


def parse_manifest(file: IO[bytes], now: datetime) -> Iterator[ArchivedEntry]:
    """Yield the entries in file, validated by the same rules as a phone's.

    An error can follow the last entry, so exhaust the iterator before storing any.

    :raises ArchiveEntriesInvalidError: file is not JSON or has an invalid value.
    :raises ArchiveVersionUnsupportedError: the version is not FORMAT_VERSION.
    :raises ArchiveTooLargeError: there are more than MAX_ENTRY_COUNT entries.
    """
    schema = ArchivedEntrySchema()
    # An integer takes half the memory of a UUID.
    entry_ids: set[int] = set()
    photo_ids: set[int] = set()
    for index, item in enumerate(_read_items(file)):
        if index == MAX_ENTRY_COUNT:
            raise ArchiveTooLargeError(f"{MANIFEST_NAME} has more than {MAX_ENTRY_COUNT} entries")
        with _report_invalid_value(f"entries[{index}]"):
            entry: ArchivedEntry = schema.load(item)
            check_occurred_at(entry.content.occurred_at, now)
            _add_unique_id(entry_ids, entry.id)
            for photo in entry.photos:
                _add_unique_id(photo_ids, photo.id)
        yield entry


def _read_items(file: IO[bytes]) -> Iterator[Any]:
    """Yield each item of the entries array, and check the document around it."""
    reader = JsonReader(_decode_file(file))
    has_version = has_entries = False
    try:
        for key in reader.iterate_object_keys():
            if key == "version":
                has_version = True
                _check_version(reader.read_value())
            elif key == "entries":
                has_entries = True
                yield from reader.iterate_array_items()
            else:
                reader.read_value()
        reader.check_end_of_file()
    except (InvalidJsonError, UnicodeError) as error:
        raise ArchiveEntriesInvalidError(f"{MANIFEST_NAME} cannot be parsed: {error}") from error
    if not (has_version and has_entries):
        raise ArchiveEntriesInvalidError(f"{MANIFEST_NAME} must have the keys version and entries")


def _decode_file(file: IO[bytes]) -> TextIOWrapper:
    """An editor may have added a byte order mark or saved the file as UTF-16."""
    encoding = json.detect_encoding(file.read(len(BOM_UTF32)))
    file.seek(0)
    return TextIOWrapper(file, encoding)


def _check_version(version: object) -> None:
    if version not in (FORMAT_VERSION, str(FORMAT_VERSION)):
        raise ArchiveVersionUnsupportedError(
            f"{MANIFEST_NAME} has version={version!r}; the supported one is {FORMAT_VERSION}"
        )


def _add_unique_id(seen_ids: set[int], new_id: UUID) -> None:
    if new_id.int in seen_ids:
        raise ValidationError(f"id={new_id} occurs twice.")
    seen_ids.add(new_id.int)


@contextmanager
def _report_invalid_value(location: str) -> Iterator[None]:
    try:
        yield
    except ValidationError as error:
        description = describe_validation_error(error)
        raise ArchiveEntriesInvalidError(f"{MANIFEST_NAME}, {location}: {description}") from error
    except FutureDateError as error:
        raise ArchiveEntriesInvalidError(f"{MANIFEST_NAME}, {location}: {error}") from error


def _serialize_entry(entry: ArchivedEntry) -> dict[str, object]:
    return {
        "id": entry.id,
        "note": entry.content.note,
        "occurredAt": format_utc_time(entry.content.occurred_at),
        "utcOffsetMinutes": entry.content.utc_offset_minutes,
        "placeName": entry.content.place_name,
        "tags": entry.content.tags,
        "tagSource": entry.tag_source,
        "isFavorite": entry.content.is_favorite,
        "createdAt": format_utc_time(entry.created_at),
        "photos": [
            {
                "id": photo.id,
                "path": photo.path,
                "takenAt": photo.taken_at and format_utc_time(photo.taken_at),
            }
            for photo in entry.photos
        ],
    }
