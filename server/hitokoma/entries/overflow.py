"""Moves the photos that a merge leaves above MAX_PHOTOS_PER_ENTRY to an overflow entry."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID, uuid5

from sqlalchemy import select

from hitokoma.entries.limits import MAX_PHOTOS_PER_ENTRY
from hitokoma.entries.merging import REQUIRED_STAMP_NAMES, EntryCopy, Stamp
from hitokoma.entries.models import Entry
from hitokoma.extensions import db
from hitokoma.photos.models import Photo

# Every edit by a user outranks it. Phones read updated_at=0 as a purged field.
_OVERFLOW_STAMP = Stamp(1, UUID(int=0))


def omit_moved_photos(entry: Entry, incoming: EntryCopy) -> EntryCopy:
    """Return incoming without the photos that a merge has put in another entry."""
    moved_ids = set(map(UUID, entry.photo_destinations))
    # A merge that is repeated after a backup restoration can leave them in their first entry.
    if _OVERFLOW_STAMP in incoming.stamps.values():
        moved_ids.update(_list_ids_stored_elsewhere(entry, incoming.photo_ids))
    photo_ids = tuple(photo_id for photo_id in incoming.photo_ids if photo_id not in moved_ids)
    return replace(incoming, photo_ids=photo_ids)


def extract_moved_photo_removals(entry: Entry) -> dict[UUID, EntryCopy]:
    """Drop the destinations of entry's removed photos.

    Returns, by destination id, the copy that removes those photos from that entry.
    """
    destinations = dict(entry.photo_destinations)
    removed_ids_by_entry_id = defaultdict(set)
    for photo_id in entry.removed_photo_ids:
        if destination_id := destinations.pop(str(photo_id), None):
            removed_ids_by_entry_id[UUID(destination_id)].add(photo_id)
    entry.photo_destinations = destinations
    return {
        entry_id: EntryCopy(removed_photo_ids=frozenset(photo_ids))
        for entry_id, photo_ids in removed_ids_by_entry_id.items()
    }


def extract_surplus_photos(
    entry: Entry, stored: EntryCopy, merged: EntryCopy
) -> dict[UUID, EntryCopy]:
    """Reduce a live entry to MAX_PHOTOS_PER_ENTRY. Uploaded photos stay first, then stored's.

    Returns, by its id, the copy that creates the overflow entry, if one is needed.
    """
    if entry.deleted_at is not None or len(entry.photo_ids) <= MAX_PHOTOS_PER_ENTRY:
        return {}

    def rank_photo(photo_id: UUID) -> tuple[bool, bool]:
        return str(photo_id) not in entry.photo_dimensions, photo_id not in stored.photo_ids

    surplus_ids = sorted(entry.photo_ids, key=rank_photo)[MAX_PHOTOS_PER_ENTRY:]
    # Derived, so that repeating the merge after a backup restoration creates no second entry.
    overflow_id = uuid5(entry.id, str(surplus_ids[0]))
    entry.photo_ids = [photo_id for photo_id in entry.photo_ids if photo_id not in surplus_ids]
    new_destinations = {str(photo_id): str(overflow_id) for photo_id in surplus_ids}
    entry.photo_destinations = entry.photo_destinations | new_destinations
    overflow_copy = EntryCopy(
        occurred_at=merged.occurred_at,
        utc_offset_minutes=merged.utc_offset_minutes,
        place_name=merged.place_name,
        photo_ids=tuple(surplus_ids),
        stamps=dict.fromkeys(REQUIRED_STAMP_NAMES, _OVERFLOW_STAMP),
    )
    return {overflow_id: overflow_copy}


def _list_ids_stored_elsewhere(entry: Entry, photo_ids: Sequence[UUID]) -> Sequence[UUID]:
    return db.session.scalars(
        select(Photo.id)
        .filter_by(user_id=entry.user_id, deleted_at=None)
        .where(Photo.id.in_(photo_ids), Photo.entry_id != entry.id)
    ).all()
