"""What an answer would assert by restating a question: its predicate and the roles of its nouns."""

from collections.abc import Iterable
from dataclasses import dataclass

from hitokoma.text_analysis.actions import Action
from hitokoma.text_analysis.aliases import Alias
from hitokoma.text_analysis.grammar import get_word_class
from hitokoma.text_analysis.index_keys import FLAG_KEYS, get_word_class_keys
from hitokoma.text_analysis.intents import Intent
from hitokoma.text_analysis.questions.parser import Question
from hitokoma.text_analysis.questions.terms import Necessity, Term, TermKind
from hitokoma.text_analysis.roles import Role

# These say only that the diarist took part, which any fragment such as 母と映画 says too.
GENERIC_ACTIONS = frozenset(["do", "go", "attend", "meet", "play"])
_SETTING_GROUPS = ("occasions", "meals", "away", "notable")


@dataclass(frozen=True)
class Claim:
    # Every word that an entry has to match.
    terms: tuple[Term, ...]
    # The actions other than the generic ones, and the verbs and adjectives that name no action.
    actions: tuple[Action, ...]
    predicates: tuple[Term, ...]
    verb_keys: frozenset[str]
    is_outing: bool
    # The noun that the predicate is about.
    theme: Term | None
    # The other nouns that belong in the same proposition: 猫 in 猫の餌を買った.
    qualifiers: tuple[Term, ...]
    locations: tuple[Term, ...]
    people: tuple[tuple[Term, Role], ...]
    # The role of 誰, or Role.OTHER if the question asks for no person.
    asked_role: Role
    # The folded names that the diary introduces. Pets are often named after food.
    alias_names: frozenset[str]

    @property
    def has_predicate(self) -> bool:
        return bool(self.actions or self.predicates)

    @property
    def is_empty(self) -> bool:
        """Whether the question is only about the entries: 何件書いた? or どこに行った?"""
        return not (
            self.has_predicate or self.theme or self.locations or self.people or self.qualifiers
        )


def build_claim(question: Question, aliases: Iterable[Alias] = ()) -> Claim:
    terms = _list_stated_terms(question)
    nouns = [term for term in terms if term.kind in (TermKind.THING, TermKind.PLACE)]
    theme = _select_theme(question, nouns)
    others = [term for term in terms if term is not theme]
    qualifiers = [term for term in others if _is_qualifier(term, theme)]
    return Claim(
        terms=tuple(terms),
        actions=tuple(item for item in question.actions if item.name not in GENERIC_ACTIONS),
        predicates=tuple(term for term in others if term.kind is TermKind.PREDICATE),
        verb_keys=question.verb_keys,
        is_outing=question.has_action("go", "attend"),
        alias_names=frozenset(alias.folded_name for alias in aliases),
        theme=theme,
        qualifiers=(*qualifiers, *_list_circumstances(question)),
        locations=tuple(term for term in others if term.kind is TermKind.PLACE),
        people=tuple(
            (term, _resolve_person_role(question, term.particle))
            for term in others
            if term.kind is TermKind.PERSON or term.particle in ("と", "が")
        ),
        asked_role=_resolve_person_role(question, question.person_particle)
        if question.intent is Intent.WHO
        else Role.OTHER,
    )


def _list_stated_terms(question: Question) -> list[Term]:
    return [
        term
        for term in question.terms
        if term.text
        and term.necessity in (Necessity.REQUIRED, Necessity.EXPECTED)
        and term.keys.isdisjoint(FLAG_KEYS)
    ]


def _select_theme(question: Question, nouns: list[Term]) -> Term | None:
    """When the question asks for the theme, a noun can only be its category: どんな鍋."""
    arguments = [term for term in nouns if term.particle not in ("で", "と", "から")]
    if question.intent is not Intent.WHAT:
        return next(reversed(arguments or nouns), None)
    categories = [
        term
        for term in arguments
        if term.kind is TermKind.THING
        and term.particle != "に"
        and not any(map(term.is_in_concept_group, _SETTING_GROUPS))
    ]
    return next(reversed(categories), None)


def _is_qualifier(term: Term, theme: Term | None) -> bool:
    """An occasion applies to its whole entry, so it need not be in the same proposition."""
    if term.kind is TermKind.THING:
        return not any(map(term.is_in_concept_group, _SETTING_GROUPS))
    is_owner = term.kind is TermKind.PERSON and term.particle == "の"
    return is_owner and theme is not None and term.token_range.stop + 1 == theme.token_range.start


def _list_circumstances(question: Question) -> list[Term]:
    """A note need not state these to match, but the restated question asserts them: ひとりで."""
    terms = [term for term in question.terms if term.text]
    # The last noun of 作った料理は only names the kind of value.
    if question.intent in (Intent.WHAT, Intent.WHERE) and terms and terms[-1].particle != "で":
        terms.pop()
    return [
        term
        for term in terms
        if term.necessity is Necessity.OPTIONAL
        and term.text not in get_word_class("times_of_day")
        and term.keys.isdisjoint(FLAG_KEYS)
    ]


def _resolve_person_role(question: Question, particle: str) -> Role:
    """Return the role of a person, or of 誰, whom particle follows in question."""
    if particle == "の" and question.intent is not Intent.SUMMARY:
        return Role.MODIFIER
    is_reciprocal = question.has_action("meet") or (question.has_action("play") and not particle)
    if particle in ("と", "で", "の") or is_reciprocal:
        return Role.COMPANION
    is_favor = not question.verb_keys.isdisjoint(get_word_class_keys("favor_verbs"))
    if particle == "から" or (question.has_action("receive") and (particle == "に") != is_favor):
        return Role.GIVER
    return Role.RECIPIENT if particle in ("に", "へ") else Role.AGENT
