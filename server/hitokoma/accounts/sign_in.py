"""Resolves a proven e-mail address or Apple account to its user."""

from datetime import datetime

from hitokoma.accounts.apple_client import AppleAccount
from hitokoma.accounts.apple_identities import get_or_create_apple_user, link_apple_account
from hitokoma.accounts.email_codes import CodeRequest, redeem_code
from hitokoma.accounts.identities import find_email_user, get_or_create_email_user
from hitokoma.accounts.models import User
from hitokoma.extensions import db


def identify_email_user(
    code_request: CodeRequest, typed_code: str, now: datetime, *, can_register: bool
) -> User | None:
    """Return None only if the address has no account and can_register is False."""
    redeem_code(code_request, typed_code, now)
    email = code_request.email
    user = get_or_create_email_user(email, now) if can_register else find_email_user(email)
    db.session.commit()
    return user


def identify_apple_user(account: AppleAccount, now: datetime, *, can_register: bool) -> User | None:
    """Return None only if account has no user and can_register is False."""
    resolve_user = get_or_create_apple_user if can_register else link_apple_account
    user = resolve_user(account, now)
    db.session.commit()
    return user
