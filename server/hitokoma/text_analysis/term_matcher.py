"""Longest-match lookup of dictionary terms in a token sequence."""

import re
from bisect import bisect_left
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, replace
from typing import Generic, TypeVar

from hitokoma.text_analysis.normalization import fold_text
from hitokoma.text_analysis.tokenizer import Token, tokenize_text

Value = TypeVar("Value")

MAX_TERM_TOKEN_COUNT = 7
# Shorter readings have too many homophones (こうえん: 公園, 公演, 講演).
MIN_READING_LENGTH = 5
_KANJI = re.compile("[一-龥]")
_HIRAGANA = re.compile("[ぁ-ゖー]+")
_SEPARATORS = re.compile("[ ・]")
_LEMMA_CATEGORIES = frozenset(["名詞", "接尾辞", "動詞", "形容詞", "形状詞", "助動詞"])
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
    # The term only modifies the rest of a compound word, as 犬 does in 犬小屋.
    is_modifier: bool = False


class TermMatcher(Generic[Value]):
    """Finds terms by spelling (any width, case or kana type), by lemma or by reading.

    One of `excluded_phrases` matches like a term and yields nothing, which hides the terms in it.
    """

    def __init__(
        self, terms: Iterable[tuple[str, Value]], excluded_phrases: Iterable[str] = ()
    ) -> None:
        self._terms: set[str] = set()
        self._values_by_spelling: dict[str, list[Value]] = {}
        self._values_by_reading: dict[str, list[Value]] = {}
        self._values_by_lemmas: dict[tuple[str, ...], list[Value]] = {}
        for term, value in terms:
            values = self._index_term(term)
            if value not in values:
                values.append(value)
        for phrase in excluded_phrases:
            self._index_term(phrase)
        self._sorted_spellings = sorted({*self._values_by_spelling, *self._values_by_reading})
        self._first_lemmas = {key[0] for key in self._values_by_lemmas if len(key) > 1}

    def find_matches(self, tokens: Sequence[Token]) -> Iterator[TermMatch[Value]]:
        """Yield non-overlapping matches from left to right, preferring the longest."""
        index = 0
        while index < len(tokens):
            match = self._find_longest_match(tokens, index)
            if match is None:
                yield from self._find_matches_in_compound(tokens[index], index)
            elif match.values:
                yield match
            index = match.span.token_end if match else index + 1

    def _index_term(self, term: str) -> list[Value]:
        """Index `term` under each of its keys and return the list that holds its values."""
        self._terms.add(term)
        values = self._values_by_spelling.setdefault(build_spelling_key(term), [])
        tokens = tokenize_text(term)
        if _has_reliable_lemma(tokens[-1]):
            self._values_by_lemmas.setdefault(_build_lemma_key(tokens), values)
        reading = "".join(token.reading for token in tokens)
        if len(reading) >= MIN_READING_LENGTH and term.isalpha():
            self._values_by_reading.setdefault(reading, values)
        return values

    def _find_longest_match(self, tokens: Sequence[Token], index: int) -> TermMatch[Value] | None:
        for token_end in range(self._find_max_token_end(tokens, index), index, -1):
            window = tokens[index:token_end]
            text = "".join(token.surface for token in window)
            values = self._get_values(text, window)
            if values is not None and text == text.strip(" ・"):
                span = Span(text, window[0].start, window[-1].end, index, token_end)
                return TermMatch(values, span, window)
        return None

    def _find_max_token_end(self, tokens: Sequence[Token], index: int) -> int:
        """Return the end of the longest window at index that a term can still match."""
        max_token_end = min(len(tokens), index + MAX_TERM_TOKEN_COUNT)
        if _get_lemma(tokens[index]) in self._first_lemmas:
            return max_token_end
        for token_end in range(index + 1, max_token_end):
            prefix = build_spelling_key(
                "".join(item.surface for item in tokens[index : token_end + 1])
            )
            position = bisect_left(self._sorted_spellings, prefix)
            next_spellings = self._sorted_spellings[position : position + 1]
            if not any(spelling.startswith(prefix) for spelling in next_spellings):
                return token_end
        return max_token_end

    def _find_matches_in_compound(self, token: Token, index: int) -> Iterator[TermMatch[Value]]:
        for match in self.find_matches(token.parts):
            span = replace(match.span, token_start=index, token_end=index + 1)
            yield replace(match, span=span, is_modifier=span.end < token.end)

    def _get_values(self, text: str, tokens: Sequence[Token]) -> list[Value] | None:
        lemma_values = self._values_by_lemmas.get(_build_lemma_key(tokens))
        if text not in self._terms and _is_grammatical(text, tokens):
            return lemma_values
        key = build_spelling_key(text)
        if key in self._values_by_spelling:
            return self._values_by_spelling[key]
        return self._values_by_reading.get(key) if lemma_values is None else lemma_values


def build_spelling_key(text: str) -> str:
    """Return the key under which two spellings count as the same term."""
    return _SEPARATORS.sub("", fold_text(text)).replace("ヶ", "ケ")


def _is_grammatical(text: str, tokens: Sequence[Token]) -> bool:
    """Return whether the kana of `text` is grammar: いるか is no イルカ, はスキー no ハスキー."""
    if _HIRAGANA.fullmatch(text) and (len(text) <= 3 or len(tokens) == 1):
        return len(text) < 3 or len(tokens) > 1 or not tokens[0].is_noun
    return "助詞" in (tokens[0].part_of_speech[0], tokens[-1].part_of_speech[0])


def _has_reliable_lemma(token: Token) -> bool:
    """Out of context, Sudachi misreads some nouns: ナン as 何, 七五三 as 753, つくね as 付く."""
    return (
        token.part_of_speech[0] in _LEMMA_CATEGORIES
        and token.surface.lower() == token.dictionary_form.lower()
        and not token.normalized_form.isdigit()
    )


def _build_lemma_key(tokens: Sequence[Token]) -> tuple[str, ...]:
    """Return the lemmas, so that 髪を切る, 髪切った and 髪をばっさり切った share a key."""
    if len(tokens) > 2 and tokens[-1].is_predicate:
        inner_tokens = [token for token in tokens[1:-1] if not _is_omissible(token)]
        tokens = [tokens[0], *inner_tokens, tokens[-1]]
    return tuple(map(_get_lemma, tokens))


def _get_lemma(token: Token) -> str:
    """Keep apart the verbs that Sudachi normalizes to another kanji (揚げる to 上げる)."""
    first_character = token.dictionary_form[:1]
    if (
        token.is_predicate
        and _KANJI.match(first_character)
        and first_character not in token.normalized_form
    ):
        return token.dictionary_form
    return token.normalized_form


def _is_omissible(token: Token) -> bool:
    return token.surface in _OMISSIBLE_PARTICLES or token.part_of_speech[0] == "副詞"
