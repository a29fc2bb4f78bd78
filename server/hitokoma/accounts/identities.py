"""The e-mail address by which a user signs in."""

from datetime import datetime

from sqlalchemy import select, update

from hitokoma.accounts.errors import EmailInUseError
from hitokoma.accounts.models import EmailCode, EmailIdentity, User
from hitokoma.accounts.users import add_user, get_user_cipher, lock_user
from hitokoma.advisory_locks import lock_hash
from hitokoma.extensions import db
from hitokoma.identifiers import hash_identifier


def hash_email(email: str) -> bytes:
    return hash_identifier("email", email)


def find_email_user(email: str) -> User | None:
    """Return the owner of email. It cannot gain another owner until the transaction ends."""
    email_hash = hash_email(email)
    lock_hash(email_hash)
    return db.session.scalar(select(User).join(EmailIdentity).filter_by(email_hash=email_hash))


def get_or_create_email_user(email: str, now: datetime) -> User:
    """Return the owner of the normalized, verified email, or a new user. The caller commits."""
    user = find_email_user(email)
    if user is None:
        user = add_user(now)
        _store_email(user, email)
    return user


def find_user_email(user: User) -> str | None:
    identity = db.session.get(EmailIdentity, user.id)
    return get_user_cipher(user).decrypt_text(identity.encrypted_email) if identity else None


def set_user_email(user: User, email: str) -> None:
    """Make the normalized, verified email the user's only address. The caller commits.

    :raises EmailInUseError: email belongs to another user.
    """
    owner = find_email_user(email)
    if owner is not None and owner.id != user.id:
        raise EmailInUseError("email belongs to another account")
    lock_user(user)
    _store_email(user, email)


def _store_email(user: User, email: str) -> None:
    email_hash = hash_email(email)
    encrypted_email = get_user_cipher(user).encrypt_text(email)
    db.session.merge(
        EmailIdentity(user_id=user.id, email_hash=email_hash, encrypted_email=encrypted_email)
    )
    db.session.execute(
        update(EmailCode).filter_by(email_hash=email_hash, user_id=None).values(user_id=user.id)
    )
