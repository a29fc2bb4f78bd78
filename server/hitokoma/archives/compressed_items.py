import pickle
import zlib
from collections.abc import Iterable, Iterator
from itertools import islice
from typing import Generic, TypeVar

ITEMS_PER_BLOCK = 500

Item = TypeVar("Item")


class CompressedItems(Generic[Item]):
    """Holds items in a fraction of their memory, for any number of iterations."""

    def __init__(self, items: Iterable[Item]) -> None:
        self._blocks: list[bytes] = []
        iterator = iter(items)
        while block := list(islice(iterator, ITEMS_PER_BLOCK)):
            self._blocks.append(zlib.compress(pickle.dumps(block), zlib.Z_BEST_SPEED))

    def __iter__(self) -> Iterator[Item]:
        for block in self._blocks:
            yield from pickle.loads(zlib.decompress(block))
