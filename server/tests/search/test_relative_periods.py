import pytest

from tests.support.diary import build_diary, build_prompt_entry


@pytest.fixture(scope="module")
def diary():
    return build_diary(
        build_prompt_entry("味噌ラーメン", "2026-03-01"),
        build_prompt_entry("引っ越し完了", "2026-04-15"),
        build_prompt_entry("塩ラーメン", "2026-05-01"),
    )


@pytest.mark.parametrize(
    ("question", "expected_note"),
    [
        ("引っ越してからラーメン何回食べた？", "塩ラーメン"),
        ("引っ越す前に食べたラーメンは？", "味噌ラーメン"),
    ],
)
def test_event_bounds_the_period(diary, question, expected_note):
    assert diary.find_notes(question) == {expected_note}


def test_answer_gives_the_date_of_the_event(diary):
    assert diary.answer_question("引っ越してから何食べた？").startswith(
        "2026年4月15日に引っ越してから"
    )


def test_relative_period_can_be_ignored(diary):
    assert diary.find_notes("引っ越してから味噌ラーメン食べた？", use_date_range=False) == {
        "味噌ラーメン"
    }


def test_elapsed_time_is_given_in_days(diary):
    assert diary.answer_question("引っ越してから何日？").endswith("それから188日になります。")


def test_sequence_within_a_note_is_not_a_period():
    note = "泳いでからカレーを食べた"

    assert build_diary(note).find_notes("泳いでから何食べた？") == {note}


@pytest.mark.parametrize(
    ("question", "expected_notes"),
    [("引っ越してから今年何食べた？", {"塩ラーメン"}), ("引っ越してから先月何食べた？", set())],
)
def test_date_phrase_narrows_the_relative_period(diary, question, expected_notes):
    assert diary.find_notes(question) == expected_notes
