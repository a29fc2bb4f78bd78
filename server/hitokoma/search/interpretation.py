"""Chooses between the literal interpretation of a question and two others: plan and highlights."""

from dataclasses import replace

from hitokoma.ai.provider import AiProvider
from hitokoma.search.index import DiaryIndex
from hitokoma.search.ranking import find_notable_entries
from hitokoma.search.retrieval import Retrieval, retrieve_entries
from hitokoma.text_analysis.index_keys import OUTING_KEY
from hitokoma.text_analysis.intents import Intent
from hitokoma.text_analysis.modality import Modality
from hitokoma.text_analysis.questions.parser import Question


def interpret_question(
    index: DiaryIndex, question: Question, provider: AiProvider
) -> tuple[Question, Retrieval]:
    """Return the interpretation of question that index can answer, and its entries."""
    if question.asks_about_plan:
        # A summary quotes the note, whose date and place name are not those of the planned event.
        modalities = frozenset([Modality.INTENDED])
        plan = replace(question, intent=Intent.SUMMARY, modalities=modalities, subject="予定")
        retrieval = retrieve_entries(index, plan, provider)
        if retrieval.entries and not retrieval.is_approximate:
            return plan, retrieval
    retrieval = retrieve_entries(index, question, provider)
    if retrieval.entries or not question.asks_for_highlights:
        return question, retrieval
    outings = index.find_entries_in_range(question.date_range) & index.find_entries([OUTING_KEY])
    highlights = Retrieval(outings & find_notable_entries(index), is_approximate=True)
    return replace(question, intent=Intent.SUMMARY, terms=()), highlights
