"""Finds the largest or smallest amount that a question's matches state: 一番高かった買い物."""

from dataclasses import dataclass, replace

from hitokoma.ai.provider import AiProvider
from hitokoma.search.amounts import find_asserted_amounts
from hitokoma.search.index import DiaryIndex, IndexedEntry
from hitokoma.search.retrieval import retrieve_entries
from hitokoma.text_analysis.index_keys import KeyKind, build_key
from hitokoma.text_analysis.normalization import normalize_text
from hitokoma.text_analysis.quantities import Dimension
from hitokoma.text_analysis.questions.parser import Question


@dataclass(frozen=True)
class RankedAmount:
    # The magnitude of amount, negated if the question asks for the smallest.
    score: float
    amount: str
    dimension: Dimension
    entry: IndexedEntry


def find_extreme_amount(
    index: DiaryIndex, question: Question, provider: AiProvider
) -> RankedAmount | None:
    """Return None if question has no superlative or none of its matches states an amount."""
    superlative = question.superlative
    if superlative is None:
        return None
    question = remove_superlative_terms(question)
    matches = retrieve_entries(index, question, provider).get_exact_entries()
    sign = 1 if superlative.selects_largest else -1
    for dimension in superlative.dimensions:
        amounts = [
            RankedAmount(sign * magnitude, amount, dimension, indexed)
            for indexed in matches
            & index.find_entries([build_key(KeyKind.DIMENSION, dimension.name)])
            for amount in dimension.find_amounts(normalize_text(indexed.entry.note))
            if (magnitude := dimension.compute_magnitude(amount))
        ]
        amounts.sort(key=lambda item: (item.score, item.entry.sort_key), reverse=True)
        for item in amounts:
            if item.amount in find_asserted_amounts(dimension, item.entry.analysis):
                return item
    return None


def remove_superlative_terms(question: Question) -> Question:
    adjective = question.superlative.text if question.superlative else ""
    terms = tuple(term for term in question.terms if not term.text or term.text not in adjective)
    return replace(question, terms=terms)
