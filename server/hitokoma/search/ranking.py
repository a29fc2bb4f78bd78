"""Chooses and orders the matching entries that can answer the question's intent."""

from collections import Counter, deque
from collections.abc import Iterable, Iterator, Sequence
from operator import attrgetter

from hitokoma.search.index import DiaryIndex, IndexedEntry
from hitokoma.search.inference import find_trip_entries
from hitokoma.text_analysis.index_keys import (
    FAVORITE_KEY,
    LOCATED_KEY,
    OTHER_SUBJECT_KEY,
    OUTING_KEY,
    PERSON_KEY,
    PLACE_KEY,
    KeyKind,
    build_key,
    get_concept_group_keys,
    get_word_class_keys,
)
from hitokoma.text_analysis.intents import Intent, Occurrence
from hitokoma.text_analysis.questions.parser import Question
from hitokoma.text_analysis.questions.terms import Necessity, TermKind

MAX_HIGHLIGHT_COUNT = 3


def select_answering_entries(
    index: DiaryIndex, question: Question, matches: set[IndexedEntry]
) -> list[IndexedEntry]:
    """Return the matches that hold the kind of value asked for, the oldest first."""
    if _asks_for_outings(question) and not question.has_action("do"):
        matches = matches & index.find_entries([PLACE_KEY])
    if question.intent is Intent.WHO and not question.terms:
        matches = matches & index.find_entries([PERSON_KEY])
    if question.dimension and not (question.terms or question.dimension.can_count_occasions):
        matches = matches & index.find_entries(
            [build_key(KeyKind.DIMENSION, question.dimension.name)]
        )
    if question.has_action("meet"):
        remote_keys = get_concept_group_keys("remote_contact")
        matches = matches - index.find_entries(remote_keys) or matches
    if any(term.place and term.necessity is Necessity.EXCLUDED for term in question.terms):
        matches = matches & index.find_entries([LOCATED_KEY])
    if question.is_about_self:
        matches = matches - index.find_entries([OTHER_SUBJECT_KEY]) or matches
    if len(question.terms) == 1 and question.terms[0].is_in_concept_group("body_measurements"):
        other_keys = get_concept_group_keys("dependents") | {OTHER_SUBJECT_KEY}
        matches = matches - index.find_entries(other_keys) or matches
    for keys in _list_preferred_keys(question):
        matches = matches & index.find_entries(keys) or matches
    return sorted(matches, key=attrgetter("sort_key"))


def _list_preferred_keys(question: Question) -> Iterator[Iterable[str]]:
    """Yield groups of keys of which a good answer has one, where any match does."""
    if _asks_for_outings(question):
        yield [OUTING_KEY]
    if question.occurrence is Occurrence.FIRST and _asks_for_milestone(question):
        yield get_word_class_keys("first_time_words")
    if question.dimension and not question.dimension.can_count_occasions:
        yield [build_key(KeyKind.DIMENSION, question.dimension.name)]
    if question.intent is Intent.WHO and not question.occurrence:
        yield [PERSON_KEY]


def rank_entries(
    index: DiaryIndex, question: Question, matches: Sequence[IndexedEntry], limit: int
) -> list[IndexedEntry]:
    """Return up to limit of matches, which are in time order, with the most relevant first."""
    if question.occurrence:
        return [matches[0] if question.occurrence is Occurrence.FIRST else matches[-1]]
    if question.intent not in (Intent.SUMMARY, Intent.WHERE):
        return list(reversed(matches[-limit:]))
    # An overview covers the whole period, and names trips and events before everyday entries.
    favorites = index.find_entries([FAVORITE_KEY])
    notable = _find_notable_entries(index) | favorites
    ranked = _sample_evenly([entry for entry in matches if entry in notable], limit)
    ranked.sort(key=lambda entry: entry not in favorites)
    ordinary = [entry for entry in matches if entry not in notable]
    return _prefer_distinct_weeks(ranked) + _sample_evenly(ordinary, limit - len(ranked))


def select_highlights(index: DiaryIndex, candidates: set[IndexedEntry]) -> set[IndexedEntry]:
    """Return a few favorites, or else notes of a positive feeling, or else notable outings."""
    positive_keys = get_concept_group_keys("positive_feelings")
    highlights = (
        candidates & index.find_entries([FAVORITE_KEY])
        or candidates & index.find_entries(positive_keys)
        or candidates & index.find_entries([OUTING_KEY]) & _find_notable_entries(index)
    )
    return set(_sample_evenly(sorted(highlights, key=attrgetter("sort_key")), MAX_HIGHLIGHT_COUNT))


def _find_notable_entries(index: DiaryIndex) -> set[IndexedEntry]:
    """Return the entries of trips and events."""
    notable_keys = get_concept_group_keys("notable")
    return find_trip_entries(index) | index.find_entries(notable_keys)


def _asks_for_outings(question: Question) -> bool:
    has_destination = any(term.kind is not TermKind.PERSON for term in question.terms)
    return not has_destination and (question.intent is Intent.WHERE or question.has_action("go"))


def _asks_for_milestone(question: Question) -> bool:
    """初めて歩いたのは asks for the entry that says so, not for the diary's first walk."""
    kinds = {term.kind for term in question.terms}
    return kinds == {TermKind.PREDICATE} or any(term.particle == "が" for term in question.terms)


def _sample_evenly(entries: Sequence[IndexedEntry], count: int) -> list[IndexedEntry]:
    """Return up to count entries, ordered so that every prefix spreads over the sequence."""
    sample: list[IndexedEntry] = []
    segments = deque([range(len(entries))])
    while segments and len(sample) < count:
        if segment := segments.popleft():
            middle = len(segment) // 2
            sample.append(entries[segment[middle]])
            segments += [segment[:middle], segment[middle + 1 :]]
    return sample


def _prefer_distinct_weeks(entries: Sequence[IndexedEntry]) -> list[IndexedEntry]:
    """Put one entry of each week first, so that one long trip does not fill an answer."""
    entry_counts: Counter[tuple[int, ...]] = Counter()
    ranks = {}
    for entry in entries:
        week = entry.local_date.isocalendar()[:2]
        ranks[entry] = entry_counts[week]
        entry_counts[week] += 1
    return sorted(entries, key=ranks.__getitem__)
