"""The input of the topic model."""

from collections.abc import Iterator, Sequence
from typing import NamedTuple

import numpy as np

from hitokoma.ai.builtin.entry_facts import EntryFacts, is_factual
from hitokoma.text_analysis.concepts import Concept
from hitokoma.text_analysis.grammar import load_grammar
from hitokoma.text_analysis.modality import Modality
from hitokoma.text_analysis.tag_vocabulary import get_tag_set
from hitokoma.text_analysis.vectors import Vector, find_vector_row, load_vector_table

MAIN_DIARY_TAG_COUNT = 10


class TopicFeatures(NamedTuple):
    # The binary features that the text sets, such as "concept:カフェ".
    text_names: list[str]
    # Those that the date and the diary set, such as "month:8".
    context_names: list[str]
    # One unit vector for each content word.
    word_vectors: Vector

    @property
    def names(self) -> list[str]:
        return [*self.text_names, *self.context_names]

    def pool_word_vectors(self) -> Vector:
        total: Vector = self.word_vectors.sum(axis=0)
        return total / np.float32(np.linalg.norm(total) or 1)


def extract_topic_features(facts: EntryFacts, existing_tags: Sequence[str]) -> TopicFeatures:
    """`existing_tags` are the diary's tags, the most used first."""
    text_names = {
        *_find_word_features(facts),
        *_find_concept_features(facts),
        *_find_place_features(facts),
    }
    context_names = [*_find_date_features(facts), *_find_diary_features(facts, existing_tags)]
    return TopicFeatures(sorted(text_names), context_names, _find_word_vectors(facts))


def _find_word_features(facts: EntryFacts) -> Iterator[str]:
    for token, modality in zip(facts.note.tokens, facts.note.modalities, strict=True):
        if modality is not Modality.FACTUAL:
            yield f"modality:{modality}"
        if token.part_of_speech[0] != "助詞":
            yield from (f"word:{word.normalized_form}" for word in (token, *token.parts))
    yield from (f"action:{mention.action.name}" for mention in facts.actions)
    if not facts.note.tokens:
        yield "note:empty"
    if facts.note.names:
        yield "note:name"


def _find_concept_features(facts: EntryFacts) -> Iterator[str]:
    for mention in facts.note.concepts:
        prefix = "concept" if is_factual(facts.note, mention.span) else "unrealized"
        yield from _describe_concept(prefix, mention.concept)
    for concept in (*facts.implied_concepts, *facts.suggested_concepts):
        yield from _describe_concept("concept", concept)
    for mention in facts.place_name.concepts:
        yield from _describe_concept("concept", mention.concept)
        yield from _describe_concept("venue", mention.concept)


def _describe_concept(prefix: str, concept: Concept) -> Iterator[str]:
    for name in (concept.name, *concept.ancestor_names, *concept.tags):
        yield f"{prefix}:{name}"


def _find_place_features(facts: EntryFacts) -> Iterator[str]:
    yield "place_name:present" if facts.place_name.tokens else "place_name:absent"
    for token in facts.place_name.tokens:
        yield from (f"place_word:{word.normalized_form}" for word in (token, *token.parts))
    for place in (*facts.note_places, *facts.entry_places):
        yield from (f"concept:{tag}" for tag in place.tags)


def _find_date_features(facts: EntryFacts) -> Iterator[str]:
    month, day = facts.occurred_at.month, facts.occurred_at.day
    yield f"month:{month}"
    yield f"season:{month % 12 // 3}"
    for name, rule in load_grammar("calendar").items():
        if "days" in rule and rule["days"][0] <= [month, day] <= rule["days"][1]:
            yield f"calendar:{name}"


def _find_diary_features(facts: EntryFacts, existing_tags: Sequence[str]) -> Iterator[str]:
    """A name is probably a child's in a diary about 育児, and a pet's in one about 猫."""
    for tag in existing_tags[:MAIN_DIARY_TAG_COUNT]:
        if tag in get_tag_set("life_areas"):
            yield f"diary:{tag}"
            if facts.note.names:
                yield f"diary_with_name:{tag}"


def _find_word_vectors(facts: EntryFacts) -> Vector:
    rows = (
        find_vector_row(token.normalized_form)
        for token in (*facts.note.tokens, *facts.place_name.tokens)
        if (token.is_noun or token.is_predicate)
        and token.part_of_speech[1] not in ("数詞", "非自立可能")
    )
    return load_vector_table().unit_vectors[[row for row in rows if row is not None]]
