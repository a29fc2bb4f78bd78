import logging
from collections.abc import Callable
from threading import Event, Thread
from uuid import UUID

import psycopg
from psycopg import sql

from hitokoma.extensions import build_engine_url
from hitokoma.live.events import CHANNEL, LiveEvent, parse_notification

RECONNECT_DELAY_SECONDS = 1
STOP_CHECK_INTERVAL_SECONDS = 0.2

logger = logging.getLogger(__name__)


class EventListener:
    """Receives published events on a background thread, and reconnects after any failure.

    Events that are published while it is disconnected are lost, so it calls on_connect each time
    it starts listening.
    """

    def __init__(
        self,
        database_url: str,
        on_event: Callable[[UUID, LiveEvent], None],
        on_connect: Callable[[], None],
    ) -> None:
        self._database_url = build_engine_url(database_url).set(drivername="postgresql")
        self._on_event = on_event
        self._on_connect = on_connect
        self._stop_event = Event()
        self._thread = Thread(target=self._listen_until_stopped, daemon=True)

    def start(self) -> None:
        self._thread.start()

    def stop(self) -> None:
        self._stop_event.set()
        self._thread.join()

    def _listen_until_stopped(self) -> None:
        while not self._stop_event.is_set():
            try:
                self._receive_events()
            except Exception as error:
                logger.warning("Live updates are interrupted: %r", error)
                self._stop_event.wait(RECONNECT_DELAY_SECONDS)

    def _receive_events(self) -> None:
        # SQLAlchemy has no API for LISTEN, so this connection uses the driver directly.
        with psycopg.connect(
            self._database_url.render_as_string(hide_password=False), autocommit=True
        ) as connection:
            connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(CHANNEL)))
            self._on_connect()
            while not self._stop_event.is_set():
                for notification in connection.notifies(timeout=STOP_CHECK_INTERVAL_SECONDS):
                    self._on_event(*parse_notification(notification.payload))
