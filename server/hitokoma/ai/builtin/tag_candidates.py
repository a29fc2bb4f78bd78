"""The tags that could suit an entry, each with the features that the ranker judges it by."""

import math
from collections import Counter
from collections.abc import Mapping, Sequence
from functools import lru_cache
from typing import NamedTuple

import numpy as np

from hitokoma.ai.builtin.entry_facts import EntryFacts, is_factual
from hitokoma.ai.builtin.tag_evidence import collect_evidence
from hitokoma.ai.builtin.topic_features import MAIN_DIARY_TAG_COUNT, extract_topic_features
from hitokoma.ai.builtin.topic_model import TopicModel, compute_sigmoid, select_indexes
from hitokoma.text_analysis.grammar import load_grammar
from hitokoma.text_analysis.tag_vocabulary import get_canonical_tag, get_tag_set
from hitokoma.text_analysis.vectors import Vector, embed_text

# The input of the ranker for one tag. An absent feature is 0.
CandidateFeatures = Mapping[str, float]

MAX_GUESS_COUNT = 10
# In log-odds. The date and the diary can strengthen a guess, but the text has to suggest it.
MIN_TEXT_SUPPORT = 3
# The name of a person or a place means little to the topic model, so the diary may explain it.
MIN_TEXT_SUPPORT_WITH_NAME = 0.5
# Below this ratio a topic is out of season: rain in November is not 梅雨.
MIN_MONTH_RATIO = 0.25
SEASON_TOPICS = ("春", "夏", "秋", "冬")
JOURNEY_TOPICS = ("旅行", "出張", "遠征")
# Divisor that brings logarithms into the range of the binary features.
_LOG_SCALE = 4
_TYPICAL_LOG_TEXT_LENGTH = 3

_embed_tag = lru_cache(maxsize=2048)(embed_text)


class Candidate(NamedTuple):
    tag: str
    # Empty for a guess, which only the topic model proposes.
    evidence_kinds: Sequence[str]
    features: CandidateFeatures


def build_candidates(
    facts: EntryFacts, existing_tags: Sequence[str], model: TopicModel
) -> list[Candidate]:
    """Return the likeliest categories and every tag with lexical evidence.

    `existing_tags` are the diary's tags, the most used first.
    """
    topic_features = extract_topic_features(facts, existing_tags)
    entry_vector = topic_features.pool_word_vectors()
    logits = model.compute_logits(topic_features)
    text_support = model.compute_text_support(topic_features)
    journey_logits = logits[select_indexes(model.topic_indexes, JOURNEY_TOPICS)]
    evidence = collect_evidence(facts, model.topic_indexes, is_journey=any(journey_logits > 0))
    guesses = _drop_unrealized_tags(facts, _guess_categories(facts, model, logits, text_support))
    entry_features = {
        "best_topic_probability": float(compute_sigmoid(logits).max()),
        "log_evidence_count": math.log1p(len(evidence)) / _LOG_SCALE,
        "log_text_length": math.log1p(len(facts.folded_text)) - _TYPICAL_LOG_TEXT_LENGTH,
        "has_no_note": not facts.note.tokens,
        "has_name": bool(facts.note.names),
    }

    def build_candidate(tag: str) -> Candidate:
        kinds = evidence.get(tag, [])
        features = {
            **entry_features,
            **_describe_topic(tag, model, logits, text_support, facts.occurred_at.month),
            **{kind: math.sqrt(count) for kind, count in Counter(kinds).items()},
            "is_guess": not kinds,
            "is_in_text": facts.contains_word(tag),
            "text_share": facts.contains_word(tag) * len(tag) / (len(facts.folded_text) + 1),
            "is_one_character": len(tag) == 1,
            "is_life_area": tag in get_tag_set("life_areas"),
            "is_existing_tag": tag in existing_tags,
            "is_main_diary_tag": tag in existing_tags[:MAIN_DIARY_TAG_COUNT],
            "entry_similarity": float(entry_vector @ _embed_tag(tag)),
            "word_similarity": (topic_features.word_vectors @ _embed_tag(tag)).max(initial=0),
        }
        return Candidate(tag, kinds, features)

    tags = dict.fromkeys((*guesses, *evidence))
    return [build_candidate(tag) for tag in tags if tag not in get_tag_set("vague_tags")]


def _guess_categories(
    facts: EntryFacts, model: TopicModel, logits: Vector, text_support: Vector
) -> list[str]:
    """Return the likeliest categories that the text suggests, with at most one season."""
    support = dict(zip(model.topic_indexes, text_support.tolist(), strict=True))
    *weaker_seasons, _best_season = sorted(SEASON_TOPICS, key=lambda topic: support[topic])
    categories = {
        category
        for category in get_tag_set("categories").difference(weaker_seasons)
        if support[category] >= _get_min_text_support(category, facts)
    }
    indexes = np.flatnonzero(model.month_ratios[facts.occurred_at.month - 1] >= MIN_MONTH_RATIO)
    topics: list[str] = model.topics[indexes[np.argsort(-logits[indexes])]].tolist()
    return [topic for topic in topics if topic in categories][:MAX_GUESS_COUNT]


def _get_min_text_support(category: str, facts: EntryFacts) -> float:
    """A name never lowers the minimum for a calendar tag, which the date alone makes likely."""
    has_name = facts.note.names or facts.place_name.tokens
    is_calendar_tag = category in load_grammar("tagging")["periods"]
    return MIN_TEXT_SUPPORT_WITH_NAME if has_name and not is_calendar_tag else MIN_TEXT_SUPPORT


def _drop_unrealized_tags(facts: EntryFacts, tags: Sequence[str]) -> list[str]:
    """Drop the `tags` that would present a wish, a plan or a cancelled event as an event."""
    unrealized_tags = _find_unrealized_tags(facts)
    has_event = facts.mentions or facts.place_name.tokens or not unrealized_tags
    return [
        tag
        for tag in tags
        if tag in get_tag_set("life_areas") or (has_event and tag not in unrealized_tags)
    ]


def _find_unrealized_tags(facts: EntryFacts) -> set[str]:
    note = facts.note
    concepts = [item.concept for item in note.concepts if not is_factual(note, item.span)]
    places = [item.place for item in note.places if not is_factual(note, item.span)]
    tags = {
        *(tag for concept in concepts for tag in (concept.name, *concept.tags)),
        *(tag for place in places for tag in (place.short_name, *place.tags)),
    }
    return set(map(get_canonical_tag, tags))


def _describe_topic(
    tag: str, model: TopicModel, logits: Vector, text_support: Vector, month: int
) -> CandidateFeatures:
    index = model.topic_indexes.get(tag)
    if index is None:
        return {}
    return {
        "is_topic": True,
        "topic_logit": logits[index] / _LOG_SCALE,
        "text_support": text_support[index] / _LOG_SCALE,
        "topic_probability": float(compute_sigmoid(logits[index])),
        "log_topic_frequency": math.log(model.topic_frequencies[index]) / _LOG_SCALE,
        "log_month_ratio": math.log(model.month_ratios[month - 1, index]),
    }
