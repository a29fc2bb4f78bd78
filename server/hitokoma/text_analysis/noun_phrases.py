"""The people, places and things that an entry names, from which answers take their values."""

import re
from collections.abc import Iterator, Sequence
from enum import StrEnum
from itertools import groupby, pairwise
from typing import NamedTuple

from hitokoma.text_analysis.clauses import is_sentence_start
from hitokoma.text_analysis.concepts import Concept
from hitokoma.text_analysis.grammar import is_in_concept_group, is_in_word_class
from hitokoma.text_analysis.parsed_text import ParsedText
from hitokoma.text_analysis.tokenizer import Token
from hitokoma.text_analysis.words import (
    get_surface,
    get_token_range,
    is_adjective,
    is_adverbial_noun,
    is_content_word,
    is_nominal,
    is_numeral,
    is_particle,
    is_separator,
    join_surfaces,
)

_QUOTED_TITLE = re.compile("[「『][^「『」』、。!?]{1,25}[」』](?!と|って)")
_LAUGHTER = re.compile("w+|W{2,}|[爆苦]?笑+|ワロタ|わろた|lol")
_URL = re.compile("https?://[!-~]+")
_COORDINATORS = frozenset(["と", "や", "・", "とか"])
_OBJECT_PARTICLES = frozenset("をもがは")


class PhraseKind(StrEnum):
    PERSON = "person"
    PLACE = "place"
    THING = "thing"


class NounPhrase(NamedTuple):
    """text includes a modifier (栗のパフェ); keys are those of its head (パフェ)."""

    text: str
    kind: str
    keys: Sequence[str]
    # The actions of the verb whose object the phrase is.
    action_names: Sequence[str]


def find_noun_phrases(parsed: ParsedText, token_keys: Sequence[Sequence[str]]) -> list[NounPhrase]:
    """Return the noun phrases of parsed. token_keys holds the index keys of each token."""
    phrases = []
    compounds = list(_find_compounds(parsed))
    for previous, compound in zip([None, *compounds], compounds, strict=False):
        kind = _classify_compound(parsed, compound)
        is_modified = (
            previous is not None
            and kind is not PhraseKind.PERSON
            and join_surfaces(parsed.tokens[previous.stop : compound.start]) == "の"
        )
        is_modifier = get_surface(parsed.tokens, compound.stop) == "の"
        if is_modifier and kind is PhraseKind.THING and not _list_concepts(parsed, compound):
            continue
        start = previous.start if previous and is_modified else compound.start
        phrases.append(
            NounPhrase(
                text=join_surfaces(parsed.tokens[start : compound.stop]),
                kind=kind,
                keys=list(dict.fromkeys(key for index in compound for key in token_keys[index])),
                action_names=_find_governing_actions(parsed, compound),
            )
        )
    return phrases


def _find_compounds(parsed: ParsedText) -> Iterator[range]:
    """Yield each run of nouns. A person is a run of its own even without a particle after it."""
    tokens = parsed.tokens
    person_starts = {
        index: span.token_start
        for span in parsed.get_person_spans()
        for index in get_token_range(span)
    }
    nominal_indexes = _find_nominal_indexes(parsed) | person_starts.keys()
    runs = groupby(
        range(len(tokens)), lambda index: (index in nominal_indexes, person_starts.get(index))
    )
    for (is_noun_run, _), run in runs:
        indexes = list(run)
        is_amount = is_numeral(tokens[indexes[0]]) and not _list_concepts(parsed, indexes)
        if is_noun_run and not is_amount and any(is_content_word(tokens, i) for i in indexes):
            yield range(indexes[0], indexes[-1] + 1)


def _find_nominal_indexes(parsed: ParsedText) -> set[int]:
    tokens = parsed.tokens
    indexes = {index for index in range(len(tokens)) if _can_join_compound(tokens, index)}
    for mention in parsed.concepts:
        last_token = tokens[mention.span.token_end - 1]
        is_name = is_nominal(last_token) or is_in_concept_group(mention.concept, "open_categories")
        is_title = is_in_concept_group(mention.concept, "works")
        # An emoji classifies an unknown word, but 還暦祝い🎂 is not a cake.
        is_decoration = is_separator(last_token) and _list_concepts(
            parsed, [mention.span.token_start - 1]
        )
        if not mention.is_implied and (is_name or is_title) and not is_decoration:
            indexes.update(get_token_range(mention.span))
    indexes -= _find_non_lexical_indexes(tokens)
    # Sudachi reads the particle of 初詣でお守り as a part of the noun.
    indexes -= {i for i in indexes if tokens[i].surface.endswith("詣で") and i + 1 in indexes}
    # A verbal noun or a comment that ends a compound is a predicate: 靴購入, 餃子最高.
    predicate_ranges = [get_token_range(action.span) for action in parsed.actions] + [
        range(index, index + 1)
        for index, token in enumerate(tokens)
        if is_in_word_class(token, "comment_nouns")
    ]
    for token_range in predicate_ranges:
        names_venue = any(
            is_in_concept_group(concept, "venues")
            for concept in _list_concepts(parsed, token_range)
        )
        if token_range.stop not in indexes and not names_venue:
            indexes.difference_update(token_range)
    for title in _QUOTED_TITLE.finditer(join_surfaces(tokens)):
        indexes.update(i for i, token in enumerate(tokens) if token.start in range(*title.span()))
    return indexes.union(*(get_token_range(place.span) for place in parsed.places))


def _find_non_lexical_indexes(tokens: Sequence[Token]) -> set[int]:
    """Return the indexes of laughter and of URL parts, which Sudachi tags as nouns."""
    url_ranges = [range(*match.span()) for match in _URL.finditer(join_surfaces(tokens))]
    return {
        index
        for index, token in enumerate(tokens)
        if _LAUGHTER.fullmatch(token.surface) or any(token.start in item for item in url_ranges)
    }


def _can_join_compound(tokens: Sequence[Token], index: int) -> bool:
    """Amounts (2400円) and times (今朝) are not part of a name. A sequel's number is."""
    token = tokens[index]
    if token.surface == " ":
        return join_surfaces(tokens[index - 1 : index + 2]).isascii()
    is_amount = any(
        is_numeral(number) and is_nominal(counter)
        for number, counter in pairwise(tokens[max(index - 1, 0) : index + 2])
    )
    return is_nominal(token) and not is_adverbial_noun(token) and not is_amount


def _classify_compound(parsed: ParsedText, compound: range) -> PhraseKind:
    if any(span.token_start == compound.start for span in parsed.get_person_spans()):
        return PhraseKind.PERSON
    head_index = compound.stop - 1
    head_concepts = _list_concepts(parsed, [head_index])
    is_place = (
        any(is_in_concept_group(concept, "venues") for concept in head_concepts)
        or any(place.is_location and place.span.token_start in compound for place in parsed.places)
        or (not head_concepts and _is_unknown_destination(parsed, compound))
    )
    return PhraseKind.PLACE if is_place else PhraseKind.THING


def _is_unknown_destination(parsed: ParsedText, compound: range) -> bool:
    particle = get_surface(parsed.tokens, compound.stop)
    if particle == "で":
        return any(parsed.tokens[index].is_proper_noun for index in compound)
    return particle == "へ" or (
        particle in ("に", "まで")
        and any(
            mention.action.name == "go" and mention.span.token_start == compound.stop + 1
            for mention in parsed.actions
        )
    )


def _list_concepts(parsed: ParsedText, indexes: Sequence[int]) -> list[Concept]:
    return [
        mention.concept
        for mention in parsed.concepts
        if not mention.is_implied and mention.span.token_end - 1 in indexes
    ]


def _find_governing_actions(parsed: ParsedText, compound: range) -> list[str]:
    """Return the actions that follow compound with only objects and adverbs in between."""
    for index in range(compound.stop, len(parsed.tokens)):
        token = parsed.tokens[index]
        names = [
            item.action.name
            for item in parsed.actions
            if item.span.token_start == index and not is_adjective(token)
        ]
        is_barrier = (
            token.is_predicate
            or token.part_of_speech[1] == "句点"
            or token.surface == "で"
            or (is_nominal(token) and is_sentence_start(parsed.tokens, index))
            or (
                is_particle(token)
                and token.surface not in {"の", *_COORDINATORS, *_OBJECT_PARTICLES}
            )
        )
        if names or is_barrier:
            return names
    return []
