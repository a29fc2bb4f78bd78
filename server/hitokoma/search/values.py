"""The people, things and places that an entry states in the role asked for."""

import re
from collections.abc import Iterable, Sequence

from hitokoma.search.claims import Claim
from hitokoma.search.confirmation import LOCATION_ROLES, select_people, select_themes
from hitokoma.text_analysis.compounds import PhraseKind
from hitokoma.text_analysis.entry_analysis import EntryAnalysis
from hitokoma.text_analysis.index_keys import (
    KeyKind,
    build_key,
    get_concept_group_keys,
    get_concept_keys,
    select_keys,
)
from hitokoma.text_analysis.normalization import fold_text
from hitokoma.text_analysis.propositions import NounPhrase, Proposition
from hitokoma.text_analysis.roles import Role

_TRAILING_SYMBOLS = re.compile(r"(?<=\w)[^\w」』)]+$")


def find_people(claim: Claim, propositions: Sequence[Proposition]) -> list[NounPhrase]:
    # Without a verb, the question asks for an identity, which no role holds: 主将は誰?
    if claim.asked_role is Role.AGENT and not (claim.has_predicate or claim.verb_keys):
        return []
    return [
        phrase
        for proposition in propositions
        for phrase in select_people(claim, proposition, claim.asked_role)
        if phrase.kind == PhraseKind.PERSON
        and all(term.concept or term.keys.isdisjoint(phrase.keys) for term, _ in claim.people)
    ]


def list_names(claim: Claim, analysis: EntryAnalysis) -> list[str]:
    """Return the names that the note gives the last noun of claim: むぎ for 猫."""
    names = (
        alias.name
        for alias in analysis.aliases
        for term in claim.terms[-1:]
        if build_key(KeyKind.CONCEPT, alias.concept_name) in term.keys
    )
    return list(dict.fromkeys(names))


def find_things(claim: Claim, propositions: Sequence[Proposition]) -> list[NounPhrase]:
    # Without a predicate, the question asks for an attribute, which no role holds: 品種は何?
    if not (claim.has_predicate or (claim.theme and claim.verb_keys)):
        return []
    return [
        phrase
        for proposition in propositions
        for phrase in select_themes(claim, proposition)
        if phrase.role == Role.THEME
        and _is_informative_thing(claim, phrase)
        and (claim.theme or _is_object(claim, proposition, phrase))
    ]


def _is_object(claim: Claim, proposition: Proposition, phrase: NounPhrase) -> bool:
    """Return whether the verb is stated, or phrase is a typical object other than a seasoning."""
    is_seasoning = not get_concept_group_keys("seasonings").isdisjoint(phrase.keys)
    return all(
        action.name in proposition.action_names
        or not (
            is_seasoning or get_concept_keys(action.object_concept_names).isdisjoint(phrase.keys)
        )
        for action in claim.actions
    )


def find_mentioned_things(claim: Claim, analysis: EntryAnalysis) -> list[NounPhrase]:
    """Return the note's instances of the category asked for, or else its dishes for 何を食べた."""
    keys = (
        claim.theme.keys
        if claim.theme
        else get_concept_keys(
            name
            for action in claim.actions
            if action.presumed_term_kinds
            for name in action.object_concept_names
        )
    )
    return [
        phrase
        for proposition in analysis.propositions
        for phrase in proposition.phrases
        if phrase.role != Role.MODIFIER
        and not keys.isdisjoint(phrase.keys)
        and _is_informative_thing(claim, phrase)
    ]


def list_places(claim: Claim, propositions: Sequence[Proposition], place_name: str) -> list[str]:
    """Return place_name, unless it is empty or the note puts the event elsewhere."""
    phrases = [
        phrase
        for proposition in propositions
        for phrase in proposition.select_phrases(*LOCATION_ROLES)
        if phrase.kind == PhraseKind.PLACE and phrase.text
    ]
    visited = [phrase for phrase in phrases if not select_keys(phrase.keys, KeyKind.MODALITY)]
    is_about_event = claim.has_predicate or claim.theme is not None
    # The に of 電車に傘を忘れた may mark the place asked for.
    has_other_place = len(visited) < len(phrases) or any(
        select_keys(phrase.keys, KeyKind.CONCEPT)
        for proposition in propositions
        for phrase in proposition.select_phrases(Role.OTHER)
    )
    if place_name and propositions and not (is_about_event and has_other_place):
        return [place_name]
    # Home answers where something happened, but not where the diarist went.
    home_keys = frozenset() if is_about_event else get_concept_group_keys("home")
    return list_distinct_texts(phrase for phrase in visited if home_keys.isdisjoint(phrase.keys))


def list_distinct_texts(phrases: Iterable[NounPhrase]) -> list[str]:
    return list(dict.fromkeys(_TRAILING_SYMBOLS.sub("", phrase.text) for phrase in phrases))


def _is_informative_thing(claim: Claim, phrase: NounPhrase) -> bool:
    """Return False for the question's own word, the name of a meal and the name of a pet."""
    keys = select_keys(phrase.keys, KeyKind.CONCEPT)
    is_meal = bool(keys) and get_concept_group_keys("meals").issuperset(keys)
    _modifier, _particle, head = phrase.text.rpartition("の")
    is_known = (
        any(fold_text(phrase.text) == fold_text(term.text) for term in claim.terms)
        or fold_text(head) in claim.alias_names
    )
    return phrase.kind == PhraseKind.THING and not (is_meal or is_known)
