"""Encrypted, expiring tokens that carry state from one hosted page to the next."""

from datetime import datetime
from typing import Any

from cryptography.fernet import InvalidToken

from hitokoma.dependencies import get_config
from hitokoma.encryption import Cipher, derive_cipher
from hitokoma.pages.responses import InvalidLinkError


def encode_token(kind: str, value: object, expires_at: datetime) -> str:
    return _get_cipher(kind).encrypt_json([value, expires_at.timestamp()]).decode()


def decode_token(kind: str, token: str, now: datetime) -> Any:
    """:raises InvalidLinkError: token is forged, expired or of another kind."""
    try:
        value, expiry_timestamp = _get_cipher(kind).decrypt_json(token.encode())
    except InvalidToken as error:
        raise InvalidLinkError(f"The token is not of kind={kind}") from error
    if expiry_timestamp <= now.timestamp():
        raise InvalidLinkError(f"The token of kind={kind} has expired")
    return value


def _get_cipher(kind: str) -> Cipher:
    return derive_cipher(get_config().keys.signing_key, f"page_token:{kind}")
