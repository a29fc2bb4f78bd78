"""Walks openapi.json. A new operation fails until it is listed as public or given a request."""

import json
import re
from http import HTTPStatus
from io import BytesIO
from uuid import uuid4
from zipfile import ZipFile

import pytest

from dev.generate_openapi import OPENAPI_PATH
from tests.support.dump import dump_database, dump_objects
from tests.support.entry_requests import (
    build_entry_body,
    delete_entry,
    edit_entry_body,
    post_photo,
    put_entry,
)
from tests.support.journey import NEW_EMAIL, PRIVATE_TEXTS, PURCHASE_TOKEN
from tests.support.search_requests import ask_question

OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, path_item in json.loads(OPENAPI_PATH.read_bytes())["paths"].items()
    for method, operation in path_item.items()
    if method != "parameters"
}

# The notifications are authenticated by their senders' signatures instead of a session.
PUBLIC_OPERATIONS = {
    "GET /health",
    "POST /oauth/token",
    "POST /sign-in/apple/notifications",
    "POST /billing/notifications/app-store",
    "POST /billing/notifications/google-play",
}
PROTECTED_OPERATIONS = sorted(OPERATIONS.keys() - PUBLIC_OPERATIONS)


def save_entry_with_owners_ids(client, owner):
    body = build_entry_body(id=owner.entry_id)
    return put_entry(client, edit_entry_body(body, 9, note="上書き", photoIds=[owner.photo_id]))


def upload_photo_with_owners_ids(client, owner):
    save_entry_with_owners_ids(client, owner)
    return post_photo(client, owner.entry_id, owner.photo_id)


def import_archive_with_owners_ids(client, owner):
    upload_photo_with_owners_ids(client, owner)
    archive = client.get("/archive").data
    return client.post("/archive", data=archive, content_type="application/zip")


# Ids are scoped to their user, so these create the sender's own rows and may echo the ids.
WRITES_WITH_OWNERS_IDS = {
    "PUT /entries/{entry_id}": (200, save_entry_with_owners_ids),
    "DELETE /entries/{entry_id}": (
        200,
        lambda client, owner: delete_entry(client, {"id": owner.entry_id}, 9),
    ),
    "POST /photos": (200, upload_photo_with_owners_ids),
    "POST /archive": (200, import_archive_with_owners_ids),
}

# For each operation: the expected status, and a valid request that targets the owner's data.
OTHER_USERS_REQUESTS = WRITES_WITH_OWNERS_IDS | {
    "GET /entries": (200, lambda client, _: client.get("/entries")),
    "GET /entries/{entry_id}": (
        404,
        lambda client, owner: client.get(f"/entries/{owner.entry_id}"),
    ),
    "POST /entries/{entry_id}/tag": (
        404,
        lambda client, owner: client.post(f"/entries/{owner.entry_id}/tag"),
    ),
    "GET /photos/{photo_id}": (404, lambda client, owner: client.get(f"/photos/{owner.photo_id}")),
    "GET /photos/{photo_id}/content": (404, lambda client, owner: client.get(owner.photo_url)),
    "POST /photos/urls": (
        200,
        lambda client, owner: client.post("/photos/urls", json={"photoIds": [owner.photo_id]}),
    ),
    "POST /search": (200, lambda client, _: ask_question(client, "先月どこに行った?")),
    "GET /search/history": (200, lambda client, _: client.get("/search/history")),
    "POST /search/history/{query_id}/retry": (
        404,
        lambda client, owner: client.post(f"/search/history/{owner.retryable_query_id}/retry"),
    ),
    "DELETE /search/history/{query_id}": (
        404,
        lambda client, owner: client.delete(f"/search/history/{owner.retryable_query_id}"),
    ),
    "GET /archive": (200, lambda client, _: client.get("/archive")),
    "GET /account": (200, lambda client, _: client.get("/account")),
    "DELETE /account": (204, lambda client, _: client.delete("/account")),
    "DELETE /session": (204, lambda client, _: client.delete("/session")),
    "POST /account/email/code": (
        204,
        lambda client, _: client.post("/account/email/code", json={"email": NEW_EMAIL}),
    ),
    "PUT /account/email": (
        422,
        lambda client, _: client.put("/account/email", json={"email": NEW_EMAIL, "code": "123456"}),
    ),
    "POST /billing/receipts": (
        409,
        lambda client, _: client.post(
            "/billing/receipts", json={"store": "google_play", "receipt": PURCHASE_TOKEN}
        ),
    ),
}


def read_response_text(response):
    if response.is_json and response.data:
        return json.dumps(response.json, ensure_ascii=False)
    if response.mimetype == "application/zip":
        archive = ZipFile(BytesIO(response.data))
        return "".join(
            name + archive.read(name).decode(errors="replace") for name in archive.namelist()
        )
    return response.text


def dump_user_data(user_id):
    return [item for item in dump_database() + dump_objects() if user_id.encode() in item]


def test_exactly_the_protected_operations_declare_a_bearer_token():
    secured_operations = [name for name, operation in OPERATIONS.items() if "security" in operation]

    assert sorted(secured_operations) == PROTECTED_OPERATIONS


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer unknown"}])
@pytest.mark.parametrize("operation", PROTECTED_OPERATIONS)
def test_operation_needs_a_session_token(client, operation, headers):
    method, path = operation.split()

    response = client.open(re.sub(r"{\w+}", str(uuid4()), path), method=method, headers=headers)

    assert response.status_code == HTTPStatus.UNAUTHORIZED


@pytest.mark.parametrize("operation", PROTECTED_OPERATIONS)
def test_other_users_token_reveals_and_changes_nothing(
    journey, signed_in_client, run_jobs, operation
):
    expected_status, send_request = OTHER_USERS_REQUESTS[operation]
    owner_id = journey.client.user_id
    secrets = [*PRIVATE_TEXTS, owner_id]
    # An error message may quote the id that the request named.
    if expected_status == HTTPStatus.OK and operation not in WRITES_WITH_OWNERS_IDS:
        secrets += [journey.entry_id, journey.photo_id, journey.retryable_query_id]
    expected_data = dump_user_data(owner_id)

    response = send_request(signed_in_client, journey)
    run_jobs()

    assert response.status_code == expected_status
    assert [secret for secret in secrets if secret in read_response_text(response)] == []
    assert dump_user_data(owner_id) == expected_data
