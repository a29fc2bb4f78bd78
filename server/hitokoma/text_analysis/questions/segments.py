"""Splits the content of a question into segments (bunsetsu) in plain style."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise, takewhile

from hitokoma.text_analysis.grammar import is_in_word_class
from hitokoma.text_analysis.parsed_text import ParsedText
from hitokoma.text_analysis.tokenizer import Token
from hitokoma.text_analysis.words import (
    get_surface,
    is_auxiliary_verb,
    is_conjunctive_particle,
    is_nominal,
    is_particle,
    is_separator,
    is_verb,
    is_verbal_noun,
    join_surfaces,
)

_GODAN_PAST_ENDINGS = {"うつる": "った", "むぶぬ": "んだ", "く": "いた", "ぐ": "いだ", "す": "した"}
_COPULAS = frozenset(["だ", "です", "や", "じゃ"])


@dataclass(frozen=True)
class Segment:
    """A noun or an inflected predicate, and the particles that follow it."""

    text: str
    particle: str
    is_noun: bool
    token_range: range


def split_segments(parsed: ParsedText) -> list[Segment]:
    """Return the segments of parsed, without trailing words for the diary itself (…の記録)."""
    tokens = parsed.tokens
    starts = [index for index in range(len(tokens)) if _is_segment_start(parsed, index)]
    segments = [_create_segment(tokens, *bounds) for bounds in pairwise([*starts, len(tokens)])]
    while segments and is_in_word_class(tokens[segments[-1].token_range.start], "diary_words"):
        segments.pop()
    return segments


def _is_segment_start(parsed: ParsedText, index: int) -> bool:
    token = parsed.tokens[index]
    if is_separator(token) or token.part_of_speech[0] in ("助詞", "助動詞", "感動詞"):
        return False
    if index == 0:
        return True
    previous = parsed.tokens[index - 1]
    is_inside_noun = any(
        item.span.token_start < index < item.span.token_end
        and (
            is_nominal(parsed.tokens[item.span.token_end - 1])
            or get_surface(parsed.tokens, item.span.token_end) == "し"
        )
        for item in parsed.concepts
    )
    return not (
        is_inside_noun
        or token.part_of_speech[0] == "接尾辞"
        or is_auxiliary_verb(parsed.tokens, index)
        or ((is_nominal(previous) or previous.surface == "-") and is_nominal(token))
        or ((is_verbal_noun(previous) or is_verb(previous)) and token.dictionary_form == "する")
    )


def _create_segment(tokens: Sequence[Token], start: int, end: int) -> Segment:
    head_end = 1 + max(
        index
        for index in range(start, end)
        if index == start or is_nominal(tokens[index]) or tokens[index].is_predicate
    )
    head = tokens[head_end - 1]
    endings = list(takewhile(_is_inflection, tokens[head_end:end])) if head.is_predicate else []
    word_end = head_end + len(endings)
    return Segment(
        text=_render_plain_form(tokens[start:word_end]),
        particle="".join(
            token.surface for token in tokens[word_end:end] if not is_separator(token)
        ),
        is_noun=is_nominal(head),
        token_range=range(start, word_end),
    )


def _is_inflection(token: Token) -> bool:
    if is_particle(token):
        return is_conjunctive_particle(token)
    return token.part_of_speech[0] == "助動詞" and token.normalized_form not in _COPULAS


def _render_plain_form(tokens: Sequence[Token]) -> str:
    """Return the text of tokens, with 行きます as 行く and 行きました as 行った."""
    text = join_surfaces(tokens)
    if len(tokens) > 1 and tokens[-1].surface == "ます":
        return join_surfaces(tokens[:-2]) + tokens[-2].dictionary_form
    if len(tokens) < 3 or not text.endswith("ました"):
        return text
    *prefix, verb, _, _ = tokens
    return join_surfaces(prefix) + _conjugate_past(verb)


def _conjugate_past(verb: Token) -> str:
    stem, last_kana = verb.dictionary_form[:-1], verb.dictionary_form[-1:]
    if verb.conjugation_type.startswith("五段"):
        for kana_row, ending in _GODAN_PAST_ENDINGS.items():
            if last_kana in kana_row:
                return stem + ("った" if verb.normalized_form == "行く" else ending)
    return verb.surface + "た"
