"""Concepts that an entry shows by its time or place instead of its words."""

from functools import cache

from hitokoma.search.index import DiaryIndex, IndexedEntry
from hitokoma.text_analysis.concepts import Concept
from hitokoma.text_analysis.gazetteer import Place, load_places
from hitokoma.text_analysis.grammar import get_concept_group, load_grammar
from hitokoma.text_analysis.index_keys import KeyKind, build_key
from hitokoma.text_analysis.questions.terms import get_concept_keys, get_place_keys


def find_inferred_entries(index: DiaryIndex, concept: Concept) -> set[IndexedEntry]:
    if concept.name in get_concept_group("travel"):
        return find_trip_entries(index)
    if concept.name in load_grammar("concept_groups")["meal_hours"]:
        return _find_meal_entries(index, concept)
    return set()


def find_trip_entries(index: DiaryIndex) -> set[IndexedEntry]:
    """Return the entries outside the home region, which is the one with entries on most days."""
    entries_by_region = [index.find_entries(get_place_keys(region)) for region in _list_regions()]
    home_entries = max(
        entries_by_region, key=lambda entries: len({entry.local_date for entry in entries})
    )
    return set().union(*entries_by_region) - home_entries


def _find_meal_entries(index: DiaryIndex, meal: Concept) -> set[IndexedEntry]:
    """Return the entries that mention food in the hours of meal and name no meal."""
    meal_hours = load_grammar("concept_groups")["meal_hours"]
    hours = range(*meal_hours[meal.name])
    food_entries = index.find_entries([build_key(KeyKind.ACTION, "eat")])
    unnamed_meals = food_entries - index.find_entries(get_concept_keys(meal_hours))
    return {indexed for indexed in unnamed_meals if indexed.entry.occurred_at.hour in hours}


@cache
def _list_regions() -> list[Place]:
    return [place for place in load_places().values() if len(place.ancestor_names) == 1]
