from dataclasses import dataclass
from datetime import datetime, timedelta, timezone
from enum import StrEnum
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, Enum, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from hitokoma.accounts.models import User, UserId
from hitokoma.encryption import Cipher
from hitokoma.entries.merging import EntryCopy, Stamp
from hitokoma.extensions import Model
from hitokoma.photos.models import Photo


def convert_to_local_time(time: datetime, utc_offset_minutes: int) -> datetime:
    return time.astimezone(_get_timezone(utc_offset_minutes))


@cache
def _get_timezone(utc_offset_minutes: int) -> timezone:
    return timezone(timedelta(minutes=utc_offset_minutes))


class TagSource(StrEnum):
    AI = "ai"
    USER = "user"
    MIXED = "mixed"


@dataclass(frozen=True)
class EntryText:
    """The encrypted part of an entry."""

    note: str = ""
    place_name: str | None = None
    tags: tuple[str, ...] = ()


def decrypt_entry_text(cipher: Cipher, encrypted_text: bytes) -> EntryText:
    text = cipher.decrypt_json(encrypted_text)
    return EntryText(text["note"], text["place_name"], tuple(text["tags"]))


class Entry(Model):
    """A diary entry, or its tombstone when deleted_at is set."""

    __tablename__ = "entries"
    __table_args__ = (UniqueConstraint("user_id", "revision"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    # A tombstone keeps its text until the purge job runs, so readers must check deleted_at.
    encrypted_text: Mapped[bytes]
    occurred_at: Mapped[datetime]
    utc_offset_minutes: Mapped[int]
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    # Kept permanently, so that a stale copy cannot list these photos again.
    removed_photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    # By photo id, the id of the overflow entry to which a merge moved the photo.
    photo_destinations: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    # The width and height of each uploaded photo by id, so that a response needs no photo query.
    photo_dimensions: Mapped[dict[str, dict[str, int]]] = mapped_column(JSONB, default=dict)
    is_favorite: Mapped[bool]
    tag_source: Mapped[TagSource] = mapped_column(Enum(TagSource, native_enum=False))
    is_tagging_pending: Mapped[bool]
    # The stamp of each field's latest edit, in the API's JSON form.
    stamps: Mapped[dict[str, Any]] = mapped_column(JSONB)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]

    @property
    def local_occurred_at(self) -> datetime:
        """occurred_at in the UTC offset at which the entry happened."""
        return convert_to_local_time(self.occurred_at, self.utc_offset_minutes)

    def read_text(self, cipher: Cipher) -> EntryText:
        return decrypt_entry_text(cipher, self.encrypted_text)

    def write_text(self, cipher: Cipher, text: EntryText) -> None:
        self.encrypted_text = cipher.encrypt_json(text)

    def read_copy(self, cipher: Cipher) -> EntryCopy:
        text = self.read_text(cipher)
        return EntryCopy(
            note=text.note,
            occurred_at=self.occurred_at,
            utc_offset_minutes=self.utc_offset_minutes,
            place_name=text.place_name,
            photo_ids=tuple(self.photo_ids),
            removed_photo_ids=frozenset(self.removed_photo_ids),
            tags=text.tags,
            is_favorite=self.is_favorite,
            stamps={
                name: Stamp(stamp["updatedAt"], UUID(stamp["mutationId"]))
                for name, stamp in self.stamps.items()
            },
        )

    def write_copy(self, cipher: Cipher, copy: EntryCopy) -> None:
        """Overwrite the entry. A photo that was removed stays removed unless copy lists it."""
        self.write_text(cipher, EntryText(copy.note, copy.place_name, copy.tags))
        self.occurred_at = copy.occurred_at
        self.utc_offset_minutes = copy.utc_offset_minutes
        self.photo_ids = list(copy.photo_ids)
        removed_ids = copy.removed_photo_ids.union(self.removed_photo_ids or ())
        self.removed_photo_ids = sorted(removed_ids.difference(copy.photo_ids))
        self.is_favorite = copy.is_favorite
        self.stamps = {
            name: {"updatedAt": stamp.updated_at, "mutationId": str(stamp.mutation_id)}
            for name, stamp in copy.stamps.items()
        }

    def remove_photo(self, photo_id: UUID) -> None:
        self.photo_ids = [listed_id for listed_id in self.photo_ids if listed_id != photo_id]
        self.removed_photo_ids = [*self.removed_photo_ids, photo_id]

    def record_uploaded_photo(self, photo: Photo) -> None:
        dimensions = {"width": photo.width, "height": photo.height}
        self.photo_dimensions = {**self.photo_dimensions, str(photo.id): dimensions}

    def assign_next_revision(self, locked_user: User, now: datetime) -> None:
        """Make phones pull the entry again. The user's lock keeps revisions in commit order."""
        locked_user.revision += 1
        self.assign_current_revision(locked_user, now)

    def assign_current_revision(self, locked_user: User, now: datetime) -> None:
        self.revision = locked_user.revision
        self.updated_at = now
