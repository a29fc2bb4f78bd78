"""Finds the largest or smallest amount that a question's matches state: 一番高かった買い物."""

from dataclasses import dataclass, replace

from hitokoma.ai.provider import AiProvider
from hitokoma.search.index import DiaryIndex, IndexedEntry
from hitokoma.search.retrieval import retrieve_entries
from hitokoma.text_analysis.index_keys import KeyKind, build_key, select_keys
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
    terms = tuple(
        term for term in question.terms if not term.text or term.text not in superlative.text
    )
    matches = retrieve_entries(index, replace(question, terms=terms), provider).get_exact_entries()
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
        if extreme := next(filter(_is_factual, amounts), None):
            return extreme
    return None


def _is_factual(item: RankedAmount) -> bool:
    """Return whether the note states item.amount outside a wish, a plan or hearsay."""
    return any(
        item.amount in item.dimension.find_amounts(proposition.text)
        for proposition in item.entry.analysis.propositions
        if not select_keys(proposition.keys, KeyKind.MODALITY)
    )
