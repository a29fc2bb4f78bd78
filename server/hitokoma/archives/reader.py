"""Reads files from an uploaded ZIP in bounded memory. Nothing is extracted to disk."""

import posixpath
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from io import BufferedReader, BytesIO, RawIOBase
from shutil import copyfileobj
from typing import IO
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

from hitokoma.archives.errors import (
    ArchiveDamagedError,
    ArchiveEntriesInvalidError,
    ArchiveEntriesMissingError,
    ArchiveTooLargeError,
)
from hitokoma.archives.limits import MAX_CENTRAL_DIRECTORY_BYTES
from hitokoma.archives.manifest import MANIFEST_NAME


class _SizeCheckedFile(BufferedReader):
    """Refuses the one unbounded read that ZipFile makes: that of the central directory."""

    def read(self, size: int | None = -1, /) -> bytes:
        if size is not None and size > MAX_CENTRAL_DIRECTORY_BYTES:
            raise ArchiveTooLargeError(
                f"The list of files has {size} bytes; the limit is {MAX_CENTRAL_DIRECTORY_BYTES}"
            )
        return super().read(size)


class ArchiveReader:
    """Resolves paths from the directory of entries.json, which re-zipping may have nested."""

    def __init__(self, file: RawIOBase) -> None:
        with _report_damage("The archive"):
            self._zip_file = ZipFile(_SizeCheckedFile(file))
        # Only names that normalization changes, so that an export's names are not held twice.
        self._names_by_path = {
            path: name
            for name in self._zip_file.namelist()
            if (path := _normalize_path(name)) != name
        }
        self._root = posixpath.dirname(self._find_manifest_path())

    def has_file(self, path: str) -> bool:
        try:
            self._get_member(path)
        except KeyError:
            return False
        return True

    def read_file(self, path: str, max_bytes: int) -> bytes:
        content = BytesIO()
        # A read without a size would inflate all of the data before applying the declared size.
        with self.open_file(path, max_bytes) as file:
            copyfileobj(file, content)
        return content.getvalue()

    @contextmanager
    def open_file(self, path: str, max_bytes: int) -> Iterator[IO[bytes]]:
        """Yield the file at path. Its checksum is verified when it is read to the end."""
        member = self._get_member(path)
        if member.file_size > max_bytes:
            raise ArchiveTooLargeError(
                f"{path} has {member.file_size} bytes; the limit is {max_bytes}"
            )
        # ZipFile stops at the declared size only with these methods.
        if member.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
            raise ArchiveDamagedError(
                f"{path} uses the unsupported compression method {member.compress_type}"
            )
        with _report_damage(path), self._zip_file.open(member) as file:
            yield file

    def _get_member(self, path: str) -> ZipInfo:
        full_path = _normalize_path(posixpath.join(self._root, path))
        return self._zip_file.getinfo(self._names_by_path.get(full_path, full_path))

    def _find_manifest_path(self) -> str:
        all_paths = map(_normalize_path, self._zip_file.namelist())
        paths = {path for path in all_paths if posixpath.basename(path) == MANIFEST_NAME}
        if not paths:
            raise ArchiveEntriesMissingError(f"The archive has no {MANIFEST_NAME}")
        if len(paths) > 1:
            raise ArchiveEntriesInvalidError(
                f"The archive has {len(paths)} files named {MANIFEST_NAME}; it must have one"
            )
        return paths.pop()


def _normalize_path(path: str) -> str:
    """Some Windows tools write backslashes or change the case."""
    return posixpath.normpath(path.replace("\\", "/").lower())


@contextmanager
def _report_damage(subject: str) -> Iterator[None]:
    try:
        yield
    # RuntimeError reports a password or an unsupported feature, and OSError a negative offset.
    except (BadZipFile, EOFError, OSError, RuntimeError, ValueError, zlib.error) as error:
        raise ArchiveDamagedError(f"{subject} cannot be read: {error}") from error
