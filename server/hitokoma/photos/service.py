"""Uploads and looks up photos."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from hitokoma.accounts.models import User
from hitokoma.accounts.users import lock_user
from hitokoma.entries.models import Entry
from hitokoma.errors import DomainError, NotFoundError
from hitokoma.extensions import db
from hitokoma.live.events import LiveEvent, publish_event
from hitokoma.photos.errors import (
    InvalidPhotoError,
    PhotoLimitReachedError,
    PhotoNotReferencedError,
)
from hitokoma.photos.images import check_dimensions
from hitokoma.photos.models import Photo
from hitokoma.photos.quota import FREE_PHOTO_LIMIT, can_add_photos
from hitokoma.photos.storage import create_photo_objects, delete_photo_objects


@dataclass(frozen=True, kw_only=True)
class PhotoUpload:
    """What the phone declares about a photo. The stored dimensions are the decoded ones."""

    photo_id: UUID
    entry_id: UUID
    width: int
    height: int
    byte_count: int
    taken_at: datetime | None = None


def upload_photo(user: User, upload: PhotoUpload, jpeg: bytes, now: datetime) -> Photo:
    """Store jpeg as a photo of its entry. A repetition returns the stored photo.

    :raises InvalidPhotoError: jpeg is incomplete, not a JPEG, or too large.
    :raises PhotoNotReferencedError: the entry is unknown, deleted or does not list the photo.
    :raises PhotoLimitReachedError: the user's plan allows no further photo.
    """
    check_dimensions(upload.width, upload.height)
    if len(jpeg) != upload.byte_count:
        raise InvalidPhotoError(f"The body has {len(jpeg)} bytes, but bytes={upload.byte_count}")
    photo = create_photo_objects(
        user,
        jpeg,
        photo_id=upload.photo_id,
        entry_id=upload.entry_id,
        taken_at=upload.taken_at,
        now=now,
    )
    try:
        stored_photo = _insert_photo(user, photo, now)
    # After a database error the commit may have succeeded, so the orphan sweep decides.
    except DomainError:
        delete_photo_objects(photo)
        raise
    db.session.commit()
    if stored_photo is not photo:
        delete_photo_objects(photo)
    return stored_photo


def get_photo(user: User, photo_id: UUID) -> Photo:
    """Return the user's photo with photo_id.

    :raises NotFoundError: photo_id is unknown, deleted or belongs to another user.
    """
    photo = db.session.get(Photo, (user.id, photo_id))
    if photo is None or photo.deleted_at is not None:
        raise NotFoundError(f"No photo with photo_id={photo_id}")
    return photo


def list_stored_photo_ids(user: User, photo_ids: Sequence[UUID]) -> Sequence[UUID]:
    """Return those of photo_ids that are the user's, uploaded and not deleted."""
    return db.session.scalars(
        select(Photo.id).filter_by(user_id=user.id, deleted_at=None).where(Photo.id.in_(photo_ids))
    ).all()


def _insert_photo(user: User, photo: Photo, now: datetime) -> Photo:
    lock_user(user)
    stored_photo = db.session.get(Photo, (user.id, photo.id))
    if stored_photo is not None and stored_photo.entry_id != photo.entry_id:
        raise InvalidPhotoError(f"photoId={photo.id} belongs to another entry")
    entry = db.session.get(Entry, (user.id, photo.entry_id))
    is_listed = entry is not None and entry.deleted_at is None and photo.id in entry.photo_ids
    if stored_photo is not None and (stored_photo.deleted_at is None or not is_listed):
        return stored_photo
    if entry is None or not is_listed:
        raise PhotoNotReferencedError(f"entryId={photo.entry_id} does not list photoId={photo.id}")
    if not can_add_photos(user, 1, now):
        raise PhotoLimitReachedError(
            f"photoCount={user.photo_count}; the free plan's limit is {FREE_PHOTO_LIMIT}"
        )
    # An import past the limit lists a deleted photo again. The orphan sweep erases its objects.
    if stored_photo is not None:
        db.session.delete(stored_photo)
        db.session.flush()
    db.session.add(photo)
    user.photo_count += 1
    entry.record_uploaded_photo(photo)
    entry.assign_next_revision(user, now)
    publish_event(user.id, LiveEvent.ENTRIES_CHANGED)
    publish_event(user.id, LiveEvent.ACCOUNT_CHANGED)
    return photo
