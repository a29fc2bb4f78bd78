"""Japanese dates, lists and quotations, as they appear in answers."""

import re
from collections.abc import Iterable, Sequence
from datetime import date
from itertools import accumulate

from hitokoma.text_analysis.dates.vocabulary import WEEKDAYS

MAX_LIST_LENGTH = 100
MAX_MONTH_COUNT = 3
_NESTED_BRACKETS = str.maketrans("「」", "『』")
_FULL_WIDTH_MARKS = str.maketrans("!?", "！？")
_PREFECTURE = re.compile("^(東京都|北海道|京都府|大阪府|.{2,3}県)(?=[^の]{1,6}[市区町村郡])")
_UP_TO_LAST_BREAK = re.compile(".{8,}(?=[、。！？ ])")


def format_date(day: date, today: date) -> str:
    """Return 1月7日（木）, with the year unless it is today's."""
    return f"{format_dates([day], today)[0]}（{WEEKDAYS[day.weekday()]}）"


def format_date_range(first_day: date, last_day: date, today: date) -> str:
    if first_day == last_day:
        return format_date(first_day, today)
    return "から".join(format_dates([first_day, last_day], today)) + "にかけて"


def format_dates(days: Iterable[date], today: date) -> list[str]:
    """Return each day, with its year only where the year changes."""
    texts = []
    previous_year = today.year
    for day in days:
        year = "今年" if day.year == today.year else f"{day.year}年"
        texts.append(f"{'' if day.year == previous_year else year}{day.month}月{day.day}日")
        previous_year = day.year
    return texts


def format_months(months: Iterable[int]) -> str:
    texts = [f"{month}月" for month in dict.fromkeys(months)]
    return "・".join(texts[:MAX_MONTH_COUNT]) + ("ほか" if len(texts) > MAX_MONTH_COUNT else "")


def remove_prefecture(place: str) -> str:
    """Return 鎌倉市の明月院 for 神奈川県鎌倉市の明月院."""
    return _PREFECTURE.sub("", place)


def join_words(words: Sequence[str]) -> str:
    """Return AとB, or A、B、C."""
    return ("と" if len(words) == 2 else "、").join(words)


def list_words(words: Sequence[str], *, is_partial: bool = False) -> str:
    """Join as many of words as fit one sentence, with など if there are or may be more."""
    lengths = accumulate(map(len, words))
    listed = words[: max(1, sum(length <= MAX_LIST_LENGTH for length in lengths))]
    if is_partial or len(listed) < len(words):
        return ("や" if len(listed) == 2 else "、").join(listed) + "など"
    return join_words(listed)


def quote_text(text: str, max_length: int) -> str:
    """Return text in quotation brackets, cut at punctuation if it exceeds max_length."""
    text = " ".join(text.split()).replace("...", "…").rstrip("。、")
    text = text.translate(_NESTED_BRACKETS).translate(_FULL_WIDTH_MARKS)
    if len(text) > max_length:
        clauses = _UP_TO_LAST_BREAK.match(text[:max_length])
        text = f"{clauses[0] if clauses else text[:max_length]}…"
    return f"「{text}」"
