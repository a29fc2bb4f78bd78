"""Sentence and clause boundaries, as ranges of token indexes."""

from collections.abc import Callable, Sequence
from itertools import pairwise

from hitokoma.text_analysis.tokenizer import Token
from hitokoma.text_analysis.words import is_auxiliary_verb, is_conjunctive_particle, is_separator

_WORD_INTERNAL_SYMBOLS = frozenset("・「」『』()\"'&-/:.,°%+#×〜~ーっッ")
_CLAUSE_SEPARATORS = frozenset("、 →")


def split_sentences(tokens: Sequence[Token]) -> list[range]:
    """Split after full stops and after the emoji that diarists use in their place."""
    return _split_tokens(tokens, is_sentence_start)


def split_clauses(tokens: Sequence[Token]) -> list[range]:
    return _split_tokens(tokens, _is_clause_start)


def _split_tokens(
    tokens: Sequence[Token], is_start: Callable[[Sequence[Token], int], bool]
) -> list[range]:
    starts = [
        index
        for index in range(1, len(tokens))
        if not _is_boundary_symbol(tokens[index]) and is_start(tokens, index)
    ]
    return [range(start, end) for start, end in pairwise([0, *starts, len(tokens)]) if start < end]


def is_sentence_start(tokens: Sequence[Token], index: int) -> bool:
    is_after_space = index > 1 and tokens[index - 1].surface == " "
    previous = tokens[index - 2] if is_after_space else tokens[index - 1]
    return _is_boundary_symbol(previous) and previous.surface not in _CLAUSE_SEPARATORS


def _is_clause_start(tokens: Sequence[Token], index: int) -> bool:
    previous = tokens[index - 1]
    if is_conjunctive_particle(previous):
        return not is_auxiliary_verb(tokens, index) and tokens[index].normalized_form != "欲しい"
    return _is_boundary_symbol(previous) or previous.surface in ("たら", "だら", "「")


def _is_boundary_symbol(token: Token) -> bool:
    return is_separator(token) and token.surface not in _WORD_INTERNAL_SYMBOLS
