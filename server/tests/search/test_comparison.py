import pytest

from tests.support.diary import build_diary, build_prompt_entry


@pytest.fixture(scope="module")
def diary():
    return build_diary(
        build_prompt_entry("うどん 1200円", "2025-12-01"),
        build_prompt_entry("ラーメン 900円", "2026-09-10"),
        build_prompt_entry("ラーメン", "2026-10-01"),
        build_prompt_entry("カレー", "2026-10-02"),
    )


@pytest.mark.parametrize(
    ("question", "expected_sentence"),
    [
        ("うどんとラーメン、どっちが多い？", "記録が多いのは、ラーメンです。"),
        ("うどんとラーメンどっちをよく食べた", "記録が多いのは、ラーメンです。"),
        ("去年はラーメンとうどんどっちが多い？", "記録が多いのは、うどんです。"),
        ("先月と今月どっちがたくさん書いた？", "記録が多いのは、今月です。"),
        ("カレーとうどんどっちが多い？", "カレーもうどんも、記録では同じ1回です。"),
        ("カレーとラーメンどっちが先？", "先に記録があるのは、ラーメンです。"),
        ("カレーとラーメンどっちが最近？", "記録が新しいのは、カレーです。"),
        ("ラーメンとうどんはどちらが高かった？", "高かったのは、うどんです。"),
    ],
)
def test_answer_names_the_leading_alternative(diary, question, expected_sentence):
    assert diary.answer_question(question).startswith(expected_sentence)


def test_alternative_without_entries_counts_as_zero(diary):
    assert "ラーメンが2回、ピザが0回" in diary.answer_question("ピザとラーメンどっちが多い？")


def test_unknown_amount_is_not_compared(diary):
    assert diary.find_notes("カレーとうどんどっちが高かった？") == set()


def test_three_alternatives_are_not_compared_as_two(diary):
    assert diary.find_notes("ラーメンとうどんとカレーどっちが多い？") == set()


def test_price_of_another_thing_is_not_compared():
    diary = build_diary("スーツ3万円", "ネックレスをあげた。フレンチで2万円")

    assert diary.find_notes("スーツとネックレスどっちが高い？") == set()
