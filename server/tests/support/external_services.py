"""Fixtures for the hosted pages and for the stand-ins of Apple and Google."""

from dataclasses import replace

import pytest

from hitokoma.billing.verifiers import create_receipt_verifiers
from hitokoma.worker import create_worker
from tests.support.app_store import AppStoreSigner
from tests.support.apple import AppleStandIn
from tests.support.browser import Browser
from tests.support.google_play import GooglePlayStandIn
from tests.support.http_server import serve_wsgi_app


def serve_stand_in(stand_in):
    with serve_wsgi_app(stand_in.wsgi_app) as base_url:
        stand_in.config = stand_in.build_config(base_url)
        yield stand_in


@pytest.fixture(scope="session")
def shared_apple():
    yield from serve_stand_in(AppleStandIn())


@pytest.fixture(scope="session")
def shared_google_play():
    yield from serve_stand_in(GooglePlayStandIn())


@pytest.fixture(scope="session")
def app_store():
    return AppStoreSigner()


@pytest.fixture
def apple(shared_apple):
    shared_apple.reset_state()
    return shared_apple


@pytest.fixture
def google_play(shared_google_play):
    shared_google_play.reset_state()
    return shared_google_play


@pytest.fixture
def store_verifiers(config, app_store, google_play):
    """The production verifiers, configured with the stand-ins."""
    return create_receipt_verifiers(
        replace(config, app_store=app_store.config, google_play=google_play.config)
    )


@pytest.fixture
def browser(app, inbox):
    return Browser(app, inbox)


@pytest.fixture
def apple_app(start_app, apple):
    return start_app(apple_sign_in=apple.config)


@pytest.fixture
def apple_browser(apple_app, inbox):
    return Browser(apple_app, inbox)


@pytest.fixture
def apple_worker(apple_app):
    return create_worker(apple_app)
