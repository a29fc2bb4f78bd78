"""Restates a question as the subject of its answer: ラーメン食べたのいつ → ラーメンを食べたの."""

import re
from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from hitokoma.text_analysis.grammar import get_word_class, is_in_concept_group, is_in_word_class
from hitokoma.text_analysis.intents import Intent, Occurrence
from hitokoma.text_analysis.parsed_text import ParsedText
from hitokoma.text_analysis.questions.frames import QuestionFrame
from hitokoma.text_analysis.questions.particles import choose_particle, is_existential_verb
from hitokoma.text_analysis.questions.segments import Segment, split_segments
from hitokoma.text_analysis.words import get_surface, is_adverbial_noun

# The restatement of a longer question is rarely grammatical.
MAX_SEGMENT_COUNT = 5
# These periods take no に: 先月食べた, but 3月に食べた.
_DEICTIC_PERIOD = re.compile(
    "([今昨]日|きのう|おととい|[今先]々?[週月]|[今去昨]年|おととし|最近|[今昨][朝夜晩]|から|以降|て)$"
)
_NOUN_PARTICLE = re.compile("[がをにのやな]|([でとへ]|から|まで)の?|とか")
_VERB_PARTICLE = re.compile("[にな]")
_VOICE_AUXILIARIES = ("れる", "られる", "せる", "させる")
_MEASURING_VERBS = ("した", "出た", "あった", "かかった")
# Their answers give past dates, so 飼ってる becomes 飼った.
_DATING_INTENTS = (Intent.WHEN, Intent.YES_NO)
_TIME_NOUNS = ("日", "時", "とき")
_CLAUSE_ADVERBS = {Occurrence.FIRST: "初めて", Occurrence.LAST: "最後に", None: ""}
_NOUN_MODIFIERS = {Occurrence.FIRST: "初めての", Occurrence.LAST: "直近の", None: ""}
_NOUN_SUFFIXES = {
    Intent.WHO: "で一緒だったの",
    Intent.WHERE: "の場所",
    Intent.COUNT: "の記録",
    Intent.YES_NO: "の記録があるの",
}
_ENTRY_MODIFIERS = {Occurrence.FIRST: "最初の", Occurrence.LAST: "いちばん新しい", None: ""}
_PRESENCE_CLAUSES = {Intent.WHO: "一緒にいたの", Intent.WHERE: "いた場所"}


def restate_diary_question(
    frame: QuestionFrame, intent: Intent, period: str, *, has_photo: bool
) -> str:
    """Return the subject for a question that names no topic: 何件書いた? or 最初の日記は?"""
    if intent in _PRESENCE_CLAUSES:
        adverb = "いちばんよく" if frame.asks_most_frequent else ""
        return append_period_particle(period) + adverb + _PRESENCE_CLAUSES[intent]
    if intent is Intent.WHEN and frame.asks_most_frequent:
        noun = "記録がいちばん多いの"
    elif intent is Intent.QUANTITY and frame.dimension and frame.dimension.name == "日":
        noun = "写真のある日数" if has_photo else "記録日数"
    else:
        noun = ("写真のある" if has_photo else "") + _ENTRY_MODIFIERS[frame.occurrence] + "記録"
    return f"{period}の{noun}" if period else noun


def restate_question(parsed: ParsedText, frame: QuestionFrame, intent: Intent, period: str) -> str:
    """Return a noun phrase that は can follow, or an empty string if it would be ill-formed."""
    segments = split_segments(parsed)
    if not segments or len(segments) > MAX_SEGMENT_COUNT:
        return ""
    segments = _drop_existential_verb(parsed, _drop_after_topic(segments))
    is_attribute = is_in_word_class(parsed.tokens[segments[-1].token_range[-1]], "attribute_nouns")
    if intent is Intent.SUMMARY and is_attribute:
        segments = segments[:-1] or segments
    if intent is Intent.QUANTITY and frame.dimension and not frame.dimension.can_count_occasions:
        segments = _drop_measuring_verb(segments)
    segments[-1] = _end_sentence(parsed, segments[-1], intent)
    segments[:-1] = [
        replace(segment, particle=choose_particle(parsed, segment, following))
        for segment, following in pairwise(segments)
    ]
    if not _is_well_formed(parsed, segments, frame):
        return ""
    if all(segment.is_noun for segment in segments):
        modifier = "いちばん多い" if frame.asks_most_frequent else _NOUN_MODIFIERS[frame.occurrence]
        suffix = "" if intent is Intent.WHERE and modifier else _NOUN_SUFFIXES.get(intent, "")
        topic = modifier + _join_segments(segments) + suffix
        return f"{period}の{topic}" if period else topic
    if (
        period
        and segments[0].text in get_word_class("times_of_day")
        and segments[0].particle in ("", "に")
    ):
        period = f"{period}の{segments.pop(0).text}"
    return append_period_particle(period) + _restate_clause(parsed, segments, frame, intent)


def _is_well_formed(parsed: ParsedText, segments: Sequence[Segment], frame: QuestionFrame) -> bool:
    """Each noun needs one case particle, and a final verb needs the past tense or a habit."""
    last = segments[-1]
    if all(segment.is_noun for segment in segments):
        lacks_verb = any(segment.particle in ("が", "を", "に") for segment in segments)
        is_complete = not lacks_verb and (
            frame.intent is not Intent.WHO or frame.person_particle == "と"
        )
    else:
        is_complete = last.is_noun or last.text.endswith(("た", "だ")) or frame.asks_most_frequent
    # The proposition 息子を褒めた has every word of 褒められた.
    is_active = all(token.normalized_form not in _VOICE_AUXILIARIES for token in parsed.tokens)
    return (
        is_complete
        and is_active
        and all(_is_connected(parsed, *pair) for pair in pairwise(segments))
    )


def _is_connected(parsed: ParsedText, segment: Segment, following: Segment) -> bool:
    if segment.particle:
        return (_NOUN_PARTICLE if segment.is_noun else _VERB_PARTICLE).fullmatch(
            segment.particle
        ) is not None
    if segment.is_noun:
        return is_adverbial_noun(parsed.tokens[segment.token_range[-1]])
    return following.is_noun or segment.text.endswith(("て", "で", "く"))


def append_period_particle(period: str) -> str:
    return f"{period}に" if period and not _DEICTIC_PERIOD.search(period) else period


def _drop_after_topic(segments: list[Segment]) -> list[Segment]:
    """Keep only the topic of 倒れたのって、どんな時?"""
    for index, segment in enumerate(segments):
        if not segment.is_noun and re.match("[のん](は|って)", segment.particle):
            return segments[: index + 1]
    return segments


def _drop_existential_verb(parsed: ParsedText, segments: list[Segment]) -> list[Segment]:
    """Reduce 泣いた日ある to 泣いた, and 雪の日あった to 雪の日."""
    has_time_noun = len(segments) > 2 and segments[-2].text in _TIME_NOUNS
    if not (has_time_noun and is_existential_verb(parsed, segments[-1])):
        return segments
    return segments[:-1] if segments[-3].is_noun else segments[:-2]


def _drop_measuring_verb(segments: list[Segment]) -> list[Segment]:
    """Reduce 洗濯機いくらした to 洗濯機."""
    is_topic = len(segments) > 1 and segments[-2].particle in ("", "は", "には", "って")
    return segments[:-1] if is_topic and segments[-1].text in _MEASURING_VERBS else segments


def _end_sentence(parsed: ParsedText, segment: Segment, intent: Intent) -> Segment:
    """Keep the copula of 雨だったのはいつ, and make the verb of 髪を切ってから何日 past."""
    text = segment.text
    if intent is Intent.WHEN and get_surface(parsed.tokens, segment.token_range.stop) == "だっ":
        return replace(segment, text=f"{text}だった", particle="", is_noun=False)
    if not segment.is_noun:
        if intent in _DATING_INTENTS:
            text = re.sub("(?<=[っしいん][てで])い?る$", "", text)
        text = re.sub("で(から)?$", "だ", re.sub("(て(から)?|たり)$", "た", text))
    return replace(segment, text=text, particle="")


def _restate_clause(
    parsed: ParsedText, segments: list[Segment], frame: QuestionFrame, intent: Intent
) -> str:
    action_names = {mention.action.name for mention in parsed.actions}
    adverb = "" if "start" in action_names else _CLAUSE_ADVERBS[frame.occurrence]
    if frame.asks_most_frequent:
        adverb = "いちばんよく"
    counts_times = frame.dimension is not None and frame.dimension.name in ("回", "日")
    asks_about_object = intent in (Intent.WHAT, Intent.QUANTITY) and not counts_times
    is_reciprocal = "meet" in action_names or any(
        is_in_word_class(token, "reciprocal_verbs")
        for token in parsed.tokens[segments[-1].token_range.start :]
    )
    *arguments, last = segments
    agent = [arguments.pop(0)] if arguments and arguments[0].particle == "が" else []
    if last.is_noun:
        is_address = intent is Intent.WHERE and not frame.asks_most_frequent
        ending = f"{last.text}の場所" if is_address and _names_shop(parsed, last) else last.text
    elif asks_about_object and arguments and arguments[-1].particle == "を":
        # 鍋を食べた becomes 食べた鍋, because the answer is a kind or an amount of 鍋.
        return _join_segments(agent) + adverb + _relativize_object(arguments, last)
    elif frame.person_particle == "と" and not is_reciprocal:
        purpose = [arguments.pop()] if arguments and not arguments[-1].is_noun else []
        ending = f"一緒に{_join_segments(purpose)}{last.text}の"
    else:
        is_adjectival_noun = parsed.tokens[last.token_range[-1]].part_of_speech[0] == "形状詞"
        ending = f"{last.text.removesuffix('だった')}だった" if is_adjectival_noun else last.text
        ending += "相手" if frame.person_particle else "の"
    return _join_segments(agent) + adverb + _join_segments(arguments) + ending


def _names_shop(parsed: ParsedText, segment: Segment) -> bool:
    """An entry's place name gives the district of a shop, and rarely its name."""
    return any(
        mention.span.token_end == segment.token_range.stop
        and is_in_concept_group(mention.concept, "everyday_venues")
        for mention in parsed.concepts
    )


def _relativize_object(arguments: Sequence[Segment], verb: Segment) -> str:
    start = len(arguments) - 1
    while start > 0 and arguments[start - 1].particle in ("の", "な", ""):
        start -= 1
    object_text = _join_segments(arguments[start:]).removesuffix("を")
    return _join_segments(arguments[:start]) + verb.text + object_text


def _join_segments(segments: Sequence[Segment]) -> str:
    return "".join(segment.text + segment.particle for segment in segments)
