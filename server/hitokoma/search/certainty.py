"""Decides whether entries that match every term also confirm the question."""

from collections.abc import Sequence
from functools import cache
from re import Pattern

from hitokoma.search.evidence import EvidenceExtractor
from hitokoma.search.index import DiaryIndex, IndexedEntry
from hitokoma.text_analysis.entry_analysis import Sentence
from hitokoma.text_analysis.grammar import compile_alternatives, load_grammar
from hitokoma.text_analysis.index_keys import OTHER_SUBJECT_KEY, KeyKind, build_key, select_keys
from hitokoma.text_analysis.intents import Intent
from hitokoma.text_analysis.questions.parser import Question
from hitokoma.text_analysis.questions.terms import TermKind


def is_unconfirmed(
    index: DiaryIndex,
    question: Question,
    matches: Sequence[IndexedEntry],
    extractor: EvidenceExtractor,
) -> bool:
    """A yes needs one match whose relevant sentence is a plain affirmative statement."""
    if _is_about_someone_else(index, question, matches):
        return True
    if question.has_action("give") and not any(_states_gift(question, item) for item in matches):
        return True
    return question.intent is Intent.YES_NO and all(
        any(map(_is_uncertain, extractor.rank_sentences(indexed)[:1])) for indexed in matches
    )


def _is_about_someone_else(
    index: DiaryIndex, question: Question, matches: Sequence[IndexedEntry]
) -> bool:
    """Return whether 車を買ったのは has matched only notes such as 弟が車を買った."""
    return (
        (question.intent is Intent.YES_NO or any(action.is_strict for action in question.actions))
        and not any(term.kind is TermKind.PERSON for term in question.terms)
        and index.find_entries([OTHER_SUBJECT_KEY]).issuperset(matches)
    )


def _states_gift(question: Question, indexed: IndexedEntry) -> bool:
    """A purchase shows a gift only in a sentence with the recipient: 妻に花を買った."""
    recipients = [term for term in question.terms if term.kind is TermKind.PERSON]
    return any(
        build_key(KeyKind.ACTION, "buy") not in sentence.keys
        or all(not term.keys.isdisjoint(sentence.keys) for term in recipients)
        for sentence in indexed.analysis.sentences
        if build_key(KeyKind.ACTION, "give") in sentence.keys
    )


def _is_uncertain(sentence: Sentence) -> bool:
    return bool(select_keys(sentence.keys, KeyKind.MODALITY) or _load_signs().search(sentence.text))


@cache
def _load_signs() -> Pattern[str]:
    return compile_alternatives(load_grammar("uncertainty")["signs"])
