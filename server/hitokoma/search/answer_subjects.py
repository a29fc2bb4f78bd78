"""Chooses whether an answer restates the question or speaks only of the records."""

from collections.abc import Sequence
from itertools import pairwise

from hitokoma.ai.prompts import Evidence
from hitokoma.search.claims import build_claim
from hitokoma.text_analysis.intents import Intent, Occurrence
from hitokoma.text_analysis.questions.parser import Question
from hitokoma.text_analysis.questions.terms import Necessity, Term, TermKind

MAX_UNCONFIRMED_COUNT = 3
_OCCURRENCE_MODIFIERS = {Occurrence.FIRST: "最初の", Occurrence.LAST: "最後の"}
_RELATED_RECORD = "関係がありそうな記録"
_RECORD_SUFFIXES = {
    Intent.WHERE: "にある場所",
    Intent.WHO: "に出てくるの",
    Intent.WHAT: "に出てくるの",
    Intent.QUANTITY: "に出てくるの",
    Intent.MOST_FREQUENT: "でいちばん多いの",
}


def can_restate_question(
    question: Question, intent: Intent, evidence: Sequence[Evidence], match_count: int
) -> bool:
    """Return whether evidence states what a restated question of intent would assert."""
    has_unread_matches = match_count > len(evidence) and not build_claim(question).is_empty
    if not question.subject or (intent is Intent.COUNT and has_unread_matches):
        return False
    if intent is Intent.SUMMARY:
        return True
    if intent in (Intent.WHEN, Intent.COUNT, Intent.MOST_FREQUENT):
        return all(item.is_confirmed for item in evidence)
    if intent is Intent.YES_NO:
        return any(item.is_confirmed for item in evidence)
    results = [item.is_confirmed for item in evidence if item.values]
    if intent is Intent.WHERE:
        return bool(results) and all(results)
    # A restated answer lists only the confirmed values, and quotes a few other entries.
    can_quote_others = len(evidence) - results.count(True) <= MAX_UNCONFIRMED_COUNT
    return any(results) and (can_quote_others or results.count(True) >= results.count(False))


def build_record_subject(question: Question, intent: Intent, *, is_approximate: bool) -> str:
    """Return a subject without the verb of question: 結婚のことを書いたの for 結婚したの."""
    topic = "" if is_approximate else _name_topic(question)
    record = f"{topic}の記録" if topic else "記録"
    if intent is Intent.WHAT and topic and (category := build_claim(question).theme):
        return f"記録に出てくる{category.text}"
    if intent not in (Intent.WHEN, Intent.YES_NO):
        is_specific = topic or intent is Intent.WHERE
        return (record if is_specific else _RELATED_RECORD) + _RECORD_SUFFIXES.get(intent, "")
    if question.occurrence:
        # Other entries may name the topic too, as a wish or with another verb.
        return f"見つかった中で{_OCCURRENCE_MODIFIERS[question.occurrence]}{record}"
    return (
        f"{question.period_adverb}{topic}のことを書いたの"
        if topic
        else f"{_RELATED_RECORD}があるの"
    )


def _name_topic(question: Question) -> str:
    """Return the nouns of question, unless they omit its event: 母 for 母が転んだ."""
    terms = [
        term for term in question.terms if term.text and term.necessity is not Necessity.EXCLUDED
    ]
    nouns = [term for term in terms if term.is_noun]
    has_only_people = all(noun.kind is TermKind.PERSON for noun in nouns)
    return "" if has_only_people and len(nouns) < len(terms) else _join_nouns(nouns)


def _join_nouns(nouns: Sequence[Term]) -> str:
    """Return nouns as one phrase, or an empty string if only a verb relates them: 妻が仙台に."""
    text = "".join(noun.text for noun in nouns[:1])
    for previous, noun in pairwise(nouns):
        is_compound = previous.token_range.stop == noun.token_range.start
        if not (is_compound or previous.particle in ("の", "と")):
            return ""
        is_owner = is_compound and previous.kind is TermKind.PERSON
        text += ("の" if is_owner else previous.particle) + noun.text
    return text
