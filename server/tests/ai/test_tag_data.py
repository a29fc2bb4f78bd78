"""Consistency of tagging.toml with the concept hierarchy and the trained topics."""

import pytest

from hitokoma.ai.builtin.tag_candidates import JOURNEY_TOPICS, SEASON_TOPICS
from hitokoma.ai.builtin.topic_model import load_topic_model
from hitokoma.entries.limits import MAX_TAG_LENGTH
from hitokoma.text_analysis.concepts import load_concepts
from hitokoma.text_analysis.grammar import load_grammar
from hitokoma.text_analysis.tag_vocabulary import get_canonical_tag, get_tag_set


def get_topics():
    return set(load_topic_model().topic_indexes)


def test_settings_name_defined_tags():
    settings = load_grammar("tagging")
    tags = {*get_tag_set("life_areas"), *settings["superseded_tags"], *settings["periods"]}

    assert tags - load_concepts().keys() - get_topics() == set()


def test_verbatim_relations_are_concepts():
    assert get_tag_set("verbatim_relations") <= load_concepts().keys()


def test_journey_and_season_topics_are_trained():
    assert {*JOURNEY_TOPICS, *SEASON_TOPICS} <= get_topics()


def test_categories_are_trained():
    assert get_tag_set("categories") <= get_topics()


@pytest.mark.parametrize("concept_name", ["体調不良", "けが", "支出", "飲み物", "恋愛", "弔事"])
def test_categories_exclude_sensitive_concepts(concept_name):
    names = {name for name, concept in load_concepts().items() if concept.is_kind_of(concept_name)}

    assert names & get_tag_set("categories") == set()


def test_topics_are_canonical():
    assert {topic for topic in get_topics() if get_canonical_tag(topic) != topic} == set()


def test_topics_are_within_the_tag_length_limit():
    assert max(map(len, get_topics())) <= MAX_TAG_LENGTH
