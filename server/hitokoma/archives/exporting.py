"""Streams an account as a ZIP. Only one photo is in memory at a time."""

from collections.abc import Iterator, Mapping
from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from zipstream import ZIP_DEFLATED, ZipStream

from hitokoma.accounts.models import User
from hitokoma.accounts.users import get_user_cipher
from hitokoma.archives.index_page import INDEX_PAGE_NAME, render_index_page
from hitokoma.archives.manifest import MANIFEST_NAME, ArchivedEntry, ArchivedPhoto, encode_manifest
from hitokoma.encryption import Cipher
from hitokoma.entries.models import Entry
from hitokoma.extensions import db, release_connection
from hitokoma.photos.models import Photo
from hitokoma.photos.storage import PhotoSize, read_photo_object

ENTRY_BATCH_SIZE = 500
# Approximate size of a file's two headers, its data descriptor and its Deflate block headers.
FILE_OVERHEAD_BYTES = 250


@dataclass(frozen=True, kw_only=True)
class ArchiveExport:
    file_name: str
    estimated_byte_count: int
    # Needs the application context, but no database connection.
    chunks: Iterator[bytes]


def export_archive(user: User, now: datetime) -> ArchiveExport:
    photo_rows = db.session.scalars(select(Photo).filter_by(user_id=user.id, deleted_at=None))
    photos = {photo.id: photo for photo in photo_rows}
    entries = _list_archived_entries(user, photos)
    release_connection()
    today = now.astimezone(ZoneInfo(user.timezone)).date()
    documents = {
        INDEX_PAGE_NAME: render_index_page(entries, today).encode(),
        MANIFEST_NAME: encode_manifest(entries, now),
    }
    # JPEG does not compress. Deflate at level 0 replaces the stored method, which some unzip
    # tools refuse in a streamed archive.
    archive = ZipStream(compress_type=ZIP_DEFLATED, compress_level=0)
    for name, content in documents.items():
        archive.add(content, name)
    for entry in entries:
        for archived_photo in entry.photos:
            photo = photos[archived_photo.id]
            archive.add(_stream_photo(user, photo), archived_photo.path, size=photo.byte_count)
    file_sizes = [*map(len, documents.values()), *(photo.byte_count for photo in photos.values())]
    return ArchiveExport(
        file_name=f"hitokoma-{today}.zip",
        estimated_byte_count=sum(size + FILE_OVERHEAD_BYTES for size in file_sizes),
        chunks=iter(archive),
    )


def _list_archived_entries(user: User, photos: Mapping[UUID, Photo]) -> list[ArchivedEntry]:
    cipher = get_user_cipher(user)
    entries = db.session.scalars(
        select(Entry)
        .filter_by(user_id=user.id, deleted_at=None)
        .order_by(Entry.occurred_at.desc(), Entry.id)
        .execution_options(yield_per=ENTRY_BATCH_SIZE)
    )
    return [_build_archived_entry(entry, cipher, photos) for entry in entries]


def _build_archived_entry(
    entry: Entry, cipher: Cipher, photos: Mapping[UUID, Photo]
) -> ArchivedEntry:
    local_date = entry.local_occurred_at.date()
    uploaded_ids = tuple(
        photo_id
        for photo_id in entry.photo_ids
        if photo_id in photos and photos[photo_id].entry_id == entry.id
    )
    return ArchivedEntry(
        id=entry.id,
        content=replace(entry.read_copy(cipher), photo_ids=uploaded_ids, stamps={}),
        tag_source=entry.tag_source,
        created_at=entry.created_at,
        photos=[
            ArchivedPhoto(
                photo_id, f"photos/{local_date}_{photo_id}.jpg", photos[photo_id].taken_at
            )
            for photo_id in uploaded_ids
        ],
    )


def _stream_photo(user: User, photo: Photo) -> Iterator[bytes]:
    yield read_photo_object(user, photo, PhotoSize.FULL)
