"""Finds the notes that announce a plan: 来月の予定は? matches 来月は京都."""

import re
from dataclasses import replace
from datetime import date
from heapq import nlargest
from operator import attrgetter

from hitokoma.ai.provider import AiProvider
from hitokoma.search.index import DiaryIndex, IndexedEntry
from hitokoma.search.retrieval import retrieve_entries
from hitokoma.text_analysis.dates import DateRange, find_date_phrase
from hitokoma.text_analysis.index_keys import KeyKind, build_key
from hitokoma.text_analysis.modality import Modality
from hitokoma.text_analysis.questions.parser import Question

# Planned dates are parsed for each question, so only the latest plans are considered.
MAX_PARSED_PLAN_COUNT = 40
_CALENDAR_DATE = re.compile(r"\d[月日]")


def find_plans(
    index: DiaryIndex, question: Question, today: date, provider: AiProvider
) -> set[IndexedEntry]:
    """The period of question applies to the planned date, not to the date of the entry."""
    undated = replace(question, date_range=None)
    plans = retrieve_entries(index, undated, provider).get_exact_entries() & index.find_entries(
        [build_key(KeyKind.MODALITY, Modality.INTENDED)]
    )
    if question.terms and question.date_range is None:
        if plans:
            return plans
        # A note can announce a plan with only a date: 締切は15日.
        any_modality = replace(undated, modalities=frozenset(Modality))
        mentions = retrieve_entries(index, any_modality, provider).get_exact_entries()
        plans = {indexed for indexed in mentions if _CALENDAR_DATE.search(indexed.folded_text)}
    period = question.date_range or DateRange(today, date.max)
    latest_plans = nlargest(MAX_PARSED_PLAN_COUNT, plans, key=attrgetter("sort_key"))
    return {indexed for indexed in latest_plans if _is_planned_within(indexed, period)}


def _is_planned_within(indexed: IndexedEntry, period: DateRange) -> bool:
    phrase = find_date_phrase(indexed.entry.note, indexed.local_date, is_following=True)
    if phrase is None or phrase.date_range.start_date < indexed.local_date:
        return False
    planned = phrase.date_range
    return planned.start_date <= period.end_date and period.start_date <= planned.end_date
