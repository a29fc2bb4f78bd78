import unicodedata
from collections import Counter
from dataclasses import replace
from typing import Any
from uuid import UUID

from marshmallow import ValidationError, fields, post_load, validates_schema
from marshmallow.validate import Range

from hitokoma.entries.limits import (
    MAX_NOTE_LENGTH,
    MAX_PHOTOS_PER_ENTRY,
    MAX_PLACE_NAME_LENGTH,
    MAX_REMOVED_PHOTO_IDS,
    MAX_TAG_LENGTH,
    MAX_TAGS_PER_ENTRY,
)
from hitokoma.entries.merging import EntryCopy, Stamp
from hitokoma.entries.models import TagSource
from hitokoma.schemas import BoundedList, CamelCaseSchema, Text, TrimmedText, UtcDateTime

MAX_UTC_OFFSET_MINUTES = 18 * 60
MAX_JAVASCRIPT_INTEGER = 2**53 - 1


def normalize_tag(text: str) -> str:
    """Return the one form in which a tag is stored, whatever width or case it was typed in."""
    return " ".join(unicodedata.normalize("NFKC", text).lower().split()).lstrip("# ")


class Tag(Text):
    def __init__(self) -> None:
        super().__init__(min_length=1, max_length=MAX_TAG_LENGTH)

    def normalize_text(self, text: str) -> str:
        return normalize_tag(text)


def check_unique_ids(ids: list[UUID]) -> None:
    for listed_id, count in Counter(ids).items():
        if count > 1:
            raise ValidationError(f"Must not list an id twice, got {listed_id}.")


class StampSchema(CamelCaseSchema):
    updated_at = fields.Integer(required=True, validate=Range(0, MAX_JAVASCRIPT_INTEGER))
    mutation_id = fields.UUID(required=True)

    @post_load
    def build_stamp(self, values: dict[str, Any], **_: Any) -> Stamp:
        return Stamp(**values)


class FieldStampsSchema(CamelCaseSchema):
    note = fields.Nested(StampSchema, required=True)
    occurred_at = fields.Nested(StampSchema, required=True, attribute="occurredAt")
    place_name = fields.Nested(StampSchema, required=True, attribute="placeName")
    photo_ids = fields.Nested(StampSchema, required=True, attribute="photoIds")
    is_favorite = fields.Nested(StampSchema, required=True, attribute="isFavorite")
    tags = fields.Nested(StampSchema)


class EntryStampsSchema(FieldStampsSchema):
    deletion = fields.Nested(StampSchema)


class EntryContentSchema(CamelCaseSchema):
    """The fields that the user edits."""

    note = Text(required=True, max_length=MAX_NOTE_LENGTH)
    occurred_at = UtcDateTime(required=True)
    utc_offset_minutes = fields.Integer(
        required=True, validate=Range(-MAX_UTC_OFFSET_MINUTES, MAX_UTC_OFFSET_MINUTES)
    )
    place_name = TrimmedText(required=True, allow_none=True, max_length=MAX_PLACE_NAME_LENGTH)
    photo_ids = BoundedList(
        fields.UUID(), required=True, max_length=MAX_PHOTOS_PER_ENTRY, validate=check_unique_ids
    )
    tags = BoundedList(Tag(), max_length=MAX_TAGS_PER_ENTRY)
    is_favorite = fields.Boolean(required=True)


def build_entry_copy(values: dict[str, Any]) -> EntryCopy:
    """Build a copy from the values that a subclass of EntryContentSchema loaded."""
    return EntryCopy(
        note=values["note"],
        occurred_at=values["occurred_at"],
        utc_offset_minutes=values["utc_offset_minutes"],
        place_name=values["place_name"] or None,
        photo_ids=tuple(values["photo_ids"]),
        removed_photo_ids=frozenset(values.get("removed_photo_ids", ())),
        tags=tuple(dict.fromkeys(values.get("tags", ()))),
        is_favorite=values["is_favorite"],
        stamps=values.get("stamps", {}),
    )


class EntryInputSchema(EntryContentSchema):
    removed_photo_ids = BoundedList(fields.UUID(), max_length=MAX_REMOVED_PHOTO_IDS)
    stamps = fields.Nested(FieldStampsSchema, required=True)

    @validates_schema
    def check_stamped_tags(self, values: dict[str, Any], **_: Any) -> None:
        if ("tags" in values) != ("tags" in values["stamps"]):
            raise ValidationError("Must be sent together with stamps.tags.", "tags")

    @post_load
    def build_copy(self, values: dict[str, Any], **_: Any) -> EntryCopy:
        # An app that sends no removedPhotoIds also ignores photoDestinations.
        return replace(build_entry_copy(values), supports_overflow="removed_photo_ids" in values)


class UploadedPhotoSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    width = fields.Integer(required=True)
    height = fields.Integer(required=True)


class EntrySchema(EntryContentSchema):
    """Describes what `serialize_entries` returns."""

    id = fields.UUID(required=True)
    revision = fields.Integer(required=True)
    removed_photo_ids = fields.List(fields.UUID(), required=True)
    photo_destinations = fields.Dict(
        fields.UUID(),
        fields.UUID(),
        required=True,
        metadata={"description": "By photo id, the entry to which a merge moved the photo."},
    )
    uploaded_photos = fields.List(fields.Nested(UploadedPhotoSchema), required=True)
    tags = BoundedList(Tag(), required=True, max_length=MAX_TAGS_PER_ENTRY)
    tag_source = fields.Enum(TagSource, by_value=fields.String, required=True)
    is_tagging_pending = fields.Boolean(required=True)
    stamps = fields.Nested(EntryStampsSchema, required=True)
    created_at = UtcDateTime(required=True)
    updated_at = UtcDateTime(required=True)
    deleted_at = UtcDateTime(required=True, allow_none=True)


class EntryPageQuerySchema(CamelCaseSchema):
    cursor = fields.String(load_default="")


class EntryPageSchema(CamelCaseSchema):
    entries = fields.List(fields.Nested(EntrySchema), required=True)
    cursor = fields.String(required=True)
    remaining_count = fields.Integer(required=True)
    is_reset = fields.Boolean(required=True)
