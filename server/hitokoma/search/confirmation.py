"""Finds the propositions of an entry that state a claim, with every word in the same role."""

from collections.abc import Iterable, Sequence

from hitokoma.search.claims import GENERIC_ACTIONS, Claim
from hitokoma.text_analysis.actions import Action
from hitokoma.text_analysis.compounds import PhraseKind
from hitokoma.text_analysis.entry_analysis import EntryAnalysis
from hitokoma.text_analysis.index_keys import (
    KeyKind,
    build_key,
    get_concept_group_keys,
    get_word_class_keys,
    select_keys,
)
from hitokoma.text_analysis.predicates import VISITOR_ACTIONS
from hitokoma.text_analysis.propositions import NounPhrase, Proposition
from hitokoma.text_analysis.questions.terms import Term
from hitokoma.text_analysis.roles import Role

# Any of these entails that its theme occurred: 大掃除が終わった confirms 大掃除をした.
_OCCURRENCE_ACTIONS = GENERIC_ACTIONS | {"eat", "drink", "ride", "start", "finish"}
# With these, a noun still implies its default action: カレーを作った confirms カレーを食べた.
_COMPATIBLE_ACTIONS = {Role.THEME: {"do", "make"}, Role.DESTINATION: {"go"}, Role.SETTING: set()}
LOCATION_ROLES = (Role.SETTING, Role.DESTINATION)


def find_confirming_propositions(claim: Claim, analysis: EntryAnalysis) -> list[Proposition]:
    propositions = [item for item in analysis.propositions if item.is_asserted]
    if analysis.place_keys:
        propositions.append(_create_place_proposition(analysis))
    propositions = [item for item in propositions if has_claimed_agent(claim, item)]
    if not all(_is_visited(term, propositions) for term in claim.locations):
        return []
    return [
        item
        for item in propositions
        if all(_has_person(claim, item, term, role) for term, role in claim.people)
        and all(_has_any_key(term, [*item.keys, *analysis.place_keys]) for term in claim.qualifiers)
        and all(_states_predicate(claim, item, term) for term in claim.predicates)
        and not _has_other_location(claim, item)
        and _states_event(claim, item, analysis.place_keys)
    ]


def select_themes(claim: Claim, proposition: Proposition) -> list[NounPhrase]:
    """Return the phrases of proposition that the actions of claim apply to."""
    return [
        phrase
        for phrase in proposition.select_phrases(Role.THEME, *LOCATION_ROLES)
        if (claim.theme is None or _is_named(claim.theme, phrase))
        and all(_applies_action(claim, action, proposition, phrase) for action in claim.actions)
        and not _has_other_owner(claim, proposition, phrase)
        and (claim.has_predicate or _states_occurrence(claim, proposition, phrase))
    ]


def _create_place_proposition(analysis: EntryAnalysis) -> Proposition:
    """The place name states a visit, with the companions with whom the note begins."""
    companions = [
        phrase
        for item in analysis.propositions[:1]
        if item.is_asserted and not item.agent_keys
        for phrase in item.select_phrases(Role.COMPANION)
    ]
    place = NounPhrase("", PhraseKind.PLACE, Role.DESTINATION, analysis.place_keys)
    return Proposition(
        phrases=[*companions, place],
        text="",
        sentence_start=0,
        keys=analysis.place_keys,
        predicate_keys=[],
        action_names=["go"],
        agent_keys=[],
        is_asserted=True,
    )


def has_claimed_agent(claim: Claim, proposition: Proposition) -> bool:
    """Return whether the agent of proposition is the diarist, or one that claim allows."""
    is_visitor = claim.asked_role is Role.COMPANION and _states_visitor(proposition)
    return (
        not proposition.agent_keys
        or claim.asked_role is Role.AGENT
        or is_visitor
        or _is_claimed(claim, proposition.agent_keys)
    )


def _is_claimed(claim: Claim, person_keys: Sequence[str]) -> bool:
    return any(_has_any_key(term, person_keys) for term in claim.terms)


def _is_visited(location: Term, propositions: Sequence[Proposition]) -> bool:
    return any(
        _is_named(location, phrase)
        for proposition in propositions
        for phrase in proposition.select_phrases(*LOCATION_ROLES)
    )


def _has_other_location(claim: Claim, proposition: Proposition) -> bool:
    """Return whether proposition names a town of its own that is not the one in claim."""
    towns = [
        phrase
        for phrase in proposition.select_phrases(Role.SETTING)
        if select_keys(phrase.keys, KeyKind.PLACE) or select_keys(phrase.keys, KeyKind.MODALITY)
    ]
    return any(
        not _is_named(term, town) for term in claim.locations if term.place for town in towns
    )


def select_people(claim: Claim, proposition: Proposition, role: Role) -> list[NounPhrase]:
    """Return the phrases with role. Companions include visitors."""
    if role is not Role.COMPANION:
        return proposition.select_phrases(role)
    # A phone call or a quarrel is no meeting, so it answers only a question that names its event.
    other_keys = get_concept_group_keys("remote_contact") | get_word_class_keys("reciprocal_verbs")
    if not (claim.theme or claim.has_predicate or other_keys.isdisjoint(proposition.keys)):
        return []
    roles = (role, Role.AGENT) if _states_visitor(proposition) else (role,)
    return proposition.select_phrases(*roles)


def _states_visitor(proposition: Proposition) -> bool:
    return not VISITOR_ACTIONS.isdisjoint(proposition.action_names)


def _has_person(claim: Claim, proposition: Proposition, person: Term, role: Role) -> bool:
    if role is Role.MODIFIER:
        return True
    if role is Role.AGENT:
        # An inherited agent is uncertain, so the proposition itself has to name the person.
        return _has_any_key(person, proposition.agent_keys) and _has_any_key(
            person, proposition.keys
        )
    return any(_is_named(person, phrase) for phrase in select_people(claim, proposition, role))


def _states_predicate(claim: Claim, proposition: Proposition, term: Term) -> bool:
    """A verbal noun states its verb: 転倒 for 転んだ."""
    if _has_any_key(term, proposition.predicate_keys):
        return True
    return "do" in proposition.action_names and any(
        _has_any_key(term, phrase.keys) and not _has_other_owner(claim, proposition, phrase)
        for phrase in proposition.select_phrases(Role.THEME)
    )


def _states_event(claim: Claim, proposition: Proposition, place_keys: Sequence[str]) -> bool:
    """The theme needs no noun if it includes its verb (熱を出す) or is the entry's place."""
    theme = claim.theme
    needs_noun = theme is not None and not _has_any_key(
        theme, [*proposition.predicate_keys, *(place_keys if theme.place and claim.actions else [])]
    )
    states_actions = all(_states_action(claim, action, proposition) for action in claim.actions)
    return (states_actions and not needs_noun) or bool(select_themes(claim, proposition))


def _states_action(claim: Claim, action: Action, proposition: Proposition) -> bool:
    has_same_verb = not claim.verb_keys.isdisjoint(proposition.predicate_keys)
    return action.name in proposition.action_names and (
        has_same_verb or action.has_synonymous_verbs
    )


def _applies_action(
    claim: Claim, action: Action, proposition: Proposition, phrase: NounPhrase
) -> bool:
    """Return whether action is stated or is the default for phrase: a dish is eaten."""
    if _states_action(claim, action, proposition):
        return True
    return (
        not action.is_strict
        and build_key(KeyKind.ACTION, action.name) in phrase.keys
        and not _COMPATIBLE_ACTIONS[Role(phrase.role)].isdisjoint(proposition.action_names)
    )


def _has_other_owner(claim: Claim, proposition: Proposition, phrase: NounPhrase) -> bool:
    """親友の結婚式 confirms 結婚式に行った, but not 結婚した."""
    terms = [*claim.predicates, *filter(None, [claim.theme])]
    if claim.is_outing or not any(term.is_in_concept_group("personal_events") for term in terms):
        return False
    return any(
        phrase.text.startswith(f"{owner.text}の") and not _is_claimed(claim, owner.keys)
        for owner in proposition.select_phrases(Role.MODIFIER)
    )


def _states_occurrence(claim: Claim, proposition: Proposition, phrase: NounPhrase) -> bool:
    if phrase.role in LOCATION_ROLES or not claim.verb_keys.isdisjoint(proposition.predicate_keys):
        return True
    if claim.asked_role is Role.GIVER:
        return "receive" in proposition.action_names
    # A place or an event can be seen without going there.
    needs_visit = claim.is_outing or phrase.kind == PhraseKind.PLACE
    actions = GENERIC_ACTIONS if needs_visit else _OCCURRENCE_ACTIONS
    return not actions.isdisjoint(proposition.action_names)


def _is_named(term: Term, phrase: NounPhrase) -> bool:
    return _has_any_key(term, phrase.keys) or (
        not term.concept and phrase.text.rstrip("」』").endswith(term.text)
    )


def _has_any_key(term: Term, keys: Iterable[str]) -> bool:
    return not term.keys.isdisjoint(keys)
