"""Amounts in entries (42個, 4時間48分) and the questions that ask for them."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache

from hitokoma.text_analysis.grammar import compile_alternatives, load_grammar

_NUMBER = r"(?:\d[\d,.]*[万千]?|[一二三四五六七八九十百千万]+)"
_NUMERAL = re.compile(_NUMBER)
_NUMBER_WITH_UNIT = re.compile(r"(\d+(?:\.\d+)?)([万千]?)(\D*)")
_MULTIPLIERS = {"": 1, "千": 1000, "万": 10000}


@dataclass(frozen=True)
class Dimension:
    name: str
    amount_pattern: re.Pattern[str]
    question_pattern: re.Pattern[str]
    can_count_occasions: bool
    scales: Mapping[str, float]

    def find_amounts(self, text: str) -> list[str]:
        return [match[0] for match in self.amount_pattern.finditer(text)]

    def compute_magnitude(self, amount: str) -> float:
        """Return amount (1万2000円, 4時間48分) in the smallest unit. Kanji digits count as 0."""
        digits_and_units = amount.replace(",", "").replace("時間半", "時間30分")
        return sum(
            float(number) * _MULTIPLIERS[multiplier] * self.scales.get(unit, 1)
            for number, multiplier, unit in _NUMBER_WITH_UNIT.findall(digits_and_units)
        )


@dataclass(frozen=True)
class Superlative:
    """The adjective of 一番高かった. The first of dimensions that an entry states is meant."""

    text: str
    dimensions: tuple[Dimension, ...]
    selects_largest: bool


def find_stated_dimensions(text: str) -> list[Dimension]:
    if not _NUMERAL.search(text):
        return []
    return [dimension for dimension in _load_dimensions() if dimension.amount_pattern.search(text)]


def find_asked_dimension(question: str) -> Dimension | None:
    for dimension in _load_dimensions():
        if dimension.question_pattern.search(question):
            return dimension
    return None


def find_superlative(question: str) -> Superlative | None:
    grammar = load_grammar("quantities")
    stems = "|".join(grammar["degrees"])
    match = re.search(grammar["superlative"].replace("{stems}", stems), question)
    if match is None:
        return None
    text, stem = filter(None, match.groups())
    degree = grammar["degrees"][stem]
    if asked_dimension := find_asked_dimension(question):
        return Superlative(text, (asked_dimension,), degree["selects_largest"])
    dimensions_by_name = {dimension.name: dimension for dimension in _load_dimensions()}
    dimensions = tuple(dimensions_by_name[name] for name in degree["dimensions"].split())
    return Superlative(text, dimensions, degree["selects_largest"])


def list_units() -> list[str]:
    """Return every unit and counter, the longest first."""
    grammar = load_grammar("quantities")
    units = [unit for table in grammar["dimensions"].values() for unit in table["units"].split()]
    return sorted([*units, *grammar["counters"].split()], key=len, reverse=True)


@cache
def _load_dimensions() -> list[Dimension]:
    grammar = load_grammar("quantities")
    counter_tables = {counter: {"units": counter} for counter in grammar["counters"].split()}
    dimensions = []
    for name, table in (grammar["dimensions"] | counter_tables).items():
        units = f"(?:{'|'.join(table['units'].split())})"
        amount_patterns = filter(
            None, [table.get("amount"), f"{_NUMBER}{units}(?![目間表裏戦]|まで)"]
        )
        dimensions.append(
            Dimension(
                name=name,
                amount_pattern=compile_alternatives(amount_patterns),
                question_pattern=compile_alternatives([f"何{units}", *table.get("questions", [])]),
                can_count_occasions=name in grammar["occasion_counters"].split(),
                scales=table.get("scales", {}),
            )
        )
    return dimensions
