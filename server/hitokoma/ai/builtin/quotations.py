"""Sentences that quote the entries behind an answer."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from itertools import groupby

from hitokoma.ai.builtin.wording import format_date, format_dates, quote_text
from hitokoma.ai.prompts import Evidence, PromptEntry

MAX_QUOTED_COUNT = 4
MAX_QUOTE_LENGTH = 70
# The quotations of one sentence share this length.
MAX_TOTAL_QUOTE_LENGTH = 110


@dataclass(frozen=True)
class Source:
    entry: PromptEntry
    evidence: Evidence

    @property
    def local_date(self) -> date:
        return self.entry.occurred_at.date()


def sort_by_time(sources: Sequence[Source]) -> list[Source]:
    return sorted(sources, key=lambda source: source.entry.occurred_at)


def quote_sources(sources: Sequence[Source], *, includes_place: bool = True) -> str:
    """Return a sentence that quotes sources, whose dates the answer has already given."""
    quoted = _select_quoted_sources(sources)
    if len(quoted) == 1:
        return _describe_source(quoted[0], "", includes_place=includes_place)
    quotes = "".join(_quote_source(source, len(quoted)) for source in quoted)
    return f"日記には{quotes}{'など' if len(sources) > len(quoted) else ''}とあります。"


def quote_dated_sources(sources: Sequence[Source], today: date, *, includes_place: bool) -> str:
    """Return a sentence that quotes the first few of sources with their dates."""
    quoted = _select_quoted_sources(sources)
    if len(quoted) == 1:
        date_text = format_date(quoted[0].local_date, today)
        return _describe_source(quoted[0], f"{date_text}に", includes_place=includes_place)
    days = [list(group) for _, group in groupby(quoted, lambda source: source.local_date)]
    date_texts = format_dates((day[0].local_date for day in days), today)
    clauses = [
        f"{date_text}に"
        + ("、" if includes_place else "").join(
            (_format_place(source) if includes_place else "") + _quote_source(source, len(quoted))
            for source in day
        )
        for date_text, day in zip(date_texts, days, strict=True)
    ]
    return f"{'、'.join(clauses)}と書いています。"


def _select_quoted_sources(sources: Sequence[Source]) -> list[Source]:
    with_note = [source for source in sources if source.evidence.excerpt]
    return sort_by_time(with_note[:MAX_QUOTED_COUNT] or sources[:1])


def _describe_source(source: Source, date_text: str, *, includes_place: bool) -> str:
    setting = date_text + (_format_place(source) if includes_place else "")
    if not source.evidence.excerpt:
        return f"{setting}写真を残しています。"
    quote = _quote_source(source, quote_count=1)
    return f"{setting}{quote}と書いています。" if setting else f"日記には{quote}とあります。"


def _format_place(source: Source) -> str:
    return f"{source.evidence.place}で" if source.evidence.place else ""


def _quote_source(source: Source, quote_count: int) -> str:
    max_length = min(MAX_QUOTE_LENGTH, MAX_TOTAL_QUOTE_LENGTH // quote_count)
    note = source.entry.note
    return quote_text(note if len(note) <= max_length else source.evidence.excerpt, max_length)
