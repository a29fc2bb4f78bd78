"""Fixtures for tests that need the application. Each run has its own PostgreSQL database."""

import shutil
from contextlib import ExitStack
from dataclasses import replace

import pytest
from hypothesis import HealthCheck, settings

from dev.config import build_local_config, generate_keys
from dev.database import create_temporary_database, migrate_database
from dev.mail_inbox import run_mail_inbox
from hitokoma.app import create_app
from hitokoma.config import Config
from hitokoma.dependencies import EXTENSION_NAME
from hitokoma.extensions import db
from hitokoma.worker import create_worker
from tests.support.client import IsolatedClient
from tests.support.clock import FakeClock
from tests.support.database import delete_all_rows
from tests.support.factories import create_signed_in_client, create_user
from tests.support.fake_provider import FakeAiProvider

pytest_plugins = ["tests.support.external_services"]

settings.register_profile(
    "quick",
    max_examples=300,
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.too_slow],
)
settings.register_profile(
    "long", settings.get_profile("quick"), max_examples=9000, derandomize=False
)
settings.load_profile("quick")


@pytest.fixture(scope="session")
def shared_inbox():
    with run_mail_inbox() as inbox:
        yield inbox


@pytest.fixture(scope="session")
def config(tmp_path_factory, shared_inbox):
    with create_temporary_database() as database_url:
        local_config = build_local_config(
            database_url, tmp_path_factory.mktemp("objects"), generate_keys(), shared_inbox.port
        )
        yield replace(
            local_config,
            public_url="https://hitokoma.example",
            redirect_uri_patterns=Config.redirect_uri_patterns,
        )


@pytest.fixture(scope="session")
def shared_app(config):
    """One application for the whole run, because building its routes and engine is slow."""
    app = create_app(config, provider=FakeAiProvider(), receipt_verifiers={})
    app.test_client_class = IsolatedClient
    migrate_database(app)
    return app


@pytest.fixture
def inbox(shared_inbox):
    shared_inbox.messages.clear()
    return shared_inbox


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def provider():
    return FakeAiProvider()


@pytest.fixture
def receipt_verifiers():
    return {}


@pytest.fixture
def collaborators(clock, provider, receipt_verifiers):
    """The keyword arguments of create_app. Override one of their fixtures to replace it."""
    return {"clock": clock, "provider": provider, "receipt_verifiers": receipt_verifiers}


@pytest.fixture
def app(shared_app, config, collaborators):
    """The application inside its context, with an empty database and object directory."""
    extensions = shared_app.extensions
    extensions[EXTENSION_NAME] = replace(extensions[EXTENSION_NAME], **collaborators)
    with shared_app.app_context():
        yield shared_app
        delete_all_rows()
    for user_directory in config.object_directory.iterdir():
        shutil.rmtree(user_directory)


@pytest.fixture
def start_app(app, config, collaborators):
    """Return a function that starts another application with changed Config fields.

    The new application uses the same database, and is the current one until the test ends.
    """
    with ExitStack() as stack:

        def start(**config_changes):
            other_app = create_app(replace(config, **config_changes), **collaborators)
            other_app.test_client_class = IsolatedClient
            stack.enter_context(other_app.app_context())
            stack.callback(db.engine.dispose)
            stack.callback(db.session.remove)
            return other_app

        yield start


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def user(app):
    return create_user()


@pytest.fixture
def signed_in_client(user):
    return create_signed_in_client(user)


@pytest.fixture
def run_jobs(app):
    """Return a function that runs every job that is due at the fake clock's time."""

    def run_due_jobs():
        create_worker(app).run_due_jobs()
        db.session.expire_all()

    return run_due_jobs
