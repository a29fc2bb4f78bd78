"""What a note states: each predicate with the roles of its nouns."""

from collections.abc import Iterable, Sequence
from typing import NamedTuple

from hitokoma.text_analysis.assertions import classify_frames
from hitokoma.text_analysis.clauses import split_sentences
from hitokoma.text_analysis.compounds import Compound, PhraseKind, find_compounds
from hitokoma.text_analysis.grammar import is_in_word_class
from hitokoma.text_analysis.index_keys import KeyKind, build_key, select_keys
from hitokoma.text_analysis.parsed_text import ParsedText
from hitokoma.text_analysis.predicates import (
    VISITOR_ACTIONS,
    PredicateFrame,
    split_predicate_frames,
)
from hitokoma.text_analysis.quantities import find_stated_dimensions
from hitokoma.text_analysis.roles import Role, assign_roles
from hitokoma.text_analysis.words import is_verbal_noun, join_surfaces

TokenKeys = Sequence[Sequence[str]]

# The action that a role shows in a fragment: 母から花束. Any other fragment shows "do".
_FRAGMENT_ACTIONS = {Role.GIVER: "receive", Role.RECIPIENT: "give", Role.DESTINATION: "go"}


class NounPhrase(NamedTuple):
    """text includes a modifier (栗のパフェ); keys are those of its last word (パフェ)."""

    text: str
    kind: str
    role: str
    keys: Sequence[str]


class Proposition(NamedTuple):
    phrases: Sequence[NounPhrase]
    text: str
    # The offset of its sentence in the normalized note.
    sentence_start: int
    keys: Sequence[str]
    predicate_keys: Sequence[str]
    action_names: Sequence[str]
    # The keys of the latest agent that the note names. Empty if the agent is the diarist.
    agent_keys: Sequence[str]
    is_asserted: bool

    def select_phrases(self, *roles: Role) -> list[NounPhrase]:
        return [phrase for phrase in self.phrases if phrase.role in roles]


def find_propositions(parsed: ParsedText, token_keys: TokenKeys) -> list[Proposition]:
    """Return propositions that cover all of parsed. token_keys holds the keys of each token."""
    compounds = find_compounds(parsed)
    propositions = []
    agent_keys: Sequence[str] = []
    for sentence in split_sentences(parsed.tokens):
        frames = split_predicate_frames(parsed, sentence, compounds)
        for frame, is_asserted in zip(frames, classify_frames(parsed, frames), strict=True):
            tokens = parsed.tokens[frame.token_range.start : frame.token_range.stop]
            text = join_surfaces(tokens)
            phrases = _create_phrases(parsed, frame, token_keys)
            action_names = _list_action_names(parsed, frame, phrases, token_keys)
            agents = [phrase for phrase in phrases if phrase.role == Role.AGENT]
            if any(is_in_word_class(token, "first_person_pronouns") for token in tokens):
                agent_keys = []
            elif agents:
                agent_keys = merge_keys(phrase.keys for phrase in agents)
            word_keys = [token_keys[index] for index in frame.token_range]
            derived_keys = _derive_keys(text, action_names if is_asserted else [])
            propositions.append(
                Proposition(
                    phrases=phrases,
                    text=text,
                    sentence_start=parsed.tokens[sentence.start].start,
                    keys=merge_keys([*word_keys, derived_keys]),
                    predicate_keys=_collect_head_keys(parsed, frame.predicate_indexes, token_keys),
                    action_names=action_names,
                    agent_keys=agent_keys,
                    is_asserted=is_asserted,
                )
            )
            # A visitor joins the diarist (母が来て寿司), and an unknown noun may be no agent.
            has_unknown_agent = any(phrase.kind != PhraseKind.PERSON for phrase in agents)
            if frame.has_action(*VISITOR_ACTIONS) or has_unknown_agent:
                agent_keys = []
    return propositions


def merge_keys(key_groups: Iterable[Sequence[str]]) -> list[str]:
    return list(dict.fromkeys(key for keys in key_groups for key in keys))


def _derive_keys(text: str, action_names: Sequence[str]) -> list[str]:
    """Return the keys that no single token has: of amounts, and of the gift in 母から花束."""
    return [
        *(build_key(KeyKind.DIMENSION, item.name) for item in find_stated_dimensions(text)),
        *(build_key(KeyKind.ACTION, name) for name in action_names if name in ("give", "receive")),
    ]


def _create_phrases(
    parsed: ParsedText, frame: PredicateFrame, token_keys: TokenKeys
) -> list[NounPhrase]:
    phrases: list[NounPhrase] = []
    roles = assign_roles(parsed.tokens, frame)
    for index, (compound, role) in enumerate(zip(frame.compounds, roles, strict=True)):
        text = _get_text(parsed, compound)
        is_thing = compound.kind is PhraseKind.THING
        indexes = compound.token_range[-1:] if is_thing else compound.token_range
        keys = _collect_head_keys(parsed, indexes, token_keys)
        is_modified = (
            index > 0
            and roles[index - 1] is Role.MODIFIER
            and parsed.tokens[compound.token_range.start - 1].surface == "の"
            and frame.compounds[index - 1].token_range.stop + 1 == compound.token_range.start
        )
        if is_modified and compound.kind is not PhraseKind.PERSON:
            text = f"{_get_text(parsed, frame.compounds[index - 1])}の{text}"
        elif is_modified and select_keys(keys, KeyKind.NAME):
            # 息子の拓也 is one person.
            keys += phrases[-1].keys
        phrases.append(NounPhrase(text, compound.kind, role, keys))
    return phrases


def _get_text(parsed: ParsedText, compound: Compound) -> str:
    """Return the text of compound, or only its place if it ends in an event: 札幌 of 札幌出張."""
    start, stop = compound.token_range.start, compound.token_range.stop
    if compound.kind is PhraseKind.PLACE and not compound.is_in_concept_group("venues"):
        ends = [item.span.token_end for item in parsed.places if compound.concepts]
        stop = max((end for end in ends if start < end <= stop), default=stop)
    return join_surfaces(parsed.tokens[start:stop])


def _collect_head_keys(
    parsed: ParsedText, indexes: Sequence[int], token_keys: TokenKeys
) -> list[str]:
    """Return the keys, other than cues, of the words and the terms that end at indexes."""
    term_starts = [
        mention.span.token_start
        for mention in parsed.concepts
        if not mention.is_implied and mention.span.token_end - 1 in indexes
    ]
    keys = merge_keys(token_keys[index] for index in (*term_starts, *indexes))
    cue_keys = select_keys(keys, KeyKind.IMPLIED_CONCEPT)
    return [key for key in keys if key not in cue_keys]


def _list_action_names(
    parsed: ParsedText, frame: PredicateFrame, phrases: Sequence[NounPhrase], token_keys: TokenKeys
) -> list[str]:
    predicate = [parsed.tokens[index] for index in frame.predicate_indexes]
    roles = {
        phrase.role
        for phrase in phrases
        if phrase.kind == PhraseKind.PERSON or phrase.role != Role.GIVER
    }
    # Without a giver, いただく is also the polite verb for eating.
    names_food = any(compound.is_in_concept_group("foods") for compound in frame.compounds)
    if (
        names_food
        and Role.GIVER not in roles
        and any(item.normalized_form == "頂く" for item in predicate)
    ):
        return ["do"]
    # The する of レッスンは休みにした states a decision, not the event.
    if (
        frame.has_action("do")
        and parsed.tokens[frame.predicate_indexes[0] - 1].surface == "に"
        and Role.OTHER in roles
    ):
        return []
    if frame.actions or not all(is_in_word_class(token, "comment_nouns") for token in predicate):
        return [action.name for action in frame.actions]
    if Role.TOPIC in roles or (names_food and _is_acquisition(frame, token_keys)):
        return []
    # A verbal noun is no gift: 母から電話.
    if frame.compounds and is_verbal_noun(parsed.tokens[frame.compounds[-1].token_range[-1]]):
        roles -= {Role.GIVER, Role.RECIPIENT}
    return [name for role, name in _FRAGMENT_ACTIONS.items() if role in roles] or ["do"]


def _is_acquisition(frame: PredicateFrame, token_keys: TokenKeys) -> bool:
    """Return whether a fragment's food may be bought, caught or harvested instead of eaten."""
    frame_keys = merge_keys(token_keys[frame.token_range.start : frame.token_range.stop])
    note_keys = merge_keys(token_keys[: frame.token_range.stop])
    return build_key(KeyKind.ACTION, "buy") in frame_keys or any(
        build_key(KeyKind.ACTION, name) in note_keys for name in ("catch", "harvest")
    )
