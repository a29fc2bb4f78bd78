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


class EmailIdentity(Model):
    __tablename__ = "email_identities"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    email_hash: Mapped[bytes] = mapped_column(unique=True)
    encrypted_email: Mapped[bytes]


class AppleIdentity(Model):
    __tablename__ = "apple_identities"

    subject_hash: Mapped[bytes] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    # Kept only so that account deletion can revoke it.
    encrypted_refresh_token: Mapped[bytes]
    signed_in_at: Mapped[datetime]


class EmailCode(Model):
    """A mailed code. The row outlives the code because the rate limits count rows."""

    __tablename__ = "email_codes"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    # The account whose deletion removes the row. None while the address has no account.
    user_id: Mapped[UserId | None] = mapped_column(index=True)
    request_hash: Mapped[bytes]
    email_hash: Mapped[bytes] = mapped_column(index=True)
    network_hash: Mapped[bytes] = mapped_column(index=True)
    code_hash: Mapped[bytes]
    remaining_attempt_count: Mapped[int]
    created_at: Mapped[datetime]


class AuthorizationCode(Model):
    __tablename__ = "authorization_codes"

    code_hash: Mapped[bytes] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    code_challenge: Mapped[str]
    redirect_uri: Mapped[str]
    expires_at: Mapped[datetime]
