import json

from websocket import create_connection

from dev.config import LOOPBACK_HOST

TIMEOUT_SECONDS = 20
TRANSPORT_CLOSE_PACKET = "1"
CONNECT_PACKET = "40"
DISCONNECT_PACKET = "41"
ENTRIES_CHANGED_PACKET = '42["entries_changed"]'
ACCOUNT_CHANGED_PACKET = '42["account_changed"]'


class SocketClient:
    """Each method opens a new socket and returns it."""

    def __init__(self, base_url):
        self.base_url = base_url
        self.sockets = []

    def open_transport(self, headers=()):
        url = self.base_url.replace("http", "ws") + "/socket.io/?EIO=4&transport=websocket"
        socket = create_connection(
            url, timeout=TIMEOUT_SECONDS, header=list(headers), http_no_proxy=[LOOPBACK_HOST]
        )
        self.sockets.append(socket)
        socket.recv()
        return socket

    def send_auth(self, auth):
        socket = self.open_transport()
        socket.send(CONNECT_PACKET + json.dumps(auth))
        return socket

    def open_subscription(self, token):
        socket = self.send_auth({"token": token})
        assert socket.recv().startswith(CONNECT_PACKET)
        return socket
