"""Parses a question into its intent, period and search terms."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from datetime import date

from hitokoma.text_analysis.actions import Action, ActionMention, load_actions
from hitokoma.text_analysis.dates import DateRange, find_date_phrase
from hitokoma.text_analysis.grammar import load_grammar
from hitokoma.text_analysis.index_keys import KeyKind, build_key
from hitokoma.text_analysis.intents import Intent, Occurrence
from hitokoma.text_analysis.modality import Marker, Modality, find_markers
from hitokoma.text_analysis.parsed_text import ParsedText, parse_text
from hitokoma.text_analysis.quantities import Dimension
from hitokoma.text_analysis.questions.frames import QuestionFrame, parse_frame
from hitokoma.text_analysis.questions.restatement import ends_with_predicate, restate_question
from hitokoma.text_analysis.questions.spelling import standardize_spelling
from hitokoma.text_analysis.questions.term_extraction import extract_terms
from hitokoma.text_analysis.questions.terms import Necessity, Term, TermKind
from hitokoma.text_analysis.words import get_token_range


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
    # The modalities under which a mention in an entry counts.
    modalities: frozenset[Modality]
    # The question as a noun phrase, with which the answer begins.
    subject: str

    def has_action(self, *names: str) -> bool:
        return any(action.name in names for action in self.actions)

    def get_counter(self) -> str:
        """Return the counter word in which occasions are counted."""
        return (
            self.dimension.name if self.dimension and self.dimension.can_count_occasions else "回"
        )


def parse_question(text: str, today: date, *, use_date_range: bool = True) -> Question:
    text = standardize_spelling(text)
    date_phrase = find_date_phrase(text, today)
    frame = parse_frame(text.replace(date_phrase.text, " ", 1) if date_phrase else text)
    period = date_phrase if use_date_range else None

    parsed = parse_text(frame.content)
    markers = find_markers(parsed.tokens)
    action_mentions = _select_action_mentions(parsed)
    intent = _resolve_intent(frame, parsed)
    terms = extract_terms(
        parsed, _find_grammatical_indexes(parsed, frame, action_mentions, markers)
    )
    actions = [mention.action for mention in action_mentions] or _infer_actions(terms)
    terms += _create_action_terms(actions, terms, intent)
    terms += [_create_modality_term(marker.modality) for marker in markers[-1:]]

    asks_start = any(action.name == "start" for action in actions) and intent is Intent.WHEN
    includes_mentions = frame.includes_mentions or not all(
        place.is_location for place in parsed.places
    )
    return Question(
        intent=intent,
        asks_most_frequent=frame.asks_most_frequent,
        occurrence=frame.occurrence or (Occurrence.FIRST if asks_start else None),
        dimension=frame.dimension if intent is Intent.QUANTITY else None,
        date_range=period.date_range if period else None,
        terms=tuple(_require_some_term(terms, has_period=date_phrase is not None)),
        actions=tuple(actions),
        modalities=frozenset(Modality if includes_mentions or markers else [Modality.FACTUAL]),
        subject=restate_question(parsed, frame, intent, period.text if period else ""),
    )


def _resolve_intent(frame: QuestionFrame, parsed: ParsedText) -> Intent:
    if frame.dimension and frame.intent in (None, Intent.WHAT, Intent.COUNT, Intent.SUMMARY):
        return Intent.QUANTITY
    if frame.intent:
        return frame.intent
    if frame.asks_experience or (ends_with_predicate(parsed.tokens) and frame.asks_confirmation):
        return Intent.YES_NO
    if frame.occurrence and ends_with_predicate(parsed.tokens):
        return Intent.WHEN
    has_predicate = any(token.is_predicate for token in parsed.tokens)
    return Intent.WHAT if has_predicate or frame.asks_most_frequent else Intent.SUMMARY


def _select_action_mentions(parsed: ParsedText) -> list[ActionMention]:
    """Return the verbs that name an action, unless they end a longer concept (熱が出る)."""
    return [
        mention
        for mention in parsed.actions
        if not mention.is_cue
        and len(mention.span.text) >= len(parsed.tokens[mention.span.token_start].surface)
        and not any(
            concept.span.contains(mention.span) and concept.span != mention.span
            for concept in parsed.concepts
            if not concept.is_implied
        )
    ]


def _find_grammatical_indexes(
    parsed: ParsedText,
    frame: QuestionFrame,
    action_mentions: Sequence[ActionMention],
    markers: Sequence[Marker],
) -> set[int]:
    """Return the tokens that express the action, the modality or the dimension asked for."""
    indexes = {index for mention in action_mentions for index in get_token_range(mention.span)}
    indexes.update(index for marker in markers for index in marker.token_range)
    if frame.dimension:
        pattern = frame.dimension.question_pattern
        indexes.update(
            index for index, token in enumerate(parsed.tokens) if pattern.fullmatch(token.surface)
        )
    return indexes


def _infer_actions(terms: Sequence[Term]) -> list[Action]:
    """A question that names a meal is about eating: 昨日の晩ごはんは?"""
    return [load_actions()["eat"]] if any(map(_is_meal, terms)) else []


def _is_meal(term: Term) -> bool:
    meal_names = load_grammar("concept_groups")["meal_hours"]
    return term.concept is not None and term.concept.name in meal_names


def _create_action_terms(
    actions: Sequence[Action], terms: Sequence[Term], intent: Intent
) -> Iterator[Term]:
    term_kinds = {term.kind for term in terms if term.necessity is Necessity.REQUIRED}
    for action in actions:
        is_presumed = not term_kinds.isdisjoint(action.presumed_term_kinds)
        # Going somewhere shows in an entry's place, and doing something in any entry.
        if action.name in ("do", "go") or (is_presumed and intent is not Intent.WHAT):
            continue
        necessity = Necessity.REQUIRED if action.is_strict else Necessity.EXPECTED
        yield Term(
            text="",
            kind=TermKind.PREDICATE,
            keys=frozenset([build_key(KeyKind.ACTION, action.name)]),
            necessity=Necessity.OPTIONAL if is_presumed else necessity,
            action=action,
        )


def _create_modality_term(modality: Modality) -> Term:
    keys = frozenset([build_key(KeyKind.MODALITY, modality)])
    return Term("", TermKind.PREDICATE, keys, Necessity.EXPECTED)


def _require_some_term(terms: Sequence[Term], *, has_period: bool) -> Sequence[Term]:
    """Optional terms alone would match the whole diary: 一人で過ごしたのはいつ?"""
    if has_period or any(term.necessity is not Necessity.OPTIONAL for term in terms):
        return terms
    return [replace(term, necessity=Necessity.EXPECTED) for term in terms]
