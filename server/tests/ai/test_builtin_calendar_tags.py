import pytest

from tests.support.tags import get_tags


@pytest.mark.parametrize(
    ("occurred_at", "is_expected"),
    [("2026-01-01T00:30+09:00", True), ("2026-06-20T10:00+09:00", False)],
)
def test_seasonal_tag_depends_on_the_local_date(occurred_at, is_expected):
    assert ("初詣" in get_tags("神社へ", occurred_at=occurred_at)) is is_expected


@pytest.mark.parametrize(
    ("note", "tag", "date", "is_expected"),
    [
        ("久しぶりの連休、温泉でのんびり", "gw", "05-04", True),
        ("久しぶりの連休、温泉でのんびり", "gw", "05-20", False),
        ("家族そろって雑煮", "正月", "01-01", True),
        ("家族そろって雑煮", "正月", "06-15", False),
    ],
)
def test_implied_calendar_tag_is_limited_to_its_period(note, tag, date, is_expected):
    assert (tag in get_tags(note, occurred_at=f"2026-{date}T15:00+09:00")) is is_expected


def test_named_calendar_tag_is_not_limited_to_its_period():
    assert "初詣" in get_tags("やっと初詣に行った", occurred_at="2026-01-25T15:00+09:00")


@pytest.mark.parametrize(
    "note", ["玄関の鍵がまわりにくくなってきた気がする", "ブルーシールの紅いも"]
)
def test_note_without_a_seasonal_word_gets_no_season(note):
    assert "冬" not in get_tags(note, occurred_at="2026-01-19T15:00+09:00")
