"""The job that analyzes an entry for search and asks the provider for its tags."""

from collections import Counter
from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from hitokoma.accounts.models import User
from hitokoma.accounts.users import get_user, get_user_cipher
from hitokoma.ai.prompts import MAX_AI_TAG_COUNT, PromptEntry, TagPrompt
from hitokoma.dependencies import get_provider
from hitokoma.encryption import Cipher
from hitokoma.entries.limits import MAX_TAG_LENGTH
from hitokoma.entries.models import Entry, decrypt_entry_text
from hitokoma.entries.schemas import normalize_tag
from hitokoma.entries.tagging import apply_ai_tags, end_pending_tagging
from hitokoma.extensions import db, release_connection
from hitokoma.jobs.models import Job
from hitokoma.search.analyses import encrypt_analysis, upsert_analyses
from hitokoma.search.prompt_entries import build_prompt_entry
from hitokoma.text_analysis.entry_analysis import analyze_entry

# Existing tags come from this many recently changed entries, so a job's cost is constant.
TAG_SAMPLE_ENTRY_COUNT = 200


def tag_entry(job: Job, now: datetime) -> None:
    user = get_user(job.user_id)
    entry_id = UUID(job.payload["entry_id"])
    entry = db.session.get(Entry, (user.id, entry_id))
    if entry is None or entry.deleted_at is not None:
        return
    cipher = get_user_cipher(user)
    text = entry.read_text(cipher)
    prompt_entry = build_prompt_entry(entry, text)
    try:
        analysis = analyze_entry(text.note, text.place_name)
        token = encrypt_analysis(cipher, prompt_entry, analysis)
        tags = _request_tags(user, cipher, prompt_entry) if text.note or text.place_name else []
    except Exception:
        db.session.rollback()
        end_pending_tagging(user, entry_id, now)
        raise
    if apply_ai_tags(user, entry_id, text, tags, now):
        upsert_analyses(user, {entry_id: token})
        db.session.commit()


def _request_tags(user: User, cipher: Cipher, entry: PromptEntry) -> list[str]:
    existing_tags = _list_existing_tags(user, cipher, entry.id)
    release_connection()
    return _clean_tags(get_provider().complete_prompt(TagPrompt(entry, existing_tags)).tags)


def _list_existing_tags(user: User, cipher: Cipher, excluded_entry_id: UUID) -> tuple[str, ...]:
    tokens = db.session.scalars(
        select(Entry.encrypted_text)
        .filter_by(user_id=user.id, deleted_at=None)
        .where(Entry.id != excluded_entry_id)
        .order_by(Entry.revision.desc())
        .limit(TAG_SAMPLE_ENTRY_COUNT)
    )
    tag_counts = Counter(tag for token in tokens for tag in decrypt_entry_text(cipher, token).tags)
    return tuple(tag for tag, _count in tag_counts.most_common())


def _clean_tags(tags: Iterable[str]) -> list[str]:
    unique_tags = dict.fromkeys(map(normalize_tag, tags))
    return [tag for tag in unique_tags if 0 < len(tag) <= MAX_TAG_LENGTH][:MAX_AI_TAG_COUNT]
