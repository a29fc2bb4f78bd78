"""The people, places and things that a note names, as runs of nouns."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from enum import StrEnum
from itertools import accumulate, groupby, pairwise

from hitokoma.text_analysis.clauses import is_sentence_start
from hitokoma.text_analysis.concepts import Concept
from hitokoma.text_analysis.grammar import get_word_class, is_in_concept_group, is_in_word_class
from hitokoma.text_analysis.parsed_text import ParsedText
from hitokoma.text_analysis.tokenizer import Token
from hitokoma.text_analysis.words import (
    get_surface,
    get_token_range,
    is_adverbial_noun,
    is_content_word,
    is_nominal,
    is_numeral,
    is_separator,
    is_verbal_noun,
    join_surfaces,
)

_QUOTED_TITLE = re.compile("[「『][^「『」』、。!?]{1,25}[」』](?!と|って)")
_LAUGHTER = re.compile("w+|W{2,}|[爆苦]?笑+|ワロタ|わろた|lol")
_URL_OR_EMOTICON = re.compile(r"https?://[!-~]+|(?<=[たてだる])[泣涙汗草](?!\w)")
_TITLED_NAME = re.compile("[^屋]さん$")
_CASE_PARTICLES = frozenset([*"がをにでとのはもへ", "から", "まで"])


class PhraseKind(StrEnum):
    PERSON = "person"
    PLACE = "place"
    THING = "thing"


@dataclass(frozen=True)
class Compound:
    token_range: range
    kind: PhraseKind
    # The concepts that its last word names.
    concepts: Sequence[Concept]

    def is_in_concept_group(self, *group_names: str) -> bool:
        return any(
            is_in_concept_group(concept, name) for concept in self.concepts for name in group_names
        )


def find_compounds(parsed: ParsedText) -> list[Compound]:
    return [
        Compound(run, _classify_compound(parsed, run), _list_concepts(parsed, run[-1:]))
        for run in _find_noun_runs(parsed)
    ]


def _find_noun_runs(parsed: ParsedText) -> Iterator[range]:
    """A person is a run of its own even without a particle after it. An emoji ends its run."""
    tokens = parsed.tokens
    person_indexes = _find_person_indexes(parsed)
    nominal_indexes = _find_nominal_indexes(parsed) | person_indexes
    sentence_numbers = list(accumulate(is_sentence_start(tokens, i) for i in range(len(tokens))))
    runs = groupby(
        range(len(tokens)),
        lambda index: (index in nominal_indexes, index in person_indexes, sentence_numbers[index]),
    )
    for (is_noun_run, *_), run in runs:
        indexes = list(run)
        is_amount = is_numeral(tokens[indexes[0]]) and not _list_concepts(parsed, indexes)
        if is_noun_run and not is_amount and any(is_content_word(tokens, i) for i in indexes):
            yield range(indexes[0], indexes[-1] + 1)


def _find_person_indexes(parsed: ParsedText) -> set[int]:
    """Return the token indexes of people, including all of 高橋家 and of 岡本部長."""
    spans = parsed.get_person_spans()
    indexes = {index for span in spans for index in get_token_range(span)}
    title_starts = {
        item.token_start for item in spans if item.text in get_word_class("personal_titles")
    }
    return indexes | {
        index
        for index, token in enumerate(parsed.tokens)
        if (index - 1 in indexes and is_in_word_class(token, "group_suffixes"))
        or (token.is_proper_noun and index + 1 in title_starts)
    }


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
    predicate_ranges = [get_token_range(item.span) for item in parsed.actions if item.is_certain]
    predicate_ranges += [
        range(index, index + 1)
        for index, token in enumerate(tokens)
        if is_in_word_class(token, "comment_nouns") or takes_object(tokens, index)
    ]
    for token_range in predicate_ranges:
        is_argument = any(
            token.surface in _CASE_PARTICLES
            or (token.is_predicate and token.dictionary_form != "する")
            for token in tokens[token_range.stop :][:1]
        )
        if token_range.stop not in indexes and not is_argument:
            indexes.difference_update(token_range)
    for title in _QUOTED_TITLE.finditer(join_surfaces(tokens)):
        indexes.update(i for i, token in enumerate(tokens) if token.start in range(*title.span()))
    return indexes.union(*(get_token_range(place.span) for place in parsed.places))


def takes_object(tokens: Sequence[Token], index: int) -> bool:
    """Return whether tokens[index] is a verbal noun used as a verb: 部屋を掃除."""
    return is_verbal_noun(tokens[index]) and get_surface(tokens, index - 1) == "を"


def _find_non_lexical_indexes(tokens: Sequence[Token]) -> set[int]:
    """Return the indexes of laughter, emoticons and URL parts, which Sudachi tags as nouns."""
    ranges = [range(*match.span()) for match in _URL_OR_EMOTICON.finditer(join_surfaces(tokens))]
    return {
        index
        for index, token in enumerate(tokens)
        if _LAUGHTER.fullmatch(token.surface) or any(token.start in item for item in ranges)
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
    if any(span.token_start in compound for span in parsed.get_person_spans()):
        return PhraseKind.PERSON
    head_index = compound.stop - 1
    head_concepts = _list_concepts(parsed, [head_index])
    if not head_concepts and _TITLED_NAME.search(join_surfaces(parsed.tokens[: compound.stop])):
        return PhraseKind.PERSON
    if any(is_in_concept_group(concept, "venue_activities") for concept in head_concepts):
        return PhraseKind.THING
    is_place = (
        any(is_in_concept_group(concept, "venues") for concept in head_concepts)
        or any(place.is_location and place.span.token_start in compound for place in parsed.places)
        or (not head_concepts and _is_unknown_destination(parsed, compound))
    )
    return PhraseKind.PLACE if is_place else PhraseKind.THING


def _is_unknown_destination(parsed: ParsedText, compound: range) -> bool:
    particle = get_surface(parsed.tokens, compound.stop)
    is_name = any(parsed.tokens[index].is_proper_noun for index in compound)
    precedes_motion = any(
        mention.action.name == "go" and mention.span.token_start == compound.stop + 1
        for mention in parsed.actions
    )
    # A common noun before に行く may be the purpose: 見舞いに行く.
    return particle == "へ" or (is_name and (particle == "で" or precedes_motion))


def _list_concepts(parsed: ParsedText, indexes: Sequence[int]) -> list[Concept]:
    return [
        mention.concept
        for mention in parsed.concepts
        if not mention.is_implied and mention.span.token_end - 1 in indexes
    ]
