from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from hitokoma.accounts.models import UserId
from hitokoma.extensions import Model


class Photo(Model):
    """An uploaded photo. It counts toward `User.photo_count` while deleted_at is None."""

    __tablename__ = "photos"
    __table_args__ = (Index(None, "user_id", "entry_id"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    entry_id: Mapped[UUID]
    object_key: Mapped[str]
    thumbnail_key: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
    byte_count: Mapped[int]
    taken_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    # The objects are erased. The row remains so that a stale copy cannot list the photo again.
    is_purged: Mapped[bool] = mapped_column(default=False)
