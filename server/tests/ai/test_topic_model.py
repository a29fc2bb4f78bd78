from datetime import datetime

import numpy as np
import pytest

from hitokoma.ai.builtin.entry_facts import extract_facts
from hitokoma.ai.builtin.tag_ranker import rank_tags
from hitokoma.ai.builtin.topic_features import extract_topic_features
from hitokoma.ai.builtin.topic_model import compute_sigmoid, load_topic_model

OCCURRED_AT = datetime.fromisoformat("2026-06-10T15:00+09:00")


def predict_topics(note, place_name=""):
    ranked_tags = rank_tags(extract_facts(note, place_name, OCCURRED_AT), existing_tags=())
    return {item.tag: item.probability for item in ranked_tags}


def compute_text_support(occurred_at, existing_tags):
    features = extract_topic_features(extract_facts("よく寝た", "", occurred_at), existing_tags)
    return load_topic_model().compute_text_support(features)


def test_implied_topic_is_likely():
    assert predict_topics("会議が長引いて終電")["仕事"] > 0.5


def test_unrelated_topic_is_omitted():
    assert "温泉" not in predict_topics("会議が長引いて終電")


def test_wished_topic_is_omitted():
    assert "温泉" not in predict_topics("温泉行きたい")


@pytest.mark.parametrize(("note", "is_expected"), [("バス旅行", True), ("歯医者に行った", False)])
def test_prefecture_is_a_candidate_only_on_a_journey(note, is_expected):
    assert ("岐阜" in predict_topics(note, "高山市")) is is_expected


def test_topics_are_sorted_by_probability():
    probabilities = list(predict_topics("海でかき氷").values())

    assert probabilities == sorted(probabilities, reverse=True)


def test_text_support_ignores_the_date_and_the_diary():
    support = compute_text_support(OCCURRED_AT.replace(month=12, day=24), ["育児"])

    assert np.array_equal(support, compute_text_support(OCCURRED_AT, []))


@pytest.mark.filterwarnings("error")
def test_sigmoid_does_not_overflow():
    assert compute_sigmoid(np.array([-1000, 0, 1000], dtype=np.float32)).tolist() == [0, 0.5, 1]
