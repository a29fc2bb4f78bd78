"""Finds entries that paraphrase a term which they do not state."""

import re

from hitokoma.ai.provider import AiProvider
from hitokoma.search.index import DiaryIndex, IndexedEntry
from hitokoma.search.variants import find_variant_keys
from hitokoma.text_analysis.index_keys import (
    KeyKind,
    build_key,
    get_concept_keys,
    get_key_value,
    select_keys,
)
from hitokoma.text_analysis.questions.terms import Term, TermKind
from hitokoma.text_analysis.vectors import find_similar_rows

MIN_SIMILARITY = 0.75
# Other terms have already narrowed the candidates, so a chance resemblance is less likely.
MIN_SIMILARITY_IN_CONTEXT = 0.55
# Words this close to the most similar word match as well.
SIMILARITY_MARGIN = 0.03
MIN_NICKNAME_LENGTH = 2
MIN_PRONUNCIATION_LENGTH = 4
_DISTINCTIVE_SPELLING = re.compile("[一-龥].|.[一-龥]|[a-z0-9]{3}")
_DISTINCTIVE_SPELLING_IN_CONTEXT = re.compile("[一-龥]|.{3}")


def find_related_entries(
    index: DiaryIndex, term: Term, candidates: set[IndexedEntry], *, is_narrow: bool
) -> set[IndexedEntry]:
    """Return the candidates with the strongest indirect evidence of term's concept."""
    concept_keys = select_keys(term.keys if term.concept else term.related_keys, KeyKind.CONCEPT)
    kinds = [KeyKind.SUGGESTED_CONCEPT, *([KeyKind.HINTED_CONCEPT] if is_narrow else [])]
    key_groups = [[build_key(kind, get_key_value(key)) for key in concept_keys] for kind in kinds]
    for keys in (term.related_keys, *key_groups):
        if entries := index.find_entries(keys) & candidates:
            return entries
    return set()


def find_similar_entries(
    index: DiaryIndex,
    term: Term,
    candidates: set[IndexedEntry],
    provider: AiProvider,
    *,
    has_context: bool,
) -> set[IndexedEntry]:
    """Return the candidates with a nickname, the spelling, the sound or a similar vector."""
    if term.kind is TermKind.PERSON:
        return index.find_entries(_find_nickname_keys(index, term)) & candidates
    if term.place or not term.text:
        return set()
    spelled_entries = (
        _match_spellings(term, candidates, has_context=has_context)
        or _match_pronunciation(term, candidates)
        or index.find_entries(find_variant_keys(index, term)) & candidates
    )
    if spelled_entries or term.is_proper_noun or (term.concept and not has_context):
        return spelled_entries
    min_similarity = (
        MIN_SIMILARITY_IN_CONTEXT if has_context and not term.concept else MIN_SIMILARITY
    )
    similar_rows = find_similar_rows(provider.embed_text(term.text), min_similarity)
    return _match_vector_rows(
        index, term, candidates - _find_sibling_entries(index, term), similar_rows
    )


def _find_sibling_entries(index: DiaryIndex, term: Term) -> set[IndexedEntry]:
    """Return the entries that name another kind of the term's parent: スノボ for スキー."""
    parent_names = term.concept.ancestor_names[:1] if term.concept else ()
    keys = set(select_keys(get_concept_keys(parent_names), KeyKind.CONCEPT))
    return index.find_entries(keys - {build_key(KeyKind.CONCEPT, name) for name in parent_names})


def _match_spellings(
    term: Term, candidates: set[IndexedEntry], *, has_context: bool
) -> set[IndexedEntry]:
    """A concept is exempt, because the hierarchy lists the longer words that are kinds of it."""
    pattern = _DISTINCTIVE_SPELLING_IN_CONTEXT if has_context else _DISTINCTIVE_SPELLING
    spellings = [] if term.concept else list(filter(pattern.search, term.spellings))
    return {entry for text in spellings for entry in candidates if text in entry.folded_text}


def _match_pronunciation(term: Term, candidates: set[IndexedEntry]) -> set[IndexedEntry]:
    """A word of two kanji is exempt, because it has many homophones."""
    if len(term.text) <= 2 or len(term.pronunciation) < MIN_PRONUNCIATION_LENGTH:
        return set()
    return {entry for entry in candidates if term.pronunciation in entry.pronunciation}


def _match_vector_rows(
    index: DiaryIndex,
    term: Term,
    candidates: set[IndexedEntry],
    similar_rows: list[tuple[int, float]],
) -> set[IndexedEntry]:
    """Vectors rate 犬 and 猫 as alike, so they never link two words that the hierarchy knows."""
    kinds = (
        [KeyKind.VECTOR_ROW] if term.concept else [KeyKind.VECTOR_ROW, KeyKind.CONCEPT_VECTOR_ROW]
    )
    matches: set[IndexedEntry] = set()
    min_similarity = 0.0
    for row, similarity in similar_rows:
        if similarity < min_similarity:
            break
        if entries := index.find_entries(build_key(kind, row) for kind in kinds) & candidates:
            matches |= entries
            min_similarity = max(min_similarity, similarity - SIMILARITY_MARGIN)
    return matches


def _find_nickname_keys(index: DiaryIndex, term: Term) -> list[str]:
    """Return the diary's one name that shortens or extends the term's: ゆうちゃん for ゆうこ."""
    keys = [
        key
        for asked_key in select_keys(term.keys, KeyKind.NAME)
        for key in index.find_keys(KeyKind.NAME)
        if key == asked_key[:-1] or asked_key == key[:-1]
        if len(get_key_value(min(key, asked_key))) >= MIN_NICKNAME_LENGTH
    ]
    return keys if len(keys) == 1 else []
