"""Train the search's concept model on tag_corpus/ and overwrite its weight file."""

from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import asdict
from functools import cache
from typing import NamedTuple

import numpy as np

from hitokoma.ai.builtin.topic_model import compute_sigmoid
from hitokoma.search.concept_model import CONCEPT_MODEL_PATH, ConceptModel
from hitokoma.text_analysis.concepts import Concept, load_concepts
from hitokoma.text_analysis.entry_analysis import analyze_entry
from hitokoma.text_analysis.grammar import is_in_concept_group
from hitokoma.text_analysis.index_keys import KeyKind, get_concept_keys, select_keys
from hitokoma.text_analysis.tag_vocabulary import get_tag_set
from hitokoma.text_analysis.vectors import Vector
from training.corpus import CorpusLine, read_corpus_lines

# Only factual keys are of these kinds, so a wish or a cancellation adds no evidence.
FEATURE_KINDS = (
    KeyKind.WORD,
    KeyKind.CONCEPT,
    KeyKind.IMPLIED_CONCEPT,
    KeyKind.SUGGESTED_CONCEPT,
    KeyKind.HINTED_CONCEPT,
    KeyKind.ACTION,
    KeyKind.PLACE,
)
MAX_FEATURE_COUNT = 80
MIN_LABEL_COUNT = 3
L2_PENALTY = 0.3
BIAS_L2_PENALTY = 0.001
NEWTON_STEP_COUNT = 12


class KeyExample(NamedTuple):
    keys: list[str]
    concepts: list[Concept]


def main() -> None:
    examples = list(map(build_key_example, read_corpus_lines()))
    model = fit_concept_model(examples)
    np.savez_compressed(CONCEPT_MODEL_PATH, **asdict(model))
    print(f"Trained {len(model.concept_names)} concepts on {len(examples)} entries")


def build_key_example(line: CorpusLine) -> KeyExample:
    keys = analyze_entry(line.note, line.place_name).get_keys()
    return KeyExample(
        keys=sorted(key for kind in FEATURE_KINDS for key in select_keys(keys, kind)),
        concepts=list(filter(None, map(_index_concepts_by_word().get, line.label_text.split()))),
    )


def fit_concept_model(examples: Sequence[KeyExample]) -> ConceptModel:
    rows_by_key: defaultdict[str, list[int]] = defaultdict(list)
    rows_by_concept: defaultdict[str, set[int]] = defaultdict(set)
    for row, example in enumerate(examples):
        for key in example.keys:
            rows_by_key[key].append(row)
        for concept in example.concepts:
            for name in (concept.name, *concept.ancestor_names):
                rows_by_concept[name].add(row)

    names = _select_concept_names(examples)
    indexes_by_key: dict[str, int] = {}
    biases = np.zeros(len(names), np.float16)
    key_indexes = np.zeros((len(names), MAX_FEATURE_COUNT), np.uint16)
    weights = np.zeros(key_indexes.shape, np.float16)
    for index, name in enumerate(names):
        positive_rows = sorted(rows_by_concept[name])
        biases[index], weights_by_key = _fit_concept(name, positive_rows, examples, rows_by_key)
        for column, (key, weight) in enumerate(weights_by_key.items()):
            key_indexes[index, column] = indexes_by_key.setdefault(key, len(indexes_by_key))
            weights[index, column] = weight
    keys = np.array(list(indexes_by_key))
    return ConceptModel(np.array(names), biases, keys, key_indexes, weights)


def _select_concept_names(examples: Sequence[KeyExample]) -> list[str]:
    """Exclude people: who a note is about depends on the diary, not on its words."""
    label_counts = Counter(concept for example in examples for concept in example.concepts)
    return sorted(
        concept.name
        for concept, count in label_counts.items()
        if count >= MIN_LABEL_COUNT
        and concept.name not in get_tag_set("vague_tags")
        and not is_in_concept_group(concept, "people")
    )


def _fit_concept(
    name: str,
    positive_rows: list[int],
    examples: Sequence[KeyExample],
    rows_by_key: Mapping[str, list[int]],
) -> tuple[float, dict[str, float]]:
    """Return the bias and the weights for entries that have none of the concept's own keys."""
    own_keys = get_concept_keys([name])
    counts = Counter(key for row in positive_rows for key in examples[row].keys)
    keys = [key for key in counts if key not in own_keys and len(rows_by_key[key]) > 1]
    # The count times the smoothed precision favors keys that are both frequent and specific.
    keys.sort(key=lambda key: -(counts[key] ** 2) / (len(rows_by_key[key]) + 2))
    del keys[MAX_FEATURE_COUNT:]

    inputs = np.zeros((len(keys) + 2, len(examples)), np.float32)
    inputs[0] = 1
    inputs[1, [row for key in own_keys for row in rows_by_key.get(key, ())]] = 1
    for feature, key in zip(inputs[2:], keys, strict=True):
        feature[rows_by_key[key]] = 1
    labels = np.zeros(len(examples), np.float32)
    labels[positive_rows] = 1
    bias, _own_key_weight, *weights = _fit_logistic_regression(inputs, labels).tolist()
    return bias, dict(zip(keys, weights, strict=True))


def _fit_logistic_regression(inputs: Vector, labels: Vector) -> Vector:
    """Apply Newton's method. inputs is feature by example, and its first feature is the bias."""
    penalties = np.array([BIAS_L2_PENALTY, *[L2_PENALTY] * (len(inputs) - 1)], np.float32)
    # Negative examples without features are identical, so one weighted example replaces them.
    is_distinct = inputs[1:].any(axis=0) | (labels > 0)
    example_weights = is_distinct.astype(np.float32)
    example_weights[np.flatnonzero(~is_distinct)[:1]] = np.count_nonzero(~is_distinct)
    columns = np.flatnonzero(example_weights)
    inputs, labels, example_weights = inputs[:, columns], labels[columns], example_weights[columns]

    weights = np.zeros(len(inputs), np.float32)
    for _step in range(NEWTON_STEP_COUNT):
        probabilities = compute_sigmoid(weights @ inputs)
        gradient = inputs @ (example_weights * (probabilities - labels)) + penalties * weights
        variances = example_weights * probabilities * (1 - probabilities)
        weights -= np.linalg.solve((inputs * variances) @ inputs.T + np.diag(penalties), gradient)
    return weights


@cache
def _index_concepts_by_word() -> dict[str, Concept]:
    concepts = load_concepts().values()
    variants = {word.lower(): concept for concept in concepts for word in concept.variants}
    return variants | {concept.name.lower(): concept for concept in concepts}


if __name__ == "__main__":
    main()
