"""Search terms, and the index keys that satisfy each kind of term."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from enum import Enum, StrEnum, auto
from functools import cache

from hitokoma.text_analysis.actions import Action
from hitokoma.text_analysis.concepts import Concept, load_concepts
from hitokoma.text_analysis.gazetteer import Place, load_places
from hitokoma.text_analysis.index_keys import KeyKind, build_key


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


@dataclass(frozen=True, eq=False)
class Term:
    text: str
    kind: TermKind
    # An entry with any of these keys matches the term.
    keys: frozenset[str]
    necessity: Necessity = Necessity.REQUIRED
    # Keys of related words, used when no entry of the diary matches keys.
    related_keys: frozenset[str] = frozenset()
    # The words of a compound: an entry with all of them also matches.
    components: tuple["Term", ...] = ()
    concept: Concept | None = None
    place: Place | None = None
    action: Action | None = None
    is_proper_noun: bool = False
    # The particle that follows the term in the question.
    particle: str = ""


def get_concept_keys(concept_names: Iterable[str]) -> frozenset[str]:
    """Return the keys of the named concepts, of their descendants and of the cues of both."""
    return _merge_concept_keys(tuple(concept_names))


def get_place_keys(place: Place) -> frozenset[str]:
    """Return the keys of place and of every place within it."""
    return _index_place_keys()[place.name]


@cache
def _merge_concept_keys(concept_names: tuple[str, ...]) -> frozenset[str]:
    keys_by_name = _index_concept_keys()
    return frozenset(key for name in concept_names for key in keys_by_name.get(name, ()))


@cache
def _index_concept_keys() -> dict[str, frozenset[str]]:
    return _index_descendant_keys(load_concepts(), [KeyKind.CONCEPT, KeyKind.IMPLIED_CONCEPT])


@cache
def _index_place_keys() -> dict[str, frozenset[str]]:
    return _index_descendant_keys(load_places(), [KeyKind.PLACE])


def _index_descendant_keys(
    nodes: Mapping[str, Concept | Place], kinds: Sequence[KeyKind]
) -> dict[str, frozenset[str]]:
    keys_by_name = defaultdict(list)
    for node in nodes.values():
        node_keys = [build_key(kind, node.name) for kind in kinds]
        for name in (node.name, *node.ancestor_names):
            keys_by_name[name].extend(node_keys)
    return {name: frozenset(keys) for name, keys in keys_by_name.items()}
