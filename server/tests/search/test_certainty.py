import pytest

from tests.support.diary import build_diary


@pytest.mark.parametrize(
    ("question", "note"),
    [
        pytest.param("残業した？", "今日は残業なし", id="negation"),
        pytest.param("レポート終わった？", "レポート終わらん", id="regional negation"),
        pytest.param("雪降った？", "雪降るかも", id="conjecture"),
        pytest.param("運動会行った？", "運動会で一等だったとのこと", id="hearsay"),
        pytest.param("焼肉行った？", "焼肉行くぞ", id="intention"),
        pytest.param("骨折した？", "母が骨折した", id="another person"),
        pytest.param("忘年会行った？", "忘年会いけず", id="cancellation"),
        pytest.param("なくした？", "鍵なくしたと思ったら机にあった", id="mistaken belief"),
        pytest.param("遅刻してないよね？", "15分遅刻", id="negative question"),
    ],
)
def test_note_is_quoted_without_yes(question, note):
    answer = build_diary(note).answer_question(question)

    assert note in answer
    assert not answer.startswith("はい")


def test_sign_in_another_sentence_does_not_prevent_yes():
    assert build_diary("散歩した。雪降るかも").answer_question("散歩した？").startswith("はい")


@pytest.mark.parametrize(
    ("note", "expected_is_approximate"),
    [
        ("時計を買った。妻にはまだ言ってない", True),
        ("妻に時計を買った", False),
        ("妻の誕生日。時計をあげた", False),
    ],
)
def test_purchase_confirms_a_gift_only_with_its_recipient(note, expected_is_approximate):
    prompt = build_diary(note).build_prompt("妻に何をあげた？")

    assert (len(prompt.entries), prompt.facts.is_approximate) == (1, expected_is_approximate)
