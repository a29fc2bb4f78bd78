"""Seeded minibatch Adagrad on the logistic loss, for the topic model and the tag ranker."""

from collections import Counter
from collections.abc import Iterator, Sequence

import numpy as np
from numpy.typing import NDArray

from hitokoma.ai.builtin.tag_candidates import CandidateFeatures
from hitokoma.ai.builtin.tag_ranker import TagRanker
from hitokoma.ai.builtin.topic_model import (
    QUANTIZATION_STEP,
    TopicModel,
    compute_log_odds,
    compute_sigmoid,
    index_names,
    select_indexes,
)
from hitokoma.text_analysis.vectors import Vector
from training.corpus import Example

SEED = 0
MIN_FEATURE_COUNT = 2
FEATURE_DROPOUT = 0.2
# The pooled word vector has unit length, so it would otherwise learn slower than binary features.
VECTOR_SCALE = 3
# A concept predicts the topic of the same name even if the corpus has few examples of it.
INITIAL_CONCEPT_WEIGHT = 3
TOPIC_LEARNING_RATE = 0.4
# Adagrad's initial sum of squared gradients. A large one keeps the weights of rare features small.
TOPIC_INITIAL_ACCUMULATOR = 20
TOPIC_EPOCH_COUNT = 6
MONTH_SMOOTHING = 0.5
HIDDEN_UNIT_COUNT = 32
RANKER_INITIAL_DEVIATION = 0.2
RANKER_LEARNING_RATE = 0.1
RANKER_EPOCH_COUNT = 12
BATCH_SIZE = 128


def fit_topic_model(examples: Sequence[Example], topics: Sequence[str]) -> TopicModel:
    random = np.random.default_rng(SEED)
    counts = Counter(name for example in examples for name in example.features.names)
    indexes = index_names(sorted(name for name in counts if counts[name] >= MIN_FEATURE_COUNT))
    binary_inputs = np.zeros((len(examples), len(indexes)), dtype=bool)
    for row, example in zip(binary_inputs, examples, strict=True):
        row[select_indexes(indexes, example.features.names)] = True
    vectors = np.array([example.features.pool_word_vectors() for example in examples])
    vector_inputs = (vectors - vectors.mean(axis=0)) * VECTOR_SCALE
    targets = np.array([[topic in item.labels for topic in topics] for item in examples])
    frequencies = (targets.sum(axis=0, dtype=np.float32) + 1) / (len(examples) + 2)
    biases = compute_log_odds(frequencies)

    weights = np.zeros((len(indexes) + vectors.shape[1], len(topics)), dtype=np.float32)
    for column, topic in enumerate(topics):
        weights[select_indexes(indexes, [f"concept:{topic}"]), column] = INITIAL_CONCEPT_WEIGHT
    accumulators = np.full_like(weights, TOPIC_INITIAL_ACCUMULATOR)
    for batch in _generate_batches(random, len(examples), TOPIC_EPOCH_COUNT):
        columns = np.flatnonzero(binary_inputs[batch].any(axis=0))
        kept_inputs = _apply_dropout(random, binary_inputs[batch][:, columns])
        inputs = np.hstack([kept_inputs, vector_inputs[batch]])
        rows = np.concatenate([columns, np.arange(len(indexes), len(weights))])
        gradient = inputs.T @ (compute_sigmoid(inputs @ weights[rows] + biases) - targets[batch])
        accumulators[rows] += gradient**2
        weights[rows] -= TOPIC_LEARNING_RATE * gradient / np.sqrt(accumulators[rows])

    feature_weights = np.round(weights[: len(indexes)] / QUANTIZATION_STEP)
    vector_weights = weights[len(indexes) :] * VECTOR_SCALE
    return TopicModel(
        topics=np.array(topics),
        topic_frequencies=frequencies,
        month_ratios=_compute_month_ratios(examples, targets, frequencies),
        feature_names=np.array(list(indexes)),
        feature_weights=feature_weights.clip(-128, 127).astype(np.int8),
        vector_weights=vector_weights,
        biases=biases - vectors.mean(axis=0) @ vector_weights,
    )


def fit_tag_ranker(candidates: Sequence[CandidateFeatures], labels: Sequence[bool]) -> TagRanker:
    random = np.random.default_rng(SEED)
    names = sorted({name for features in candidates for name in features})
    shapes = [(len(names), HIDDEN_UNIT_COUNT), (HIDDEN_UNIT_COUNT,), (HIDDEN_UNIT_COUNT,), (1,)]
    parameters = [
        RANKER_INITIAL_DEVIATION * random.standard_normal(shape, dtype=np.float32)
        for shape in shapes
    ]
    ranker = TagRanker(np.array(names), *parameters)
    inputs, targets = ranker.build_inputs(candidates), np.array(labels)
    accumulators = [np.ones_like(parameter) for parameter in parameters]
    for batch in _generate_batches(random, len(inputs), RANKER_EPOCH_COUNT):
        hidden, probabilities = ranker.compute_activations(inputs[batch])
        errors = probabilities - targets[batch]
        hidden_errors = np.outer(errors, ranker.output_weights) * (hidden > 0)
        gradients = (
            inputs[batch].T @ hidden_errors,
            hidden_errors.sum(axis=0),
            hidden.T @ errors,
            errors.sum(keepdims=True),
        )
        for parameter, accumulator, gradient in zip(
            parameters, accumulators, gradients, strict=True
        ):
            accumulator += gradient**2
            parameter -= RANKER_LEARNING_RATE * gradient / np.sqrt(accumulator)
    return ranker


def _compute_month_ratios(
    examples: Sequence[Example], targets: NDArray[np.bool], frequencies: Vector
) -> Vector:
    months = np.array([example.facts.occurred_at.month for example in examples])
    is_in_month = (np.arange(1, 13)[:, np.newaxis] == months).astype(np.float32)
    expected_counts = np.outer(is_in_month.sum(axis=1), frequencies)
    ratios: Vector = (is_in_month @ targets + MONTH_SMOOTHING) / (expected_counts + MONTH_SMOOTHING)
    return ratios


def _generate_batches(
    random: np.random.Generator, example_count: int, epoch_count: int
) -> Iterator[NDArray[np.int64]]:
    for _epoch in range(epoch_count):
        order = random.permutation(example_count)
        yield from np.split(order, range(BATCH_SIZE, example_count, BATCH_SIZE))


def _apply_dropout(random: np.random.Generator, inputs: NDArray[np.bool]) -> Vector:
    is_kept = inputs & (random.random(inputs.shape) >= FEATURE_DROPOUT)
    return is_kept.astype(np.float32) / np.float32(1 - FEATURE_DROPOUT)
