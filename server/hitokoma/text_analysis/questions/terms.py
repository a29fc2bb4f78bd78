"""The search terms of a question."""

from dataclasses import dataclass
from enum import Enum, StrEnum, auto

from hitokoma.text_analysis.concepts import Concept
from hitokoma.text_analysis.gazetteer import Place
from hitokoma.text_analysis.grammar import get_concept_group, is_in_concept_group


class TermKind(StrEnum):
    PERSON = "person"
    PLACE = "place"
    THING = "thing"
    PREDICATE = "predicate"


class Necessity(Enum):
    # An entry without the term does not match.
    REQUIRED = auto()
    # An entry without the term matches approximately, if the other terms single it out.
    EXPECTED = auto()
    # The term only chooses among entries that match the other terms.
    OPTIONAL = auto()
    # An entry with the term does not match: ラーメン以外.
    EXCLUDED = auto()


@dataclass(frozen=True, eq=False)
class Term:
    text: str
    kind: TermKind
    # An entry with any of these keys matches the term.
    keys: frozenset[str]
    necessity: Necessity = Necessity.REQUIRED
    # Keys of related words, used when no entry of the diary matches keys.
    related_keys: frozenset[str] = frozenset()
    # Folded spellings, for words that the tokenizer splits differently in an entry.
    spellings: tuple[str, ...] = ()
    reading: str = ""
    # The reading without voicing marks.
    pronunciation: str = ""
    # The words of a compound: an entry with all of them also matches.
    components: tuple["Term", ...] = ()
    # The words of a disjunction: an entry with any of them matches.
    alternatives: tuple["Term", ...] = ()
    concept: Concept | None = None
    place: Place | None = None
    is_noun: bool = False
    is_proper_noun: bool = False
    # The tokens of the term in the question, and the particle that follows them.
    token_range: range = range(0)
    particle: str = ""

    @property
    def is_broad(self) -> bool:
        """Whether the term names a whole field, such as 家事 or 仕事."""
        return self.concept is not None and self.concept.name in get_concept_group("fields")

    def list_concept_names(self) -> tuple[str, ...]:
        if self.place:
            return self.place.concept_names
        return (self.concept.name,) if self.concept else ()

    def is_in_concept_group(self, group_name: str) -> bool:
        return self.concept is not None and is_in_concept_group(self.concept, group_name)
