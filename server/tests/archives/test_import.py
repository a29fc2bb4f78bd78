import errno
import json
import os
from datetime import timedelta
from unittest.mock import Mock

import pytest

from hitokoma.search.models import StoredAnalysis
from tests.support.archives import export_files, import_files, post_archive
from tests.support.clock import NOW
from tests.support.concurrency import run_concurrently
from tests.support.entry_requests import (
    delete_entry,
    edit_entry_body,
    fetch_entry,
    put_entry,
    save_new_entry,
    save_new_entry_with_photos,
)
from tests.support.factories import (
    build_jpeg,
    create_entry_with_photos,
    create_signed_in_client,
    create_user,
    update_row,
)
from tests.support.inspection import count_rows, list_object_paths


def build_report(added_entries=0, skipped_entries=0, added_photos=0, over_limit_photos=0):
    return {
        "addedEntryCount": added_entries,
        "skippedEntryCount": skipped_entries,
        "addedPhotoCount": added_photos,
        "overLimitPhotoCount": over_limit_photos,
    }


def repack_like_macos(files):
    repacked = {"ひとこま 2/": b"", "ひとこま 2/.DS_Store": b"\0", "ひとこま 2/photos/": b""}
    repacked["__MACOSX/ひとこま 2/._entries.json"] = b"\0\5\x16\7"
    return repacked | {f"ひとこま 2/{path}": content for path, content in files.items()}


def repack_like_windows(files):
    files = files | {"photos/Thumbs.db": b"\0"}
    return {f"日記/日記/{path}".replace("/", "\\"): content for path, content in files.items()}


def resave_like_notepad(files):
    manifest = files["entries.json"].decode().replace("\n", "\r\n").encode("utf-8-sig")
    return files | {"entries.json": manifest}


def resave_like_powershell(files):
    return files | {"entries.json": files["entries.json"].decode().encode("utf-16")}


def resave_like_a_json_tool(files):
    manifest = json.loads(
        files["entries.json"],
        parse_int=float,
        object_hook=lambda item: {key: value for key, value in item.items() if value is not None},
    )
    return files | {"entries.json": json.dumps(manifest, sort_keys=True)}


@pytest.mark.parametrize(
    "repack",
    [
        dict,
        repack_like_macos,
        repack_like_windows,
        resave_like_notepad,
        resave_like_powershell,
        resave_like_a_json_tool,
    ],
)
def test_import_into_a_new_account_reproduces_the_archive(signed_in_client, exported_files, repack):
    response = import_files(signed_in_client, repack(exported_files))

    assert response.json == build_report(added_entries=3, added_photos=3)
    assert export_files(signed_in_client) == exported_files


def test_streamed_archive_is_importable_as_downloaded(signed_in_client, user):
    create_entry_with_photos(user, 2)
    archive = signed_in_client.get("/archive").data

    response = post_archive(create_signed_in_client(create_user()), archive)

    assert response.json == build_report(added_entries=1, added_photos=2)


def test_export_is_importable_when_two_entries_list_one_photo(signed_in_client):
    photo_ids = save_new_entry_with_photos(signed_in_client, 1)["photoIds"]
    save_new_entry(signed_in_client, photoIds=photo_ids)

    response = import_files(create_signed_in_client(create_user()), export_files(signed_in_client))

    assert response.json == build_report(added_entries=2, added_photos=1)


def test_jobs_analyze_every_batch_of_imported_entries(
    signed_in_client, exported_files, clock, run_jobs
):
    analysis_count = count_rows(StoredAnalysis)
    import_files(signed_in_client, exported_files)

    clock.advance_time(minutes=1)
    run_jobs()

    assert count_rows(StoredAnalysis) == analysis_count + 3


def test_every_imported_object_is_synced(signed_in_client, exported_files, monkeypatch):
    existing_paths = set(list_object_paths())
    synced_inodes = set()
    monkeypatch.setattr(os, "fsync", lambda file: synced_inodes.add(os.fstat(file).st_ino))

    import_files(signed_in_client, exported_files)

    new_paths = set(list_object_paths()) - existing_paths
    assert len(new_paths) == 6
    assert synced_inodes >= {path.stat().st_ino for path in new_paths}


def test_failed_sync_keeps_no_objects(signed_in_client, exported_files, monkeypatch):
    expected_paths = list_object_paths()
    monkeypatch.setattr(os, "fsync", Mock(side_effect=OSError(errno.ENOSPC, "No space left")))

    response = import_files(signed_in_client, exported_files)

    assert response.json["error"]["code"] == "storage_full"
    assert list_object_paths() == expected_paths


def test_second_import_adds_nothing(signed_in_client, exported_files):
    import_files(signed_in_client, exported_files)
    state = (signed_in_client.get("/entries").json, list_object_paths())

    response = import_files(signed_in_client, exported_files)

    assert response.json == build_report(skipped_entries=3)
    assert (signed_in_client.get("/entries").json, list_object_paths()) == state


def test_concurrent_imports_add_everything_once(signed_in_client, user, exported_files):
    object_count = len(list_object_paths())

    responses = run_concurrently(lambda _: import_files(signed_in_client, exported_files), range(3))

    assert sorted(response.json["addedEntryCount"] for response in responses) == [0, 0, 3]
    assert (user.photo_count, len(list_object_paths())) == (3, object_count + 6)


def test_import_keeps_edits_made_after_the_export(signed_in_client):
    body = save_new_entry_with_photos(signed_in_client, 1)
    files = export_files(signed_in_client)
    edit = edit_entry_body(body, 2, note="書きなおした", photoIds=[])
    edited_entry = put_entry(signed_in_client, edit).json

    import_files(signed_in_client, files)

    assert fetch_entry(signed_in_client, body) == edited_entry


@pytest.mark.parametrize("hours_since_deletion", [1, 24])
def test_import_restores_a_deleted_entry(signed_in_client, clock, run_jobs, hours_since_deletion):
    body = save_new_entry_with_photos(signed_in_client, 1)
    files = export_files(signed_in_client)
    delete_entry(signed_in_client, body, updated_at=2)
    clock.advance_time(hours=hours_since_deletion)
    run_jobs()

    import_files(signed_in_client, files)

    clock.advance_time(days=1)
    run_jobs()
    photo_url = signed_in_client.get(f"/photos/{body['photoIds'][0]}").json["url"]
    assert fetch_entry(signed_in_client, body)["note"] == body["note"]
    assert signed_in_client.get(photo_url).data == build_jpeg()


def test_repeated_deletion_from_a_fast_clock_does_not_undo_the_import(signed_in_client):
    body = save_new_entry(signed_in_client)
    files = export_files(signed_in_client)
    delete_entry(signed_in_client, body, updated_at=2**50)
    import_files(signed_in_client, files)

    assert delete_entry(signed_in_client, body, updated_at=2**50).json["deletedAt"] is None


def test_import_stops_adding_photos_at_the_free_limit(signed_in_client, user, exported_files):
    update_row(user, photo_count=99)

    response = import_files(signed_in_client, exported_files)

    assert response.json == build_report(added_entries=3, added_photos=1, over_limit_photos=2)
    assert user.photo_count == 100


def test_import_after_subscribing_syncs_the_remaining_photos(
    signed_in_client, user, exported_files
):
    update_row(user, photo_count=99)
    import_files(signed_in_client, exported_files)
    cursor = signed_in_client.get("/entries").json["cursor"]
    update_row(user, pro_expires_at=NOW + timedelta(days=30))

    response = import_files(signed_in_client, exported_files)

    changed_entries = signed_in_client.get(f"/entries?cursor={cursor}").json["entries"]
    assert response.json == build_report(skipped_entries=3, added_photos=2)
    assert sorted(len(entry["uploadedPhotos"]) for entry in changed_entries) == [1, 2]
