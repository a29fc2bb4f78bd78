import operator
from functools import partial

import pytest

from hitokoma.entries import changes
from tests.support.concurrency import run_concurrently
from tests.support.entry_requests import (
    build_entry_body,
    delete_entry,
    generate_ids,
    post_photo,
    put_entry,
    save_new_entry,
)
from tests.support.factories import create_entry, create_user, update_row
from tests.support.inspection import get_error


@pytest.fixture(autouse=True)
def use_small_pages(monkeypatch):
    monkeypatch.setattr(changes, "PAGE_SIZE", 2)


def pull_page(client, cursor=None):
    return client.get("/entries", query_string={"cursor": cursor}).json


def pull_all_pages(client, cursor=None):
    pages = [pull_page(client, cursor)]
    while pages[-1]["remainingCount"] > 0:
        pages.append(pull_page(client, pages[-1]["cursor"]))
    return pages


def list_ids(*pages):
    return [entry["id"] for page in pages for entry in page["entries"]]


def test_pages_cover_every_entry_and_count_down(signed_in_client, user):
    entry_ids = [str(create_entry(user).id) for _ in range(7)]

    pages = pull_all_pages(signed_in_client)

    assert list_ids(*pages) == entry_ids
    assert [page["remainingCount"] for page in pages] == [5, 3, 1, 0]


def test_entries_saved_between_pages_are_included(signed_in_client, user):
    entry_ids = [str(create_entry(user).id) for _ in range(3)]
    first_page = pull_page(signed_in_client)
    entry_ids += [str(create_entry(user).id) for _ in range(4)]

    other_pages = pull_all_pages(signed_in_client, first_page["cursor"])

    assert list_ids(first_page, *other_pages) == entry_ids


def test_cursor_is_unchanged_when_nothing_changed(signed_in_client, user):
    create_entry(user)
    cursor = pull_page(signed_in_client)["cursor"]

    page = pull_page(signed_in_client, cursor)

    assert page == {"entries": [], "cursor": cursor, "remainingCount": 0, "isReset": False}


def test_deletion_is_pulled_as_a_tombstone(signed_in_client):
    body = save_new_entry(signed_in_client)
    cursor = pull_page(signed_in_client)["cursor"]

    tombstone = delete_entry(signed_in_client, body, updated_at=2).json

    assert pull_page(signed_in_client, cursor)["entries"] == [tombstone]


def test_upload_makes_the_entry_be_pulled_again(signed_in_client):
    [photo_id] = generate_ids(1)
    body = save_new_entry(signed_in_client, photoIds=[photo_id])
    cursor = pull_page(signed_in_client)["cursor"]

    post_photo(signed_in_client, body["id"], photo_id)

    [entry] = pull_page(signed_in_client, cursor)["entries"]
    assert entry["uploadedPhotos"] == [{"id": photo_id, "width": 64, "height": 48}]


def test_pulling_during_concurrent_saves_misses_none(signed_in_client):
    bodies = [build_entry_body() for _ in range(12)]
    pages = [pull_page(signed_in_client)]

    def pull_repeatedly():
        for _ in bodies:
            pages.append(pull_page(signed_in_client, pages[-1]["cursor"]))

    saves = [partial(put_entry, signed_in_client, body) for body in bodies]
    run_concurrently(operator.call, [pull_repeatedly, *saves])

    pages += pull_all_pages(signed_in_client, pages[-1]["cursor"])
    assert sorted(list_ids(*pages)) == sorted(body["id"] for body in bodies)


def test_other_users_entries_are_not_listed(signed_in_client):
    create_entry(create_user())

    assert pull_page(signed_in_client)["entries"] == []


def test_new_epoch_restarts_the_feed(signed_in_client, user):
    entry = create_entry(user)
    cursor = pull_page(signed_in_client)["cursor"]

    changes.reset_sync_epochs()

    page = pull_page(signed_in_client, cursor)
    assert (page["isReset"], list_ids(page)) == (True, [str(entry.id)])


def test_cursor_ahead_of_a_restored_database_restarts_the_feed(signed_in_client, user):
    create_entry(user)
    cursor = pull_page(signed_in_client)["cursor"]

    update_row(user, revision=0)

    assert pull_page(signed_in_client, cursor)["isReset"] is True


def test_malformed_cursor_is_refused(signed_in_client):
    assert get_error(signed_in_client.get("/entries?cursor=42")) == (422, "invalid_request")
