"""The page that shows an unpacked archive in a browser, without a network or scripts."""

from collections.abc import Sequence
from datetime import date, datetime

from flask import render_template

from hitokoma.archives.manifest import ArchivedEntry
from hitokoma.entries.models import convert_to_local_time

INDEX_PAGE_NAME = "index.html"


def render_index_page(entries: Sequence[ArchivedEntry], export_date: date) -> str:
    """Render entries, which are ordered newest first, under their local year and month."""
    years: dict[int, dict[int, list[tuple[datetime, ArchivedEntry]]]] = {}
    for entry in entries:
        time = convert_to_local_time(entry.content.occurred_at, entry.content.utc_offset_minutes)
        years.setdefault(time.year, {}).setdefault(time.month, []).append((time, entry))
    return render_template(
        "archive/index.html",
        years=years,
        export_date=export_date,
        entry_count=len(entries),
        photo_count=sum(len(entry.photos) for entry in entries),
    )
