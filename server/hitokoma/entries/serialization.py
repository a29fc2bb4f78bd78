"""Builds the JSON form of entries by hand, which is many times faster than a schema dump."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from hitokoma.accounts.models import User
from hitokoma.accounts.users import get_user_cipher
from hitokoma.encryption import Cipher
from hitokoma.entries.merging import REQUIRED_STAMP_NAMES
from hitokoma.entries.models import Entry, EntryText, decrypt_entry_text
from hitokoma.extensions import ColumnRow
from hitokoma.schemas import format_utc_time

# Shown for the fields of a tombstone that were purged or never saved.
_ZERO_STAMPS = {name: {"updatedAt": 0, "mutationId": UUID(int=0)} for name in REQUIRED_STAMP_NAMES}


def serialize_entries(user: User, entries: Sequence[Entry | ColumnRow]) -> list[dict[str, Any]]:
    cipher = get_user_cipher(user)
    return [_serialize_entry(entry, cipher) for entry in entries]


def _serialize_entry(entry: Entry | ColumnRow, cipher: Cipher) -> dict[str, Any]:
    deleted_at = entry.deleted_at
    text = EntryText() if deleted_at else decrypt_entry_text(cipher, entry.encrypted_text)
    photo_ids = [] if deleted_at else entry.photo_ids
    return {
        "id": entry.id,
        "revision": entry.revision,
        "note": text.note,
        "occurredAt": format_utc_time(entry.occurred_at),
        "utcOffsetMinutes": entry.utc_offset_minutes,
        "placeName": text.place_name,
        "photoIds": photo_ids,
        "removedPhotoIds": entry.removed_photo_ids,
        "photoDestinations": entry.photo_destinations,
        "uploadedPhotos": [
            {"id": photo_id, **dimensions}
            for photo_id in photo_ids
            if (dimensions := entry.photo_dimensions.get(str(photo_id)))
        ],
        "tags": text.tags,
        "tagSource": entry.tag_source,
        "isTaggingPending": entry.is_tagging_pending,
        "isFavorite": entry.is_favorite,
        "stamps": _ZERO_STAMPS | entry.stamps,
        "createdAt": format_utc_time(entry.created_at),
        "updatedAt": format_utc_time(entry.updated_at),
        "deletedAt": format_utc_time(deleted_at) if deleted_at else None,
    }
