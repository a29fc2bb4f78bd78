"""The amounts that a note states for the words of a question."""

from collections.abc import Sequence

from hitokoma.search.claims import GENERIC_ACTIONS, Claim
from hitokoma.search.confirmation import has_claimed_agent
from hitokoma.text_analysis.actions import load_actions
from hitokoma.text_analysis.entry_analysis import EntryAnalysis
from hitokoma.text_analysis.index_keys import KeyKind, select_keys
from hitokoma.text_analysis.propositions import Proposition
from hitokoma.text_analysis.quantities import Dimension
from hitokoma.text_analysis.questions.terms import Term
from hitokoma.text_analysis.roles import Role


def find_asserted_amounts(dimension: Dimension, analysis: EntryAnalysis) -> list[str]:
    return [
        amount
        for proposition in analysis.propositions
        if proposition.is_asserted
        for amount in dimension.find_amounts(proposition.text)
    ]


def find_claimed_amounts(claim: Claim, dimension: Dimension, analysis: EntryAnalysis) -> list[str]:
    """Return the asserted amounts that are in one proposition with every word of claim."""
    amounts = []
    context: list[Proposition] = []
    for proposition in analysis.propositions:
        # An amount without a noun continues the previous proposition: 靴を購入。4,290円。
        context = [proposition] if proposition.phrases else [*context, proposition]
        found = dimension.find_amounts(proposition.text)
        if found and _states_claim(claim, context, analysis.place_keys):
            amounts += found
    return amounts


def _states_claim(claim: Claim, context: Sequence[Proposition], place_keys: Sequence[str]) -> bool:
    first, last = context[0], context[-1]
    keys = set(place_keys).union(*(proposition.keys for proposition in context))
    action_names = {name for proposition in context for name in proposition.action_names}
    is_generic = bool(first.action_names) and action_names <= GENERIC_ACTIONS
    return (
        first.is_asserted
        and last.is_asserted
        and has_claimed_agent(claim, last)
        and not _is_theme_listed(claim, first)
        and all(_is_stated(term, keys) or _names_action(term, action_names) for term in claim.terms)
        and (is_generic or all(action.name in action_names for action in claim.actions))
    )


def _is_theme_listed(claim: Claim, proposition: Proposition) -> bool:
    """Return whether the theme shares its amount with another noun: ラーメンと餃子で1200円."""
    return any(
        len(proposition.select_phrases(Role(phrase.role))) > 1
        for phrase in proposition.phrases
        if claim.theme and not claim.theme.keys.isdisjoint(phrase.keys)
    )


def _is_stated(term: Term, keys: set[str]) -> bool:
    """Return whether keys have term. The cue of a thing is another thing: タイヤ for 車."""
    if term.is_in_concept_group("physical_things"):
        keys = keys.difference(select_keys(keys, KeyKind.IMPLIED_CONCEPT))
    return not term.keys.isdisjoint(keys)


def _names_action(term: Term, action_names: set[str]) -> bool:
    """Return whether term is the noun for one of the actions: 買い物 for buy."""
    return any(
        term.concept and term.concept.name in load_actions()[name].implying_concept_names
        for name in action_names
    )
