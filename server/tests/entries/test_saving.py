from uuid import UUID

from hitokoma.entries.models import Entry
from hitokoma.entries.schemas import EntrySchema
from hitokoma.entries.service import get_entry
from tests.support.concurrency import run_concurrently
from tests.support.entry_requests import (
    build_entry_body,
    delete_entry,
    edit_entry_body,
    fetch_entry,
    generate_ids,
    put_entry,
    save_new_entry,
    save_new_entry_with_photos,
)
from tests.support.factories import create_entry, create_signed_in_client, create_user, update_row
from tests.support.inspection import count_rows, get_error


def test_saved_entry_is_returned_with_its_fields_and_stamps(signed_in_client):
    body = save_new_entry(signed_in_client, placeName="江の島", isFavorite=True)

    assert body.items() <= fetch_entry(signed_in_client, body).items()


def test_response_has_exactly_the_documented_fields(signed_in_client):
    entry = fetch_entry(signed_in_client, save_new_entry_with_photos(signed_in_client, 1))

    assert EntrySchema(unknown="raise").validate(entry) == {}


def test_tombstone_has_exactly_the_documented_fields(signed_in_client):
    tombstone = delete_entry(signed_in_client, build_entry_body(), updated_at=2).json

    assert EntrySchema(unknown="raise").validate(tombstone) == {}


def test_repeated_save_changes_nothing(signed_in_client, clock):
    body = build_entry_body()
    first_entry = put_entry(signed_in_client, body).json
    clock.advance_time(minutes=1)

    assert put_entry(signed_in_client, body).json == first_entry


def test_concurrent_saves_of_one_entry_create_it_once(signed_in_client):
    body = build_entry_body()

    responses = run_concurrently(lambda _: put_entry(signed_in_client, body), range(8))

    assert {response.json["revision"] for response in responses} == {1}
    assert count_rows(Entry) == 1


def test_stale_favorite_toggle_keeps_the_newer_note(signed_in_client):
    body = save_new_entry(signed_in_client, note="ランチ")
    put_entry(signed_in_client, edit_entry_body(body, 2, note="ランチは蕎麦"))

    entry = put_entry(signed_in_client, edit_entry_body(body, 3, isFavorite=True)).json

    assert (entry["note"], entry["isFavorite"]) == ("ランチは蕎麦", True)


def test_earlier_edit_that_arrives_later_is_ignored(signed_in_client):
    body = save_new_entry(signed_in_client)
    put_entry(signed_in_client, edit_entry_body(body, 3, note="あとの編集"))

    entry = put_entry(signed_in_client, edit_entry_body(body, 2, note="さきの編集")).json

    assert entry["note"] == "あとの編集"


def test_stamp_from_a_clock_in_the_future_is_stored_unchanged(signed_in_client):
    body = edit_entry_body(build_entry_body(), 2**53 - 1, note="時計が進んでいる")

    assert put_entry(signed_in_client, body).json["stamps"] == body["stamps"]


def test_morning_entry_keeps_its_local_date(signed_in_client, user):
    body = save_new_entry(signed_in_client, occurredAt="2026-03-01T07:30:00+09:00")

    local_time = get_entry(user, UUID(body["id"])).local_occurred_at

    assert fetch_entry(signed_in_client, body)["occurredAt"] == "2026-02-28T22:30:00.000Z"
    assert local_time.isoformat() == "2026-03-01T07:30:00+09:00"


def test_stored_empty_entry_can_still_be_favorited(signed_in_client, user):
    body = save_new_entry(signed_in_client, note="", photoIds=generate_ids(1))
    update_row(get_entry(user, UUID(body["id"])), photo_ids=[])
    edit = edit_entry_body(body | {"photoIds": []}, 2, isFavorite=True)

    entry = put_entry(signed_in_client, edit).json

    assert (entry["isFavorite"], entry["deletedAt"]) == (True, None)


def test_other_users_entry_is_not_found(signed_in_client):
    entry = create_entry(create_user())

    assert get_error(signed_in_client.get(f"/entries/{entry.id}")) == (404, "not_found")


def test_saving_under_another_users_entry_id_leaves_that_entry(signed_in_client):
    body = save_new_entry(signed_in_client, note="わたしの日記")

    put_entry(create_signed_in_client(create_user()), edit_entry_body(body, 2, note="別の人"))

    assert fetch_entry(signed_in_client, body)["note"] == "わたしの日記"
