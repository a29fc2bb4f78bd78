"""A network with one hidden layer that combines the topic model with the lexical evidence."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cache
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from hitokoma.ai.builtin.entry_facts import EntryFacts
from hitokoma.ai.builtin.tag_candidates import CandidateFeatures, build_candidates
from hitokoma.ai.builtin.tag_evidence import NAMING_KINDS
from hitokoma.ai.builtin.topic_model import TOPIC_MODEL_PATH, compute_sigmoid, load_topic_model
from hitokoma.text_analysis.vectors import Vector

TAG_RANKER_PATH = TOPIC_MODEL_PATH.with_name("tag_ranker.npz")


class RankedTag(NamedTuple):
    tag: str
    probability: float
    # The note names the tag, in any spelling or as an emoji.
    is_named: bool
    # The tag has no lexical evidence.
    is_guess: bool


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


def rank_tags(facts: EntryFacts, existing_tags: Sequence[str]) -> list[RankedTag]:
    """Return each candidate tag with the probability that it suits the entry, the highest first."""
    candidates = build_candidates(facts, existing_tags, load_topic_model())
    ranker = load_tag_ranker()
    inputs = ranker.build_inputs(candidate.features for candidate in candidates)
    _hidden, probabilities = ranker.compute_activations(inputs)
    ranked_tags = (
        RankedTag(
            candidate.tag,
            probability,
            is_named=not NAMING_KINDS.isdisjoint(candidate.evidence_kinds),
            is_guess=not candidate.evidence_kinds,
        )
        for candidate, probability in zip(candidates, probabilities.tolist(), strict=True)
    )
    return sorted(ranked_tags, key=lambda item: -item.probability)


@cache
def load_tag_ranker() -> TagRanker:
    with np.load(TAG_RANKER_PATH) as arrays:
        return TagRanker(**arrays)
