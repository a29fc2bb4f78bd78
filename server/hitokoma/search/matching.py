"""Finds the entries of a diary that match one term of a question."""

import re
from collections.abc import Collection
from functools import lru_cache

from hitokoma.search.concept_model import find_predicted_entries
from hitokoma.search.index import DiaryIndex, IndexedEntry
from hitokoma.search.inference import find_inferred_entries
from hitokoma.search.kana_spellings import find_entries_in_kana
from hitokoma.search.presence import find_absent_entries
from hitokoma.search.tag_matching import find_tagged_entries
from hitokoma.text_analysis.grammar import is_in_concept_group
from hitokoma.text_analysis.index_keys import (
    KeyKind,
    build_key,
    get_key_value,
    qualify_key,
    select_keys,
)
from hitokoma.text_analysis.intents import Intent
from hitokoma.text_analysis.modality import Modality
from hitokoma.text_analysis.questions.parser import Question
from hitokoma.text_analysis.questions.terms import Term, TermKind

MIN_SUBSTRING_LENGTH = 4
MIN_CATEGORY_SIZE = 7
MIN_MATCH_PROBABILITY = 0.7


def match_term(index: DiaryIndex, question: Question, term: Term) -> set[IndexedEntry]:
    """Return the entries that state term or a kind of it, in any period."""
    if term.alternatives:
        return set().union(*(match_term(index, question, item) for item in term.alternatives))
    modalities = get_accepted_modalities(question, term)
    matches = index.find_entries(qualify_keys(term.keys, modalities))
    if term.kind is not TermKind.PERSON:
        matches -= _find_unrealized_topics(index, term, modalities)
    if term.components:
        matches |= set.intersection(
            *(match_term(index, question, component) for component in term.components)
        )
    matches |= find_inferred_entries(index, term)
    if term.is_in_concept_group("all_day"):
        days = {entry.local_date for entry in matches}
        matches = {entry for entry in index.get_entries() if entry.local_date in days}
    # Tags, substrings and predictions have no modality, so they cannot overrule a mention with one.
    unqualified = _match_tags_and_substrings(index, term, has_matches=bool(matches))
    if matches and question.intent is not Intent.YES_NO:
        unqualified |= find_predicted_entries(index, term, MIN_MATCH_PROBABILITY)
    if additions := (unqualified | _find_suggested_members(index, term, matches)) - matches:
        matches |= additions - find_unrealized_mentions(index, question, term)
    return matches - find_absent_entries(index, question, term, matches)


def find_unrealized_mentions(
    index: DiaryIndex, question: Question, term: Term
) -> set[IndexedEntry]:
    """Return the entries that only mention term, as a wish or a cancellation does."""
    modalities = set(Modality) - get_accepted_modalities(question, term)
    mentions = index.find_entries(qualify_keys(term.keys, modalities))
    return mentions | find_absent_entries(index, question, term, index.find_entries(term.keys))


def _find_unrealized_topics(
    index: DiaryIndex, term: Term, modalities: frozenset[Modality]
) -> set[IndexedEntry]:
    """Without a place name, the rest of a note is part of its wish: 沖縄行きたい。海がきれい."""
    if term.place:
        keys: Collection[str] = term.keys
    else:
        keys = [build_key(KeyKind.CONCEPT, name) for name in term.list_concept_names()]
    excluded_modalities = {Modality.INTENDED, Modality.CANCELLED} - modalities
    unrealized = index.find_entries(qualify_keys(keys, excluded_modalities))
    return {indexed for indexed in unrealized if not indexed.entry.place_name}


def get_accepted_modalities(question: Question, term: Term) -> frozenset[Modality]:
    """Accept hearsay about another person, and broadcasts of what can be watched."""
    # A plan or a cancellation is also a record about the person.
    if question.intent is Intent.SUMMARY and term.kind is TermKind.PERSON and term.particle != "と":
        return frozenset(Modality)
    asks_for_agent = question.intent is Intent.WHO and not (
        question.person_particle or question.has_action("meet", "play")
    )
    is_about_another_person = asks_for_agent or any(
        other.kind is TermKind.PERSON and other.particle in ("が", "は", "の")
        for other in question.terms
    )
    is_broadcast = term.kind is not TermKind.PLACE and (
        term.concept is None or is_in_concept_group(term.concept, "broadcast")
    )
    has_other_verb = any(item.kind is TermKind.PREDICATE and item.text for item in question.terms)
    is_watched = all(action.name in ("see", "listen") for action in question.actions) and (
        bool(question.actions) or not has_other_verb
    )
    if is_about_another_person or question.has_action("receive") or (is_broadcast and is_watched):
        return question.modalities | {Modality.REPORTED}
    return question.modalities


def qualify_keys(keys: Collection[str], modalities: Collection[Modality]) -> frozenset[str]:
    return _qualify_key_set(frozenset(keys), frozenset(modalities))


# A category has thousands of keys, and one question needs them several times.
@lru_cache(maxsize=32)
def _qualify_key_set(keys: frozenset[str], modalities: frozenset[Modality]) -> frozenset[str]:
    return frozenset(qualify_key(key, modality) for modality in modalities for key in keys)


def _find_suggested_members(
    index: DiaryIndex, term: Term, matches: set[IndexedEntry]
) -> set[IndexedEntry]:
    """Add to a category's matches the notes that describe a kind of it without naming it."""
    names = list(map(get_key_value, select_keys(term.keys, KeyKind.CONCEPT)))
    if not matches or len(names) < MIN_CATEGORY_SIZE:
        return set()
    return index.find_entries(build_key(KeyKind.SUGGESTED_CONCEPT, name) for name in names)


def _match_tags_and_substrings(
    index: DiaryIndex, term: Term, *, has_matches: bool
) -> set[IndexedEntry]:
    matches = find_tagged_entries(index, term)
    if has_matches and (term.concept or term.place):
        return matches
    if term.kind is not TermKind.PREDICATE and not has_matches:
        matches |= find_entries_in_kana(index, term)
    if term.kind is TermKind.PLACE and not term.concept:
        # The name may begin a spot that the gazetteer lacks: 知床峠.
        pattern = re.compile(f"(?:^|[ 都道府県市区町村郡]){re.escape(term.text)}")
        matches.update(
            item for item in index.get_entries() if pattern.search(item.entry.place_name or "")
        )
    spellings = [text for text in term.spellings if len(text) >= MIN_SUBSTRING_LENGTH]
    return matches.union(
        entry for text in spellings for entry in index.get_entries() if text in entry.folded_text
    )
