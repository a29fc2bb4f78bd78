from contextlib import ExitStack
from http import HTTPStatus

import pytest
from flask import current_app, request_finished
from sqlalchemy import make_url

from hitokoma.extensions import CONNECTION_PARAMETERS, db
from hitokoma.search.quota import DAILY_SEARCH_LIMIT, RESERVATION_DURATION
from tests.support.database import suspend_database
from tests.support.factories import create_entry
from tests.support.fake_provider import cite_all_entries
from tests.support.search_requests import ask_question, get_searches_left


def get_connection_parameters():
    return db.session.connection().connection.driver_connection.info.get_parameters()


class DatabaseOutage(ExitStack):
    """An outage that can start inside a request. It ends when the stack closes."""

    def start(self, *_args, **_kwargs):
        # A separate context leaves the request's own transaction open.
        with current_app.app_context():
            self.enter_context(suspend_database())


@pytest.fixture
def outage(app):
    with DatabaseOutage() as database_outage:
        yield database_outage


def test_connections_detect_an_unresponsive_server(app):
    assert get_connection_parameters().items() >= CONNECTION_PARAMETERS.items()


def test_database_url_overrides_a_connection_parameter(start_app, config):
    url = make_url(config.database_url).update_query_dict({"connect_timeout": "3"})

    start_app(database_url=url.render_as_string(hide_password=False))

    assert get_connection_parameters()["connect_timeout"] == "3"


def test_finished_response_is_sent_despite_an_outage(signed_in_client, outage):
    with request_finished.connected_to(outage.start):
        response = signed_in_client.get("/account")

    assert response.status_code == HTTPStatus.OK


def test_search_interrupted_by_an_outage_is_not_counted(
    signed_in_client, user, provider, clock, outage
):
    create_entry(user)
    provider.build_answer = lambda prompt: outage.start() or cite_all_entries(prompt)

    response = ask_question(signed_in_client)
    outage.close()
    clock.now += RESERVATION_DURATION

    assert response.status_code == HTTPStatus.SERVICE_UNAVAILABLE
    assert get_searches_left(signed_in_client) == DAILY_SEARCH_LIMIT
