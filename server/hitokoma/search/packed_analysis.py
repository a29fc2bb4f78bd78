"""The compact form in which an analysis is stored and kept in memory."""

import zlib
from collections.abc import Sequence
from functools import lru_cache
from typing import NamedTuple

import orjson

from hitokoma.text_analysis.aliases import Alias
from hitokoma.text_analysis.entry_analysis import EntryAnalysis, decode_analysis, encode_analysis

# Compact JSON never contains it.
_SEPARATOR = b"\n"


class PackedAnalysis(NamedTuple):
    """What the index reads of every entry, and the whole analysis, which only answers read."""

    keys: Sequence[str]
    aliases: Sequence[Alias]
    folded_text: str
    pronunciation: str
    compressed_analysis: bytes


def pack_analysis(analysis: EntryAnalysis) -> PackedAnalysis:
    return PackedAnalysis(
        list(analysis.get_keys()),
        analysis.aliases,
        analysis.folded_text,
        analysis.pronunciation,
        zlib.compress(encode_analysis(analysis)),
    )


# An answer reads each entry's analysis several times in succession.
@lru_cache(maxsize=1)
def decompress_analysis(compressed_analysis: bytes) -> EntryAnalysis:
    return decode_analysis(zlib.decompress(compressed_analysis))


def encode_packed_analysis(packed: PackedAnalysis) -> bytes:
    return orjson.dumps(packed[:-1], default=list) + _SEPARATOR + packed.compressed_analysis


def decode_packed_analysis(data: bytes) -> PackedAnalysis:
    header, compressed_analysis = data.split(_SEPARATOR, maxsplit=1)
    keys, alias_fields, folded_text, pronunciation = orjson.loads(header)
    aliases = [Alias(*fields) for fields in alias_fields]
    return PackedAnalysis(keys, aliases, folded_text, pronunciation, compressed_analysis)
