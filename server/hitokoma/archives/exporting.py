"""Streams an account as a ZIP. Memory holds its text in compressed form, and one photo."""

from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import cast
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import extract, select
from zipstream import ZIP_DEFLATED, ZipStream

from hitokoma.accounts.models import User
from hitokoma.accounts.users import get_user_cipher
from hitokoma.archives.compressed_items import CompressedItems
from hitokoma.archives.index_page import INDEX_PAGE_NAME, stream_index_page
from hitokoma.archives.manifest import MANIFEST_NAME, ArchivedEntry, ArchivedPhoto, stream_manifest
from hitokoma.dependencies import get_object_store
from hitokoma.encryption import Cipher
from hitokoma.entries.merging import EntryCopy
from hitokoma.entries.models import Entry, convert_to_local_time, decrypt_entry_text
from hitokoma.extensions import ColumnRow, db, match_any_id, release_connection
from hitokoma.photos.models import Photo

ENTRY_BATCH_SIZE = 500
# Approximate size of a file's two headers, its data descriptor and its Deflate block headers.
FILE_OVERHEAD_BYTES = 250


@dataclass(frozen=True, kw_only=True)
class ArchiveExport:
    file_name: str
    estimated_byte_count: int
    # Needs the application context, but no database connection.
    chunks: Iterator[bytes]


@dataclass(frozen=True)
class _StoredPhoto(ArchivedPhoto):
    object_key: str
    byte_count: int


@dataclass(frozen=True)
class _File:
    path: str
    byte_count: int
    chunks: Iterable[bytes]


def export_archive(user: User, now: datetime) -> ArchiveExport:
    cipher = get_user_cipher(user)
    entries = CompressedItems(_read_entries(user, cipher))
    release_connection()
    today = now.astimezone(ZoneInfo(user.timezone)).date()
    documents = [
        _build_document(INDEX_PAGE_NAME, stream_index_page(entries, today)),
        _build_document(MANIFEST_NAME, stream_manifest(entries, now)),
    ]

    def list_files() -> Iterator[_File]:
        yield from documents
        for entry in entries:
            for photo in cast(Sequence[_StoredPhoto], entry.photos):
                yield _File(photo.path, photo.byte_count, _stream_object(cipher, photo.object_key))

    return ArchiveExport(
        file_name=f"hitokoma-{today}.zip",
        estimated_byte_count=sum(file.byte_count + FILE_OVERHEAD_BYTES for file in list_files()),
        chunks=_stream_zip(list_files()),
    )


def _read_entries(user: User, cipher: Cipher) -> Iterator[ArchivedEntry]:
    """Yield the user's entries by their local time, the newest first."""
    local_seconds = extract("epoch", Entry.occurred_at) + Entry.utc_offset_minutes * 60
    result = db.session.execute(
        select(Entry.__table__)
        .filter_by(user_id=user.id, deleted_at=None)
        .order_by(local_seconds.desc(), Entry.id)
        .execution_options(yield_per=ENTRY_BATCH_SIZE)
    )
    for rows in result.partitions():
        photo_ids = [photo_id for row in rows for photo_id in row.photo_ids]
        photo_rows = db.session.execute(
            select(Photo.id, Photo.entry_id, Photo.taken_at, Photo.object_key, Photo.byte_count)
            .filter_by(user_id=user.id, deleted_at=None)
            .where(match_any_id(Photo.id, photo_ids))
        )
        photos = {photo.id: photo for photo in photo_rows}
        yield from (_build_archived_entry(row, cipher, photos) for row in rows)


def _build_archived_entry(
    entry: ColumnRow, cipher: Cipher, photos: Mapping[UUID, ColumnRow]
) -> ArchivedEntry:
    local_date = convert_to_local_time(entry.occurred_at, entry.utc_offset_minutes).date()
    stored_photos = [
        _StoredPhoto(
            id=photo_id,
            path=f"photos/{local_date}_{photo_id}.jpg",
            taken_at=photo.taken_at,
            object_key=photo.object_key,
            byte_count=photo.byte_count,
        )
        for photo_id in entry.photo_ids
        if (photo := photos.get(photo_id)) and photo.entry_id == entry.id
    ]
    text = decrypt_entry_text(cipher, entry.encrypted_text)
    return ArchivedEntry(
        id=entry.id,
        content=EntryCopy(
            note=text.note,
            occurred_at=entry.occurred_at,
            utc_offset_minutes=entry.utc_offset_minutes,
            place_name=text.place_name,
            photo_ids=tuple(photo.id for photo in stored_photos),
            tags=text.tags,
            is_favorite=entry.is_favorite,
        ),
        tag_source=entry.tag_source,
        created_at=entry.created_at,
        photos=stored_photos,
    )


def _build_document(path: str, chunks: Iterable[bytes]) -> _File:
    stored_chunks = CompressedItems(chunks)
    return _File(path, sum(map(len, stored_chunks)), stored_chunks)


def _stream_object(cipher: Cipher, object_key: str) -> Iterator[bytes]:
    yield cipher.decrypt_bytes(get_object_store().read_object(object_key))


def _stream_zip(files: Iterable[_File]) -> Iterator[bytes]:
    # JPEG does not compress. Deflate at level 0 replaces the stored method, which some unzip
    # tools refuse in a streamed archive.
    archive = ZipStream(compress_type=ZIP_DEFLATED, compress_level=0)
    for file in files:
        archive.add(iter(file.chunks), file.path, size=file.byte_count)
        yield from archive.file()
    yield from archive.footer()
