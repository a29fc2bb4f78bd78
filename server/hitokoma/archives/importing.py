"""Adds an archive's entries and photos to an account, in one transaction.

Memory holds the entries and the photo rows in compressed form, and one batch of them decoded.
"""

from collections.abc import Iterable, Mapping, Sequence
from contextlib import ExitStack
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select

from hitokoma.accounts.models import User
from hitokoma.accounts.users import get_user_cipher, lock_user
from hitokoma.archives.compressed_items import CompressedItems
from hitokoma.archives.errors import ArchivePhotoInvalidError
from hitokoma.archives.limits import MAX_MANIFEST_BYTES
from hitokoma.archives.manifest import MANIFEST_NAME, ArchivedEntry, ArchivedPhoto, parse_manifest
from hitokoma.archives.reader import ArchiveReader
from hitokoma.dependencies import get_now
from hitokoma.encryption import Cipher
from hitokoma.entries.merging import REQUIRED_STAMP_NAMES, Stamp
from hitokoma.entries.models import Entry, TagSource
from hitokoma.extensions import db, match_any_id, release_connection
from hitokoma.live.events import LiveEvent, publish_event
from hitokoma.photos.errors import InvalidPhotoError
from hitokoma.photos.images import MAX_PHOTO_BYTES
from hitokoma.photos.models import Photo
from hitokoma.photos.quota import can_add_photos
from hitokoma.photos.storage import create_photo_objects, delete_photo_objects, sync_photo_objects
from hitokoma.search.batch_analysis import schedule_analysis

# Separates the jobs of successive batches, so that other users' tagging runs between them.
ANALYSIS_INTERVAL = timedelta(seconds=1)


@dataclass
class ImportReport:
    added_entry_count: int = 0
    skipped_entry_count: int = 0
    added_photo_count: int = 0
    over_limit_photo_count: int = 0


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
    with archive.open_file(MANIFEST_NAME, MAX_MANIFEST_BYTES) as manifest_file:
        entries = CompressedItems(parse_manifest(manifest_file, now))
    _check_photo_paths(archive, entries)
    photos: CompressedItems[Photo] = CompressedItems()
    with ExitStack() as cleanup:
        # A deleted account's purge job may already have run, and no sweep visits its objects.
        cleanup.callback(_delete_objects, photos)
        photo_count = 0
        for entry_batch in entries.iterate_batches():
            photo_batch = _store_missing_photos(user, archive, entry_batch, photo_count, now)
            photos.append_batch(photo_batch)
            photo_count += len(photo_batch)
        lock_user(user)
        cleanup.pop_all()
    report = _add_batches(user, entries, photos, now)
    for event in LiveEvent:
        publish_event(user.id, event)
    db.session.commit()
    return report


def _check_photo_paths(archive: ArchiveReader, entries: Iterable[ArchivedEntry]) -> None:
    for entry in entries:
        for photo in entry.photos:
            if not archive.has_file(photo.path):
                raise ArchivePhotoInvalidError(f"{photo.path} is not in the archive")


def _find_missing_items(user: User, entries: Sequence[ArchivedEntry]) -> _MissingItems:
    rows = db.session.execute(
        select(Entry.id, Entry.photo_ids)
        .filter_by(user_id=user.id, deleted_at=None)
        .where(match_any_id(Entry.id, (entry.id for entry in entries)))
    )
    listed_photo_ids = {row.id: row.photo_ids for row in rows}
    stored_photo_ids = db.session.scalars(
        select(Photo.id)
        .filter_by(user_id=user.id, deleted_at=None)
        .where(match_any_id(Photo.id, (photo.id for entry in entries for photo in entry.photos)))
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


def _store_missing_photos(
    user: User,
    archive: ArchiveReader,
    entries: Sequence[ArchivedEntry],
    earlier_photo_count: int,
    now: datetime,
) -> list[Photo]:
    """Read every photo, so that any damage is found, and store the missing ones that fit."""
    missing_photo_ids = _find_missing_items(user, entries).photo_ids
    release_connection()
    photos: list[Photo] = []
    with ExitStack() as cleanup:
        for entry in entries:
            for archived_photo in entry.photos:
                jpeg = archive.read_file(archived_photo.path, MAX_PHOTO_BYTES)
                is_within_limit = can_add_photos(user, earlier_photo_count + len(photos) + 1, now)
                if archived_photo.id in missing_photo_ids and is_within_limit:
                    photos.append(_store_photo(user, entry.id, archived_photo, jpeg, now))
                    cleanup.callback(delete_photo_objects, photos[-1])
        sync_photo_objects(photos)
        cleanup.pop_all()
    return photos


def _store_photo(
    user: User, entry_id: UUID, photo: ArchivedPhoto, jpeg: bytes, now: datetime
) -> Photo:
    try:
        return create_photo_objects(
            user,
            jpeg,
            photo_id=photo.id,
            entry_id=entry_id,
            taken_at=photo.taken_at,
            now=now,
            defer_sync=True,
        )
    except InvalidPhotoError as error:
        raise ArchivePhotoInvalidError(f"{photo.path}: {error}") from error


def _delete_objects(photos: Iterable[Photo]) -> None:
    for photo in photos:
        delete_photo_objects(photo)


def _add_batches(
    locked_user: User,
    entries: CompressedItems[ArchivedEntry],
    photos: CompressedItems[Photo],
    now: datetime,
) -> ImportReport:
    report = ImportReport()
    analysis_delay = timedelta()
    batches = zip(entries.iterate_batches(), photos.iterate_batches(), strict=True)
    for entry_batch, photo_batch in batches:
        # The image work ran without the lock, so the account may have changed meanwhile.
        missing = _find_missing_items(locked_user, entry_batch)
        added_photos = _add_photos(locked_user, photo_batch, missing.photo_ids, now)
        _write_entries(locked_user, missing.entries, added_photos, now)
        if missing.entries:
            # now is from before the image work, and an overdue job would precede all others.
            entry_ids = [entry.id for entry in missing.entries]
            schedule_analysis(locked_user, entry_ids, get_now() + analysis_delay)
            analysis_delay += ANALYSIS_INTERVAL
        report.added_entry_count += len(missing.entries)
        report.skipped_entry_count += len(entry_batch) - len(missing.entries)
        report.added_photo_count += len(added_photos)
        report.over_limit_photo_count += len(missing.photo_ids) - len(added_photos)
    return report


def _write_entries(
    locked_user: User,
    missing_entries: Sequence[ArchivedEntry],
    added_photos: Sequence[Photo],
    now: datetime,
) -> None:
    """Add missing_entries, and record added_photos in their new or existing entries."""
    cipher = get_user_cipher(locked_user)
    entry_ids = [entry.id for entry in missing_entries] + [photo.entry_id for photo in added_photos]
    stored_entries = db.session.scalars(
        select(Entry).filter_by(user_id=locked_user.id).where(match_any_id(Entry.id, entry_ids))
    )
    entries_by_id = {entry.id: entry for entry in stored_entries}
    for archived in missing_entries:
        entry = entries_by_id.setdefault(archived.id, Entry(user_id=locked_user.id, id=archived.id))
        _write_archived_entry(entry, archived, cipher, now)
    for photo in added_photos:
        entries_by_id[photo.entry_id].record_uploaded_photo(photo)
    for entry in entries_by_id.values():
        entry.assign_next_revision(locked_user, now)
    db.session.add_all(entries_by_id.values())
    db.session.flush()


def _write_archived_entry(
    entry: Entry, archived: ArchivedEntry, cipher: Cipher, now: datetime
) -> None:
    """Overwrite entry, which is new or a tombstone."""
    previous_stamps = entry.read_copy(cipher).stamps if entry.deleted_at else {}
    stamps = _build_stamps(archived.tag_source, previous_stamps, now)
    entry.write_copy(cipher, replace(archived.content, stamps=stamps))
    entry.photo_dimensions = {}
    entry.tag_source = archived.tag_source
    entry.is_tagging_pending = False
    entry.created_at = archived.created_at
    entry.deleted_at = None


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
) -> list[Photo]:
    added_photos = []
    for photo in photos:
        if photo.id in missing_photo_ids and can_add_photos(locked_user, 1, now):
            added_photos.append(photo)
            locked_user.photo_count += 1
        else:
            delete_photo_objects(photo)
    # These are rows of deleted photos. The orphan sweep erases any objects that they still have.
    db.session.execute(
        delete(Photo)
        .filter_by(user_id=locked_user.id)
        .where(match_any_id(Photo.id, (photo.id for photo in added_photos)))
    )
    db.session.add_all(added_photos)
    return added_photos
