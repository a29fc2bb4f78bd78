"""Names and nicknames of people."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from functools import cache

from hitokoma.text_analysis.grammar import get_word_class, is_in_concept_group
from hitokoma.text_analysis.mentions import Mentions
from hitokoma.text_analysis.normalization import fold_text, normalize_text
from hitokoma.text_analysis.term_matcher import Span
from hitokoma.text_analysis.tokenizer import Token, tokenize_text
from hitokoma.text_analysis.words import create_span, get_surface, is_adverbial_noun, is_numeral

_GIVEN_NAME = ("名詞", "固有名詞", "人名", "名")
_KANA_NICKNAME = re.compile("[ぁ-ゖー]{2,4}|[ァ-ヶー]{2,3}")
_UNTITLED_NAME = re.compile("[ァ-ヶー]{2,4}|[A-Z][a-z]+")
_FUSED_NICKNAME = re.compile("([ぁ-ゖァ-ヶー]{2,3})(?:ちゃん|くん)")


@dataclass(frozen=True)
class NameMention:
    """span includes the title (ゆうちゃん); name and reading do not."""

    name: str
    reading: str
    span: Span


def tokenize_with_names(text: str) -> list[Token]:
    """Tokenize like tokenize_text, but keep a hiragana given name such as はると in one token."""
    text = normalize_text(text)
    pattern = compile_hiragana_name_pattern()
    # Sudachi reads Latin letters as one noun, and the same length keeps every offset.
    tokens = tokenize_text(pattern.sub(lambda match: "Q" * len(match[0]), text))
    for match in pattern.finditer(text):
        tokens = _merge_name_tokens(tokens, match)
    return list(_split_fused_titles(tokens))


def find_name_mentions(tokens: Sequence[Token], mentions: Mentions) -> list[NameMention]:
    """Return the people whom tokens call by name. Words such as 母 or 友達 are concepts."""
    names = []
    for index, token in enumerate(tokens):
        span = create_span(tokens, index, index + 1)
        concepts = [mention for mention in mentions.concepts if mention.span.contains(span)]
        if any(
            len(mention.span.text) > len(span.text)
            or is_in_concept_group(mention.concept, "people")
            for mention in concepts
        ):
            continue
        is_known = bool(concepts) or any(place.span.contains(span) for place in mentions.places)
        following = get_surface(tokens, index + 1)
        if following in get_word_class("personal_titles") and _can_take_title(token, is_known):
            span = create_span(tokens, index, index + 2)
            names.append(NameMention(token.surface, token.reading, span))
        elif not is_known and (match := _FUSED_NICKNAME.fullmatch(token.surface)):
            names.append(NameMention(match[1], match[1], span))
        elif _is_listed_name(token) or (not is_known and _is_untitled_name(token, following)):
            names.append(NameMention(token.surface, token.reading, span))
    return names


@cache
def compile_hiragana_name_pattern() -> re.Pattern[str]:
    """Return the pattern of a listed name between particles, punctuation or other scripts."""
    names = sorted(get_word_class("hiragana_names"), key=len, reverse=True)
    alternatives = "|".join(map(_build_name_pattern, names))
    ambiguous_names = "|".join(sorted(get_word_class("ambiguous_hiragana_names")))
    return re.compile(
        f"(?:(?<![ぁ-ゖ])|(?<=[とがのはもにをで])|(?<=から)|(?<=めて))(?:{alternatives})"
        "(?=[^ぁ-ゖー]|$|[とがのはもにをへ]|から|って|ちゃん|くん|さん|たち)"
        f"|(?<![ぁ-ゖ一-龥])(?:{ambiguous_names})(?=と[^ぁ-ゖ]|ちゃん|くん)"
        "|(?:(?<![ぁ-ゖ一-龥])|(?<=[とのは]))[ぁ-ゖ][っー](?=ちゃん|くん)"
    )


def _build_name_pattern(name: str) -> str:
    # After a kanji, two hiragana are more likely its inflection: 入れん.
    if len(name) <= 2:
        return f"(?<![一-龥]){name}"
    # Before another word, the end of ゆいと is more likely the particle after ゆい.
    if name.endswith("と") and name[:-1] in get_word_class("hiragana_names"):
        return f"{name}(?![一-龥ァ-ヶ])"
    return name


def _merge_name_tokens(tokens: list[Token], match: re.Match[str]) -> list[Token]:
    before = [token for token in tokens if token.end <= match.start()]
    after = [token for token in tokens if token.start >= match.end()]
    first, last = tokens[len(before)], tokens[-len(after) - 1]
    surface = match.string[first.start : last.end]
    name_token = replace(
        first,
        surface=surface,
        normalized_form=surface,
        dictionary_form=surface,
        reading=fold_text(surface),
        part_of_speech=_GIVEN_NAME,
        synonym_group_ids=(),
        end=last.end,
        parts=(),
    )
    return [*before, name_token, *after]


def _split_fused_titles(tokens: Sequence[Token]) -> Iterator[Token]:
    """After a name, the adverb ちゃんと is the title ちゃん and the particle と."""
    for index, token in enumerate(tokens):
        if index > 0 and token.surface == "ちゃんと" and _is_name_like(tokens[index - 1]):
            _, title, particle = tokenize_text("花子ちゃんと")
            yield replace(title, start=token.start, end=token.end - 1)
            yield replace(particle, start=token.end - 1, end=token.end)
        else:
            yield token


def _is_name_like(token: Token) -> bool:
    return token.is_person_name or re.fullmatch("[ァ-ヶー]{2}", token.surface) is not None


def _can_take_title(token: Token, is_known: bool) -> bool:
    if token.is_proper_noun:
        return True
    if _KANA_NICKNAME.fullmatch(token.surface):
        return token.part_of_speech[0] not in ("助詞", "助動詞")
    return token.is_noun and not (is_known or is_numeral(token) or is_adverbial_noun(token))


def _is_listed_name(token: Token) -> bool:
    return token.is_person_name and token.surface in get_word_class("hiragana_names")


def _is_untitled_name(token: Token, following: str) -> bool:
    is_companion = following == "と" and token.is_noun and _UNTITLED_NAME.fullmatch(token.surface)
    # Two hiragana are more often a dialect ending (〜たけん) than a name.
    is_ending = re.fullmatch("[ぁ-ゖ]{1,2}", token.surface) and following not in ("と", "が")
    return bool(is_companion) or (token.is_person_name and not is_ending)
