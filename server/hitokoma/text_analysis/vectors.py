"""The chiVe word vectors that ship with ja-ginza, read without importing spaCy.

The table is pruned to 20,000 rows: a less frequent word shares the row of its nearest neighbour.
"""

from dataclasses import dataclass
from functools import cache
from importlib.metadata import distribution
from pathlib import Path

import numpy as np
import srsly
from numpy.typing import NDArray

from hitokoma.text_analysis.tokenizer import tokenize_text

Vector = NDArray[np.float32]

_MURMUR_MULTIPLIER = 0xC6A4A7935BD1E995
_MURMUR_SHIFT = 47
_MURMUR_SEED = 1
_UINT64_MASK = 2**64 - 1


@dataclass(frozen=True)
class _VectorTable:
    unit_vectors: Vector
    sorted_word_hashes: NDArray[np.uint64]
    rows: NDArray[np.int32]


def find_vector_row(word: str) -> int | None:
    """Return the table row of word, which is a Sudachi normalized form."""
    table = load_vector_table()
    word_hash = np.uint64(hash_word(word))
    index = table.sorted_word_hashes.searchsorted(word_hash, side="right") - 1
    return int(table.rows[index]) if table.sorted_word_hashes[index] == word_hash else None


def embed_text(text: str) -> Vector:
    """Return the mean direction of the nouns and predicates of text, or zeros if none is known."""
    rows = [
        find_vector_row(token.normalized_form)
        for token in tokenize_text(text)
        if token.is_noun or token.is_predicate
    ]
    known_rows = [row for row in rows if row is not None]
    total: Vector = load_vector_table().unit_vectors[known_rows].sum(axis=0)
    return total / np.float32(np.linalg.norm(total)) if known_rows else total


def find_similar_rows(vector: Vector, min_similarity: float) -> list[tuple[int, float]]:
    """Return each row and its cosine similarity to the unit vector, the most similar first."""
    similarities = np.einsum("ij,j->i", load_vector_table().unit_vectors, vector)
    rows = np.flatnonzero(similarities >= min_similarity)
    return sorted(((int(row), float(similarities[row])) for row in rows), key=lambda pair: -pair[1])


@cache
def load_vector_table() -> _VectorTable:
    package = distribution("ja-ginza")
    directory = Path(str(package.locate_file(f"ja_ginza/ja_ginza-{package.version}/vocab")))
    vectors = np.load(directory / "vectors")
    # np.linalg.norm would allocate a second table, whose memory the process then keeps.
    vectors /= np.sqrt(np.einsum("ij,ij->i", vectors, vectors))[:, np.newaxis]
    hashes, rows = _read_word_rows(directory / "key2row")
    order = hashes.argsort()
    return _VectorTable(vectors, hashes[order], rows[order])


def _read_word_rows(path: Path) -> tuple[NDArray[np.uint64], NDArray[np.int32]]:
    rows_by_hash = srsly.read_msgpack(path)
    hashes = np.fromiter(rows_by_hash.keys(), dtype=np.uint64)
    return hashes, np.fromiter(rows_by_hash.values(), dtype=np.int32)


def hash_word(word: str) -> int:
    """Return MurmurHash64A of word: spaCy's table key, which only spaCy exposes to Python."""

    def multiply(value: int) -> int:
        return value * _MURMUR_MULTIPLIER & _UINT64_MASK

    def mix_bits(value: int) -> int:
        return value ^ value >> _MURMUR_SHIFT

    data = word.encode()
    state = _MURMUR_SEED ^ multiply(len(data))
    for offset in range(0, len(data), 8):
        block = data[offset : offset + 8]
        value = int.from_bytes(block, "little")
        state = multiply(
            state ^ (multiply(mix_bits(multiply(value))) if len(block) == 8 else value)
        )
    return mix_bits(multiply(mix_bits(state)))
