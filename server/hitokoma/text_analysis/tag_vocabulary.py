"""Reader for the tag lists of grammar/tagging.toml."""

from collections.abc import Mapping
from functools import cache

from hitokoma.text_analysis.grammar import load_grammar


@cache
def get_tag_set(list_name: str) -> frozenset[str]:
    return frozenset(load_grammar("tagging")[list_name].split())


def get_canonical_tag(tag: str) -> str:
    return _load_canonical_tags().get(tag.lower(), tag.lower())


@cache
def _load_canonical_tags() -> Mapping[str, str]:
    synonyms = load_grammar("tagging")["synonyms"]
    return {synonym: tag for tag, words in synonyms.items() for synonym in words.split()}
