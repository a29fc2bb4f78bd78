"""Holds the compressed analyses of one index, of which a search usually reads only a few."""

import weakref
from array import array
from functools import cached_property
from tempfile import TemporaryFile

from cryptography.hazmat.primitives.ciphers.aead import AESGCM

# The analyses of about 16,000 entries.
MAX_MEMORY_BYTES = 8_000_000
KEY_BIT_COUNT = 256
NONCE_BYTE_COUNT = 12


class _EncryptedItemFile:
    """An append-only list in an unnamed file, under a key that exists only in memory."""

    def __init__(self) -> None:
        self._file = TemporaryFile()  # noqa: SIM115
        weakref.finalize(self, self._file.close)
        self._cipher = AESGCM(AESGCM.generate_key(KEY_BIT_COUNT))
        self._offsets = array("Q", [0])

    def append_item(self, item: bytes) -> None:
        offset = self._file.seek(self._offsets[-1])
        ciphertext = self._cipher.encrypt(offset.to_bytes(NONCE_BYTE_COUNT), item, None)
        self._offsets.append(offset + self._file.write(ciphertext))

    def read_item(self, number: int) -> bytes:
        offset = self._file.seek(self._offsets[number])
        ciphertext = self._file.read(self._offsets[number + 1] - offset)
        return self._cipher.decrypt(offset.to_bytes(NONCE_BYTE_COUNT), ciphertext, None)


class AnalysisSpool:
    """An append-only list that keeps MAX_MEMORY_BYTES in memory, and later items in a file."""

    def __init__(self) -> None:
        self.memory_byte_count = 0
        self._memory_items: list[bytes] = []

    def append_item(self, item: bytes) -> None:
        if self.memory_byte_count < MAX_MEMORY_BYTES:
            self._memory_items.append(item)
            self.memory_byte_count += len(item)
        else:
            self._item_file.append_item(item)

    def read_item(self, number: int) -> bytes:
        if number < len(self._memory_items):
            return self._memory_items[number]
        return self._item_file.read_item(number - len(self._memory_items))

    @cached_property
    def _item_file(self) -> _EncryptedItemFile:
        return _EncryptedItemFile()
