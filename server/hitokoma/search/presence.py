"""Tells the entries that only name a place or an outing from those in which the diarist went."""

from datetime import timedelta

from hitokoma.search.index import DiaryIndex, IndexedEntry
from hitokoma.text_analysis.index_keys import (
    AWAY_KEY,
    LOCATED_KEY,
    PRESENCE_KEY,
    KeyKind,
    build_key,
)
from hitokoma.text_analysis.modality import Modality
from hitokoma.text_analysis.questions.parser import Question
from hitokoma.text_analysis.questions.terms import Term

# A diarist who gives this share and number of entries a place name gives one to outings too.
MIN_PLACE_NAME_SHARE = 0.4
MIN_PLACE_NAME_COUNT = 20
_ADJACENT_DAYS = [timedelta(days=offset) for offset in (-1, 0, 1)]
_UNREALIZED_KEYS = [build_key(KeyKind.MODALITY, modality) for modality in Modality]


def find_absent_entries(
    index: DiaryIndex, question: Question, term: Term, matches: set[IndexedEntry]
) -> set[IndexedEntry]:
    """Return the matches of term in which neither the place name nor the note shows a visit."""
    is_about_visits = question.modalities == {Modality.FACTUAL} and not question.includes_mentions
    if not (matches and is_about_visits and (term.place or term.is_in_concept_group("away"))):
        return set()
    away = index.find_entries([AWAY_KEY])
    placed = matches & (index.find_entries([LOCATED_KEY]) if term.place else away)
    unconfirmed = matches - placed - index.find_entries([PRESENCE_KEY])
    doubtful = unconfirmed & index.find_entries(_UNREALIZED_KEYS) - away
    if not (term.place and unconfirmed and _records_places(index, len(away))):
        return doubtful
    return doubtful | (unconfirmed - select_adjacent_entries(unconfirmed, placed))


def select_adjacent_entries(
    entries: set[IndexedEntry], anchors: set[IndexedEntry]
) -> set[IndexedEntry]:
    """Return those of entries that are within a day of one of anchors."""
    days = {anchor.local_date + offset for anchor in anchors for offset in _ADJACENT_DAYS}
    return {entry for entry in entries if entry.local_date in days}


def _records_places(index: DiaryIndex, place_name_count: int) -> bool:
    entry_count = len(index.find_entries_in_range(None))
    return place_name_count >= max(MIN_PLACE_NAME_COUNT, MIN_PLACE_NAME_SHARE * entry_count)
