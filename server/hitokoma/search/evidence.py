"""Extracts from a matching entry the values that a question asks for."""

import re
from collections.abc import Iterable, Sequence

from hitokoma.ai.prompts import Evidence
from hitokoma.search.attribution import get_indirect_keys, is_indirect_match
from hitokoma.search.index import IndexedEntry
from hitokoma.search.matching import get_accepted_modalities, qualify_keys
from hitokoma.text_analysis.aliases import Alias
from hitokoma.text_analysis.entry_analysis import Sentence
from hitokoma.text_analysis.grammar import get_concept_group
from hitokoma.text_analysis.index_keys import (
    OUTING_KEY,
    KeyKind,
    build_key,
    get_concept_keys,
    select_keys,
)
from hitokoma.text_analysis.intents import Intent
from hitokoma.text_analysis.modality import Modality
from hitokoma.text_analysis.normalization import fold_text, normalize_text
from hitokoma.text_analysis.noun_phrases import NounPhrase, PhraseKind
from hitokoma.text_analysis.questions.parser import Question
from hitokoma.text_analysis.questions.terms import Term, TermKind

_PHRASE_KINDS = {Intent.WHO: PhraseKind.PERSON, Intent.WHAT: PhraseKind.THING}
# Their answers give dates and have no use for topics.
_DATED_INTENTS = (Intent.WHEN, Intent.YES_NO, Intent.COUNT, Intent.QUANTITY)
_TRAILING_SYMBOLS = re.compile(r"(?<=\w)[^\w」』)]+$")
# Hiragana in an unknown compound is often a slang ending that Sudachi took for a noun.
_NAME_LIKE_TEXT = re.compile("[「『].+|([^ぁ-ん]|の){3,}")
# A rural district, or a prefecture before its city of the same name: 京都府京都市.
_REDUNDANT_AREA = re.compile(r"[^ ]+郡 |^(.{2,3})[府県] ?(?=\1市)")
_SPACE_IN_ADDRESS = re.compile("(?<=[都道府県市郡]) (?=[^ ]+[市区町村郡]( |$))")
_SPACE_AFTER_ADDRESS = re.compile("(?<=[都道府県市区町村]) ")


class EvidenceExtractor:
    def __init__(self, question: Question, aliases: Iterable[Alias]) -> None:
        self._question = question
        self._keys_by_term = {term: self._qualify_term_keys(term) for term in question.terms}
        self._excluded_keys = _collect_excluded_keys(question)
        self._excluded_texts = {fold_text(term.text) for term in question.terms if term.text}
        if question.intent is Intent.WHAT:
            # Pets are often named after food.
            self._excluded_texts.update(alias.folded_name for alias in aliases)
        object_names = [name for action in question.actions for name in action.object_concept_names]
        self._object_keys = get_concept_keys(object_names)
        self._names_object_category = any(
            term.concept.is_kind_of(name)
            for term in question.terms
            for name in object_names
            if term.concept and term.kind is TermKind.THING
        )

    def extract_evidence(self, indexed: IndexedEntry) -> Evidence:
        note = normalize_text(indexed.entry.note)
        sentences = self.rank_sentences(indexed)
        return Evidence(
            values=tuple(self.extract_values(indexed)),
            excerpt=note[note.find(sentences[0].text) :] if sentences else "",
            place=_format_place_name(indexed.entry.place_name or ""),
            topics=tuple(self._list_topics(indexed))
            if self._question.intent not in _DATED_INTENTS
            else (),
            is_indirect=is_indirect_match(self._question, indexed.analysis),
        )

    def extract_values(self, indexed: IndexedEntry) -> list[str]:
        if self._question.extreme_amount:
            return [self._question.extreme_amount]
        if dimension := self._question.dimension:
            amounts = (dimension.find_amounts(item.text) for item in self.rank_sentences(indexed))
            return next((found for found in amounts if found), [])
        intent = self._question.intent
        if intent in (Intent.WHEN, Intent.COUNT) or (
            intent is Intent.SUMMARY and OUTING_KEY not in indexed.analysis.context_keys
        ):
            return []
        phrases = self.find_phrases(indexed)
        if intent is Intent.WHO and len(phrases) > 1:
            return _remove_appositions(_list_distinct_texts(phrases), indexed.entry.note)
        place_name = None if intent in _PHRASE_KINDS else indexed.entry.place_name
        if place_name and self._question.modalities == {Modality.FACTUAL}:
            place = _format_place_name(place_name)
            venues = [item.text for item in self._select_instances(phrases, TermKind.PLACE)]
            return [
                f"{venue}（{place}）"
                for venue in venues[:1]
                if venue not in place and place not in venue
            ] or [place]
        return _list_distinct_texts(phrases)

    def find_phrases(self, indexed: IndexedEntry) -> list[NounPhrase]:
        """Return the people for who, the things for what, and otherwise the places."""
        kind = _PHRASE_KINDS.get(self._question.intent, PhraseKind.PLACE)
        indirect_keys = get_indirect_keys(self._question, indexed.analysis)
        phrases = [
            phrase
            for phrase in indexed.analysis.phrases
            if phrase.kind == kind
            and self._is_new_information(phrase)
            and indirect_keys.isdisjoint(phrase.keys)
        ]
        if kind is not PhraseKind.THING:
            return phrases
        if self._question.has_action("eat", "make"):
            phrases = [phrase for phrase in phrases if not self._is_meal_or_seasoning(phrase)]
        if self._question.has_action("give", "receive"):
            phrases = [phrase for phrase in phrases if not self._is_occasion(phrase)]
        return self._select_things(phrases)

    def _is_occasion(self, phrase: NounPhrase) -> bool:
        """An occasion is a gift only as the object of the question's verb: お祝いをもらった."""
        occasion_keys = get_concept_keys(get_concept_group("occasions"))
        is_object = self._question.has_action(*phrase.action_names)
        return not (is_object or occasion_keys.isdisjoint(phrase.keys))

    def _is_meal_or_seasoning(self, phrase: NounPhrase) -> bool:
        """A seasoning is a dish only as the object of the question's verb: ジャムを作った."""
        names = get_concept_group("meals")
        if not self._question.has_action(*phrase.action_names):
            names = names + get_concept_group("seasonings")
        keys = select_keys(phrase.keys, KeyKind.CONCEPT)
        return bool(keys) and get_concept_keys(names).issuperset(keys)

    def _list_topics(self, indexed: IndexedEntry) -> list[str]:
        """Return the note's things: events first, then other known concepts, then the rest."""
        home_keys = get_concept_keys(get_concept_group("home"))
        phrases = [
            phrase
            for phrase in indexed.analysis.phrases
            if phrase.kind != PhraseKind.PERSON
            and self._is_new_information(phrase)
            and home_keys.isdisjoint(phrase.keys)
            and phrase.text not in (indexed.entry.place_name or "")
            and (
                _NAME_LIKE_TEXT.fullmatch(phrase.text) or select_keys(phrase.keys, KeyKind.CONCEPT)
            )
        ]
        notable_keys = get_concept_keys(get_concept_group("notable"))
        incidental_keys = get_concept_keys(get_concept_group("incidental"))
        phrases = [item for item in phrases if incidental_keys.isdisjoint(item.keys)] or phrases
        phrases.sort(
            key=lambda phrase: (
                notable_keys.isdisjoint(phrase.keys),
                not select_keys(phrase.keys, KeyKind.CONCEPT),
            )
        )
        return _list_distinct_texts(phrases)

    def _is_new_information(self, phrase: NounPhrase) -> bool:
        if self._excluded_texts and fold_text(phrase.text) in self._excluded_texts:
            return False
        return self._excluded_keys.isdisjoint(phrase.keys)

    def _select_things(self, things: Sequence[NounPhrase]) -> list[NounPhrase]:
        """Return instances of the category asked for (どんな鍋), or else objects of the verb."""
        instances = self._select_instances(things, TermKind.THING)
        typical_objects = [item for item in things if not self._object_keys.isdisjoint(item.keys)]
        stated_objects = [item for item in things if self._question.has_action(*item.action_names)]
        if self._object_keys or stated_objects:
            instances = [item for item in instances if item in typical_objects + stated_objects]
        if instances:
            return instances
        if self._names_object_category:
            return [item for item in stated_objects if item not in typical_objects]
        # Any dish in a note was eaten, but not every article in a note was bought.
        if any(
            action.implying_concept_names
            for action in self._question.actions
            if not action.is_strict
        ):
            return [item for item in things if item in typical_objects + stated_objects]
        return stated_objects or typical_objects

    def _select_instances(self, phrases: Sequence[NounPhrase], kind: TermKind) -> list[NounPhrase]:
        """Return the phrases that extend, or name a kind of, the question's last term of kind."""
        terms = [term for term in self._question.terms if term.kind is kind and not term.place]
        if not terms:
            return []
        keys, folded_text = self._keys_by_term[terms[-1]], fold_text(terms[-1].text)
        return [
            phrase
            for phrase in phrases
            if folded_text in fold_text(phrase.text)
            or (not keys.isdisjoint(phrase.keys) and select_keys(phrase.keys, KeyKind.CONCEPT))
        ]

    def rank_sentences(self, indexed: IndexedEntry) -> list[Sentence]:
        """Return the note's sentences, those with the most terms of the question first."""

        def count_missing_terms(sentence: Sentence) -> int:
            return sum(keys.isdisjoint(sentence.keys) for keys in self._keys_by_term.values())

        return sorted(indexed.analysis.sentences, key=count_missing_terms)

    def _qualify_term_keys(self, term: Term) -> frozenset[str]:
        modalities = get_accepted_modalities(self._question, term)
        return qualify_keys(term.keys, modalities) | qualify_keys(term.related_keys, modalities)


def _collect_excluded_keys(question: Question) -> set[str]:
    """Return the keys of what did not happen and of the people whom the question names."""
    keys = {build_key(KeyKind.MODALITY, item) for item in set(Modality) - question.modalities}
    for term in question.terms:
        if term.kind is TermKind.PERSON and not term.concept:
            keys |= term.keys
    return keys


def _format_place_name(place_name: str) -> str:
    """Return place_name as it reads in a sentence: 鎌倉市 明月院 becomes 鎌倉市の明月院."""
    address = _SPACE_IN_ADDRESS.sub("", _REDUNDANT_AREA.sub("", normalize_text(place_name)))
    return _SPACE_AFTER_ADDRESS.sub("の", address, count=1)


def _list_distinct_texts(phrases: Iterable[NounPhrase]) -> list[str]:
    texts = [_TRAILING_SYMBOLS.sub("", phrase.text) for phrase in phrases]
    if len(texts) <= 1:
        return texts
    return [text for text in dict.fromkeys(texts) if not _is_modifier_of_any(text, texts)]


def _remove_appositions(people: Sequence[str], note: str) -> list[str]:
    """同期のあやちゃん is one person."""
    return [text for text in people if not any(f"{text}の{other}" in note for other in people)]


def _is_modifier_of_any(text: str, texts: Iterable[str]) -> bool:
    return any(other.startswith(f"{text}の") for other in texts)
