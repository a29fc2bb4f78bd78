"""Terms that select ranges from an enclosing one: the 夏 of 去年の夏, the 中旬 of 9月中旬."""

import re
from collections.abc import Callable
from datetime import date

from dateutil.relativedelta import relativedelta

from hitokoma.text_analysis.dates.durations import DURATION, NUMBER, parse_duration, parse_number
from hitokoma.text_analysis.dates.ranges import (
    ONE_DAY,
    CalendarUnit,
    DateRange,
    MonthDay,
    build_annual_range,
    build_range,
    get_enclosing_range,
)
from hitokoma.text_analysis.dates.vocabulary import (
    ANNUAL_PERIODS,
    MONTH_THIRDS,
    PERIOD_PARTS,
    WEEKDAYS,
    build_alternation,
)

# Arguments: the term's match, the enclosing range and today's date.
Selector = Callable[[re.Match[str], DateRange, date], list[DateRange]]

SATURDAY = WEEKDAYS.index("土")
AROUND_TODAY_MARGIN = ONE_DAY * 15


def _list_annual_ranges(context: DateRange, first: MonthDay, last: MonthDay) -> list[DateRange]:
    years = range(context.start_date.year, context.end_date.year + 1)
    return [
        build_annual_range(year, first, last) for year in years if date(year, *first) in context
    ]


def _list_days(context: DateRange, is_selected: Callable[[date], bool]) -> list[DateRange]:
    return [DateRange(day, day) for day in context.iterate_days() if is_selected(day)]


def _get_month_part(first_day: date, index: int, count: int) -> DateRange:
    day_count = 30 // count
    last_day = 31 if index == count - 1 else day_count * (index + 1)
    return DateRange(
        first_day + ONE_DAY * day_count * index, first_day + relativedelta(day=last_day)
    )


def _select_annual_period(match: re.Match[str], context: DateRange, _: date) -> list[DateRange]:
    return _list_annual_ranges(context, *ANNUAL_PERIODS[match[0].lower()])


def _select_months(match: re.Match[str], context: DateRange, _: date) -> list[DateRange]:
    first_month = parse_number(match["first"] or match["last"])
    return _list_annual_ranges(context, (first_month, 1), (parse_number(match["last"]), 31))


def _select_month_day(match: re.Match[str], context: DateRange, _: date) -> list[DateRange]:
    month_day = (int(match[1]), int(match[2]))
    return _list_days(context, lambda day: (day.month, day.day) == month_day)


def _select_day_of_month(match: re.Match[str], context: DateRange, _: date) -> list[DateRange]:
    day_of_month = parse_number(match[1])
    return _list_days(context, lambda day: day.day == day_of_month)


def _select_weekday(match: re.Match[str], context: DateRange, _: date) -> list[DateRange]:
    weekday = WEEKDAYS.index(match["weekday"])
    return _list_days(context, lambda day: day.weekday() == weekday)


def _select_nth_weekday(match: re.Match[str], context: DateRange, today: date) -> list[DateRange]:
    days = _select_weekday(match, context, today)
    if match["last"]:
        return [day for day in days if (day.start_date + ONE_DAY * 7).day <= 7]
    week_index = parse_number(match["ordinal"] or "1") - 1
    return [day for day in days if (day.start_date.day - 1) // 7 == week_index]


def _select_weekend(_match: re.Match[str], context: DateRange, _: date) -> list[DateRange]:
    saturdays = (day for day in context.iterate_days() if day.weekday() == SATURDAY)
    return [DateRange(saturday, saturday + ONE_DAY) for saturday in saturdays]


def _select_month_third(match: re.Match[str], context: DateRange, _: date) -> list[DateRange]:
    first_days = (day for day in context.iterate_days() if day.day == 1)
    return [_get_month_part(first_day, MONTH_THIRDS[match[0]], 3) for first_day in first_days]


def _select_part(match: re.Match[str], context: DateRange, today: date) -> list[DateRange]:
    index, count = PERIOD_PARTS[match[0]]
    month_count = round(context.day_count / 30.4) if context.start_date.day == 1 else 0
    if context.day_count == 7 and match[0] == "末":
        return _select_weekend(match, context, today)
    if month_count == 1:
        return [_get_month_part(context.start_date, index, count)]
    if month_count == 12 and count == 3 and index != 1:
        # The beginning and the end of a year are one month each, not a third of it.
        day = context.start_date if index == 0 else context.end_date
        return [get_enclosing_range(day, CalendarUnit.MONTH)]
    if month_count and month_count % count == 0:
        length = relativedelta(months=month_count // count)
        return [build_range(context.start_date + length * index, length)]
    last_index = context.day_count - 1
    return [
        DateRange(
            context.start_date + ONE_DAY * (last_index * index // count),
            context.start_date + ONE_DAY * (last_index * (index + 1) // count),
        )
    ]


def _select_week(match: re.Match[str], context: DateRange, _: date) -> list[DateRange]:
    ordinal = re.search(NUMBER, match[0])
    week_index = parse_number(ordinal[0]) - 1 if ordinal else 0
    return [get_enclosing_range(context.start_date + ONE_DAY * 7 * week_index, CalendarUnit.WEEK)]


def _select_last_unit(match: re.Match[str], context: DateRange, _: date) -> list[DateRange]:
    unit = CalendarUnit.WEEK if match[0].endswith("週") else CalendarUnit.DAY
    return [get_enclosing_range(context.end_date, unit)]


def _select_same_day(_match: re.Match[str], context: DateRange, today: date) -> list[DateRange]:
    if context.day_count <= 7:
        return _list_days(context, lambda day: day.weekday() == today.weekday())
    month = today.month if context.day_count > 31 else None
    same_day = context.start_date + relativedelta(month=month, day=today.day)
    return [DateRange(same_day, same_day)] if same_day in context else []


def _select_enclosing_month(_match: re.Match[str], context: DateRange, _: date) -> list[DateRange]:
    return [get_enclosing_range(context.start_date, CalendarUnit.MONTH)]


def _select_same_month(_match: re.Match[str], context: DateRange, today: date) -> list[DateRange]:
    return _list_annual_ranges(context, (today.month, 1), (today.month, 31))


def _select_same_time(match: re.Match[str], context: DateRange, today: date) -> list[DateRange]:
    if context.day_count <= 31:
        return [context]
    return [
        DateRange(day.start_date - AROUND_TODAY_MARGIN, day.end_date + AROUND_TODAY_MARGIN)
        for day in _select_same_day(match, context, today)
    ]


def _select_offset_day(match: re.Match[str], context: DateRange, _: date) -> list[DateRange]:
    length = parse_duration(match["duration"] or "1日").length
    day = context.start_date - length if "前" in match[0] else context.end_date + length
    return [DateRange(day, day)]


def _select_leading_duration(match: re.Match[str], context: DateRange, _: date) -> list[DateRange]:
    return [build_range(context.start_date, parse_duration(match[1]).length)]


def _compile_patterns(selectors: dict[str, Selector]) -> list[tuple[re.Pattern[str], Selector]]:
    flags = re.IGNORECASE | re.ASCII
    return [(re.compile(pattern, flags), selector) for pattern, selector in selectors.items()]


_WEEKDAY = f"(?P<weekday>[{WEEKDAYS}])(?:曜日?|よう[び日])"
# After these suffixes, N日 is a number of days.
_NOT_A_DAY_COUNT = (
    "(?!間|目|中|じゅう|分|前(?!後)|後|連続|続|ぶり|おき|以内|以上|坊主|あたり|かか|かけ|で)"
)
# 1/2カップ and 4.22キロ are quantities.
_NOT_A_QUANTITY = "(?![0-9a-zァ-ヶ%倍個度点秒時本枚円万月日年週回])"

# Terms that recur, so that alone they mean their latest occurrence.
RECURRING_SELECTORS = _compile_patterns(
    {
        build_alternation(ANNUAL_PERIODS): _select_annual_period,
        f"(?:(?P<first>{NUMBER})[、,・~〜-])?(?P<last>{NUMBER}) ?月": _select_months,
        f"([0-9]{{1,2}})[-/.]([0-9]{{1,2}}){_NOT_A_QUANTITY}": _select_month_day,
        f"({NUMBER}) ?日{_NOT_A_DAY_COUNT}": _select_day_of_month,
        _WEEKDAY: _select_weekday,
        f"(?:第(?P<ordinal>{NUMBER})|最初|(?P<last>最後|最終))の?{_WEEKDAY}": _select_nth_weekday,
        "週末|しゅうまつ|土日": _select_weekend,
        build_alternation(MONTH_THIRDS): _select_month_third,
    }
)

# Terms that have a meaning only after another term.
DEPENDENT_SELECTORS = _compile_patterns(
    {
        f"(?:{build_alternation(PERIOD_PARTS)})(?![てたるま])": _select_part,
        f"第{NUMBER}週目?|{NUMBER}週目|最初の週|(?<=の)週": _select_week,
        "(?:最終|最後の)[週日]|末日": _select_last_unit,
        f"(?:(?<=月)|(?<=月の))({NUMBER}) ?日": _select_day_of_month,
        "(?<=の)(?:今月|同じ月)": _select_same_month,
        "(?<=日の)月": _select_enclosing_month,
        f"\\((?P<weekday>[{WEEKDAYS}])\\)": _select_weekday,
        "(?<=の)(?:今日|きょう)": _select_same_day,
        "今頃|今ごろ|いまごろ|この時期": _select_same_time,
        f"(?:から)?(?P<duration>{DURATION})[前後]|前の?日|翌日|次の日": _select_offset_day,
        f"から({DURATION})(?<=[間月半])(?![前後目])": _select_leading_duration,
    }
)
