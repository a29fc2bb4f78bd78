"""Typed settings. `hitokoma.environment` builds them from environment variables."""

import re
from dataclasses import dataclass, field
from pathlib import Path
from typing import Literal

APP_REDIRECT_URI = "hitokoma://sign-in"
# Leaves 50 of gunicorn's 200 threads for HTTP requests.
DEFAULT_MAX_SOCKET_COUNT = 150

SmtpSecurity = Literal["starttls", "tls", "none"]


@dataclass(frozen=True, kw_only=True)
class KeyConfig:
    # The first master key wraps data keys; the others only unwrap them during a rotation.
    master_keys: tuple[str, ...] = field(repr=False)
    # HMAC key of the hashes by which rows are found. Changing it makes those rows unreachable.
    lookup_key: str = field(repr=False)
    # Signs short-lived values such as photo URLs.
    signing_key: str = field(repr=False)


@dataclass(frozen=True, kw_only=True)
class SmtpConfig:
    host: str
    port: int
    security: SmtpSecurity
    sender: str
    username: str | None = None
    password: str | None = field(default=None, repr=False)


@dataclass(frozen=True, kw_only=True)
class OperatorConfig:
    """The seller's details, shown on the legal pages."""

    name: str
    email: str
    representative: str | None = None
    address: str | None = None
    phone_number: str | None = None


@dataclass(frozen=True, kw_only=True)
class AppleSignInConfig:
    client_id: str
    team_id: str
    key_id: str
    private_key: str = field(repr=False)
    base_url: str = "https://appleid.apple.com"


@dataclass(frozen=True, kw_only=True)
class AppStoreConfig:
    bundle_id: str
    app_apple_id: int
    product_id: str
    root_certificates: tuple[bytes, ...] = field(repr=False)


@dataclass(frozen=True, kw_only=True)
class GooglePlayConfig:
    package_name: str
    product_id: str
    service_account_json: str = field(repr=False)
    # The service account that signs the Pub/Sub push requests.
    notification_email: str
    base_url: str = "https://androidpublisher.googleapis.com"
    keys_url: str = "https://www.googleapis.com/oauth2/v3/certs"


@dataclass(frozen=True, kw_only=True)
class ModelServerConfig:
    """An OpenAI-compatible server that the operator runs."""

    base_url: str
    model: str
    timeout_seconds: float
    context_tokens: int
    api_key: str | None = field(default=None, repr=False)


@dataclass(frozen=True, kw_only=True)
class Config:
    database_url: str = field(repr=False)
    object_directory: Path
    keys: KeyConfig
    smtp: SmtpConfig
    operator: OperatorConfig
    # Origin of absolute URLs, without a trailing slash. None: the origin of each request.
    public_url: str | None
    trusted_proxy_count: int = 0
    max_socket_count: int = DEFAULT_MAX_SOCKET_COUNT
    redirect_uri_patterns: tuple[str, ...] = (re.escape(APP_REDIRECT_URI),)
    apple_sign_in: AppleSignInConfig | None = None
    app_store: AppStoreConfig | None = None
    google_play: GooglePlayConfig | None = None
    model_server: ModelServerConfig | None = None

    def is_redirect_uri_allowed(self, redirect_uri: str) -> bool:
        return any(re.fullmatch(pattern, redirect_uri) for pattern in self.redirect_uri_patterns)
