import re
from http import HTTPStatus
from urllib.parse import urljoin

import pytest

from tests.support.browser import EMAIL
from tests.support.database import suspend_database


def test_reloading_the_code_step_sends_no_second_mail(browser, inbox):
    code_step_url = browser.request_code().request.url

    response = browser.open_url(code_step_url)

    assert "確認コードを入力" in response.text
    assert len(inbox.messages) == 1


def test_address_can_be_corrected_without_restarting(browser):
    browser.request_code("hru@example.com")
    assert 'value="hru@example.com"' in browser.follow_link("アドレスを変更").text

    browser.submit_form(email=EMAIL)

    assert browser.exchange_code(browser.submit_mailed_code()).status_code == HTTPStatus.OK


def test_malformed_address_is_shown_again_as_text(browser):
    response = browser.request_code('"><script>')

    assert "このアドレスには送れません" in response.text
    assert 'value="&#34;&gt;&lt;script&gt;"' in response.text


def test_page_expires_after_two_hours(browser, clock):
    browser.open_sign_in()

    clock.advance_time(hours=2)

    assert "ページを開けません" in browser.submit_form(email=EMAIL).text


@pytest.mark.parametrize("flow_token", ["", "forged", "あ"])
def test_invalid_flow_token_gets_the_error_page(browser, flow_token):
    assert "ページを開けません" in browser.open_url(f"/sign-in/code?flow={flow_token}").text


@pytest.mark.parametrize("path", ["/legal/", "/sign-in/code/resend"])
def test_url_without_a_get_route_gets_the_error_page(browser, path):
    response = browser.open_url(path, headers={"Accept": "text/html,*/*;q=0.8"})

    assert "ページを開けません" in response.text


def test_database_outage_gets_a_japanese_page(browser):
    with suspend_database():
        response = browser.request_code()

    assert response.status_code == HTTPStatus.SERVICE_UNAVAILABLE
    assert "サーバーで問題が起きています" in response.text


def test_code_step_cannot_precede_the_email_step(browser):
    browser.open_sign_in()

    response = browser.open_url(browser.get_form_action().replace("/email?", "/code?"))

    assert response.status_code == HTTPStatus.BAD_REQUEST


def test_page_forbids_framing_and_other_origins(browser):
    policy = browser.open_sign_in().content_security_policy

    assert (policy.default_src, policy.frame_ancestors) == ("'self'", "'none'")


def test_server_hosts_every_asset_of_the_code_step(browser, client):
    urls = re.findall(
        r'<(?:link|script|img) [^>]*(?:href|src)="([^"]+)"', browser.request_code().text
    )
    for stylesheet_url in [url for url in urls if url.endswith(".css")]:
        references = re.findall(r'url\("([^"]+)"\)', client.get(stylesheet_url).text)
        urls += [urljoin(stylesheet_url, reference) for reference in references]

    assert all(url.startswith("/static/") for url in urls)
    assert {client.get(url).status_code for url in urls} == {HTTPStatus.OK}
