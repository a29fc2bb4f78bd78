"""Reader for the tag lists of grammar/tagging.toml."""

from collections.abc import Mapping
from datetime import datetime
from functools import cache

from hitokoma.text_analysis.grammar import load_grammar


@cache
def get_tag_set(list_name: str) -> frozenset[str]:
    return frozenset(load_grammar("tagging")[list_name].split())


def get_canonical_tag(tag: str) -> str:
    return _load_canonical_tags().get(tag.lower(), tag.lower())


def matches_period(tag: str, occurred_at: datetime) -> bool:
    """Return whether `occurred_at` is within the period of `tag`. Most tags have no period."""
    first_day, last_day = load_grammar("tagging")["periods"].get(tag, ([1, 1], [12, 31]))
    day = [occurred_at.month, occurred_at.day]
    if first_day <= last_day:
        return bool(first_day <= day <= last_day)
    return bool(day >= first_day or day <= last_day)


@cache
def _load_canonical_tags() -> Mapping[str, str]:
    synonyms = load_grammar("tagging")["synonyms"]
    return {synonym: tag for tag, words in synonyms.items() for synonym in words.split()}
