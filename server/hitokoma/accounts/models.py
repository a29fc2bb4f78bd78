from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hitokoma.extensions import Model

DEFAULT_TIMEZONE = "Asia/Tokyo"

# The owner column of a per-user table. Deleting the user's row deletes the owned rows.
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


class User(Model):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]
    timezone: Mapped[str] = mapped_column(default=DEFAULT_TIMEZONE)
    pro_expires_at: Mapped[datetime | None]
    # The user's data key, encrypted with a master key. None once the account is deleted.
    wrapped_data_key: Mapped[bytes | None]
    photo_count: Mapped[int] = mapped_column(default=0)
    # The revision of the most recently changed entry.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    # Revisions are comparable only within an epoch. Restoring a backup starts a new one.
    sync_epoch: Mapped[UUID] = mapped_column(default=uuid4)

    @property
    def is_deleted(self) -> bool:
        return self.wrapped_data_key is None

    def is_pro(self, now: datetime) -> bool:
        return self.pro_expires_at is not None and now < self.pro_expires_at


class Session(Model):
    __tablename__ = "sessions"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
