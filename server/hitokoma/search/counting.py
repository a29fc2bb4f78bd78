"""Counts over all matching entries: occasions and the most frequent values."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta
from functools import lru_cache
from itertools import pairwise
from operator import attrgetter

from hitokoma.search.evidence import EvidenceExtractor
from hitokoma.search.index import IndexedEntry
from hitokoma.text_analysis.concepts import load_concepts
from hitokoma.text_analysis.dates.vocabulary import WEEKDAYS
from hitokoma.text_analysis.grammar import is_in_concept_group
from hitokoma.text_analysis.index_keys import KeyKind, get_key_value, select_keys
from hitokoma.text_analysis.intents import Intent
from hitokoma.text_analysis.questions.parser import Question
from hitokoma.text_analysis.questions.terms import TermKind

# A trip or an illness continues over one day without an entry.
MAX_GAP_DAYS_IN_OCCASION = 2
MAX_GAP_IN_EVENING = timedelta(hours=6)
_OCCASION_COUNTERS = ("回", "日", "社")


def count_occasions(question: Question, matches: Sequence[IndexedEntry]) -> int:
    """Count matches, which are in time order. Entries of one day or one stay count once."""
    counter = question.get_counter()
    if counter not in _OCCASION_COUNTERS or (
        counter == "回" and question.has_action("eat", "drink")
    ):
        return len(matches)
    max_gap_days = MAX_GAP_DAYS_IN_OCCASION if counter != "日" and _is_multi_day(question) else 0
    return 1 + sum(_count_days_between(*pair) > max_gap_days for pair in pairwise(matches))


def group_by_value(
    question: Question, matches: Sequence[IndexedEntry], extractor: EvidenceExtractor
) -> list[tuple[str, list[IndexedEntry]]]:
    """Return each value asked for with its entries, the most frequent first."""
    groups = defaultdict(list)
    for indexed in matches:
        for label in dict.fromkeys(_list_labels(question, indexed, extractor)):
            groups[label].append(indexed)
    return sorted(groups.items(), key=lambda group: -len(group[1]))


def list_leading_entries(groups: Sequence[tuple[str, list[IndexedEntry]]]) -> list[IndexedEntry]:
    """Return the entries of the first of groups and of those tied with it, in time order."""
    top_count = len(groups[0][1])
    leading = {entry for _, entries in groups if len(entries) == top_count for entry in entries}
    return sorted(leading, key=attrgetter("sort_key"))


def _count_days_between(earlier: IndexedEntry, later: IndexedEntry) -> int:
    """Entries shortly before and after midnight belong to one day."""
    day_count = (later.local_date - earlier.local_date).days
    if day_count == 1 and later.entry.occurred_at - earlier.entry.occurred_at < MAX_GAP_IN_EVENING:
        return 0
    return day_count


def _is_multi_day(question: Question) -> bool:
    topics = [term for term in question.terms if term.kind in (TermKind.PLACE, TermKind.THING)]
    return bool(topics) and all(
        term.place or (term.concept and is_in_concept_group(term.concept, "multi_day"))
        for term in topics
    )


def _list_labels(
    question: Question, indexed: IndexedEntry, extractor: EvidenceExtractor
) -> list[str]:
    """Label by concept where there is one, so that スタバ and スターバックス count together."""
    if question.asks_weekday:
        return [f"{WEEKDAYS[indexed.local_date.weekday()]}曜日"]
    if question.intent is Intent.WHEN:
        return [f"{indexed.local_date.year}年{indexed.local_date.month}月"]
    if question.intent is Intent.WHO:
        return extractor.extract_values(indexed)
    category_kind = TermKind.PLACE if question.intent is Intent.WHERE else TermKind.THING
    categories = [term for term in question.terms if term.kind is category_kind and term.concept]
    category_name = ""
    if categories and categories[-1].concept:
        category_name = categories[-1].concept.name
        keys = indexed.analysis.get_keys() & categories[-1].keys
    elif question.intent is Intent.WHAT:
        keys = {key for phrase in extractor.extract_things(indexed) for key in phrase.keys}
    else:
        keys = set()
    labels = {_get_label(key, category_name) for key in select_keys(keys, KeyKind.CONCEPT)}
    concept_names = sorted(labels - {category_name})
    if not concept_names and question.intent is Intent.WHERE and indexed.entry.place_name:
        # The spot identifies a place, whether or not the user kept the address before it.
        return indexed.entry.place_name.split()[-1:]
    return concept_names or extractor.extract_values(indexed)


@lru_cache(maxsize=1024)
def _get_label(concept_key: str, category_name: str) -> str:
    """醤油ラーメン counts as ラーメン, unless ラーメン is the category asked for."""
    name = get_key_value(concept_key)
    for parent_name in load_concepts()[name].ancestor_names[:1]:
        if name.endswith(parent_name) and parent_name != category_name:
            return parent_name
    return name
