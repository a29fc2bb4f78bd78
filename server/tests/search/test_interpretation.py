import pytest

from tests.support.diary import build_diary, build_prompt_entry

PLAN_NOTE = "来週ディズニー行く！たのしみ"
OUTING = build_prompt_entry("水族館へ", "2025-05-02", "品川区")


def test_non_past_question_prefers_the_plan_to_a_past_visit():
    diary = build_diary(PLAN_NOTE, build_prompt_entry("ディズニーに行った", "2025-05-02"))

    assert diary.find_notes("ディズニーいつ行くんだっけ") == {PLAN_NOTE}


def test_plan_is_quoted_instead_of_dated():
    answer = build_diary(PLAN_NOTE).answer_question("ディズニーいつ行くんだっけ")

    assert answer.startswith("6月10日（水）に「来週ディズニー行く")


@pytest.mark.parametrize(
    "question", ["ディズニーいつ行った？", "ジムいつ行った？", "ジムいつ行く？"]
)
def test_plan_is_not_an_event_and_cancellation_is_neither(question):
    assert build_diary(PLAN_NOTE, "ジム行けなかった").find_notes(question) == set()


def test_unstated_enjoyment_is_answered_with_hedged_outings():
    answer = build_diary(OUTING).answer_question("去年いちばん楽しかったことは")

    assert answer.startswith("心に残っていそうな日は、")
    assert "水族館" in answer


def test_stated_enjoyment_takes_precedence_over_outings():
    diary = build_diary(OUTING, build_prompt_entry("ゲーム楽しかった", "2025-07-01"))

    assert diary.find_notes("去年いちばん楽しかったことは") == {"ゲーム楽しかった"}


@pytest.mark.parametrize("question", ["去年悲しかったことは", "去年楽しくなかったことは"])
def test_negative_feeling_does_not_match_outings(question):
    assert build_diary(OUTING).find_notes(question) == set()


@pytest.mark.parametrize("question", ["来月の予定は？", "11月の予定", "予定ある？"])
def test_plan_is_selected_by_its_planned_date(question):
    diary = build_diary(
        build_prompt_entry("来月は京都", "2026-10-02"),
        build_prompt_entry("来月は沖縄", "2026-07-02"),
    )

    assert diary.find_notes(question) == {"来月は京都"}


def test_date_alone_announces_the_next_occasion():
    diary = build_diary(build_prompt_entry("原稿の締切は25日", "2026-10-19"), "締切に間に合った")

    assert diary.find_notes("次の締切はいつ？") == {"原稿の締切は25日"}


def test_question_about_a_plan_does_not_match_past_events():
    assert build_diary("京都に行った").find_notes("京都の予定は？") == set()


@pytest.mark.parametrize("question", ["一番の思い出は？", "今年のハイライト", "楽しかったこと"])
def test_favorites_are_the_highlights(question):
    diary = build_diary("水族館へ", favorites=["家で餃子"])

    assert diary.find_notes(question) == {"家で餃子"}


def test_unstated_praise_selects_the_favorite():
    diary = build_diary("塩ラーメン", favorites=["味噌ラーメン"])

    assert diary.find_notes("一番おいしかったラーメンは？") == {"味噌ラーメン"}


def test_question_without_a_verb_finds_an_upcoming_event():
    diary = build_diary(build_prompt_entry("11月3日はライブの予定", "2026-10-02"))

    assert diary.find_notes("ライブいつ？") == {"11月3日はライブの予定"}


@pytest.mark.parametrize("note", ["サッカーの試合は欠席", "サッカーの試合に出たい"])
def test_summary_quotes_an_unrealized_event_with_its_exact_words(note):
    assert f"「{note}」" in build_diary(note).answer_question("サッカーの試合どうだった？")


def test_summary_does_not_match_an_unrealized_event_in_other_words():
    assert build_diary("沖縄に行きたい").find_notes("沖縄旅行どうだった？") == set()
