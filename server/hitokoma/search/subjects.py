"""Who a note is about when it calls that person by name, or does not mention them at all."""

from collections.abc import Iterator

from hitokoma.search.index import DiaryIndex, IndexedEntry
from hitokoma.text_analysis.grammar import get_concept_group, load_grammar
from hitokoma.text_analysis.index_keys import (
    PERSON_KEY,
    KeyKind,
    build_key,
    get_concept_keys,
)
from hitokoma.text_analysis.questions.terms import Term, TermKind

# A name belongs to a role if this many entries, and this share of the name's, have its context.
MIN_CONTEXT_COUNT = 2
MIN_CONTEXT_SHARE = 0.2
MIN_FREQUENT_NAME_COUNT = 4


def find_entries_by_name(index: DiaryIndex, role: Term) -> set[IndexedEntry]:
    """Return the entries that call the person or pet of role (息子, 猫) by name."""
    introduced_keys = [
        build_key(kind, alias.folded_name)
        for alias in index.get_aliases()
        if build_key(KeyKind.CONCEPT, alias.concept_name) in role.keys
        for kind in (KeyKind.NAME, KeyKind.KANA)
    ]
    return index.find_entries(introduced_keys or _infer_name_keys(index, role))


def is_omissible_subject(index: DiaryIndex, term: Term) -> bool:
    """Notes about one's own child or pet often have no subject: 初めて歩いた!"""
    if term.is_in_concept_group("called_by_name"):
        return True
    if term.particle not in ("が", "は", "の", "を", ""):
        return False
    match_count = len(index.find_entries(term.keys))
    if term.kind is TermKind.PERSON:
        return not term.concept and match_count >= MIN_FREQUENT_NAME_COUNT
    return (term.is_in_concept_group("pets") and match_count > 0) or any(
        alias.folded_name in term.spellings for alias in index.get_aliases()
    )


def find_entries_about_others(index: DiaryIndex, subject: Term) -> set[IndexedEntry]:
    """息子 may be any name but no other relative or pet; a name is no other person."""
    if subject.is_in_concept_group("called_by_name") or subject.is_in_concept_group("pets"):
        other_keys = get_concept_keys(get_concept_group("people") + get_concept_group("pets"))
        own_keys = [*subject.keys, *index.find_keys(KeyKind.NAME)]
        # A companion is never left out, so an entry without any name is not about one.
        is_companion = subject.particle == "と" and not subject.is_in_concept_group("dependents")
        others = set(index.get_entries()) if is_companion else index.find_entries(other_keys)
        return others - index.find_entries(own_keys)
    return index.find_entries([PERSON_KEY])


def _infer_name_keys(index: DiaryIndex, role: Term) -> Iterator[str]:
    """Yield the names that recur in the context of role, as a child's does with 保育園."""
    context_names = [
        name
        for role_name, names in load_grammar("concept_groups")["name_contexts"].items()
        if role.concept and role.concept.is_kind_of(role_name)
        for name in names.split()
    ]
    context_entries = index.find_entries(get_concept_keys(context_names))
    # A diarist who mostly writes the word for the role means someone else by a name.
    role_count = len(index.find_entries(role.keys))
    for key in index.find_keys(KeyKind.NAME) if context_entries else ():
        entries = index.find_entries([key])
        min_count = max(MIN_CONTEXT_COUNT, MIN_CONTEXT_SHARE * len(entries))
        if len(entries) > role_count and len(entries & context_entries) >= min_count:
            yield key
