import pytest

from tests.support.diary import build_diary, build_prompt_entry


@pytest.fixture(scope="module")
def diary():
    return build_diary(
        build_prompt_entry("散歩した", "2026-09-30"),
        build_prompt_entry("カレーができた", "2026-10-05T12:00"),
        build_prompt_entry("ありがとうと言われた", "2026-10-05T20:00"),
    )


@pytest.mark.parametrize(
    ("question", "expected_sentence"),
    [
        ("何件書いた？", "記録は、3件です。"),
        ("日記はいくつありますか", "記録は、3件です。"),
        ("今月何日書いた？", "今月の記録日数は、1日です。"),
        ("最初の日記は？", "最初の記録は、9月30日（水）です。"),
        ("日記いつから始めた？", "最初の記録は、9月30日（水）です。"),
        ("最後に書いたのいつ？", "いちばん新しい記録は、10月5日（月）です。"),
        ("全部見せて", "記録は3件あります。"),
        ("最近なんかあった？", "最近の記録は3件あります。"),
        ("今年のふりかえり", "今年の記録は3件あります。"),
    ],
)
def test_question_about_the_diary_itself_is_answered(diary, question, expected_sentence):
    assert diary.answer_question(question).startswith(expected_sentence)


@pytest.mark.parametrize("remark", ["何ができる？", "ありがとう", "あなたは誰？"])
def test_small_talk_matches_nothing(diary, remark):
    assert diary.find_notes(remark) == set()


def test_period_without_favorites_matches_nothing(diary):
    assert diary.find_notes("今月のお気に入りは？") == set()
