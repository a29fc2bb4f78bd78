from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from hitokoma.accounts.users import get_user_cipher
from hitokoma.entries.models import EntryText
from hitokoma.entries.service import get_entry
from hitokoma.extensions import db
from hitokoma.search.models import SearchQuery
from tests.support.clock import NOW
from tests.support.entry_requests import (
    build_entry_body,
    delete_entry,
    edit_entry_body,
    fetch_entry,
    put_entry,
    save_new_entry,
    save_new_entry_with_photos,
)
from tests.support.factories import update_row
from tests.support.inspection import list_object_paths


@pytest.fixture
def run_purge_jobs(clock, run_jobs):
    def run_jobs_within_a_day():
        clock.advance_time(hours=23)
        run_jobs()

    return run_jobs_within_a_day


def read_stored_text(user, body):
    return get_entry(user, UUID(body["id"])).read_text(get_user_cipher(user))


def create_search_query(user, cited_entry_id):
    query = SearchQuery(
        user_id=user.id,
        id=uuid4(),
        encrypted_content=b"",
        cited_entry_ids=[uuid4(), cited_entry_id],
        created_at=NOW,
    )
    db.session.add(query)
    db.session.commit()
    return query


def test_tombstone_reveals_no_content(signed_in_client):
    body = save_new_entry_with_photos(signed_in_client, 1, placeName="江の島", tags=["海"])

    tombstone = delete_entry(signed_in_client, body, updated_at=2).json

    blank_content = {
        "note": "",
        "placeName": None,
        "tags": [],
        "photoIds": [],
        "uploadedPhotos": [],
    }
    assert blank_content.items() <= tombstone.items()
    assert tombstone["deletedAt"] == "2026-09-26T03:00:00.000Z"


def test_deletion_that_arrives_before_the_creation_wins(signed_in_client):
    body = build_entry_body()
    delete_entry(signed_in_client, body, updated_at=2)

    assert put_entry(signed_in_client, body).json["deletedAt"] is not None


def test_unedited_copy_does_not_restore_the_entry_after_40_days(signed_in_client, clock, run_jobs):
    body = save_new_entry(signed_in_client)
    delete_entry(signed_in_client, body, updated_at=2)
    clock.advance_time(days=40)
    run_jobs()

    assert put_entry(signed_in_client, body).json["deletedAt"] is not None


def test_later_favorite_toggle_does_not_restore_the_entry(signed_in_client):
    body = save_new_entry(signed_in_client)
    delete_entry(signed_in_client, body, updated_at=2)

    entry = put_entry(signed_in_client, edit_entry_body(body, 3, isFavorite=True)).json

    assert entry["deletedAt"] is not None


def test_deletion_before_the_latest_edit_is_ignored(signed_in_client):
    body = save_new_entry(signed_in_client)
    put_entry(signed_in_client, edit_entry_body(body, 3, note="書きなおした"))

    assert delete_entry(signed_in_client, body, updated_at=2).json["note"] == "書きなおした"


def test_later_edit_restores_the_entry_with_its_photos(signed_in_client, user):
    body = save_new_entry_with_photos(signed_in_client, 2)
    delete_entry(signed_in_client, body, updated_at=2)

    entry = put_entry(signed_in_client, edit_entry_body(body, 3, note="書きなおした")).json

    assert [photo["id"] for photo in entry["uploadedPhotos"]] == body["photoIds"]
    assert user.photo_count == 2


def test_restoring_an_entry_cannot_exceed_the_photo_limit(signed_in_client, user):
    body = save_new_entry_with_photos(signed_in_client, 3)
    delete_entry(signed_in_client, body, updated_at=2)
    update_row(user, photo_count=99)

    entry = put_entry(signed_in_client, edit_entry_body(body, 3, note="書きなおした")).json

    assert len(entry["photoIds"]) == 1
    assert user.photo_count == 100


def test_purge_skips_a_restored_entry(signed_in_client, run_purge_jobs):
    body = save_new_entry_with_photos(signed_in_client, 1)
    delete_entry(signed_in_client, body, updated_at=2)
    put_entry(signed_in_client, edit_entry_body(body, 3, note="書きなおした"))

    run_purge_jobs()

    assert fetch_entry(signed_in_client, body)["note"] == "書きなおした"
    assert len(list_object_paths()) == 2


def test_purge_of_an_earlier_removal_skips_a_recent_deletion(signed_in_client, clock, run_jobs):
    body = save_new_entry_with_photos(signed_in_client, 2)
    body = edit_entry_body(body, 2, photoIds=body["photoIds"][1:])
    put_entry(signed_in_client, edit_entry_body(body, 2, placeName="江の島"))
    clock.advance_time(hours=11)
    delete_entry(signed_in_client, body, updated_at=3)
    clock.advance_time(hours=2)
    run_jobs()

    entry = put_entry(signed_in_client, edit_entry_body(body, 4, note="書きなおした")).json

    assert (entry["placeName"], entry["photoIds"]) == ("江の島", body["photoIds"])


def test_edit_that_reaches_the_tombstone_survives_a_restoration(signed_in_client):
    body = save_new_entry(signed_in_client)
    delete_entry(signed_in_client, body, updated_at=3)
    put_entry(signed_in_client, edit_entry_body(body, 2, placeName="江の島"))

    entry = put_entry(signed_in_client, edit_entry_body(body, 4, note="書きなおした")).json

    assert entry["placeName"] == "江の島"


def test_purge_erases_text_and_photos_within_24_hours(signed_in_client, user, run_purge_jobs):
    body = save_new_entry_with_photos(signed_in_client, 2, placeName="江の島", tags=["海"])
    delete_entry(signed_in_client, body, updated_at=2)

    run_purge_jobs()

    assert read_stored_text(user, body) == EntryText()
    assert list_object_paths() == []


def test_text_from_a_stale_copy_is_purged_again(signed_in_client, user, run_purge_jobs):
    body = save_new_entry(signed_in_client)
    delete_entry(signed_in_client, body, updated_at=2)
    run_purge_jobs()
    put_entry(signed_in_client, body)

    run_purge_jobs()

    assert read_stored_text(user, body) == EntryText()


def test_edit_after_the_purge_restores_the_text_without_photos(signed_in_client, run_purge_jobs):
    body = save_new_entry_with_photos(signed_in_client, 1, note="海でかき氷")
    delete_entry(signed_in_client, body, updated_at=2)
    run_purge_jobs()

    entry = put_entry(signed_in_client, edit_entry_body(body, 3, placeName="江の島")).json

    assert (entry["note"], entry["placeName"], entry["photoIds"]) == ("海でかき氷", "江の島", [])


def test_purge_erases_only_the_photo_that_an_edit_removed(signed_in_client, user, run_purge_jobs):
    body = save_new_entry_with_photos(signed_in_client, 2)
    put_entry(signed_in_client, edit_entry_body(body, 2, photoIds=body["photoIds"][1:]))

    run_purge_jobs()

    assert user.photo_count == 1
    assert len(list_object_paths()) == 2


def test_repeated_deletion_frees_the_photos_once(signed_in_client, user):
    save_new_entry_with_photos(signed_in_client, 1)
    body = save_new_entry_with_photos(signed_in_client, 4)

    delete_entry(signed_in_client, body, updated_at=2)
    delete_entry(signed_in_client, body, updated_at=3)

    assert user.photo_count == 1


def test_deletion_removes_only_the_answers_that_cite_the_entry(signed_in_client, user):
    body = save_new_entry(signed_in_client)
    create_search_query(user, UUID(body["id"]))
    unrelated_query = create_search_query(user, uuid4())

    delete_entry(signed_in_client, body, updated_at=2)

    assert db.session.scalars(select(SearchQuery)).all() == [unrelated_query]
