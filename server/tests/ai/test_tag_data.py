"""Consistency of tagging.toml, tag_rules.toml and topic_words.toml with the concept hierarchy."""

from hitokoma.entries.limits import MAX_TAG_LENGTH
from hitokoma.text_analysis.actions import load_actions
from hitokoma.text_analysis.concepts import load_concepts
from hitokoma.text_analysis.grammar import load_grammar

CONCEPT_CONDITIONS = ("concepts", "unless", "venues")
RULE_KEYS = {*CONCEPT_CONDITIONS, "action", "locations", "dates", "times", "diary_tag", "weight"}


def list_rules():
    return [rule for rules in load_grammar("tag_rules").values() for rule in rules]


def collect_values(tables, keys):
    return {value for table in tables for key in keys for value in table.get(key, "").split()}


def collect_tags():
    concept_tags = {tag for concept in load_concepts().values() for tag in concept.tags}
    return concept_tags | load_grammar("tag_rules").keys() | load_grammar("topic_words").keys()


def test_rules_have_only_documented_keys():
    assert {key for rule in list_rules() for key in rule} - RULE_KEYS == set()


def test_rules_name_defined_concepts():
    assert collect_values(list_rules(), CONCEPT_CONDITIONS) - load_concepts().keys() == set()


def test_rules_name_defined_actions():
    assert collect_values(list_rules(), ["action"]) - load_actions().keys() == set()


def test_rules_depend_on_defined_tags():
    assert collect_values(list_rules(), ["diary_tag"]) - collect_tags() == set()


def test_weights_name_defined_concepts():
    settings = load_grammar("tagging")
    keys = ["concepts", "vague_concepts", "unnamed_concepts", "journeys"]

    assert collect_values([settings, *settings["salience"]], keys) - load_concepts().keys() == set()


def test_weights_name_defined_tags():
    settings = load_grammar("tagging")
    tags = collect_values([settings], ["vague_tags", "life_areas"])

    assert (tags | settings["superseded_tags"].keys()) - collect_tags() == set()


def test_tags_are_lowercase_and_within_the_length_limit():
    assert [tag for tag in collect_tags() if tag != tag.lower() or len(tag) > MAX_TAG_LENGTH] == []
