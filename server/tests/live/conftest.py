import pytest

from hitokoma.live.server import LiveUpdateServer
from tests.support.concurrency import wait_until
from tests.support.database import count_listening_connections
from tests.support.http_server import serve_wsgi_app
from tests.support.sockets import SocketClient


@pytest.fixture
def max_socket_count(config):
    return config.max_socket_count


@pytest.fixture
def socket_client(start_app, max_socket_count):
    app = start_app(max_socket_count=max_socket_count)
    live_server = LiveUpdateServer(app)
    live_server.start()
    wait_until(count_listening_connections)
    with serve_wsgi_app(app) as base_url:
        client = SocketClient(base_url)
        yield client
        for socket in client.sockets:
            socket.shutdown()
    live_server.stop()
