"""The configuration of a server that runs on a developer's machine."""

import re
from pathlib import Path

from hitokoma.config import APP_REDIRECT_URI, Config, KeyConfig, OperatorConfig, SmtpConfig
from hitokoma.encryption import generate_key

LOOPBACK_HOST = "127.0.0.1"
LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"
EXPO_GO_ORIGIN_PATTERN = r"exp://[a-zA-Z0-9.-]+(:\d+)?"
PATH_PATTERN = r"(/[a-zA-Z0-9._/-]*)?"


def generate_keys() -> KeyConfig:
    return KeyConfig(
        master_keys=(generate_key(),), lookup_key=generate_key(), signing_key=generate_key()
    )


def build_local_config(
    database_url: str, object_directory: Path, keys: KeyConfig, smtp_port: int = 0
) -> Config:
    """Build a configuration for plain HTTP. With smtp_port=0, sending mail fails."""
    return Config(
        database_url=database_url,
        object_directory=object_directory,
        keys=keys,
        smtp=SmtpConfig(
            host=LOOPBACK_HOST, port=smtp_port, security="none", sender="no-reply@hitokoma.example"
        ),
        operator=OperatorConfig(name="ひとこま（開発環境）", email="support@hitokoma.example"),
        # A phone and the browser preview reach the same server under different addresses.
        public_url=None,
        redirect_uri_patterns=(
            re.escape(APP_REDIRECT_URI),
            EXPO_GO_ORIGIN_PATTERN + PATH_PATTERN,
            LOOPBACK_ORIGIN_PATTERN + PATH_PATTERN,
        ),
    )
