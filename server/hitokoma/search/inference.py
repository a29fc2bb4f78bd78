"""Concepts that an entry shows through its date, its place or what other entries have said."""

from functools import cache
from typing import Any

from hitokoma.search.index import DiaryIndex, IndexedEntry
from hitokoma.search.subjects import find_entries_by_name
from hitokoma.text_analysis.gazetteer import Place, load_places
from hitokoma.text_analysis.grammar import get_concept_group, load_grammar
from hitokoma.text_analysis.index_keys import get_concept_keys, get_place_keys
from hitokoma.text_analysis.questions.terms import Term, TermKind


def find_inferred_entries(index: DiaryIndex, term: Term) -> set[IndexedEntry]:
    if term.concept is None:
        return set()
    if term.concept.name in get_concept_group("travel"):
        return find_trip_entries(index)
    if term.concept.name in get_concept_group("business_trips"):
        return find_trip_entries(index) & index.find_entries(
            get_concept_keys(get_concept_group("work"))
        )
    if rule := load_grammar("calendar").get(term.concept.name):
        return _apply_calendar_rule(index, rule)
    is_role = term.kind is TermKind.PERSON or term.is_in_concept_group("pets")
    return find_entries_by_name(index, term) if is_role else set()


def find_trip_entries(index: DiaryIndex) -> set[IndexedEntry]:
    """Return the entries outside the home region, which is the one with the most entries."""
    entries_by_region = [index.find_entries(get_place_keys(region)) for region in _list_regions()]
    *away_entries, home_entries = sorted(entries_by_region, key=len)
    return set().union(*away_entries) - home_entries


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


@cache
def _list_regions() -> list[Place]:
    return [place for place in load_places().values() if len(place.ancestor_names) == 1]
