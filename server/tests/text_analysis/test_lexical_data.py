"""Consistency of the data files. Loading them already rejects cycles and undefined parents."""

from collections import Counter

import pytest

from hitokoma.entries.limits import MAX_TAG_LENGTH
from hitokoma.text_analysis.concepts import load_concepts
from hitokoma.text_analysis.gazetteer import load_places
from hitokoma.text_analysis.hierarchy import read_excluded_phrases
from hitokoma.text_analysis.term_matcher import build_spelling_key


def count_spelling_keys(nodes):
    return Counter(
        key
        for node in nodes.values()
        for key in set(map(build_spelling_key, (node.name, *node.variants)))
    )


def collect_tags():
    return {
        tag for node in (*load_concepts().values(), *load_places().values()) for tag in node.tags
    }


@pytest.mark.parametrize("load_nodes", [load_concepts, load_places])
def test_no_term_names_two_nodes(load_nodes):
    assert [key for key, count in count_spelling_keys(load_nodes()).items() if count > 1] == []


@pytest.mark.parametrize("load_nodes", [load_concepts, load_places])
def test_no_excluded_phrase_is_a_term(load_nodes):
    phrase_keys = set(map(build_spelling_key, read_excluded_phrases()))

    assert phrase_keys & count_spelling_keys(load_nodes()).keys() == set()


def test_no_term_names_both_a_concept_and_a_place():
    assert count_spelling_keys(load_concepts()) & count_spelling_keys(load_places()) == Counter()


def test_no_cue_is_the_name_of_a_concept():
    cue_keys = {
        build_spelling_key(cue) for concept in load_concepts().values() for cue in concept.cues
    }

    assert cue_keys & count_spelling_keys(load_concepts()).keys() == set()


def test_implied_concepts_are_defined():
    names = {name for concept in load_concepts().values() for name in concept.implied_names}

    assert names - load_concepts().keys() == set()


def test_concepts_of_sights_are_defined():
    names = {name for place in load_places().values() for name in place.concept_names}

    assert names - load_concepts().keys() == set()


def test_every_place_is_either_domestic_or_abroad():
    places = load_places().values()

    assert [
        place.name for place in places if place.is_within("国内") == place.is_within("海外")
    ] == []


def test_gazetteer_has_47_prefectures():
    suffixes = ("県", "北海道", "東京都", "京都府", "大阪府")

    assert sum(name.endswith(suffixes) for name in load_places()) == 47


def test_tags_are_lowercase_and_within_the_length_limit():
    assert [tag for tag in collect_tags() if tag != tag.lower() or len(tag) > MAX_TAG_LENGTH] == []
