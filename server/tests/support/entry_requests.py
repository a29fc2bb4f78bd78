"""Sends the entry and photo requests that a phone sends."""

from uuid import uuid4

from hitokoma.entries.merging import REQUIRED_STAMP_NAMES
from tests.support.factories import build_jpeg


def generate_ids(count):
    return [str(uuid4()) for _ in range(count)]


def build_stamp(updated_at):
    return {"updatedAt": updated_at, "mutationId": str(uuid4())}


def build_entry_body(**fields):
    """Return a new entry whose fields are all stamped with updatedAt=1."""
    stamp_names = [*REQUIRED_STAMP_NAMES, *(fields.keys() & {"tags"})]
    return {
        "id": str(uuid4()),
        "note": "海でかき氷",
        "occurredAt": "2026-08-15T05:30:00.000Z",
        "utcOffsetMinutes": 540,
        "placeName": None,
        "photoIds": [],
        "removedPhotoIds": [],
        "isFavorite": False,
        "stamps": dict.fromkeys(stamp_names, build_stamp(1)),
        **fields,
    }


def edit_entry_body(body, updated_at, **fields):
    """Return the edited copy. The photos of body that photoIds omits are removed."""
    stamps = body["stamps"] | dict.fromkeys(fields, build_stamp(updated_at))
    edited_body = {**body, **fields, "stamps": stamps}
    removed_ids = set(body["photoIds"]) - set(edited_body["photoIds"])
    return {**edited_body, "removedPhotoIds": [*body["removedPhotoIds"], *removed_ids]}


def add_photos(body, updated_at, added_count):
    return edit_entry_body(body, updated_at, photoIds=body["photoIds"] + generate_ids(added_count))


def put_entry(client, body):
    return client.put(f"/entries/{body['id']}", json=body)


def fetch_entry(client, body):
    return client.get(f"/entries/{body['id']}").json


def delete_entry(client, body, updated_at):
    return client.delete(f"/entries/{body['id']}", query_string=build_stamp(updated_at))


def post_photo(client, entry_id, photo_id, jpeg=None, **parameters):
    jpeg = build_jpeg() if jpeg is None else jpeg
    query = {"photoId": photo_id, "entryId": entry_id, "width": 64, "height": 48}
    return client.post(
        "/photos",
        query_string={**query, "bytes": len(jpeg), **parameters},
        data=jpeg,
        content_type="image/jpeg",
    )


def save_new_entry(client, **fields):
    """Save an entry and return the phone's copy of it."""
    body = build_entry_body(**fields)
    assert put_entry(client, body).status_code == 200
    return body


def save_new_entry_with_photos(client, photo_count, **fields):
    body = save_new_entry(client, photoIds=generate_ids(photo_count), **fields)
    for photo_id in body["photoIds"]:
        assert post_photo(client, body["id"], photo_id).status_code == 200
    return body
