from uuid import UUID

import pytest

from hitokoma.photos.service import get_photo
from tests.support.archives import export_files, import_files
from tests.support.entry_requests import (
    add_photos,
    delete_entry,
    edit_entry_body,
    fetch_entry,
    generate_ids,
    post_photo,
    put_entry,
    save_new_entry_with_photos,
)
from tests.support.factories import update_row
from tests.support.inspection import get_error


@pytest.fixture
def stale_body(signed_in_client):
    """A copy with two photos, of an entry to which another phone has added two more."""
    body = save_new_entry_with_photos(signed_in_client, 2, placeName="江の島", isFavorite=True)
    put_entry(signed_in_client, add_photos(body, 2, 2))
    return body


def list_entries(client):
    return client.get("/entries").json["entries"]


def list_overflow_entries(client, body):
    live_entries = [entry for entry in list_entries(client) if entry["deletedAt"] is None]
    return [entry for entry in live_entries if entry["id"] != body["id"]]


def test_surplus_moves_to_a_new_entry_with_the_same_time_and_place(signed_in_client, stale_body):
    addition = add_photos(stale_body, 3, 2)

    put_entry(signed_in_client, addition)

    [overflow] = list_overflow_entries(signed_in_client, stale_body)
    expected_fields = {
        "photoIds": addition["photoIds"][2:],
        "occurredAt": stale_body["occurredAt"],
        "utcOffsetMinutes": 540,
        "placeName": "江の島",
        "note": "",
        "isFavorite": False,
    }
    assert expected_fields.items() <= overflow.items()


def test_full_entry_keeps_its_photos(signed_in_client, stale_body):
    expected_ids = fetch_entry(signed_in_client, stale_body)["photoIds"]

    entry = put_entry(signed_in_client, add_photos(stale_body, 3, 2)).json

    assert entry["photoIds"] == expected_ids


def test_moved_photo_is_uploaded_to_the_returned_destination(signed_in_client, user, stale_body):
    entry = put_entry(signed_in_client, add_photos(stale_body, 3, 1)).json
    [(photo_id, destination_id)] = entry["photoDestinations"].items()

    assert post_photo(signed_in_client, destination_id, photo_id).status_code == 200
    assert user.photo_count == 3


def test_moved_photo_cannot_exceed_the_free_limit(signed_in_client, user, stale_body):
    update_row(user, photo_count=100)
    entry = put_entry(signed_in_client, add_photos(stale_body, 3, 1)).json
    [(photo_id, destination_id)] = entry["photoDestinations"].items()

    response = post_photo(signed_in_client, destination_id, photo_id)

    assert get_error(response) == (402, "photo_limit_reached")


def test_repeated_request_changes_nothing_after_a_slot_is_freed(signed_in_client, stale_body):
    addition = add_photos(stale_body, 3, 1)
    put_entry(signed_in_client, addition)
    put_entry(signed_in_client, edit_entry_body(stale_body, 4, photoIds=[]))
    expected_entries = list_entries(signed_in_client)

    put_entry(signed_in_client, addition)

    assert list_entries(signed_in_client) == expected_entries


def test_removal_from_a_stale_copy_reaches_the_overflow_entry(signed_in_client, user, stale_body):
    addition = add_photos(stale_body, 3, 2)
    destinations = put_entry(signed_in_client, addition).json["photoDestinations"]
    for photo_id, destination_id in destinations.items():
        post_photo(signed_in_client, destination_id, photo_id)

    put_entry(signed_in_client, edit_entry_body(addition, 4, photoIds=addition["photoIds"][:3]))

    [overflow] = list_overflow_entries(signed_in_client, stale_body)
    assert overflow["photoIds"] == [addition["photoIds"][2]]
    assert user.photo_count == 3


def test_overflow_entry_is_deleted_with_its_last_photo(signed_in_client, stale_body):
    addition = add_photos(stale_body, 3, 1)
    put_entry(signed_in_client, addition)

    put_entry(signed_in_client, edit_entry_body(addition, 4, photoIds=stale_body["photoIds"]))

    assert list_overflow_entries(signed_in_client, stale_body) == []


def test_deleted_entry_creates_no_overflow_entry(signed_in_client, stale_body):
    delete_entry(signed_in_client, stale_body, updated_at=4)

    put_entry(signed_in_client, add_photos(stale_body, 3, 1))

    assert list_overflow_entries(signed_in_client, stale_body) == []


def test_restoration_moves_the_surplus_of_a_tombstone(signed_in_client, stale_body):
    addition = add_photos(stale_body, 3, 2)
    delete_entry(signed_in_client, stale_body, updated_at=4)
    put_entry(signed_in_client, addition)

    put_entry(signed_in_client, edit_entry_body(stale_body, 5, note="書きなおした"))

    assert [len(entry["photoIds"]) for entry in list_entries(signed_in_client)] == [4, 2]


def test_uploaded_surplus_belongs_to_the_overflow_entry(signed_in_client, user):
    body = save_new_entry_with_photos(signed_in_client, 4)
    files = export_files(signed_in_client)
    [photo_id] = generate_ids(1)
    replacement = edit_entry_body(body, 2, photoIds=[photo_id])
    put_entry(signed_in_client, replacement)
    post_photo(signed_in_client, body["id"], photo_id)
    delete_entry(signed_in_client, body, updated_at=3)
    import_files(signed_in_client, files)

    put_entry(signed_in_client, replacement | {"removedPhotoIds": []})

    [overflow] = list_overflow_entries(signed_in_client, body)
    assert [photo["id"] for photo in overflow["uploadedPhotos"]] == [photo_id]
    assert get_photo(user, UUID(photo_id)).entry_id == UUID(overflow["id"])


def test_surplus_is_refused_from_an_app_that_sends_no_removed_photo_ids(signed_in_client):
    body = save_new_entry_with_photos(signed_in_client, 4)
    expected_entries = list_entries(signed_in_client)
    replacement = edit_entry_body(body, 2, photoIds=generate_ids(1))
    del replacement["removedPhotoIds"]

    response = put_entry(signed_in_client, replacement)

    assert get_error(response) == (422, "app_outdated")
    assert list_entries(signed_in_client) == expected_entries
