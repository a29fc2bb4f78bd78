"""Reads files from an uploaded ZIP in bounded memory. Nothing is extracted to disk."""

import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from io import BufferedReader, BytesIO, RawIOBase
from pathlib import PureWindowsPath
from shutil import copyfileobj
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile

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
        # Windows paths accept both separators, and some Windows tools write backslashes.
        self._members = {
            PureWindowsPath(member.filename): member for member in self._zip_file.infolist()
        }
        self._root = self._find_manifest_path().parent

    def has_file(self, path: str) -> bool:
        return self._root / path in self._members

    def read_file(self, path: str, max_bytes: int) -> bytes:
        """Return the content of the file at path, with its checksum verified."""
        member = self._members[self._root / path]
        if member.file_size > max_bytes:
            raise ArchiveTooLargeError(
                f"{path} has {member.file_size} bytes; the limit is {max_bytes}"
            )
        # ZipFile stops at the declared size only with these methods.
        if member.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
            raise ArchiveDamagedError(
                f"{path} uses the unsupported compression method {member.compress_type}"
            )
        content = BytesIO()
        with _report_damage(path), self._zip_file.open(member) as file:
            copyfileobj(file, content)
        return content.getvalue()

    def _find_manifest_path(self) -> PureWindowsPath:
        paths = [path for path in self._members if path.name.lower() == MANIFEST_NAME]
        if not paths:
            raise ArchiveEntriesMissingError(f"The archive has no {MANIFEST_NAME}")
        if len(paths) > 1:
            raise ArchiveEntriesInvalidError(
                f"The archive has {len(paths)} files named {MANIFEST_NAME}; it must have one"
            )
        return paths[0]


@contextmanager
def _report_damage(subject: str) -> Iterator[None]:
    try:
        yield
    # RuntimeError reports a password or an unsupported feature, and OSError a negative offset.
    except (BadZipFile, EOFError, OSError, RuntimeError, ValueError, zlib.error) as error:
        raise ArchiveDamagedError(f"{subject} cannot be read: {error}") from error
