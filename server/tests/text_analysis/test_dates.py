from datetime import date
from unittest.mock import patch

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from hitokoma.text_analysis.dates import DateRange, find_date_phrase
from hitokoma.text_analysis.dates.expressions import DateExpression
from hitokoma.text_analysis.dates.phrases import MAX_RESOLVED_EXPRESSION_COUNT

WEDNESDAY = date(2027, 2, 10)


def find_range(text, today=WEDNESDAY):
    date_range = find_date_phrase(text, today).date_range
    return f"{date_range.start_date} {date_range.end_date}"


@pytest.mark.parametrize(
    ("text", "expected_range"),
    [
        ("きのう何した?", "2027-02-09 2027-02-09"),
        ("先週の金曜", "2027-02-05 2027-02-05"),
        ("先週末", "2027-02-06 2027-02-07"),
        ("先々月", "2026-12-01 2026-12-31"),
        ("2週間前", "2027-01-25 2027-01-31"),
        ("1年半前", "2025-08-01 2025-08-31"),
        ("2、3日前", "2027-02-07 2027-02-08"),
        ("3年前の今日", "2024-02-10 2024-02-10"),
        ("去年の今頃", "2026-01-26 2026-02-25"),
        ("ここ半年", "2026-08-10 2027-02-10"),
        ("最近行った店", "2027-01-11 2027-02-10"),
        ("去年の夏ごろ", "2026-06-01 2026-08-31"),
        ("昨年度", "2025-04-01 2026-03-31"),
    ],
)
def test_resolves_relative_phrase(text, expected_range):
    assert find_range(text) == expected_range


@pytest.mark.parametrize(
    "text",
    [
        "2025年8月15日",
        "２０２５年８月１５日",
        "二〇二五年八月十五日",
        "二千二十五年八月十五日",
        "令和7年8月15日",
        "25年8月15日",
        "2025ねん8がつ15にち",
        "2025/08/15",
        "2025.8.15",
        "2025年 8月 15日(金)",
    ],
)
def test_resolves_absolute_date_in_any_notation(text):
    assert find_range(f"{text}は何をした?") == "2025-08-15 2025-08-15"


@pytest.mark.parametrize(
    ("text", "expected_range"),
    [
        ("夏に行った場所", "2026-06-01 2026-08-31"),
        ("3月", "2026-03-01 2026-03-31"),
        ("2月29日", "2024-02-29 2024-02-29"),
        ("木曜日", "2027-02-04 2027-02-04"),
        ("こないだの水曜", "2027-02-03 2027-02-03"),
        ("ＧＷはどこ?", "2026-04-29 2026-05-06"),
        ("ｸﾘｽﾏｽに何食べた", "2026-12-24 2026-12-25"),
        ("年末年始", "2026-12-29 2027-01-03"),
    ],
)
def test_recurring_phrase_means_its_latest_occurrence(text, expected_range):
    assert find_range(text) == expected_range


@pytest.mark.parametrize(
    ("text", "expected_range"),
    [
        ("去年の11月下旬", "2026-11-21 2026-11-30"),
        ("先月の前半", "2027-01-01 2027-01-15"),
        ("去年の夏の終わり", "2026-08-01 2026-08-31"),
        ("先月の第2日曜日", "2027-01-10 2027-01-10"),
        ("昨年末", "2026-12-01 2026-12-31"),
    ],
)
def test_resolves_part_of_a_period(text, expected_range):
    assert find_range(text) == expected_range


@pytest.mark.parametrize(
    ("text", "today", "expected_range"),
    [
        ("去年の冬", date(2027, 2, 10), "2025-12-01 2026-02-28"),
        ("去年の冬", date(2027, 3, 1), "2026-12-01 2027-02-28"),
        ("今年の冬", date(2027, 2, 10), "2026-12-01 2027-02-28"),
        ("この冬", date(2027, 12, 5), "2027-12-01 2028-02-29"),
        ("今年の年末年始", date(2027, 2, 10), "2026-12-29 2027-01-03"),
    ],
)
def test_resolves_period_that_spans_two_years(text, today, expected_range):
    assert find_range(text, today) == expected_range


@pytest.mark.parametrize(
    ("text", "expected_range"),
    [
        ("11月から1月まで", "2026-11-01 2027-01-31"),
        ("去年の3〜5月", "2026-03-01 2026-05-31"),
        ("7月と8月", "2026-07-01 2026-08-31"),
        ("10月から2025年1月にかけて", "2024-10-01 2025-01-31"),
        ("5月3日から3日間", "2026-05-03 2026-05-05"),
        ("去年の9月以降", "2026-09-01 2027-02-10"),
        ("2025年より前", "1900-01-01 2024-12-31"),
    ],
)
def test_resolves_range_phrase(text, expected_range):
    assert find_range(text) == expected_range


@pytest.mark.parametrize(
    "text",
    [
        "秋葉原で買ったもの",
        "春巻きを作ったのは?",
        "春キャベツのパスタ",
        "夏祭りに行った?",
        "クリスマスツリーを飾ったのは?",
        "四日市に行ったのは?",
        "あきと遊んだのは?",
        "心春に会ったのは?",
        "2泊3日の旅行",
        "3日連続で走った?",
        "毎週土曜日に何してる?",
        "一番最近の映画は?",
        "1/2カップの砂糖",
        "13月の予定",
        "二日酔いになったのは?",
        "五月人形を出したのは?",
        "1日に何回散歩した?",
    ],
)
def test_ignores_words_that_resemble_dates(text):
    assert find_date_phrase(text, WEDNESDAY) is None


def test_remaining_text_excludes_the_phrase():
    phrase = find_date_phrase("去年の夏どこ行った?", WEDNESDAY)

    assert (phrase.text, phrase.remaining_text) == ("去年の夏", "どこ行った?")


FRAGMENTS = (
    "去年 冬 の 2 0 31 9999 十 千 年 月 日 週 前 後 から まで 半 数 末 第 土曜 令和 / 、 ここ か月"
)


@settings(derandomize=True, deadline=None, max_examples=300)
@given(st.lists(st.sampled_from(FRAGMENTS.split()), max_size=10).map("".join))
def test_arbitrary_fragments_give_an_ordered_range_or_none(text):
    phrase = find_date_phrase(text, WEDNESDAY)

    date_range = phrase.date_range if phrase else DateRange(WEDNESDAY, WEDNESDAY)
    assert date_range.start_date <= date_range.end_date


def test_repetitive_text_resolves_a_limited_number_of_expressions():
    resolve = DateExpression.resolve_preceding

    with patch.object(
        DateExpression, "resolve_preceding", autospec=True, side_effect=resolve
    ) as resolve_spy:
        find_date_phrase("月末" * 100, WEDNESDAY)

    assert resolve_spy.call_count == MAX_RESOLVED_EXPRESSION_COUNT
