"""The prompts that a provider receives and the results that it returns.

PromptEntry is the only form in which an entry reaches a provider. It has no photo field.
"""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from hitokoma.text_analysis.dates import DateRange
from hitokoma.text_analysis.intents import Intent, Occurrence

MAX_AI_TAG_COUNT = 5


@dataclass(frozen=True, slots=True)
class PromptEntry:
    """The text of one entry. occurred_at is aware, in the entry's own UTC offset."""

    id: UUID
    note: str
    place_name: str | None
    occurred_at: datetime
    tags: tuple[str, ...]


@dataclass(frozen=True)
class TagPrompt:
    """A request to tag entry. existing_tags are the user's tags, most frequent first."""

    entry: PromptEntry
    existing_tags: tuple[str, ...]


@dataclass(frozen=True)
class TagResult:
    tags: tuple[str, ...]


@dataclass(frozen=True)
class Evidence:
    """What one entry says about the question.

    values are the places, people, things or amounts that were asked for, in the entry's own
    words. excerpt is the note from the sentence that matches the question best, and place is the
    place name as it reads in a sentence. topics are the note's main nouns, the most relevant first.
    """

    values: tuple[str, ...]
    excerpt: str
    place: str
    topics: tuple[str, ...]
    # The entry states what the question describes, with every word in the same role.
    is_confirmed: bool


@dataclass(frozen=True)
class ValueCount:
    value: str
    count: int


@dataclass(frozen=True)
class ComparedValue:
    alternative: str
    # A count with its counter word, an amount with its unit, or a date.
    value: str | date


@dataclass(frozen=True)
class AnswerFacts:
    """Results computed over all matches, including those beyond the prompt's entries."""

    # The question as a noun phrase that は can follow: 最後にラーメンを食べたの.
    subject: str = ""
    occurrence: Occurrence | None = None
    # The matches only paraphrase a word of the question, or lack it.
    is_approximate: bool = False
    # subject restates the question. Otherwise it refers only to the records: 猫の最後の記録.
    is_confirmed: bool = False
    match_count: int = 0
    # Further entries, which are neither counted nor cited, only suggest the action.
    has_weak_matches: bool = False
    # Several entries about one visit or trip are one occasion.
    occasion_count: int = 0
    # The counter word of the question, such as 回, 本 or 日.
    counter: str = ""
    first_date: date | None = None
    last_date: date | None = None
    # The days since the event, if the question asks for them.
    elapsed_day_count: int = 0
    most_frequent: tuple[ValueCount, ...] = ()
    # The two alternatives of a comparison, the one that answers it first.
    compared: tuple[ComparedValue, ...] = ()
    evidence: tuple[Evidence, ...] = ()


@dataclass(frozen=True)
class AnswerPrompt:
    """A question with its matching entries, best first. No entries means no match."""

    question: str
    intent: Intent
    today: date
    date_range: DateRange | None
    facts: AnswerFacts
    entries: tuple[PromptEntry, ...]


@dataclass(frozen=True)
class AnswerResult:
    answer: str
    cited_entry_ids: tuple[UUID, ...]
