from contextlib import contextmanager
from threading import Thread

from werkzeug.serving import WSGIRequestHandler, make_server

from dev.config import LOOPBACK_HOST


class SilentRequestHandler(WSGIRequestHandler):
    def log_request(self, *args):
        """Keep a stand-in's requests out of the logs that tests inspect."""


@contextmanager
def serve_wsgi_app(wsgi_app):
    """Serve wsgi_app on a free loopback port, and yield its base URL."""
    server = make_server(
        LOOPBACK_HOST, 0, wsgi_app, threaded=True, request_handler=SilentRequestHandler
    )
    thread = Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01})
    thread.start()
    try:
        yield f"http://{LOOPBACK_HOST}:{server.port}"
    finally:
        server.shutdown()
        thread.join()
