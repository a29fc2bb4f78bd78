"""Sentences that quote the entries behind an answer."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from hitokoma.ai.builtin.wording import (
    format_date,
    format_dates,
    join_words,
    quote_text,
    remove_prefecture,
)
from hitokoma.ai.prompts import Evidence, PromptEntry

MAX_QUOTED_COUNT = 4
# With more entries than this, a list of dates or values stands without quotations.
MAX_DETAILED_COUNT = 3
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
    if not quoted:
        return f"{_format_place(sources[0]) if includes_place else ''}写真を残しています。"
    quotes = "".join(_quote_source(source, len(quoted)) for source in quoted)
    if len(quoted) == 1 and includes_place and quoted[0].evidence.place:
        return f"{_format_place(quoted[0])}{quotes}と書いています。"
    return f"日記には{quotes}{'など' if len(sources) > len(quoted) else ''}とあります。"


def quote_dated_sources(sources: Sequence[Source], today: date, *, includes_place: bool) -> str:
    """Quote the first few of sources with their dates. Those without a note are photos."""
    quoted = _select_quoted_sources(sources)
    without_note = [source for source in sources if not source.evidence.excerpt]
    photographed = sort_by_time(without_note[: MAX_QUOTED_COUNT - len(quoted)])
    quotes = _join_by_day(quoted, today, includes_place=includes_place)
    photos = _join_by_day(photographed, today, includes_place=includes_place)
    if not quotes:
        return f"{photos}写真を残しています。"
    return f"{quotes}と書いています。" + (f"{photos}写真も残しています。" if photos else "")


def _join_by_day(sources: Sequence[Source], today: date, *, includes_place: bool) -> str:
    """Return each date of sources, which are in time order, with that day's places and notes."""
    details_by_day: defaultdict[date, list[str]] = defaultdict(list)
    # A quotation without a place comes first, so that the day's place does not seem to cover it.
    for source in sorted(sources, key=lambda item: (item.local_date, bool(item.evidence.place))):
        place = _format_place(source) if includes_place else ""
        quote = _quote_source(source, len(sources)) if source.evidence.excerpt else ""
        details_by_day[source.local_date].append(
            (place if len(sources) == 1 else remove_prefecture(place)) + quote
        )
    days = list(details_by_day)
    date_texts = [format_date(days[0], today)] if len(days) == 1 else format_dates(days, today)
    if days and not any(map(any, details_by_day.values())):
        return f"{join_words(date_texts)}に"
    return "、".join(
        f"{date_text}に{'、'.join(dict.fromkeys(filter(None, details)))}".replace("」、「", "」「")
        for date_text, details in zip(date_texts, details_by_day.values(), strict=True)
    )


def _select_quoted_sources(sources: Sequence[Source]) -> list[Source]:
    return sort_by_time(
        [source for source in sources if source.evidence.excerpt][:MAX_QUOTED_COUNT]
    )


def _format_place(source: Source) -> str:
    """Return the place with its particle, unless the note begins with it."""
    place = source.evidence.place
    return "" if source.evidence.excerpt.startswith(place) else f"{place}で"


def _quote_source(source: Source, quote_count: int) -> str:
    max_length = min(MAX_QUOTE_LENGTH, MAX_TOTAL_QUOTE_LENGTH // quote_count)
    note = source.entry.note
    return quote_text(note if len(note) <= max_length else source.evidence.excerpt, max_length)
