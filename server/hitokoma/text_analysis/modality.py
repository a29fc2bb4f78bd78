"""Whether each word of a note describes something that happened to the diarist."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from enum import StrEnum
from functools import cache

from hitokoma.text_analysis.clauses import split_clauses, split_sentences
from hitokoma.text_analysis.grammar import is_in_concept_group, is_in_word_class, load_grammar
from hitokoma.text_analysis.mentions import Mentions
from hitokoma.text_analysis.tokenizer import Token
from hitokoma.text_analysis.words import (
    get_surface,
    get_token_range,
    is_adverbial_noun,
    is_content_word,
    is_negated,
    is_nominal,
    is_separator,
    is_verb,
    join_surfaces,
)


class Modality(StrEnum):
    FACTUAL = "factual"
    # Wishes and plans.
    INTENDED = "intended"
    # Cancelled, missed and negated events.
    CANCELLED = "cancelled"
    # Hearsay, broadcasts, comparisons, near misses and places that someone else visited.
    REPORTED = "reported"


class MarkerKind(StrEnum):
    """Decides a marker's scope, as data/grammar/modality.toml describes."""

    OPENING = "opening"
    CLOSING = "closing"
    SUFFIX = "suffix"


@dataclass(frozen=True)
class Marker:
    """Words such as たい or 中止."""

    modality: Modality
    token_range: range
    kind: MarkerKind = MarkerKind.CLOSING


def find_modalities(tokens: Sequence[Token], mentions: Mentions) -> list[Modality]:
    """Return the modality of each token."""
    modalities = [Modality.FACTUAL] * len(tokens)
    cause_indexes = {
        index
        for mention in mentions.concepts
        if not mention.is_implied and is_in_concept_group(mention.concept, "causes")
        for index in get_token_range(mention.span)
    }
    for marker in find_markers(tokens):
        for index in _find_scope(tokens, marker, cause_indexes):
            if marker.modality is not Modality.CANCELLED or index not in cause_indexes:
                modalities[index] = marker.modality
    return modalities


def find_markers(tokens: Sequence[Token]) -> list[Marker]:
    """Return the markers in tokens. Cancellations come last: they override a plan."""
    markers = [
        Marker(Modality.INTENDED, range(index, index + 1))
        for index, token in enumerate(tokens)
        if is_verb(token) and token.conjugation_form == "意志推量形"
    ]
    markers += _match_marker_patterns(tokens)
    markers += _find_negated_occurrences(tokens)
    return sorted(markers, key=lambda marker: marker.modality is Modality.CANCELLED)


def _match_marker_patterns(tokens: Sequence[Token]) -> Iterator[Marker]:
    """A marker may begin inside a compound (ホテル予約), but must end where a token does."""
    text = join_surfaces(tokens)
    starts = {word.start: i for i, token in enumerate(tokens) for word in (token, *token.parts)}
    ends = {token.end: index + 1 for index, token in enumerate(tokens)}
    for pattern, modality, kind in _load_marker_patterns():
        for match in pattern.finditer(text):
            if match.start() in starts and match.end() in ends:
                yield Marker(modality, range(starts[match.start()], ends[match.end()]), kind)


def _find_negated_occurrences(tokens: Sequence[Token]) -> Iterator[Marker]:
    """Yield each negated verb of happening whose clause has a topic: 手術はせず."""
    for clause in split_clauses(tokens):
        for index in clause:
            if not (
                is_in_word_class(tokens[index], "occurrence_verbs") and is_negated(tokens, index)
            ):
                continue
            particles = {token.surface for token in tokens[clause.start : index]}
            is_attributive = get_surface(tokens, index + 1) != "ず" and any(
                token.is_noun for token in tokens[index : clause.stop]
            )
            if "は" in particles and not is_attributive and particles.isdisjoint(["しか", "が"]):
                yield Marker(Modality.CANCELLED, range(index, index + 1))


def _find_scope(tokens: Sequence[Token], marker: Marker, cause_indexes: set[int]) -> range:
    clauses = split_clauses(tokens)
    if marker.kind is MarkerKind.OPENING:
        next_index = min(marker.token_range.stop, len(tokens) - 1)
        return range(marker.token_range.start, _find_enclosing(clauses, next_index).stop)
    start = _find_enclosing(clauses, marker.token_range.start).start
    if marker.kind is MarkerKind.SUFFIX:
        stem_start = _find_stem_start(tokens, range(start, marker.token_range.start))
        return range(stem_start, marker.token_range.stop)
    is_self_contained = any(
        _is_topic(tokens, index) or is_in_word_class(tokens[index], "repetition_words")
        for index in range(start, marker.token_range.start)
        if index not in cause_indexes
    )
    if get_surface(tokens, start - 1) not in ("", "「") and not is_self_contained:
        start = _find_omitted_topic(tokens, _find_enclosing(clauses, start - 1), marker)
    return range(start, marker.token_range.stop)


def _find_stem_start(tokens: Sequence[Token], token_range: range) -> int:
    """Return where the last verb or compound noun of token_range starts. 遅刻し is one word."""
    word_starts = [
        index
        for index in token_range
        if (is_nominal(tokens[index]) or tokens[index].is_predicate)
        and tokens[index].dictionary_form != "する"
        and not (index > 0 and is_nominal(tokens[index - 1]) and is_nominal(tokens[index]))
    ]
    return word_starts[-1] if word_starts else token_range.stop


def _find_omitted_topic(tokens: Sequence[Token], previous_clause: range, marker: Marker) -> int:
    """Return where the scope starts when the marker's clause has no topic: 遠足、雨で中止."""
    sentence = _find_enclosing(split_sentences(tokens), marker.token_range.start)
    is_same_sentence = previous_clause.start in sentence
    words = [tokens[index] for index in previous_clause if not is_separator(tokens[index])]
    is_fragment = bool(words) and (is_nominal(words[-1]) or words[-1].surface in ("は", "に", "へ"))
    if marker.modality is Modality.CANCELLED:
        if is_same_sentence:
            return sentence.start
        return previous_clause.start if is_fragment else previous_clause.stop
    return previous_clause.start if is_fragment and is_same_sentence else previous_clause.stop


def _is_topic(tokens: Sequence[Token], index: int) -> bool:
    """Return whether tokens[index] is a noun other than a time or a reason marked by で."""
    token = tokens[index]
    compound_end = next(
        (end for end in range(index, len(tokens)) if not is_nominal(tokens[end])), len(tokens)
    )
    return (
        token.is_noun
        and is_content_word(tokens, index)
        and not is_adverbial_noun(token)
        and not is_in_word_class(token, "plan_nouns")
        and get_surface(tokens, compound_end) != "で"
    )


def _find_enclosing(token_ranges: Sequence[range], index: int) -> range:
    return next(token_range for token_range in token_ranges if index in token_range)


@cache
def _load_marker_patterns() -> list[tuple[re.Pattern[str], Modality, MarkerKind]]:
    return [
        (re.compile(pattern), Modality(name), MarkerKind(kind))
        for name, table in load_grammar("modality").items()
        for kind, patterns in table.items()
        for pattern in patterns
    ]
