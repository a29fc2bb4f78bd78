"""The ids that an account has before an import.

They are read once: the planner has no statistics of the rows that an import adds, so a query per
batch can scan all of them.
"""

from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select

from hitokoma.accounts.models import User
from hitokoma.archives.manifest import ArchivedEntry
from hitokoma.entries.models import Entry
from hitokoma.extensions import db
from hitokoma.photos.models import Photo

ROW_BATCH_SIZE = 1000


@dataclass(frozen=True)
class AccountContents:
    entry_ids: set[UUID] = field(default_factory=set)
    deleted_entry_ids: set[UUID] = field(default_factory=set)
    photo_ids: set[UUID] = field(default_factory=set)
    deleted_photo_ids: set[UUID] = field(default_factory=set)
    # The entry id and photo id of each photo that is listed but not stored.
    pending_photos: set[tuple[UUID, UUID]] = field(default_factory=set)

    def lacks_entry(self, entry: ArchivedEntry) -> bool:
        return entry.id not in self.entry_ids and not entry.content.is_empty

    def lacks_photo(self, entry_id: UUID, photo_id: UUID) -> bool:
        """A photo that the user removed from an existing entry is not lacking."""
        if entry_id in self.entry_ids:
            return (entry_id, photo_id) in self.pending_photos
        return photo_id not in self.photo_ids

    def has_entry_row(self, entry_id: UUID) -> bool:
        return entry_id in self.entry_ids or entry_id in self.deleted_entry_ids


def read_account_contents(user: User) -> AccountContents:
    contents = AccountContents()
    for photo in db.session.execute(
        select(Photo.id, Photo.deleted_at)
        .filter_by(user_id=user.id)
        .execution_options(yield_per=ROW_BATCH_SIZE)
    ):
        (contents.deleted_photo_ids if photo.deleted_at else contents.photo_ids).add(photo.id)
    for entry in db.session.execute(
        select(Entry.id, Entry.deleted_at, Entry.photo_ids)
        .filter_by(user_id=user.id)
        .execution_options(yield_per=ROW_BATCH_SIZE)
    ):
        (contents.deleted_entry_ids if entry.deleted_at else contents.entry_ids).add(entry.id)
        pending_ids = set(entry.photo_ids) - contents.photo_ids
        contents.pending_photos.update((entry.id, photo_id) for photo_id in pending_ids)
    return contents
