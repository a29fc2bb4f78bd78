"""Chooses between the literal interpretation of a question and plan, superlative or highlights."""

from dataclasses import replace
from datetime import date

from hitokoma.ai.provider import AiProvider
from hitokoma.search.index import DiaryIndex, IndexedEntry
from hitokoma.search.matching import find_unrealized_mentions
from hitokoma.search.plans import find_plans
from hitokoma.search.ranking import select_highlights
from hitokoma.search.retrieval import Retrieval, retrieve_entries
from hitokoma.search.superlatives import find_extreme_amount, remove_superlative_terms
from hitokoma.text_analysis.dates import DateRange
from hitokoma.text_analysis.intents import Intent
from hitokoma.text_analysis.normalization import fold_text
from hitokoma.text_analysis.questions.parser import PLAN_MODALITIES, Question
from hitokoma.text_analysis.questions.terms import TermKind


def interpret_question(
    index: DiaryIndex, question: Question, today: date, provider: AiProvider
) -> tuple[Question, Retrieval]:
    """Return the interpretation of question that index can answer, and its entries."""
    is_about_plan = question.modalities == PLAN_MODALITIES
    if is_about_plan or question.may_ask_about_plan:
        plan, retrieval = _interpret_as_plan(index, question, today, provider)
        if retrieval.entries or is_about_plan:
            return plan, retrieval
    if extreme := find_extreme_amount(index, question, provider):
        amount = replace(
            remove_superlative_terms(question),
            intent=Intent.QUANTITY,
            dimension=extreme.dimension,
            extreme_amount=extreme.amount,
        )
        return amount, Retrieval({extreme.entry}, is_approximate=False)
    retrieval = retrieve_entries(index, question, provider)
    if question.asks_for_highlights and not (question.terms and retrieval.entries):
        highlights = select_highlights(index, index.find_entries_in_range(question.date_range))
        guess = replace(
            question, intent=Intent.WHEN, terms=(), actions=(), subject="心に残っていそうな日"
        )
        return guess, Retrieval(highlights, is_approximate=False)
    if not retrieval.entries and _asks_date_without_tense(question):
        upcoming = replace(question, date_range=DateRange(today, date.max))
        plan, retrieval = _interpret_as_plan(index, upcoming, today, provider)
        return replace(plan, date_range=None), retrieval
    if not retrieval.entries and question.intent is Intent.SUMMARY:
        return question, Retrieval(_find_verbatim_mentions(index, question), is_approximate=True)
    return question, retrieval


def _find_verbatim_mentions(index: DiaryIndex, question: Question) -> set[IndexedEntry]:
    """Return the wishes and cancellations that contain question.subject verbatim."""
    subject = fold_text(question.subject)
    mentions = {
        indexed
        for term in question.terms
        for indexed in find_unrealized_mentions(index, question, term)
        if subject and subject in indexed.folded_text
    }
    return mentions & index.find_entries_in_range(question.date_range)


def _interpret_as_plan(
    index: DiaryIndex, question: Question, today: date, provider: AiProvider
) -> tuple[Question, Retrieval]:
    """A summary quotes the note, whose date and place name are not those of the planned event."""
    plan = replace(
        question, intent=Intent.SUMMARY, dimension=None, modalities=PLAN_MODALITIES, subject="予定"
    )
    return plan, Retrieval(find_plans(index, plan, today, provider), is_approximate=False)


def _asks_date_without_tense(question: Question) -> bool:
    """ライブいつ? has no verb, so the event may be in the future."""
    has_verb = question.actions or any(term.kind is TermKind.PREDICATE for term in question.terms)
    return question.intent is Intent.WHEN and not (
        has_verb or question.date_range or question.occurrence
    )
