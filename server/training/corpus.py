"""Reader for the model-labelled diaries in tag_corpus/, whose README describes the format."""

import zlib
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path

from hitokoma.ai.builtin.entry_facts import EntryFacts, extract_facts
from hitokoma.ai.builtin.tag_vocabulary import get_canonical_tag
from hitokoma.ai.builtin.topic_features import TopicFeatures, extract_topic_features

CORPUS_DIRECTORY = Path(__file__).parent / "tag_corpus"
LEAP_YEAR = 2024
MIN_MONTH_LENGTH = 29
# How many labels of each entry count as the diary's existing tags for later entries.
STORED_TAG_COUNT = 3


@dataclass(frozen=True)
class Example:
    facts: EntryFacts
    features: TopicFeatures
    labels: list[str]


def read_corpus() -> list[list[Example]]:
    """Return the examples of each diarist."""
    paths = sorted(CORPUS_DIRECTORY.glob("*.txt"))
    return [list(parse_diary(path.read_text(encoding="utf-8"))) for path in paths]


def parse_diary(text: str) -> Iterator[Example]:
    tag_counts: Counter[str] = Counter()
    _description, *lines = text.splitlines()
    for line in lines:
        date_text, note, place_name, label_text = line.split("|")
        month, _separator, day = date_text.partition("/")
        occurred_at = datetime(LEAP_YEAR, int(month), int(day or _derive_day(line)), tzinfo=UTC)
        facts = extract_facts(note, place_name, occurred_at)
        labels = list(dict.fromkeys(map(get_canonical_tag, label_text.split())))
        yield Example(facts, extract_topic_features(facts, sort_by_count(tag_counts)), labels)
        tag_counts.update(labels[:STORED_TAG_COUNT])


def sort_by_count(tag_counts: Counter[str]) -> list[str]:
    return [tag for tag, _count in tag_counts.most_common()]


def _derive_day(line: str) -> int:
    """Spread the entries without a day over the month, so that holidays have ordinary ones too."""
    return zlib.crc32(line.encode()) % MIN_MONTH_LENGTH + 1
