import pytest

from tests.support.archives import export_files
from tests.support.entry_requests import generate_ids, post_photo, save_new_entry
from tests.support.factories import create_entry_with_photos, create_signed_in_client, create_user


@pytest.fixture(autouse=True)
def small_batches(monkeypatch):
    """Make three entries span two batches."""
    monkeypatch.setattr("hitokoma.archives.compressed_items.BATCH_SIZE", 2)


@pytest.fixture
def exported_files(app, run_jobs):
    """The archive of another account with three entries and three photos."""
    owner = create_user()
    client = create_signed_in_client(owner)
    create_entry_with_photos(owner, 2, note="海でかき氷🍧\n二杯め", is_favorite=True)
    body = save_new_entry(client, note="", photoIds=generate_ids(1), utcOffsetMinutes=-600)
    post_photo(client, body["id"], *body["photoIds"], takenAt="2026-08-15T05:00:00.000Z")
    save_new_entry(client, placeName="鎌倉", tags=["雨"], occurredAt="2025-06-14T01:40:00.000Z")
    run_jobs()
    return export_files(client)
