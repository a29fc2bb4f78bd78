"""The nouns by which a summary refers to an entry that it does not quote."""

from hitokoma.search.confirmation import LOCATION_ROLES
from hitokoma.search.index import IndexedEntry
from hitokoma.search.values import (
    list_distinct_texts,
)
from hitokoma.text_analysis.index_keys import (
    KeyKind,
    get_concept_group_keys,
    select_keys,
)
from hitokoma.text_analysis.roles import Role


def list_topics(indexed: IndexedEntry) -> list[str]:
    """Return the known things of the diarist's own events, notable ones first."""
    home_keys = get_concept_group_keys("home")
    phrases = [
        phrase
        for proposition in indexed.analysis.propositions
        if proposition.is_asserted and not proposition.agent_keys
        for phrase in proposition.select_phrases(Role.THEME, *LOCATION_ROLES)
        if select_keys(phrase.keys, KeyKind.CONCEPT)
        and home_keys.isdisjoint(phrase.keys)
        and phrase.text not in (indexed.entry.place_name or "")
    ]
    incidental_keys = get_concept_group_keys("incidental")
    phrases = [phrase for phrase in phrases if incidental_keys.isdisjoint(phrase.keys)] or phrases
    notable_keys = get_concept_group_keys("notable")
    return list_distinct_texts(sorted(phrases, key=lambda item: notable_keys.isdisjoint(item.keys)))
