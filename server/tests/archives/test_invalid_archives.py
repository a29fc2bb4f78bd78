import json
from zipfile import ZIP_BZIP2, ZIP_STORED

import pytest

from hitokoma.archives.json_reader import MAX_VALUE_LENGTH
from hitokoma.entries.models import Entry
from hitokoma.photos.models import Photo
from tests.support.archives import build_zip, post_archive, read_manifest
from tests.support.factories import build_image_file
from tests.support.inspection import count_rows, get_error_message, list_object_paths


@pytest.fixture
def assert_refused(signed_in_client):
    """Return a function that asserts an import's error, and that it changed nothing."""

    def get_state():
        return count_rows(Entry), count_rows(Photo), list_object_paths()

    def assert_error(archive, expected_code, expected_message):
        state = get_state()
        response = post_archive(signed_in_client, archive)
        assert response.json["error"]["code"] == expected_code
        assert expected_message in get_error_message(response)
        assert get_state() == state

    return assert_error


@pytest.fixture
def last_photo_path(exported_files):
    return list(exported_files)[-1]


@pytest.mark.parametrize(
    "archive",
    [b"", b"not a ZIP", build_zip({"entries.json": "{}"})[:-10]],
    ids=["empty", "text", "truncated"],
)
def test_file_that_is_not_a_complete_zip_is_refused(assert_refused, archive):
    assert_refused(archive, "archive_damaged", "not a zip file")


def test_photo_with_a_wrong_checksum_is_refused(assert_refused, exported_files, last_photo_path):
    archive = build_zip(exported_files | {last_photo_path: b"original"}, ZIP_STORED)

    assert_refused(archive.replace(b"original", b"modified"), "archive_damaged", last_photo_path)


def test_manifest_with_a_wrong_checksum_is_refused(assert_refused, exported_files):
    manifest = exported_files["entries.json"] + b" " * 2 * MAX_VALUE_LENGTH
    archive = build_zip(exported_files | {"entries.json": manifest}, ZIP_STORED)

    assert_refused(archive.replace(b"exportedAt", b"modifiedAt"), "archive_damaged", "entries.json")


def test_unsupported_compression_is_refused(assert_refused, exported_files):
    assert_refused(build_zip(exported_files, ZIP_BZIP2), "archive_damaged", "compression method 12")


def test_zip_without_a_manifest_is_refused(assert_refused):
    assert_refused(build_zip({"index.html": ""}), "archive_entries_missing", "entries.json")


def test_zip_of_two_exports_is_refused(assert_refused):
    archive = build_zip({"a/entries.json": "{}", "b/entries.json": "{}"})

    assert_refused(archive, "archive_entries_invalid", "2 files named entries.json")


@pytest.mark.parametrize(
    ("manifest", "expected_code", "expected_message"),
    [
        ('{"version": 1,\n"entries": [', "archive_entries_invalid", "line 2"),
        ("[]", "archive_entries_invalid", "Expecting '{'"),
        ('{"entries": []}', "archive_entries_invalid", "keys version and entries"),
        ('{"日記": 1}'.encode("shift_jis"), "archive_entries_invalid", "utf-8"),
        ('{"version": 2}', "archive_version_unsupported", "version=2"),
    ],
    ids=["truncated", "array", "no_version", "shift_jis", "newer_version"],
)
def test_unusable_manifest_is_refused(assert_refused, manifest, expected_code, expected_message):
    assert_refused(build_zip({"entries.json": manifest}), expected_code, expected_message)


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"note": "あ" * 201}, "entries[2]: note: Length"),
        ({"note": "\ud800"}, "entries[2]: note: U+D800"),
        ({"occurredAt": "2030-01-01T00:00:00Z"}, "entries[2]: occurredAt=2030"),
    ],
)
def test_invalid_entry_is_named(assert_refused, exported_files, fields, expected_message):
    manifest = read_manifest(exported_files)
    manifest["entries"][2].update(fields)

    archive = build_zip(exported_files | {"entries.json": json.dumps(manifest)})

    assert_refused(archive, "archive_entries_invalid", expected_message)


def test_duplicate_entry_is_named(assert_refused, exported_files):
    manifest = read_manifest(exported_files)
    manifest["entries"].append(manifest["entries"][2])

    archive = build_zip(exported_files | {"entries.json": json.dumps(manifest)})

    assert_refused(archive, "archive_entries_invalid", manifest["entries"][2]["id"])


def test_duplicate_photo_is_named(assert_refused, exported_files):
    manifest = read_manifest(exported_files)
    photos = manifest["entries"][2]["photos"] = manifest["entries"][0]["photos"]

    archive = build_zip(exported_files | {"entries.json": json.dumps(manifest)})

    assert_refused(archive, "archive_entries_invalid", photos[0]["id"])


def test_exceeded_entry_count_is_named(assert_refused, exported_files, monkeypatch):
    monkeypatch.setattr("hitokoma.archives.manifest.MAX_ENTRY_COUNT", 2)

    assert_refused(build_zip(exported_files), "archive_too_large", "more than 2 entries")


def test_missing_photo_is_named(assert_refused, exported_files, last_photo_path):
    del exported_files[last_photo_path]

    assert_refused(build_zip(exported_files), "archive_photo_invalid", last_photo_path)


def test_photo_that_is_not_a_jpeg_is_named(assert_refused, exported_files, last_photo_path):
    archive = build_zip(exported_files | {last_photo_path: build_image_file("PNG")})

    assert_refused(archive, "archive_photo_invalid", last_photo_path)


@pytest.mark.parametrize(
    ("limit_name", "expected_message"),
    [
        ("views.MAX_ARCHIVE_BYTES", "The archive exceeds"),
        ("reader.MAX_CENTRAL_DIRECTORY_BYTES", "The list of files has"),
        ("importing.MAX_MANIFEST_BYTES", "entries.json has"),
        ("importing.MAX_PHOTO_BYTES", ".jpg has"),
    ],
)
def test_exceeded_size_limit_is_named(
    assert_refused, exported_files, monkeypatch, limit_name, expected_message
):
    monkeypatch.setattr(f"hitokoma.archives.{limit_name}", 100)

    assert_refused(build_zip(exported_files), "archive_too_large", expected_message)
