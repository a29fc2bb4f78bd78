"""Date ranges and calendar arithmetic."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta
from enum import Enum

from dateutil.relativedelta import relativedelta

# The start of a range that the phrase leaves open, as in 去年以前.
EARLIEST_DATE = date(1900, 1, 1)
ONE_DAY = timedelta(days=1)

MonthDay = tuple[int, int]


@dataclass(frozen=True)
class DateRange:
    """The days from start_date through end_date, both inclusive."""

    start_date: date
    end_date: date

    def __contains__(self, day: date) -> bool:
        return self.start_date <= day <= self.end_date

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1

    def iterate_days(self) -> Iterator[date]:
        return (self.start_date + ONE_DAY * index for index in range(self.day_count))


class CalendarUnit(Enum):
    DAY = relativedelta(days=1)
    WEEK = relativedelta(weeks=1)
    MONTH = relativedelta(months=1)
    YEAR = relativedelta(years=1)


def build_range(start_date: date, duration: relativedelta) -> DateRange:
    return DateRange(start_date, start_date + duration - ONE_DAY)


def build_annual_range(start_year: int, first: MonthDay, last: MonthDay) -> DateRange:
    """Return first through last, clamping last to its month and crossing the year if needed."""
    end_year = start_year if last >= first else start_year + 1
    end_month, end_day = last
    return DateRange(
        date(start_year, *first), date(end_year, end_month, 1) + relativedelta(day=end_day)
    )


def get_enclosing_range(day: date, unit: CalendarUnit) -> DateRange:
    """Return the day, Monday-to-Sunday week, month or year that contains day."""
    start_dates = {
        CalendarUnit.DAY: day,
        CalendarUnit.WEEK: day - ONE_DAY * day.weekday(),
        CalendarUnit.MONTH: day.replace(day=1),
        CalendarUnit.YEAR: day.replace(month=1, day=1),
    }
    return build_range(start_dates[unit], unit.value)
