import pytest

from hitokoma.text_analysis.intents import Intent, Occurrence
from hitokoma.text_analysis.questions.parser import parse_question
from tests.support.diary import TODAY


@pytest.mark.parametrize(
    ("text", "expected_intent"),
    [
        ("最近行ったカフェは？", Intent.WHERE),
        ("歯医者に行ったのは？", Intent.WHEN),
        ("結婚記念日は？", Intent.WHEN),
        ("先週買ったもの", Intent.WHAT),
        ("先週会った人は？", Intent.WHO),
        ("ジムに行った回数", Intent.COUNT),
        ("ソファの値段", Intent.QUANTITY),
        ("今年キャンプ行った？", Intent.YES_NO),
        ("先月の出来事をまとめて", Intent.SUMMARY),
    ],
)
def test_intent_is_inferred_without_an_interrogative(text, expected_intent):
    assert parse_question(text, TODAY).intent is expected_intent


def test_recently_with_when_means_the_last_occurrence_in_any_period():
    question = parse_question("最近映画を観たのはいつ？", TODAY)

    assert (question.occurrence, question.date_range) == (Occurrence.LAST, None)


@pytest.mark.parametrize(
    ("text", "expected_dimension"),
    [("熱は何度だった？", "temperature"), ("熱海に何度行った？", "回")],
)
def test_degrees_are_told_from_times(text, expected_dimension):
    assert parse_question(text, TODAY).dimension.name == expected_dimension


def test_politeness_adds_no_terms():
    question = parse_question("これまでの温泉の思い出を詳しく教えてください。", TODAY)

    assert [term.text for term in question.terms] == ["温泉"]


@pytest.mark.parametrize(
    ("text", "expected_subject"),
    [
        ("小説は何を読みましたか", "読んだ小説"),
        ("娘が初めて泳いだのはいつ", "娘が初めて泳いだの"),
        ("花束は誰にもらった？", "花束をもらった相手"),
        ("先月どこ行った", "先月行ったの"),
        ("3月どこ行った", "3月に行ったの"),
        ("泣いた日ある？", "泣いたの"),
        ("ケンカした時ある？", "ケンカしたの"),
        ("雪の日あった？", "雪の日の記録があるの"),
        ("地震あった？", "地震があったの"),
        ("財布なくした？", "財布をなくしたの"),
        ("前髪短くしたのいつ？", "前髪を短くしたの"),
        ("誰とケンカした", "ケンカした相手"),
        ("誰と電話した？", "電話した相手"),
        ("忘年会って何回出た？", "忘年会に出たの"),
        ("部屋探ししたのいつ", "部屋探ししたの"),
        ("最悪だった日", "最悪だったの"),
        ("雨の日は？", "雨の日"),
        ("どこにいた？", "いた場所"),
        ("猫いつから飼ってる？", "初めて猫を飼ったの"),
    ],
)
def test_question_is_restated_as_a_subject(text, expected_subject):
    assert parse_question(text, TODAY).subject == expected_subject
