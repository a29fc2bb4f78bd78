"""Terms that name one range given today's date: 去年, 2025年, 3か月前, ここ1週間."""

import re
from collections.abc import Callable
from datetime import date

from dateutil.relativedelta import relativedelta

from hitokoma.text_analysis.dates.durations import DURATION, NUMBER, parse_duration, parse_number
from hitokoma.text_analysis.dates.ranges import (
    ONE_DAY,
    CalendarUnit,
    DateRange,
    build_annual_range,
    build_range,
    get_enclosing_range,
)
from hitokoma.text_analysis.dates.vocabulary import (
    ANNUAL_PERIODS,
    ERA_FIRST_YEARS,
    FISCAL_YEAR_OFFSETS,
    RELATIVE_PERIODS,
    YEAR_OFFSETS,
    build_alternation,
)

AnchorResolver = Callable[[re.Match[str], date], DateRange]

RECENT_DAY_COUNT = 30
FISCAL_YEAR_START_MONTH = 4


def _build_year(year: int, is_fiscal: bool) -> DateRange:
    start_month = FISCAL_YEAR_START_MONTH if is_fiscal else 1
    return build_range(date(year, start_month, 1), CalendarUnit.YEAR.value)


def _resolve_relative_period(match: re.Match[str], today: date) -> DateRange:
    unit, offset = RELATIVE_PERIODS[match[0]]
    return get_enclosing_range(today + unit.value * offset, unit)


def _resolve_period_across_years(match: re.Match[str], today: date) -> DateRange:
    """Winter spans two years: 今年の冬 is the latest begun, 去年の冬 the latest completed."""
    offset = YEAR_OFFSETS[match[1]]
    first, last = ANNUAL_PERIODS[match[2]]
    month_day = (today.month, today.day)
    is_one_year_earlier = month_day < first if offset == 0 else month_day <= last
    return build_annual_range(today.year + offset - int(is_one_year_earlier), first, last)


def _resolve_relative_fiscal_year(match: re.Match[str], today: date) -> DateRange:
    current_year = today.year if today.month >= FISCAL_YEAR_START_MONTH else today.year - 1
    return _build_year(current_year + FISCAL_YEAR_OFFSETS[match[0]], is_fiscal=True)


def _parse_year(text: str, today: date) -> int:
    """Read a two-digit year as the latest such year up to today."""
    year = parse_number(text)
    return year if year >= 100 else today.year - (today.year - year) % 100


def _resolve_year(match: re.Match[str], today: date) -> DateRange:
    return _build_year(_parse_year(match[1], today), is_fiscal=match[0].endswith("度"))


def _resolve_era_year(match: re.Match[str], _today: date) -> DateRange:
    year = ERA_FIRST_YEARS[match[1]] + parse_number(match[2]) - 1
    return _build_year(year, is_fiscal=bool(match[3]))


def _resolve_decade(match: re.Match[str], today: date) -> DateRange:
    return build_range(date(_parse_year(match[1], today), 1, 1), relativedelta(years=10))


def _resolve_numeric_date(match: re.Match[str], _today: date) -> DateRange:
    day = date(int(match["year"]), int(match["month"]), int(match["day"] or 1))
    return get_enclosing_range(day, CalendarUnit.DAY if match["day"] else CalendarUnit.MONTH)


def _get_range_ago(duration_text: str, today: date) -> DateRange:
    duration = parse_duration(duration_text)
    return get_enclosing_range(today - duration.length, duration.smallest_unit)


def _resolve_time_ago(match: re.Match[str], today: date) -> DateRange:
    """Resolve 3日前, and the approximate forms 2、3日前 and 数日前."""
    farthest = match["duration"]
    nearest = farthest.replace("数", "2")
    if match["nearest_count"]:
        nearest = re.sub(NUMBER, match["nearest_count"], farthest, count=1)
    return DateRange(
        _get_range_ago(farthest, today).start_date, _get_range_ago(nearest, today).end_date
    )


def _resolve_trailing_duration(match: re.Match[str], today: date) -> DateRange:
    return DateRange(today - parse_duration(match[1]).length, today)


def _resolve_recent_days(_match: re.Match[str], today: date) -> DateRange:
    return DateRange(today - ONE_DAY * RECENT_DAY_COUNT, today)


_PERIODS_ACROSS_YEARS = [word for word, (first, last) in ANNUAL_PERIODS.items() if last < first]
_FULL_YEAR = "(?:19|20)[0-9]{2}|(?:一九|二〇|二千|千九百)[〇一二三四五六七八九十]{0,3}"
_RESOLVERS_BY_PATTERN: dict[str, AnchorResolver] = {
    build_alternation(RELATIVE_PERIODS): _resolve_relative_period,
    f"({build_alternation(YEAR_OFFSETS)})[ の]*({build_alternation(_PERIODS_ACROSS_YEARS)})": (
        _resolve_period_across_years
    ),
    build_alternation(FISCAL_YEAR_OFFSETS): _resolve_relative_fiscal_year,
    f"({_FULL_YEAR}) ?年度?": _resolve_year,
    f"([0-9]{{2}})年(?=の?(?:{NUMBER}月|[春夏秋冬]))": _resolve_year,
    f"({_FULL_YEAR})(?=$|[にのは?])": _resolve_year,
    f"({build_alternation(ERA_FIRST_YEARS)}) ?({NUMBER}|元) ?年(度)?": _resolve_era_year,
    f"({_FULL_YEAR}|[0-9]0|[二三四五六七八九]十)年代": _resolve_decade,
    "(?P<year>(?:19|20)[0-9]{2})[-/.](?P<month>[0-9]{1,2})(?:[-/.](?P<day>[0-9]{1,2}))?": (
        _resolve_numeric_date
    ),
    f"(?:(?P<nearest_count>{NUMBER})[、,~〜])?(?P<duration>{DURATION})"
    "(?:ほど|くらい|ぐらい)? ?(?:前|まえ)": _resolve_time_ago,
    f"(?:ここ|この|過去|直近|最近)の? ?(?:{NUMBER}[、,~〜])?({DURATION})": (
        _resolve_trailing_duration
    ),
    f"({DURATION})以内": _resolve_trailing_duration,
    "(?:ここ)?(?:最近|さいきん)|近頃|近ごろ|この頃|このごろ|こ?このところ": _resolve_recent_days,
}
ANCHORS = [(re.compile(pattern), resolver) for pattern, resolver in _RESOLVERS_BY_PATTERN.items()]
