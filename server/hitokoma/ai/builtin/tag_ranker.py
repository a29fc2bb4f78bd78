"""A network with one hidden layer that combines the topic model with the lexical evidence."""

import math
from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from functools import cache, lru_cache

import numpy as np
from numpy.typing import NDArray

from hitokoma.ai.builtin.entry_facts import EntryFacts
from hitokoma.ai.builtin.tag_evidence import collect_evidence, drop_unrealized_topics
from hitokoma.ai.builtin.topic_features import MAIN_DIARY_TAG_COUNT, extract_topic_features
from hitokoma.ai.builtin.topic_model import (
    TOPIC_MODEL_PATH,
    TopicModel,
    compute_sigmoid,
    load_topic_model,
    select_indexes,
)
from hitokoma.text_analysis.vectors import Vector, embed_text

# The input of the ranker for one tag. An absent feature is 0.
CandidateFeatures = Mapping[str, float]

TAG_RANKER_PATH = TOPIC_MODEL_PATH.with_name("tag_ranker.npz")
TOPIC_CANDIDATE_COUNT = 15
# Below this ratio a topic is out of season: a shrine in June is not 初詣.
MIN_MONTH_RATIO = 0.25
JOURNEY_TOPICS = ("旅行", "出張", "遠征")
# Divisor that brings logarithms into the range of the binary features.
_LOG_SCALE = 4

_embed_tag = lru_cache(maxsize=2048)(embed_text)


@dataclass(frozen=True)
class TagRanker:
    feature_names: NDArray[np.str_]
    hidden_weights: Vector
    hidden_biases: Vector
    output_weights: Vector
    output_bias: Vector

    def build_inputs(self, candidates: Iterable[CandidateFeatures]) -> Vector:
        names = self.feature_names.tolist()
        rows = [[features.get(name, 0) for name in names] for features in candidates]
        return np.array(rows, dtype=np.float32).reshape(-1, len(names))

    def compute_activations(self, inputs: Vector) -> tuple[Vector, Vector]:
        """Return the hidden layer and the probability for each row of `inputs`."""
        hidden = np.maximum(inputs @ self.hidden_weights + self.hidden_biases, 0)
        return hidden, compute_sigmoid(hidden @ self.output_weights + self.output_bias)


def rank_tags(facts: EntryFacts, existing_tags: Sequence[str]) -> dict[str, float]:
    """Return the probability that each candidate tag suits the entry, the highest first."""
    candidates = build_candidates(facts, existing_tags, load_topic_model())
    ranker = load_tag_ranker()
    _hidden, probabilities = ranker.compute_activations(ranker.build_inputs(candidates.values()))
    pairs = zip(candidates, probabilities.tolist(), strict=True)
    return dict(sorted(pairs, key=lambda pair: -pair[1]))


def build_candidates(
    facts: EntryFacts, existing_tags: Sequence[str], model: TopicModel
) -> dict[str, CandidateFeatures]:
    """Return the features of the likeliest topics and of every tag with lexical evidence."""
    topic_features = extract_topic_features(facts, existing_tags)
    entry_vector = topic_features.pool_word_vectors()
    logits = model.compute_logits(topic_features)
    journey_logits = logits[select_indexes(model.topic_indexes, JOURNEY_TOPICS)]
    evidence = collect_evidence(facts, is_journey=any(journey_logits > 0))
    topics = _select_likeliest_topics(model, logits, facts.occurred_at.month)
    entry_features = {
        "best_topic_probability": float(compute_sigmoid(logits).max()),
        "log_evidence_count": math.log1p(len(evidence)) / _LOG_SCALE,
        "has_no_note": not facts.note.tokens,
    }
    return {
        tag: {
            **entry_features,
            **_describe_topic(tag, model, logits, facts.occurred_at.month),
            **{kind: math.sqrt(count) for kind, count in Counter(evidence.get(tag, ())).items()},
            "is_in_text": facts.contains_word(tag),
            "is_one_character": len(tag) == 1,
            "is_existing_tag": tag in existing_tags,
            "is_main_diary_tag": tag in existing_tags[:MAIN_DIARY_TAG_COUNT],
            "entry_similarity": float(entry_vector @ _embed_tag(tag)),
            "word_similarity": (topic_features.word_vectors @ _embed_tag(tag)).max(initial=0),
        }
        for tag in dict.fromkeys((*drop_unrealized_topics(facts, topics), *evidence))
    }


def _select_likeliest_topics(model: TopicModel, logits: Vector, month: int) -> list[str]:
    indexes = np.argsort(-logits)[:TOPIC_CANDIDATE_COUNT]
    is_in_season = model.month_ratios[month - 1, indexes] >= MIN_MONTH_RATIO
    return list(map(str, model.topics[indexes[is_in_season]]))


def _describe_topic(tag: str, model: TopicModel, logits: Vector, month: int) -> CandidateFeatures:
    index = model.topic_indexes.get(tag)
    if index is None:
        return {}
    return {
        "is_topic": True,
        "topic_logit": logits[index] / _LOG_SCALE,
        "topic_probability": float(compute_sigmoid(logits[index])),
        "log_topic_frequency": math.log(model.topic_frequencies[index]) / _LOG_SCALE,
        "log_month_ratio": math.log(model.month_ratios[month - 1, index]),
    }


@cache
def load_tag_ranker() -> TagRanker:
    with np.load(TAG_RANKER_PATH) as arrays:
        return TagRanker(**arrays)
