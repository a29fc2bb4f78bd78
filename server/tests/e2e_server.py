"""The server for end-to-end tests. Its database and object directory last as long as it runs."""

import argparse
from pathlib import Path
from tempfile import TemporaryDirectory

from flask import Blueprint, request

from dev.config import LOOPBACK_HOST, build_local_config, generate_keys
from dev.database import create_temporary_database
from dev.mail_inbox import run_mail_inbox
from dev.server import create_dev_app, serve_app
from hitokoma.production import create_provider
from tests.support.backups import create_backup_blueprint
from tests.support.recording_provider import RecordingProvider


def create_inspection_blueprint(inbox, provider):
    blueprint = Blueprint("inspection", __name__, url_prefix="/test")

    @blueprint.get("/mail")
    def list_mail():
        return {"messages": inbox.list_messages(request.args["to"])}

    @blueprint.get("/ai-requests")
    def list_ai_requests():
        return {"requests": provider.requests}

    return blueprint


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, required=True, help="0 selects a free port")
    port = parser.parse_args().port
    with (
        create_temporary_database() as database_url,
        TemporaryDirectory(prefix="hitokoma-objects-") as object_directory,
        run_mail_inbox() as inbox,
    ):
        config = build_local_config(
            database_url, Path(object_directory), generate_keys(), inbox.port
        )
        provider = RecordingProvider(create_provider(config))
        app = create_dev_app(config, provider)
        app.register_blueprint(create_inspection_blueprint(inbox, provider))
        app.register_blueprint(create_backup_blueprint(config.object_directory))
        serve_app(app, LOOPBACK_HOST, port)


if __name__ == "__main__":
    main()
