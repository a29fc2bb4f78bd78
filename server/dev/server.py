"""Runs the API, live updates and the job worker in one process."""

import logging
import signal
from contextlib import ExitStack

from flask import Flask
from flask_cors import CORS
from werkzeug.serving import make_server

from dev import sign_in
from dev.config import LOOPBACK_ORIGIN_PATTERN
from dev.database import migrate_database
from dev.receipt_verifier import create_dev_receipt_verifiers
from hitokoma.ai.provider import AiProvider
from hitokoma.app import create_app
from hitokoma.config import Config
from hitokoma.live.server import LiveUpdateServer
from hitokoma.production import preload_language_data
from hitokoma.worker import create_worker


def create_dev_app(config: Config, provider: AiProvider) -> Flask:
    """Create the application with the development stand-ins, and migrate its database."""
    app = create_app(config, provider=provider, receipt_verifiers=create_dev_receipt_verifiers())
    app.register_blueprint(sign_in.blueprint)
    # The browser preview runs on another port.
    CORS(app, origins=[f"^{LOOPBACK_ORIGIN_PATTERN}$"], expose_headers="*", max_age=3600)
    migrate_database(app)
    return app


def serve_app(app: Flask, host: str, port: int) -> None:
    """Serve until SIGINT or SIGTERM."""
    logging.basicConfig(level=logging.WARNING)
    # The request log would contain signed URLs, and would scroll Expo's QR code away.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    preload_language_data(app)
    http_server = make_server(host, port, app, threaded=True)
    with ExitStack() as stack:
        for service in (LiveUpdateServer(app), create_worker(app)):
            service.start()
            stack.callback(service.stop)
        print(f"Hitokoma API is listening on http://localhost:{http_server.port}", flush=True)
        http_server.serve_forever()
        # A launcher may signal both this process and its group; the clean-up has to finish.
        signal.signal(signal.SIGTERM, signal.SIG_IGN)
