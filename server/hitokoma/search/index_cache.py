"""Keeps recent users' decrypted indexes in memory, because building one reads every entry."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from threading import Lock
from uuid import UUID

from cachetools import TTLCache
from sqlalchemy import and_, select
from sqlalchemy.orm import load_only

from hitokoma.accounts.models import User
from hitokoma.accounts.users import get_user_cipher
from hitokoma.entries.models import Entry
from hitokoma.extensions import db
from hitokoma.search.analyses import decrypt_analysis, encrypt_analysis, store_analyses
from hitokoma.search.index import DiaryIndex
from hitokoma.search.models import StoredAnalysis
from hitokoma.search.prompt_entries import build_prompt_entry
from hitokoma.text_analysis.entry_analysis import analyze_entry

MAX_CACHE_BYTES = 200 * 1024 * 1024
CACHE_LIFETIME_SECONDS = 15 * 60


@dataclass
class _CachedIndex:
    index: DiaryIndex = field(default_factory=DiaryIndex)
    revision: int = 0
    lock: Lock = field(default_factory=Lock)

    def estimate_byte_count(self) -> int:
        # An index above the limit evicts all others instead of being rebuilt for each search.
        return min(self.index.estimate_byte_count(), MAX_CACHE_BYTES)


_cache: TTLCache[tuple[UUID, UUID], _CachedIndex] = TTLCache(
    MAX_CACHE_BYTES, CACHE_LIFETIME_SECONDS, getsizeof=_CachedIndex.estimate_byte_count
)
_cache_lock = Lock()


@contextmanager
def open_diary_index(user: User) -> Iterator[DiaryIndex]:
    """Yield the user's index, current as of user.revision, for this thread's exclusive use."""
    key = (user.id, user.sync_epoch)
    with _cache_lock:
        cached = _cache.setdefault(key, _CachedIndex())
    with cached.lock:
        if cached.revision < user.revision:
            _load_changes(user, cached)
        with _cache_lock:
            # Assigning renews the item's size and lifetime.
            _cache[key] = cached
        yield cached.index


def _load_changes(user: User, cached: _CachedIndex) -> None:
    """Apply the entries changed since cached.revision, analyzing those that no job has yet."""
    rows = db.session.execute(
        select(Entry, StoredAnalysis.encrypted_analysis)
        .outerjoin(
            StoredAnalysis,
            and_(StoredAnalysis.user_id == Entry.user_id, StoredAnalysis.entry_id == Entry.id),
        )
        .where(Entry.user_id == user.id, Entry.revision > cached.revision)
        .order_by(Entry.revision)
        .options(
            load_only(
                Entry.revision,
                Entry.encrypted_text,
                Entry.occurred_at,
                Entry.utc_offset_minutes,
                Entry.deleted_at,
            )
        )
        .execution_options(populate_existing=True)
    ).all()
    # Returns the connection to the pool before the slow part.
    db.session.commit()

    cipher = get_user_cipher(user)
    new_tokens: dict[UUID, bytes] = {}
    for entry, token in rows:
        if entry.deleted_at is None:
            prompt_entry = build_prompt_entry(entry, entry.read_text(cipher))
            analysis = decrypt_analysis(cipher, prompt_entry, token) if token else None
            if analysis is None:
                analysis = analyze_entry(prompt_entry.note, prompt_entry.place_name)
                new_tokens[entry.id] = encrypt_analysis(cipher, prompt_entry, analysis)
            cached.index.put_entry(prompt_entry, analysis)
        else:
            cached.index.remove_entry(entry.id)
        cached.revision = entry.revision
    if new_tokens:
        store_analyses(user, new_tokens)
