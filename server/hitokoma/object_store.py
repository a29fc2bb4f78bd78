import os
import shutil
from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from datetime import datetime
from pathlib import Path
from uuid import UUID, uuid4

# A file system serves concurrent fsync calls with one flush of the disk.
SYNC_THREAD_COUNT = 16


class ObjectStore:
    """Immutable objects in one directory per user. Callers encrypt the content.

    Every object gets a new key, which is published only by committing a row that holds it. A
    reader therefore never sees a partial object, and a crash leaves at most an unreferenced file.
    """

    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def create_object(self, user_id: UUID, content: bytes, *, defer_sync: bool = False) -> str:
        """Write content durably and return its key. With defer_sync, the caller syncs it."""
        key = f"{user_id}/{uuid4()}"
        path = self.directory / key
        path.parent.mkdir(mode=0o700, exist_ok=True)
        try:
            with path.open("xb") as file:
                file.write(content)
                if not defer_sync:
                    file.flush()
                    os.fsync(file.fileno())
                    _sync_directories([path])
        except OSError:
            self.delete_object(key)
            raise
        return key

    def sync_objects(self, keys: Iterable[str]) -> None:
        """Make objects that were created with defer_sync durable."""
        paths = [self.directory / key for key in keys]
        with ThreadPoolExecutor(SYNC_THREAD_COUNT) as executor:
            list(executor.map(_sync_path, paths))
        _sync_directories(paths)

    def read_object(self, key: str) -> bytes:
        return (self.directory / key).read_bytes()

    def delete_object(self, key: str) -> None:
        (self.directory / key).unlink(missing_ok=True)

    def delete_user_objects(self, user_id: UUID) -> None:
        user_directory = self.directory / str(user_id)
        if user_directory.exists():
            shutil.rmtree(user_directory)

    def list_keys(self, user_id: UUID, created_before: datetime) -> set[str]:
        keys = set()
        for path in (self.directory / str(user_id)).glob("*"):
            # Another process can delete the object between the listing and the stat call.
            with suppress(FileNotFoundError):
                if path.stat().st_mtime < created_before.timestamp():
                    keys.add(f"{user_id}/{path.name}")
        return keys


def _sync_directories(object_paths: Iterable[Path]) -> None:
    """POSIX does not make a new file or directory durable until its parent is synced."""
    for directory in {parent for path in object_paths for parent in path.parents[:2]}:
        _sync_path(directory)


def _sync_path(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
