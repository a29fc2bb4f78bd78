"""Concepts that an entry shows through its date, its place or what other entries have said."""

from typing import Any

from hitokoma.search.index import DiaryIndex, IndexedEntry
from hitokoma.search.presence import select_adjacent_entries
from hitokoma.search.subjects import find_entries_by_name
from hitokoma.text_analysis.gazetteer import Place, load_places
from hitokoma.text_analysis.grammar import get_concept_group, load_grammar
from hitokoma.text_analysis.index_keys import (
    AWAY_KEY,
    LOCATED_KEY,
    OUTING_KEY,
    get_concept_group_keys,
    get_concept_keys,
    get_place_keys,
)
from hitokoma.text_analysis.questions.terms import Term, TermKind
from hitokoma.text_analysis.visits import list_prefectures_and_countries

# An area is part of daily life once it exceeds both a share of the home area's entries and a
# number of months.
MAX_TRIP_AREA_SHARE = 0.25
MAX_TRIP_AREA_MONTH_COUNT = 5
# In a younger diary, the area with the most entries may itself be a trip.
MIN_HOME_MONTH_COUNT = 3


def find_inferred_entries(index: DiaryIndex, term: Term) -> set[IndexedEntry]:
    if term.place and term.place.concept_names:
        return _find_entries_near_sight(index, term.place)
    if term.place:
        return _find_entries_of_same_trip(index, term.place)
    if term.concept is None:
        return set()
    if term.concept.name in get_concept_group("travel"):
        return find_trip_entries(index)
    if term.concept.name in get_concept_group("business_trips"):
        return find_trip_entries(index) & index.find_entries(get_concept_group_keys("work"))
    if rule := load_grammar("calendar").get(term.concept.name):
        return _apply_calendar_rule(index, rule)
    is_role = term.kind is TermKind.PERSON or term.is_in_concept_group("pets")
    return find_entries_by_name(index, term) if is_role else set()


def find_trip_entries(index: DiaryIndex) -> set[IndexedEntry]:
    """Return the entries in prefectures and countries where the diarist seldom is."""
    *other_areas, home_entries = sorted(
        (index.find_entries(get_place_keys(area)) for area in list_prefectures_and_countries()),
        key=len,
    )
    if _count_months(home_entries) < MIN_HOME_MONTH_COUNT:
        return set()
    max_entry_count = MAX_TRIP_AREA_SHARE * len(home_entries)
    trip_areas = [
        entries
        for entries in other_areas
        if len(entries) <= max_entry_count or _count_months(entries) <= MAX_TRIP_AREA_MONTH_COUNT
    ]
    return set().union(*trip_areas) - home_entries


def _count_months(entries: set[IndexedEntry]) -> int:
    """Count the distinct months of entries, up to one more than MAX_TRIP_AREA_MONTH_COUNT."""
    months = set()
    for entry in entries:
        months.add((entry.local_date.year, entry.local_date.month))
        if len(months) > MAX_TRIP_AREA_MONTH_COUNT:
            break
    return len(months)


def _find_entries_near_sight(index: DiaryIndex, sight: Place) -> set[IndexedEntry]:
    """Return the entries that name only the sight's ward, if most visits there are to the sight."""
    area = load_places()[sight.ancestor_names[0]]
    at_sight = index.find_entries(get_place_keys(sight))
    elsewhere = index.find_entries(get_place_keys(area)) - at_sight
    if len(elsewhere) >= len(at_sight):
        return set()
    return {item for item in elsewhere if (item.entry.place_name or "").endswith(area.name)}


def _find_entries_of_same_trip(index: DiaryIndex, area: Place) -> set[IndexedEntry]:
    """Return the entries at spots that the gazetteer lacks, within a day of a stay abroad."""
    if not area.is_within("海外"):
        return set()
    located = index.find_entries([LOCATED_KEY])
    return select_adjacent_entries(
        index.find_entries([AWAY_KEY]) & index.find_entries([OUTING_KEY]) - located,
        index.find_entries(get_place_keys(area)) & located,
    )


def _apply_calendar_rule(index: DiaryIndex, rule: dict[str, Any]) -> set[IndexedEntry]:
    """Return the entries that satisfy one rule of data/grammar/calendar.toml."""
    if "concepts" in rule:
        entries = index.find_entries(get_concept_keys(rule["concepts"].split()))
    else:
        entries = set(index.get_entries())
    entries -= index.find_entries(get_concept_keys(rule.get("unless", "").split()))
    if "hours" in rule:
        first_hour, last_hour = rule["hours"]
        return {item for item in entries if first_hour <= item.entry.occurred_at.hour <= last_hour}
    first_day, last_day = rule["days"]
    return {
        item
        for item in entries
        if first_day <= [item.local_date.month, item.local_date.day] <= last_day
        and rule.get("weekday") in (None, item.local_date.weekday())
    }
