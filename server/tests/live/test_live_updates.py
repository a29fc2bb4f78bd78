"""Speaks the Socket.IO protocol to a real server on the loopback interface."""

import pytest

from hitokoma.accounts.sessions import authenticate_token, revoke_session
from hitokoma.extensions import db
from hitokoma.live.events import LiveEvent, publish_event
from tests.support.clock import NOW
from tests.support.database import suspend_database
from tests.support.factories import create_entry, create_session_token, create_user
from tests.support.sockets import (
    ACCOUNT_CHANGED_PACKET,
    DISCONNECT_PACKET,
    ENTRIES_CHANGED_PACKET,
    TRANSPORT_CLOSE_PACKET,
)


def test_save_reaches_every_socket_of_the_user(socket_client):
    user = create_user()
    sockets = [socket_client.open_subscription(create_session_token(user)) for _ in range(2)]

    create_entry(user)

    assert [socket.recv() for socket in sockets] == [ENTRIES_CHANGED_PACKET] * 2


def test_other_users_change_is_not_sent(socket_client):
    user = create_user()
    socket = socket_client.open_subscription(create_session_token(user))

    create_entry(create_user())
    publish_event(user.id, LiveEvent.ACCOUNT_CHANGED)
    db.session.commit()

    assert socket.recv() == ACCOUNT_CHANGED_PACKET


@pytest.mark.parametrize("auth", [{"token": "unknown"}, {}])
def test_socket_without_a_valid_token_is_refused(socket_client, auth):
    assert socket_client.send_auth(auth).recv() == '44{"message":"unauthorized"}'


def test_revoked_session_is_disconnected_instead_of_notified(socket_client):
    user = create_user()
    token = create_session_token(user)
    socket = socket_client.open_subscription(token)
    revoke_session(authenticate_token(token, NOW))

    create_entry(user)

    assert socket.recv() == DISCONNECT_PACKET


def test_phones_are_told_to_refresh_after_a_database_outage(socket_client):
    socket = socket_client.open_subscription(create_session_token(create_user()))

    with suspend_database():
        pass

    assert {socket.recv(), socket.recv()} == {ENTRIES_CHANGED_PACKET, ACCOUNT_CHANGED_PACKET}


def test_connection_during_an_outage_is_closed_so_that_the_phone_retries(socket_client):
    token = create_session_token(create_user())

    with suspend_database():
        packet = socket_client.send_auth({"token": token}).recv()

    assert packet == TRANSPORT_CLOSE_PACKET
