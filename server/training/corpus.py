"""Reader for the model-labelled diaries in tag_corpus/, whose README describes the format."""

import zlib
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path
from typing import NamedTuple

from hitokoma.ai.builtin.entry_facts import EntryFacts, extract_facts
from hitokoma.ai.builtin.topic_features import TopicFeatures, extract_topic_features
from hitokoma.text_analysis.tag_vocabulary import get_canonical_tag

CORPUS_DIRECTORY = Path(__file__).parent / "tag_corpus"
LEAP_YEAR = 2024
MIN_MONTH_LENGTH = 29
# How many labels of each entry count as the diary's existing tags for later entries.
STORED_TAG_COUNT = 3


class CorpusLine(NamedTuple):
    date_text: str
    note: str
    place_name: str
    label_text: str


@dataclass(frozen=True)
class Example:
    facts: EntryFacts
    features: TopicFeatures
    labels: list[str]


def read_corpus() -> list[list[Example]]:
    """Return the examples of each diarist."""
    return [list(parse_diary(text)) for text in _read_diary_texts()]


def read_corpus_lines() -> list[CorpusLine]:
    return [line for text in _read_diary_texts() for line in _parse_lines(text)]


def parse_diary(text: str) -> Iterator[Example]:
    tag_counts: Counter[str] = Counter()
    for line in _parse_lines(text):
        date_text, note, place_name, label_text = line
        month, _separator, day = date_text.partition("/")
        occurred_at = datetime(LEAP_YEAR, int(month), int(day or _derive_day(line)), tzinfo=UTC)
        facts = extract_facts(note, place_name, occurred_at)
        labels = list(dict.fromkeys(map(get_canonical_tag, label_text.split())))
        yield Example(facts, extract_topic_features(facts, sort_by_count(tag_counts)), labels)
        tag_counts.update(labels[:STORED_TAG_COUNT])


def sort_by_count(tag_counts: Counter[str]) -> list[str]:
    return [tag for tag, _count in tag_counts.most_common()]


def _read_diary_texts() -> list[str]:
    return [path.read_text(encoding="utf-8") for path in sorted(CORPUS_DIRECTORY.glob("*.txt"))]


def _parse_lines(text: str) -> list[CorpusLine]:
    _description, *lines = text.splitlines()
    return [CorpusLine(*line.split("|")) for line in lines]


def _derive_day(line: CorpusLine) -> int:
    """Spread the entries without a day over the month, so that holidays have ordinary ones too."""
    return zlib.crc32("|".join(line).encode()) % MIN_MONTH_LENGTH + 1
