"""Chooses between the literal interpretation of a question and plan, superlative or highlights."""

from dataclasses import replace
from datetime import date

from hitokoma.ai.provider import AiProvider
from hitokoma.search.index import DiaryIndex
from hitokoma.search.plans import find_plans
from hitokoma.search.ranking import select_highlights
from hitokoma.search.retrieval import Retrieval, retrieve_entries
from hitokoma.search.superlatives import find_extreme_amount
from hitokoma.text_analysis.intents import Intent
from hitokoma.text_analysis.questions.parser import PLAN_MODALITIES, Question


def interpret_question(
    index: DiaryIndex, question: Question, today: date, provider: AiProvider
) -> tuple[Question, Retrieval]:
    """Return the interpretation of question that index can answer, and its entries."""
    is_about_plan = question.modalities == PLAN_MODALITIES
    if is_about_plan or question.may_ask_about_plan:
        # A summary quotes the note, whose date and place name are not those of the planned event.
        plan = replace(question, intent=Intent.SUMMARY, modalities=PLAN_MODALITIES, subject="予定")
        entries = find_plans(index, plan, today, provider)
        if entries or is_about_plan:
            return replace(plan, dimension=None), Retrieval(entries, is_approximate=False)
    if extreme := find_extreme_amount(index, question, provider):
        amount = replace(question, intent=Intent.QUANTITY, dimension=extreme.dimension)
        return amount, Retrieval({extreme.entry}, is_approximate=False)
    retrieval = retrieve_entries(index, question, provider)
    if not question.asks_for_highlights or (question.terms and retrieval.entries):
        return question, retrieval
    highlights = select_highlights(index, index.find_entries_in_range(question.date_range))
    guess = replace(question, intent=Intent.WHEN, terms=(), subject="特に心に残った日")
    return guess, Retrieval(highlights, is_approximate=True)
