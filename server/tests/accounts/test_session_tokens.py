import pytest
from sqlalchemy import select

from hitokoma.accounts.models import Session
from hitokoma.accounts.sessions import delete_expired_sessions
from hitokoma.extensions import db
from tests.support.factories import create_session_token
from tests.support.inspection import get_error


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer unknown", "Bearer a=b", "Basic YTpi"])
def test_request_without_a_valid_token_is_unauthorized(client, header):
    response = client.get("/entries", headers={"Authorization": header})

    assert get_error(response) == (401, "unauthorized")


def test_session_expires_after_180_days_without_use(signed_in_client, clock):
    clock.advance_time(days=180)

    assert signed_in_client.get("/entries").status_code == 401


def test_use_extends_the_session(signed_in_client, clock):
    clock.advance_time(days=179)
    signed_in_client.get("/entries")
    clock.advance_time(days=179)

    assert signed_in_client.get("/entries").status_code == 200


def test_token_is_not_stored(user):
    token = create_session_token(user)

    assert token.encode() not in db.session.scalar(select(Session.token_hash))


def test_cleanup_deletes_only_expired_sessions(user, clock):
    create_session_token(user)
    clock.advance_time(days=180)
    create_session_token(user)

    delete_expired_sessions(clock.now)

    assert db.session.scalars(select(Session.created_at)).all() == [clock.now]
