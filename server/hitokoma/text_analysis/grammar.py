"""Reader for the word lists and patterns in data/grammar."""

import re
import tomllib
from collections.abc import Iterable
from functools import cache
from typing import Any

from hitokoma.text_analysis.concepts import Concept
from hitokoma.text_analysis.hierarchy import DATA_DIRECTORY
from hitokoma.text_analysis.tokenizer import Token


@cache
def load_grammar(file_stem: str) -> dict[str, Any]:
    path = DATA_DIRECTORY / "grammar" / f"{file_stem}.toml"
    return tomllib.loads(path.read_text(encoding="utf-8"))


def compile_alternatives(patterns: Iterable[str]) -> re.Pattern[str]:
    return re.compile("|".join(f"(?:{pattern})" for pattern in patterns))


@cache
def get_word_class(class_name: str) -> frozenset[str]:
    """Return the words that word_classes.toml lists under class_name."""
    return frozenset(load_grammar("word_classes")[class_name].split())


def is_in_word_class(token: Token, class_name: str) -> bool:
    words = get_word_class(class_name)
    return token.dictionary_form in words or token.normalized_form in words


@cache
def get_concept_group(group_name: str) -> tuple[str, ...]:
    """Return the concept names that concept_groups.toml lists under group_name."""
    return tuple(load_grammar("concept_groups")[group_name].split())


def is_in_concept_group(concept: Concept, group_name: str) -> bool:
    return any(concept.is_kind_of(name) for name in get_concept_group(group_name))
