"""Extracts from a matching entry what it says about a question."""

from collections.abc import Iterable, Sequence

from hitokoma.ai.prompts import Evidence
from hitokoma.search.amounts import find_claimed_amounts
from hitokoma.search.claims import build_claim
from hitokoma.search.confirmation import find_confirming_propositions
from hitokoma.search.index import IndexedEntry
from hitokoma.search.matching import get_accepted_modalities, qualify_keys
from hitokoma.search.place_names import format_place_name
from hitokoma.search.topics import list_topics
from hitokoma.search.values import (
    find_mentioned_things,
    find_people,
    find_things,
    list_distinct_texts,
    list_names,
    list_places,
)
from hitokoma.text_analysis.aliases import Alias
from hitokoma.text_analysis.index_keys import (
    ALIAS_KEY,
    OUTING_KEY,
)
from hitokoma.text_analysis.intents import Intent
from hitokoma.text_analysis.modality import Modality
from hitokoma.text_analysis.normalization import normalize_text
from hitokoma.text_analysis.propositions import NounPhrase, Proposition
from hitokoma.text_analysis.questions.parser import Question
from hitokoma.text_analysis.questions.terms import TermKind

# Their answers give dates and have no use for topics.
_DATED_INTENTS = (Intent.WHEN, Intent.YES_NO, Intent.COUNT, Intent.QUANTITY)
_VALUE_INTENTS = (Intent.WHERE, Intent.WHO, Intent.WHAT, Intent.QUANTITY)


class EvidenceExtractor:
    def __init__(self, question: Question, intent: Intent, aliases: Iterable[Alias]) -> None:
        self._question = question
        self._intent = intent
        self._is_about_facts = question.modalities == {Modality.FACTUAL}
        self._asks_for_name = any(ALIAS_KEY in term.keys for term in question.terms)
        self._claim = build_claim(question, aliases)
        self._key_groups = [
            qualify_keys(term.keys | term.related_keys, get_accepted_modalities(question, term))
            for term in question.terms
        ]

    def collect_evidence(self, entries: Sequence[IndexedEntry]) -> dict[IndexedEntry, Evidence]:
        """Return the evidence of entries, without those that match 何買った? by a cue alone."""
        evidence = {indexed: self._extract_evidence(indexed) for indexed in entries}
        is_open_question = self._intent in (Intent.WHAT, Intent.WHERE) and not any(
            term.kind is not TermKind.PERSON for term in self._claim.terms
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
            place=format_place_name(indexed),
            topics=() if self._intent in _DATED_INTENTS else tuple(list_topics(indexed)),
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
        if self._intent is Intent.QUANTITY:
            return self._list_confirmed_amounts(indexed)
        if self._asks_for_name:
            return list_names(self._claim, indexed.analysis)
        if self._intent is Intent.WHO:
            return list_distinct_texts(find_people(self._claim, propositions))
        if self._intent is Intent.WHAT:
            return list_distinct_texts(find_things(self._claim, propositions))
        if self._intent is Intent.WHERE or OUTING_KEY in indexed.analysis.context_keys:
            return list_places(self._claim, propositions, format_place_name(indexed))
        return []

    def _list_confirmed_amounts(self, indexed: IndexedEntry) -> list[str]:
        """Return the amount that a superlative selected, or the note's only one."""
        dimension, extreme_amount = self._question.dimension, self._question.extreme_amount
        if dimension is None:
            return []
        stated = dimension.find_amounts(normalize_text(indexed.entry.note))
        amounts = [extreme_amount] if extreme_amount else stated
        claimed = find_claimed_amounts(self._claim, dimension, indexed.analysis)
        return amounts if len(amounts) == 1 and amounts[0] in claimed else []

    def _list_mentioned_values(self, indexed: IndexedEntry) -> list[str]:
        """Return the values of the right kind that the entry has in any role."""
        if self._intent is Intent.WHAT and not self._asks_for_name:
            return list_distinct_texts(find_mentioned_things(self._claim, indexed.analysis))
        if self._intent is Intent.QUANTITY and self._question.dimension:
            return self._question.dimension.find_amounts(self._find_excerpt(indexed))
        theme = self._claim.theme if self._intent is Intent.SUMMARY else None
        is_about_outings = theme is not None and theme.is_in_concept_group("away")
        has_place = (self._intent is Intent.WHERE or is_about_outings) and indexed.entry.place_name
        # The place name of an entry with a wish is not the place wished for.
        return [format_place_name(indexed)] if has_place and self._is_about_facts else []

    def _find_excerpt(self, indexed: IndexedEntry) -> str:
        """Return the note from the first sentence with the most terms of the question."""
        keys_by_start: dict[int, list[str]] = {0: []}
        for proposition in indexed.analysis.propositions:
            keys_by_start.setdefault(proposition.sentence_start, []).extend(proposition.keys)

        def count_missing_terms(start: int) -> int:
            return sum(keys.isdisjoint(keys_by_start[start]) for keys in self._key_groups)

        return normalize_text(indexed.entry.note)[min(keys_by_start, key=count_missing_terms) :]
