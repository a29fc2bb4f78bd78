from http import HTTPStatus

import pytest
from sqlalchemy import select

from hitokoma.accounts.authorization import delete_expired_authorization_codes
from hitokoma.accounts.models import AuthorizationCode
from hitokoma.extensions import db
from tests.support.browser import EMAIL, REDIRECT_URI, STATE, parse_query
from tests.support.concurrency import run_concurrently


def assert_invalid_grant(response):
    assert response.status_code == HTTPStatus.BAD_REQUEST
    assert response.json["error"]["code"] == "invalid_grant"


def test_first_sign_in_creates_an_account_with_the_address(browser):
    client = browser.sign_in_by_email()

    account = client.get("/account").json

    assert (account["id"], account["email"]) == (client.user_id, EMAIL)


def test_same_address_signs_in_to_the_same_account(browser):
    assert browser.sign_in_by_email().user_id == browser.sign_in_by_email().user_id


def test_other_address_signs_in_to_another_account(browser):
    assert browser.sign_in_by_email().user_id != browser.sign_in_by_email("aki@example.com").user_id


def test_redirect_returns_state_unchanged(browser):
    browser.open_sign_in(state="a&code=b #あ")
    browser.submit_form(email=EMAIL)

    redirect = browser.submit_mailed_code()

    assert redirect.location.startswith(f"{REDIRECT_URI}?")
    assert parse_query(redirect.location)["state"] == "a&code=b #あ"


@pytest.mark.parametrize(
    "parameters",
    [
        {"client_id": "other-app"},
        {"redirect_uri": None},
        {"redirect_uri": "hitokoma://sign-in/"},
        {"redirect_uri": "hitokoma://sign-in?next=1"},
        {"redirect_uri": "hitokoma://sign-in.example.com"},
        {"redirect_uri": "hitokoma://sign-in\n"},
        {"redirect_uri": "exp://192.0.2.1:8081/--/sign-in"},
        {"redirect_uri": "http://localhost:8081/sign-in"},
    ],
)
def test_unregistered_client_or_redirect_gets_an_error_page(browser, parameters):
    response = browser.open_sign_in(**parameters)

    assert response.status_code == HTTPStatus.BAD_REQUEST
    assert "ページを開けません" in response.text


@pytest.mark.parametrize(
    ("parameters", "expected_error"),
    [
        ({"response_type": "token"}, "unsupported_response_type"),
        ({"code_challenge": None}, "invalid_request"),
        ({"code_challenge": "short"}, "invalid_request"),
        ({"code_challenge_method": "plain"}, "invalid_request"),
    ],
)
def test_invalid_request_returns_error_and_state_to_the_app(browser, parameters, expected_error):
    redirect = browser.open_sign_in(**parameters)

    assert parse_query(redirect.location) == {"error": expected_error, "state": STATE}


@pytest.mark.parametrize(
    "fields",
    [{"code": "unknown"}, {"code_verifier": "x" * 128}, {"redirect_uri": "hitokoma://other"}],
)
def test_token_request_must_match_the_authorization_request(browser, fields):
    assert_invalid_grant(browser.exchange_code(browser.authorize_by_email(), **fields))


def test_token_request_needs_a_code_verifier(browser):
    response = browser.exchange_code(browser.authorize_by_email(), code_verifier=None)

    assert response.json["error"]["code"] == "invalid_request"


def test_failed_exchange_consumes_the_authorization_code(browser):
    redirect = browser.authorize_by_email()
    browser.exchange_code(redirect, code_verifier="x" * 128)

    assert_invalid_grant(browser.exchange_code(redirect))


def test_authorization_code_expires_after_five_minutes(browser, clock):
    redirect = browser.authorize_by_email()

    clock.advance_time(minutes=5)

    assert_invalid_grant(browser.exchange_code(redirect))


def test_concurrent_exchanges_of_one_code_start_one_session(browser):
    redirect = browser.authorize_by_email()

    responses = run_concurrently(browser.exchange_code, [redirect] * 8)

    assert sorted(response.status_code for response in responses) == [200] + [400] * 7


def test_cleanup_keeps_only_unexpired_authorization_codes(browser, clock):
    browser.authorize_by_email()
    clock.advance_time(minutes=5)
    browser.authorize_by_email()

    delete_expired_authorization_codes(clock.now)

    assert db.session.scalars(select(AuthorizationCode)).one().expires_at > clock.now


def test_sign_out_revokes_only_its_own_session(browser):
    first_client, second_client = browser.sign_in_by_email(), browser.sign_in_by_email()

    first_client.delete("/session")

    assert first_client.get("/account").status_code == HTTPStatus.UNAUTHORIZED
    assert second_client.get("/account").status_code == HTTPStatus.OK
