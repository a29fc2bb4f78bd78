"""Numerals and durations such as 3か月, 半年 or 1年と2か月."""

import re
from dataclasses import dataclass

from dateutil.relativedelta import relativedelta
from kanjize import kanji2number

from hitokoma.text_analysis.dates.ranges import CalendarUnit

DIGIT = "[0-9〇一二三四五六七八九十百千]"
NUMBER = f"{DIGIT}{{1,7}}"

_NUMBER_WORDS = {"元": 1, "ひと": 1, "ふた": 2, "数": 5}
_COUNT = f"(?:{NUMBER}|ひと|ふた|数)"
_UNIT_PATTERNS = {
    CalendarUnit.DAY: "日間?",
    CalendarUnit.WEEK: "週間?",
    CalendarUnit.MONTH: "(?:[かヶケヵカ箇]|(?<=ひと)|(?<=ふた))月間?",
    CalendarUnit.YEAR: "年間?",
}
_ANY_UNIT = "|".join(_UNIT_PATTERNS.values())
_HALF_UNITS = {
    CalendarUnit.YEAR: (6, CalendarUnit.MONTH),
    CalendarUnit.MONTH: (2, CalendarUnit.WEEK),
}
_TERM = f"(?:半[年月]間?|{_COUNT}(?:{_ANY_UNIT})(?:(?<=[年月])半)?)"
_TERM_PARTS = re.compile(f"(?P<count>{_COUNT})(?P<unit>{_ANY_UNIT})(?P<half>半)?")

DURATION = f"{_TERM}(?:[と、]?{_TERM}){{0,2}}"


@dataclass(frozen=True)
class Duration:
    length: relativedelta
    smallest_unit: CalendarUnit


def parse_number(text: str) -> int:
    """Parse Arabic or kanji numerals.

    :raises ValueError: text is not a well-formed number.
    """
    return _NUMBER_WORDS.get(text) or int(kanji2number(text))


def parse_duration(text: str) -> Duration:
    """Parse text that matches DURATION."""
    terms: list[tuple[int, CalendarUnit]] = []
    for match in _TERM_PARTS.finditer(text.replace("半年", "0年半").replace("半月", "0か月半")):
        unit = next(
            unit
            for unit, pattern in _UNIT_PATTERNS.items()
            if re.search(f"(?:{pattern})半?$", match[0])
        )
        terms.append((parse_number(match["count"]), unit))
        if match["half"]:
            terms.append(_HALF_UNITS[unit])
    length = sum((unit.value * count for count, unit in terms), relativedelta())
    return Duration(length, smallest_unit=terms[-1][1])
