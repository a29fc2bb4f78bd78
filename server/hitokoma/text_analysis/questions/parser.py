"""Parses a question into its intent, period and search terms."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date

from hitokoma.text_analysis.actions import Action, load_actions
from hitokoma.text_analysis.dates import DateRange, find_date_phrase
from hitokoma.text_analysis.grammar import get_word_class, is_in_word_class, load_grammar
from hitokoma.text_analysis.intents import Intent, Occurrence
from hitokoma.text_analysis.modality import Modality, find_markers
from hitokoma.text_analysis.parsed_text import ParsedText, parse_text
from hitokoma.text_analysis.quantities import Dimension
from hitokoma.text_analysis.questions.frames import QuestionFrame, parse_frame
from hitokoma.text_analysis.questions.intent_resolution import resolve_intent
from hitokoma.text_analysis.questions.restatement import restate_question
from hitokoma.text_analysis.questions.segments import split_segments
from hitokoma.text_analysis.questions.spelling import standardize_spelling
from hitokoma.text_analysis.questions.term_selection import (
    create_action_terms,
    find_paraphrase_keys,
    merge_action_alternatives,
    select_action_mentions,
    select_content_terms,
)
from hitokoma.text_analysis.questions.terms import Necessity, Term
from hitokoma.text_analysis.words import is_content_word, is_negated, is_verb


@dataclass(frozen=True)
class Question:
    # The kind of value asked for. With asks_most_frequent, the kind of value that is ranked.
    intent: Intent
    asks_most_frequent: bool
    occurrence: Occurrence | None
    dimension: Dimension | None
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
    asks_about_plan: bool
    # The question has only a period and a word of enjoyment: 去年楽しかったことは?
    asks_for_highlights: bool
    # The diarist is the stated subject: 私が風邪をひいたのは?
    is_about_self: bool
    # The question as a noun phrase, with which the answer begins.
    subject: str

    def has_action(self, *names: str) -> bool:
        return any(action.name in names for action in self.actions)

    def get_counter(self) -> str:
        """Return the counter word in which occasions are counted."""
        dimension = self.dimension
        return dimension.name if dimension and dimension.can_count_occasions else "回"


def parse_question(text: str, today: date, *, use_date_range: bool = True) -> Question | None:
    """Return None if text asks nothing, as a greeting or punctuation alone does."""
    text = standardize_spelling(text)
    date_phrase = find_date_phrase(text, today)
    frame = parse_frame(date_phrase.remaining_text if date_phrase else text)
    if date_phrase and _names_every_year(date_phrase.text, frame):
        date_phrase, frame = None, parse_frame(text)
    period = date_phrase if use_date_range else None

    parsed = parse_text(frame.content)
    markers = find_markers(parsed.tokens)
    terms = select_content_terms(parsed, markers, frame.dimension)
    actions = _find_actions(parsed, terms)
    if not (terms or actions or date_phrase or _asks_about_whole_diary(frame, parsed)):
        return None
    intent = resolve_intent(frame, parsed, terms)
    ends_with_venue = len(terms) > 1 and terms[-1].text in get_word_class("generic_venues")
    if intent is Intent.WHERE and ends_with_venue:
        terms.pop()
    terms += merge_action_alternatives(parsed, list(create_action_terms(actions, terms, intent)))
    if not date_phrase and all(term.necessity is Necessity.OPTIONAL for term in terms):
        terms = [replace(term, necessity=Necessity.EXPECTED) for term in terms]

    asks_start = intent is Intent.WHEN and any(action.name == "start" for action in actions)
    is_about_facts = not markers and all(place.is_location for place in parsed.places)
    is_keyword = [term.text for term in terms] == [text]
    return Question(
        intent=intent,
        asks_most_frequent=frame.asks_most_frequent,
        occurrence=frame.occurrence or (Occurrence.FIRST if asks_start else None),
        dimension=frame.dimension if intent is Intent.QUANTITY else None,
        date_range=period.date_range if period else None,
        terms=tuple(terms),
        actions=tuple(actions),
        paraphrase_keys=find_paraphrase_keys(parsed),
        modalities=frozenset([Modality.FACTUAL] if is_about_facts else Modality),
        includes_mentions=frame.includes_mentions or is_keyword,
        asks_about_plan=not markers and _asks_about_plan(frame, parsed),
        asks_for_highlights=bool(period)
        and intent is Intent.WHAT
        and _names_only_enjoyment(parsed, terms),
        is_about_self=frame.is_about_self,
        subject=restate_question(parsed, frame, intent, period.text if period else ""),
    )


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


def _names_only_enjoyment(parsed: ParsedText, terms: Sequence[Term]) -> bool:
    if len(terms) != 1 or terms[0].concept is None:
        return False
    has_negation = any(is_negated(parsed.tokens, index) for index in range(len(parsed.tokens)))
    return not has_negation and terms[0].concept.name in get_word_class("enjoyment_words")


def _find_actions(parsed: ParsedText, terms: Sequence[Term]) -> list[Action]:
    """A question that names a meal is about eating even without a verb: 昨日の晩ごはんは?"""
    actions = [mention.action for mention in select_action_mentions(parsed)]
    names_meal = any(term.is_in_concept_group("meals") for term in terms)
    return actions or ([load_actions()["eat"]] if names_meal else [])


def _asks_about_whole_diary(frame: QuestionFrame, parsed: ParsedText) -> bool:
    """Return whether a question without terms is complete: どこ行った? or 最初の日記は?"""
    if any(is_in_word_class(token, "diary_words") for token in parsed.tokens):
        return True
    return frame.intent not in (None, Intent.WHEN, Intent.WHAT) and not split_segments(parsed)
