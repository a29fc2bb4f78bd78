"""Reads the demo diary and dates it relative to today.

A row of entries.csv has either days_ago, or a month_day that keeps a seasonal entry in its
season. years_ago is subtracted from that date.
"""

import csv
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta, timezone
from pathlib import Path

from dateutil.relativedelta import relativedelta

ENTRIES_PATH = Path(__file__).with_name("entries.csv")
SCENE_DIRECTORY = Path(__file__).parents[1] / "scenes"
JST_OFFSET_MINUTES = 540
JST = timezone(timedelta(minutes=JST_OFFSET_MINUTES))


@dataclass(frozen=True)
class DemoEntry:
    occurred_at: datetime
    place_name: str | None
    note: str
    scene_paths: list[Path]
    is_favorite: bool


def load_demo_entries(today: date) -> list[DemoEntry]:
    with ENTRIES_PATH.open(encoding="utf-8", newline="") as file:
        return [_parse_row(row, today) for row in csv.DictReader(file)]


def _parse_row(row: dict[str, str], today: date) -> DemoEntry:
    day = _find_latest_date(row, today) - relativedelta(years=int(row["years_ago"]))
    return DemoEntry(
        occurred_at=datetime.combine(day, time.fromisoformat(row["time"]), JST),
        place_name=row["place_name"] or None,
        note=row["note"],
        scene_paths=[SCENE_DIRECTORY / f"{name}.jpg" for name in row["scenes"].split()],
        is_favorite=bool(row["is_favorite"]),
    )


def _find_latest_date(row: dict[str, str], today: date) -> date:
    if row["days_ago"]:
        return today - timedelta(days=int(row["days_ago"]))
    date_this_year = date.fromisoformat(f"{today.year}-{row['month_day']}")
    return date_this_year if date_this_year < today else date_this_year - relativedelta(years=1)
