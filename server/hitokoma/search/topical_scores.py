"""Scores entries by how many of their words are close in meaning to a text."""

from collections import defaultdict

from hitokoma.ai.provider import AiProvider
from hitokoma.search.index import DiaryIndex, IndexedEntry
from hitokoma.text_analysis.index_keys import KeyKind, build_key
from hitokoma.text_analysis.vectors import find_similar_rows

# One similar word is often a sibling (ピザ, パスタ). Several show that the topic is the same.
SCORED_WORD_COUNT = 3
UNRELATED_SIMILARITY = 0.3
SCORE_MARGIN = 0.03


def find_closest_entries(
    index: DiaryIndex,
    text: str,
    candidates: set[IndexedEntry],
    provider: AiProvider,
) -> set[IndexedEntry]:
    """Return the best of candidates by the mean similarity of their closest words to text."""
    similarities: defaultdict[IndexedEntry, list[float]] = defaultdict(list)
    for row, similarity in find_similar_rows(provider.embed_text(text), UNRELATED_SIMILARITY):
        keys = [build_key(KeyKind.VECTOR_ROW, row), build_key(KeyKind.CONCEPT_VECTOR_ROW, row)]
        for entry in index.find_entries(keys) & candidates:
            similarities[entry].append(similarity)
    padding = [UNRELATED_SIMILARITY] * SCORED_WORD_COUNT
    scores = {
        entry: sum((values + padding)[:SCORED_WORD_COUNT]) / SCORED_WORD_COUNT
        for entry, values in similarities.items()
    }
    threshold = max(scores.values(), default=0) - SCORE_MARGIN
    return {entry for entry, score in scores.items() if score >= threshold}
