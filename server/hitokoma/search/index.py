"""An in-memory inverted index of one user's entries."""

from array import array
from bisect import bisect_left
from collections import defaultdict
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from datetime import date
from typing import cast
from uuid import UUID

import numpy as np

from hitokoma.ai.prompts import PromptEntry
from hitokoma.search.analysis_spool import AnalysisSpool
from hitokoma.search.packed_analysis import PackedAnalysis, decompress_analysis, pack_analysis
from hitokoma.text_analysis.aliases import Alias
from hitokoma.text_analysis.dates import DateRange
from hitokoma.text_analysis.entry_analysis import EntryAnalysis
from hitokoma.text_analysis.index_keys import FLAG_KEYS, KeyKind, build_key, select_keys
from hitokoma.text_analysis.normalization import fold_text

# Fitted to tracemalloc measurements, with a margin for the allocator's overhead.
BYTES_PER_ENTRY = 900
BYTES_PER_CHARACTER = 11
BYTES_PER_KEY = 220
BYTES_PER_POSTING = 5
UUID_BIT_COUNT = 128


@dataclass(slots=True, eq=False)
class IndexedEntry:
    entry: PromptEntry
    local_date: date
    # Orders by time, then by id. One integer sorts several times faster than a tuple.
    sort_key: int
    folded_text: str
    pronunciation: str
    # Identifies this version of the entry in the postings and in spool.
    number: int
    spool: AnalysisSpool

    @property
    def analysis(self) -> EntryAnalysis:
        """Decoded on each access, because decoded analyses would quadruple the index's size."""
        return decompress_analysis(self.spool.read_item(self.number))


class DiaryIndex:
    """Maps index keys to entries. It is not thread-safe."""

    def __init__(self) -> None:
        self._entries: dict[UUID, IndexedEntry] = {}
        self._entries_by_number: list[IndexedEntry | None] = []
        # Ascending entry numbers, which take half the memory of references.
        self._postings: defaultdict[str, array[int]] = defaultdict(lambda: array("I"))
        self._spool = AnalysisSpool()
        self._entry_byte_count = 0
        self._aliases: list[Alias] = []

    def put_entry(self, entry: PromptEntry, analysis: EntryAnalysis) -> None:
        """Add entry, or replace the entry with its id."""
        self.put_packed_entry(entry, pack_analysis(analysis))

    def put_packed_entry(self, entry: PromptEntry, packed: PackedAnalysis) -> None:
        self._spool.append_item(packed.compressed_analysis)
        self.remove_entry(entry.id)
        number = len(self._entries_by_number)
        indexed = IndexedEntry(
            entry,
            local_date=entry.occurred_at.date(),
            sort_key=int(entry.occurred_at.timestamp()) << UUID_BIT_COUNT | entry.id.int,
            folded_text=packed.folded_text,
            pronunciation=packed.pronunciation,
            number=number,
            spool=self._spool,
        )
        self._entries[entry.id] = indexed
        self._entries_by_number.append(indexed)
        keys = _collect_keys(entry, packed.keys)
        for key in keys:
            self._postings[key].append(number)
        self._entry_byte_count += _estimate_entry_bytes(indexed, len(keys))
        self._aliases += packed.aliases

    def remove_entry(self, entry_id: UUID) -> None:
        """Remove the entry with entry_id, if there is one."""
        indexed = self._entries.pop(entry_id, None)
        if indexed is None:
            return
        self._entries_by_number[indexed.number] = None
        analysis = indexed.analysis
        for alias in analysis.aliases:
            self._aliases.remove(alias)
        keys = _collect_keys(indexed.entry, analysis.get_keys())
        keys.update(key for key in FLAG_KEYS if indexed.number in self._postings.get(key, ()))
        self._entry_byte_count -= _estimate_entry_bytes(indexed, len(keys))
        for key in keys:
            numbers = self._postings[key]
            del numbers[bisect_left(numbers, indexed.number)]
            if not numbers:
                del self._postings[key]

    def estimate_byte_count(self) -> int:
        key_byte_count = len(self._postings) * BYTES_PER_KEY
        return self._entry_byte_count + key_byte_count + self._spool.memory_byte_count

    def get_entries(self) -> Collection[IndexedEntry]:
        return self._entries.values()

    def get_aliases(self) -> set[Alias]:
        return set(self._aliases)

    def find_entries(self, keys: Iterable[str]) -> set[IndexedEntry]:
        """Return the entries that have any of keys."""
        # No posting has the number of a removed entry.
        entries = cast("list[IndexedEntry]", self._entries_by_number)
        postings = filter(None, map(self._postings.get, keys))
        return {entries[number] for numbers in postings for number in numbers}

    def find_entries_by_score(
        self, weighted_keys: Iterable[tuple[str, float]], min_score: float
    ) -> set[IndexedEntry]:
        """Return the entries whose keys' total weight is positive and at least min_score."""
        scores = np.zeros(len(self._entries_by_number), np.float32)
        for key, weight in weighted_keys:
            if numbers := self._postings.get(key):
                scores[np.array(numbers, np.intp)] += weight
        entries = cast("list[IndexedEntry]", self._entries_by_number)
        is_match = (scores > 0) & (scores >= min_score)
        return {entries[number] for number in np.flatnonzero(is_match).tolist()}

    def find_entries_in_range(self, date_range: DateRange | None) -> set[IndexedEntry]:
        """Return the entries whose own local date is in date_range, or all entries for None."""
        if date_range is None:
            return set(self._entries.values())
        start_date, end_date = date_range.start_date, date_range.end_date
        return {
            item for item in self._entries.values() if start_date <= item.local_date <= end_date
        }

    def find_keys(self, kind: KeyKind) -> list[str]:
        return select_keys(self._postings, kind)


def build_tag_key(tag: str) -> str:
    return build_key(KeyKind.TAG, fold_text(tag))


def _collect_keys(entry: PromptEntry, analysis_keys: Iterable[str]) -> set[str]:
    return {*analysis_keys, *map(build_tag_key, entry.tags)}


def _estimate_entry_bytes(indexed: IndexedEntry, key_count: int) -> int:
    return (
        BYTES_PER_ENTRY
        + len(indexed.folded_text) * BYTES_PER_CHARACTER
        + key_count * BYTES_PER_POSTING
    )
