import re
from unittest.mock import patch

import pytest

from hitokoma.archives.exporting import export_archive
from hitokoma.dependencies import get_object_store
from tests.support.archives import export_files, read_manifest
from tests.support.clock import NOW
from tests.support.entry_requests import (
    delete_entry,
    generate_ids,
    save_new_entry,
    save_new_entry_with_photos,
)
from tests.support.factories import build_jpeg, create_entry_with_photos, create_user


def test_manifest_has_the_documented_form(signed_in_client):
    body = save_new_entry_with_photos(signed_in_client, 1, placeName="江の島", tags=["海"])
    [photo_id] = body["photoIds"]

    assert read_manifest(export_files(signed_in_client)) == {
        "version": 1,
        "exportedAt": "2026-09-26T03:00:00.000Z",
        "entries": [
            {
                "id": body["id"],
                "note": "海でかき氷",
                "occurredAt": "2026-08-15T05:30:00.000Z",
                "utcOffsetMinutes": 540,
                "placeName": "江の島",
                "tags": ["海"],
                "tagSource": "user",
                "isFavorite": False,
                "createdAt": "2026-09-26T03:00:00.000Z",
                "photos": [
                    {"id": photo_id, "path": f"photos/2026-08-15_{photo_id}.jpg", "takenAt": None}
                ],
            }
        ],
    }


def test_index_page_shows_the_uploaded_bytes_from_the_archive(signed_in_client):
    save_new_entry_with_photos(signed_in_client, 1)

    files = export_files(signed_in_client)

    [path] = re.findall(r'src="([^"]+)"', files["index.html"].decode())
    assert files[path] == build_jpeg()


def test_markup_in_any_field_stays_text_in_the_index_page(signed_in_client):
    markup = "<script>alert(1)</script>"
    save_new_entry(signed_in_client, note=markup, placeName=markup, tags=[markup])

    page = export_files(signed_in_client)["index.html"].decode()

    assert "<script" not in page
    assert page.count("&lt;script&gt;alert(1)&lt;/script&gt;") == 3


def test_index_page_uses_the_local_date_of_the_entry(signed_in_client):
    save_new_entry(signed_in_client, occurredAt="2026-03-01T07:30:00+09:00")

    assert "3月1日（日）<small>07:30" in export_files(signed_in_client)["index.html"].decode()


def test_index_page_has_one_heading_for_a_month_whose_entries_differ_in_offset(signed_in_client):
    for time, utc_offset_minutes in [("20:00", 540), ("21:00", -600), ("22:00", 540)]:
        save_new_entry(
            signed_in_client, occurredAt=f"2026-02-28T{time}Z", utcOffsetMinutes=utc_offset_minutes
        )

    page = export_files(signed_in_client)["index.html"].decode()

    assert re.findall('<h2 id="month-(.+)"', page) == ["2026-3", "2026-2"]


def test_archive_has_the_photos_of_every_batch(signed_in_client, user, monkeypatch):
    monkeypatch.setattr("hitokoma.archives.exporting.ENTRY_BATCH_SIZE", 2)
    for _ in range(3):
        create_entry_with_photos(user)

    files = export_files(signed_in_client)

    paths = [entry["photos"][0]["path"] for entry in read_manifest(files)["entries"]]
    assert [files[path] for path in paths] == [build_jpeg()] * 3


def test_archive_omits_deleted_and_other_users_entries(signed_in_client):
    create_entry_with_photos(create_user())
    delete_entry(signed_in_client, save_new_entry_with_photos(signed_in_client, 1), updated_at=2)

    files = export_files(signed_in_client)

    assert (list(files), read_manifest(files)["entries"]) == (["index.html", "entries.json"], [])


def test_archive_omits_a_photo_that_is_not_uploaded_yet(signed_in_client):
    save_new_entry(signed_in_client, photoIds=generate_ids(1))

    assert read_manifest(export_files(signed_in_client))["entries"][0]["photos"] == []


def test_estimated_size_is_close_to_the_real_size(signed_in_client, user):
    create_entry_with_photos(user, 4)

    response = signed_in_client.get("/archive")

    assert int(response.headers["X-Estimated-Bytes"]) == pytest.approx(len(response.data), rel=0.1)


def test_each_photo_is_read_only_when_the_stream_reaches_it(user):
    create_entry_with_photos(user, 3)
    store = get_object_store()

    with patch.object(store, "read_object", wraps=store.read_object) as read_object:
        read_counts = {read_object.call_count for _ in export_archive(user, NOW).chunks}

    assert read_counts == {0, 1, 2, 3}
