from http import HTTPStatus

import pytest

from tests.support.browser import EMAIL, build_wrong_code, read_mailed_code
from tests.support.factories import create_signed_in_client, create_user

NEW_EMAIL = "aki@example.com"


def request_code(client, inbox):
    client.post("/account/email/code", json={"email": NEW_EMAIL})
    return read_mailed_code(inbox, NEW_EMAIL)


def put_email(client, code, email=NEW_EMAIL):
    return client.put("/account/email", json={"email": email, "code": code})


def test_account_without_an_address_can_add_one(signed_in_client, inbox):
    response = put_email(signed_in_client, request_code(signed_in_client, inbox))

    assert response.json["email"] == NEW_EMAIL


def test_address_and_code_are_normalized(signed_in_client, inbox):
    code = request_code(signed_in_client, inbox)

    response = put_email(signed_in_client, f" {code} ", "ＡＫＩ@example.com ")

    assert response.json["email"] == NEW_EMAIL


def test_new_address_signs_in_to_the_same_account(browser, inbox):
    client = browser.sign_in_by_email()

    put_email(client, request_code(client, inbox))

    assert browser.sign_in_by_email(NEW_EMAIL).user_id == client.user_id


def test_old_address_no_longer_signs_in_to_the_account(browser, inbox):
    client = browser.sign_in_by_email()

    put_email(client, request_code(client, inbox))

    assert browser.sign_in_by_email().user_id != client.user_id


def test_wrong_code_keeps_the_address(browser, inbox):
    client = browser.sign_in_by_email()

    response = put_email(client, build_wrong_code(request_code(client, inbox)))

    assert response.json["error"]["code"] == "invalid_code"
    assert client.get("/account").json["email"] == EMAIL


def test_code_confirms_only_the_address_it_was_mailed_to(signed_in_client, inbox):
    response = put_email(signed_in_client, request_code(signed_in_client, inbox), EMAIL)

    assert response.json["error"]["code"] == "invalid_code"


def test_code_works_only_for_the_user_who_requested_it(signed_in_client, inbox):
    code = request_code(signed_in_client, inbox)

    response = put_email(create_signed_in_client(create_user()), code)

    assert response.json["error"]["code"] == "invalid_code"


def test_code_request_does_not_reveal_that_an_address_is_in_use(browser, signed_in_client):
    browser.sign_in_by_email(NEW_EMAIL)

    response = signed_in_client.post("/account/email/code", json={"email": NEW_EMAIL})

    assert response.status_code == HTTPStatus.NO_CONTENT


def test_address_of_another_account_is_refused(browser, signed_in_client, inbox):
    browser.sign_in_by_email(NEW_EMAIL)

    response = put_email(signed_in_client, request_code(signed_in_client, inbox))

    assert response.status_code == HTTPStatus.CONFLICT
    assert response.json["error"]["code"] == "email_in_use"


@pytest.mark.parametrize("email", ["aki", "aki\ud800@example.com"], ids=["no_domain", "surrogate"])
def test_malformed_address_is_refused(signed_in_client, email):
    response = signed_in_client.post("/account/email/code", json={"email": email})

    assert response.json["error"]["code"] == "invalid_email"


def test_sixth_code_within_an_hour_is_refused(signed_in_client, inbox):
    for _ in range(5):
        request_code(signed_in_client, inbox)

    response = signed_in_client.post("/account/email/code", json={"email": NEW_EMAIL})

    assert response.json["error"]["code"] == "rate_limited"
