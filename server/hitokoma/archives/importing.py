"""Adds an archive's entries and photos to an account, in one transaction."""

from collections.abc import Mapping, Sequence
from contextlib import ExitStack
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Uuid, any_, delete, literal, select

from hitokoma.accounts.models import User
from hitokoma.accounts.users import AccountDeletedError, get_user_cipher, lock_user
from hitokoma.archives.errors import ArchivePhotoInvalidError
from hitokoma.archives.limits import MAX_MANIFEST_BYTES
from hitokoma.archives.manifest import MANIFEST_NAME, ArchivedEntry, ArchivedPhoto, parse_manifest
from hitokoma.archives.reader import ArchiveReader
from hitokoma.dependencies import get_now
from hitokoma.entries.merging import REQUIRED_STAMP_NAMES, Stamp
from hitokoma.entries.models import Entry, TagSource
from hitokoma.entries.service import get_entry
from hitokoma.extensions import db, release_connection
from hitokoma.live.events import LiveEvent, publish_event
from hitokoma.photos.errors import InvalidPhotoError
from hitokoma.photos.images import MAX_PHOTO_BYTES
from hitokoma.photos.models import Photo
from hitokoma.photos.quota import can_add_photos
from hitokoma.photos.storage import create_photo_objects, delete_photo_objects
from hitokoma.search.batch_analysis import schedule_analysis

BATCH_SIZE = 200
# Separates the jobs of successive batches, so that other users' tagging runs between them.
ANALYSIS_INTERVAL = timedelta(seconds=1)


@dataclass(frozen=True, kw_only=True)
class ImportReport:
    added_entry_count: int
    skipped_entry_count: int
    added_photo_count: int
    over_limit_photo_count: int


@dataclass(frozen=True)
class _MissingItems:
    """What the archive has and the account lacks."""

    entries: Sequence[ArchivedEntry]
    photo_ids: frozenset[UUID]


def import_archive(user: User, archive: ArchiveReader, now: datetime) -> ImportReport:
    """Add what the account lacks. Existing entries are kept, and any error changes nothing.

    A photo past the plan's limit stays listed by its entry, so a later import can add it.
    """
    release_connection()
    entries = parse_manifest(archive.read_file(MANIFEST_NAME, MAX_MANIFEST_BYTES), now)
    _check_photo_paths(archive, entries)
    missing_photo_ids = _find_missing_items(user, entries).photo_ids
    release_connection()
    photos = _create_photo_objects(user, archive, entries, missing_photo_ids, now)
    try:
        lock_user(user)
    except AccountDeletedError:
        # The account's purge job may have run before these objects were written.
        for photo in photos:
            delete_photo_objects(photo)
        raise
    # The image work ran without the lock, so the account may have changed meanwhile.
    missing = _find_missing_items(user, entries)
    _add_entries(user, missing.entries, now)
    added_photo_count = _add_photos(user, photos, missing.photo_ids, now)
    for event in LiveEvent:
        publish_event(user.id, event)
    db.session.commit()
    return ImportReport(
        added_entry_count=len(missing.entries),
        skipped_entry_count=len(entries) - len(missing.entries),
        added_photo_count=added_photo_count,
        over_limit_photo_count=len(missing.photo_ids) - added_photo_count,
    )


def _check_photo_paths(archive: ArchiveReader, entries: Sequence[ArchivedEntry]) -> None:
    for entry in entries:
        for photo in entry.photos:
            if not archive.has_file(photo.path):
                raise ArchivePhotoInvalidError(f"{photo.path} is not in the archive")


def _find_missing_items(user: User, entries: Sequence[ArchivedEntry]) -> _MissingItems:
    rows = db.session.execute(
        select(Entry.id, Entry.photo_ids).filter_by(user_id=user.id, deleted_at=None)
    )
    listed_photo_ids = {row.id: row.photo_ids for row in rows}
    stored_photo_ids = db.session.scalars(
        select(Photo.id).filter_by(user_id=user.id, deleted_at=None)
    )
    # A photo that the user removed from an existing entry is not missing.
    photo_ids = frozenset(
        photo.id
        for entry in entries
        for photo in entry.photos
        if photo.id in listed_photo_ids.get(entry.id, entry.content.photo_ids)
    )
    return _MissingItems(
        [
            entry
            for entry in entries
            if entry.id not in listed_photo_ids and not entry.content.is_empty
        ],
        photo_ids.difference(stored_photo_ids),
    )


def _create_photo_objects(
    user: User,
    archive: ArchiveReader,
    entries: Sequence[ArchivedEntry],
    missing_photo_ids: frozenset[UUID],
    now: datetime,
) -> list[Photo]:
    """Read every photo, so that any damage is found, and store the missing ones that fit."""
    photos: list[Photo] = []
    with ExitStack() as cleanup:
        for entry in entries:
            for archived_photo in entry.photos:
                jpeg = archive.read_file(archived_photo.path, MAX_PHOTO_BYTES)
                is_within_limit = can_add_photos(user, len(photos) + 1, now)
                if archived_photo.id in missing_photo_ids and is_within_limit:
                    photos.append(_store_photo(user, entry.id, archived_photo, jpeg, now))
                    cleanup.callback(delete_photo_objects, photos[-1])
        cleanup.pop_all()
    return photos


def _store_photo(
    user: User, entry_id: UUID, photo: ArchivedPhoto, jpeg: bytes, now: datetime
) -> Photo:
    try:
        return create_photo_objects(
            user, jpeg, photo_id=photo.id, entry_id=entry_id, taken_at=photo.taken_at, now=now
        )
    except InvalidPhotoError as error:
        raise ArchivePhotoInvalidError(f"{photo.path}: {error}") from error


def _add_entries(locked_user: User, entries: Sequence[ArchivedEntry], now: datetime) -> None:
    for batch_index, start in enumerate(range(0, len(entries), BATCH_SIZE)):
        batch = entries[start : start + BATCH_SIZE]
        _add_entry_batch(locked_user, batch, now)
        # now is from before the image work, and an overdue job would precede all others.
        run_at = get_now() + batch_index * ANALYSIS_INTERVAL
        schedule_analysis(locked_user, [entry.id for entry in batch], run_at)


def _add_entry_batch(locked_user: User, entries: Sequence[ArchivedEntry], now: datetime) -> None:
    cipher = get_user_cipher(locked_user)
    entry_ids = [entry.id for entry in entries]
    tombstones = db.session.scalars(
        select(Entry).where(Entry.user_id == locked_user.id, Entry.id.in_(entry_ids))
    )
    tombstones_by_id = {tombstone.id: tombstone for tombstone in tombstones}
    for archived in entries:
        tombstone = tombstones_by_id.get(archived.id)
        previous_stamps = tombstone.read_copy(cipher).stamps if tombstone else {}
        stamps = _build_stamps(archived.tag_source, previous_stamps, now)
        entry = tombstone or Entry(user_id=locked_user.id, id=archived.id)
        entry.write_copy(cipher, replace(archived.content, stamps=stamps))
        entry.photo_dimensions = {}
        entry.tag_source = archived.tag_source
        entry.is_tagging_pending = False
        entry.created_at = archived.created_at
        entry.deleted_at = None
        entry.assign_next_revision(locked_user, now)
        db.session.add(entry)
    db.session.flush()


def _build_stamps(
    tag_source: TagSource, previous_stamps: Mapping[str, Stamp], now: datetime
) -> dict[str, Stamp]:
    """Stamp the import as a phone stamps an edit, so that it follows a deletion of the entry."""
    next_times = [stamp.updated_at + 1 for stamp in previous_stamps.values()]
    stamp = Stamp(max([int(now.timestamp() * 1000), *next_times]), uuid4())
    names = REQUIRED_STAMP_NAMES if tag_source is TagSource.AI else (*REQUIRED_STAMP_NAMES, "tags")
    return {**previous_stamps, **dict.fromkeys(names, stamp)}


def _add_photos(
    locked_user: User, photos: Sequence[Photo], missing_photo_ids: frozenset[UUID], now: datetime
) -> int:
    added_photos = []
    for photo in photos:
        if photo.id in missing_photo_ids and can_add_photos(locked_user, 1, now):
            added_photos.append(photo)
            locked_user.photo_count += 1
        else:
            delete_photo_objects(photo)
    # These are rows of deleted photos. The orphan sweep erases any objects that they still have.
    added_ids = literal([photo.id for photo in added_photos], ARRAY(Uuid))
    db.session.execute(
        delete(Photo).where(Photo.user_id == locked_user.id, Photo.id == any_(added_ids))
    )
    db.session.add_all(added_photos)
    with db.session.no_autoflush:
        for photo in added_photos:
            entry = get_entry(locked_user, photo.entry_id)
            entry.record_uploaded_photo(photo)
            entry.assign_next_revision(locked_user, now)
    return len(added_photos)
