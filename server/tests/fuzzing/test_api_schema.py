"""Sends valid and invalid requests generated from openapi.json, as a signed-in user."""

from datetime import timedelta
from pathlib import Path
from urllib.parse import parse_qsl, urlsplit

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis import checks

from hitokoma.ai.builtin import BuiltinProvider
from tests.support.clock import NOW
from tests.support.entry_requests import generate_ids, save_new_entry, save_new_entry_with_photos
from tests.support.factories import build_jpeg, create_user
from tests.support.search_requests import ask_question

RESPONSE_CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_headers_conformance,
    checks.response_schema_conformance,
]

schemathesis.serializer.alias("application/zip", "application/octet-stream")
schema = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
schema.config.phases.coverage.unexpected_methods = set()


@pytest.fixture
def provider():
    return BuiltinProvider()


@pytest.fixture
def receipt_verifiers(store_verifiers):
    return store_verifiers


@pytest.fixture
def user(app):
    return create_user(pro_expires_at=NOW + timedelta(days=30))


@pytest.fixture
def existing_ids(signed_in_client):
    """The id of one of the user's resources for each path parameter."""
    entry = save_new_entry_with_photos(signed_in_client, 1)
    unmatched_query = ask_question(signed_in_client, "去年かき氷を食べた?").json
    return {
        "entry_id": entry["id"],
        "photo_id": entry["photoIds"][0],
        "query_id": unmatched_query["id"],
    }


def iterate_variants(case, client, existing_ids):
    """Yield case as generated, and again with values that pass its lookups if it has any."""
    yield case
    case.path_parameters = {name: existing_ids[name] for name in case.path_parameters}
    match case.operation.label, case.body:
        case "GET /photos/{photo_id}/content", _:
            signed_url = client.get(f"/photos/{existing_ids['photo_id']}").json["url"]
            case.query = dict(parse_qsl(urlsplit(signed_url).query))
        case "POST /photos", _:
            entry = save_new_entry(client, photoIds=generate_ids(1))
            case.body = build_jpeg()
            ids = {"entryId": entry["id"], "photoId": entry["photoIds"][0]}
            case.query |= {**ids, "bytes": len(case.body)}
        case "POST /photos/urls", {"photoIds": list(photo_ids)}:
            case.body = {"photoIds": [existing_ids["photo_id"], *photo_ids]}
        case _, {"email": str(local_part)}:
            case.body |= {"email": f"{local_part}@example.com"}
        case _ if not case.path_parameters:
            return
    yield case


@schema.parametrize()
@settings(
    # Per operation, besides the boundary values that Schemathesis always sends.
    max_examples=settings.default.max_examples // 60,
    suppress_health_check=list(HealthCheck),
)
def test_generated_request_gets_a_documented_response(
    case, app, signed_in_client, existing_ids, clock, run_jobs, caplog
):
    headers = {"Authorization": f"Bearer {signed_in_client.token}"}
    # Keeps successive searches below the per-minute limit.
    clock.advance_time(seconds=5)

    for variant in iterate_variants(case, signed_in_client, existing_ids):
        response = variant.call(app=app, session=signed_in_client, headers=headers)
        variant.validate_response(response, checks=RESPONSE_CHECKS)
    run_jobs()

    assert [record for record in caplog.records if record.levelname == "ERROR"] == []
