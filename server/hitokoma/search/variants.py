"""Finds the diary's own abbreviation or spelling of a loanword that no dictionary lists."""

import re
from difflib import get_close_matches

from hitokoma.search.index import DiaryIndex
from hitokoma.text_analysis.index_keys import KeyKind, build_key, get_key_value
from hitokoma.text_analysis.parsed_text import parse_text
from hitokoma.text_analysis.questions.terms import Term

MIN_ABBREVIATION_LENGTH = 3
MAX_ABBREVIATION_LENGTH = 5
MIN_OMITTED_LENGTH = 2
MIN_SPELLING_SIMILARITY = 0.82
_KATAKANA = re.compile("[ァ-ヶー]{3,}")


def find_variant_keys(index: DiaryIndex, term: Term) -> list[str]:
    """Return the keys of words that shorten term, spell it out, or differ from it by a kana."""
    if not _KATAKANA.fullmatch(term.text):
        return []
    prefix = build_key(KeyKind.WORD, term.text[0])
    words = [get_key_value(key) for key in index.find_keys(KeyKind.WORD) if key.startswith(prefix)]
    variants = [
        word
        for word in words
        if _is_abbreviation(word, term.text) or _is_abbreviation(term.text, word)
    ] + get_close_matches(term.text, words, cutoff=MIN_SPELLING_SIMILARITY)
    # The hierarchy lists the variants of its own words, so two words that it knows are different.
    return [
        build_key(KeyKind.WORD, word)
        for word in variants
        if not (term.concept and parse_text(word).concepts)
    ]


def _is_abbreviation(short_word: str, long_word: str) -> bool:
    """An abbreviation keeps the first two kana and one later run: ポケモン, ポケットモンスター."""
    max_length = min(MAX_ABBREVIATION_LENGTH, len(long_word) - MIN_OMITTED_LENGTH)
    return (
        MIN_ABBREVIATION_LENGTH <= len(short_word) <= max_length
        and short_word[:2] == long_word[:2]
        and short_word[2:] in long_word[2:].replace("ー", "")
    )
