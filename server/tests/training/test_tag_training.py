import numpy as np

from training.corpus import parse_diary
from training.fitting import fit_tag_ranker, fit_topic_model
from training.train_tag_models import MIN_TOPIC_DIARY_COUNT, select_topics

TOPICS = ["仕事", "温泉"]


def create_diary(*lines):
    return list(parse_diary("\n".join(["# Description", *lines])))


def create_training_examples():
    return create_diary("4|会議で残業||仕事", "4|露天風呂に入った||温泉") * 20


def test_corpus_line_gives_the_date():
    (example,) = create_diary("12/31|そばを食べた||大晦日")

    assert example.facts.occurred_at.strftime("%m-%d") == "12-31"


def test_entries_without_a_day_are_spread_over_the_month():
    diary = create_diary(*(f"2|散歩{index}||散歩" for index in range(20)))

    assert len({example.facts.occurred_at.day for example in diary}) > 10


def test_synonymous_labels_are_merged():
    (example,) = create_diary("4|夜泣き||子育て 育児 赤ちゃん")

    assert example.labels == ["育児", "赤ちゃん"]


def test_existing_tags_come_only_from_earlier_entries():
    diary = create_diary("4|会議||仕事", "5|露天風呂||温泉")

    assert ["diary:仕事" in example.features.names for example in diary] == [False, True]


def test_label_of_several_diaries_is_a_topic():
    assert "寿司" in select_topics([create_diary("4|中トロ||寿司")] * MIN_TOPIC_DIARY_COUNT)


def test_label_of_one_diary_is_not_a_topic():
    assert "ポチ" not in select_topics([create_diary("4|ポチと散歩||ポチ") * MIN_TOPIC_DIARY_COUNT])


def test_place_is_not_a_topic():
    assert "京都" not in select_topics([create_diary("4|清水寺へ||京都")] * MIN_TOPIC_DIARY_COUNT)


def test_topic_model_generalizes_to_a_related_word():
    model = fit_topic_model(create_training_examples(), TOPICS)
    (example,) = create_diary("4|足湯||")

    assert TOPICS[model.compute_logits(example.features).argmax()] == "温泉"


def test_topic_model_training_is_reproducible():
    first_model, second_model = (
        fit_topic_model(create_training_examples(), TOPICS) for _run in range(2)
    )

    assert np.array_equal(first_model.vector_weights, second_model.vector_weights)


def test_ranker_probabilities_match_the_label_frequencies():
    candidates = [{"cue": 1}, {"quotation": 1}]
    labels = [True, False] * 800 + [False, True] * 200
    ranker = fit_tag_ranker(candidates * 1000, labels)

    _hidden, probabilities = ranker.compute_activations(ranker.build_inputs(candidates))

    assert np.allclose(probabilities, [0.8, 0.2], atol=0.05)
