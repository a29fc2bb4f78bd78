from datetime import date, timedelta

import pytest

from dev.demo import seeding
from dev.demo.diary import load_demo_entries
from tests.support.clock import NOW
from tests.support.entry_requests import edit_entry_body, put_entry


@pytest.mark.parametrize("today", [date(2027, 1, 1), date(2027, 8, 11), date(2028, 2, 29)])
def test_entries_are_in_the_two_years_before_today(today):
    ages = [(today - entry.occurred_at.date()).days for entry in load_demo_entries(today)]

    assert min(ages) == 1
    assert max(ages) <= 731


def test_one_entry_is_from_a_year_ago_today():
    dates = [entry.occurred_at.date() for entry in load_demo_entries(date(2027, 3, 3))]

    assert date(2026, 3, 3) in dates


def test_every_scene_exists():
    entries = load_demo_entries(NOW.date())

    assert [path for entry in entries for path in entry.scene_paths if not path.exists()] == []


def test_seeding_again_moves_the_dates_and_keeps_edits(signed_in_client, user, monkeypatch):
    monkeypatch.setattr(seeding, "load_demo_entries", lambda today: load_demo_entries(today)[:1])
    seeding.seed_demo_diary(user, NOW)
    [body] = signed_in_client.get("/entries").json["entries"]
    put_entry(signed_in_client, edit_entry_body(body, 2**40, note="書きなおした", tags=[]))

    seeding.seed_demo_diary(user, NOW + timedelta(days=1))

    [entry] = signed_in_client.get("/entries").json["entries"]
    assert (entry["occurredAt"][:10], entry["note"]) == ("2026-09-26", "書きなおした")
    assert user.photo_count == 1
