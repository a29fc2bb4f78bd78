"""The last step of retrieval, which ignores the verbs of a question."""

from collections.abc import Sequence
from dataclasses import replace

from hitokoma.search.index import DiaryIndex, IndexedEntry
from hitokoma.search.matching import find_unrealized_mentions, match_term
from hitokoma.search.narrowing import MAX_SPECIFIC_MATCH_COUNT
from hitokoma.text_analysis.intents import Intent
from hitokoma.text_analysis.modality import Modality
from hitokoma.text_analysis.normalization import fold_text
from hitokoma.text_analysis.questions.parser import Question
from hitokoma.text_analysis.questions.terms import Necessity, Term, TermKind

MIN_SPELLING_LENGTH = 2


def find_entries_by_nouns(
    index: DiaryIndex, question: Question, candidates: set[IndexedEntry]
) -> set[IndexedEntry]:
    """Return the few entries with the nouns of a question whose detail they state in other words.

    A date or a count would be that of another event, so those questions get no entries.
    """
    nouns = [
        term
        for term in question.terms
        if term.kind is not TermKind.PREDICATE and term.necessity is not Necessity.EXCLUDED
    ]
    asks_experience = question.intent is Intent.YES_NO and not question.includes_mentions
    if not nouns or asks_experience or question.intent in (Intent.WHEN, Intent.COUNT):
        return set()
    if question.includes_mentions:
        question = replace(question, modalities=frozenset(Modality))
    topic, *details = (_match_noun(index, question, term, nouns) & candidates for term in nouns)
    entries = topic.intersection(*details)
    # A note rarely has the word for an attribute: 中島君の仕事, 竿の修理代.
    if nouns[0].particle == "の" and nouns[0].kind is not TermKind.PLACE and not question.verb_keys:
        entries = entries or topic
    return entries if len(entries) <= MAX_SPECIFIC_MATCH_COUNT else set()


def _match_noun(
    index: DiaryIndex, question: Question, noun: Term, nouns: Sequence[Term]
) -> set[IndexedEntry]:
    """Fall back to the spelling, because Sudachi splits 初給料 differently in different texts."""
    if matches := match_term(index, question, noun):
        return matches
    bounds = (noun.token_range.start, noun.token_range.stop)
    spelling = "".join(
        fold_text(term.text)
        for term in nouns
        if term.token_range.start in bounds or term.token_range.stop in bounds
    )
    if len(spelling) < MIN_SPELLING_LENGTH:
        return set()
    spelled = {entry for entry in index.get_entries() if spelling in entry.folded_text}
    return spelled - find_unrealized_mentions(index, question, noun)
