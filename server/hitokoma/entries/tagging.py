"""How AI tags and the user's tags combine. Tagging never changes a stamp."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime
from uuid import UUID

from hitokoma.accounts.models import User
from hitokoma.accounts.users import get_user_cipher
from hitokoma.entries.limits import MAX_TAGS_PER_ENTRY
from hitokoma.entries.models import Entry, EntryText, TagSource
from hitokoma.entries.revisions import begin_entry_change
from hitokoma.extensions import db
from hitokoma.jobs.queue import enqueue_job

TAG_ENTRY_JOB = "tag_entry"


def schedule_tagging(entry: Entry, now: datetime) -> None:
    """Enqueue the tagging job. The caller commits."""
    entry.is_tagging_pending = True
    enqueue_job(TAG_ENTRY_JOB, entry.user_id, now, entry_id=str(entry.id))


def get_edited_tag_source(tag_source: TagSource, previous_tags: Sequence[str]) -> TagSource:
    """Return the source of tags with which the user replaced previous_tags."""
    if tag_source is TagSource.AI:
        return TagSource.MIXED if previous_tags else TagSource.USER
    return tag_source


def apply_ai_tags(
    user: User, entry_id: UUID, tagged_text: EntryText, tags: Sequence[str], now: datetime
) -> bool:
    """Store the tags that a provider chose for tagged_text, unless the text has changed since.

    They replace `ai` tags, are appended once to `user` tags, and never touch `mixed` tags.
    Returns whether the entry changed. If so, the caller holds the user's lock and commits.
    """
    entry = begin_entry_change(user, entry_id)
    if entry is None or entry.deleted_at is not None:
        db.session.rollback()
        return False
    cipher = get_user_cipher(user)
    text = entry.read_text(cipher)
    if (text.note, text.place_name) != (tagged_text.note, tagged_text.place_name):
        db.session.rollback()
        return False
    new_tags, entry.tag_source = _combine_tags(entry.tag_source, text.tags, tuple(tags))
    entry.write_text(cipher, replace(text, tags=new_tags))
    _finish_tagging(user, entry, now)
    return True


def end_pending_tagging(user: User, entry_id: UUID, now: datetime) -> None:
    """Stop phones from waiting for tags after a failed attempt."""
    entry = begin_entry_change(user, entry_id)
    if entry is not None and entry.is_tagging_pending:
        _finish_tagging(user, entry, now)
        db.session.commit()
    else:
        db.session.rollback()


def _combine_tags(
    tag_source: TagSource, stored_tags: tuple[str, ...], ai_tags: tuple[str, ...]
) -> tuple[tuple[str, ...], TagSource]:
    match tag_source:
        case TagSource.AI:
            return ai_tags, TagSource.AI
        case TagSource.USER:
            return tuple(dict.fromkeys(stored_tags + ai_tags))[:MAX_TAGS_PER_ENTRY], TagSource.MIXED
        case TagSource.MIXED:
            return stored_tags, TagSource.MIXED


def _finish_tagging(user: User, entry: Entry, now: datetime) -> None:
    entry.is_tagging_pending = False
    entry.assign_current_revision(user, now)
