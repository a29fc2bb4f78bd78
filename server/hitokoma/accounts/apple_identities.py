"""The Apple accounts by which a user signs in."""

from datetime import datetime

from sqlalchemy import select

from hitokoma.accounts.apple_client import AppleAccount, AppleEvent
from hitokoma.accounts.identities import find_email_user, get_or_create_email_user
from hitokoma.accounts.models import AppleIdentity, User
from hitokoma.accounts.sessions import delete_user_sessions
from hitokoma.accounts.users import add_user, get_user, get_user_cipher, lock_user
from hitokoma.advisory_locks import lock_hash
from hitokoma.extensions import db
from hitokoma.identifiers import hash_identifier
from hitokoma.live.events import LiveEvent, publish_event

CONSENT_REVOKED_EVENT = "consent-revoked"


def link_apple_account(account: AppleAccount, now: datetime) -> User | None:
    """Attach account to the user with its subject or verified address. The caller commits.

    :returns: None if no such user exists.
    """
    subject_hash = _hash_subject(account.subject)
    lock_hash(subject_hash)
    user = db.session.scalar(select(User).join(AppleIdentity).filter_by(subject_hash=subject_hash))
    if user is None and account.verified_email is not None:
        user = find_email_user(account.verified_email)
    if user is not None:
        _store_identity(user, account, now)
    return user


def get_or_create_apple_user(account: AppleAccount, now: datetime) -> User:
    """Return the user of account, or a new user. The caller commits."""
    if user := link_apple_account(account, now):
        return user
    # A relay address accepts mail only from registered senders, so it is no way to sign in.
    if account.verified_email is None or account.is_private_email:
        user = add_user(now)
    else:
        user = get_or_create_email_user(account.verified_email, now)
    _store_identity(user, account, now)
    return user


def list_refresh_tokens(user: User) -> list[str]:
    encrypted_tokens = db.session.scalars(
        select(AppleIdentity.encrypted_refresh_token).filter_by(user_id=user.id)
    )
    return list(map(get_user_cipher(user).decrypt_text, encrypted_tokens))


def apply_apple_event(event: AppleEvent) -> None:
    """Sign out a user who withdrew consent. The identity stays, so the diary remains reachable."""
    identity = db.session.get(AppleIdentity, _hash_subject(event.subject))
    if identity is None or event.type != CONSENT_REVOKED_EVENT:
        return
    if identity.signed_in_at <= event.issued_at:
        delete_user_sessions(get_user(identity.user_id))
        publish_event(identity.user_id, LiveEvent.ACCOUNT_CHANGED)
        db.session.commit()


def _hash_subject(subject: str) -> bytes:
    return hash_identifier("apple_subject", subject)


def _store_identity(user: User, account: AppleAccount, now: datetime) -> None:
    lock_user(user)
    db.session.merge(
        AppleIdentity(
            subject_hash=_hash_subject(account.subject),
            user_id=user.id,
            encrypted_refresh_token=get_user_cipher(user).encrypt_text(account.refresh_token),
            signed_in_at=now,
        )
    )
