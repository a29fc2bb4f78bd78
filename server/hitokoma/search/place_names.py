"""Place names as they read in a sentence."""

import re

from hitokoma.search.index import IndexedEntry
from hitokoma.text_analysis.normalization import normalize_text

# A rural district, or a prefecture before its city of the same name: 京都府京都市.
_REDUNDANT_AREA = re.compile(r"[^ ]+郡 |^(.{2,3})[府県] ?(?=\1市)")
_SPACE_IN_ADDRESS = re.compile("(?<=[都道府県市郡]) (?=[^ ]+[市区町村郡]( |$))")
_SPACE_AFTER_ADDRESS = re.compile("(?<=[都道府県市区町村]) ")


def format_place_name(indexed: IndexedEntry) -> str:
    """Return 鎌倉市の明月院 for 鎌倉市 明月院, and an empty string for no place name."""
    place_name = normalize_text(indexed.entry.place_name or "")
    address = _SPACE_IN_ADDRESS.sub("", _REDUNDANT_AREA.sub("", place_name))
    return _SPACE_AFTER_ADDRESS.sub("の", address, count=1)
