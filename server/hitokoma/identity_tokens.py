"""Verification of the RS256 tokens that Apple and Google sign with published keys."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

import jwt

KEY_REQUEST_TIMEOUT_SECONDS = 10


class IdentityTokenVerifier:
    def __init__(self, keys_url: str, issuers: Sequence[str], audiences: Sequence[str]) -> None:
        self._key_client = jwt.PyJWKClient(keys_url, timeout=KEY_REQUEST_TIMEOUT_SECONDS)
        self._issuers = issuers
        self._audiences = audiences

    def verify_token(self, token: str, now: datetime) -> dict[str, Any]:
        """Return the claims of token after checking its signature, issuer, audience and expiry.

        :raises jwt.PyJWKClientConnectionError: The key set could not be downloaded.
        :raises jwt.PyJWTError: token failed a check.
        """
        claims = jwt.decode(
            token,
            self._key_client.get_signing_key_from_jwt(token),
            algorithms=["RS256"],
            issuer=self._issuers,
            audience=self._audiences,
            # PyJWT compares with the system time, so expiry is checked against now below.
            options={"require": ["exp", "iat"], "verify_exp": False, "verify_iat": False},
        )
        if claims["exp"] <= now.timestamp():
            raise jwt.ExpiredSignatureError(f"Token expired at exp={claims['exp']}")
        return claims
