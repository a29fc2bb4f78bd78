"""Restates a question as the subject of its answer: ラーメン食べたのいつ → ラーメンを食べたの."""

import re
from collections.abc import Sequence

from hitokoma.text_analysis.grammar import get_word_class, is_in_word_class
from hitokoma.text_analysis.intents import Intent, Occurrence
from hitokoma.text_analysis.parsed_text import ParsedText
from hitokoma.text_analysis.questions.frames import QuestionFrame
from hitokoma.text_analysis.tokenizer import Token
from hitokoma.text_analysis.words import (
    is_adjective,
    is_adverbial_noun,
    is_content_word,
    is_nominal,
    is_particle,
    is_separator,
    is_verb,
    is_verbal_noun,
)

# These periods take no に: 先月食べた, but 3月に食べた.
_DEICTIC_PERIOD = re.compile(
    "(今日|昨日|おととい|[今先]々?[週月]|[今去昨]年|おととし|最近|[今昨][朝夜晩])$"
)
_POLITE_PAST_ENDINGS = {
    "う": "った",
    "つ": "った",
    "る": "った",
    "む": "んだ",
    "ぶ": "んだ",
    "ぬ": "んだ",
    "く": "いた",
    "ぐ": "いだ",
    "す": "した",
}
_CLAUSE_ADVERBS = {Occurrence.FIRST: "初めて", Occurrence.LAST: "最後に", None: ""}
_NOUN_MODIFIERS = {Occurrence.FIRST: "最初の", Occurrence.LAST: "直近の", None: ""}
_NOUN_SUFFIXES = {
    Intent.WHO: "で一緒だったの",
    Intent.COUNT: "の記録",
    Intent.YES_NO: "の記録があるの",
}


def restate_question(parsed: ParsedText, frame: QuestionFrame, intent: Intent, period: str) -> str:
    """Return a noun phrase that は can follow, or period alone if the question has no content."""
    indexes = _find_content_indexes(parsed)
    if not indexes:
        return period
    text = "".join(_render_token(parsed, indexes, position) for position in range(len(indexes)))
    has_predicate = ends_with_predicate(parsed) or any(
        is_verb(parsed.tokens[index]) for index in indexes
    )
    if not has_predicate:
        modifier = "いちばん多い" if frame.asks_most_frequent else _NOUN_MODIFIERS[frame.occurrence]
        return f"{period}{'の' if period else ''}{modifier}{text}{_NOUN_SUFFIXES.get(intent, '')}"

    action_names = {mention.action.name for mention in parsed.actions}
    adverb = "" if "start" in action_names else _CLAUSE_ADVERBS[frame.occurrence]
    if frame.asks_most_frequent:
        adverb = "いちばんよく"
    head = "" if is_nominal(parsed.tokens[indexes[-1]]) else "の"
    if head and frame.person_particle == "と" and "meet" not in action_names:
        adverb += "一緒に"
    elif head and frame.person_particle:
        head = "相手"
    period_particle = "に" if period and not _DEICTIC_PERIOD.search(period) else ""
    return f"{period}{period_particle}{adverb}{text}{head}"


def ends_with_predicate(parsed: ParsedText) -> bool:
    indexes = _find_content_indexes(parsed)
    return bool(indexes) and not is_nominal(parsed.tokens[indexes[-1]])


def _find_content_indexes(parsed: ParsedText) -> list[int]:
    """Return the indexes from the first word through the last content word and its inflection."""
    tokens = parsed.tokens
    content_indexes = [
        index
        for index, token in enumerate(tokens)
        if (is_content_word(tokens, index) or is_in_word_class(token, "restated_words"))
        and not is_in_word_class(token, "diary_words")
    ]
    content_indexes += [
        item.span.token_end - 1
        for item in parsed.concepts
        if not item.is_implied and item.span.text not in get_word_class("diary_words")
    ]
    if not content_indexes:
        return []
    start = next(
        index
        for index, token in enumerate(tokens)
        if not (is_particle(token) or is_separator(token) or token.part_of_speech[0] == "助動詞")
    )
    end = max(content_indexes) + 1
    is_continuation = _is_inflection if tokens[end - 1].is_predicate else is_nominal
    while end < len(tokens) and is_continuation(tokens[end]):
        end += 1
    return [index for index in range(start, end) if not _is_gap(tokens, index)]


def _is_inflection(token: Token) -> bool:
    if token.part_of_speech[0] == "助動詞":
        return token.normalized_form not in ("だ", "です", "や", "じゃ")
    return token.is_predicate or (token.surface in ("て", "で") and is_particle(token))


def _is_gap(tokens: Sequence[Token], index: int) -> bool:
    """Return whether tokens[index] is a space or a question mark, except between Latin words."""
    is_latin = all(token.surface.isascii() for token in tokens[index - 1 : index + 2])
    return tokens[index].surface in " ?、" and not is_latin


def _render_token(parsed: ParsedText, indexes: Sequence[int], position: int) -> str:
    """Return one token in plain style, with the case particle that casual speech omits."""
    token, *following = [parsed.tokens[index] for index in indexes[position : position + 3]]
    previous = parsed.tokens[indexes[position - 1]] if position else token
    if "ます" in (token.normalized_form, previous.normalized_form):
        return ""
    if not following:
        return token.surface + ("だった" if token.part_of_speech[0] == "形状詞" else "")
    if following[0].normalized_form == "ます":
        return _conjugate_past(token) if len(following) > 1 else token.dictionary_form
    if is_particle(token) and token.surface in ("は", "って"):
        return "" if is_particle(previous) else _choose_particle(parsed, indexes, position - 1, 2)
    is_compound = indexes[position + 1] == indexes[position] + 1 and is_nominal(following[0])
    if (
        is_nominal(token)
        and not is_compound
        and is_content_word(parsed.tokens, indexes[position + 1])
    ):
        return token.surface + _choose_particle(parsed, indexes, position, 1)
    return token.surface


def _choose_particle(parsed: ParsedText, indexes: Sequence[int], position: int, step: int) -> str:
    """Return the particle between the noun at position and the word step positions later."""
    noun_index, next_index = indexes[position], indexes[position + step]
    noun, next_word = parsed.tokens[noun_index], parsed.tokens[next_index]
    if is_adverbial_noun(noun) or (is_verbal_noun(noun) and next_word.dictionary_form == "する"):
        return ""
    if is_adjective(next_word):
        return "が"
    is_person = any(span.token_end - 1 == noun_index for span in parsed.get_person_spans())
    actions = [
        item.action
        for item in parsed.actions
        if item.span.token_start == next_index and not item.is_cue
    ]
    if actions and not is_person:
        return actions[0].particle
    if actions:
        return "に" if "person" in actions[0].presumed_term_kinds else "が"
    if is_verb(next_word):
        # Verbs that end in す are transitive. For the others, no particle is better than a wrong one.
        return "を" if next_word.dictionary_form.endswith("す") and not is_person else ""
    return "の"


def _conjugate_past(verb: Token) -> str:
    """Return the plain past of a verb that is in its ます stem."""
    if not verb.conjugation_type.startswith("五段"):
        return verb.surface + "た"
    stem, ending = verb.dictionary_form[:-1], verb.dictionary_form[-1]
    return stem + (
        "った" if verb.normalized_form == "行く" else _POLITE_PAST_ENDINGS.get(ending, "た")
    )
