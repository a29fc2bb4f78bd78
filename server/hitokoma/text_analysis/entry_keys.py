"""The index keys of each token of an entry's note or place name."""

from collections.abc import Iterator, Sequence
from functools import cache

from hitokoma.text_analysis.actions import load_actions
from hitokoma.text_analysis.concepts import Concept
from hitokoma.text_analysis.gazetteer import Place
from hitokoma.text_analysis.index_keys import (
    KeyKind,
    build_entry_reading_keys,
    build_key,
    build_name_keys,
    build_synonym_keys,
    build_word_key,
    qualify_key,
)
from hitokoma.text_analysis.modality import Modality
from hitokoma.text_analysis.parsed_text import ParsedText
from hitokoma.text_analysis.vectors import find_vector_row
from hitokoma.text_analysis.visits import get_place_modality
from hitokoma.text_analysis.words import (
    get_token_range,
    is_content_word,
    is_negated,
    is_numeral,
)


def build_token_keys(parsed: ParsedText, entry_places: Sequence[Place] = ()) -> list[list[str]]:
    """Return the keys of each token, qualified by its modality."""
    modalities = list(parsed.modalities)
    for mention in parsed.places:
        modality = get_place_modality(parsed, mention, entry_places)
        for index in get_token_range(mention.span):
            modalities[index] = modality

    token_keys = [
        [] if modality is Modality.FACTUAL else [build_key(KeyKind.MODALITY, modality)]
        for modality in modalities
    ]
    for index, key in (*_find_mention_keys(parsed), *_find_word_keys(parsed)):
        token_keys[index].append(qualify_key(key, modalities[index]))
    return token_keys


def _find_mention_keys(parsed: ParsedText) -> Iterator[tuple[int, str]]:
    for place in parsed.places:
        yield place.span.token_start, build_key(KeyKind.PLACE, place.place.name)
    for mention in parsed.concepts:
        kind = KeyKind.IMPLIED_CONCEPT if mention.is_implied else KeyKind.CONCEPT
        for key in (build_key(kind, mention.concept.name), *_get_action_keys(mention.concept)):
            yield mention.span.token_start, key
    for name in parsed.names:
        for key in build_name_keys(name):
            yield name.span.token_start, key
    for action in parsed.actions:
        yield action.span.token_start, build_key(KeyKind.ACTION, action.action.name)


def _find_word_keys(parsed: ParsedText) -> Iterator[tuple[int, str]]:
    tokens = parsed.tokens
    for index, token in enumerate(tokens):
        if token.part_of_speech[0] in ("副詞", "接頭辞"):
            yield index, build_word_key(token)
        if not is_content_word(tokens, index):
            continue
        word_key = build_word_key(token, is_negated=is_negated(tokens, index))
        keys = [word_key, *build_entry_reading_keys(token), *build_synonym_keys(token)]
        keys += [build_word_key(part) for part in token.parts if len(part.surface) > 1]
        if not is_numeral(token) and (row := find_vector_row(token.normalized_form)) is not None:
            keys.append(build_key(KeyKind.VECTOR_ROW, row))
        for key in keys:
            yield index, key


@cache
def _get_action_keys(concept: Concept) -> list[str]:
    return [
        build_key(KeyKind.ACTION, action.name)
        for action in load_actions().values()
        if any(concept.is_kind_of(name) for name in action.implying_concept_names)
    ]
