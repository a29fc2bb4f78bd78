"""Session tokens: random, stored hashed, revocable, and expiring when unused."""

import hashlib
import secrets
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update

from hitokoma.accounts.models import Session, User
from hitokoma.errors import UnauthorizedError
from hitokoma.extensions import db

SESSION_IDLE_TIMEOUT = timedelta(days=180)
# Recording every use would add a write to every request.
LAST_USE_RESOLUTION = timedelta(hours=1)

_SELECT_SESSION = select(Session).filter_by(token_hash=bindparam("token_hash"))


def add_session(user: User, now: datetime) -> str:
    """Insert a session and return its token. The caller commits."""
    token = secrets.token_urlsafe(32)
    db.session.add(
        Session(token_hash=_hash_token(token), user_id=user.id, created_at=now, last_used_at=now)
    )
    return token


def authenticate_token(token: str, now: datetime) -> Session:
    """Return the session of token, with its user loaded, and record the use.

    :raises UnauthorizedError: token is unknown, revoked or expired.
    """
    session = db.session.scalar(_SELECT_SESSION, {"token_hash": _hash_token(token)})
    if session is None or session.last_used_at <= now - SESSION_IDLE_TIMEOUT:
        raise UnauthorizedError("The session token is unknown, revoked or expired")
    if session.last_used_at <= now - LAST_USE_RESOLUTION:
        db.session.execute(
            update(Session).filter_by(token_hash=session.token_hash).values(last_used_at=now)
        )
        db.session.commit()
    return session


def list_active_token_hashes(user_id: UUID, now: datetime) -> Sequence[bytes]:
    return db.session.scalars(
        select(Session.token_hash).where(
            Session.user_id == user_id, Session.last_used_at > now - SESSION_IDLE_TIMEOUT
        )
    ).all()


def revoke_session(session: Session) -> None:
    db.session.execute(delete(Session).filter_by(token_hash=session.token_hash))
    db.session.commit()


def delete_user_sessions(user: User) -> None:
    """Revoke every session of user. The caller commits."""
    db.session.execute(delete(Session).filter_by(user_id=user.id))


def delete_expired_sessions(now: datetime) -> None:
    db.session.execute(delete(Session).where(Session.last_used_at <= now - SESSION_IDLE_TIMEOUT))
    db.session.commit()


def _hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode(errors="replace")).digest()
