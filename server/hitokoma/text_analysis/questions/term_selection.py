"""Decides which words of a question an entry has to match."""

from collections.abc import Iterator, Sequence
from dataclasses import replace

from hitokoma.text_analysis.actions import Action, ActionMention
from hitokoma.text_analysis.associations import find_associated_keys
from hitokoma.text_analysis.concepts import load_concepts
from hitokoma.text_analysis.grammar import (
    get_concept_group,
    get_word_class,
    is_in_word_class,
    load_grammar,
)
from hitokoma.text_analysis.implications import find_implied_keys
from hitokoma.text_analysis.index_keys import (
    ALIAS_KEY,
    FAVORITE_KEY,
    PHOTO_KEY,
    KeyKind,
    build_key,
    build_word_key,
    get_concept_group_keys,
    get_concept_keys,
    get_key_value,
    qualify_key,
    select_keys,
)
from hitokoma.text_analysis.intents import Intent
from hitokoma.text_analysis.modality import Marker, Modality
from hitokoma.text_analysis.normalization import fold_text
from hitokoma.text_analysis.parsed_text import ParsedText
from hitokoma.text_analysis.quantities import Dimension
from hitokoma.text_analysis.questions.segments import split_segments
from hitokoma.text_analysis.questions.term_extraction import EXCLUDING_PARTICLES, extract_terms
from hitokoma.text_analysis.questions.terms import Necessity, Term, TermKind
from hitokoma.text_analysis.words import get_token_range

_DISJUNCTIVE_PARTICLES = ("や", "か", "とか")
_ASKED_TERM_KINDS = {Intent.WHO: TermKind.PERSON, Intent.WHERE: TermKind.PLACE}


def select_action_mentions(parsed: ParsedText) -> list[ActionMention]:
    """Return the verbs that name an action, unless they end a longer concept (熱が出る)."""
    longer_spans = [item.span for item in parsed.concepts if not item.is_implied]
    return [
        mention
        for mention in parsed.actions
        if not mention.is_cue
        and len(mention.span.text) >= len(parsed.tokens[mention.span.token_start].surface)
        and not any(span.contains(mention.span) and span != mention.span for span in longer_spans)
    ]


def select_content_terms(
    parsed: ParsedText, markers: Sequence[Marker], dimension: Dimension | None
) -> list[Term]:
    """Return the terms for every word but the actions and those that only frame the question."""
    ignored_indexes = {
        index for item in select_action_mentions(parsed) for index in get_token_range(item.span)
    }
    attribute_indexes = set()
    for index, token in enumerate(parsed.tokens):
        if is_in_word_class(token, "diary_words") or is_in_word_class(token, "question_words"):
            ignored_indexes.add(index)
        elif is_in_word_class(token, "attribute_nouns") or (
            dimension and dimension.question_pattern.fullmatch(token.surface)
        ):
            attribute_indexes.add(index)
    # An attribute is searched for only when it is the whole topic: 体重は?
    terms = extract_terms(parsed, ignored_indexes | attribute_indexes)
    if not terms and not parsed.actions:
        terms = extract_terms(parsed, ignored_indexes)

    terms = [
        replace(
            term,
            keys=term.keys | _build_compound_tag_keys(parsed, term),
            necessity=_decide_necessity(term, markers),
        )
        for term in terms
        if not _is_redundant(term, terms)
    ]
    return [
        *_merge_alternatives(_resolve_equipment(terms)),
        *(
            _create_modality_term(marker, [] if terms else parsed.actions)
            for marker in markers[-1:]
        ),
    ]


def complete_terms(
    parsed: ParsedText,
    content_terms: Sequence[Term],
    actions: Sequence[Action],
    intent: Intent,
    *,
    has_period: bool,
) -> list[Term]:
    """Return content_terms and the terms of actions, such that at least one filter remains."""
    terms = list(content_terms)
    ends_with_venue = len(terms) > 1 and terms[-1].text in get_word_class("generic_venues")
    if intent is Intent.WHERE and ends_with_venue:
        terms.pop()
    terms += _merge_action_alternatives(parsed, list(_create_action_terms(actions, terms, intent)))
    terms += [
        Term(
            "",
            TermKind.PREDICATE,
            frozenset([ALIAS_KEY, build_word_key(token)]),
            Necessity.OPTIONAL,
        )
        for token in parsed.tokens
        if token.normalized_form == "名前" and not actions
    ]
    is_period_enough = has_period and not any(FAVORITE_KEY in term.keys for term in terms)
    if is_period_enough or any(term.necessity is not Necessity.OPTIONAL for term in terms):
        return terms
    return [replace(term, necessity=Necessity.EXPECTED) for term in terms]


def create_photo_terms(parsed: ParsedText) -> list[Term]:
    """Return the term that requires a photo, if parsed names photos."""
    names_photo = any(is_in_word_class(token, "photo_words") for token in parsed.tokens)
    return [Term("", TermKind.PREDICATE, frozenset([PHOTO_KEY]))] if names_photo else []


def _create_action_terms(
    actions: Sequence[Action], terms: Sequence[Term], intent: Intent
) -> Iterator[Term]:
    """Yield a term for each action that the mention of the other terms does not already show."""
    term_kinds = {term.kind for term in terms if term.necessity is Necessity.REQUIRED}
    if intent in _ASKED_TERM_KINDS:
        term_kinds.add(_ASKED_TERM_KINDS[intent])
    for action in actions:
        is_presumed = not term_kinds.isdisjoint(action.presumed_term_kinds)
        # Going somewhere shows in an entry's place, and doing something in any entry.
        selects_objects = intent is Intent.WHAT and action.name != "attend"
        is_sightseeing = action.name == "see" and TermKind.PLACE in term_kinds
        if action.name in ("do", "go") or is_sightseeing or (is_presumed and not selects_objects):
            continue
        necessity = Necessity.REQUIRED if action.is_strict else Necessity.EXPECTED
        keys = frozenset([build_key(KeyKind.ACTION, action.name)])
        related_keys = get_concept_keys(action.event_concept_names).union(
            build_key(KeyKind.TAG, fold_text(name)) for name in action.event_concept_names
        )
        # Without an object, a cue such as 取れた is too weak a sign of 合格.
        if related_keys and not terms:
            keys, related_keys = related_keys, keys
        yield Term(
            text="",
            kind=TermKind.PREDICATE,
            keys=keys,
            related_keys=related_keys,
            necessity=Necessity.OPTIONAL if is_presumed else necessity,
        )


def _merge_action_alternatives(parsed: ParsedText, action_terms: list[Term]) -> list[Term]:
    """Join 買ったりもらったり into one term that either action satisfies."""
    if not any(token.normalized_form == "たり" for token in parsed.tokens):
        return action_terms
    keys = frozenset(key for term in action_terms for key in term.keys)
    return [replace(term, keys=keys) for term in action_terms[1:2]]


def find_paraphrase_keys(parsed: ParsedText) -> frozenset[str]:
    """The rules that find a concept in a note also find it in a question: 腰を痛めた is 腰痛."""
    text = parsed.get_factual_text()
    for mention in select_action_mentions(parsed):
        text = text.replace(mention.span.text, " ")
    keys = find_implied_keys(text) + find_associated_keys(text)
    names = [
        get_key_value(key)
        for kind in (KeyKind.IMPLIED_CONCEPT, KeyKind.SUGGESTED_CONCEPT)
        for key in select_keys(keys, kind)
        if key not in get_concept_group_keys("incidental")
    ]
    named_spans = {mention.span for mention in parsed.concepts if not mention.is_implied}
    names += [
        mention.concept.name
        for mention in parsed.concepts
        if mention.span not in named_spans and len(get_token_range(mention.span)) > 2
    ]
    return get_concept_keys(names)


def _build_compound_tag_keys(parsed: ParsedText, term: Term) -> set[str]:
    """A user's own tag may be a compound of which term is only one word: 朝活部."""
    return {
        build_key(KeyKind.TAG, fold_text(segment.text))
        for segment in split_segments(parsed)
        if term.token_range.start in segment.token_range and segment.text != term.text
    }


def _decide_necessity(term: Term, markers: Sequence[Marker]) -> Necessity:
    if term.particle in EXCLUDING_PARTICLES:
        return Necessity.EXCLUDED
    if any(term.token_range.start in marker.token_range for marker in markers):
        return Necessity.OPTIONAL
    return term.necessity


def _is_redundant(term: Term, terms: Sequence[Term]) -> bool:
    """Return whether the other terms imply term: 九州(旅行), (娘の)ゆい, マラソンを(走る)."""
    if term.text in get_word_class("trip_nouns"):
        return any(other.place for other in terms)
    if term.concept and term.concept.name in get_concept_group("purposes"):
        return any(
            other.is_proper_noun or other.is_in_concept_group("purpose_owners") for other in terms
        )
    if term.kind is TermKind.PERSON and term.concept and term.particle in ("", "の"):
        next_index = term.token_range.stop + len(term.particle)
        return any(
            other.kind is TermKind.PERSON
            and not other.concept
            and other.token_range.start == next_index
            for other in terms
        )
    if term.kind is not TermKind.PREDICATE and not term.is_broad:
        return False
    return any(
        build_key(KeyKind.CONCEPT, name) in term.keys | term.related_keys
        for other in terms
        if other is not term
        and other.kind is not TermKind.PREDICATE
        and other.particle not in EXCLUDING_PARTICLES
        for name in other.list_concept_names()
    )


def _resolve_equipment(terms: Sequence[Term]) -> list[Term]:
    """Read 野球道具 as sporting goods, and 陶芸の道具 as anything in an entry about 陶芸."""
    resolved: list[Term] = []
    for term in terms:
        if not (resolved and term.text in get_word_class("equipment_nouns")):
            resolved.append(term)
            continue
        field = resolved[-1]
        for field_name, name in load_grammar("concept_groups")["equipment"].items():
            if field.concept and field.concept.is_kind_of(field_name):
                concept, keys = load_concepts()[name], get_concept_keys([name])
                resolved[-1] = replace(term, text=name, keys=keys, concept=concept)
    return resolved


def _merge_alternatives(terms: Sequence[Term]) -> list[Term]:
    """Join 神社やお寺 into one term that either word satisfies."""
    merged: list[Term] = []
    for term in terms:
        if merged and merged[-1].particle in _DISJUNCTIVE_PARTICLES:
            previous = merged.pop()
            merged.append(
                replace(
                    term,
                    keys=previous.keys | term.keys,
                    concept=term.concept or previous.concept,
                    alternatives=(previous, term),
                )
            )
        else:
            merged.append(term)
    return merged


def _create_modality_term(marker: Marker, mentions: Sequence[ActionMention]) -> Term:
    """With mentions, one of their actions must have the modality: 行きたい, not any wish."""
    keys = [
        qualify_key(build_key(KeyKind.ACTION, mention.action.name), marker.modality)
        for mention in mentions
        if mention.action.name != "do" and marker.modality is Modality.INTENDED
    ] or [build_key(KeyKind.MODALITY, marker.modality)]
    return Term("", TermKind.PREDICATE, frozenset(keys), Necessity.EXPECTED)
