"""Two phones edit the same copy of an entry, each without the other's edit."""

from itertools import permutations

import pytest

from tests.support.archives import export_files, import_files
from tests.support.entry_requests import (
    add_photos,
    delete_entry,
    edit_entry_body,
    fetch_entry,
    generate_ids,
    post_photo,
    put_entry,
    save_new_entry,
    save_new_entry_with_photos,
)
from tests.support.factories import update_row
from tests.support.inspection import list_object_paths


@pytest.fixture(params=permutations(range(2)), ids=["in_order", "reversed"])
def put_edits(request, signed_in_client):
    """Return a function that sends two edits, in either order, and returns the merged entry."""

    def put_in_order(*edits):
        for index in request.param:
            assert put_entry(signed_in_client, edits[index]).status_code == 200
        return fetch_entry(signed_in_client, edits[0])

    return put_in_order


@pytest.fixture
def emptied_body(signed_in_client):
    """The first copy of an entry without a note, whose two photos different phones removed."""
    body = save_new_entry_with_photos(signed_in_client, 2, note="")
    for photo_id in body["photoIds"]:
        put_entry(signed_in_client, edit_entry_body(body, 3, photoIds=[photo_id]))
    return body


def test_concurrent_additions_are_all_kept(signed_in_client, put_edits):
    body = save_new_entry(signed_in_client)
    earlier, later = add_photos(body, 2, 1), add_photos(body, 3, 1)

    assert put_edits(earlier, later)["photoIds"] == later["photoIds"] + earlier["photoIds"]


def test_later_reordering_decides_the_order_and_keeps_an_addition(signed_in_client, put_edits):
    body = save_new_entry(signed_in_client, photoIds=generate_ids(2))
    addition = add_photos(body, 2, 1)
    first_id, second_id, added_id = addition["photoIds"]

    entry = put_edits(addition, edit_entry_body(body, 3, photoIds=[second_id, first_id]))

    assert entry["photoIds"] == [second_id, first_id, added_id]


def test_later_removal_keeps_an_uploaded_addition(signed_in_client, user):
    body = save_new_entry_with_photos(signed_in_client, 1)
    added_id = put_entry(signed_in_client, add_photos(body, 2, 1)).json["photoIds"][-1]
    post_photo(signed_in_client, body["id"], added_id)

    entry = put_entry(signed_in_client, edit_entry_body(body, 3, photoIds=[])).json

    assert [photo["id"] for photo in entry["uploadedPhotos"]] == [added_id]
    assert user.photo_count == 1


def test_later_edit_does_not_restore_a_removed_photo(signed_in_client, put_edits):
    body = save_new_entry_with_photos(signed_in_client, 2)
    removal = edit_entry_body(body, 2, photoIds=body["photoIds"][:1])

    entry = put_edits(removal, edit_entry_body(body, 3, photoIds=body["photoIds"][::-1]))

    assert entry["photoIds"] == removal["photoIds"]


def test_photo_stays_removed_after_an_import_restores_its_entry(signed_in_client):
    body = save_new_entry_with_photos(signed_in_client, 1)
    put_entry(signed_in_client, edit_entry_body(body, 2, photoIds=[]))
    files = export_files(signed_in_client)
    delete_entry(signed_in_client, body, updated_at=3)
    import_files(signed_in_client, files)

    assert put_entry(signed_in_client, body).json["photoIds"] == []


def test_removed_photo_that_an_import_restored_survives_the_next_edit(signed_in_client):
    body = save_new_entry_with_photos(signed_in_client, 1)
    files = export_files(signed_in_client)
    put_entry(signed_in_client, edit_entry_body(body, 2, photoIds=[]))
    delete_entry(signed_in_client, body, updated_at=3)
    import_files(signed_in_client, files)

    entry = put_entry(signed_in_client, edit_entry_body(body, 2**50, isFavorite=True)).json

    assert entry["photoIds"] == body["photoIds"]


def test_edit_keeps_a_photo_that_an_import_listed_past_the_limit(signed_in_client, user):
    body = save_new_entry_with_photos(signed_in_client, 2, note="")
    files = export_files(signed_in_client)
    delete_entry(signed_in_client, body, updated_at=2)
    update_row(user, photo_count=100)
    import_files(signed_in_client, files)
    reordering = edit_entry_body(body, 2**50, photoIds=body["photoIds"][::-1])

    assert put_entry(signed_in_client, reordering).json["photoIds"] == reordering["photoIds"]


def test_repeated_restoration_at_the_photo_limit_changes_nothing(signed_in_client, user):
    body = save_new_entry_with_photos(signed_in_client, 2)
    delete_entry(signed_in_client, body, updated_at=2)
    update_row(user, photo_count=99)
    edit = edit_entry_body(body, 3, note="書きなおした")
    first_entry = put_entry(signed_in_client, edit).json

    assert put_entry(signed_in_client, edit).json == first_entry


@pytest.mark.parametrize(("clearing_time", "removal_time"), [(2, 3), (3, 2)])
def test_cleared_note_is_kept_when_another_phone_removed_the_photos(
    signed_in_client, put_edits, clearing_time, removal_time
):
    body = save_new_entry_with_photos(signed_in_client, 1, note="雨の鎌倉")

    entry = put_edits(
        edit_entry_body(body, clearing_time, note=""),
        edit_entry_body(body, removal_time, photoIds=[]),
    )

    assert (entry["note"], entry["photoIds"], entry["deletedAt"]) == ("雨の鎌倉", [], None)


def test_entry_without_a_note_is_deleted_with_its_last_photo(signed_in_client, user, emptied_body):
    assert fetch_entry(signed_in_client, emptied_body)["deletedAt"] is not None
    assert user.photo_count == 0


def test_photos_of_an_emptied_entry_are_purged(emptied_body, clock, run_jobs):
    clock.advance_time(hours=23)

    run_jobs()

    assert list_object_paths() == []


@pytest.mark.parametrize("offline_hours", [0, 23])
def test_earlier_addition_restores_an_emptied_entry(
    signed_in_client, emptied_body, clock, run_jobs, offline_hours
):
    addition = add_photos(emptied_body, 2, 1)
    clock.advance_time(hours=offline_hours)
    run_jobs()

    assert put_entry(signed_in_client, addition).json["photoIds"] == addition["photoIds"][2:]
