"""Concept and place mentions of one text, with the overlaps between the two resolved."""

from collections.abc import Sequence
from dataclasses import dataclass

from hitokoma.text_analysis.concepts import (
    ConceptMention,
    create_concept_mentions,
    find_concept_mentions,
    load_concepts,
)
from hitokoma.text_analysis.gazetteer import PlaceMention, find_place_mentions
from hitokoma.text_analysis.tokenizer import Token


@dataclass(frozen=True, slots=True)
class Mentions:
    concepts: list[ConceptMention]
    places: list[PlaceMention]


def find_mentions(tokens: Sequence[Token]) -> Mentions:
    """Return the mentions in `tokens`, in text order.

    The longer term wins an overlap: 沖縄そば names no place and 桜島 names no flower. A sight is
    also a mention of its concepts: 海遊館 is a 水族館.
    """
    candidates = find_concept_mentions(tokens)
    places = [
        mention
        for mention in find_place_mentions(tokens)
        if not any(
            candidate.span != mention.span and candidate.span.contains(mention.span)
            for candidate in candidates
        )
    ]
    concepts = [
        candidate
        for candidate in candidates
        if not any(mention.span.contains(candidate.span) for mention in places)
    ]
    for mention in places:
        for name in mention.place.concept_names:
            concepts += create_concept_mentions(
                load_concepts()[name], mention.span, is_implied=False
            )
    return Mentions(sorted(concepts, key=lambda mention: mention.span.start), places)
