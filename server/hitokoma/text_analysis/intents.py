"""What a question asks for."""

from enum import StrEnum


class Intent(StrEnum):
    WHERE = "where"
    WHEN = "when"
    WHAT = "what"
    WHO = "who"
    COUNT = "count"
    QUANTITY = "quantity"
    MOST_FREQUENT = "most_frequent"
    YES_NO = "yes_no"
    SUMMARY = "summary"


class Occurrence(StrEnum):
    FIRST = "first"
    LAST = "last"
