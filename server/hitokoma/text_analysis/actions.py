"""Classes of verbs that paraphrase each other (買う, 購入, ポチる) and their mentions in text."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache

from hitokoma.text_analysis.grammar import load_grammar
from hitokoma.text_analysis.term_matcher import Span, TermMatcher
from hitokoma.text_analysis.tokenizer import Token
from hitokoma.text_analysis.words import (
    is_auxiliary_verb,
    is_negated,
    is_nominal,
    is_particle,
    is_separator,
)


@dataclass(frozen=True, eq=False)
class Action:
    """One table of data/grammar/actions.toml, which describes the fields."""

    name: str
    object_concept_names: tuple[str, ...]
    implying_concept_names: tuple[str, ...]
    event_concept_names: tuple[str, ...]
    presumed_term_kinds: tuple[str, ...]
    is_strict: bool
    has_synonymous_verbs: bool
    particle: str


@dataclass(frozen=True)
class ActionMention:
    action: Action
    span: Span
    # The word does not name the action.
    is_cue: bool
    # The word names or entails the action.
    is_certain: bool


@cache
def load_actions() -> Mapping[str, Action]:
    return {
        name: Action(
            name=name,
            object_concept_names=tuple(table.get("objects", "").split()),
            implying_concept_names=tuple(table.get("implied_by", "").split()),
            event_concept_names=tuple(table.get("events", "").split()),
            presumed_term_kinds=tuple(table.get("presumed_for", "").split()),
            is_strict=table.get("is_strict", False),
            has_synonymous_verbs=table.get("synonymous", True),
            particle=table["particle"],
        )
        for name, table in load_grammar("actions").items()
    }


def find_action_mentions(tokens: Sequence[Token]) -> list[ActionMention]:
    """Return the actions in tokens, in text order, except negated and auxiliary verbs."""
    return [
        ActionMention(action, match.span, is_cue=field != "verbs", is_certain=field != "cues")
        for match in _build_matcher().find_matches(tokens)
        if not is_auxiliary_verb(tokens, match.span.token_start)
        and not is_negated(tokens, match.span.token_end - 1)
        for action, field in match.values
        if field == "verbs" or not _is_homograph_of_verb_stem(tokens, match.span, action)
    ]


def _is_homograph_of_verb_stem(tokens: Sequence[Token], span: Span, action: Action) -> bool:
    """A bare verb stem shows action only as a predicate: 靴をポチ, but not ポチの散歩."""
    verbs = load_grammar("actions")[action.name]["verbs"].split()
    if not tokens[span.token_start].is_noun or f"{span.text}る" not in verbs:
        return False
    preceding, following = tokens[: span.token_start][-1:], tokens[span.token_end :][:1]
    if any(token.dictionary_form == "する" for token in following):
        return False
    follows_argument = any(
        token.surface in ("を", "で", "も") if is_particle(token) else not is_separator(token)
        for token in preceding
    )
    return not follows_argument or any(is_particle(item) or is_nominal(item) for item in following)


@cache
def _build_matcher() -> TermMatcher[tuple[Action, str]]:
    return TermMatcher(
        (term, (load_actions()[name], field))
        for field in ("verbs", "entailed_by", "cues")
        for name, table in load_grammar("actions").items()
        for term in table.get(field, "").split()
    )
