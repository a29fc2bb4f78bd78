"""The page that shows an unpacked archive in a browser, without a network or scripts."""

from collections.abc import Iterable, Iterator
from datetime import date, datetime

from flask import current_app

from hitokoma.archives.manifest import ArchivedEntry
from hitokoma.entries.models import convert_to_local_time

INDEX_PAGE_NAME = "index.html"
TEMPLATE_FRAGMENTS_PER_CHUNK = 100


def stream_index_page(entries: Iterable[ArchivedEntry], export_date: date) -> Iterator[bytes]:
    """Render entries under their local month. They are iterated twice, in local time order."""
    months_by_year: dict[int, set[int]] = {}
    entry_count = photo_count = 0
    for entry in entries:
        time = _get_local_time(entry)
        months_by_year.setdefault(time.year, set()).add(time.month)
        entry_count += 1
        photo_count += len(entry.photos)
    stream = current_app.jinja_env.get_template("archive/index.html").stream(
        timed_entries=((_get_local_time(entry), entry) for entry in entries),
        months_by_year=months_by_year,
        export_date=export_date,
        entry_count=entry_count,
        photo_count=photo_count,
    )
    stream.enable_buffering(TEMPLATE_FRAGMENTS_PER_CHUNK)
    return map(str.encode, stream)


def _get_local_time(entry: ArchivedEntry) -> datetime:
    return convert_to_local_time(entry.content.occurred_at, entry.content.utc_offset_minutes)
