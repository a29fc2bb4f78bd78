from http import HTTPStatus

import pytest

from hitokoma.accounts.models import User
from tests.support.browser import EMAIL, parse_query
from tests.support.inspection import count_rows


def confirm_address(browser):
    browser.open_url("/account-deletion")
    browser.submit_form(email=EMAIL)
    return browser.submit_mailed_code()


def has_account(client):
    return client.get("/account").status_code == HTTPStatus.OK


@pytest.fixture
def owner_client(browser):
    return browser.sign_in_by_email()


@pytest.mark.parametrize("confirmation", ["削除", "\u3000削除 "])
def test_code_and_confirmation_word_delete_the_account(browser, owner_client, confirmation):
    confirm_address(browser)

    response = browser.submit_form(confirmation=confirmation)

    assert "アカウントを削除しました" in response.text
    assert not has_account(owner_client)


def test_mail_says_that_the_code_deletes_the_account(browser, inbox):
    confirm_address(browser)

    assert "アカウントを削除する" in inbox.messages[-1].body


@pytest.mark.parametrize("confirmation", ["", "さくじょ", "削除しない"])
def test_other_word_keeps_the_account(browser, owner_client, confirmation):
    confirm_address(browser)

    response = browser.submit_form(confirmation=confirmation)

    assert "漢字で「削除」と入力してください" in response.text
    assert has_account(owner_client)


def test_confirmation_expires_after_fifteen_minutes(browser, owner_client, clock):
    confirm_address(browser)
    clock.advance_time(minutes=15)

    browser.submit_form(confirmation="削除")

    assert has_account(owner_client)


def test_flow_token_cannot_skip_the_code_step(browser, owner_client):
    browser.open_url("/account-deletion")
    browser.submit_form(email=EMAIL)
    flow_token = parse_query(browser.get_form_action())["flow"]

    response = browser.client.post(
        "/account-deletion", data={"deletion_token": flow_token, "confirmation": "削除"}
    )

    assert response.status_code == HTTPStatus.BAD_REQUEST
    assert has_account(owner_client)


def test_repeated_confirmation_shows_the_same_result(browser, owner_client):
    confirmation_page = confirm_address(browser)
    browser.submit_form(confirmation="削除")
    browser.page = confirmation_page

    assert "アカウントを削除しました" in browser.submit_form(confirmation="削除").text


def test_address_without_an_account_does_not_get_one(browser):
    response = confirm_address(browser)

    assert "アカウントが見つかりません" in response.text
    assert count_rows(User) == 0


def test_apple_user_can_delete_the_account(apple_browser, apple):
    client = apple_browser.sign_in_with_apple(apple)
    apple_browser.open_url("/account-deletion")
    apple_browser.continue_with_apple(apple)

    apple_browser.submit_form(confirmation="削除")

    assert not has_account(client)


def test_unknown_apple_account_does_not_get_an_account(apple_browser, apple):
    apple_browser.open_url("/account-deletion")

    response = apple_browser.continue_with_apple(apple, email=EMAIL, email_verified=True)

    assert "アカウントが見つかりません" in response.text
    assert count_rows(User) == 0
