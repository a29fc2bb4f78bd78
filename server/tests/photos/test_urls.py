from io import BytesIO

import pytest
from PIL import Image

from hitokoma.accounts.users import get_user_cipher
from tests.support.entry_requests import (
    delete_entry,
    generate_ids,
    post_photo,
    save_new_entry,
    save_new_entry_with_photos,
)
from tests.support.factories import (
    build_jpeg,
    create_entry_with_photos,
    create_signed_in_client,
    create_user,
)
from tests.support.inspection import get_error, list_object_paths


@pytest.fixture
def entry_body(signed_in_client):
    return save_new_entry_with_photos(signed_in_client, 1)


@pytest.fixture
def photo_urls(signed_in_client, entry_body):
    return signed_in_client.get(f"/photos/{entry_body['photoIds'][0]}").json


def test_owner_downloads_the_uploaded_bytes(signed_in_client, photo_urls):
    response = signed_in_client.get(photo_urls["url"])

    assert (response.mimetype, response.data) == ("image/jpeg", build_jpeg())


def test_thumbnail_url_serves_the_smaller_image(signed_in_client):
    [photo_id] = generate_ids(1)
    body = save_new_entry(signed_in_client, photoIds=[photo_id])
    post_photo(signed_in_client, body["id"], photo_id, build_jpeg(2048, 1536))

    response = signed_in_client.get(
        signed_in_client.get(f"/photos/{photo_id}").json["thumbnailUrl"]
    )

    assert Image.open(BytesIO(response.data)).size == (1024, 768)


def test_urls_use_the_public_origin(photo_urls):
    assert photo_urls["url"].startswith("https://hitokoma.example/photos/")


@pytest.mark.usefixtures("entry_body")
def test_stored_objects_are_encrypted_with_the_owners_key(user):
    cipher = get_user_cipher(user)

    contents = [cipher.decrypt_bytes(path.read_bytes()) for path in list_object_paths()]

    assert [Image.open(BytesIO(content)).format for content in contents] == ["JPEG", "JPEG"]


def test_url_needs_the_bearer_token(client, photo_urls):
    assert get_error(client.get(photo_urls["url"])) == (401, "unauthorized")


def test_url_is_not_found_with_another_users_token(photo_urls):
    response = create_signed_in_client(create_user()).get(photo_urls["url"])

    assert get_error(response) == (404, "not_found")


def test_url_expires_after_five_minutes(signed_in_client, photo_urls, clock):
    clock.advance_time(minutes=5)

    assert photo_urls["expiresAt"] == "2026-09-26T03:05:00.000Z"
    assert get_error(signed_in_client.get(photo_urls["url"])) == (403, "photo_url_expired")


def test_url_with_an_altered_expiry_is_not_found(signed_in_client, photo_urls):
    response = signed_in_client.get(photo_urls["url"].replace("expires=", "expires=9"))

    assert get_error(response) == (404, "not_found")


def test_url_stops_working_when_the_entry_is_deleted(signed_in_client, entry_body, photo_urls):
    delete_entry(signed_in_client, entry_body, updated_at=2)

    assert get_error(signed_in_client.get(photo_urls["url"])) == (404, "not_found")


def test_batch_omits_unknown_and_other_users_photos(signed_in_client, photo_urls):
    other_photo_ids = create_entry_with_photos(create_user()).photo_ids
    photo_ids = [photo_urls["id"], *generate_ids(1), *other_photo_ids]

    response = signed_in_client.post("/photos/urls", json={"photoIds": photo_ids})

    assert response.json == {"photos": [photo_urls]}


def test_batch_over_100_ids_is_refused(signed_in_client):
    response = signed_in_client.post("/photos/urls", json={"photoIds": generate_ids(101)})

    assert get_error(response) == (422, "invalid_request")
