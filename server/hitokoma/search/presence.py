"""Distinguishes entries that only name a place or an outing from those that show a visit."""

from datetime import timedelta

from hitokoma.search.index import DiaryIndex, IndexedEntry
from hitokoma.text_analysis.index_keys import (
    AWAY_KEY,
    DOUBT_KEY,
    LOCATED_KEY,
    OTHER_SUBJECT_KEY,
    PRESENCE_KEY,
    KeyKind,
    select_keys,
)
from hitokoma.text_analysis.modality import Modality
from hitokoma.text_analysis.questions.parser import Question
from hitokoma.text_analysis.questions.terms import Term, TermKind

# A diarist who gives this share and number of entries a place name gives one to outings too.
MIN_PLACE_NAME_SHARE = 0.4
MIN_PLACE_NAME_COUNT = 20
_ADJACENT_DAYS = [timedelta(days=offset) for offset in (-1, 0, 1)]


def find_absent_entries(
    index: DiaryIndex, question: Question, term: Term, matches: set[IndexedEntry]
) -> set[IndexedEntry]:
    """Return the matches of term in which neither the place name nor the note shows a visit."""
    is_about_visits = question.modalities == {Modality.FACTUAL} and not question.includes_mentions
    if not (matches and is_about_visits and (term.place or term.is_in_concept_group("away"))):
        return set()
    unplaced = matches - index.find_entries([LOCATED_KEY if term.place else AWAY_KEY])
    if not unplaced:
        return set()
    unconfirmed = unplaced - index.find_entries([PRESENCE_KEY])
    names_person = any(other.kind is TermKind.PERSON for other in question.terms)
    doubt_keys = [DOUBT_KEY] if names_person else [DOUBT_KEY, OTHER_SUBJECT_KEY]
    doubtful = unconfirmed & index.find_entries(doubt_keys)
    # A cue (ロウリュ) describes the visit itself, and an everyday shop often gets no place name.
    named = unconfirmed & index.find_entries(
        term.keys.difference(select_keys(term.keys, KeyKind.IMPLIED_CONCEPT))
    )
    if not named or term.is_in_concept_group("everyday_venues") or not _records_places(index):
        return doubtful
    return doubtful | (named - select_adjacent_entries(named, matches - unplaced))


def select_adjacent_entries(
    entries: set[IndexedEntry], anchors: set[IndexedEntry]
) -> set[IndexedEntry]:
    """Return those of entries that are within a day of one of anchors."""
    days = {anchor.local_date + offset for anchor in anchors for offset in _ADJACENT_DAYS}
    return {entry for entry in entries if entry.local_date in days}


def _records_places(index: DiaryIndex) -> bool:
    entry_count = len(index.get_entries())
    min_count = max(MIN_PLACE_NAME_COUNT, MIN_PLACE_NAME_SHARE * entry_count)
    return len(index.find_entries([AWAY_KEY])) >= min_count
