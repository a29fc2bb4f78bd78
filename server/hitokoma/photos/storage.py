"""Moves photos into and out of the object store, encrypted with their owner's key."""

from collections.abc import Iterable
from datetime import datetime
from enum import StrEnum
from functools import partial
from uuid import UUID

from hitokoma.accounts.models import User
from hitokoma.accounts.users import get_user_cipher
from hitokoma.dependencies import get_object_store
from hitokoma.photos.images import process_jpeg
from hitokoma.photos.models import Photo


class PhotoSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


def create_photo_objects(
    user: User,
    jpeg: bytes,
    *,
    photo_id: UUID,
    entry_id: UUID,
    taken_at: datetime | None,
    now: datetime,
    defer_sync: bool = False,
) -> Photo:
    """Store jpeg and its thumbnail, and return the row that the caller may insert.

    With defer_sync, the caller calls `sync_photo_objects` before it commits the row.

    :raises InvalidPhotoError: jpeg is not a complete JPEG within the size limits.
    """
    image = process_jpeg(jpeg)
    cipher = get_user_cipher(user)
    store = get_object_store()
    create_object = partial(store.create_object, user.id, defer_sync=defer_sync)
    object_key = create_object(cipher.encrypt_bytes(image.jpeg))
    try:
        thumbnail_key = create_object(cipher.encrypt_bytes(image.thumbnail_jpeg))
    except OSError:
        store.delete_object(object_key)
        raise
    return Photo(
        user_id=user.id,
        id=photo_id,
        entry_id=entry_id,
        object_key=object_key,
        thumbnail_key=thumbnail_key,
        width=image.width,
        height=image.height,
        byte_count=len(image.jpeg),
        taken_at=taken_at,
        created_at=now,
    )


def sync_photo_objects(photos: Iterable[Photo]) -> None:
    get_object_store().sync_objects(
        key for photo in photos for key in (photo.object_key, photo.thumbnail_key)
    )


def read_photo_object(user: User, photo: Photo, size: PhotoSize) -> bytes:
    key = photo.object_key if size is PhotoSize.FULL else photo.thumbnail_key
    return get_user_cipher(user).decrypt_bytes(get_object_store().read_object(key))


def delete_photo_objects(photo: Photo) -> None:
    for key in (photo.object_key, photo.thumbnail_key):
        get_object_store().delete_object(key)
