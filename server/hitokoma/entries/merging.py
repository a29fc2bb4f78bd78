"""Merges copies of an entry field by field, and their photos as sets of additions and removals."""

from collections.abc import Mapping
from dataclasses import dataclass, field, replace
from datetime import UTC, datetime
from typing import NamedTuple
from uuid import UUID

DELETION_STAMP = "deletion"
ATTRIBUTES_BY_STAMP_NAME = {
    "note": ("note",),
    "occurredAt": ("occurred_at", "utc_offset_minutes"),
    "placeName": ("place_name",),
    # This stamp decides only the order of the photos.
    "photoIds": (),
    "tags": ("tags",),
    "isFavorite": ("is_favorite",),
    DELETION_STAMP: (),
}
# Only an edit of one of these fields restores a deleted entry.
CONTENT_STAMP_NAMES = ("note", "occurredAt", "placeName", "photoIds", "tags")
# Every copy that a phone sends has these stamps.
REQUIRED_STAMP_NAMES = ("note", "occurredAt", "placeName", "photoIds", "isFavorite")


class Stamp(NamedTuple):
    """Orders the edits of one field. The editing phone creates it; the server never alters it."""

    updated_at: int
    mutation_id: UUID


@dataclass(frozen=True, kw_only=True)
class EntryCopy:
    """One holder's state of an entry. Except for photos, merging ignores an unstamped value."""

    note: str = ""
    occurred_at: datetime = datetime(1970, 1, 1, tzinfo=UTC)
    utc_offset_minutes: int = 0
    place_name: str | None = None
    photo_ids: tuple[UUID, ...] = ()
    removed_photo_ids: frozenset[UUID] = frozenset()
    tags: tuple[str, ...] = ()
    is_favorite: bool = False
    stamps: Mapping[str, Stamp] = field(default_factory=dict)
    # Whether the holder uploads a moved photo to its overflow entry.
    supports_overflow: bool = True

    @property
    def is_deleted(self) -> bool:
        deletion = self.stamps.get(DELETION_STAMP)
        return deletion is not None and all(
            self.stamps.get(name, deletion) <= deletion for name in CONTENT_STAMP_NAMES
        )

    @property
    def is_empty(self) -> bool:
        return not self.note.strip() and not self.photo_ids


def find_newer_stamps(stored: EntryCopy, incoming: EntryCopy) -> dict[str, Stamp]:
    """Return the stamps of the fields in which incoming has the later edit."""
    return {
        name: stamp
        for name, stamp in incoming.stamps.items()
        if name not in stored.stamps or stamp > stored.stamps[name]
    }


def merge_copies(stored: EntryCopy, incoming: EntryCopy) -> EntryCopy:
    newer_stamps = find_newer_stamps(stored, incoming)
    newer_values = {
        attribute: getattr(incoming, attribute)
        for name in newer_stamps
        for attribute in ATTRIBUTES_BY_STAMP_NAME[name]
    }
    later, earlier = (incoming, stored) if "photoIds" in newer_stamps else (stored, incoming)
    listed_ids = dict.fromkeys(later.photo_ids + earlier.photo_ids)
    removed_ids = stored.removed_photo_ids | incoming.removed_photo_ids
    merged = replace(
        stored,
        **newer_values,
        photo_ids=tuple(photo_id for photo_id in listed_ids if photo_id not in removed_ids),
        removed_photo_ids=removed_ids,
        stamps={**stored.stamps, **newer_stamps},
    )
    # One copy cleared the note and the other removed the photos. Neither deleted the entry.
    if merged.is_empty:
        return replace(merged, note=stored.note if stored.note.strip() else incoming.note)
    return merged
