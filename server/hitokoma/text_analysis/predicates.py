"""Splits a note at its predicates. Japanese puts every argument before its predicate."""

from collections.abc import Sequence, Set
from dataclasses import dataclass
from itertools import pairwise

from hitokoma.text_analysis.actions import Action
from hitokoma.text_analysis.compounds import Compound, takes_object
from hitokoma.text_analysis.grammar import is_in_word_class
from hitokoma.text_analysis.parsed_text import ParsedText
from hitokoma.text_analysis.tokenizer import Token
from hitokoma.text_analysis.words import (
    get_surface,
    is_adjective,
    is_auxiliary_verb,
    is_nominal,
    is_numeral,
    is_particle,
    is_separator,
    is_verb,
)

# The agent of these comes to the diarist.
VISITOR_ACTIONS = frozenset(["come", "bring"])


@dataclass(frozen=True)
class PredicateFrame:
    """One predicate and the nouns before it. A fragment such as 母とランチ has no predicate."""

    token_range: range
    predicate_indexes: Sequence[int]
    compounds: Sequence[Compound]
    actions: Sequence[Action]

    def has_action(self, *names: str) -> bool:
        return any(action.name in names for action in self.actions)


def split_predicate_frames(
    parsed: ParsedText, sentence: range, compounds: Sequence[Compound]
) -> list[PredicateFrame]:
    noun_indexes = {index for compound in compounds for index in compound.token_range}
    predicate_indexes = {
        index for index in sentence if index not in noun_indexes and _is_predicate(parsed, index)
    }
    starts = [sentence.start]
    for index in sentence[1:]:
        is_inside_word = (index in noun_indexes and index - 1 in noun_indexes) or any(
            item.span.token_start < index < item.span.token_end for item in parsed.actions
        )
        if not is_inside_word and _is_frame_start(
            parsed.tokens, range(starts[-1], index), predicate_indexes
        ):
            starts.append(index)
    return [
        _create_frame(parsed, range(*bounds), predicate_indexes, compounds)
        for bounds in pairwise([*starts, sentence.stop])
    ]


def _create_frame(
    parsed: ParsedText,
    token_range: range,
    predicate_indexes: Set[int],
    compounds: Sequence[Compound],
) -> PredicateFrame:
    indexes = [index for index in token_range if index in predicate_indexes]
    return PredicateFrame(
        token_range,
        indexes,
        [compound for compound in compounds if compound.token_range.start in token_range],
        [
            mention.action
            for mention in parsed.actions
            if mention.is_certain
            and mention.span.token_start in indexes
            # The する of 収穫する only makes a verb of the noun.
            and (mention.action.name != "do" or mention.span.token_start == indexes[0])
        ],
    )


def _is_predicate(parsed: ParsedText, index: int) -> bool:
    """A noun is a predicate if it names an action or is a comment: 靴購入, 餃子最高."""
    tokens, token = parsed.tokens, parsed.tokens[index]
    spans = [
        item.span for item in parsed.actions if item.is_certain and item.span.token_start == index
    ]
    # Sudachi reads なくした as an adjective and する.
    if is_adjective(token) and all(span.token_end == index + 1 for span in spans):
        next_index = index + (2 if get_surface(tokens, index + 1) in ("な", "に", "の") else 1)
        return not any(is_nominal(item) or item.is_predicate for item in tokens[next_index:][:1])
    if is_verb(token):
        return not is_auxiliary_verb(tokens, index)
    return bool(spans) or is_in_word_class(token, "comment_nouns") or takes_object(tokens, index)


def _is_frame_start(tokens: Sequence[Token], preceding: range, predicate_indexes: Set[int]) -> bool:
    """Return whether the token after preceding, the current frame so far, begins another."""
    index = preceding.stop
    if _is_dependent_word(tokens, index):
        return False
    if not predicate_indexes.isdisjoint(preceding):
        # 購入した and 見に行った are one predicate.
        stem_index = index - (2 if tokens[index - 1].surface == "に" else 1)
        return not (index in predicate_indexes and stem_index in predicate_indexes)
    return _ends_fragment(tokens[preceding.start : index])


def _is_dependent_word(tokens: Sequence[Token], index: int) -> bool:
    token = tokens[index]
    return (
        token.part_of_speech[0] in ("助詞", "助動詞", "接尾辞")
        or token.part_of_speech[1] == "助動詞語幹"
        or token.normalized_form == "無い"
        or is_auxiliary_verb(tokens, index)
        or is_separator(token)
    )


def _ends_fragment(tokens: Sequence[Token]) -> bool:
    """Return True for 母は団子、 and 団子300円、. ルンバ、 and 団子を、 belong to what follows."""
    if len(tokens) < 2 or tokens[-1].surface not in ("、", " ", "→") or not is_nominal(tokens[-2]):
        return False
    return any(
        is_numeral(token) or (is_particle(token) and token.surface not in ("の", "や"))
        for token in tokens[1:]
    )
