"""Amounts in entries (42個, 4時間48分) and the questions that ask for them."""

import re
from dataclasses import dataclass
from functools import cache

from hitokoma.text_analysis.grammar import compile_alternatives, load_grammar

_NUMBER = r"(?:\d[\d,.]*[万千]?|[一二三四五六七八九十百千万]+)"
_NUMERAL = re.compile(_NUMBER)


@dataclass(frozen=True)
class Dimension:
    name: str
    amount_pattern: re.Pattern[str]
    question_pattern: re.Pattern[str]
    can_count_occasions: bool

    def find_amounts(self, text: str) -> list[str]:
        return [match[0] for match in self.amount_pattern.finditer(text)]


def find_stated_dimensions(text: str) -> list[Dimension]:
    if not _NUMERAL.search(text):
        return []
    return [dimension for dimension in _load_dimensions() if dimension.amount_pattern.search(text)]


def find_asked_dimension(question: str) -> Dimension | None:
    for dimension in _load_dimensions():
        if dimension.question_pattern.search(question):
            return dimension
    return None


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
            )
        )
    return dimensions
