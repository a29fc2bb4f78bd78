"""The OAuth authorization-code grant with PKCE (RFC 7636) for the phone app."""

import hashlib
import hmac
import secrets
from base64 import urlsafe_b64encode
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete

from hitokoma.accounts.errors import InvalidGrantError
from hitokoma.accounts.models import AuthorizationCode, User
from hitokoma.accounts.sessions import add_session
from hitokoma.accounts.users import get_user, lock_user
from hitokoma.extensions import db
from hitokoma.identifiers import hash_identifier

CLIENT_ID = "hitokoma-app"
AUTHORIZATION_CODE_LIFETIME = timedelta(minutes=5)


@dataclass(frozen=True)
class AuthorizationRequest:
    redirect_uri: str
    code_challenge: str
    state: str | None


@dataclass(frozen=True)
class TokenGrant:
    access_token: str
    user_id: UUID
    token_type: str = "Bearer"


def issue_authorization_code(user: User, request: AuthorizationRequest, now: datetime) -> str:
    code = secrets.token_urlsafe(32)
    db.session.add(
        AuthorizationCode(
            code_hash=_hash_code(code),
            user_id=user.id,
            code_challenge=request.code_challenge,
            redirect_uri=request.redirect_uri,
            expires_at=now + AUTHORIZATION_CODE_LIFETIME,
        )
    )
    db.session.commit()
    return code


def exchange_authorization_code(
    code: str, code_verifier: str, redirect_uri: str, now: datetime
) -> TokenGrant:
    """Start a session for the owner of code. Any attempt, failed or not, consumes code.

    :raises InvalidGrantError: code is unknown, used or expired, or another argument differs from
        the authorization request.
    """
    issued_code = db.session.scalar(
        delete(AuthorizationCode).filter_by(code_hash=_hash_code(code)).returning(AuthorizationCode)
    )
    db.session.commit()
    if issued_code is None or issued_code.expires_at <= now:
        raise InvalidGrantError("code is unknown, used or expired")
    if issued_code.redirect_uri != redirect_uri:
        raise InvalidGrantError("redirect_uri differs from the authorization request")
    if not hmac.compare_digest(issued_code.code_challenge, _compute_challenge(code_verifier)):
        raise InvalidGrantError("code_verifier does not match code_challenge")
    return create_token_grant(get_user(issued_code.user_id), now)


def create_token_grant(user: User, now: datetime) -> TokenGrant:
    # The lock keeps a concurrent account deletion from missing the new session.
    lock_user(user)
    access_token = add_session(user, now)
    db.session.commit()
    return TokenGrant(access_token, user.id)


def delete_expired_authorization_codes(now: datetime) -> None:
    db.session.execute(delete(AuthorizationCode).where(AuthorizationCode.expires_at <= now))
    db.session.commit()


def _hash_code(code: str) -> bytes:
    return hash_identifier("authorization_code", code)


def _compute_challenge(code_verifier: str) -> str:
    return urlsafe_b64encode(hashlib.sha256(code_verifier.encode()).digest()).decode().rstrip("=")
