"""Forwards published events to the phones that are connected to this process."""

from dataclasses import dataclass
from uuid import UUID

from flask import Flask, request
from flask_socketio import ConnectionRefusedError, SocketIO
from sqlalchemy.exc import SQLAlchemyError

from hitokoma.accounts.sessions import authenticate_token, list_active_token_hashes
from hitokoma.dependencies import get_config, get_now
from hitokoma.errors import UnauthorizedError
from hitokoma.live.connections import SocketLimitMiddleware, get_authentication_timeout
from hitokoma.live.events import LiveEvent
from hitokoma.live.listener import EventListener

# A phone sends nothing but its token and heartbeats.
MAX_MESSAGE_BYTES = 4096
PING_INTERVAL_SECONDS = 25
PING_TIMEOUT_SECONDS = 20


@dataclass(frozen=True)
class _Subscriber:
    socket_id: str
    user_id: UUID
    token_hash: bytes


class LiveUpdateServer:
    """Adds the Socket.IO endpoint to app. Events flow between start and stop."""

    def __init__(self, app: Flask) -> None:
        self._app = app
        self._subscribers: dict[str, _Subscriber] = {}
        self._socketio = SocketIO(
            app,
            async_mode="threading",
            # Without long-polling, a load balancer needs no sticky sessions.
            transports=["websocket"],
            # A socket authenticates with a token, not a cookie, so its origin grants nothing.
            cors_allowed_origins="*",
            max_http_buffer_size=MAX_MESSAGE_BYTES,
            ping_interval=PING_INTERVAL_SECONDS,
            ping_timeout=PING_TIMEOUT_SECONDS,
        )
        self._socketio.on_event("connect", self._add_subscriber)
        self._socketio.on_event("disconnect", self._remove_subscriber)
        with app.app_context():
            config = get_config()
        app.wsgi_app = SocketLimitMiddleware(  # type: ignore[method-assign]
            app.wsgi_app, config.max_socket_count
        )
        self._listener = EventListener(config.database_url, self._send_event, self._send_all_events)

    def start(self) -> None:
        self._listener.start()

    def stop(self) -> None:
        self._listener.stop()

    def _add_subscriber(self, auth: object = None) -> None:
        socket_id = _get_socket_id()
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            session = authenticate_token(str(token), get_now())
        except UnauthorizedError as error:
            raise ConnectionRefusedError(error.code) from error
        except SQLAlchemyError:
            # A client does not retry a refusal, but reconnects when its transport closes.
            server = self._socketio.server
            server.eio.disconnect(server.manager.eio_sid_from_sid(socket_id, "/"))
        else:
            get_authentication_timeout().cancel()
            self._subscribers[socket_id] = _Subscriber(
                socket_id, session.user_id, session.token_hash
            )

    def _remove_subscriber(self, _reason: str) -> None:
        self._subscribers.pop(_get_socket_id(), None)
        get_authentication_timeout().start()

    def _list_subscribers(self) -> list[_Subscriber]:
        # A copy, because socket threads change the dictionary.
        return list(self._subscribers.copy().values())

    def _send_event(self, user_id: UUID, event: LiveEvent) -> None:
        subscribers = [item for item in self._list_subscribers() if item.user_id == user_id]
        if not subscribers:
            return
        with self._app.app_context():
            active_token_hashes = list_active_token_hashes(user_id, get_now())
        for subscriber in subscribers:
            if subscriber.token_hash in active_token_hashes:
                self._socketio.emit(event.value, to=subscriber.socket_id)
            else:
                self._socketio.server.disconnect(subscriber.socket_id)

    def _send_all_events(self) -> None:
        for user_id in {subscriber.user_id for subscriber in self._list_subscribers()}:
            for event in LiveEvent:
                self._send_event(user_id, event)


def _get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]
