"""Splits a comparison (ラーメンとうどん、どっちが多い?) into one question for each alternative."""

import re
from dataclasses import dataclass
from datetime import date
from enum import StrEnum

from hitokoma.text_analysis.dates import find_date_phrase
from hitokoma.text_analysis.grammar import load_grammar
from hitokoma.text_analysis.people import tokenize_with_names


class Criterion(StrEnum):
    COUNT = "count"
    EARLIER = "earlier"
    LATER = "later"
    AMOUNT = "amount"


# The words that ask for one alternative's value, and the subject of the answer.
_WORDINGS = {
    Criterion.COUNT: ("何回", "記録が多いの"),
    Criterion.EARLIER: ("最初にいつ", "先に記録があるの"),
    Criterion.LATER: ("最後にいつ", "記録が新しいの"),
}


@dataclass(frozen=True)
class Comparison:
    criterion: Criterion
    subject: str
    questions_by_alternative: dict[str, str]


def parse_comparison(text: str, today: date) -> Comparison | None:
    """Return None unless text, which is in standard spelling, compares two alternatives."""
    grammar = load_grammar("questions")["comparison"]
    interrogative = re.search(grammar["interrogative"], text)
    if interrogative is None:
        return None
    context, alternatives = _split_alternatives(text[: interrogative.start()], today)
    predicate = text[interrogative.end() :]
    if len(set(alternatives) - {""}) != 2:
        return None
    stems = "|".join(load_grammar("quantities")["degrees"])
    if adjective := re.match(f"({stems})(い|かった)", predicate):
        questions = {name: f"{context} 一番{adjective[0]}{name}" for name in alternatives}
        return Comparison(Criterion.AMOUNT, f"{adjective[0]}の", questions)
    for criterion, (frame, subject) in _WORDINGS.items():
        remainder, match_count = re.subn(grammar[criterion], " ", predicate, count=1)
        if match_count:
            questions = {
                name: f"{context} {name} {frame}{remainder.strip()}" for name in alternatives
            }
            return Comparison(criterion, subject, questions)
    return None


def _split_alternatives(text: str, today: date) -> tuple[str, list[str]]:
    """Return the words that apply to both alternatives (今年, in 今年AとB) and the alternatives."""
    conjunctions = [token for token in tokenize_with_names(text) if token.surface == "と"]
    if len(conjunctions) != 1:
        return "", []
    first, second = text[: conjunctions[0].start], text[conjunctions[0].end :]
    context = ""
    if period := find_date_phrase(first, today):
        context, first = period.text, period.remaining_text
        if find_date_phrase(second, today):
            context, first = first, context
    return context, [re.sub("^[はの](?![ぁ-ん])|[、 ]", "", name) for name in (first, second)]
