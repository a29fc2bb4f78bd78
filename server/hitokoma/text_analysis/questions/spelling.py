"""Rewrites casual, dialectal and kana-only questions in standard spelling."""

import re
from functools import cache

from hitokoma.text_analysis.concepts import load_concepts
from hitokoma.text_analysis.gazetteer import load_places
from hitokoma.text_analysis.grammar import get_word_class, load_grammar
from hitokoma.text_analysis.normalization import fold_text, normalize_text
from hitokoma.text_analysis.people import compile_hiragana_name_pattern
from hitokoma.text_analysis.tokenizer import tokenize_text

MIN_READING_LENGTH = 3
MAX_READING_LENGTH = 12
_KANJI = re.compile("[一-龥]")
_HIRAGANA_RUN = re.compile("[ぁ-ゖ][ぁ-ゖー]{2,}")
_WORD_BOUNDARY = re.compile("([のにはをでとがへも]|いつ|どこ|めて)")


def standardize_spelling(question: str) -> str:
    text = normalize_text(question)
    is_kana_only = not _KANJI.search(text)
    for pattern, replacement in _load_respellings():
        text = replace_outside_names(pattern, replacement, text)
    return _HIRAGANA_RUN.sub(lambda run: _convert_kana(run[0]), text) if is_kana_only else text


def replace_outside_names(pattern: re.Pattern[str], replacement: str, text: str) -> str:
    """Replace pattern in text, except within a name: いつき contains いつ, and ひなに なに."""
    if not pattern.search(text):
        return text
    names = list(compile_hiragana_name_pattern().finditer(text))

    def expand_match(match: re.Match[str]) -> str:
        is_in_name = any(name.start() <= match.start() < name.end() for name in names)
        return match[0] if is_in_name else match.expand(replacement)

    return pattern.sub(expand_match, text)


def _convert_kana(run: str) -> str:
    """Convert the known words of a hiragana run. Each starts the run or follows a particle."""
    if name := compile_hiragana_name_pattern().match(run):
        return name[0] + _convert_kana(run[name.end() :])
    for length in range(min(len(run), MAX_READING_LENGTH), MIN_READING_LENGTH - 1, -1):
        if spelling := _load_spellings().get(fold_text(run[:length])):
            return spelling + _convert_kana(run[length:])
    word, *remainder = _WORD_BOUNDARY.split(run, maxsplit=1)
    # The long vowel mark shows a loanword.
    spelling = fold_text(word) if "ー" in word[:-1] else word
    return spelling + remainder[0] + _convert_kana(remainder[1]) if remainder else spelling


@cache
def _load_spellings() -> dict[str, str]:
    """Return the spelling of each known word by its reading. The first homophone wins."""
    words = [
        *sorted(get_word_class("calendar_words") | get_word_class("diary_words")),
        *load_concepts(),
        *(place.short_name for place in load_places().values()),
    ]
    spellings: dict[str, str] = {}
    for word in words:
        tokens = tokenize_text(word)
        if not tokens[-1].is_predicate:
            spellings.setdefault("".join(token.reading for token in tokens), word)
    return spellings


@cache
def _load_respellings() -> list[tuple[re.Pattern[str], str]]:
    return [
        (re.compile(pattern), replacement)
        for pattern, replacement in load_grammar("questions")["respellings"]
    ]
