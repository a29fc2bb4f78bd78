from datetime import timedelta

import pytest

from hitokoma.entries.models import Entry
from tests.support.clock import NOW
from tests.support.entry_requests import build_entry_body, generate_ids, put_entry
from tests.support.inspection import count_rows, get_error, get_error_message


def test_note_of_200_code_points_round_trips(signed_in_client):
    note = "あ" * 198 + "𠮷🍣"

    assert put_entry(signed_in_client, build_entry_body(note=note)).json["note"] == note


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"note": "あ" * 201}, "note: Length must be 0 to 200 code points, got 201"),
        ({"note": "海\x00"}, "note: U+0000 at index 1"),
        ({"note": "\ud83c"}, "note: U+D83C at index 0"),
        ({"note": None}, "note: Field may not be null"),
        ({"placeName": "あ" * 101}, "placeName: Length must be 0 to 100 code points, got 101"),
        ({"placeName": "\x00"}, "placeName: U+0000"),
        ({"tags": ["あ" * 31]}, "tags.0: Length must be 1 to 30 code points, got 31"),
        ({"tags": ["　"]}, "tags.0: Length must be 1 to 30 code points, got 0"),
        ({"tags": ["\udfff"]}, "tags.0: U+DFFF"),
        ({"tags": list("あいうえおかきくけ")}, "tags: Must have at most 8 items, got 9"),
        ({"photoIds": generate_ids(5)}, "photoIds: Must have at most 4 items, got 5"),
        ({"photoIds": generate_ids(1) * 2}, "photoIds: Must not list an id twice"),
        ({"occurredAt": "2026-08-15T14:30:00"}, "occurredAt: Not a valid aware datetime"),
        ({"occurredAt": "0008-08-15T14:30:00+09:00"}, "occurredAt: Year must be 1900 to 9000"),
        ({"occurredAt": "1900-01-01T00:00:00+09:00"}, "occurredAt: Year must be 1900 to 9000"),
        ({"utcOffsetMinutes": 1440}, "utcOffsetMinutes: Must be"),
        ({"stamps": {}}, "stamps.note: Missing data"),
    ],
)
def test_invalid_field_is_named_and_nothing_is_stored(signed_in_client, fields, expected_message):
    response = put_entry(signed_in_client, build_entry_body(**fields))

    assert get_error(response) == (422, "invalid_request")
    assert expected_message in get_error_message(response)
    assert count_rows(Entry) == 0


def test_tags_without_a_stamp_are_refused(signed_in_client):
    response = put_entry(signed_in_client, {**build_entry_body(), "tags": ["海"]})

    assert "stamps.tags" in get_error_message(response)


def test_tags_are_stored_in_one_form_without_duplicates(signed_in_client):
    body = build_entry_body(tags=["　＃Ｃａｆｅ ", "cafe", "ｶﾌｪ"])

    assert put_entry(signed_in_client, body).json["tags"] == ["cafe", "カフェ"]


def test_blank_place_name_is_stored_as_null(signed_in_client):
    assert put_entry(signed_in_client, build_entry_body(placeName="　")).json["placeName"] is None


def test_blank_note_without_photos_is_refused(signed_in_client):
    response = put_entry(signed_in_client, build_entry_body(note="　\n"))

    assert get_error(response) == (422, "empty_entry")


def test_photo_without_a_note_is_accepted(signed_in_client):
    response = put_entry(signed_in_client, build_entry_body(note="", photoIds=generate_ids(1)))

    assert response.status_code == 200


def test_time_within_the_clock_tolerance_is_accepted(signed_in_client):
    body = build_entry_body(occurredAt=(NOW + timedelta(minutes=5)).isoformat())

    assert put_entry(signed_in_client, body).status_code == 200


def test_time_past_the_clock_tolerance_is_refused(signed_in_client):
    body = build_entry_body(occurredAt=(NOW + timedelta(minutes=5, seconds=1)).isoformat())

    assert get_error(put_entry(signed_in_client, body)) == (422, "future_date")


def test_body_over_256_kilobytes_is_refused(signed_in_client):
    response = put_entry(signed_in_client, build_entry_body(note="a" * 256 * 1024))

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    "data",
    [b"{", b"\xff", b"[]", b"null", b"[" * 100_000, b"9" * 10_000],
    ids=["truncated", "not_utf8", "array", "null", "deeply_nested", "overlong_integer"],
)
def test_malformed_json_is_refused(signed_in_client, data):
    response = signed_in_client.put(
        f"/entries/{generate_ids(1)[0]}", data=data, content_type="application/json"
    )

    assert get_error(response) == (422, "invalid_request")
