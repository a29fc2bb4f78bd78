"""Concepts that follow from a combination of words: 38.5度 is a fever, クッキー焼いた is baking."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache

from hitokoma.text_analysis.concepts import load_concepts
from hitokoma.text_analysis.grammar import load_grammar
from hitokoma.text_analysis.index_keys import (
    KeyKind,
    build_concept_keys,
    build_key,
    get_concept_keys,
)


@dataclass(frozen=True)
class _Rule:
    """One rule of data/grammar/implications.toml, which describes the conditions."""

    implied_keys: tuple[str, ...]
    required_key_sets: tuple[frozenset[str], ...]
    pattern: re.Pattern[str] | None
    exception_pattern: re.Pattern[str] | None

    def applies_to(self, text: str, keys: set[str]) -> bool:
        return (
            not any(required_keys.isdisjoint(keys) for required_keys in self.required_key_sets)
            and (self.pattern is None or self.pattern.search(text) is not None)
            and not (self.exception_pattern and self.exception_pattern.search(text))
        )


def find_implied_keys(text: str, keys: Iterable[str] = ()) -> list[str]:
    """Return the keys that follow from an entry's factual text and its keys, rule by rule."""
    stated_keys = set(keys)
    known_keys = set(stated_keys)
    for rule in _load_rules():
        if rule.applies_to(text, known_keys):
            known_keys.update(rule.implied_keys)
    return sorted(known_keys - stated_keys)


@cache
def _load_rules() -> list[_Rule]:
    return [
        _create_rule(concept_name, conditions)
        for concept_name, rules in load_grammar("implications")["rules"].items()
        for conditions in rules
    ]


def _create_rule(concept_name: str, conditions: dict[str, str]) -> _Rule:
    key_sets = [
        get_concept_keys(names.split("|")) for names in conditions.get("concepts", "").split()
    ]
    if "action" in conditions:
        key_sets.append(frozenset([build_key(KeyKind.ACTION, conditions["action"])]))
    return _Rule(
        implied_keys=build_concept_keys(load_concepts()[concept_name], is_implied=True),
        required_key_sets=tuple(key_sets),
        pattern=_compile_pattern(conditions.get("text")),
        exception_pattern=_compile_pattern(conditions.get("unless")),
    )


def _compile_pattern(pattern: str | None) -> re.Pattern[str] | None:
    if pattern is None:
        return None
    for name, expansion in load_grammar("implications")["macros"].items():
        pattern = pattern.replace(f"{{{name}}}", expansion)
    return re.compile(pattern)
