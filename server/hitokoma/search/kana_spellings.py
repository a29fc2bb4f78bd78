"""Nouns spelled in hiragana, which Sudachi splits into particles and verb endings."""

import re
from collections.abc import Iterator

from hitokoma.search.index import DiaryIndex, IndexedEntry
from hitokoma.text_analysis.index_keys import KeyKind, build_key, build_reading_keys
from hitokoma.text_analysis.normalization import fold_text
from hitokoma.text_analysis.people import tokenize_with_names
from hitokoma.text_analysis.questions.spelling import standardize_spelling
from hitokoma.text_analysis.questions.terms import Term

MIN_WORD_LENGTH = 3
_WORD_START = re.compile(
    "(?:^|(?<=[ 、のにはをでとがへも年月近])|(?<=めて))(?=([ぁ-ゖ][ぁ-ゖー]{2,11}))"
)
_WORD_END = re.compile("[のにはをでとがへもしや]|って|から|さん|くん|ちゃん|いつ|どこ|$")


def respell_question(index: DiaryIndex, question: str) -> str:
    """Put in katakana the hiragana that reads as one of the diary's nouns: しゃけん for 車検."""
    text = standardize_spelling(question)
    for start, end in _list_word_bounds(text):
        word = fold_text(text[start:end])
        if _is_noun_of_diary(index, word) and not _is_one_word(text, start, end):
            return text[:start] + word + text[end:]
    return text


def find_entries_in_kana(index: DiaryIndex, term: Term) -> set[IndexedEntry]:
    """Return the entries that spell term in kana, between particles or other scripts."""
    if len(term.reading) < MIN_WORD_LENGTH:
        return set()
    pattern = re.compile(
        f"(?:(?<![ァ-ヶー一-龥])|(?<=[ノニハヲデトガヘモ])){re.escape(term.reading)}"
        "(?:(?![ァ-ヶー])|[ノニハヲデトガヘモシ]|カラ|ダッ)"
    )
    return {
        entry
        for entry in index.get_entries()
        if term.reading in entry.folded_text and pattern.search(entry.folded_text)
    }


def _list_word_bounds(text: str) -> Iterator[tuple[int, int]]:
    """Yield the bounds of each hiragana string that could be a word, the longest first."""
    for run in _WORD_START.finditer(text):
        for length in range(len(run[1]), MIN_WORD_LENGTH - 1, -1):
            if _WORD_END.match(run[1], length):
                yield run.start(), run.start() + length


def _is_one_word(text: str, start: int, end: int) -> bool:
    return any(
        (token.start, token.end) == (start, end) and not token.is_predicate
        for token in tokenize_with_names(text)
    )


def _is_noun_of_diary(index: DiaryIndex, reading: str) -> bool:
    keys = build_reading_keys(reading, [KeyKind.KANA, KeyKind.READING])
    return bool(index.find_entries([*keys, build_key(KeyKind.NAME, reading)]))
