"""Words of a note that are factual but do not state the diarist's own action."""

import re
from collections.abc import Iterator, Sequence
from functools import cache

from hitokoma.text_analysis.clauses import is_sentence_start
from hitokoma.text_analysis.grammar import compile_alternatives, is_in_concept_group, load_grammar
from hitokoma.text_analysis.parsed_text import ParsedText
from hitokoma.text_analysis.words import get_surface, get_token_range, is_verb, join_surfaces


def find_indirect_keys(note: ParsedText, token_keys: Sequence[Sequence[str]]) -> list[str]:
    """Return the keys of token_keys that occur only in indirect mentions."""
    text = join_surfaces(note.tokens)
    indexes = {*_find_other_subject_indexes(note, text), *_find_context_indexes(note, text)}
    for span in note.get_person_spans():
        if _compile_pattern("absent_person").match(text, span.end):
            indexes.update(get_token_range(span))
        else:
            indexes.difference_update(get_token_range(span))
    direct_keys = {
        key for index, keys in enumerate(token_keys) if index not in indexes for key in keys
    }
    return sorted({key for index in indexes for key in token_keys[index]} - direct_keys)


def _find_other_subject_indexes(note: ParsedText, text: str) -> Iterator[int]:
    """Yield the token indexes after a subject such as 息子が, up to its verb or the next topic."""
    tokens = note.tokens
    for span in note.get_person_spans():
        if not (subject := _compile_pattern("other_subject").match(text, span.end)):
            continue
        for index in range(span.token_end, len(tokens)):
            is_next_topic = (
                get_surface(tokens, index + 1) == "は" and tokens[index].end > subject.end()
            )
            if is_next_topic or is_sentence_start(tokens, index):
                break
            yield index
            if is_verb(tokens[index]):
                break


def _find_context_indexes(note: ParsedText, text: str) -> Iterator[int]:
    for group_name, pattern in _load_context_patterns().items():
        for mention in note.concepts:
            if pattern.match(text, mention.span.end) and is_in_concept_group(
                mention.concept, group_name
            ):
                yield from get_token_range(mention.span)


@cache
def _compile_pattern(name: str) -> re.Pattern[str]:
    return compile_alternatives(load_grammar("indirect_mentions")[name])


@cache
def _load_context_patterns() -> dict[str, re.Pattern[str]]:
    contexts = load_grammar("indirect_mentions")["contexts"]
    return {name: compile_alternatives(patterns) for name, patterns in contexts.items()}
