"""Parses a question into its intent, period and search terms."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from hitokoma.text_analysis.actions import Action, load_actions
from hitokoma.text_analysis.dates import DatePhrase, DateRange, find_date_phrase
from hitokoma.text_analysis.grammar import get_word_class, is_in_word_class, load_grammar
from hitokoma.text_analysis.index_keys import build_word_key
from hitokoma.text_analysis.intents import Intent, Occurrence
from hitokoma.text_analysis.modality import Marker, Modality, find_markers
from hitokoma.text_analysis.parsed_text import ParsedText, parse_text
from hitokoma.text_analysis.quantities import Dimension, Superlative, find_superlative
from hitokoma.text_analysis.questions.frames import QuestionFrame, is_small_talk, parse_frame
from hitokoma.text_analysis.questions.intent_resolution import resolve_intent
from hitokoma.text_analysis.questions.restatement import (
    append_period_particle,
    restate_diary_question,
    restate_question,
)
from hitokoma.text_analysis.questions.segments import split_segments
from hitokoma.text_analysis.questions.spelling import standardize_spelling
from hitokoma.text_analysis.questions.term_selection import (
    complete_terms,
    create_photo_terms,
    find_paraphrase_keys,
    select_action_mentions,
    select_content_terms,
)
from hitokoma.text_analysis.questions.terms import Term
from hitokoma.text_analysis.words import is_content_word, is_negated, is_verb

PLAN_MODALITIES = frozenset([Modality.INTENDED])
_UPCOMING_PLAN = re.compile("の予定(?!だった|で)")


@dataclass(frozen=True)
class Question:
    # The kind of value asked for. With asks_most_frequent, the kind of value that is ranked.
    intent: Intent
    asks_most_frequent: bool
    occurrence: Occurrence | None
    dimension: Dimension | None
    superlative: Superlative | None
    date_range: DateRange | None
    terms: tuple[Term, ...]
    actions: tuple[Action, ...]
    # The keys of concepts that several words of the question express together.
    paraphrase_keys: frozenset[str]
    # The modalities under which a mention in an entry counts.
    modalities: frozenset[Modality]
    # The question is about what was written, so a wish will do if nothing happened.
    includes_mentions: bool
    # The verb is non-past: ディズニーいつ行くんだっけ?
    may_ask_about_plan: bool
    # The question has no topic but good memories: 一番の思い出は? 去年楽しかったことは?
    asks_for_highlights: bool
    # The question asks for the time since the event: 髪を切ってから何日?
    asks_elapsed_time: bool
    asks_weekday: bool
    # The diarist is the stated subject: 私が風邪をひいたのは?
    is_about_self: bool
    # The keys of all verbs, including those that a noun makes redundant as terms: 桜が咲く.
    verb_keys: frozenset[str]
    # The period as an adverb, with which an answer can begin: 去年の夏に.
    period_adverb: str
    # The particle after 誰, which tells a companion (と) from a giver (に, から).
    person_particle: str
    # The question as a noun phrase, with which the answer begins.
    subject: str
    # The amount that answers superlative, once the search has selected it.
    extreme_amount: str = ""

    def has_action(self, *names: str) -> bool:
        return any(action.name in names for action in self.actions)

    def get_counter(self) -> str:
        """Return the counter word in which occasions are counted."""
        dimension = self.dimension
        return dimension.name if dimension and dimension.can_count_occasions else "回"


def parse_question(text: str, today: date, *, use_date_range: bool = True) -> Question | None:
    """Return None if text asks nothing, as a greeting or punctuation alone does."""
    text = standardize_spelling(text)
    if is_small_talk(text):
        return None
    date_phrase = find_date_phrase(text, today, is_following=bool(_UPCOMING_PLAN.search(text)))
    return parse_dated_question(text, date_phrase, today, use_date_range=use_date_range)


def parse_dated_question(
    text: str, date_phrase: DatePhrase | None, today: date, *, use_date_range: bool
) -> Question | None:
    """Parse text, which is in standard spelling, with date_phrase as its period."""
    frame = parse_frame(date_phrase.remaining_text if date_phrase else text)
    if date_phrase and _names_every_year(date_phrase.text, frame):
        date_phrase, frame = None, parse_frame(text)
    period = date_phrase if use_date_range else None
    period_text = period.text if period else ""
    is_future = date_phrase is not None and date_phrase.date_range.start_date > today

    parsed = parse_text(frame.content)
    markers = [] if is_future else find_markers(parsed.tokens)
    content_terms = select_content_terms(parsed, markers, frame.dimension)
    actions = _find_actions(parsed, content_terms)
    if not (content_terms or actions or date_phrase or _asks_about_whole_diary(frame, parsed)):
        return None
    intent = resolve_intent(frame, parsed, content_terms)
    if content_terms or any(action.name != "do" for action in actions):
        terms = complete_terms(parsed, content_terms, actions, intent, has_period=bool(date_phrase))
        subject = restate_question(parsed, frame, intent, period_text)
    else:
        terms = create_photo_terms(parsed)
        subject = restate_diary_question(frame, intent, period_text, has_photo=bool(terms))

    is_plan = is_future or (frame.asks_for_plan and not markers)
    is_keyword = [term.text for term in terms] == [text]
    # A cancellation or a near miss answers 忘年会行った?, but not 行ったことある?
    asks_outcome = intent is Intent.YES_NO and not frame.asks_experience
    return Question(
        intent=intent,
        asks_most_frequent=frame.asks_most_frequent
        and intent not in (Intent.SUMMARY, Intent.QUANTITY),
        occurrence=_resolve_occurrence(frame, intent, actions),
        dimension=frame.dimension if intent is Intent.QUANTITY else None,
        superlative=find_superlative(text),
        date_range=period.date_range if period else None,
        terms=tuple(terms),
        actions=tuple(actions),
        paraphrase_keys=find_paraphrase_keys(parsed),
        modalities=PLAN_MODALITIES if is_plan else _select_modalities(parsed, markers),
        includes_mentions=frame.includes_mentions or is_keyword or asks_outcome,
        may_ask_about_plan=not markers and _asks_about_plan(frame, parsed),
        asks_for_highlights=_asks_for_highlights(frame, parsed, intent, terms),
        asks_elapsed_time=frame.asks_elapsed_time,
        asks_weekday="何曜" in text,
        is_about_self=frame.is_about_self,
        verb_keys=frozenset(
            build_word_key(token)
            for token in parsed.tokens
            if is_verb(token) and token.dictionary_form != "する"
        ),
        period_adverb=append_period_particle(period_text),
        person_particle=frame.person_particle,
        subject=subject,
    )


def _resolve_occurrence(
    frame: QuestionFrame, intent: Intent, actions: Sequence[Action]
) -> Occurrence | None:
    if frame.occurrence:
        return frame.occurrence
    if intent is Intent.WHEN and any(action.name == "start" for action in actions):
        return Occurrence.FIRST
    return Occurrence.LAST if frame.asks_elapsed_time else None


def _select_modalities(parsed: ParsedText, markers: Sequence[Marker]) -> frozenset[Modality]:
    names_intention = any(is_in_word_class(token, "intention_nouns") for token in parsed.tokens)
    has_only_locations = all(place.is_location for place in parsed.places)
    is_about_facts = has_only_locations and not markers and not names_intention
    return frozenset([Modality.FACTUAL] if is_about_facts else Modality)


def _names_every_year(date_text: str, frame: QuestionFrame) -> bool:
    """お盆に何した means the latest one, but 初めてのお盆 and お盆は何回 span the diary."""
    counts_times = frame.intent is Intent.COUNT or (
        frame.dimension is not None and frame.dimension.name == "回"
    )
    return (counts_times or frame.asks_experience or frame.occurrence is not None) and any(
        mention.span.text == date_text and mention.concept.name in load_grammar("calendar")
        for mention in parse_text(date_text).concepts
    )


def _asks_about_plan(frame: QuestionFrame, parsed: ParsedText) -> bool:
    """Return whether a question for a date, place or person ends in a verb's dictionary form."""
    segments = split_segments(parsed)
    asks_detail = frame.intent in (Intent.WHEN, Intent.WHERE, Intent.WHO)
    if len(segments) < 2 or not asks_detail or frame.asks_most_frequent or frame.occurrence:
        return False
    index = segments[-1].token_range[-1]
    token = parsed.tokens[index]
    is_non_past_verb = is_verb(token) and token.surface == token.dictionary_form
    return is_non_past_verb and is_content_word(parsed.tokens, index)


def _asks_for_highlights(
    frame: QuestionFrame, parsed: ParsedText, intent: Intent, terms: Sequence[Term]
) -> bool:
    if not terms:
        return frame.asks_for_highlights
    if len(terms) > 1 or intent in (Intent.COUNT, Intent.QUANTITY, Intent.WHO):
        return False
    tokens = parsed.tokens
    words = {*terms[0].list_concept_names(), *(token.normalized_form for token in tokens)}
    has_negation = any(is_negated(tokens, index) for index in range(len(tokens)))
    return not has_negation and not words.isdisjoint(get_word_class("enjoyment_words"))


def _find_actions(parsed: ParsedText, terms: Sequence[Term]) -> list[Action]:
    """A question that names a meal is about eating even without a verb: 昨日の晩ごはんは?"""
    actions = [mention.action for mention in select_action_mentions(parsed)]
    names_meal = any(term.is_in_concept_group("meals") for term in terms)
    return actions or ([load_actions()["eat"]] if names_meal else [])


def _asks_about_whole_diary(frame: QuestionFrame, parsed: ParsedText) -> bool:
    """Return whether a question without terms is complete: どこにいた? or 最初の日記は?"""
    if frame.is_about_writing or frame.asks_for_highlights or frame.asks_for_plan:
        return True
    if any(is_in_word_class(token, "diary_words") for token in parsed.tokens):
        return True
    has_content = any(segment.text != "いた" for segment in split_segments(parsed))
    return frame.intent not in (None, Intent.WHEN, Intent.WHAT) and not has_content
