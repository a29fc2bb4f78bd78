import hmac
from base64 import urlsafe_b64encode
from typing import Any

import orjson
from cryptography.fernet import Fernet, MultiFernet


class Cipher:
    """Authenticated encryption with the first of keys, and decryption with any of them."""

    def __init__(self, *keys: str | bytes) -> None:
        self._fernet = MultiFernet([Fernet(key) for key in keys])

    def encrypt_bytes(self, plaintext: bytes) -> bytes:
        # A Fernet token shows its timestamp to anyone, so every token gets the same one.
        return self._fernet.encrypt_at_time(plaintext, 0)

    def decrypt_bytes(self, token: bytes) -> bytes:
        return self._fernet.decrypt(token)

    def encrypt_text(self, text: str) -> bytes:
        return self.encrypt_bytes(text.encode())

    def decrypt_text(self, token: bytes) -> str:
        return self.decrypt_bytes(token).decode()

    def encrypt_json(self, value: object) -> bytes:
        return self.encrypt_bytes(orjson.dumps(value))

    def decrypt_json(self, token: bytes) -> Any:
        return orjson.loads(self.decrypt_bytes(token))


def generate_key() -> str:
    return Fernet.generate_key().decode()


def compute_lookup_hash(lookup_key: str, value: str) -> bytes:
    """Return a keyed hash by which a row is found without storing value."""
    return hmac.digest(lookup_key.encode(), value.encode(), "sha256")


def derive_cipher(key: str, purpose: str) -> Cipher:
    """Return a cipher whose key is derived from key and is used only for purpose."""
    return Cipher(urlsafe_b64encode(compute_lookup_hash(key, f"cipher:{purpose}")))
