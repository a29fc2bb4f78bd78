"""The development server: API, job worker, SMTP inbox and demo account."""

import argparse
import json
import os
import sys
from dataclasses import asdict, replace
from pathlib import Path

from sqlalchemy.exc import ArgumentError, DBAPIError

from dev.config import build_local_config, generate_keys
from dev.database import create_database_if_absent, get_database_url
from dev.demo.seeding import DEMO_EMAIL, seed_demo_diary
from dev.mail_inbox import ReceivedMail, run_mail_inbox
from dev.server import create_dev_app, serve_app
from hitokoma.accounts.identities import get_or_create_email_user
from hitokoma.config import KeyConfig
from hitokoma.dependencies import get_now
from hitokoma.environment import load_model_server_config
from hitokoma.production import create_provider

DATA_DIRECTORY = Path(__file__).parents[1] / ".dev-data"
# A phone on the same network has to reach the API.
ALL_INTERFACES = "0.0.0.0"


def load_or_create_keys(path: Path) -> KeyConfig:
    if not path.exists():
        path.touch(mode=0o600)
        path.write_text(json.dumps(asdict(generate_keys())))
    values = json.loads(path.read_text())
    return KeyConfig(master_keys=tuple(values.pop("master_keys")), **values)


def prepare_database(database_url: str) -> None:
    try:
        create_database_if_absent(database_url)
    except (ArgumentError, DBAPIError, ValueError) as error:
        cause = str(getattr(error, "orig", error)).splitlines()[0]
        sys.exit(f"Cannot use the PostgreSQL database that DATABASE_URL names: {cause}")


def print_mail(mail: ReceivedMail) -> None:
    print(f"Mail to {', '.join(mail.recipients)}: {mail.subject}\n{mail.body}", flush=True)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, default=8000)
    port = parser.parse_args().port
    database_url = get_database_url()
    prepare_database(database_url)
    object_directory = DATA_DIRECTORY / "objects"
    object_directory.mkdir(parents=True, exist_ok=True)
    keys = load_or_create_keys(DATA_DIRECTORY / "keys.json")
    with run_mail_inbox(on_mail=print_mail) as inbox:
        config = replace(
            build_local_config(database_url, object_directory, keys, inbox.port),
            model_server=load_model_server_config(os.environ),
        )
        app = create_dev_app(config, create_provider(config))
        with app.app_context():
            seed_demo_diary(get_or_create_email_user(DEMO_EMAIL, get_now()), get_now())
        serve_app(app, ALL_INTERFACES, port)


if __name__ == "__main__":
    main()
