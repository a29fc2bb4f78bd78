"""An in-memory inverted index of one user's entries."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from hitokoma.ai.prompts import PromptEntry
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
BYTES_PER_POSTING = 9
UUID_BIT_COUNT = 128


@dataclass(slots=True, eq=False)
class IndexedEntry:
    entry: PromptEntry
    local_date: date
    # Orders by time, then by id. One integer sorts several times faster than a tuple.
    sort_key: int
    folded_text: str
    pronunciation: str
    compressed_analysis: bytes

    @property
    def analysis(self) -> EntryAnalysis:
        """Decoded on each access, because decoded analyses would quadruple the index's size."""
        return decompress_analysis(self.compressed_analysis)


class DiaryIndex:
    """Maps index keys to entries. Reads may run concurrently, but not during a write."""

    def __init__(self) -> None:
        self._entries: dict[UUID, IndexedEntry] = {}
        self._postings: defaultdict[str, list[IndexedEntry]] = defaultdict(list)
        self._entry_byte_count = 0
        self._aliases: list[Alias] = []

    def put_entry(self, entry: PromptEntry, analysis: EntryAnalysis) -> None:
        """Add entry, or replace the entry with its id."""
        self.put_packed_entry(entry, pack_analysis(analysis))

    def put_packed_entry(self, entry: PromptEntry, packed: PackedAnalysis) -> None:
        self.remove_entry(entry.id)
        indexed = IndexedEntry(
            entry,
            local_date=entry.occurred_at.date(),
            sort_key=int(entry.occurred_at.timestamp()) << UUID_BIT_COUNT | entry.id.int,
            folded_text=packed.folded_text,
            pronunciation=packed.pronunciation,
            compressed_analysis=packed.compressed_analysis,
        )
        self._entries[entry.id] = indexed
        keys = _collect_keys(entry, packed.keys)
        for key in keys:
            self._postings[key].append(indexed)
        self._entry_byte_count += _estimate_entry_bytes(indexed, len(keys))
        self._aliases += packed.aliases

    def remove_entry(self, entry_id: UUID) -> None:
        """Remove the entry with entry_id, if there is one."""
        indexed = self._entries.pop(entry_id, None)
        if indexed is None:
            return
        analysis = indexed.analysis
        for alias in analysis.aliases:
            self._aliases.remove(alias)
        keys = _collect_keys(indexed.entry, analysis.get_keys())
        keys.update(key for key in FLAG_KEYS if indexed in self._postings.get(key, ()))
        self._entry_byte_count -= _estimate_entry_bytes(indexed, len(keys))
        for key in keys:
            self._postings[key].remove(indexed)
            if not self._postings[key]:
                del self._postings[key]

    def estimate_byte_count(self) -> int:
        return self._entry_byte_count + len(self._postings) * BYTES_PER_KEY

    def get_entries(self) -> Collection[IndexedEntry]:
        return self._entries.values()

    def get_aliases(self) -> set[Alias]:
        return set(self._aliases)

    def find_entries(self, keys: Iterable[str]) -> set[IndexedEntry]:
        """Return the entries that have any of keys."""
        return set().union(*filter(None, map(self._postings.get, keys)))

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
        + len(indexed.compressed_analysis)
        + key_count * BYTES_PER_POSTING
    )
