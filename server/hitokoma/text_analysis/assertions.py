"""Whether a predicate frame plainly states an event of the entry's own day."""

import re
from collections.abc import Sequence
from functools import cache

from hitokoma.text_analysis.grammar import compile_alternatives, load_grammar
from hitokoma.text_analysis.modality import Modality
from hitokoma.text_analysis.parsed_text import ParsedText
from hitokoma.text_analysis.predicates import VISITOR_ACTIONS, PredicateFrame
from hitokoma.text_analysis.tokenizer import Token
from hitokoma.text_analysis.words import (
    get_token_range,
    is_auxiliary_verb,
    is_particle,
    join_surfaces,
)

_IRREALIS_FORMS = ("命令形", "意志推量形", "仮定形", "未然形")
# These end a clause that holds whatever the next one says, unlike the て of 行って泳ぎたい.
_INDEPENDENT_ENDING = re.compile("(けど|けれど|が|から|[のん]で|のに|[ただ]し|[ただ])[、 ]*$")
_ATTRIBUTIVE_FORMS = ("連体形", "終止形")


def classify_frames(parsed: ParsedText, frames: Sequence[PredicateFrame]) -> list[bool]:
    """Return for each of frames, which make up one sentence, whether it asserts its event."""
    results: list[bool] = []
    is_next_asserted, has_next_word = True, False
    for frame in reversed(frames):
        tokens = parsed.tokens[frames[0].token_range.start : frame.token_range.stop]
        text = join_surfaces(tokens)
        # A relative clause may describe any earlier day: 母にもらった財布.
        is_relative = has_next_word and tokens[-1].conjugation_form.startswith(_ATTRIBUTIVE_FORMS)
        is_next_asserted = (
            (is_next_asserted or _INDEPENDENT_ENDING.search(text) is not None)
            and not is_relative
            and not _load_blocking_pattern().search(text)
            and _has_only_affirmative_words(parsed, frame)
        )
        has_next_word = bool(frame.compounds or frame.predicate_indexes)
        results.insert(0, is_next_asserted)
    return results


def _has_only_affirmative_words(parsed: ParsedText, frame: PredicateFrame) -> bool:
    """The parts of a noun, or of a verb such as なくした, are no function words."""
    terms = [compound.token_range for compound in frame.compounds] + [
        get_token_range(mention.span)
        for mention in parsed.actions
        if mention.is_certain and len(get_token_range(mention.span)) > 1
    ]
    return all(
        parsed.modalities[index] is Modality.FACTUAL
        and (
            any(index in term for term in terms)
            or _is_affirmative_word(parsed.tokens, index, frame)
        )
        for index in frame.token_range
    )


def _is_affirmative_word(tokens: Sequence[Token], index: int, frame: PredicateFrame) -> bool:
    token = tokens[index]
    # たら also means "when", and modality.toml recognizes its conditional use.
    if token.conjugation_form.startswith(_IRREALIS_FORMS) and token.normalized_form != "た":
        return False
    if is_particle(token):
        is_quotative = token.surface == "と" and tokens[index - 1].conjugation_form != "*"
        return not is_quotative and _is_listed(token, "particles")
    if is_auxiliary_verb(tokens, index):
        return _is_listed(token, "auxiliary_verbs") or frame.has_action(*VISITOR_ACTIONS)
    if token.part_of_speech[0] == "助動詞":
        return _is_listed(token, "auxiliaries")
    return token.part_of_speech[1] != "助動詞語幹" and not _is_listed(token, "excluded_words")


def _is_listed(token: Token, list_name: str) -> bool:
    return token.normalized_form in load_grammar("assertions")[list_name].split()


@cache
def _load_blocking_pattern() -> re.Pattern[str]:
    return compile_alternatives(load_grammar("assertions")["blocking_patterns"])
