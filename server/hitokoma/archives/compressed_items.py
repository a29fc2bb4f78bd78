import pickle
import zlib
from collections.abc import Iterable, Iterator
from itertools import chain, islice
from typing import Generic, TypeVar

BATCH_SIZE = 200

Item = TypeVar("Item")


class CompressedItems(Generic[Item]):
    """Holds items in a fraction of their memory, for any number of iterations."""

    def __init__(self, items: Iterable[Item] = ()) -> None:
        self._compressed_batches: list[bytes] = []
        iterator = iter(items)
        while batch := list(islice(iterator, BATCH_SIZE)):
            self.append_batch(batch)

    def append_batch(self, batch: list[Item]) -> None:
        self._compressed_batches.append(zlib.compress(pickle.dumps(batch), zlib.Z_BEST_SPEED))

    def iterate_batches(self) -> Iterator[list[Item]]:
        return (pickle.loads(zlib.decompress(batch)) for batch in self._compressed_batches)

    def __iter__(self) -> Iterator[Item]:
        return chain.from_iterable(self.iterate_batches())
