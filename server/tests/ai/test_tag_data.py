"""Consistency of tagging.toml with the concept hierarchy and the trained topics."""

from hitokoma.ai.builtin.tag_evidence import get_canonical_tag
from hitokoma.ai.builtin.tag_ranker import JOURNEY_TOPICS
from hitokoma.ai.builtin.topic_model import load_topic_model
from hitokoma.entries.limits import MAX_TAG_LENGTH
from hitokoma.text_analysis.concepts import load_concepts
from hitokoma.text_analysis.grammar import load_grammar


def get_topics():
    return set(load_topic_model().topic_indexes)


def test_settings_name_defined_tags():
    settings = load_grammar("tagging")
    concept_tags = {tag for concept in load_concepts().values() for tag in concept.tags}
    tags = {*settings["life_areas"].split(), *settings["superseded_tags"]}

    assert tags - concept_tags - get_topics() == set()


def test_verbatim_relations_are_concepts():
    assert set(load_grammar("tagging")["verbatim_relations"].split()) <= load_concepts().keys()


def test_journey_topics_are_trained():
    assert set(JOURNEY_TOPICS) <= get_topics()


def test_topics_are_canonical():
    assert {topic for topic in get_topics() if get_canonical_tag(topic) != topic} == set()


def test_topics_are_within_the_tag_length_limit():
    assert max(map(len, get_topics())) <= MAX_TAG_LENGTH
