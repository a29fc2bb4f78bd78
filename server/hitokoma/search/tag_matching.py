"""Finds the entries whose tags express a term, in the term's own word or in another."""

from functools import lru_cache

from hitokoma.search.index import DiaryIndex, IndexedEntry, build_tag_key
from hitokoma.text_analysis.concepts import Concept
from hitokoma.text_analysis.grammar import get_concept_group
from hitokoma.text_analysis.index_keys import KeyKind, get_concept_keys, get_key_value, select_keys
from hitokoma.text_analysis.questions.terms import Term
from hitokoma.text_analysis.tag_vocabulary import get_canonical_tag

# A species is the diarist's pet if it has this number and share of the entries that name a pet.
MIN_OWN_PET_ENTRY_COUNT = 2
MIN_OWN_PET_SHARE = 0.7


def find_tagged_entries(index: DiaryIndex, term: Term) -> set[IndexedEntry]:
    """Return the entries with a tag that is term.text, a synonym of it or a kind of it."""
    entries = index.find_entries([build_tag_key(term.text)])
    if term.concept is None:
        return entries
    entries |= index.find_entries(_build_concept_tag_keys(term.concept))
    if term.concept.name in get_concept_group("common_pets"):
        entries |= _find_own_pet_entries(index, term)
    return entries


@lru_cache(maxsize=64)
def _build_concept_tag_keys(concept: Concept) -> frozenset[str]:
    names = map(get_key_value, select_keys(get_concept_keys([concept.name]), KeyKind.CONCEPT))
    tags = [tag for name in names for tag in (name, get_canonical_tag(name))]
    return frozenset(map(build_tag_key, (*tags, *concept.variants)))


def _find_own_pet_entries(index: DiaryIndex, species: Term) -> set[IndexedEntry]:
    """The tagger guesses ペット but never a species, so the rest of the diary determines it."""
    general_names = get_concept_group("pets")
    pet_keys = get_concept_keys(general_names)
    other_keys = [key for key in pet_keys - species.keys if get_key_value(key) not in general_names]
    own_entries = index.find_entries(species.keys)
    other_entries = index.find_entries(other_keys) - own_entries
    min_count = max(MIN_OWN_PET_ENTRY_COUNT, MIN_OWN_PET_SHARE * len(own_entries | other_entries))
    if len(own_entries) < min_count:
        return set()
    return index.find_entries(map(build_tag_key, general_names)) - other_entries
