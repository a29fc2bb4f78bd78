"""The people, things, places and amounts that an entry states in the role asked for."""

import re
from collections.abc import Iterable, Sequence

from hitokoma.search.claims import Claim, list_stated_terms
from hitokoma.search.confirmation import LOCATION_ROLES, select_people, select_themes
from hitokoma.text_analysis.compounds import PhraseKind
from hitokoma.text_analysis.entry_analysis import EntryAnalysis
from hitokoma.text_analysis.index_keys import (
    KeyKind,
    get_concept_group_keys,
    get_concept_keys,
    select_keys,
)
from hitokoma.text_analysis.normalization import fold_text
from hitokoma.text_analysis.propositions import NounPhrase, Proposition
from hitokoma.text_analysis.questions.parser import Question
from hitokoma.text_analysis.questions.terms import Term
from hitokoma.text_analysis.roles import Role

_TRAILING_SYMBOLS = re.compile(r"(?<=\w)[^\w」』)]+$")


def find_people(claim: Claim, propositions: Sequence[Proposition]) -> list[NounPhrase]:
    return [
        phrase
        for proposition in propositions
        for phrase in select_people(proposition, claim.asked_role)
        if phrase.kind == PhraseKind.PERSON
        and all(term.concept or term.keys.isdisjoint(phrase.keys) for term, _ in claim.people)
    ]


def find_things(claim: Claim, propositions: Sequence[Proposition]) -> list[NounPhrase]:
    """Without a predicate, the question asks for an attribute, which no role holds: 品種は何?"""
    if not (claim.has_predicate or (claim.theme and claim.verb_keys)):
        return []
    return [
        phrase
        for proposition in propositions
        for phrase in select_themes(claim, proposition)
        if phrase.role == Role.THEME
        and _is_new_thing(claim, phrase)
        and (claim.theme or _is_object(claim, proposition, phrase))
    ]


def _is_object(claim: Claim, proposition: Proposition, phrase: NounPhrase) -> bool:
    """Without the verb, neither 忘年会 nor the ラー油 of 餃子にラー油 is what was consumed."""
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
        and _is_new_thing(claim, phrase)
    ]


def find_places(claim: Claim, propositions: Sequence[Proposition]) -> list[NounPhrase]:
    """Home answers where something happened, but not where the diarist went."""
    is_about_event = claim.has_predicate or claim.theme
    home_keys = frozenset() if is_about_event else get_concept_group_keys("home")
    return [
        phrase
        for proposition in propositions
        for phrase in proposition.select_phrases(*LOCATION_ROLES)
        if phrase.kind == PhraseKind.PLACE
        and phrase.text
        and home_keys.isdisjoint(phrase.keys)
        and not select_keys(phrase.keys, KeyKind.MODALITY)
    ]


def find_amounts(question: Question, analysis: EntryAnalysis) -> list[str]:
    """Return the note's only amount of the dimension, if it stands with the words of question."""
    amounts: list[str] = []
    context_keys: list[str] = []
    is_attached = False
    for proposition in analysis.propositions:
        # An amount that stands alone continues the previous proposition: 靴を購入。4,290円。
        context_keys = [*proposition.keys, *([] if proposition.phrases else context_keys)]
        if question.dimension and (found := question.dimension.find_amounts(proposition.text)):
            amounts += found
            is_attached = _is_about_terms(
                proposition, [*context_keys, *analysis.place_keys], list_stated_terms(question)
            )
    return amounts if is_attached and len(amounts) == 1 else []


def _is_about_terms(proposition: Proposition, keys: Sequence[str], terms: Sequence[Term]) -> bool:
    named_keys = set(keys).difference(select_keys(keys, KeyKind.IMPLIED_CONCEPT))
    has_other_agent = bool(proposition.agent_keys) and all(
        term.keys.isdisjoint(proposition.agent_keys) for term in terms
    )
    return (
        proposition.is_asserted
        and not has_other_agent
        and len(proposition.select_phrases(Role.THEME)) <= 1
        and not any(term.keys.isdisjoint(named_keys) for term in terms)
    )


def list_distinct_texts(phrases: Iterable[NounPhrase]) -> list[str]:
    return list(dict.fromkeys(_TRAILING_SYMBOLS.sub("", phrase.text) for phrase in phrases))


def _is_new_thing(claim: Claim, phrase: NounPhrase) -> bool:
    """The question's own word, or the name of a meal, tells the user nothing."""
    keys = select_keys(phrase.keys, KeyKind.CONCEPT)
    is_meal = bool(keys) and get_concept_group_keys("meals").issuperset(keys)
    _modifier, _particle, head = phrase.text.rpartition("の")
    is_known = fold_text(phrase.text) in claim.term_texts or fold_text(head) in claim.alias_names
    return phrase.kind == PhraseKind.THING and not (is_meal or is_known)
