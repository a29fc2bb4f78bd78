"""The server admits one socket here, so a second one opens only after the first is released."""

from contextlib import suppress

import httpx
import pytest
from websocket import ABNF, WebSocketBadStatusException

from hitokoma.accounts.sessions import authenticate_token, revoke_session
from hitokoma.live.connections import MAX_RECEIVED_BYTES
from tests.support.clock import NOW
from tests.support.concurrency import wait_until
from tests.support.factories import create_entry, create_session_token, create_user
from tests.support.sockets import ENTRIES_CHANGED_PACKET


@pytest.fixture
def max_socket_count():
    return 1


@pytest.fixture
def expire_timeouts(monkeypatch):
    """Return a function that fires every authentication timeout that is running."""
    running_timers = set()

    class FakeTimer:
        def __init__(self, _interval, function):
            self.function = function

        def start(self):
            running_timers.add(self)

        def cancel(self):
            running_timers.discard(self)

    def fire_timers():
        for timer in running_timers.copy():
            timer.function()

    monkeypatch.setattr("hitokoma.live.connections.Timer", FakeTimer)
    return fire_timers


@pytest.fixture
def open_after_timeouts(socket_client, expire_timeouts):
    def open_transport():
        expire_timeouts()
        with suppress(WebSocketBadStatusException):
            return socket_client.open_transport()

    return lambda: wait_until(open_transport)


@pytest.fixture
def short_heartbeat(monkeypatch):
    monkeypatch.setattr("hitokoma.live.server.PING_INTERVAL_SECONDS", 2)
    monkeypatch.setattr("hitokoma.live.server.PING_TIMEOUT_SECONDS", 0.1)


def test_socket_beyond_the_limit_is_refused(socket_client):
    socket_client.open_subscription(create_session_token(create_user()))

    with pytest.raises(WebSocketBadStatusException, match="503"):
        socket_client.open_transport()


def test_requests_are_served_at_the_socket_limit(socket_client):
    socket_client.open_subscription(create_session_token(create_user()))

    assert httpx.get(f"{socket_client.base_url}/health", trust_env=False).status_code == 200


def test_socket_that_never_authenticates_is_released(socket_client, open_after_timeouts):
    socket_client.open_transport()

    assert open_after_timeouts().connected


def test_refused_socket_is_released(socket_client, open_after_timeouts):
    socket_client.send_auth({"token": "unknown"}).recv()

    assert open_after_timeouts().connected


def test_socket_of_a_revoked_session_is_released(socket_client, open_after_timeouts):
    user = create_user()
    token = create_session_token(user)
    socket_client.open_subscription(token)

    revoke_session(authenticate_token(token, NOW))
    create_entry(user)

    assert open_after_timeouts().connected


@pytest.mark.usefixtures("short_heartbeat")
def test_socket_that_stops_answering_pings_is_released(socket_client, open_after_timeouts):
    socket_client.open_subscription(create_session_token(create_user()))

    assert open_after_timeouts().connected


def test_socket_is_released_before_an_oversized_message_ends(socket_client, open_after_timeouts):
    socket = socket_client.open_subscription(create_session_token(create_user()))

    socket.send_frame(ABNF.create_frame("4" * MAX_RECEIVED_BYTES, ABNF.OPCODE_TEXT, fin=0))

    assert open_after_timeouts().connected


def test_compression_is_declined(socket_client):
    socket = socket_client.open_transport(["Sec-WebSocket-Extensions: permessage-deflate"])

    assert "sec-websocket-extensions" not in socket.getheaders()


def test_authenticated_socket_has_no_timeout(socket_client, expire_timeouts):
    user = create_user()
    socket = socket_client.open_subscription(create_session_token(user))

    expire_timeouts()
    create_entry(user)

    assert socket.recv() == ENTRIES_CHANGED_PACKET
