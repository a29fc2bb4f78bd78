"""The evidence that an entry gives for each tag. tagging.toml describes the weights."""

import math
import re
from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from typing import NamedTuple

from hitokoma.ai.builtin.entry_facts import EntryFacts, is_factual, is_kind_of_any, is_quoted
from hitokoma.ai.builtin.topic_rules import find_rule_tags
from hitokoma.text_analysis.clauses import split_sentences
from hitokoma.text_analysis.concepts import Concept, ConceptMention
from hitokoma.text_analysis.gazetteer import load_places
from hitokoma.text_analysis.grammar import load_grammar
from hitokoma.text_analysis.modality import Modality
from hitokoma.text_analysis.parsed_text import ParsedText
from hitokoma.text_analysis.term_matcher import Span, build_spelling_key
from hitokoma.text_analysis.words import get_token_range

_KATAKANA_WORD = re.compile("[ァ-ヶー]+")
_PREFECTURE_NAME = re.compile(".+県|北海道|東京都|京都府|大阪府")


class Evidence(NamedTuple):
    tag: str
    weight: float


def score_topics(facts: EntryFacts, frequent_tags: Sequence[str]) -> dict[str, float]:
    """Return the score of each candidate tag. `frequent_tags` are the diary's most used tags."""
    weights_by_tag = defaultdict(list)
    for tag, weight in (
        *_find_concept_evidence(facts),
        *_find_subject_evidence(facts),
        *_find_life_area_evidence(facts.note),
        *_find_place_evidence(facts),
        *find_rule_tags(facts, frequent_tags),
        *_find_word_evidence(facts.note, frequent_tags),
    ):
        weights_by_tag[tag].append(weight * _get_tag_factor(tag, frequent_tags))
    return {
        tag: max(weights) + _get_factor("further_evidence") * (sum(weights) - max(weights))
        for tag, weights in weights_by_tag.items()
    }


def _get_factor(name: str) -> float:
    return float(load_grammar("tagging")["factors"][name])


def _multiply_factors(conditions: Mapping[str, bool]) -> float:
    return math.prod(_get_factor(name) for name, is_met in conditions.items() if is_met)


def _get_tag_factor(tag: str, frequent_tags: Sequence[str]) -> float:
    is_vague = tag in load_grammar("tagging")["vague_tags"].split()
    return _multiply_factors({"vague_tag": is_vague, "frequent_tag": tag in frequent_tags})


def _find_concept_evidence(facts: EntryFacts) -> Iterator[Evidence]:
    """Yield the tags of each concept once, weighted by its strongest mention."""
    factors = [
        *((mention.concept, factor) for mention, factor in _weigh_mentions(facts)),
        *((concept, _get_factor("implication")) for concept in facts.implied_concepts),
        *((concept, _get_factor("suggestion")) for concept in facts.suggested_concepts),
    ]
    for concept in dict(factors):
        factor = max(factor for other, factor in factors if other is concept)
        yield from _weigh_tags(concept.tags, _get_salience(concept) * factor)


def _find_subject_evidence(facts: EntryFacts) -> Iterator[Evidence]:
    """Yield the most prominent thing that the entry names: 肉じゃが, ラジオ体操."""
    candidates = [
        Evidence(_get_subject_word(mention), _get_salience(mention.concept) * factor)
        for mention, factor in _weigh_mentions(facts)
        if not mention.is_implied and _is_subject(mention)
    ]
    if candidates:
        word, weight = max(candidates, key=lambda candidate: candidate.weight)
        yield Evidence(word, weight * _get_factor("subject"))


def _weigh_mentions(facts: EntryFacts) -> Iterator[tuple[ConceptMention, float]]:
    for mention in facts.mentions:
        yield mention, _get_mention_factor(facts.note, mention)
    for mention in facts.place_name.concepts:
        yield mention, _get_factor("venue")


def _get_subject_word(mention: ConceptMention) -> str:
    """A shop keeps the diarist's short name for it: ミスド."""
    return mention.span.text if mention.concept.is_kind_of("店") else mention.concept.name


def _find_life_area_evidence(note: ParsedText) -> Iterator[Evidence]:
    """A planned or cancelled event did not happen, but the note is still about its life area."""
    for mention in note.concepts:
        if not is_factual(note, mention.span):
            for tag in filter(_is_life_area, mention.concept.tags):
                yield Evidence(tag, _get_factor("not_factual"))


def _is_life_area(tag: str) -> bool:
    return tag in load_grammar("tagging")["life_areas"].split()


def _get_salience(concept: Concept) -> float:
    """The nearest ancestor that tagging.toml lists decides."""
    groups = load_grammar("tagging")["salience"]
    weights = (
        group["weight"]
        for name in (concept.name, *concept.ancestor_names)
        for group in groups
        if name in group["concepts"].split()
    )
    return float(next(weights, 1))


def _get_mention_factor(note: ParsedText, mention: ConceptMention) -> float:
    span = mention.span
    conditions = {
        "cue": mention.is_implied,
        "emoji": not any(map(str.isalnum, span.text)),
        "later_sentence": span.token_start not in split_sentences(note.tokens)[0],
        "modifier": _is_modifier(note, span),
        "quotation": is_quoted(note, span),
    }
    return _multiply_factors(conditions)


def _is_modifier(note: ParsedText, span: Span) -> bool:
    last_token, *following_tokens = note.tokens[span.token_end - 1 : span.token_end + 1]
    return span.end < last_token.end or any(
        token.part_of_speech[1:3] == ("普通名詞", "一般")
        or _KATAKANA_WORD.fullmatch(span.text + token.surface)
        for token in following_tokens
    )


def _is_subject(mention: ConceptMention) -> bool:
    """Exclude a sight that stands for the concept, and a concept that has a tag of its name."""
    rules, concept = load_grammar("tagging"), mention.concept
    term_keys = set(map(build_spelling_key, (concept.name, *concept.variants)))
    return (
        build_spelling_key(mention.span.text) in term_keys
        and term_keys.isdisjoint(map(build_spelling_key, concept.tags))
        and concept.name not in rules["vague_concepts"].split()
        and not is_kind_of_any(concept, rules["unnamed_concepts"])
    )


def _weigh_tags(tags: Sequence[str], weight: float) -> Iterator[Evidence]:
    for level, tag in enumerate(tags):
        yield Evidence(tag, weight * _get_factor("broader_tag") ** level)


def _find_place_evidence(facts: EntryFacts) -> Iterator[Evidence]:
    """An area in the place name counts on a journey; it is otherwise the diarist's town."""
    for place in dict.fromkeys((*facts.note_places, *facts.entry_places)):
        if place.tags:
            yield from _weigh_tags(place.tags, _get_factor("destination"))
        elif place.concept_names or place in facts.note_places:
            yield Evidence(place.short_name, _get_factor("sight"))
    if facts.entry_places and facts.has_concept(load_grammar("tagging")["journeys"]):
        place = facts.entry_places[-1]
        for name in filter(_PREFECTURE_NAME.fullmatch, (place.name, *place.ancestor_names)):
            yield Evidence(load_places()[name].short_name, _get_factor("destination"))


def _find_word_evidence(note: ParsedText, frequent_tags: Sequence[str]) -> Iterator[Evidence]:
    """A word that begins a longer term does not count: 焼き in 焼き牡蠣."""
    term_indexes = {index for item in note.concepts for index in get_token_range(item.span)[:-1]}
    words = {
        word.dictionary_form
        for index, token in enumerate(note.tokens)
        if note.modalities[index] is Modality.FACTUAL and index not in term_indexes
        for word in (token, *token.parts)
    }
    for tag, topic_words in load_grammar("topic_words").items():
        if tag in frequent_tags or not _is_life_area(tag):
            for _word in words.intersection(topic_words.split()):
                yield Evidence(tag, _get_factor("topic_word"))
