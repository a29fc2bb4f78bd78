"""The change feed that phones pull: a user's entries and tombstones in revision order."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import func, select, update

from hitokoma.accounts.models import User
from hitokoma.entries.models import Entry
from hitokoma.errors import InvalidRequestError
from hitokoma.extensions import ColumnRow, db

PAGE_SIZE = 500

_CURSOR_PATTERN = re.compile(r"([0-9a-f]{32})\.([0-9]{1,15})\.([0-9]{1,15})")


@dataclass(frozen=True)
class Cursor:
    epoch: str
    revision: int = 0
    # Carried from page to page, because counting for every page would take quadratic time.
    remaining_count: int = 0

    def __str__(self) -> str:
        return f"{self.epoch}.{self.revision}.{self.remaining_count}"


@dataclass(frozen=True)
class ChangePage:
    entries: Sequence[ColumnRow]
    cursor: Cursor
    # The request's cursor was outdated, so the page starts at revision zero.
    is_reset: bool


def list_changes(user: User, cursor_text: str) -> ChangePage:
    """Return the page after cursor_text, or the first page if cursor_text is empty."""
    first_cursor = Cursor(user.sync_epoch.hex)
    cursor = _parse_cursor(cursor_text) if cursor_text else first_cursor
    is_reset = cursor.epoch != first_cursor.epoch or cursor.revision > user.revision
    if is_reset:
        cursor = first_cursor
    entries = db.session.execute(
        select(Entry.__table__)
        .where(Entry.user_id == user.id, Entry.revision > cursor.revision)
        .order_by(Entry.revision)
        .limit(PAGE_SIZE)
    ).all()
    revision = entries[-1].revision if entries else cursor.revision
    remaining_count = 0 if len(entries) < PAGE_SIZE else _count_remaining(user, cursor, revision)
    return ChangePage(entries, Cursor(cursor.epoch, revision, remaining_count), is_reset)


def reset_sync_epochs() -> None:
    """Invalidate every cursor, so that all phones push and pull everything that they hold."""
    db.session.execute(update(User).values(sync_epoch=func.gen_random_uuid()))
    db.session.commit()


def _parse_cursor(text: str) -> Cursor:
    match = _CURSOR_PATTERN.fullmatch(text)
    if match is None:
        raise InvalidRequestError(f"cursor={text!r} is not a cursor that this server returned")
    return Cursor(match[1], int(match[2]), int(match[3]))


def _count_remaining(user: User, previous_cursor: Cursor, revision: int) -> int:
    if previous_cursor.remaining_count > PAGE_SIZE:
        return previous_cursor.remaining_count - PAGE_SIZE
    return db.session.scalars(
        select(func.count()).where(Entry.user_id == user.id, Entry.revision > revision)
    ).one()
