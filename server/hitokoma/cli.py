"""The `hitokoma` command. Flask-Migrate adds `hitokoma db upgrade`."""

import signal
from contextlib import suppress
from threading import Event

import click
from flask import Flask
from flask.cli import FlaskGroup

from hitokoma.accounts.key_rotation import rewrap_data_keys
from hitokoma.accounts.restoring import finish_restore
from hitokoma.dependencies import get_now
from hitokoma.encryption import generate_key
from hitokoma.environment import ConfigError
from hitokoma.production import (
    configure_garbage_collector,
    create_production_app,
    preload_language_data,
)
from hitokoma.worker import create_worker


def _load_app() -> Flask:
    try:
        return create_production_app()
    except ConfigError as error:
        raise click.ClickException(str(error)) from error


cli = FlaskGroup(
    name="hitokoma",
    help="Operate the Hitokoma server. Settings come from environment variables.",
    create_app=_load_app,
    add_default_commands=False,
    add_version_option=False,
    load_dotenv=False,
)


@cli.command("worker", with_appcontext=False)
def run_worker() -> None:
    """Run background jobs until SIGINT or SIGTERM."""
    app = _load_app()
    preload_language_data(app)
    configure_garbage_collector()
    worker = create_worker(app)
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    worker.start()
    with suppress(KeyboardInterrupt):
        Event().wait()
    worker.stop()


@cli.command("generate-key", with_appcontext=False)
def print_new_key() -> None:
    """Print a key for MASTER_KEYS, LOOKUP_KEY or SIGNING_KEY."""
    click.echo(generate_key())


@cli.command("rotate-keys")
def rotate_keys() -> None:
    """Wrap every data key with the first of MASTER_KEYS."""
    click.echo(f"Wrapped {rewrap_data_keys()} data keys with the first of MASTER_KEYS.")


@cli.command("finish-restore")
def finish_backup_restore() -> None:
    """Prepare a restored database: sign out every phone and repeat later account deletions."""
    click.echo(f"Signed out every phone and deleted {finish_restore(get_now())} accounts again.")
