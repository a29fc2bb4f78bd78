from http import HTTPStatus

import pytest

from tests.support.apple import CLIENT_ID
from tests.support.browser import EMAIL, Browser
from tests.support.clock import NOW
from tests.support.signing_keys import TokenIssuer

FAILURE_MESSAGE = "Appleでサインインできませんでした"


@pytest.fixture
def browser(apple_browser):
    apple_browser.open_sign_in()
    return apple_browser


def post_event(browser, payload):
    return browser.client.post("/sign-in/apple/notifications", json={"payload": payload})


def test_button_is_absent_without_configuration(app, inbox):
    assert "Apple" not in Browser(app, inbox).open_sign_in().text


def test_authorization_request_asks_for_the_address_by_form_post(browser):
    expected_parameters = {
        "client_id": CLIENT_ID,
        "redirect_uri": "https://hitokoma.example/sign-in/apple/callback",
        "response_type": "code",
        "response_mode": "form_post",
        "scope": "email",
    }

    assert browser.open_apple_page().items() >= expected_parameters.items()


def test_flow_cookie_is_sent_with_a_cross_site_post(browser):
    cookie = browser.follow_link("Appleでサインイン").headers["Set-Cookie"]

    assert set(cookie.split("; ")) >= {"Secure", "HttpOnly", "SameSite=None", "Path=/"}


def test_subject_identifies_the_account_after_an_address_change(browser, apple):
    first_client = browser.sign_in_with_apple(apple, email=EMAIL, email_verified=True)

    second_client = browser.sign_in_with_apple(apple, email="aki@example.com", email_verified=True)

    assert second_client.user_id == first_client.user_id


@pytest.mark.parametrize("email_verified", [True, "true"])
def test_verified_address_links_to_the_email_account(browser, apple, email_verified):
    email_client = browser.sign_in_by_email()

    client = browser.sign_in_with_apple(apple, email=EMAIL.upper(), email_verified=email_verified)

    assert client.user_id == email_client.user_id


@pytest.mark.parametrize("email_verified", [False, "false", None])
def test_unverified_address_does_not_link(browser, apple, email_verified):
    email_client = browser.sign_in_by_email()

    client = browser.sign_in_with_apple(apple, email=EMAIL, email_verified=email_verified)

    assert client.user_id != email_client.user_id


def test_verified_address_can_later_sign_in_by_code(browser, apple):
    client = browser.sign_in_with_apple(apple, email=EMAIL, email_verified=True)

    assert browser.sign_in_by_email().user_id == client.user_id


@pytest.mark.parametrize(
    "claims",
    [{}, {"email": "x7k2@relay.example", "email_verified": "true", "is_private_email": "true"}],
)
def test_account_has_no_address_if_apple_shares_none(browser, apple, claims):
    client = browser.sign_in_with_apple(apple, **claims)

    assert client.get("/account").json["email"] is None


@pytest.mark.parametrize(
    "claims",
    [{"aud": "example.other"}, {"iss": "https://example.com"}, {"nonce": "other"}, {"exp": NOW}],
)
def test_id_token_with_a_wrong_claim_is_rejected(browser, apple, claims):
    assert FAILURE_MESSAGE in browser.continue_with_apple(apple, **claims).text


def test_id_token_signed_with_another_key_is_rejected(browser, apple):
    assert FAILURE_MESSAGE in browser.continue_with_apple(apple, issuer=TokenIssuer()).text


def test_replayed_callback_is_rejected(browser, apple):
    form = apple.approve_request(browser.open_apple_page())
    browser.return_from_apple(form)

    assert FAILURE_MESSAGE in browser.return_from_apple(form).text


def test_callback_without_the_flow_cookie_is_rejected(apple_app, inbox, browser, apple):
    form = apple.approve_request(browser.open_apple_page())

    response = Browser(apple_app, inbox).return_from_apple(form)

    assert response.status_code == HTTPStatus.BAD_REQUEST


def test_callback_with_another_state_is_rejected(browser, apple):
    form = apple.approve_request(browser.open_apple_page())

    response = browser.return_from_apple(form | {"state": "other"})

    assert response.status_code == HTTPStatus.BAD_REQUEST


def test_cancellation_returns_to_the_sign_in_page_without_an_error(browser):
    state = browser.open_apple_page()["state"]

    response = browser.return_from_apple({"error": "user_cancelled_authorize", "state": state})

    assert "ひとこまにサインイン" in response.text
    assert FAILURE_MESSAGE not in response.text


def test_email_sign_in_continues_the_flow_after_an_apple_outage(browser, apple):
    apple.is_available = False
    assert browser.continue_with_apple(apple).status_code == HTTPStatus.BAD_GATEWAY

    browser.submit_form(email=EMAIL)

    assert browser.exchange_code(browser.submit_mailed_code()).status_code == HTTPStatus.OK


def test_revoked_consent_signs_the_user_out(browser, apple):
    client = browser.sign_in_with_apple(apple)

    post_event(browser, apple.sign_event("consent-revoked"))

    assert client.get("/account").status_code == HTTPStatus.UNAUTHORIZED


def test_account_is_reachable_again_after_revoked_consent(browser, apple):
    client = browser.sign_in_with_apple(apple)

    post_event(browser, apple.sign_event("consent-revoked"))

    assert browser.sign_in_with_apple(apple).user_id == client.user_id


def test_revocation_from_before_the_latest_sign_in_is_ignored(browser, apple, clock):
    clock.advance_time(minutes=1)
    client = browser.sign_in_with_apple(apple)

    post_event(browser, apple.sign_event("consent-revoked", issued_at=NOW))

    assert client.get("/account").status_code == HTTPStatus.OK


def test_other_event_is_acknowledged_and_ignored(browser, apple):
    client = browser.sign_in_with_apple(apple)

    response = post_event(browser, apple.sign_event("email-disabled"))

    assert response.status_code == HTTPStatus.OK
    assert client.get("/account").status_code == HTTPStatus.OK


def test_event_signed_with_another_key_is_rejected(browser, apple):
    response = post_event(browser, apple.sign_event("consent-revoked", issuer=TokenIssuer()))

    assert response.json["error"]["code"] == "invalid_apple_token"
