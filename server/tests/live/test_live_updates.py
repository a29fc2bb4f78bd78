"""Speaks the Socket.IO protocol to a real server on the loopback interface."""

import json
from threading import Thread

import pytest
from websocket import create_connection
from werkzeug.serving import make_server

from dev.config import LOOPBACK_HOST
from hitokoma.accounts.sessions import authenticate_token, revoke_session
from hitokoma.extensions import db
from hitokoma.live.events import LiveEvent, publish_event
from hitokoma.live.server import LiveUpdateServer
from tests.support.clock import NOW
from tests.support.concurrency import wait_until
from tests.support.database import count_listening_connections, suspend_database
from tests.support.factories import (
    create_entry,
    create_session_token,
    create_user,
)

TIMEOUT_SECONDS = 20
TRANSPORT_CLOSE_PACKET = "1"
CONNECT_PACKET = "40"
DISCONNECT_PACKET = "41"
ENTRIES_CHANGED_PACKET = '42["entries_changed"]'
ACCOUNT_CHANGED_PACKET = '42["account_changed"]'


@pytest.fixture
def open_socket(start_app):
    """Return a function that opens a socket and sends auth."""
    app = start_app()
    live_server = LiveUpdateServer(app)
    live_server.start()
    wait_until(count_listening_connections)
    http_server = make_server(LOOPBACK_HOST, 0, app, threaded=True)
    Thread(target=http_server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    sockets = []

    def connect(auth):
        url = f"ws://{LOOPBACK_HOST}:{http_server.port}/socket.io/?EIO=4&transport=websocket"
        socket = create_connection(url, timeout=TIMEOUT_SECONDS, http_no_proxy=[LOOPBACK_HOST])
        sockets.append(socket)
        socket.recv()
        socket.send(CONNECT_PACKET + json.dumps(auth))
        return socket

    yield connect
    for socket in sockets:
        socket.shutdown()
    http_server.shutdown()
    live_server.stop()


@pytest.fixture
def subscribe(open_socket):
    def connect(token):
        socket = open_socket({"token": token})
        assert socket.recv().startswith(CONNECT_PACKET)
        return socket

    return connect


def test_save_reaches_every_socket_of_the_user(subscribe):
    user = create_user()
    sockets = [subscribe(create_session_token(user)) for _ in range(2)]

    create_entry(user)

    assert [socket.recv() for socket in sockets] == [ENTRIES_CHANGED_PACKET] * 2


def test_other_users_change_is_not_sent(subscribe):
    user = create_user()
    socket = subscribe(create_session_token(user))

    create_entry(create_user())
    publish_event(user.id, LiveEvent.ACCOUNT_CHANGED)
    db.session.commit()

    assert socket.recv() == ACCOUNT_CHANGED_PACKET


@pytest.mark.parametrize("auth", [{"token": "unknown"}, {}])
def test_socket_without_a_valid_token_is_refused(open_socket, auth):
    assert open_socket(auth).recv() == '44{"message":"unauthorized"}'


def test_revoked_session_is_disconnected_instead_of_notified(subscribe):
    user = create_user()
    token = create_session_token(user)
    socket = subscribe(token)
    revoke_session(authenticate_token(token, NOW))

    create_entry(user)

    assert socket.recv() == DISCONNECT_PACKET


def test_phones_are_told_to_refresh_after_a_database_outage(subscribe):
    socket = subscribe(create_session_token(create_user()))

    with suspend_database():
        pass

    assert {socket.recv(), socket.recv()} == {ENTRIES_CHANGED_PACKET, ACCOUNT_CHANGED_PACKET}


def test_connection_during_an_outage_is_closed_so_that_the_phone_retries(open_socket):
    token = create_session_token(create_user())

    with suspend_database():
        packet = open_socket({"token": token}).recv()

    assert packet == TRANSPORT_CLOSE_PACKET
