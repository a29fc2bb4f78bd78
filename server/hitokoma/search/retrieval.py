"""Combines the matches of a question's terms into the entries that answer it, or abstains."""

from dataclasses import dataclass, replace

from hitokoma.ai.provider import AiProvider
from hitokoma.search.index import DiaryIndex, IndexedEntry
from hitokoma.search.matching import find_unrealized_mentions, match_term
from hitokoma.search.narrowing import Narrowing
from hitokoma.search.noun_fallback import find_entries_by_nouns
from hitokoma.search.similarity import find_related_entries
from hitokoma.search.subjects import find_entries_about_others, is_omissible_subject
from hitokoma.search.topical_scores import find_closest_entries
from hitokoma.text_analysis.intents import Intent
from hitokoma.text_analysis.questions.parser import Question
from hitokoma.text_analysis.questions.terms import Term, TermKind


@dataclass(frozen=True)
class Retrieval:
    entries: set[IndexedEntry]
    # Some term is only paraphrased by the entries, or is missing from them.
    is_approximate: bool

    def get_exact_entries(self) -> set[IndexedEntry]:
        return set() if self.is_approximate else self.entries


def retrieve_entries(index: DiaryIndex, question: Question, provider: AiProvider) -> Retrieval:
    """Return the entries of the question's period that satisfy its terms."""
    candidates = index.find_entries_in_range(question.date_range)
    retrieval = _retrieve_among(index, question, provider, candidates)
    if retrieval.is_approximate or not retrieval.entries:
        without_subject = _retrieve_without_subject(index, question, provider, candidates)
        entries = (
            without_subject.get_exact_entries()
            or retrieval.entries
            or without_subject.entries
            or find_entries_by_nouns(index, question, candidates)
        )
        retrieval = Retrieval(entries, is_approximate=True)
    if retrieval.is_approximate and _expects_one_event(question) and len(retrieval.entries) > 2:
        text = " ".join(term.text for term in question.terms if not term.is_proper_noun)
        closest = find_closest_entries(index, text, retrieval.entries, provider)
        return Retrieval(closest or retrieval.entries, is_approximate=True)
    return retrieval


def _retrieve_among(
    index: DiaryIndex, question: Question, provider: AiProvider, candidates: set[IndexedEntry]
) -> Retrieval:
    matches = {term: match_term(index, question, term) for term in question.terms}
    if _is_cancelled(index, question, matches, candidates):
        return Retrieval(set(), is_approximate=False)
    narrowing = Narrowing(index, question, provider, matches, candidates)
    narrowing.apply_terms()
    if narrowing.candidates and not narrowing.is_approximate:
        return Retrieval(narrowing.candidates, is_approximate=False)

    # Together the words may name an event that a note describes in others: 育休から復帰 is 復職.
    for term in question.terms:
        if term.is_proper_noun or term.kind is TermKind.PERSON:
            candidates = candidates & matches[term]
    event = Term("", TermKind.THING, frozenset(), related_keys=question.paraphrase_keys)
    paraphrases = find_related_entries(index, event, candidates, is_narrow=False)
    entries = paraphrases & narrowing.candidates or paraphrases or narrowing.candidates
    return Retrieval(entries, is_approximate=True)


def _is_cancelled(
    index: DiaryIndex,
    question: Question,
    matches: dict[Term, set[IndexedEntry]],
    candidates: set[IndexedEntry],
) -> bool:
    """Return whether the period's only entries with every noun say that it did not happen."""
    nouns = [term for term in question.terms if term.kind is not TermKind.PREDICATE]
    if question.includes_mentions or not question.date_range:
        return False
    if candidates.intersection(*(matches[term] for term in nouns)):
        return False
    mentions = (matches[term] | find_unrealized_mentions(index, question, term) for term in nouns)
    return bool(candidates.intersection(*mentions))


def _retrieve_without_subject(
    index: DiaryIndex, question: Question, provider: AiProvider, candidates: set[IndexedEntry]
) -> Retrieval:
    subjects = [term for term in question.terms if is_omissible_subject(index, term)]
    other_terms = tuple(term for term in question.terms if term not in subjects)
    if len(subjects) != 1 or not other_terms:
        return Retrieval(set(), is_approximate=False)
    candidates = candidates - find_entries_about_others(index, subjects[0])
    return _retrieve_among(index, replace(question, terms=other_terms), provider, candidates)


def _expects_one_event(question: Question) -> bool:
    return question.intent in (Intent.WHEN, Intent.WHERE, Intent.WHO) and not (
        question.occurrence or question.asks_most_frequent
    )
