import errno
import os
from collections import Counter
from datetime import timedelta
from unittest.mock import Mock

import pytest

from hitokoma.photos.models import Photo
from tests.support.archives import post_archive
from tests.support.clock import NOW
from tests.support.concurrency import run_concurrently
from tests.support.entry_requests import (
    delete_entry,
    fetch_entry,
    generate_ids,
    post_photo,
    save_new_entry,
    save_new_entry_with_photos,
)
from tests.support.factories import (
    build_image_file,
    build_jpeg,
    create_signed_in_client,
    create_user,
    update_row,
)
from tests.support.inspection import count_rows, get_error, get_error_message, list_object_paths


def queue_photo(client):
    """Save an entry that lists one photo, and return the entry's and the photo's id."""
    body = save_new_entry(client, photoIds=generate_ids(1))
    return body["id"], body["photoIds"][0]


def assert_nothing_is_stored(user):
    assert (user.photo_count, count_rows(Photo), list_object_paths()) == (0, 0, [])


def test_concurrent_retries_store_one_photo(signed_in_client, user):
    ids = queue_photo(signed_in_client)

    responses = run_concurrently(lambda _: post_photo(signed_in_client, *ids), range(5))

    assert len({response.json["objectKey"] for response in responses}) == 1
    assert (user.photo_count, len(list_object_paths())) == (1, 2)


def test_twenty_concurrent_uploads_at_99_photos_store_one(signed_in_client, user):
    update_row(user, photo_count=99)
    queued_ids = [queue_photo(signed_in_client) for _ in range(20)]

    responses = run_concurrently(lambda ids: post_photo(signed_in_client, *ids), queued_ids)

    assert Counter(response.status_code for response in responses) == {200: 1, 402: 19}
    assert (user.photo_count, count_rows(Photo), len(list_object_paths())) == (100, 1, 2)


def test_deleted_photo_that_an_import_lists_again_can_be_uploaded(signed_in_client, user):
    body = save_new_entry_with_photos(signed_in_client, 1)
    archive = signed_in_client.get("/archive").data
    delete_entry(signed_in_client, body, updated_at=2)
    update_row(user, photo_count=100)
    assert post_archive(signed_in_client, archive).json["overLimitPhotoCount"] == 1
    update_row(user, photo_count=99)

    post_photo(signed_in_client, body["id"], body["photoIds"][0])

    assert len(fetch_entry(signed_in_client, body)["uploadedPhotos"]) == 1
    assert user.photo_count == 100


def test_retry_of_the_hundredth_photo_is_acknowledged(signed_in_client, user):
    update_row(user, photo_count=99)
    ids = queue_photo(signed_in_client)
    first_response = post_photo(signed_in_client, *ids)

    assert post_photo(signed_in_client, *ids).json == first_response.json


def test_refused_photo_uploads_after_subscribing(signed_in_client, user):
    update_row(user, photo_count=100)
    ids = queue_photo(signed_in_client)
    post_photo(signed_in_client, *ids)
    update_row(user, pro_expires_at=NOW + timedelta(days=30))

    post_photo(signed_in_client, *ids)

    assert user.photo_count == 101


def test_lapsed_subscription_blocks_new_photos(signed_in_client, user):
    update_row(user, photo_count=150, pro_expires_at=NOW)

    response = post_photo(signed_in_client, *queue_photo(signed_in_client))

    assert get_error(response) == (402, "photo_limit_reached")


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (build_jpeg(2048, 1536)[:-2000], "truncated"),
        (build_jpeg(progressive=True)[:-100], "truncated"),
        (build_image_file("PNG"), "not a JPEG"),
        (b"", "not a JPEG"),
        (build_jpeg(2049, 10), "2049x10 px"),
    ],
    ids=["truncated", "truncated_progressive", "png", "empty", "oversized"],
)
def test_invalid_image_is_refused_with_its_cause(signed_in_client, user, content, expected_message):
    response = post_photo(signed_in_client, *queue_photo(signed_in_client), content)

    assert get_error(response) == (422, "invalid_photo")
    assert expected_message in get_error_message(response)
    assert_nothing_is_stored(user)


def test_body_shorter_than_declared_is_refused(signed_in_client):
    response = post_photo(signed_in_client, *queue_photo(signed_in_client), bytes=999_999)

    assert "bytes=999999" in get_error_message(response)


def test_body_over_8_megabytes_is_refused(signed_in_client):
    jpeg = build_jpeg().ljust(8 * 1024 * 1024 + 1)

    response = post_photo(signed_in_client, *queue_photo(signed_in_client), jpeg)

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize("successful_sync_count", [0, 1, 3])
def test_full_disk_is_reported_and_leaves_no_partial_state(
    signed_in_client, user, monkeypatch, successful_sync_count
):
    results = [None] * successful_sync_count + [OSError(errno.ENOSPC, "No space left on device")]
    monkeypatch.setattr(os, "fsync", Mock(side_effect=results))

    response = post_photo(signed_in_client, *queue_photo(signed_in_client))

    assert get_error(response) == (507, "storage_full")
    assert_nothing_is_stored(user)


def test_other_write_failure_is_an_internal_error(signed_in_client, monkeypatch):
    monkeypatch.setattr(os, "fsync", Mock(side_effect=OSError(errno.EIO, "Input/output error")))

    response = post_photo(signed_in_client, *queue_photo(signed_in_client))

    assert get_error(response) == (500, "internal_server_error")


def test_photo_that_the_entry_does_not_list_is_refused(signed_in_client, user):
    entry_id, _ = queue_photo(signed_in_client)

    response = post_photo(signed_in_client, entry_id, *generate_ids(1))

    assert get_error(response) == (409, "photo_not_referenced")
    assert_nothing_is_stored(user)


def test_photo_of_a_deleted_entry_is_refused(signed_in_client):
    entry_id, photo_id = queue_photo(signed_in_client)
    delete_entry(signed_in_client, {"id": entry_id}, updated_at=2)

    response = post_photo(signed_in_client, entry_id, photo_id)

    assert get_error(response) == (409, "photo_not_referenced")


def test_photo_of_another_users_entry_is_refused(signed_in_client):
    ids = queue_photo(create_signed_in_client(create_user()))

    assert get_error(post_photo(signed_in_client, *ids)) == (409, "photo_not_referenced")


def test_photo_id_of_another_entry_is_refused(signed_in_client):
    photo_ids = save_new_entry_with_photos(signed_in_client, 1)["photoIds"]
    body = save_new_entry(signed_in_client, photoIds=photo_ids)

    assert get_error(post_photo(signed_in_client, body["id"], *photo_ids)) == (422, "invalid_photo")
