"""Imports that are still running when the first heartbeat is due, on a real connection."""

import json
from contextlib import contextmanager
from threading import Event
from unittest.mock import Mock

import httpx
import pytest

from hitokoma.archives import heartbeats, importing
from hitokoma.entries.models import Entry
from hitokoma.photos.storage import create_photo_objects
from tests.support.archives import build_zip
from tests.support.concurrency import wait_until
from tests.support.http_server import serve_wsgi_app
from tests.support.inspection import count_rows, list_object_paths

TIMEOUT_SECONDS = 20


@pytest.fixture
def resume_event():
    return Event()


@pytest.fixture
def start_import(app, signed_in_client, monkeypatch, resume_event):
    """Return a function that opens an import, paused at its first photo until resume_event."""
    pause_event = Event()

    def create_objects_after_pause(*args, **kwargs):
        pause_event.set()
        resume_event.wait(TIMEOUT_SECONDS)
        return create_photo_objects(*args, **kwargs)

    @contextmanager
    def open_response_chunks(files):
        with httpx.stream(
            "POST",
            f"{base_url}/archive",
            content=build_zip(files),
            headers={"Authorization": f"Bearer {signed_in_client.token}"},
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
        ) as response:
            pause_event.wait(TIMEOUT_SECONDS)
            yield response.iter_bytes()

    monkeypatch.setattr(heartbeats, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    monkeypatch.setattr(importing, "create_photo_objects", create_objects_after_pause)
    with serve_wsgi_app(app) as base_url:
        yield open_response_chunks


@pytest.fixture
def finish_import(resume_event):
    def read_body(chunks):
        resume_event.set()
        return json.loads(b"".join(chunks))

    return read_body


def test_heartbeats_precede_the_report(start_import, finish_import, exported_files):
    with start_import(exported_files) as chunks:
        assert (next(chunks) + next(chunks)).isspace()
        assert finish_import(chunks)["addedPhotoCount"] == 3


def test_invalid_photo_is_named_after_the_heartbeats(start_import, finish_import, exported_files):
    last_photo_path = list(exported_files)[-1]

    with start_import(exported_files | {last_photo_path: b"text"}) as chunks:
        assert finish_import(chunks)["error"]["code"] == "archive_photo_invalid"


def test_unexpected_failure_uses_the_error_format(
    start_import, finish_import, exported_files, monkeypatch
):
    monkeypatch.setattr(importing, "publish_event", Mock(side_effect=RuntimeError))

    with start_import(exported_files) as chunks:
        assert finish_import(chunks)["error"]["code"] == "internal_server_error"


def test_import_completes_after_the_phone_disconnects(start_import, resume_event, exported_files):
    initial_entry_count = count_rows(Entry)
    with start_import(exported_files) as chunks:
        next(chunks)

    resume_event.set()

    assert wait_until(lambda: count_rows(Entry) - initial_entry_count) == 3


def test_account_deleted_during_the_import_keeps_no_objects(
    start_import, finish_import, exported_files, signed_in_client, run_jobs
):
    expected_paths = list_object_paths()

    with start_import(exported_files) as chunks:
        signed_in_client.delete("/account")
        run_jobs()
        finish_import(chunks)

    assert list_object_paths() == expected_paths
