"""Bounds the request threads that WebSockets occupy: each holds one until it closes."""

from collections.abc import Iterable
from contextlib import suppress
from socket import SHUT_RDWR, socket
from threading import BoundedSemaphore, Timer
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import request
from werkzeug.exceptions import ServiceUnavailable

SOCKET_PATH = "/socket.io/"
AUTHENTICATION_TIMEOUT_SECONDS = 10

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


class SocketLimitMiddleware:
    """Refuses sockets beyond max_socket_count, and starts the timeout of each admitted one."""

    def __init__(self, wsgi_app: WSGIApplication, max_socket_count: int) -> None:
        self._wsgi_app = wsgi_app
        self._semaphore = BoundedSemaphore(max_socket_count)
        self._refusal = ServiceUnavailable(f"MAX_SOCKET_COUNT={max_socket_count} is reached")

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith(SOCKET_PATH):
            return self._wsgi_app(environ, start_response)
        timeout = environ[_TIMEOUT_KEY] = AuthenticationTimeout(
            environ.get("gunicorn.socket") or environ["werkzeug.socket"]
        )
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
