"""Finds entries that paraphrase a term which no entry states."""

from functools import cache

from hitokoma.ai.provider import AiProvider
from hitokoma.search.index import DiaryIndex, IndexedEntry
from hitokoma.text_analysis.concepts import load_concepts
from hitokoma.text_analysis.index_keys import KeyKind, build_key, get_key_value
from hitokoma.text_analysis.questions.terms import Term, TermKind
from hitokoma.text_analysis.vectors import find_similar_rows, find_vector_row

MIN_SIMILARITY = 0.68
# Other terms have already narrowed the candidates, so a chance resemblance is less likely.
MIN_SIMILARITY_IN_CONTEXT = 0.55
# Words this close to the most similar word match as well.
SIMILARITY_MARGIN = 0.03
MIN_NICKNAME_LENGTH = 2


def find_similar_entries(
    index: DiaryIndex,
    term: Term,
    candidates: set[IndexedEntry],
    provider: AiProvider,
    *,
    has_context: bool,
) -> set[IndexedEntry]:
    """Return the candidates with a related word, a nickname or the most similar word vector."""
    if related_entries := index.find_entries(term.related_keys) & candidates:
        return related_entries
    if term.kind is TermKind.PERSON:
        return index.find_entries(_find_nickname_keys(index, term)) & candidates
    if term.is_proper_noun or not term.text:
        return set()

    min_similarity = MIN_SIMILARITY_IN_CONTEXT if has_context else MIN_SIMILARITY
    matches: set[IndexedEntry] = set()
    for row, similarity in find_similar_rows(provider.embed_text(term.text), min_similarity):
        if similarity < min_similarity:
            break
        entries = index.find_entries([build_key(KeyKind.VECTOR_ROW, row)]) & candidates
        if entries and not _is_sibling(term, row):
            matches |= entries
            min_similarity = max(min_similarity, similarity - SIMILARITY_MARGIN)
    return matches


def _is_sibling(term: Term, row: int) -> bool:
    """Vectors rate 犬 and 猫 as alike, but the hierarchy knows that they are different things."""
    return term.concept is not None and row in _list_concept_rows()


@cache
def _list_concept_rows() -> frozenset[int | None]:
    return frozenset(
        find_vector_row(word)
        for concept in load_concepts().values()
        for word in (concept.name, *concept.variants)
    )


def _find_nickname_keys(index: DiaryIndex, term: Term) -> list[str]:
    """Return the diary's one name that shortens or extends the term's: ゆうちゃん for ゆうこ."""
    prefix = build_key(KeyKind.NAME, "")
    asked_keys = [key for key in term.keys if key.startswith(prefix)]
    keys = [
        key
        for key in index.find_keys(prefix)
        for asked_key in asked_keys
        if key == asked_key[:-1] or asked_key == key[:-1]
        if min(len(get_key_value(key)), len(get_key_value(asked_key))) >= MIN_NICKNAME_LENGTH
    ]
    return keys if len(keys) == 1 else []
