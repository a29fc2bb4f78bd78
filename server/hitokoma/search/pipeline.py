"""From a question to the prompt that a provider answers."""

from collections.abc import Sequence
from datetime import date

from hitokoma.ai.prompts import AnswerFacts, AnswerPrompt, ValueCount
from hitokoma.ai.provider import AiProvider
from hitokoma.search.answer_subjects import build_record_subject, can_restate_question
from hitokoma.search.comparison import compare_alternatives
from hitokoma.search.counting import count_occasions, group_by_value, list_leading_entries
from hitokoma.search.evidence import EvidenceExtractor
from hitokoma.search.index import DiaryIndex, IndexedEntry
from hitokoma.search.interpretation import interpret_question
from hitokoma.search.kana_spellings import respell_question
from hitokoma.search.ranking import rank_entries, select_answering_entries
from hitokoma.search.relative_periods import find_relative_period
from hitokoma.search.retrieval import Retrieval
from hitokoma.text_analysis.index_keys import KeyKind, build_key
from hitokoma.text_analysis.intents import Intent
from hitokoma.text_analysis.questions.comparisons import parse_comparison
from hitokoma.text_analysis.questions.parser import Question, parse_dated_question, parse_question

MAX_PROMPT_ENTRY_COUNT = 40
MAX_RANKED_VALUE_COUNT = 3


def build_answer_prompt(
    index: DiaryIndex, question: str, today: date, provider: AiProvider, use_date_range: bool = True
) -> AnswerPrompt:
    """Return the prompt for question. A prompt without entries means that nothing matches.

    With use_date_range false, the question's date phrase is ignored.
    """
    text = respell_question(index, question)
    if comparison := parse_comparison(text, today):
        facts, compared = compare_alternatives(index, comparison, today, provider)
        entries = tuple(indexed.entry for indexed in compared)
        return AnswerPrompt(question, Intent.WHAT, today, None, facts, entries)
    if period := find_relative_period(index, text, today, provider):
        parsed = parse_dated_question(text, period, today, use_date_range=use_date_range)
    else:
        parsed = parse_question(text, today, use_date_range=use_date_range)
    if parsed is None:
        return AnswerPrompt(question, Intent.SUMMARY, today, None, AnswerFacts(), ())
    parsed, retrieval = interpret_question(index, parsed, today, provider)
    return _build_prompt_from_matches(index, question, today, parsed, retrieval)


def _build_prompt_from_matches(
    index: DiaryIndex, question: str, today: date, parsed: Question, retrieval: Retrieval
) -> AnswerPrompt:
    matches = select_answering_entries(index, parsed, retrieval.entries)
    if not matches:
        return AnswerPrompt(question, parsed.intent, today, parsed.date_range, AnswerFacts(), ())

    value_intent = _resolve_intent(index, parsed, matches)
    extractor = EvidenceExtractor(parsed, value_intent, index.get_aliases())
    groups = group_by_value(parsed, matches, extractor) if parsed.asks_most_frequent else []
    cited = list_leading_entries(groups) if groups else matches
    ranked = rank_entries(index, parsed, cited, MAX_PROMPT_ENTRY_COUNT)
    intent = Intent.MOST_FREQUENT if groups else value_intent
    evidence_by_entry = extractor.collect_evidence(ranked)
    weak_matches = set(ranked) - evidence_by_entry.keys()
    matches = [indexed for indexed in matches if indexed not in weak_matches]
    ranked, evidence = list(evidence_by_entry), tuple(evidence_by_entry.values())
    is_approximate = retrieval.is_approximate
    is_confirmed = not is_approximate and can_restate_question(
        parsed, intent, evidence, len(matches)
    )
    record_subject = build_record_subject(parsed, intent, is_approximate=is_approximate)
    facts = AnswerFacts(
        subject=parsed.subject if is_confirmed else record_subject,
        occurrence=parsed.occurrence,
        is_approximate=is_approximate,
        is_confirmed=is_confirmed,
        match_count=len(matches),
        has_weak_matches=bool(weak_matches),
        occasion_count=count_occasions(parsed, matches),
        counter=parsed.get_counter(),
        first_date=matches[0].local_date,
        last_date=matches[-1].local_date,
        elapsed_day_count=(today - ranked[0].local_date).days if parsed.asks_elapsed_time else 0,
        most_frequent=tuple(
            ValueCount(value, len(entries)) for value, entries in groups[:MAX_RANKED_VALUE_COUNT]
        ),
        evidence=evidence,
    )
    entries = tuple(indexed.entry for indexed in ranked)
    return AnswerPrompt(question, intent, today, parsed.date_range, facts, entries)


def _resolve_intent(
    index: DiaryIndex, question: Question, matches: Sequence[IndexedEntry]
) -> Intent:
    """何冊 asks for the amount that the entries state (5冊), or else for their number."""
    dimension = question.dimension
    if dimension is None or not dimension.can_count_occasions:
        return question.intent
    with_amount = index.find_entries([build_key(KeyKind.DIMENSION, dimension.name)])
    return Intent.QUANTITY if with_amount.issuperset(matches) else Intent.COUNT
