"""Keyed hashes that stand in for addresses, codes and store ids in the database."""

import json

from hitokoma.dependencies import get_config
from hitokoma.encryption import compute_lookup_hash


def hash_identifier(kind: str, *parts: str) -> bytes:
    """Return the hash of parts. Equal parts of a different kind have an unrelated hash."""
    return compute_lookup_hash(get_config().keys.lookup_key, json.dumps([kind, *parts]))
