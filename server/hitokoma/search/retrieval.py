"""Combines the matches of a question's terms into the entries that answer it, or abstains."""

from dataclasses import dataclass, field

from hitokoma.ai.provider import AiProvider
from hitokoma.search.index import DiaryIndex, IndexedEntry
from hitokoma.search.matching import find_unrealized_mentions, match_term
from hitokoma.search.similarity import find_related_entries, find_similar_entries
from hitokoma.search.subjects import find_entries_about_others, is_omissible_subject
from hitokoma.text_analysis.questions.parser import Question
from hitokoma.text_analysis.questions.terms import Necessity, Term, TermKind

# Terms that leave at most this many entries identify an event without the remaining terms.
MAX_SPECIFIC_MATCH_COUNT = 3
# So does a period of at most this many days.
MAX_SPECIFIC_DAY_COUNT = 7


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
    subjects = [term for term in matches if is_omissible_subject(index, term, len(matches[term]))]
    if retrieval.entries or len(subjects) != 1 or len(matches) == 1:
        return retrieval

    del matches[subjects[0]]
    candidates -= find_entries_about_others(index, subjects[0])
    retrieval = _Narrowing(index, question, provider, matches, candidates).apply_terms()
    return Retrieval(retrieval.entries, is_approximate=True)


@dataclass
class _Narrowing:
    """Narrows the candidates by one term after another."""

    index: DiaryIndex
    question: Question
    provider: AiProvider
    matches: dict[Term, set[IndexedEntry]]
    candidates: set[IndexedEntry]
    # The words of the question that have narrowed the candidates so far.
    topics: list[Term] = field(default_factory=list)

    def apply_terms(self) -> Retrieval:
        is_approximate = False
        for term in sorted(self.matches, key=self._get_priority):
            if term.necessity is Necessity.EXCLUDED:
                self.candidates = self.candidates - self.matches[term]
            elif narrowed := self.candidates & self.matches[term]:
                self._narrow_candidates(term, narrowed)
            elif self.candidates and term.necessity is not Necessity.OPTIONAL:
                is_approximate = True
                self._relax_term(term)
        return Retrieval(self.candidates, is_approximate)

    def _get_priority(self, term: Term) -> tuple[bool, ...]:
        """Order terms so that one which may need relaxing has the firmer ones as its context."""
        return (
            term.necessity is Necessity.OPTIONAL,
            term.kind is TermKind.PREDICATE,
            not self.matches[term] and not term.concept,
            not (term.concept or term.is_proper_noun),
            not self.matches[term],
            term.is_broad,
        )

    def _narrow_candidates(self, term: Term, entries: set[IndexedEntry]) -> None:
        self.candidates = entries
        if term.text:
            self.topics.append(term)

    def _relax_term(self, term: Term) -> None:
        """Keep the candidates that remain plausible although none of them states term."""
        unrealized = find_unrealized_mentions(self.index, self.question, term) & self.candidates
        if unrealized and self.question.includes_mentions:
            self._narrow_candidates(term, unrealized)
        elif paraphrases := self._find_paraphrases(term, self.candidates - unrealized):
            self._narrow_candidates(term, paraphrases)
        elif unrealized or not self._can_waive(term):
            self.candidates = set()

    def _find_paraphrases(self, term: Term, candidates: set[IndexedEntry]) -> set[IndexedEntry]:
        if related := find_related_entries(
            self.index, term, candidates, is_narrow=self._is_specific()
        ):
            return related
        # A diarist who uses the noun elsewhere would have used it here too.
        is_in_vocabulary = self.matches[term] or find_unrealized_mentions(
            self.index, self.question, term
        )
        if is_in_vocabulary and term.kind is not TermKind.PREDICATE:
            return set()
        return find_similar_entries(
            self.index, term, candidates, self.provider, has_context=bool(self.topics)
        )

    def _can_waive(self, term: Term) -> bool:
        """Names, places and specific concepts are never waived: their absence is the answer."""
        if term.kind is TermKind.PREDICATE:
            return term.necessity is Necessity.EXPECTED and self._is_specific()
        if term.is_proper_noun or term.kind is TermKind.PERSON:
            return False
        things = [topic for topic in self.topics if topic.kind is not TermKind.PERSON]
        if term.concept is None:
            return bool(self.topics) and (self._is_specific() or any(t.concept for t in things))
        # A concept is only an aspect of the thing before it (簿記の試験), or the thing's field.
        return any(
            term.is_broad
            or (
                topic.particle in ("", "の")
                and topic.token_range.stop <= term.token_range.start
                and self._is_specific()
            )
            for topic in things
            if topic.kind is TermKind.THING
        )

    def _is_specific(self) -> bool:
        candidates = self.candidates
        for term, matches in self.matches.items():
            if term.necessity is Necessity.OPTIONAL:
                candidates = candidates & matches or candidates
        date_range = self.question.date_range
        is_short_period = date_range is not None and date_range.day_count <= MAX_SPECIFIC_DAY_COUNT
        return len(candidates) <= MAX_SPECIFIC_MATCH_COUNT and (
            is_short_period or bool(self.topics)
        )
