"""Whether a matching note states the question's action as the diarist's own."""

from collections.abc import Sequence

from hitokoma.text_analysis.entry_analysis import EntryAnalysis
from hitokoma.text_analysis.grammar import get_concept_group, is_in_word_class
from hitokoma.text_analysis.index_keys import (
    OTHER_SUBJECT_KEY,
    get_concept_keys,
)
from hitokoma.text_analysis.intents import Intent, Occurrence
from hitokoma.text_analysis.noun_phrases import NounPhrase, PhraseKind
from hitokoma.text_analysis.questions.parser import Question
from hitokoma.text_analysis.questions.terms import Necessity, Term, TermKind
from hitokoma.text_analysis.tokenizer import tokenize_text

# A note states these with the other person as its subject: 母が送ってきた for もらった.
_TWO_PARTY_ACTIONS = ("receive", "learn", "meet", "come", "bring")
# These do not contradict another action on the same object: カレーを作った for 食べた.
_COMPATIBLE_ACTIONS = {"do", "make"}
_RECORD_NOUNS = {
    Occurrence.FIRST: "最初の記録",
    Occurrence.LAST: "最後の記録",
    None: "記録があるの",
}


def get_indirect_keys(question: Question, analysis: EntryAnalysis) -> frozenset[str]:
    """Return analysis.indirect_keys, or no keys if question is about another person."""
    if analysis.indirect_keys and (_asks_about_diarist(question) or _asks_who_was_met(question)):
        return frozenset(analysis.indirect_keys)
    return frozenset()


def is_indirect_match(question: Question, analysis: EntryAnalysis) -> bool:
    """Return whether the note attaches a term of question to another person or another verb."""
    if question.has_action("meet"):
        people = [term for term in question.terms if term.kind is TermKind.PERSON]
        return any(not term.keys.isdisjoint(analysis.indirect_keys) for term in people)
    if other_keys := get_other_body_keys(question):
        return not other_keys.isdisjoint(analysis.get_keys())
    if _lacks_intransitive_verb(question, analysis):
        return True
    return _asks_about_diarist(question) and any(
        _is_indirect_term(question, term, analysis) for term in _list_filtering_terms(question)
    )


def get_other_body_keys(question: Question) -> frozenset[str]:
    """For a bare measurement (体重は?), return the keys of notes about a pet or another person."""
    if len(question.terms) == 1 and question.terms[0].is_in_concept_group("body_measurements"):
        return get_concept_keys(get_concept_group("dependents")) | {OTHER_SUBJECT_KEY}
    return frozenset()


def restate_as_record(question: Question, intent: Intent) -> str:
    """Return a subject without the verb of question: 結婚に関する記録があるの for 結婚したの."""
    if intent is Intent.QUANTITY:
        return "記録にあるの"
    topics = [
        term.concept.name if term.concept else term.text
        for term in _list_filtering_terms(question)
        if term.concept or term.kind is not TermKind.PREDICATE
    ]
    modifier = f"{'と'.join(topics)}に関する" if topics else "関係する"
    return (
        ("この期間で" if question.date_range else "")
        + modifier
        + _RECORD_NOUNS[question.occurrence]
    )


def _asks_who_was_met(question: Question) -> bool:
    has_topic = bool(question.terms or question.actions)
    return question.intent is Intent.WHO and (question.has_action("meet") or not has_topic)


def _asks_about_diarist(question: Question) -> bool:
    return not (
        question.intent is Intent.WHO
        or question.has_action(*_TWO_PARTY_ACTIONS)
        or any(term.kind is TermKind.PERSON or term.particle == "が" for term in question.terms)
    )


def _list_filtering_terms(question: Question) -> list[Term]:
    necessities = (Necessity.REQUIRED, Necessity.EXPECTED)
    return [term for term in question.terms if term.necessity in necessities]


def _lacks_intransitive_verb(question: Question, analysis: EntryAnalysis) -> bool:
    """A note that only names the subject does not confirm が咲いた or が治った."""
    _subject, _particle, predicate = question.subject.partition("が")
    verbs = _find_intransitive_verbs(predicate) if predicate else set()
    return bool(verbs) and all(
        verbs.isdisjoint(_find_intransitive_verbs(sentence.text)) for sentence in analysis.sentences
    )


def _find_intransitive_verbs(text: str) -> set[str]:
    tokens = tokenize_text(text)
    return {item.normalized_form for item in tokens if is_in_word_class(item, "intransitive_verbs")}


def _is_indirect_term(question: Question, term: Term, analysis: EntryAnalysis) -> bool:
    # A term that includes its verb (実家に帰る) does not have the keys of its noun.
    phrases = [
        phrase
        for phrase in analysis.phrases
        if not term.keys.isdisjoint(phrase.keys) or term.text.startswith(phrase.text)
    ]
    return (
        not term.keys.isdisjoint(analysis.indirect_keys)
        or any(key in phrase.keys for key in analysis.indirect_keys for phrase in phrases)
        or _has_other_owner(question, term, phrases, analysis)
        or _has_other_verb(question, phrases)
    )


def _has_other_owner(
    question: Question, term: Term, phrases: Sequence[NounPhrase], analysis: EntryAnalysis
) -> bool:
    """親友の結婚式 confirms 結婚式に行った, but not 結婚した."""
    if question.has_action("go", "attend") or not term.is_in_concept_group("personal_events"):
        return False
    owners = tuple(f"{item.text}の" for item in analysis.phrases if item.kind == PhraseKind.PERSON)
    return any(phrase.text.startswith(owners) for phrase in phrases)


def _has_other_verb(question: Question, phrases: Sequence[NounPhrase]) -> bool:
    """本を買った does not confirm 本を読んだ."""
    things = [phrase for phrase in phrases if phrase.kind == PhraseKind.THING]
    names = {name for phrase in things for name in phrase.action_names} - _COMPATIBLE_ACTIONS
    takes_object = any(action.object_concept_names for action in question.actions)
    return takes_object and bool(names) and not question.has_action(*names)
