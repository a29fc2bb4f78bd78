import pytest

from training.corpus import CorpusLine
from training.train_concept_model import build_key_example, fit_concept_model


@pytest.fixture(scope="module")
def model():
    lines = [CorpusLine("4", "バリカタ", "", "ラーメン 孫"), CorpusLine("4", "会議", "", "")]
    lines.append(CorpusLine("4", "行列", "", "ラーメン"))
    return fit_concept_model(list(map(build_key_example, lines)) * 20)


def test_people_are_not_predicted(model):
    assert model.concept_names.tolist() == ["ラーメン"]


def test_word_of_labelled_entries_predicts_the_concept(model):
    keys = build_key_example(CorpusLine("4", "行列", "", "")).keys
    is_present = [key in keys for key in model.keys[model.key_indexes[0]]]

    assert model.biases[0] < 0 < model.biases[0] + model.weights[0, is_present].sum()
