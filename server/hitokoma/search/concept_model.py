"""Finds the entries that describe a concept without naming it: 落雁とお花 for 供養.

Each concept has a logistic regression over index keys, so the index stores no predictions.
training/train_concept_model.py writes the weights.
"""

import math
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from hitokoma.search.index import DiaryIndex, IndexedEntry
from hitokoma.text_analysis.questions.terms import Term

CONCEPT_MODEL_PATH = Path(__file__).parent / "weights" / "concept_model.npz"


@dataclass(frozen=True)
class ConceptModel:
    concept_names: NDArray[np.str_]
    biases: NDArray[np.float16]
    keys: NDArray[np.str_]
    # Concept by feature: an index into keys, and its weight. Unused columns have weight 0.
    key_indexes: NDArray[np.uint16]
    weights: NDArray[np.float16]


def find_predicted_entries(
    index: DiaryIndex, term: Term, min_probability: float
) -> set[IndexedEntry]:
    """Return the entries for which the probability of term.concept is at least min_probability."""
    if term.concept is None:
        return set()
    model = load_concept_model()
    rows = np.flatnonzero(model.concept_names == term.concept.name)
    if not rows.size:
        return set()
    row = rows[0]
    keys, weights = model.keys[model.key_indexes[row]].tolist(), model.weights[row].tolist()
    min_score = math.log(min_probability / (1 - min_probability)) - float(model.biases[row])
    return index.find_entries_by_score(zip(keys, weights, strict=True), min_score)


@cache
def load_concept_model() -> ConceptModel:
    with np.load(CONCEPT_MODEL_PATH) as arrays:
        return ConceptModel(**arrays)
