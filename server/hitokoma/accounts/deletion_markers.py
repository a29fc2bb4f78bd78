"""Records account deletions outside the database, so that restoring it cannot undo them.

A marker is an empty file in the object directory, named by a keyed hash of the user's id.
"""

from contextlib import suppress
from datetime import datetime, timedelta
from pathlib import Path
from uuid import UUID

from hitokoma.dependencies import get_config
from hitokoma.identifiers import hash_identifier

MAX_BACKUP_AGE = timedelta(days=30)


def write_deletion_marker(user_id: UUID) -> None:
    _get_marker_directory().mkdir(mode=0o700, exist_ok=True)
    _get_marker_path(user_id).touch()


def has_deletion_marker(user_id: UUID) -> bool:
    return _get_marker_path(user_id).exists()


def delete_expired_markers(now: datetime) -> None:
    for path in _get_marker_directory().glob("*"):
        # Every worker runs this task.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < (now - MAX_BACKUP_AGE).timestamp():
                path.unlink()


def _get_marker_directory() -> Path:
    return get_config().object_directory / "deletions"


def _get_marker_path(user_id: UUID) -> Path:
    return _get_marker_directory() / hash_identifier("deleted_user", str(user_id)).hex()
