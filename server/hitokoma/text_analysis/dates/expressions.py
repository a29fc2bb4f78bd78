"""Sequences of terms, such as 去年 + 12月 + 下旬, and the ranges that they denote."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace
from datetime import date

from hitokoma.text_analysis.dates.anchors import ANCHORS, AnchorResolver
from hitokoma.text_analysis.dates.ranges import DateRange
from hitokoma.text_analysis.dates.selectors import (
    DEPENDENT_SELECTORS,
    RECURRING_SELECTORS,
    Selector,
)

MAX_SELECTOR_COUNT = 4
# The longest gap between two occurrences of 2月29日.
SEARCHED_YEAR_COUNT = 9

_SEPARATOR = re.compile("[ 、]*の? *")
_DETERMINER = re.compile(
    "(?:(?P<is_completed>(?:この前|このまえ|この間|このあいだ|こないだ|前回|先日)の?|前の|昨(?=[春夏秋冬]))"
    "|この|今(?=[春夏秋冬]))?"
)


@dataclass(frozen=True)
class DateExpression:
    end_index: int
    anchor: tuple[re.Match[str], AnchorResolver] | None = None
    selectors: tuple[tuple[re.Match[str], Selector], ...] = ()
    is_completed: bool = False

    def resolve_preceding(self, last_date: date, today: date) -> DateRange | None:
        """Return the anchored range, or the latest occurrence that starts by last_date."""
        if self.anchor:
            match, resolve_anchor = self.anchor
            ranges = self._select_ranges(resolve_anchor(match, today), today)
            # 先月の週末 has several occurrences; the result spans them all.
            return DateRange(ranges[0].start_date, ranges[-1].end_date) if ranges else None
        for year in range(last_date.year, last_date.year - SEARCHED_YEAR_COUNT, -1):
            for occurrence in reversed(self._list_occurrences(year, today)):
                has_ended = occurrence.end_date < last_date
                if has_ended or (occurrence.start_date <= last_date and not self.is_completed):
                    return occurrence
        return None

    def resolve_following(self, start_date: date, today: date) -> DateRange | None:
        """Return the anchored range, or the first occurrence on or after start_date."""
        if self.anchor:
            return self.resolve_preceding(today, today)
        for year in (start_date.year, start_date.year + 1):
            for occurrence in self._list_occurrences(year, today):
                if occurrence.start_date >= start_date:
                    return occurrence
        return None

    def _list_occurrences(self, year: int, today: date) -> list[DateRange]:
        return self._select_ranges(DateRange(date(year, 1, 1), date(year, 12, 31)), today)

    def _select_ranges(self, context: DateRange, today: date) -> list[DateRange]:
        ranges = [context]
        for match, select in self.selectors:
            ranges = [part for enclosing in ranges for part in select(match, enclosing, today)]
        return ranges


def list_expressions(text: str, start_index: int) -> list[DateExpression]:
    """Return every expression that begins at start_index, longest first."""
    expressions = [
        expression
        for first_term in _match_first_terms(text, start_index)
        for expression in _extend_expression(first_term, text)
    ]
    return sorted(expressions, key=lambda item: (-item.end_index, len(item.selectors)))


def _match_first_terms(text: str, start_index: int) -> Iterator[DateExpression]:
    for pattern, resolver in ANCHORS:
        if match := pattern.match(text, start_index):
            yield DateExpression(match.end(), anchor=(match, resolver))
    determiner = _DETERMINER.match(text, start_index)
    assert determiner, "_DETERMINER also matches the empty string"
    for pattern, selector in RECURRING_SELECTORS:
        if match := pattern.match(text, determiner.end()):
            is_completed = bool(determiner["is_completed"])
            yield DateExpression(match.end(), None, ((match, selector),), is_completed)


def _extend_expression(expression: DateExpression, text: str) -> Iterator[DateExpression]:
    yield expression
    if len(expression.selectors) == MAX_SELECTOR_COUNT:
        return
    separator = _SEPARATOR.match(text, expression.end_index)
    assert separator, "_SEPARATOR also matches the empty string"
    for pattern, selector in RECURRING_SELECTORS + DEPENDENT_SELECTORS:
        if match := pattern.match(text, separator.end()):
            selectors = (*expression.selectors, (match, selector))
            extended = replace(expression, end_index=match.end(), selectors=selectors)
            yield from _extend_expression(extended, text)
