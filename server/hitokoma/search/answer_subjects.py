"""Chooses whether an answer restates the question or speaks only of the records."""

from collections.abc import Sequence
from itertools import pairwise

from hitokoma.ai.prompts import Evidence
from hitokoma.search.claims import build_claim
from hitokoma.text_analysis.intents import Intent, Occurrence
from hitokoma.text_analysis.questions.parser import Question
from hitokoma.text_analysis.questions.terms import Term, TermKind

MAX_UNCONFIRMED_COUNT = 3
_OCCURRENCE_ADVERBS = {Occurrence.FIRST: "最初に", Occurrence.LAST: "最後に", None: ""}
_OCCURRENCE_MODIFIERS = {Occurrence.FIRST: "最初の", Occurrence.LAST: "最後の", None: ""}
_RECORD_SUFFIXES = {
    Intent.WHERE: "にある場所",
    Intent.WHAT: "に出てくるの",
    Intent.QUANTITY: "に出てくるの",
    Intent.MOST_FREQUENT: "でいちばん多いの",
}


def can_restate_question(intent: Intent, evidence: Sequence[Evidence], match_count: int) -> bool:
    """Return whether evidence states what a restated question of intent would assert."""
    if intent is Intent.SUMMARY:
        return True
    if intent is Intent.COUNT and match_count > len(evidence):
        return False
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
    is_dated = intent in (Intent.WHEN, Intent.COUNT, Intent.YES_NO)
    suffix = (
        "があるの" if is_dated and not question.occurrence else _RECORD_SUFFIXES.get(intent, "")
    )
    record = f"{_OCCURRENCE_MODIFIERS[question.occurrence]}記録{suffix}"
    claim = build_claim(question)
    nouns = [term for term in claim.terms if term.is_noun]
    if is_approximate:
        return f"関係がありそうな{record}"
    if is_dated and claim.is_empty and not question.actions and question.subject:
        return question.subject
    # A verb has filtered the entries, so their dates are not those of all entries with the nouns.
    if is_dated and not 0 < len(nouns) == len(question.terms):
        return f"関係する{record}"
    if is_dated:
        adverbs = question.period_adverb + _OCCURRENCE_ADVERBS[question.occurrence]
        return f"{adverbs}{_join_nouns(nouns)}のことを書いたの"
    if intent is Intent.WHAT and claim.theme:
        return f"記録に出てくる{claim.theme.text}"
    return f"{_join_nouns(nouns)}の{record}" if nouns else record


def _join_nouns(terms: Sequence[Term]) -> str:
    text = terms[0].text
    for previous, term in pairwise(terms):
        is_compound = previous.token_range.stop == term.token_range.start
        if is_compound and previous.kind is not TermKind.PERSON:
            text += term.text
        else:
            text += ("と" if previous.particle == "と" else "の") + term.text
    return text
