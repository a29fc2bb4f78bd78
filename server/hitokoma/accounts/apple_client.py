"""Client of the Sign in with Apple REST API."""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from typing import Any
from urllib.parse import urlencode

import httpx
import jwt

from hitokoma.accounts.errors import AppleUnavailableError, InvalidAppleTokenError
from hitokoma.config import AppleSignInConfig, Config
from hitokoma.dependencies import get_config
from hitokoma.errors import NotFoundError
from hitokoma.identity_tokens import IdentityTokenVerifier

APPLE_ISSUER = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
REQUEST_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class AppleAccount:
    subject: str
    verified_email: str | None
    is_private_email: bool
    refresh_token: str


@dataclass(frozen=True)
class AppleEvent:
    type: str
    subject: str
    issued_at: datetime


class AppleClient:
    """Methods that contact Apple raise AppleUnavailableError or InvalidAppleTokenError.

    :param bundle_id: The primary App ID, to which Apple addresses account events.
    """

    def __init__(self, config: AppleSignInConfig, bundle_id: str | None) -> None:
        self._config = config
        self._signing_key = jwt.Key.load(config.private_key, "ES256")
        self._http_client = httpx.Client(base_url=config.base_url, timeout=REQUEST_TIMEOUT_SECONDS)
        self._token_verifier = IdentityTokenVerifier(
            f"{config.base_url}/auth/keys",
            issuers=[APPLE_ISSUER],
            audiences=[config.client_id, bundle_id] if bundle_id else [config.client_id],
        )

    def build_authorization_url(self, redirect_uri: str, state: str, nonce: str) -> str:
        parameters = {
            "client_id": self._config.client_id,
            "redirect_uri": redirect_uri,
            "response_type": "code",
            "response_mode": "form_post",
            "scope": "email",
            "state": state,
            "nonce": nonce,
        }
        return f"{self._config.base_url}/auth/authorize?{urlencode(parameters)}"

    def exchange_code(
        self, code: str, redirect_uri: str, nonce: str, now: datetime
    ) -> AppleAccount:
        fields = {"grant_type": "authorization_code", "code": code, "redirect_uri": redirect_uri}
        with _translate_errors():
            tokens = self._post_form("/auth/token", fields, now).json()
            claims = self._token_verifier.verify_token(tokens["id_token"], now)
        if claims.get("nonce") != nonce:
            raise InvalidAppleTokenError("id_token has the nonce of another authorization request")
        has_verified_email = "email" in claims and _is_true(claims, "email_verified")
        return AppleAccount(
            subject=claims["sub"],
            verified_email=claims["email"].lower() if has_verified_email else None,
            is_private_email=_is_true(claims, "is_private_email"),
            refresh_token=tokens["refresh_token"],
        )

    def revoke_refresh_token(self, refresh_token: str, now: datetime) -> None:
        fields = {"token": refresh_token, "token_type_hint": "refresh_token"}
        with _translate_errors():
            self._post_form("/auth/revoke", fields, now)

    def verify_event(self, payload: str, now: datetime) -> AppleEvent:
        with _translate_errors():
            claims = self._token_verifier.verify_token(payload, now)
        if "events" not in claims:
            raise InvalidAppleTokenError("payload has no events claim")
        event = json.loads(claims["events"])
        return AppleEvent(event["type"], event["sub"], datetime.fromtimestamp(claims["iat"], UTC))

    def _post_form(self, path: str, fields: dict[str, str], now: datetime) -> httpx.Response:
        client_fields = {
            "client_id": self._config.client_id,
            "client_secret": self._create_client_secret(now),
        }
        return self._http_client.post(path, data=client_fields | fields).raise_for_status()

    def _create_client_secret(self, now: datetime) -> str:
        claims = {
            "iss": self._config.team_id,
            "sub": self._config.client_id,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(claims, self._signing_key, headers={"kid": self._config.key_id})


def get_apple_client() -> AppleClient:
    """:raises NotFoundError: Sign in with Apple is not configured."""
    return _create_client(get_config())


@cache
def _create_client(config: Config) -> AppleClient:
    if config.apple_sign_in is None:
        raise NotFoundError("Sign in with Apple is not configured")
    bundle_id = config.app_store.bundle_id if config.app_store else None
    return AppleClient(config.apple_sign_in, bundle_id)


def _is_true(claims: dict[str, Any], name: str) -> bool:
    """Apple sends boolean claims either as booleans or as strings."""
    return claims.get(name) in (True, "true")


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except (httpx.HTTPError, json.JSONDecodeError, jwt.PyJWKClientConnectionError) as error:
        raise AppleUnavailableError(f"Request to Apple failed: {error}") from error
    except jwt.PyJWTError as error:
        raise InvalidAppleTokenError(f"Token check failed with {type(error).__name__}") from error
