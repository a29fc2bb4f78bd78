"""Extracts from a matching entry the values that a question asks for."""

import re
from collections.abc import Iterable

from hitokoma.ai.prompts import Evidence
from hitokoma.search.index import IndexedEntry
from hitokoma.search.matching import get_accepted_modalities, qualify_keys
from hitokoma.text_analysis.entry_analysis import Sentence
from hitokoma.text_analysis.index_keys import KeyKind, build_key
from hitokoma.text_analysis.intents import Intent
from hitokoma.text_analysis.modality import Modality
from hitokoma.text_analysis.normalization import normalize_text
from hitokoma.text_analysis.noun_phrases import NounPhrase, PhraseKind
from hitokoma.text_analysis.questions.parser import Question
from hitokoma.text_analysis.questions.terms import Term, TermKind, get_concept_keys

_SPACE_IN_ADDRESS = re.compile("(?<=[都道府県市郡]) (?=[^ ]+[市区町村郡]( |$))")
_SPACE_AFTER_ADDRESS = re.compile("(?<=[都道府県市区町村]) ")


class EvidenceExtractor:
    def __init__(self, question: Question) -> None:
        self._question = question
        self._keys_by_term = {term: self._qualify_term_keys(term) for term in question.terms}
        self._excluded_keys = {
            build_key(KeyKind.MODALITY, modality)
            for modality in set(Modality) - question.modalities
        }
        object_names = [name for action in question.actions for name in action.object_concept_names]
        self._object_keys = get_concept_keys(object_names)

    def extract_evidence(self, indexed: IndexedEntry) -> Evidence:
        sentences = self._rank_sentences(indexed)
        excerpt = sentences[0].text if sentences else ""
        return Evidence(indexed.entry.id, tuple(self.extract_values(indexed)), excerpt)

    def extract_values(self, indexed: IndexedEntry) -> list[str]:
        if dimension := self._question.dimension:
            amounts = (dimension.find_amounts(item.text) for item in self._rank_sentences(indexed))
            return next(filter(None, amounts), [])[:1]
        place_name = indexed.entry.place_name
        if place_name and self._question.intent not in (Intent.WHO, Intent.WHAT):
            return [_format_place_name(place_name)]
        texts = [phrase.text for phrase in self.find_phrases(indexed)]
        return [text for text in dict.fromkeys(texts) if not _is_modifier_of_any(text, texts)]

    def find_phrases(self, indexed: IndexedEntry) -> list[NounPhrase]:
        """Return the people for who, the things for what, and otherwise the places."""
        phrases = [
            phrase
            for phrase in indexed.analysis.phrases
            if self._excluded_keys.isdisjoint(phrase.keys)
        ]
        if self._question.intent is Intent.WHAT:
            return self._select_things(phrases)
        if self._question.intent is Intent.WHO:
            people = [phrase for phrase in phrases if phrase.kind == PhraseKind.PERSON]
            return [person for person in people if not self._is_named_in_question(person)]
        return [phrase for phrase in phrases if phrase.kind == PhraseKind.PLACE]

    def _select_things(self, phrases: Iterable[NounPhrase]) -> list[NounPhrase]:
        """Prefer instances of the category asked for, then objects of the verb asked about."""
        things = [
            phrase
            for phrase in phrases
            if phrase.kind == PhraseKind.THING and not self._is_named_in_question(phrase)
        ]
        typical_objects = [
            thing for thing in things if not self._object_keys.isdisjoint(thing.keys)
        ]
        category_keys = [
            keys
            for term, keys in self._keys_by_term.items()
            if term.kind is TermKind.THING and term.particle not in ("で", "に", "と", "から")
        ]
        if category_keys and (
            not self._object_keys or not self._object_keys.isdisjoint(category_keys[-1])
        ):
            return [thing for thing in things if not category_keys[-1].isdisjoint(thing.keys)]
        stated_objects = [
            thing for thing in things if self._question.has_action(*thing.action_names)
        ]
        if any(action.implying_concept_names for action in self._question.actions):
            return [
                thing for thing in things if thing in typical_objects or thing in stated_objects
            ]
        return stated_objects or typical_objects

    def _is_named_in_question(self, phrase: NounPhrase) -> bool:
        return any(phrase.text == term.text for term in self._question.terms)

    def _rank_sentences(self, indexed: IndexedEntry) -> list[Sentence]:
        def count_missing_terms(sentence: Sentence) -> int:
            return sum(keys.isdisjoint(sentence.keys) for keys in self._keys_by_term.values())

        return sorted(indexed.analysis.sentences, key=count_missing_terms)

    def _qualify_term_keys(self, term: Term) -> frozenset[str]:
        modalities = get_accepted_modalities(self._question, term)
        return frozenset(qualify_keys(term.keys | term.related_keys, modalities))


def _format_place_name(place_name: str) -> str:
    """Return place_name as it reads in a sentence: 鎌倉市 明月院 becomes 鎌倉市の明月院."""
    address = _SPACE_IN_ADDRESS.sub("", normalize_text(place_name))
    return _SPACE_AFTER_ADDRESS.sub("の", address, count=1)


def _is_modifier_of_any(text: str, texts: Iterable[str]) -> bool:
    return any(other.startswith(f"{text}の") for other in texts)
