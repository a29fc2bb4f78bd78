"""Narrows a set of entries by each term of a question, relaxing terms that no entry states."""

from dataclasses import dataclass, field

from hitokoma.ai.provider import AiProvider
from hitokoma.search.concept_model import find_predicted_entries
from hitokoma.search.index import DiaryIndex, IndexedEntry
from hitokoma.search.matching import find_unrealized_mentions
from hitokoma.search.ranking import select_highlights
from hitokoma.search.similarity import find_related_entries, find_similar_entries
from hitokoma.text_analysis.index_keys import KeyKind, build_key, get_word_class_keys, select_keys
from hitokoma.text_analysis.intents import Intent
from hitokoma.text_analysis.questions.parser import Question
from hitokoma.text_analysis.questions.terms import Necessity, Term, TermKind

# Terms that leave at most this many entries identify an event without the remaining terms.
MAX_SPECIFIC_MATCH_COUNT = 3
# So does a period of at most this many days.
MAX_SPECIFIC_DAY_COUNT = 7
MIN_PARAPHRASE_PROBABILITY = 0.4


@dataclass
class Narrowing:
    index: DiaryIndex
    question: Question
    provider: AiProvider
    matches: dict[Term, set[IndexedEntry]]
    candidates: set[IndexedEntry]
    # The words of the question that have narrowed the candidates so far.
    topics: list[Term] = field(default_factory=list)
    is_approximate: bool = False

    def apply_terms(self) -> None:
        for term in sorted(self.matches, key=self._get_priority):
            if term.necessity is Necessity.EXCLUDED:
                self.candidates = self.candidates - self.matches[term]
            elif narrowed := self.candidates & self.matches[term]:
                self._narrow_candidates(term, narrowed)
            elif self.candidates and term.necessity is not Necessity.OPTIONAL:
                self.is_approximate = True
                self._relax_term(term)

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
        mentions = find_unrealized_mentions(self.index, self.question, term)
        unrealized = mentions & self.candidates
        if unrealized and self.question.includes_mentions:
            self._narrow_candidates(term, unrealized)
            return
        is_in_vocabulary = bool(self.matches[term] or mentions)
        is_unrealized = bool(mentions if term.concept else unrealized)
        if paraphrases := self._find_paraphrases(
            term, self.candidates - unrealized, is_in_vocabulary
        ):
            self._narrow_candidates(term, paraphrases)
        elif is_unrealized or not self._can_waive(term):
            self.candidates = set()

    def _find_paraphrases(
        self, term: Term, candidates: set[IndexedEntry], is_in_vocabulary: bool
    ) -> set[IndexedEntry]:
        is_praise = not term.keys.isdisjoint(get_word_class_keys("praise_words"))
        if is_praise and self.topics and (highlights := select_highlights(self.index, candidates)):
            return highlights
        is_narrow = self._is_specific() or (bool(self.topics) and not is_in_vocabulary)
        related = find_related_entries(self.index, term, candidates, is_narrow=is_narrow)
        # A similar spelling or vector would match the affirmative word.
        if related or select_keys(term.keys, KeyKind.NEGATED_WORD):
            return related
        predicted = find_predicted_entries(self.index, term, MIN_PARAPHRASE_PROBABILITY)
        if described := predicted & candidates:
            return described
        # A diarist who uses the noun elsewhere would have used it, not a similar one, here too.
        if is_in_vocabulary and term.kind is not TermKind.PREDICATE:
            return set()
        return find_similar_entries(
            self.index, term, candidates, self.provider, has_context=bool(self.topics)
        )

    def _can_waive(self, term: Term) -> bool:
        """People, proper nouns and strict actions are never waived: their absence is the answer."""
        things = [topic for topic in self.topics if topic.kind is not TermKind.PERSON]
        if term.kind is TermKind.PREDICATE:
            if self._names_shop() or (self._states_amount() and self._is_specific()):
                return True
            is_plain_verb = bool(term.text) and not term.concept
            is_incidental = is_plain_verb and any(topic.concept or topic.place for topic in things)
            return term.necessity is Necessity.EXPECTED and (is_incidental or self._is_specific())
        is_celebrated = term.particle == "の" and any(
            topic.is_in_concept_group("all_day") for topic in things
        )
        if term.is_proper_noun or term.kind is TermKind.PERSON or is_celebrated:
            return False
        if term.concept:
            return self._can_waive_concept(term, [topic for topic in things if not topic.place])
        is_main_noun = not self.matches[term] and not any(
            _precedes(topic, term) for topic in self.topics
        )
        return not is_main_noun and (any(topic.concept for topic in things) or self._is_specific())

    def _can_waive_concept(self, term: Term, things: list[Term]) -> bool:
        if term.is_broad:
            return bool(things)
        # As in 簿記の試験, the concept may be only an aspect of the thing before it.
        is_aspect = any(_precedes(topic, term) and topic.particle in ("", "の") for topic in things)
        return (is_aspect or term.is_in_concept_group("meals")) and self._is_specific()

    def _names_shop(self) -> bool:
        """…で何を買った takes the purchase for granted, and a note at a shop rarely states it."""
        return (
            self.question.intent is Intent.WHAT
            and self.question.has_action("buy")
            and any(topic.particle == "で" and not topic.place for topic in self.topics)
        )

    def _states_amount(self) -> bool:
        dimension = self.question.dimension
        if dimension is None or dimension.can_count_occasions:
            return False
        key = build_key(KeyKind.DIMENSION, dimension.name)
        return not self.candidates.isdisjoint(self.index.find_entries([key]))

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


def _precedes(first: Term, second: Term) -> bool:
    return first.token_range.start < second.token_range.start
