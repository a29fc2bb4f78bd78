"""The index keys of each token of an entry's note or place name."""

import re
from collections.abc import Iterator, Sequence
from functools import cache

from hitokoma.text_analysis.concepts import load_concepts
from hitokoma.text_analysis.gazetteer import Place
from hitokoma.text_analysis.grammar import get_concept_group, load_grammar
from hitokoma.text_analysis.index_keys import (
    FOREIGN_WORD,
    KeyKind,
    build_concept_keys,
    build_consonant_keys,
    build_entry_reading_keys,
    build_key,
    build_name_keys,
    build_synonym_keys,
    build_word_key,
    qualify_key,
)
from hitokoma.text_analysis.modality import Modality
from hitokoma.text_analysis.normalization import fold_text
from hitokoma.text_analysis.parsed_text import ParsedText
from hitokoma.text_analysis.tokenizer import Token
from hitokoma.text_analysis.vectors import find_vector_row
from hitokoma.text_analysis.visits import get_place_modality
from hitokoma.text_analysis.words import (
    get_token_range,
    is_content_word,
    is_negated,
    is_numeral,
    join_surfaces,
)

MIN_CATEGORIZED_LENGTH = 3


def build_token_keys(parsed: ParsedText, entry_places: Sequence[Place]) -> list[list[str]]:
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
    for index, key in (
        *_find_mention_keys(parsed),
        *_find_word_keys(parsed),
        *_find_consonant_keys(parsed),
    ):
        token_keys[index].append(qualify_key(key, modalities[index]))
    return token_keys


def _find_mention_keys(parsed: ParsedText) -> Iterator[tuple[int, str]]:
    for place in parsed.places:
        yield place.span.token_start, build_key(KeyKind.PLACE, place.place.name)
    for mention in parsed.concepts:
        for key in build_concept_keys(mention.concept, is_implied=mention.is_implied):
            yield mention.span.token_start, key
        if mention.is_implied and len(get_token_range(mention.span)) > 1:
            yield mention.span.token_start, build_key(KeyKind.WORD, fold_text(mention.span.text))
    for name in parsed.names:
        for key in build_name_keys(name):
            yield name.span.token_start, key
    for action in parsed.actions:
        yield action.span.token_start, build_key(KeyKind.ACTION, action.action.name)


def _find_word_keys(parsed: ParsedText) -> Iterator[tuple[int, str]]:
    tokens = parsed.tokens
    known_indexes = {index for item in parsed.concepts for index in get_token_range(item.span)}
    name_indexes = {item.span.token_start for item in parsed.names} | {
        index for item in parsed.places for index in get_token_range(item.span)
    }
    for index, token in enumerate(tokens):
        if token.part_of_speech[0] in ("副詞", "接頭辞"):
            yield index, build_word_key(token)
        if not is_content_word(tokens, index):
            continue
        is_factual = parsed.modalities[index] is Modality.FACTUAL
        keys = [
            build_word_key(token, is_negated=is_negated(tokens, index)),
            *(build_word_key(part) for part in token.parts if len(part.surface) > 1),
            *build_entry_reading_keys(token),
            *build_synonym_keys(token),
            *(_build_vector_keys(token, is_known=index in known_indexes) if is_factual else []),
            *([] if index in known_indexes | name_indexes else _build_head_keys(token)),
        ]
        for key in keys:
            yield index, key


def _find_consonant_keys(parsed: ParsedText) -> Iterator[tuple[int, str]]:
    """Yield keys for each foreign word, each run of them (snow peak) and each proper noun."""
    text = join_surfaces(parsed.tokens)
    runs = {match.start(): match[0] for match in FOREIGN_WORD.finditer(text)}
    for index, token in enumerate(parsed.tokens):
        words = [token.surface, runs.get(token.start, "")] if token.is_noun else []
        if token.is_proper_noun and not token.surface.isascii():
            words.append(token.reading)
        for word in dict.fromkeys(words):
            for key in build_consonant_keys(word):
                yield index, key


def _build_head_keys(token: Token) -> Sequence[str]:
    for pattern, concept_name in _load_head_patterns() if token.is_noun else ():
        if pattern.search(token.surface):
            return build_concept_keys(load_concepts()[concept_name], is_implied=False)
    return ()


@cache
def _load_head_patterns() -> list[tuple[re.Pattern[str], str]]:
    return [
        (re.compile(f".({ending})$"), name) for name, ending in load_grammar("word_heads").items()
    ]


def _build_vector_keys(token: Token, *, is_known: bool) -> list[str]:
    row = find_vector_row(token.normalized_form)
    if row is None or is_numeral(token) or token.is_person_name or token.is_place_name:
        return []
    if is_known:
        return [build_key(KeyKind.CONCEPT_VECTOR_ROW, row)]
    keys = [build_key(KeyKind.VECTOR_ROW, row)]
    category_name = _index_categories_by_row().get(row)
    if category_name and token.is_noun and len(token.surface) >= MIN_CATEGORIZED_LENGTH:
        keys += build_concept_keys(load_concepts()[category_name], is_implied=False)
    return keys


@cache
def _index_categories_by_row() -> dict[int | None, str]:
    """A rare dish or plant shares the vector table row of a common one that the hierarchy has."""
    return {
        find_vector_row(concept.name): category_name
        for category_name in get_concept_group("open_categories")
        for concept in load_concepts().values()
        if category_name in concept.ancestor_names
    }
