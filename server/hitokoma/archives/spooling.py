"""Holds an upload on disk, because a ZIP is read from its end, without writing its plaintext."""

import errno
import secrets
from io import SEEK_SET, RawIOBase
from shutil import disk_usage
from tempfile import TemporaryFile, gettempdir
from typing import IO, Any

from cryptography.hazmat.primitives.ciphers import Cipher, algorithms, modes

CHUNK_BYTES = 1024**2
AES_KEY_BYTES = 32
AES_BLOCK_BYTES = 16


class EncryptedTemporaryFile(RawIOBase):
    """An unnamed file under a key that exists only in memory. AES-CTR, unlike Fernet, can seek."""

    def __init__(self) -> None:
        self._file = TemporaryFile()  # noqa: SIM115
        self._algorithm = algorithms.AES(secrets.token_bytes(AES_KEY_BYTES))

    def readable(self) -> bool:
        return True

    def seekable(self) -> bool:
        return True

    def seek(self, offset: int, whence: int = SEEK_SET, /) -> int:
        return self._file.seek(offset, whence)

    def write(self, plaintext: Any, /) -> int:
        return self._file.write(self._apply_keystream(self._file.tell(), plaintext))

    def readinto(self, buffer: Any, /) -> int:
        plaintext = self._apply_keystream(self._file.tell(), self._file.read(len(buffer)))
        buffer[: len(plaintext)] = plaintext
        return len(plaintext)

    def close(self) -> None:
        super().close()
        self._file.close()

    def _apply_keystream(self, offset: int, content: bytes) -> bytes:
        block_index, padding_length = divmod(offset, AES_BLOCK_BYTES)
        cipher = Cipher(self._algorithm, modes.CTR(block_index.to_bytes(AES_BLOCK_BYTES)))
        return cipher.encryptor().update(bytes(padding_length) + content)[padding_length:]


def spool_stream(stream: IO[bytes]) -> EncryptedTemporaryFile:
    """Copy stream to a file, which the caller closes.

    :raises OSError: with ENOSPC, when stream would take more than half of the free disk space.
    """
    file = EncryptedTemporaryFile()
    try:
        while chunk := stream.read(CHUNK_BYTES):
            file.write(chunk)
            if file.tell() > disk_usage(gettempdir()).free:
                raise OSError(errno.ENOSPC, f"An upload fills half of the space in {gettempdir()}")
    except BaseException:
        file.close()
        raise
    return file
