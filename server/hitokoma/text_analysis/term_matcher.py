"""Longest-match lookup of dictionary terms in a token sequence."""

import re
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, replace
from typing import Generic, TypeVar

from hitokoma.text_analysis.normalization import fold_text
from hitokoma.text_analysis.tokenizer import Token, tokenize_text

Value = TypeVar("Value")

MAX_TERM_TOKEN_COUNT = 7
# Shorter readings have too many homophones (こうえん: 公園, 公演, 講演).
MIN_READING_LENGTH = 5
_SHORT_HIRAGANA = re.compile("[ぁ-ゖー]{1,3}")
_SEPARATORS = re.compile("[ ・]")
_OMISSIBLE_PARTICLES = frozenset("をがはもにへ")


@dataclass(frozen=True, slots=True)
class Span:
    """A matched text with its character range and its token range, both end-exclusive."""

    text: str
    start: int
    end: int
    token_start: int
    token_end: int

    def contains(self, other: "Span") -> bool:
        return self.start <= other.start and other.end <= self.end


@dataclass(frozen=True, slots=True)
class TermMatch(Generic[Value]):
    values: Sequence[Value]
    span: Span
    tokens: Sequence[Token]


class TermMatcher(Generic[Value]):
    """Finds terms by spelling (any width, case or kana type), by lemma or by reading."""

    def __init__(self, terms: Iterable[tuple[str, Value]]) -> None:
        self._values_by_spelling: dict[str, list[Value]] = {}
        self._values_by_reading: dict[str, list[Value]] = {}
        self._values_by_lemmas: dict[tuple[str, ...], list[Value]] = {}
        for term, value in terms:
            values = self._values_by_spelling.setdefault(build_spelling_key(term), [])
            values.append(value)
            tokens = tokenize_text(term)
            if _is_uninflected(tokens[-1]):
                self._values_by_lemmas.setdefault(_build_lemma_key(tokens), values)
            reading = "".join(token.reading for token in tokens)
            if len(reading) >= MIN_READING_LENGTH and term.isalpha():
                self._values_by_reading.setdefault(reading, values)

    def find_matches(self, tokens: Sequence[Token]) -> Iterator[TermMatch[Value]]:
        """Yield non-overlapping matches from left to right, preferring the longest."""
        index = 0
        while index < len(tokens):
            if match := self._find_longest_match(tokens, index):
                yield match
                index = match.span.token_end
            else:
                yield from self._find_matches_in_compound(tokens[index], index)
                index += 1

    def _find_longest_match(self, tokens: Sequence[Token], index: int) -> TermMatch[Value] | None:
        for token_end in range(min(len(tokens), index + MAX_TERM_TOKEN_COUNT), index, -1):
            window = tokens[index:token_end]
            text = "".join(token.surface for token in window)
            if text == text.strip(" ・") and (values := self._get_values(text, window)):
                span = Span(text, window[0].start, window[-1].end, index, token_end)
                return TermMatch(values, span, window)
        return None

    def _find_matches_in_compound(self, token: Token, index: int) -> Iterator[TermMatch[Value]]:
        for match in self.find_matches(token.parts):
            yield replace(match, span=replace(match.span, token_start=index, token_end=index + 1))

    def _get_values(self, text: str, tokens: Sequence[Token]) -> list[Value] | None:
        lemma_values = self._values_by_lemmas.get(_build_lemma_key(tokens))
        # Short hiragana is usually grammar: いるか is not イルカ, and たい is not タイ.
        if _SHORT_HIRAGANA.fullmatch(text) and not (len(text) == 3 and tokens[-1].is_noun):
            return lemma_values
        key = build_spelling_key(text)
        return self._values_by_spelling.get(key) or lemma_values or self._values_by_reading.get(key)


def build_spelling_key(text: str) -> str:
    """Return the key under which two spellings count as the same term."""
    return _SEPARATORS.sub("", fold_text(text))


def _is_uninflected(token: Token) -> bool:
    """Out of context, Sudachi reads some nouns as verb stems, whose lemma is another word."""
    return token.surface.lower() == token.dictionary_form.lower()


def _build_lemma_key(tokens: Sequence[Token]) -> tuple[str, ...]:
    """Return normalized forms, so that 髪を切る, 髪切った and 髪をばっさり切った share a key."""
    if len(tokens) > 2 and tokens[-1].is_predicate:
        inner_tokens = [token for token in tokens[1:-1] if not _is_omissible(token)]
        tokens = [tokens[0], *inner_tokens, tokens[-1]]
    return tuple(token.normalized_form for token in tokens)


def _is_omissible(token: Token) -> bool:
    return token.surface in _OMISSIBLE_PARTICLES or token.part_of_speech[0] == "副詞"
