"""Counts over all matching entries: occasions and the most frequent values."""

from collections import defaultdict
from collections.abc import Sequence
from itertools import pairwise

from hitokoma.search.evidence import EvidenceExtractor
from hitokoma.search.index import IndexedEntry
from hitokoma.text_analysis.grammar import is_in_concept_group
from hitokoma.text_analysis.index_keys import KeyKind, build_key, get_key_value, select_keys
from hitokoma.text_analysis.intents import Intent
from hitokoma.text_analysis.questions.parser import Question
from hitokoma.text_analysis.questions.terms import TermKind

# A trip or an illness continues over one day without an entry.
MAX_GAP_DAYS_IN_OCCASION = 2
_OCCASION_COUNTERS = ("回", "日", "社")


def count_occasions(question: Question, matches: Sequence[IndexedEntry]) -> int:
    """Count matches, which are in time order. Entries of one day or one stay count once."""
    counter = question.get_counter()
    if counter not in _OCCASION_COUNTERS or (
        counter == "回" and question.has_action("eat", "drink")
    ):
        return len(matches)
    max_gap_days = MAX_GAP_DAYS_IN_OCCASION if counter != "日" and _is_multi_day(question) else 0
    return 1 + sum(
        (later.local_date - earlier.local_date).days > max_gap_days
        for earlier, later in pairwise(matches)
    )


def group_by_value(
    question: Question, matches: Sequence[IndexedEntry], extractor: EvidenceExtractor
) -> list[tuple[str, list[IndexedEntry]]]:
    """Return each value asked for with its entries, the most frequent first."""
    groups = defaultdict(list)
    for indexed in matches:
        for label in dict.fromkeys(_list_labels(question, indexed, extractor)):
            groups[label].append(indexed)
    return sorted(groups.items(), key=lambda group: -len(group[1]))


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
    if question.intent is Intent.WHEN:
        return [f"{indexed.local_date.year}年{indexed.local_date.month}月"]
    if question.intent is Intent.WHO:
        return extractor.extract_values(indexed)
    categories = [
        term for term in question.terms if term.kind is not TermKind.PERSON and term.concept
    ]
    if categories and categories[-1].concept:
        own_key = build_key(KeyKind.CONCEPT, categories[-1].concept.name)
        keys = (indexed.analysis.get_keys() & categories[-1].keys) - {own_key}
    elif question.intent is Intent.WHAT:
        keys = {key for phrase in extractor.find_phrases(indexed) for key in phrase.keys}
    else:
        keys = set()
    concept_names = sorted(map(get_key_value, select_keys(keys, KeyKind.CONCEPT)))
    if not concept_names and question.intent is Intent.WHERE and indexed.entry.place_name:
        # The spot identifies a place, whether or not the user kept the address before it.
        return indexed.entry.place_name.split()[-1:]
    return concept_names or extractor.extract_values(indexed)
