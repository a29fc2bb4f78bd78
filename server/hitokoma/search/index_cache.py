"""Keeps recent users' decrypted indexes in memory, because building one reads every entry."""

from collections.abc import Iterator
from contextlib import contextmanager, nullcontext
from dataclasses import dataclass, field
from threading import Lock, Semaphore
from uuid import UUID

from cachetools import TTLCache

from hitokoma.accounts.models import User
from hitokoma.search.analyses import BATCH_SIZE, load_analyzed_batch
from hitokoma.search.index import DiaryIndex

MAX_CACHE_BYTES = 80_000_000
EMPTY_INDEX_BYTES = 1000
CACHE_LIFETIME_SECONDS = 15 * 60
# An index in use outlives its eviction, so unlimited concurrent loads would exceed MAX_CACHE_BYTES.
MAX_CONCURRENT_LARGE_LOADS = 2


@dataclass
class _CachedIndex:
    sync_epoch: UUID
    index: DiaryIndex = field(default_factory=DiaryIndex)
    revision: int = 0
    lock: Lock = field(default_factory=Lock)

    def estimate_byte_count(self) -> int:
        # An index above the limit evicts all others instead of being rebuilt for each search.
        return min(EMPTY_INDEX_BYTES + self.index.estimate_byte_count(), MAX_CACHE_BYTES)


_cache: TTLCache[UUID, _CachedIndex] = TTLCache(
    MAX_CACHE_BYTES, CACHE_LIFETIME_SECONDS, getsizeof=_CachedIndex.estimate_byte_count
)
_cache_lock = Lock()
_large_load_semaphore = Semaphore(MAX_CONCURRENT_LARGE_LOADS)


@contextmanager
def open_diary_index(user: User) -> Iterator[DiaryIndex]:
    """Yield the user's index, current as of user.revision, for this thread's exclusive use."""
    with _cache_lock:
        cached = _cache.get(user.id)
        if cached is None or cached.sync_epoch != user.sync_epoch:
            cached = _cache[user.id] = _CachedIndex(user.sync_epoch)
    with cached.lock:
        change_count = user.revision - cached.revision
        if change_count > 0:
            with _large_load_semaphore if change_count > BATCH_SIZE else nullcontext():
                _load_changes(user, cached)
        _renew_item(user.id, cached)
        yield cached.index


def remove_expired_indexes() -> None:
    """The cache removes them only when it is written, which an idle process never does."""
    with _cache_lock:
        _cache.expire()


def remove_oversized_index() -> None:
    """Free an index above MAX_CACHE_BYTES, whose excess memory other work is about to need."""
    with _cache_lock:
        if _cache.currsize == MAX_CACHE_BYTES:
            _cache.clear()


def _load_changes(user: User, cached: _CachedIndex) -> None:
    while True:
        batch = load_analyzed_batch(user, cached.revision)
        for entry_id in batch.deleted_ids:
            cached.index.remove_entry(entry_id)
        for entry, packed in batch.entries:
            cached.index.put_packed_entry(entry, packed)
        cached.revision = batch.last_revision
        if batch.is_last:
            return
        _renew_item(user.id, cached)


def _renew_item(user_id: UUID, cached: _CachedIndex) -> None:
    """Restart the item's lifetime and update its size, which may evict other items."""
    with _cache_lock:
        _cache[user_id] = cached
