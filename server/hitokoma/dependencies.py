"""The collaborators that an entry point hands to `create_app`, read from the current app."""

from dataclasses import dataclass
from datetime import datetime

from flask import current_app

from hitokoma.ai.provider import AiProvider
from hitokoma.billing.receipts import ReceiptVerifiers
from hitokoma.clock import Clock
from hitokoma.config import Config
from hitokoma.encryption import Cipher
from hitokoma.object_store import ObjectStore

EXTENSION_NAME = "hitokoma"


@dataclass(frozen=True, kw_only=True)
class Dependencies:
    config: Config
    clock: Clock
    provider: AiProvider
    receipt_verifiers: ReceiptVerifiers
    master_cipher: Cipher
    object_store: ObjectStore


def _get_dependencies() -> Dependencies:
    dependencies: Dependencies = current_app.extensions[EXTENSION_NAME]
    return dependencies


def get_config() -> Config:
    return _get_dependencies().config


def get_now() -> datetime:
    return _get_dependencies().clock()


def get_provider() -> AiProvider:
    return _get_dependencies().provider


def get_receipt_verifiers() -> ReceiptVerifiers:
    return _get_dependencies().receipt_verifiers


def get_master_cipher() -> Cipher:
    return _get_dependencies().master_cipher


def get_object_store() -> ObjectStore:
    return _get_dependencies().object_store
