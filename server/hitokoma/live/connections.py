"""Bounds the threads and the memory that WebSockets occupy. Each holds a thread until it closes."""

from collections.abc import Iterable
from contextlib import suppress
from socket import SHUT_RDWR, socket
from threading import BoundedSemaphore, Timer
from typing import Any
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import request
from werkzeug.exceptions import ServiceUnavailable

SOCKET_PATH = "/socket.io/"
AUTHENTICATION_TIMEOUT_SECONDS = 10
# A token and two days of heartbeats, after which the phone reconnects.
MAX_RECEIVED_BYTES = 64 * 1024

_TIMEOUT_KEY = "hitokoma.authentication_timeout"


class AuthenticationTimeout:
    """Shuts down a TCP connection that stays unauthenticated.

    Engine.IO's own disconnect only sends a close frame, and keeps the thread until the peer
    answers it. A phone that has lost its network never does.
    """

    def __init__(self, connection: socket) -> None:
        self._connection = connection
        self._timer: Timer | None = None

    def start(self) -> None:
        self.cancel()
        self._timer = Timer(AUTHENTICATION_TIMEOUT_SECONDS, self._shut_down_connection)
        self._timer.daemon = True
        self._timer.start()

    def cancel(self) -> None:
        if self._timer is not None:
            self._timer.cancel()

    def _shut_down_connection(self) -> None:
        # The peer can close the connection first.
        with suppress(OSError):
            self._connection.shutdown(SHUT_RDWR)


class _ByteLimitedConnection:
    """Ends the input after MAX_RECEIVED_BYTES.

    Engine.IO checks a message's size only once it is buffered whole, and has no option that
    reaches simple-websocket's max_message_size.
    """

    def __init__(self, connection: socket) -> None:
        self._connection = connection
        self._received_byte_count = 0

    def recv(self, max_bytes: int) -> bytes:
        chunk = self._connection.recv(max_bytes)
        self._received_byte_count += len(chunk)
        return chunk if self._received_byte_count <= MAX_RECEIVED_BYTES else b""

    def __getattr__(self, name: str) -> Any:
        return getattr(self._connection, name)


class SocketLimitMiddleware:
    """Refuses sockets beyond max_socket_count, and applies the limits to each admitted one."""

    def __init__(self, wsgi_app: WSGIApplication, max_socket_count: int) -> None:
        self._wsgi_app = wsgi_app
        self._semaphore = BoundedSemaphore(max_socket_count)
        self._refusal = ServiceUnavailable(f"MAX_SOCKET_COUNT={max_socket_count} is reached")

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith(SOCKET_PATH):
            return self._wsgi_app(environ, start_response)
        socket_key = "gunicorn.socket" if "gunicorn.socket" in environ else "werkzeug.socket"
        timeout = environ[_TIMEOUT_KEY] = AuthenticationTimeout(environ[socket_key])
        environ[socket_key] = _ByteLimitedConnection(environ[socket_key])
        # Declines compression, with which the received bytes could expand a thousandfold.
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        if not self._semaphore.acquire(blocking=False):
            return self._refusal(environ, start_response)
        try:
            timeout.start()
            return self._wsgi_app(environ, start_response)
        finally:
            timeout.cancel()
            self._semaphore.release()


def get_authentication_timeout() -> AuthenticationTimeout:
    """Return the timeout of the socket whose event is being handled."""
    timeout: AuthenticationTimeout = request.environ[_TIMEOUT_KEY]
    return timeout
