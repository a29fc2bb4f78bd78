"""The semantic role of each noun of a predicate frame, from its particle and the predicate."""

import re
from collections.abc import Sequence
from enum import StrEnum

from hitokoma.text_analysis.compounds import Compound, PhraseKind
from hitokoma.text_analysis.grammar import is_in_word_class
from hitokoma.text_analysis.predicates import PredicateFrame
from hitokoma.text_analysis.tokenizer import Token
from hitokoma.text_analysis.words import (
    get_surface,
    is_adverbial_noun,
    is_nominal,
    is_particle,
    join_surfaces,
)

_MOTION_ACTIONS = ("go", "attend", "return", "stay", "worship", "climb", "come")
# These stand for an omitted particle: before the predicate, and before a pause or another noun.
_BARE = ""
_DETACHED = "、"
_LISTING = re.compile(r"(\d[\d,]*[^\d,]{1,2}){0,2}[とや、・]")
_TOGETHER = re.compile("も(一緒|いっしょ)|を連れ")


class Role(StrEnum):
    # A person or an animal other than the diarist.
    AGENT = "agent"
    # What the predicate is about: 寿司を食べた, 桜が咲いた, or the last noun of a fragment.
    THEME = "theme"
    COMPANION = "companion"
    GIVER = "giver"
    RECIPIENT = "recipient"
    DESTINATION = "destination"
    # A place, an occasion or a means, marked by で.
    SETTING = "setting"
    MODIFIER = "modifier"
    # What the rest of the frame describes: 土産 in 土産は明太子.
    TOPIC = "topic"
    OTHER = "other"


def assign_roles(tokens: Sequence[Token], frame: PredicateFrame) -> list[Role]:
    """Return the role of each of frame.compounds."""
    roles: list[Role] = []
    for index, compound in reversed(list(enumerate(frame.compounds))):
        particle = _find_particle(tokens, compound, frame)
        conjunct_index = _find_conjunct(tokens, compound, frame.compounds[index + 1 :])
        if conjunct_index is not None:
            role = roles[conjunct_index]
        elif particle == "の":
            role = Role.MODIFIER
        elif compound.kind is PhraseKind.PERSON or (
            particle in ("と", "から") and _may_be_name(compound)
        ):
            role = _assign_person_role(tokens, compound, particle, frame)
        elif particle in ("が", "は", _DETACHED):
            role = _assign_subject_role(compound, particle, frame, roles)
        else:
            role = _assign_object_role(tokens, compound, particle, frame)
        roles.insert(0, role)
    # The last noun of 答えは函館 is a complement.
    if Role.TOPIC in roles and not frame.predicate_indexes:
        return [Role.THEME if role is Role.DESTINATION else role for role in roles]
    return roles


def _find_particle(tokens: Sequence[Token], compound: Compound, frame: PredicateFrame) -> str:
    """Return the particle after compound, or after the amount that follows it: 友達3人で."""
    is_last = compound is frame.compounds[-1]
    noun_starts = {item.token_range.start for item in frame.compounds}
    for index in range(compound.token_range.stop, frame.token_range.stop):
        token = tokens[index]
        if index in frame.predicate_indexes or index in noun_starts:
            break
        is_price = token.surface == "で" and tokens[index - 1].surface.endswith(("円", "万"))
        if is_price:
            break
        # Sudachi often reads the particle で as the copula.
        if is_particle(token) or token.surface in ("で", _DETACHED):
            return token.surface
        if not is_nominal(token) or is_adverbial_noun(token):
            break
    return _BARE if is_last else _DETACHED


def _find_conjunct(
    tokens: Sequence[Token], compound: Compound, following: Sequence[Compound]
) -> int | None:
    """Return the index in following of the noun that compound is listed with: 餃子とビール."""
    if not following:
        return None
    between = join_surfaces(tokens[compound.token_range.stop : following[0].token_range.start])
    if _LISTING.fullmatch(between) and _is_same_category(compound, following[0]):
        return 0
    is_known_thing = compound.concepts and not compound.is_in_concept_group("people", "pets")
    if not (is_known_thing and _LISTING.fullmatch(between) and not between.endswith("、")):
        return None
    for index, other in enumerate(following):
        if get_surface(tokens, other.token_range.stop) != "の":
            return index if other.kind is compound.kind else None
    return None


def _is_same_category(first: Compound, second: Compound) -> bool:
    if first.kind is not PhraseKind.THING:
        return first.kind is second.kind
    names = {name for concept in first.concepts for name in concept.ancestor_names}
    return any(not names.isdisjoint(concept.ancestor_names) for concept in second.concepts)


def _assign_person_role(
    tokens: Sequence[Token], person: Compound, particle: str, frame: PredicateFrame
) -> Role:
    if particle in ("と", "で") or _TOGETHER.match(
        join_surfaces(tokens[person.token_range.stop :])
    ):
        return Role.COMPANION
    if particle == "から" or (particle == "に" and frame.has_action("receive")):
        return Role.GIVER
    if particle in ("に", "へ"):
        return Role.COMPANION if frame.has_action("meet") else Role.RECIPIENT
    if particle not in ("が", "は", "も", _BARE, _DETACHED):
        return Role.OTHER
    is_favor = any(is_in_word_class(tokens[index], "favor_verbs") for index in frame.token_range)
    return Role.GIVER if is_favor and frame.has_action("receive") else Role.AGENT


def _assign_subject_role(
    compound: Compound, particle: str, frame: PredicateFrame, following_roles: Sequence[Role]
) -> Role:
    if compound.is_in_concept_group("meals", "occasions") and following_roles:
        return Role.SETTING
    if Role.THEME not in following_roles and Role.DESTINATION not in following_roles:
        return Role.THEME if frame.predicate_indexes or particle == _DETACHED else Role.TOPIC
    return Role.AGENT if _may_be_name(compound) else Role.TOPIC


def _may_be_name(compound: Compound) -> bool:
    """An unknown noun with the particle of a person is usually a name: つむはゼリーを食べた."""
    is_unknown = compound.kind is PhraseKind.THING and not compound.concepts
    return is_unknown or compound.is_in_concept_group("pets")


def _assign_object_role(
    tokens: Sequence[Token], compound: Compound, particle: str, frame: PredicateFrame
) -> Role:
    if particle in ("で", "にて"):
        return Role.SETTING
    ends_fragment = compound is frame.compounds[-1] and not frame.predicate_indexes
    is_motion = ends_fragment or frame.has_action(*_MOTION_ACTIONS)
    is_path = compound.kind is PhraseKind.PLACE and (
        is_motion or any(is_in_word_class(tokens[i], "path_words") for i in frame.token_range)
    )
    if particle in ("を", "も", _BARE):
        return Role.DESTINATION if is_path else Role.THEME
    if particle in ("へ", "に", "まで") and (is_motion or is_path):
        return Role.DESTINATION
    if particle == "へ" and not frame.predicate_indexes:
        return Role.DESTINATION
    is_object = any(action.particle == particle for action in frame.actions)
    return Role.THEME if is_object else Role.OTHER
