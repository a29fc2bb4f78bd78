"""Evidence from the nouns of a note that are topics but name no concept, place or person."""

from collections.abc import Container, Iterator, Sequence
from itertools import groupby

from hitokoma.ai.builtin.entry_facts import is_factual, is_quoted
from hitokoma.text_analysis.concepts import find_concept_mentions
from hitokoma.text_analysis.grammar import is_in_word_class
from hitokoma.text_analysis.parsed_text import ParsedText
from hitokoma.text_analysis.tag_vocabulary import get_canonical_tag, get_tag_set
from hitokoma.text_analysis.term_matcher import Span
from hitokoma.text_analysis.tokenizer import Token
from hitokoma.text_analysis.words import (
    create_span,
    get_token_range,
    is_adverbial_noun,
    is_nominal,
    is_numeral,
    is_verbal_noun,
)


def find_noun_evidence(note: ParsedText, topics: Container[str]) -> Iterator[tuple[str, str]]:
    """Yield each noun that is one of `topics`, with each kind of evidence.

    Other nouns are excluded because they include slang, insults and word fragments.
    """
    for compound in _find_compounds(note.tokens):
        parts = (create_span(note.tokens, index, index + 1) for index in get_token_range(compound))
        for span in dict.fromkeys((compound, *parts)):
            is_topic = get_canonical_tag(span.text) in topics
            is_excluded = _overlaps_mention(note, span) or _is_homograph(note, span)
            if is_topic and is_factual(note, span) and not is_excluded:
                yield from ((span.text, kind) for kind in _describe_noun(note, span, compound))


def _find_compounds(tokens: Sequence[Token]) -> Iterator[Span]:
    """Yield each run of one or more nouns, with its prefixes and suffixes."""
    for is_noun, run in groupby(range(len(tokens)), lambda index: _is_noun_part(tokens, index)):
        indexes = list(run)
        if is_noun and any(tokens[index].is_noun for index in indexes):
            yield create_span(tokens, indexes[0], indexes[-1] + 1)


def _is_noun_part(tokens: Sequence[Token], index: int) -> bool:
    """Amounts (3冊), times (今朝) and comments (最高) are no part of a tag."""
    token = tokens[index]
    return is_nominal(token) and not (
        any(map(is_numeral, tokens[max(index - 1, 0) : index + 1]))
        or is_adverbial_noun(token)
        or is_in_word_class(token, "function_words")
        or is_in_word_class(token, "comment_nouns")
        or token.surface in get_tag_set("vague_tags")
    )


def _overlaps_mention(note: ParsedText, span: Span) -> bool:
    mention_spans = [
        *(item.span for item in note.concepts if not item.is_implied),
        *(item.span for item in note.places),
        *(item.span for item in note.names),
    ]
    return any(other.start < span.end and span.start < other.end for other in mention_spans)


def _is_homograph(note: ParsedText, span: Span) -> bool:
    """Return whether `span` names a concept by itself but not in `note`: そば in 駅のそばで."""
    if any(item.span.contains(span) for item in note.concepts):
        return False
    mentions = find_concept_mentions(note.tokens[span.token_start : span.token_end])
    return any(not item.is_implied for item in mentions)


def _describe_noun(note: ParsedText, span: Span, compound: Span) -> list[str]:
    head = note.tokens[span.token_end - 1]
    conditions = {
        "noun": True,
        "noun:compound": span.text != head.surface,
        "noun:part": span != compound,
        "noun:first": span.start == 0,
        "noun:proper": head.is_proper_noun,
        "noun:verbal": is_verbal_noun(head),
        "noun:adjectival": "形状詞" in head.part_of_speech[2],
        "quotation": is_quoted(note, span),
    }
    return [kind for kind, is_met in conditions.items() if is_met]
