"""Combines the matches of a question's terms into the entries that answer it, or abstains."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from hitokoma.ai.provider import AiProvider
from hitokoma.search.index import DiaryIndex, IndexedEntry
from hitokoma.search.matching import find_unrealized_mentions, match_term
from hitokoma.search.similarity import find_similar_entries
from hitokoma.text_analysis.grammar import get_concept_group
from hitokoma.text_analysis.index_keys import get_concept_keys
from hitokoma.text_analysis.noun_phrases import PhraseKind
from hitokoma.text_analysis.questions.parser import Question
from hitokoma.text_analysis.questions.terms import Necessity, Term, TermKind

# Terms that leave at most this many entries identify an event without the remaining terms.
MAX_SPECIFIC_MATCH_COUNT = 3


@dataclass(frozen=True)
class Retrieval:
    entries: set[IndexedEntry]
    # Some term is only paraphrased by the entries, or is missing from them.
    is_approximate: bool


def retrieve_entries(index: DiaryIndex, question: Question, provider: AiProvider) -> Retrieval:
    """Return the entries of the question's period that satisfy its terms."""
    candidates = index.find_entries_in_range(question.date_range)
    matches = {term: match_term(index, question, term) for term in question.terms}
    retrieval = _Narrowing(index, question, provider, matches, candidates).apply_terms()
    subjects = [term for term in matches if _is_omissible_subject(index, term, len(matches[term]))]
    if retrieval.entries or len(subjects) != 1 or len(matches) == 1:
        return retrieval

    del matches[subjects[0]]
    retrieval = _Narrowing(index, question, provider, matches, candidates).apply_terms()
    entries = set() if retrieval.is_approximate else retrieval.entries
    return Retrieval(_exclude_other_subjects(index, subjects[0], entries), is_approximate=True)


@dataclass
class _Narrowing:
    """Narrows the candidates by one term after another."""

    index: DiaryIndex
    question: Question
    provider: AiProvider
    matches: dict[Term, set[IndexedEntry]]
    candidates: set[IndexedEntry]
    confirmed_terms: list[Term] = field(default_factory=list)

    def apply_terms(self) -> Retrieval:
        is_approximate = False
        for term in sorted(self.matches, key=self._get_priority):
            if term.necessity is Necessity.EXCLUDED:
                self.candidates = self.candidates - self.matches[term]
            elif narrowed := self.candidates & self.matches[term]:
                self.candidates = narrowed
                self.confirmed_terms.append(term)
            elif self.candidates and term.necessity is not Necessity.OPTIONAL:
                self.candidates = self._relax_term(term)
                is_approximate = True
        return Retrieval(self.candidates, is_approximate)

    def _get_priority(self, term: Term) -> tuple[bool, bool, int]:
        """Order terms so that one which may need relaxing has the others as its context."""
        return term.necessity is Necessity.OPTIONAL, not self.matches[term], term.necessity.value

    def _relax_term(self, term: Term) -> set[IndexedEntry]:
        """Return the candidates that remain plausible although none of them states term."""
        if (
            unrealized := find_unrealized_mentions(self.index, self.question, term)
            & self.candidates
        ):
            return unrealized if self.question.includes_mentions else set()
        # A diarist who uses the noun elsewhere would have used it here too.
        if self.matches[term] and term.kind is not TermKind.PREDICATE:
            return self._waive_term(term)
        has_context = any(other.kind is not TermKind.PREDICATE for other in self.confirmed_terms)
        similar_entries = find_similar_entries(
            self.index, term, self.candidates, self.provider, has_context=has_context
        )
        return similar_entries or self._waive_term(term)

    def _waive_term(self, term: Term) -> set[IndexedEntry]:
        """Return the candidates if the terms before term already single them out."""
        candidates = self.candidates
        for other, matches in self.matches.items():
            if other.necessity is Necessity.OPTIONAL:
                candidates = candidates & matches or candidates
        terms = self.question.terms
        topics = [other for other in terms[: terms.index(term)] if other in self.confirmed_terms]
        is_specific = len(candidates) <= MAX_SPECIFIC_MATCH_COUNT
        return candidates if is_specific and _is_waivable(term, topics) else set()


def _is_waivable(term: Term, topics: Sequence[Term]) -> bool:
    """A verb may go unconfirmed, and so may the generic noun after a specific one: 簿記の試験."""
    if term.kind is TermKind.PREDICATE:
        return term.necessity is Necessity.EXPECTED and any(topic.text for topic in topics)
    is_generic = term.kind is TermKind.THING and not term.is_proper_noun
    return is_generic and any(
        (topic.kind is TermKind.THING or not term.concept) and topic.particle in ("", "の")
        for topic in topics
    )


def _is_omissible_subject(index: DiaryIndex, term: Term, match_count: int) -> bool:
    """Notes about one's own child or pet often have no subject: 初めて歩いた!"""
    if term.particle not in ("が", "は", "の", "を"):
        return False
    is_frequent_name = (
        term.kind is TermKind.PERSON and not term.concept and match_count > MAX_SPECIFIC_MATCH_COUNT
    )
    return (
        is_frequent_name
        or term.is_in_concept_group("called_by_name")
        or (term.is_in_concept_group("pets") and match_count > 0)
        or any(alias.folded_name in term.spellings for alias in index.get_aliases())
    )


def _exclude_other_subjects(
    index: DiaryIndex, subject: Term, entries: set[IndexedEntry]
) -> set[IndexedEntry]:
    """息子 may be any name but no other relative or pet; a name is no other person."""
    if subject.is_in_concept_group("called_by_name") or subject.is_in_concept_group("pets"):
        concept_names = get_concept_group("people") + get_concept_group("pets")
        return entries - index.find_entries(get_concept_keys(concept_names))
    return {
        entry
        for entry in entries
        if all(phrase.kind != PhraseKind.PERSON for phrase in entry.analysis.phrases)
    }
