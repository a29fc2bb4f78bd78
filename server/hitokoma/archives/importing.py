"""Adds an archive's entries and photos to an account, in one transaction.

Memory holds the entries and the photo rows in compressed form, and one batch of them decoded.
"""

from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from itertools import chain
from uuid import UUID, uuid4

from sqlalchemy import delete, select

from hitokoma.accounts.models import User
from hitokoma.accounts.users import AccountDeletedError, get_user_cipher, lock_user
from hitokoma.archives.account_contents import AccountContents, read_account_contents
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


def import_archive(user: User, archive: ArchiveReader, now: datetime) -> ImportReport:
    """Add what the account lacks. Existing entries are kept, and any error changes nothing.

    A photo past the plan's limit stays listed by its entry, so a later import can add it.
    """
    release_connection()
    with archive.open_file(MANIFEST_NAME, MAX_MANIFEST_BYTES) as manifest_file:
        entries = CompressedItems(parse_manifest(manifest_file, now))
    _check_photo_paths(archive, entries)
    photos = _store_missing_photos(user, archive, entries, now)
    try:
        lock_user(user)
    except AccountDeletedError:
        # The account's purge job may have run before these objects were written.
        _delete_objects(photos)
        raise
    report = _add_batches(user, entries, photos, now)
    for event in LiveEvent:
        publish_event(user.id, event)
    db.session.commit()
    return report


def _list_photos(entries: Iterable[ArchivedEntry]) -> Iterator[tuple[UUID, ArchivedPhoto]]:
    """Yield each photo with the id of its entry."""
    return ((entry.id, photo) for entry in entries for photo in entry.photos)


def _check_photo_paths(archive: ArchiveReader, entries: Iterable[ArchivedEntry]) -> None:
    for _, photo in _list_photos(entries):
        if not archive.has_file(photo.path):
            raise ArchivePhotoInvalidError(f"{photo.path} is not in the archive")


def _store_missing_photos(
    user: User, archive: ArchiveReader, entries: CompressedItems[ArchivedEntry], now: datetime
) -> CompressedItems[Photo]:
    """Read every photo, so that any damage is found, and store the missing ones that fit.

    Returns one batch of photos for each batch of entries.
    """
    contents = read_account_contents(user)
    release_connection()
    photos: CompressedItems[Photo] = CompressedItems()
    photo_batch: list[Photo] = []
    photo_count = 0
    try:
        for entry_batch in entries.iterate_batches():
            for entry_id, photo in _list_photos(entry_batch):
                jpeg = archive.read_file(photo.path, MAX_PHOTO_BYTES)
                is_within_limit = can_add_photos(user, photo_count + 1, now)
                if contents.lacks_photo(entry_id, photo.id) and is_within_limit:
                    photo_batch.append(_store_photo(user, entry_id, photo, jpeg, now))
                    photo_count += 1
            sync_photo_objects(photo_batch)
            photos.append_batch(photo_batch)
            photo_batch = []
    except Exception:
        _delete_objects(chain(photos, photo_batch))
        raise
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
    # The image work ran without the lock, so the account may have changed meanwhile.
    contents = read_account_contents(locked_user)
    report = ImportReport()
    analysis_delay = timedelta()
    batches = zip(entries.iterate_batches(), photos.iterate_batches(), strict=True)
    for entry_batch, photo_batch in batches:
        missing_entries = list(filter(contents.lacks_entry, entry_batch))
        missing_photo_count = sum(
            contents.lacks_photo(entry_id, photo.id)
            for entry_id, photo in _list_photos(entry_batch)
        )
        added_photos = _add_photos(locked_user, contents, photo_batch, now)
        _write_entries(locked_user, contents, missing_entries, added_photos, now)
        if missing_entries:
            entry_ids = [entry.id for entry in missing_entries]
            # now is from before the image work, and an overdue job would precede all others.
            schedule_analysis(locked_user, entry_ids, get_now() + analysis_delay)
            analysis_delay += ANALYSIS_INTERVAL
        report.added_entry_count += len(missing_entries)
        report.skipped_entry_count += len(entry_batch) - len(missing_entries)
        report.added_photo_count += len(added_photos)
        report.over_limit_photo_count += missing_photo_count - len(added_photos)
    return report


def _write_entries(
    locked_user: User,
    contents: AccountContents,
    missing_entries: Sequence[ArchivedEntry],
    added_photos: Sequence[Photo],
    now: datetime,
) -> None:
    """Add missing_entries, and record added_photos in their new or existing entries."""
    cipher = get_user_cipher(locked_user)
    entry_ids = [entry.id for entry in missing_entries] + [photo.entry_id for photo in added_photos]
    entries_by_id: dict[UUID, Entry] = {}
    if stored_ids := list(filter(contents.has_entry_row, entry_ids)):
        stored_entries = db.session.scalars(
            select(Entry).where(Entry.user_id == locked_user.id, match_any_id(Entry.id, stored_ids))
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
    locked_user: User, contents: AccountContents, photos: Sequence[Photo], now: datetime
) -> list[Photo]:
    added_photos = []
    for photo in photos:
        if contents.lacks_photo(photo.entry_id, photo.id) and can_add_photos(locked_user, 1, now):
            added_photos.append(photo)
            locked_user.photo_count += 1
        else:
            delete_photo_objects(photo)
    # The orphan sweep erases any objects that the rows of deleted photos still have.
    if deleted_ids := contents.deleted_photo_ids.intersection(photo.id for photo in added_photos):
        db.session.execute(
            delete(Photo).where(
                Photo.user_id == locked_user.id, match_any_id(Photo.id, deleted_ids)
            )
        )
    db.session.add_all(added_photos)
    return added_photos
