from datetime import datetime

import numpy as np
import pytest

from hitokoma.ai.builtin.entry_facts import extract_facts
from hitokoma.ai.builtin.tag_ranker import rank_tags
from hitokoma.ai.builtin.topic_model import compute_sigmoid

OCCURRED_AT = datetime.fromisoformat("2026-06-10T15:00+09:00")


def predict_topics(note, place_name=""):
    return rank_tags(extract_facts(note, place_name, OCCURRED_AT), existing_tags=())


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


@pytest.mark.filterwarnings("error")
def test_sigmoid_does_not_overflow():
    assert compute_sigmoid(np.array([-1000, 0, 1000], dtype=np.float32)).tolist() == [0, 0.5, 1]
