"""User rows: creation, the per-user lock and the data key."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select

from hitokoma.accounts.models import User
from hitokoma.dependencies import get_master_cipher
from hitokoma.encryption import Cipher, generate_key
from hitokoma.errors import UnauthorizedError
from hitokoma.extensions import db

_LOCK_USER = (
    select(User)
    .filter_by(id=bindparam("user_id"))
    # FOR NO KEY UPDATE: other transactions can still insert rows that reference the user.
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


class AccountDeletedError(UnauthorizedError):
    def __init__(self, user_id: UUID) -> None:
        super().__init__(f"The account with user_id={user_id} is deleted")


def add_user(now: datetime) -> User:
    """Insert a user with a new data key. The caller commits."""
    wrapped_data_key = get_master_cipher().encrypt_text(generate_key())
    user = User(id=uuid4(), created_at=now, wrapped_data_key=wrapped_data_key)
    db.session.add(user)
    db.session.flush()
    return user


def get_user(user_id: UUID) -> User:
    """Return the user with user_id.

    :raises AccountDeletedError: the account does not exist any more.
    """
    user = db.session.get(User, user_id)
    if user is None or user.is_deleted:
        raise AccountDeletedError(user_id)
    return user


def lock_user(user: User) -> None:
    """Lock the user's row until the transaction ends, and reload user from it.

    The lock serializes all changes to the user's entries, photos and quotas. Take it before
    reading the rows to change, and do no model call or image work while holding it.

    :raises AccountDeletedError: the account was deleted after user was loaded.
    """
    locked_user = db.session.scalar(_LOCK_USER, {"user_id": user.id})
    if locked_user is None or locked_user.is_deleted:
        raise AccountDeletedError(user.id)


def get_user_cipher(user: User) -> Cipher:
    """Return the cipher of the user's data. It unwraps the data key, so call it once per batch."""
    if user.wrapped_data_key is None:
        raise AccountDeletedError(user.id)
    return Cipher(get_master_cipher().decrypt_bytes(user.wrapped_data_key))
