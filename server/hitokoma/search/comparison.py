"""Answers a comparison by measuring each of its alternatives."""

from dataclasses import dataclass
from datetime import date

from hitokoma.ai.prompts import AnswerFacts, ComparedValue
from hitokoma.ai.provider import AiProvider
from hitokoma.search.amounts import find_claimed_amounts
from hitokoma.search.claims import build_claim
from hitokoma.search.counting import count_occasions
from hitokoma.search.index import DiaryIndex, IndexedEntry
from hitokoma.search.ranking import select_answering_entries
from hitokoma.search.retrieval import retrieve_entries
from hitokoma.search.superlatives import find_extreme_amount, remove_superlative_terms
from hitokoma.text_analysis.questions.comparisons import Comparison, Criterion
from hitokoma.text_analysis.questions.parser import Question, parse_question

MAX_ENTRIES_PER_ALTERNATIVE = 20


@dataclass(frozen=True)
class _Measurement:
    # The alternative with the higher score is the answer.
    score: float
    value: str | date
    entries: list[IndexedEntry]


def compare_alternatives(
    index: DiaryIndex, comparison: Comparison, today: date, provider: AiProvider
) -> tuple[AnswerFacts, list[IndexedEntry]]:
    """Return the facts and their entries. No entries means that a value is unknown."""
    measurements = {}
    for alternative, text in comparison.questions_by_alternative.items():
        question = parse_question(text, today)
        measurement = question and _measure_matches(index, question, comparison.criterion, provider)
        if not measurement:
            return AnswerFacts(), []
        measurements[alternative] = measurement
    ranking = sorted(measurements.items(), key=lambda item: -item[1].score)
    entries = [
        entry for _, item in ranking for entry in item.entries[-MAX_ENTRIES_PER_ALTERNATIVE:]
    ]
    compared = tuple(ComparedValue(alternative, item.value) for alternative, item in ranking)
    return AnswerFacts(comparison.subject, compared=compared), list(dict.fromkeys(entries))


def _measure_matches(
    index: DiaryIndex, question: Question, criterion: Criterion, provider: AiProvider
) -> _Measurement | None:
    if criterion is Criterion.AMOUNT:
        return _measure_amount(index, question, provider)
    retrieval = retrieve_entries(index, question, provider)
    if retrieval.entries and retrieval.is_approximate:
        return None
    matches = select_answering_entries(index, question, retrieval.entries)
    if criterion is Criterion.COUNT:
        count = count_occasions(question, matches) if matches else 0
        return _Measurement(count, f"{count}回", matches)
    if not matches:
        return None
    entry, sign = (matches[0], -1) if criterion is Criterion.EARLIER else (matches[-1], 1)
    return _Measurement(sign * entry.local_date.toordinal(), entry.local_date, [entry])


def _measure_amount(
    index: DiaryIndex, question: Question, provider: AiProvider
) -> _Measurement | None:
    extreme = find_extreme_amount(index, question, provider)
    claim = build_claim(remove_superlative_terms(question))
    if extreme and extreme.amount in find_claimed_amounts(
        claim, extreme.dimension, extreme.entry.analysis
    ):
        return _Measurement(extreme.score, extreme.amount, [extreme.entry])
    return None
