"""A misspelled name in data/grammar would silently disable its rule."""

from hitokoma.text_analysis.actions import load_actions
from hitokoma.text_analysis.associations import MAX_WORD_LENGTH
from hitokoma.text_analysis.concepts import load_concepts
from hitokoma.text_analysis.grammar import load_grammar


def find_undefined_concepts(name_lists):
    return set(" ".join(name_lists).replace("|", " ").split()) - load_concepts().keys()


def test_actions_name_defined_concepts():
    names = [
        name
        for action in load_actions().values()
        for name in (
            *action.object_concept_names,
            *action.implying_concept_names,
            *action.event_concept_names,
        )
    ]

    assert find_undefined_concepts(names) == set()


def test_groups_name_defined_concepts():
    groups = dict(load_grammar("concept_groups"))
    contexts = groups.pop("name_contexts") | groups.pop("equipment")
    groups |= groups.pop("general_words")

    assert find_undefined_concepts([*groups.values(), *contexts, *contexts.values()]) == set()


def test_implications_name_defined_concepts():
    rules = load_grammar("implications")["rules"]
    conditions = [rule.get("concepts", "") for group in rules.values() for rule in group]

    assert find_undefined_concepts([*rules, *conditions]) == set()


def test_calendar_names_defined_concepts():
    rules = load_grammar("calendar")
    conditions = [rule.get(key, "") for rule in rules.values() for key in ("concepts", "unless")]

    assert find_undefined_concepts([*rules, *conditions]) == set()


def test_associations_name_defined_concepts():
    assert find_undefined_concepts(load_grammar("associations")) == set()


def test_word_heads_name_defined_concepts():
    assert find_undefined_concepts(load_grammar("word_heads")) == set()


def test_associated_words_are_short_enough_to_be_found():
    words = " ".join(load_grammar("associations").values()).split()

    assert [word for word in words if len(word) > MAX_WORD_LENGTH] == []
