"""Keeps an entry's photos, and the user's photo count, consistent with the entry."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from hitokoma.accounts.models import User
from hitokoma.entries.models import Entry
from hitokoma.extensions import db
from hitokoma.live.events import LiveEvent, publish_event
from hitokoma.photos.models import Photo
from hitokoma.photos.quota import can_add_photos


def reconcile_entry_photos(
    locked_user: User, entry: Entry, previous_ids: Sequence[UUID], now: datetime
) -> bool:
    """Delete the photos that entry no longer lists, and restore those that it lists again.

    A photo that is purged, or no longer fits the plan's limit, is removed from entry.photo_ids.
    previous_ids were listed before the change. A deleted one awaits an import, and stays listed.
    Returns whether a photo was deleted. The caller commits.
    """
    photos = _list_entry_photos(entry)
    listed_ids = entry.photo_ids if entry.deleted_at is None else []
    removed = [photo for photo in photos if not photo.deleted_at and photo.id not in listed_ids]
    added_ids = set(listed_ids).difference(previous_ids)
    relisted = [photo for photo in photos if photo.deleted_at and photo.id in added_ids]
    for photo in removed:
        photo.deleted_at = now
        locked_user.photo_count -= 1
    for photo in relisted:
        if not photo.is_purged and can_add_photos(locked_user, 1, now):
            photo.deleted_at = None
            locked_user.photo_count += 1
            entry.record_uploaded_photo(photo)
        else:
            entry.remove_photo(photo.id)
    if removed or relisted:
        publish_event(locked_user.id, LiveEvent.ACCOUNT_CHANGED)
    return bool(removed)


def reassign_moved_photos(source: Entry, destination: Entry) -> None:
    """Give destination the uploaded photos of source that it lists. The caller commits."""
    for photo in _list_entry_photos(source):
        if photo.id in destination.photo_ids:
            photo.entry_id = destination.id
            destination.record_uploaded_photo(photo)


def mark_deleted_photos_purged(entry: Entry, cutoff_time: datetime) -> list[Photo]:
    """Make the photos deleted by cutoff_time unrestorable, and return them. The caller commits."""
    photos = [
        photo
        for photo in _list_entry_photos(entry)
        if photo.deleted_at and photo.deleted_at <= cutoff_time
    ]
    for photo in photos:
        photo.is_purged = True
        photo.taken_at = None
    return photos


def _list_entry_photos(entry: Entry) -> Sequence[Photo]:
    return db.session.scalars(
        select(Photo).filter_by(user_id=entry.user_id, entry_id=entry.id)
    ).all()
