"""Turns the content words of a question into search terms."""

import re
from collections.abc import Iterator, Sequence, Set
from dataclasses import replace
from functools import cache

from hitokoma.text_analysis.concepts import Concept, ConceptMention, load_concepts
from hitokoma.text_analysis.gazetteer import PlaceMention, load_places
from hitokoma.text_analysis.grammar import (
    get_concept_group,
    get_word_class,
    is_in_concept_group,
    is_in_word_class,
    load_grammar,
)
from hitokoma.text_analysis.index_keys import (
    FAVORITE_KEY,
    KeyKind,
    build_consonant_keys,
    build_key,
    build_name_keys,
    build_question_reading_keys,
    build_synonym_keys,
    build_word_key,
    get_concept_keys,
    get_place_keys,
)
from hitokoma.text_analysis.normalization import fold_text
from hitokoma.text_analysis.parsed_text import ParsedText, parse_text
from hitokoma.text_analysis.people import NameMention
from hitokoma.text_analysis.questions.terms import Necessity, Term, TermKind
from hitokoma.text_analysis.term_matcher import Span
from hitokoma.text_analysis.tokenizer import Token
from hitokoma.text_analysis.words import (
    create_span,
    get_token_range,
    is_adjective,
    is_adverbial_noun,
    is_content_word,
    is_negated,
    is_nominal,
    is_numeral,
    is_particle,
    is_verb,
    is_verbal_noun,
    join_surfaces,
    transcribe_tokens,
)

MIN_CLIPPED_LENGTH = 3
EXCLUDING_PARTICLES = ("以外", "のほか", "の他", "を除", "じゃない")
_COMPOUND_PARTICLE = re.compile("|".join(["とか", *EXCLUDING_PARTICLES]))
_UNLISTED_NAME = re.compile(
    "[A-Za-z]+([ -][A-Za-z]+)+|^[ぁ-ゖ]{2,5}(?<![のなたい])[峡岳湖滝岬峠渓浜亭庵堂軒]"
)


def extract_terms(parsed: ParsedText, ignored_indexes: Set[int] = frozenset()) -> list[Term]:
    """Return the terms of parsed in text order, except words within ignored_indexes."""
    tokens = parsed.tokens
    terms: list[Term] = []
    used_indexes: set[int] = set()
    for span, term in _propose_terms(parsed):
        indexes = set(get_token_range(span))
        if indexes <= ignored_indexes or indexes & used_indexes:
            continue
        used_indexes |= indexes
        words = tokens[span.token_start : span.token_end]
        terms.append(
            replace(
                _attach_transliteration(_attach_components(term, words), words),
                reading="".join(word.reading for word in words),
                pronunciation=transcribe_tokens(words),
                is_noun=is_nominal(words[-1]),
                token_range=get_token_range(span),
                particle=_find_particle(tokens[span.token_end :]),
            )
        )
    return sorted(terms, key=lambda term: term.token_range.start)


def _find_particle(following_tokens: Sequence[Token]) -> str:
    if compound := _COMPOUND_PARTICLE.match(join_surfaces(following_tokens)):
        return compound[0]
    return join_surfaces([token for token in following_tokens[:1] if is_particle(token)])


def _propose_terms(parsed: ParsedText) -> Iterator[tuple[Span, Term]]:
    """Yield every reading of every word, the most informative reading first."""
    tokens = parsed.tokens
    for name in parsed.names:
        yield name.span, _create_name_term(name, tokens)
    for place in parsed.places:
        if _covers_whole_tokens(place.span, tokens):
            yield place.span, _create_place_term(place)
    for mention in parsed.concepts:
        if not mention.is_implied and _covers_whole_tokens(mention.span, tokens):
            yield mention.span, _create_concept_term(mention, parsed)
    for mention in parsed.concepts:
        words = tokens[mention.span.token_start : mention.span.token_end]
        if len(words) > 1 and is_nominal(words[-1]) and words[0].surface not in load_places():
            yield mention.span, _create_cue_term(mention)
    for span in _find_split_names(tokens):
        yield span, Term(span.text, TermKind.THING, frozenset(), spellings=(fold_text(span.text),))
    for index in range(len(tokens)):
        if is_content_word(tokens, index):
            yield create_span(tokens, index, index + 1), _create_word_term(index, parsed)


def _find_split_names(tokens: Sequence[Token]) -> Iterator[Span]:
    """Yield the unlisted names that Sudachi splits into several tokens."""
    for match in _UNLISTED_NAME.finditer(join_surfaces(tokens)):
        indexes = [i for i, token in enumerate(tokens) if token.start in range(*match.span())]
        if len(indexes) > 1:
            yield create_span(tokens, indexes[0], indexes[-1] + 1)


def _create_name_term(name: NameMention, tokens: Sequence[Token]) -> Term:
    keys = set(build_name_keys(name))
    # Without its title, a name of one character is usually the common noun: 森くん, 森.
    if len(name.name) > 1 or name.name == name.span.text:
        keys.add(build_word_key(tokens[name.span.token_start]))
    return Term(
        name.span.text,
        TermKind.PERSON,
        frozenset(keys),
        spellings=(fold_text(name.span.text),),
        is_proper_noun=True,
    )


def _create_place_term(mention: PlaceMention) -> Term:
    return Term(
        mention.span.text,
        TermKind.PLACE,
        get_place_keys(mention.place),
        related_keys=frozenset([build_key(KeyKind.ADDRESS, fold_text(mention.span.text))]),
        spellings=(fold_text(mention.span.text),),
        place=mention.place,
        is_proper_noun=True,
    )


def _create_concept_term(mention: ConceptMention, parsed: ParsedText) -> Term:
    span, concept = mention.span, mention.concept
    word_term = _create_word_term(span.token_end - 1, parsed)
    keys = get_concept_keys(
        other.concept.name
        for other in parsed.concepts
        if other.span == span and not other.is_implied
    )
    if is_in_concept_group(concept, "people"):
        kind = TermKind.PERSON
    elif is_in_concept_group(concept, "venues") and word_term.kind is not TermKind.PREDICATE:
        kind = TermKind.PLACE
    else:
        kind = TermKind.THING
    term = Term(
        span.text,
        kind,
        keys,
        related_keys=_build_broader_keys(concept),
        spellings=(fold_text(span.text),),
        concept=concept,
    )
    if span.text == word_term.text:
        token = parsed.tokens[span.token_start]
        term = replace(
            term,
            keys=keys | (word_term.keys - set(build_synonym_keys(token))),
            related_keys=term.related_keys | word_term.keys,
            is_proper_noun=token.is_proper_noun,
        )
    is_single_predicate = (
        span.text == word_term.text and parsed.tokens[span.token_start].is_predicate
    )
    if is_single_predicate or is_in_concept_group(concept, "feelings"):
        return replace(term, kind=TermKind.PREDICATE, necessity=Necessity.EXPECTED)
    if span.text in get_word_class("circumstances"):
        return replace(term, necessity=Necessity.OPTIONAL)
    return term


def _create_cue_term(mention: ConceptMention) -> Term:
    """Keep a compound that is a cue in one term: 合同説明会, not 合同 and 説明会."""
    text = mention.span.text
    return Term(
        text,
        TermKind.THING,
        frozenset([build_key(KeyKind.WORD, fold_text(text))]),
        related_keys=get_concept_keys([mention.concept.name]),
        spellings=(fold_text(text),),
    )


def _create_word_term(index: int, parsed: ParsedText) -> Term:
    tokens, token = parsed.tokens, parsed.tokens[index]
    word_key = build_word_key(token, is_negated=is_negated(tokens, index))
    implied_names = [
        mention.concept.name
        for mention in parsed.concepts
        if mention.is_implied and index in get_token_range(mention.span)
    ]
    related_names = [] if token.is_proper_noun else implied_names or _find_related_names(token)
    keys = {word_key, *build_question_reading_keys(token), *build_synonym_keys(token)}
    if is_in_word_class(token, "favorite_words"):
        keys.add(FAVORITE_KEY)
    kind, necessity = _classify_word(tokens, index)
    return Term(
        token.surface,
        kind,
        frozenset(keys),
        necessity,
        related_keys=get_concept_keys(related_names),
        spellings=_list_spellings(token),
        is_proper_noun=token.is_proper_noun,
    )


def _find_related_names(token: Token) -> list[str]:
    """Return the concepts of a general word (体調), or the one that token shortens (ぎっくり)."""
    general_words: dict[str, str] = load_grammar("concept_groups")["general_words"]
    if token.normalized_form in general_words:
        return general_words[token.normalized_form].split()
    if not token.is_noun or len(token.surface) < MIN_CLIPPED_LENGTH:
        return []
    if _join_concept_names().count(token.surface) != 1:
        return []
    return [name for name in load_concepts() if token.surface in name]


@cache
def _join_concept_names() -> str:
    return "\n".join(load_concepts())


def _build_broader_keys(concept: Concept) -> frozenset[str]:
    """A note may use the plain word within a concept's name: うどん for 讃岐うどん or うどん屋."""
    if concept.name.endswith("屋") and concept.implied_names:
        return get_concept_keys(name for name in concept.implied_names if name in concept.name)
    return frozenset(
        build_key(kind, name)
        for name in (*concept.ancestor_names[:1], *concept.implied_names)
        if (len(name) > 1 and concept.name.endswith(name))
        or concept.name in get_concept_group("genres")
        for kind in (KeyKind.CONCEPT, KeyKind.IMPLIED_CONCEPT)
    )


def _list_spellings(token: Token) -> tuple[str, ...]:
    """A note may spell a verb in kana that Sudachi misreads: 吐いた as はいて."""
    if is_verb(token):
        return tuple(token.reading + ending for ending in "タテダデ")
    return (fold_text(token.surface),)


def _classify_word(tokens: Sequence[Token], index: int) -> tuple[TermKind, Necessity]:
    token = tokens[index]
    is_amount = is_numeral(token) or (index > 0 and is_numeral(tokens[index - 1]))
    if is_amount or is_adverbial_noun(token) or is_in_word_class(token, "circumstances"):
        return TermKind.THING, Necessity.OPTIONAL
    takes_suru = any(following.dictionary_form == "する" for following in tokens[index + 1 :][:1])
    if token.is_predicate or is_adjective(token) or (is_verbal_noun(token) and takes_suru):
        return TermKind.PREDICATE, Necessity.EXPECTED
    return TermKind.PLACE if token.is_place_name else TermKind.THING, Necessity.REQUIRED


def _attach_components(term: Term, tokens: Sequence[Token]) -> Term:
    """Add the words of a compound noun to term. 海外旅行 is reduced to its place."""
    words = [item for item in tokens if item.surface != " "] if len(tokens) > 1 else tokens[0].parts
    if term.is_proper_noun or not all(word.is_noun and len(word.surface) > 1 for word in words):
        return term
    components = [part for word in words for part in extract_terms(parse_text(word.surface))]
    if components and components[0].place:
        return components[0] if is_in_word_class(words[-1], "trip_nouns") else term
    return replace(term, components=tuple(components))


def _attach_transliteration(term: Term, tokens: Sequence[Token]) -> Term:
    """Add the key of term in the other script: ニトリ may be written NITORI."""
    word = fold_text(term.text)
    if term.is_proper_noun and not word.isascii():
        word = "".join(token.reading for token in tokens)
    keys = build_consonant_keys(word, is_transliterated=True) if tokens[-1].is_noun else []
    return replace(term, related_keys=term.related_keys.union(keys))


def _covers_whole_tokens(span: Span, tokens: Sequence[Token]) -> bool:
    return span == create_span(tokens, span.token_start, span.token_end)
