"""Decides what a question asks for when its interrogative is missing or is a bare 何."""

from collections.abc import Sequence

from hitokoma.text_analysis.grammar import is_in_word_class
from hitokoma.text_analysis.intents import Intent
from hitokoma.text_analysis.parsed_text import ParsedText
from hitokoma.text_analysis.questions.frames import QuestionFrame
from hitokoma.text_analysis.questions.segments import Segment, split_segments
from hitokoma.text_analysis.questions.term_selection import select_action_mentions
from hitokoma.text_analysis.questions.terms import Term, TermKind
from hitokoma.text_analysis.words import is_verb


def resolve_intent(frame: QuestionFrame, parsed: ParsedText, terms: Sequence[Term]) -> Intent:
    segments = split_segments(parsed)
    ends_with_verb = bool(segments) and is_verb(parsed.tokens[segments[-1].token_range.start])
    if frame.dimension and frame.intent is None and ends_with_verb and frame.asks_confirmation:
        return Intent.YES_NO
    may_ask_amount = frame.intent in (None, Intent.WHAT, Intent.COUNT, Intent.SUMMARY)
    if frame.dimension and (may_ask_amount or (frame.is_about_writing and not terms)):
        return Intent.QUANTITY
    if frame.intent and frame.intent is not Intent.WHAT:
        return frame.intent
    if not terms and not parsed.actions:
        return Intent.WHEN if frame.occurrence else Intent.SUMMARY
    topics = [term for term in terms if term.kind is not TermKind.PREDICATE]
    if frame.intent is None and not frame.occurrence and _ends_with_diary_word(parsed, segments):
        return Intent.SUMMARY
    if segments and segments[-1].text.endswith("名前"):
        return Intent.WHAT
    if frame.intent is None and segments and segments[-1].text.endswith("日"):
        return Intent.WHEN
    if segments and not segments[-1].is_noun:
        if frame.intent is None and (frame.asks_experience or frame.asks_confirmation):
            return Intent.YES_NO
        return frame.intent or _infer_omitted_interrogative(parsed, topics)
    is_modified = frame.asks_most_frequent or not all(segment.is_noun for segment in segments)
    if not is_modified:
        names_meal = any(term.is_in_concept_group("meals") for term in topics)
        if frame.intent or names_meal:
            return Intent.WHAT
        return Intent.WHEN if frame.occurrence else Intent.SUMMARY
    head_kind = (
        topics[-1].kind
        if topics and topics[-1].particle in ("", "は", "って", "を", "の")
        else None
    )
    if head_kind is TermKind.PLACE and topics[-1].concept:
        return Intent.WHERE
    return Intent.WHO if head_kind is TermKind.PERSON and topics[-1].concept else Intent.WHAT


def _ends_with_diary_word(parsed: ParsedText, segments: Sequence[Segment]) -> bool:
    end = segments[-1].token_range.stop if segments else 0
    return any(is_in_word_class(token, "diary_words") for token in parsed.tokens[end:])


def _infer_omitted_interrogative(parsed: ParsedText, topics: Sequence[Term]) -> Intent:
    """…したのは? asks for the verb's object if that is missing, and otherwise for the date."""
    actions = [mention.action for mention in select_action_mentions(parsed)]
    oblique_particles = {"で", "から", "に"} - {action.particle for action in actions}
    has_object = any(
        term.kind is not TermKind.PERSON and term.particle not in oblique_particles
        for term in topics
    )
    if has_object or not actions:
        return Intent.WHEN
    if any(action.object_concept_names or action.name in ("receive", "give") for action in actions):
        return Intent.WHAT
    if actions[-1].name == "meet" and not topics:
        return Intent.WHO
    return Intent.WHERE if actions[-1].name == "go" else Intent.WHEN
