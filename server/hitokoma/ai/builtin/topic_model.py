"""One logistic regression for each topic. training/train_tag_models.py writes the weights."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache, cached_property
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from hitokoma.ai.builtin.topic_features import TopicFeatures
from hitokoma.text_analysis.vectors import Vector

TOPIC_MODEL_PATH = Path(__file__).parent / "weights" / "topic_model.npz"
QUANTIZATION_STEP = np.float32(1 / 32)


@dataclass(frozen=True)
class TopicModel:
    topics: NDArray[np.str_]
    # The share of the training entries that have each topic.
    topic_frequencies: Vector
    # Month by topic: how many times likelier the topic is in that month than over the year.
    month_ratios: Vector
    feature_names: NDArray[np.str_]
    # Feature by topic, in units of QUANTIZATION_STEP.
    feature_weights: NDArray[np.int8]
    # Word vector dimension by topic.
    vector_weights: Vector
    biases: Vector

    @cached_property
    def topic_indexes(self) -> Mapping[str, int]:
        return index_names(self.topics.tolist())

    @cached_property
    def feature_indexes(self) -> Mapping[str, int]:
        return index_names(self.feature_names.tolist())

    def compute_logits(self, features: TopicFeatures) -> Vector:
        return self._compute_text_logits(features) + self._sum_weights(features.context_names)

    def compute_text_support(self, features: TopicFeatures) -> Vector:
        """Return by how much the text alone raises the log-odds of each topic over its prior."""
        return self._compute_text_logits(features) - compute_log_odds(self.topic_frequencies)

    def _compute_text_logits(self, features: TopicFeatures) -> Vector:
        vector_logits = np.einsum("i,ij->j", features.pool_word_vectors(), self.vector_weights)
        logits: Vector = self._sum_weights(features.text_names) + vector_logits + self.biases
        return logits

    def _sum_weights(self, feature_names: Sequence[str]) -> Vector:
        rows = select_indexes(self.feature_indexes, feature_names)
        total: Vector = self.feature_weights[rows].sum(axis=0, dtype=np.float32)
        return total * QUANTIZATION_STEP


@cache
def load_topic_model() -> TopicModel:
    with np.load(TOPIC_MODEL_PATH) as arrays:
        return TopicModel(**arrays)


def compute_sigmoid(logits: Vector) -> Vector:
    """The tanh form does not overflow for large negative logits."""
    probabilities: Vector = (1 + np.tanh(logits / 2)) / 2
    return probabilities


def compute_log_odds(probabilities: Vector) -> Vector:
    log_odds: Vector = np.log(probabilities / (1 - probabilities))
    return log_odds


def index_names(names: Sequence[str]) -> dict[str, int]:
    return {name: index for index, name in enumerate(names)}


def select_indexes(indexes: Mapping[str, int], names: Sequence[str]) -> list[int]:
    return [indexes[name] for name in names if name in indexes]
