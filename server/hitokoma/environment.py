"""Reads the production configuration from environment variables."""

import json
from collections.abc import Callable, Mapping
from pathlib import Path
from typing import cast, get_args
from urllib.parse import urlsplit

import jwt
from cryptography.fernet import Fernet
from cryptography.x509 import load_der_x509_certificate

from hitokoma.config import (
    DEFAULT_MAX_SOCKET_COUNT,
    AppleSignInConfig,
    AppStoreConfig,
    Config,
    GooglePlayConfig,
    KeyConfig,
    ModelServerConfig,
    OperatorConfig,
    SmtpConfig,
    SmtpSecurity,
)

MIN_KEY_LENGTH = 32


class ConfigError(Exception):
    """An environment variable is missing or invalid."""


class _Variables:
    """Typed access to environment variables. A blank variable counts as unset."""

    def __init__(self, environment: Mapping[str, str]) -> None:
        self._environment = environment

    def find_text(self, name: str) -> str | None:
        return self._environment.get(name, "").strip() or None

    def get_text(self, name: str, default: str | None = None) -> str:
        value = self.find_text(name) or default
        if value is None:
            raise ConfigError(f"{name} is not set")
        return value

    def get_integer(self, name: str, default: int | None = None) -> int:
        value = self.get_text(name, None if default is None else str(default))
        if not value.isdecimal():
            raise ConfigError(f"{name}={value!r} is not a non-negative integer")
        return int(value)

    def get_list(self, name: str) -> list[str]:
        return [item.strip() for item in self.get_text(name).split(",")]

    def get_key(self, name: str) -> str:
        key = self.get_text(name)
        if len(key) < MIN_KEY_LENGTH:
            raise ConfigError(f"{name} has {len(key)} characters; the minimum is {MIN_KEY_LENGTH}")
        return key

    def read_file(self, name: str, parse: Callable[[bytes], object], file_format: str) -> bytes:
        """Return the content of the file at the path in name, if parse accepts it."""
        path = self.get_text(name)
        try:
            content = Path(path).read_bytes()
            parse(content)
        except OSError as error:
            raise ConfigError(f"{name}={path!r} is not readable: {error.strerror}") from error
        except (KeyError, TypeError, ValueError, jwt.InvalidKeyError) as error:
            raise ConfigError(f"{name}={path!r} is not {file_format}") from error
        return content


def load_config(environment: Mapping[str, str]) -> Config:
    """Build the production configuration.

    :raises ConfigError: a required variable is unset, or a value is invalid or unsafe.
    """
    variables = _Variables(environment)
    return Config(
        database_url=_load_database_url(variables),
        object_directory=_load_object_directory(variables),
        public_url=_load_public_url(variables),
        trusted_proxy_count=variables.get_integer("TRUSTED_PROXY_COUNT", 1),
        max_socket_count=variables.get_integer("MAX_SOCKET_COUNT", DEFAULT_MAX_SOCKET_COUNT),
        keys=_load_keys(variables),
        smtp=_load_smtp(variables),
        operator=_load_operator(variables),
        apple_sign_in=_load_apple_sign_in(variables),
        app_store=_load_app_store(variables),
        google_play=_load_google_play(variables),
        model_server=load_model_server_config(environment),
    )


def load_model_server_config(environment: Mapping[str, str]) -> ModelServerConfig | None:
    variables = _Variables(environment)
    base_url = variables.find_text("MODEL_BASE_URL")
    if base_url is None:
        return None
    if not base_url.startswith(("http://", "https://")):
        raise ConfigError("MODEL_BASE_URL does not start with http:// or https://")
    return ModelServerConfig(
        base_url=base_url.rstrip("/"),
        model=variables.get_text("MODEL_NAME"),
        api_key=variables.find_text("MODEL_API_KEY"),
        timeout_seconds=variables.get_integer("MODEL_TIMEOUT_SECONDS", 45),
        context_tokens=variables.get_integer("MODEL_CONTEXT_TOKENS", 4096),
    )


def _load_database_url(variables: _Variables) -> str:
    database_url = variables.get_text("DATABASE_URL")
    if not database_url.startswith(("postgresql://", "postgresql+psycopg://", "postgres://")):
        raise ConfigError("DATABASE_URL does not start with postgresql://")
    return database_url


def _load_object_directory(variables: _Variables) -> Path:
    directory = Path(variables.get_text("OBJECT_DIRECTORY"))
    if not directory.is_dir():
        raise ConfigError(f"OBJECT_DIRECTORY={str(directory)!r} is not an existing directory")
    return directory.resolve()


def _load_public_url(variables: _Variables) -> str:
    public_url = variables.get_text("PUBLIC_URL").rstrip("/")
    if public_url != f"https://{urlsplit(public_url).netloc}":
        raise ConfigError(f"PUBLIC_URL={public_url!r} is not an https:// origin without a path")
    return public_url


def _load_keys(variables: _Variables) -> KeyConfig:
    master_keys = tuple(variables.get_list("MASTER_KEYS"))
    for index, master_key in enumerate(master_keys):
        try:
            Fernet(master_key)
        except ValueError as error:
            raise ConfigError(
                f"MASTER_KEYS has an invalid key at index {index}; run `hitokoma generate-key`"
            ) from error
    return KeyConfig(
        master_keys=master_keys,
        lookup_key=variables.get_key("LOOKUP_KEY"),
        signing_key=variables.get_key("SIGNING_KEY"),
    )


def _load_smtp(variables: _Variables) -> SmtpConfig:
    security = variables.get_text("SMTP_SECURITY", "starttls").lower()
    if security not in get_args(SmtpSecurity):
        raise ConfigError(f"SMTP_SECURITY={security!r} is not one of {get_args(SmtpSecurity)}")
    username = variables.find_text("SMTP_USERNAME")
    return SmtpConfig(
        host=variables.get_text("SMTP_HOST"),
        port=variables.get_integer("SMTP_PORT", 587),
        security=cast(SmtpSecurity, security),
        sender=variables.get_text("SMTP_SENDER"),
        username=username,
        password=variables.get_text("SMTP_PASSWORD") if username else None,
    )


def _load_operator(variables: _Variables) -> OperatorConfig:
    return OperatorConfig(
        name=variables.get_text("OPERATOR_NAME"),
        email=variables.get_text("OPERATOR_EMAIL"),
        representative=variables.find_text("OPERATOR_REPRESENTATIVE"),
        address=variables.find_text("OPERATOR_ADDRESS"),
        phone_number=variables.find_text("OPERATOR_PHONE_NUMBER"),
    )


def _load_apple_sign_in(variables: _Variables) -> AppleSignInConfig | None:
    client_id = variables.find_text("APPLE_CLIENT_ID")
    if client_id is None:
        return None
    return AppleSignInConfig(
        client_id=client_id,
        team_id=variables.get_text("APPLE_TEAM_ID"),
        key_id=variables.get_text("APPLE_KEY_ID"),
        private_key=variables.read_file(
            "APPLE_PRIVATE_KEY_FILE", _parse_apple_key, "a P-256 key in PEM form"
        ).decode(),
    )


def _load_product_id(variables: _Variables) -> str:
    return variables.get_text("SUBSCRIPTION_PRODUCT_ID", "hitokoma_plus_monthly")


def _load_app_store(variables: _Variables) -> AppStoreConfig | None:
    bundle_id = variables.find_text("APP_STORE_BUNDLE_ID")
    if bundle_id is None:
        return None
    root_certificate = variables.read_file(
        "APP_STORE_ROOT_CERTIFICATE_FILE", load_der_x509_certificate, "a certificate in DER form"
    )
    return AppStoreConfig(
        bundle_id=bundle_id,
        app_apple_id=variables.get_integer("APP_STORE_APP_APPLE_ID"),
        product_id=_load_product_id(variables),
        root_certificates=(root_certificate,),
    )


def _load_google_play(variables: _Variables) -> GooglePlayConfig | None:
    package_name = variables.find_text("GOOGLE_PLAY_PACKAGE_NAME")
    if package_name is None:
        return None
    return GooglePlayConfig(
        package_name=package_name,
        product_id=_load_product_id(variables),
        notification_email=variables.get_text("GOOGLE_PLAY_NOTIFICATION_EMAIL"),
        service_account_json=variables.read_file(
            "GOOGLE_PLAY_SERVICE_ACCOUNT_FILE", _parse_google_key, "a service account's JSON key"
        ).decode(),
    )


def _parse_apple_key(content: bytes) -> jwt.Key:
    return jwt.Key.load(content, "ES256")


def _parse_google_key(content: bytes) -> jwt.Key:
    return jwt.Key.load(json.loads(content.decode())["private_key"], "RS256")
