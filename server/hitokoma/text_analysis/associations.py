"""Concepts that the typical words of an entry suggest: あさり and 熊手 suggest 潮干狩り."""

from collections import defaultdict
from functools import cache

from hitokoma.text_analysis.grammar import load_grammar
from hitokoma.text_analysis.index_keys import KeyKind, build_key

MAX_WORD_LENGTH = 8
# A word of one character also occurs inside unrelated words, so it is weaker evidence.
SINGLE_CHARACTER_WEIGHT = 0.6
_MIN_SCORES = {
    KeyKind.IMPLIED_CONCEPT: 2.6,
    KeyKind.SUGGESTED_CONCEPT: 1.6,
    KeyKind.HINTED_CONCEPT: 1,
}


def find_associated_keys(text: str) -> list[str]:
    """Return one key for each concept with typical words in text, of a kind by their number."""
    words_by_concept = defaultdict(list)
    for word in _find_listed_words(text.lower()):
        for concept_name in _index_concept_names()[word]:
            words_by_concept[concept_name].append(word)
    keys = []
    for concept_name, words in sorted(words_by_concept.items()):
        score = sum(
            1 if len(word) > 1 else SINGLE_CHARACTER_WEIGHT
            for word in words
            if not any(word in other and word != other for other in words)
        )
        kinds = [kind for kind, min_score in _MIN_SCORES.items() if score >= min_score]
        keys += [build_key(kind, concept_name) for kind in kinds[:1]]
    return keys


def _find_listed_words(text: str) -> set[str]:
    substrings = {
        text[start : start + length]
        for start in range(len(text))
        for length in range(1, MAX_WORD_LENGTH + 1)
    }
    return substrings & _index_concept_names().keys()


@cache
def _index_concept_names() -> dict[str, list[str]]:
    concept_names = defaultdict(list)
    for concept_name, words in load_grammar("associations").items():
        for word in words.split():
            concept_names[word].append(concept_name)
    return dict(concept_names)
