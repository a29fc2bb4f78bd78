"""Combines the matches of a question's terms into the entries that answer it, or abstains."""

from dataclasses import dataclass

from hitokoma.ai.provider import AiProvider
from hitokoma.search.index import DiaryIndex, IndexedEntry
from hitokoma.search.matching import find_unrealized_mentions, match_term
from hitokoma.search.similarity import find_similar_entries
from hitokoma.text_analysis.grammar import get_concept_group, is_in_concept_group
from hitokoma.text_analysis.noun_phrases import PhraseKind
from hitokoma.text_analysis.questions.parser import Question
from hitokoma.text_analysis.questions.terms import Necessity, Term, TermKind, get_concept_keys

# Terms that leave at most this many entries identify an event without the remaining terms.
MAX_SPECIFIC_MATCH_COUNT = 3


@dataclass(frozen=True)
class Retrieval:
    entries: set[IndexedEntry]
    # Some term is only paraphrased by the entries, or is missing from them.
    is_approximate: bool


def retrieve_entries(index: DiaryIndex, question: Question, provider: AiProvider) -> Retrieval:
    """Return the entries of the question's period that satisfy its terms."""
    return _Retriever(index, question, provider).retrieve_entries()


class _Retriever:
    """Narrows the period's entries by one term after another."""

    def __init__(self, index: DiaryIndex, question: Question, provider: AiProvider) -> None:
        self._index = index
        self._question = question
        self._provider = provider
        self._matches = {term: match_term(index, question, term) for term in question.terms}
        self._confirmed_terms: list[Term] = []
        self._candidates = set(index.get_entries())
        if date_range := question.date_range:
            start_date, end_date = date_range.start_date, date_range.end_date
            self._candidates = {
                entry for entry in self._candidates if start_date <= entry.local_date <= end_date
            }

    def retrieve_entries(self) -> Retrieval:
        is_approximate = False
        for term in sorted(self._question.terms, key=self._get_priority):
            if matches := self._candidates & self._matches[term]:
                self._candidates = matches
                self._confirmed_terms.append(term)
            elif self._candidates and term.necessity is not Necessity.OPTIONAL:
                self._candidates = self._relax_term(term)
                is_approximate = True
        return Retrieval(self._candidates, is_approximate)

    def _get_priority(self, term: Term) -> tuple[bool, bool, int, bool]:
        """Order terms so that one which may need relaxing has the others as its context."""
        return (
            term.necessity is Necessity.OPTIONAL,
            not self._matches[term],
            term.necessity.value,
            self._is_omissible_subject(term),
        )

    def _relax_term(self, term: Term) -> set[IndexedEntry]:
        """Return the candidates that remain plausible although none of them states term."""
        if find_unrealized_mentions(self._index, self._question, term) & self._candidates:
            return set()
        # A diarist who uses the word elsewhere would have used it here too.
        is_in_vocabulary = bool(self._matches[term]) and term.kind is not TermKind.PREDICATE
        if not is_in_vocabulary and (similar_entries := self._find_similar_entries(term)):
            return similar_entries
        if self._is_omissible_subject(term):
            return self._find_entries_without_subject(term)
        return self._candidates if self._can_waive(term) else set()

    def _find_similar_entries(self, term: Term) -> set[IndexedEntry]:
        has_context = any(other.kind is not TermKind.PREDICATE for other in self._confirmed_terms)
        return find_similar_entries(
            self._index, term, self._candidates, self._provider, has_context=has_context
        )

    def _is_omissible_subject(self, term: Term) -> bool:
        """Notes about one's own child or pet often have no subject: 初めて歩いた!"""
        if term.particle not in ("が", "は", "の"):
            return False
        if term.concept:
            return is_in_concept_group(term.concept, "called_by_name")
        return term.kind is TermKind.PERSON and len(self._matches[term]) > MAX_SPECIFIC_MATCH_COUNT

    def _find_entries_without_subject(self, term: Term) -> set[IndexedEntry]:
        if not self._confirmed_terms:
            return set()
        if term.concept:
            groups = get_concept_group("people") + get_concept_group("animals")
            return self._candidates - self._index.find_entries(get_concept_keys(groups))
        return {
            entry
            for entry in self._candidates
            if all(phrase.kind != PhraseKind.PERSON for phrase in entry.analysis.phrases)
        }

    def _can_waive(self, term: Term) -> bool:
        """Waive a verb, or the generic noun after a specific one (簿記の試験), for a rare topic."""
        terms = self._question.terms
        topics = [
            other
            for other in self._confirmed_terms
            if other.text and terms.index(other) < terms.index(term)
        ]
        if len(self._candidates) > MAX_SPECIFIC_MATCH_COUNT or not topics:
            return False
        if term.kind is TermKind.PREDICATE:
            return term.necessity is Necessity.EXPECTED
        return (
            term.kind is TermKind.THING
            and not term.is_proper_noun
            and any(
                topic.kind is TermKind.THING and topic.particle in ("", "の") for topic in topics
            )
        )
