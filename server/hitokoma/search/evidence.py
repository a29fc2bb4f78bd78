"""Extracts from a matching entry what it says about a question."""

import re
from collections.abc import Iterable, Sequence

from hitokoma.ai.prompts import Evidence
from hitokoma.search.claims import build_claim, list_stated_terms
from hitokoma.search.confirmation import LOCATION_ROLES, find_confirming_propositions
from hitokoma.search.index import IndexedEntry
from hitokoma.search.matching import get_accepted_modalities, qualify_keys
from hitokoma.search.values import (
    find_amounts,
    find_mentioned_things,
    find_people,
    find_places,
    find_things,
    list_distinct_texts,
)
from hitokoma.text_analysis.aliases import Alias
from hitokoma.text_analysis.index_keys import (
    OUTING_KEY,
    KeyKind,
    get_concept_group_keys,
    select_keys,
)
from hitokoma.text_analysis.intents import Intent
from hitokoma.text_analysis.modality import Modality
from hitokoma.text_analysis.normalization import normalize_text
from hitokoma.text_analysis.propositions import NounPhrase, Proposition
from hitokoma.text_analysis.questions.parser import Question
from hitokoma.text_analysis.questions.terms import TermKind
from hitokoma.text_analysis.roles import Role

# Their answers give dates and have no use for topics.
_DATED_INTENTS = (Intent.WHEN, Intent.YES_NO, Intent.COUNT, Intent.QUANTITY)
_VALUE_INTENTS = (Intent.WHERE, Intent.WHO, Intent.WHAT, Intent.QUANTITY)
# A rural district, or a prefecture before its city of the same name: 京都府京都市.
_REDUNDANT_AREA = re.compile(r"[^ ]+郡 |^(.{2,3})[府県] ?(?=\1市)")
_SPACE_IN_ADDRESS = re.compile("(?<=[都道府県市郡]) (?=[^ ]+[市区町村郡]( |$))")
_SPACE_AFTER_ADDRESS = re.compile("(?<=[都道府県市区町村]) ")


class EvidenceExtractor:
    def __init__(self, question: Question, intent: Intent, aliases: Iterable[Alias]) -> None:
        self._question = question
        self._intent = intent
        self._is_about_facts = question.modalities == {Modality.FACTUAL}
        self._claim = build_claim(question, aliases)
        self._key_groups = [
            qualify_keys(term.keys | term.related_keys, get_accepted_modalities(question, term))
            for term in question.terms
        ]

    def collect_evidence(self, entries: Sequence[IndexedEntry]) -> dict[IndexedEntry, Evidence]:
        """Once an entry answers 何買った?, omit the entries that match it by a cue alone."""
        evidence = {indexed: self._extract_evidence(indexed) for indexed in entries}
        is_open_question = self._intent in (Intent.WHAT, Intent.WHERE) and not any(
            term.kind is not TermKind.PERSON for term in list_stated_terms(self._question)
        )
        if not (is_open_question and any(item.is_confirmed for item in evidence.values())):
            return evidence
        return {
            indexed: item
            for indexed, item in evidence.items()
            if item.values or self._has_claimed_verb(indexed)
        }

    def _has_claimed_verb(self, indexed: IndexedEntry) -> bool:
        return any(
            action.name in proposition.action_names
            for proposition in indexed.analysis.propositions
            for action in self._claim.actions
        )

    def _extract_evidence(self, indexed: IndexedEntry) -> Evidence:
        propositions = self._find_propositions(indexed)
        values = self._list_confirmed_values(indexed, propositions)
        return Evidence(
            values=tuple(values or self._list_mentioned_values(indexed)),
            excerpt=self._find_excerpt(indexed),
            place=_format_place_name(indexed),
            topics=() if self._intent in _DATED_INTENTS else tuple(_list_topics(indexed)),
            is_confirmed=bool(
                values if self._intent in _VALUE_INTENTS else propositions or self._claim.is_empty
            ),
        )

    def extract_values(self, indexed: IndexedEntry) -> list[str]:
        return self._list_confirmed_values(indexed, self._find_propositions(indexed))

    def extract_things(self, indexed: IndexedEntry) -> list[NounPhrase]:
        return find_things(self._claim, self._find_propositions(indexed))

    def _find_propositions(self, indexed: IndexedEntry) -> list[Proposition]:
        if not self._is_about_facts:
            return []
        return find_confirming_propositions(self._claim, indexed.analysis)

    def _list_confirmed_values(
        self, indexed: IndexedEntry, propositions: Sequence[Proposition]
    ) -> list[str]:
        question = self._question
        if question.extreme_amount:
            return [question.extreme_amount]
        if self._intent is Intent.QUANTITY:
            return find_amounts(question, indexed.analysis)
        if self._intent is Intent.WHO:
            return list_distinct_texts(find_people(self._claim, propositions))
        if self._intent is Intent.WHAT:
            return list_distinct_texts(find_things(self._claim, propositions))
        is_outing = OUTING_KEY in indexed.analysis.context_keys
        if not (propositions and (self._intent is Intent.WHERE or is_outing)):
            return []
        place = _format_place_name(indexed)
        return [place] if place else list_distinct_texts(find_places(self._claim, propositions))

    def _list_mentioned_values(self, indexed: IndexedEntry) -> list[str]:
        """Return the values of the right kind that the entry has in any role."""
        if self._intent is Intent.WHAT:
            return list_distinct_texts(find_mentioned_things(self._claim, indexed.analysis))
        if self._intent is Intent.QUANTITY and self._question.dimension:
            return self._question.dimension.find_amounts(self._find_excerpt(indexed))
        theme = self._claim.theme
        is_about_outings = theme is not None and theme.is_in_concept_group("away")
        has_place = (self._intent is Intent.WHERE or is_about_outings) and indexed.entry.place_name
        # The place name of an entry with a wish is not the place wished for.
        return [_format_place_name(indexed)] if has_place and self._is_about_facts else []

    def _find_excerpt(self, indexed: IndexedEntry) -> str:
        """Return the note from the first sentence with the most terms of the question."""
        keys_by_start: dict[int, list[str]] = {0: []}
        for proposition in indexed.analysis.propositions:
            keys_by_start.setdefault(proposition.sentence_start, []).extend(proposition.keys)

        def count_missing_terms(start: int) -> int:
            return sum(keys.isdisjoint(keys_by_start[start]) for keys in self._key_groups)

        return normalize_text(indexed.entry.note)[min(keys_by_start, key=count_missing_terms) :]


def _list_topics(indexed: IndexedEntry) -> list[str]:
    """Return the known things that the note states, events first."""
    home_keys = get_concept_group_keys("home")
    phrases = [
        phrase
        for proposition in indexed.analysis.propositions
        if proposition.is_asserted
        for phrase in proposition.select_phrases(Role.THEME, *LOCATION_ROLES)
        if select_keys(phrase.keys, KeyKind.CONCEPT)
        and home_keys.isdisjoint(phrase.keys)
        and phrase.text not in (indexed.entry.place_name or "")
    ]
    incidental_keys = get_concept_group_keys("incidental")
    phrases = [phrase for phrase in phrases if incidental_keys.isdisjoint(phrase.keys)] or phrases
    notable_keys = get_concept_group_keys("notable")
    return list_distinct_texts(sorted(phrases, key=lambda item: notable_keys.isdisjoint(item.keys)))


def _format_place_name(indexed: IndexedEntry) -> str:
    """Return the place name as it reads in a sentence: 鎌倉市 明月院 becomes 鎌倉市の明月院."""
    place_name = normalize_text(indexed.entry.place_name or "")
    address = _SPACE_IN_ADDRESS.sub("", _REDUNDANT_AREA.sub("", place_name))
    return _SPACE_AFTER_ADDRESS.sub("の", address, count=1)
