"""Resolves a period that an event of the diary begins or ends: 引っ越してから, 転職する前."""

import re
from datetime import date

from hitokoma.ai.provider import AiProvider
from hitokoma.search.index import DiaryIndex
from hitokoma.search.retrieval import retrieve_entries
from hitokoma.text_analysis.dates import DatePhrase, DateRange, find_date_phrase
from hitokoma.text_analysis.dates.ranges import EARLIEST_DATE, ONE_DAY
from hitokoma.text_analysis.grammar import load_grammar
from hitokoma.text_analysis.questions.frames import parse_frame
from hitokoma.text_analysis.questions.parser import parse_question


def find_relative_period(
    index: DiaryIndex, text: str, today: date, provider: AiProvider
) -> DatePhrase | None:
    """Return the period with which text begins. The event's earliest entry gives its date."""
    grammar = load_grammar("questions")["relative_periods"]
    since = re.match(grammar["since"], text)
    phrase = since or re.match(grammar["before"], text)
    if not phrase or re.search(grammar["routines"], phrase[1]):
        return None
    event = parse_question(f"{phrase[1]} いつ", today)
    frame = parse_frame(text)
    if not event or not event.terms or frame.asks_elapsed_time:
        return None
    entries = retrieve_entries(index, event, provider).get_exact_entries()
    # A note with the same phrase describes the order of one day's events.
    if not entries or any(phrase[0] in indexed.entry.note for indexed in entries):
        return None
    day = min(indexed.local_date for indexed in entries)
    if since:
        date_range = DateRange(min(day + ONE_DAY, today), today)
    else:
        date_range = DateRange(EARLIEST_DATE, day - ONE_DAY)
    date_text = "" if event.date_range else f"{day.year}年{day.month}月{day.day}日に"
    period = DatePhrase(date_range, date_text + phrase[0], remaining_text=text[phrase.end() :])
    # In 引っ越してから初めてのお正月, お正月 is a search term and not the latest New Year.
    stated_period = None if frame.occurrence else find_date_phrase(period.remaining_text, today)
    return _intersect_periods(period, stated_period) if stated_period else period


def _intersect_periods(first: DatePhrase, second: DatePhrase) -> DatePhrase | None:
    """second is parsed from first.remaining_text. Return None if the periods are disjoint."""
    start_date = max(first.date_range.start_date, second.date_range.start_date)
    end_date = min(first.date_range.end_date, second.date_range.end_date)
    if start_date > end_date:
        return None
    date_range = DateRange(start_date, end_date)
    return DatePhrase(date_range, first.text + second.text, second.remaining_text)
