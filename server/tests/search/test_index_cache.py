import tracemalloc
import weakref
from random import Random
from uuid import uuid4

import pytest
from cachetools import TTLCache

from benchmarks.generation.text import generate_note
from hitokoma.ai.prompts import PromptEntry
from hitokoma.search import index_cache
from hitokoma.search.index import DiaryIndex
from hitokoma.search.index_cache import open_diary_index, remove_expired_indexes
from hitokoma.search.packed_analysis import (
    decode_packed_analysis,
    encode_packed_analysis,
    pack_analysis,
)
from hitokoma.text_analysis.entry_analysis import analyze_entry
from tests.support.clock import NOW
from tests.support.factories import create_entry, create_user, update_row


def load_index(user):
    with open_diary_index(user) as index:
        return index


@pytest.fixture
def limit_cache(monkeypatch, clock):
    """Return a function that installs an empty cache of max_bytes on the fake clock."""

    def install_cache(max_bytes):
        cache = TTLCache(
            max_bytes,
            index_cache.CACHE_LIFETIME_SECONDS,
            timer=lambda: clock.now.timestamp(),
            getsizeof=index_cache._cache.getsizeof,
        )
        monkeypatch.setattr(index_cache, "MAX_CACHE_BYTES", max_bytes)
        monkeypatch.setattr(index_cache, "_cache", cache)

    return install_cache


def test_index_holds_the_entries_of_every_batch(user, monkeypatch):
    monkeypatch.setattr("hitokoma.search.analyses.BATCH_SIZE", 2)
    entry_ids = {create_entry(user).id for _ in range(5)}

    assert {indexed.entry.id for indexed in load_index(user).get_entries()} == entry_ids


def test_index_above_the_byte_limit_is_kept(user, limit_cache):
    limit_cache(100)
    create_entry(user)
    index = load_index(user)

    assert load_index(user) is index


def test_another_users_search_frees_an_index_when_the_cache_is_full(user, limit_cache):
    limit_cache(100)
    index_reference = weakref.ref(load_index(user))

    load_index(create_user())

    assert index_reference() is None


@pytest.mark.parametrize("method", ["GET", "POST"])
@pytest.mark.parametrize(("max_bytes", "is_freed"), [(100, True), (1_000_000, False)])
def test_archive_request_frees_only_an_index_above_the_byte_limit(
    user, signed_in_client, limit_cache, method, max_bytes, is_freed
):
    limit_cache(max_bytes)
    index_reference = weakref.ref(load_index(user))

    signed_in_client.open("/archive", method=method, buffered=True)

    assert (index_reference() is None) == is_freed


def test_new_sync_epoch_frees_the_previous_index(user):
    index_reference = weakref.ref(load_index(user))
    update_row(user, sync_epoch=uuid4())

    load_index(user)

    assert index_reference() is None


def test_expired_index_is_freed_without_another_search(user, limit_cache, clock):
    limit_cache(100)
    index_reference = weakref.ref(load_index(user))
    clock.advance_time(seconds=index_cache.CACHE_LIFETIME_SECONDS + 1)

    remove_expired_indexes()

    assert index_reference() is None


def test_packed_analysis_survives_encoding():
    packed = pack_analysis(analyze_entry("猫のむぎと散歩。\n海でかき氷", "江の島"))

    assert decode_packed_analysis(encode_packed_analysis(packed)) == packed


@pytest.mark.parametrize("notes_per_entry", [1, 6])
def test_estimated_size_is_close_to_the_allocated_size(notes_per_entry):
    random = Random(0)
    notes = ["。".join(generate_note(random) for _ in range(notes_per_entry)) for _ in range(20)]
    stored_rows = [
        (note.encode(), encode_packed_analysis(pack_analysis(analyze_entry(note, None))))
        for note in notes
    ]
    index = DiaryIndex()

    tracemalloc.start()
    for note, encoded_analysis in stored_rows * 25:
        entry = PromptEntry(uuid4(), note.decode(), None, NOW.replace(), ("海", "夏"))
        index.put_packed_entry(entry, decode_packed_analysis(encoded_analysis))
    allocated_bytes, _ = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert allocated_bytes <= index.estimate_byte_count() <= allocated_bytes * 1.4
