"""Locates the date phrase in a sentence, including the forms AからB, A以降 and A以前."""

import re
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from datetime import date

from hitokoma.text_analysis.dates.durations import DIGIT
from hitokoma.text_analysis.dates.expressions import DateExpression, list_expressions
from hitokoma.text_analysis.dates.ranges import EARLIEST_DATE, ONE_DAY, DateRange
from hitokoma.text_analysis.normalization import normalize_text
from hitokoma.text_analysis.tokenizer import tokenize_text
from hitokoma.text_analysis.words import is_verbal_noun

# Resolving an expression can search several years, and a repetitive text has thousands of them.
MAX_RESOLVED_EXPRESSION_COUNT = 20

_APPROXIMATELY = "(?:の?(?:頃|ごろ|ころ|あたり)|くらい|ぐらい)?"
_RANGE_CONNECTOR = re.compile(f"{_APPROXIMATELY} ?(?:から|より|[~〜ー−–-]|[とやか・、])[、 ]?")
_RANGE_SUFFIX = re.compile(
    f"{_APPROXIMATELY}(?:までの間|まで|にかけて|にわたって|の間|のあいだ"
    "|の?[1一](?:年間?|週間|[かヶ]月)(?![生前後目])|中(?=[にはの、]))?"
)
_OPEN_RANGE_SUFFIX = re.compile(
    f"{_APPROXIMATELY}(?:"
    "(?P<since>(?:以降|以来|以後|に(?:入|な)って(?:から)?|から)(?:今まで|いままで)?)"
    "|(?P<after>より(?:後|あと))|(?P<before>より(?:前|まえ))|(?P<until>以前|まで))"
)
# 毎週土曜日 is a habit and 一番最近 asks for the last occurrence.
_EXCLUDING_PREFIX = re.compile(f"(?:毎[年月週]の?|(?:一番|いちばん|最も|もっとも)|{DIGIT}泊)$")
# 一日 and 1日に何回 speak of the length of a day.
_DAY_AS_DURATION = re.compile("一日(?!前)|1日に(?:何[回度杯本個]|[0-9])")
# Sudachi can join these with the last word of a phrase into one token.
_JOINED_SUFFIXES = (*"-~〜ーにのは頃中", "ごろ", "以降", "以来", "以前")
_KANA_UNITS = {"ねん": "年", "がつ": "月", "にち": "日", "かげつ": "か月", "しゅうかん": "週間"}
_KANA_UNIT = re.compile(f"(?<=[0-9])(?:{'|'.join(_KANA_UNITS)})")
_NAME_SUFFIXES = frozenset({"町", "市", "村", "駅", "堂", "さん", "ちゃん", "くん", "君", "先生"})
# Alone, these are also the first half of compounds and names: 春キャベツ, 秋ちゃん, 二日酔い.
_COMPOUNDING_WORD = re.compile(
    "[春夏秋冬]|はる|なつ|あき|ふゆ|梅雨|クリスマス|お?正月|年末|きょう"
    f"|{DIGIT}+日|[一二三四五六七八九十]+月"
)
_KANA_SEASON_AS_NAME = re.compile("(?:はる|なつ|あき|ふゆ)(?![にの])")
_SEASON_IN_NAME = re.compile("(?!年)[一-龥][春夏秋冬]")


@dataclass(frozen=True)
class DatePhrase:
    date_range: DateRange
    text: str
    remaining_text: str


@dataclass(frozen=True)
class _Match:
    start_index: int
    end_index: int
    date_range: DateRange


def find_date_phrase(text: str, today: date, *, is_following: bool = False) -> DatePhrase | None:
    """Return the longest date phrase in text, or None if there is none.

    A recurring date (11月3日, 土曜) is the last one up to today, or with is_following the next.
    """
    text = _KANA_UNIT.sub(lambda unit: _KANA_UNITS[unit[0]], normalize_text(text))
    matches = list(_PhraseScanner(text, today).iterate_matches(is_following))
    if not matches:
        return None
    match = max(matches, key=lambda item: item.end_index - item.start_index)
    return DatePhrase(
        date_range=match.date_range,
        text=text[match.start_index : match.end_index],
        remaining_text=f"{text[: match.start_index]} {text[match.end_index :]}".strip(),
    )


class _PhraseScanner:
    """Accepts only expressions on word boundaries, so that 秋葉原 and 春巻き are not dates."""

    def __init__(self, text: str, today: date) -> None:
        self._text = text
        self._today = today
        self._tokens_by_start = {token.start: token for token in tokenize_text(text)}
        self._resolved_count = 0

    def iterate_matches(self, is_following: bool) -> Iterator[_Match]:
        scanned_end_index = 0
        for start_index in self._tokens_by_start:
            if start_index < scanned_end_index:
                continue
            if match := self._match_expression(start_index, self._today, is_following):
                match = self._extend_to_range(match)
                scanned_end_index = match.end_index
                if not _EXCLUDING_PREFIX.search(self._text, 0, start_index):
                    yield match

    def _match_expression(
        self, start_index: int, reference_date: date, is_following: bool = False
    ) -> _Match | None:
        """Match the longest expression; a recurring one resolves next to reference_date."""
        for expression in list_expressions(self._text, start_index):
            if self._is_whole_phrase(start_index, expression.end_index) and (
                date_range := self._resolve_expression(expression, reference_date, is_following)
            ):
                return _Match(start_index, expression.end_index, date_range)
        return None

    def _resolve_expression(
        self, expression: DateExpression, reference_date: date, is_following: bool
    ) -> DateRange | None:
        self._resolved_count += 1
        if self._resolved_count > MAX_RESOLVED_EXPRESSION_COUNT:
            return None
        # Terms such as 13月 or 9999年前 denote no date.
        with suppress(ValueError, OverflowError):
            resolve = expression.resolve_following if is_following else expression.resolve_preceding
            date_range = resolve(reference_date, self._today)
            if date_range and EARLIEST_DATE < date_range.start_date <= date_range.end_date:
                return date_range
        return None

    def _is_whole_phrase(self, start_index: int, end_index: int) -> bool:
        phrase = self._text[start_index:end_index]
        if any(
            pattern.match(self._text, start_index)
            for pattern in (_DAY_AS_DURATION, _KANA_SEASON_AS_NAME)
        ):
            return False
        if _SEASON_IN_NAME.fullmatch(self._text, max(start_index - 1, 0), end_index):
            return False
        if end_index == len(self._text):
            return True
        next_token = self._tokens_by_start.get(end_index)
        if _COMPOUNDING_WORD.fullmatch(phrase):
            return next_token is not None and (
                next_token.surface.startswith(("何", "一番", "いちばん"))
                or next_token.part_of_speech[0] not in ("名詞", "接尾辞")
                or next_token.is_proper_noun
                or (is_verbal_noun(next_token) and self._text.startswith("し", next_token.end))
            )
        if next_token and next_token.surface in _NAME_SUFFIXES:
            return False
        return next_token is not None or self._text.startswith(_JOINED_SUFFIXES, end_index)

    def _extend_to_range(self, first: _Match) -> _Match:
        match = self._join_following_expression(first)
        is_single = match is first
        if is_single and (suffix := _OPEN_RANGE_SUFFIX.match(self._text, first.end_index)):
            return _Match(first.start_index, suffix.end(), self._open_range(first, suffix))
        suffix = _RANGE_SUFFIX.match(self._text, match.end_index)
        assert suffix, "_RANGE_SUFFIX also matches the empty string"
        return _Match(match.start_index, suffix.end(), match.date_range)

    def _join_following_expression(self, first: _Match) -> _Match:
        connector = _RANGE_CONNECTOR.match(self._text, first.end_index)
        if not connector:
            return first
        last = self._match_expression(
            connector.end(), first.date_range.start_date, is_following=True
        )
        if not last:
            return first
        if last.date_range.end_date < first.date_range.start_date:
            # In 11月から2017年2月まで, the second expression decides the year of the first.
            first = self._match_expression(first.start_index, last.date_range.end_date) or first
        date_range = DateRange(
            min(first.date_range.start_date, last.date_range.start_date),
            max(first.date_range.end_date, last.date_range.end_date),
        )
        return _Match(first.start_index, last.end_index, date_range)

    def _open_range(self, match: _Match, suffix: re.Match[str]) -> DateRange:
        start_date, end_date = match.date_range.start_date, match.date_range.end_date
        if suffix["until"]:
            return DateRange(EARLIEST_DATE, end_date)
        if suffix["before"]:
            return DateRange(EARLIEST_DATE, start_date - ONE_DAY)
        if suffix["after"]:
            start_date = end_date + ONE_DAY
        return DateRange(start_date, max(start_date, end_date, self._today))
