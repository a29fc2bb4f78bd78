from dataclasses import replace
from http import HTTPStatus

import pytest

from dev.mail_inbox import find_free_port
from tests.support.browser import Browser
from tests.support.concurrency import run_concurrently


def request_codes_concurrently(app, inbox, emails, ip_addresses):
    def request_code(arguments):
        email, ip_address = arguments
        return Browser(app, inbox, ip_address).request_code(email).status_code

    return sorted(run_concurrently(request_code, zip(emails, ip_addresses, strict=True)))


def build_emails(email_count):
    return [f"user{index}@example.com" for index in range(email_count)]


def test_address_gets_five_mails_an_hour_under_concurrency(app, inbox):
    emails = ["haru@example.com", "HARU@example.com", "ｈａｒｕ@example.com"] * 4
    ip_addresses = [f"192.0.2.{index}" for index in range(12)]

    statuses = request_codes_concurrently(app, inbox, emails, ip_addresses)

    assert statuses == [200] * 5 + [429] * 7
    assert len(inbox.messages) == 5


@pytest.mark.parametrize("ip_template", ["192.0.2.1", "2001:db8:0:1::{}"])
def test_network_requests_thirty_mails_an_hour_under_concurrency(app, inbox, ip_template):
    ip_addresses = [ip_template.format(index) for index in range(33)]

    statuses = request_codes_concurrently(app, inbox, build_emails(33), ip_addresses)

    assert statuses == [200] * 30 + [429] * 3


def test_ipv4_mapped_addresses_have_separate_limits(app, inbox):
    ip_addresses = [f"::ffff:192.0.2.{index}" for index in range(31)]

    statuses = request_codes_concurrently(app, inbox, build_emails(31), ip_addresses)

    assert statuses == [200] * 31


def test_limit_ends_after_an_hour(browser, clock):
    for _ in range(5):
        browser.request_code()

    clock.advance_time(hours=1)

    assert browser.request_code().status_code == HTTPStatus.OK


def test_refused_resend_explains_the_limit_and_keeps_the_code_valid(browser):
    browser.request_code()

    responses = [browser.resend_code() for _ in range(5)]

    assert "上限に達しました" in responses[-1].text
    assert browser.submit_mailed_code().status_code == HTTPStatus.SEE_OTHER


def test_requests_during_an_smtp_outage_do_not_count(browser, start_app, config, inbox):
    app_without_smtp = start_app(smtp=replace(config.smtp, port=find_free_port()))
    for _ in range(5):
        Browser(app_without_smtp, inbox).request_code()

    assert browser.request_code().status_code == HTTPStatus.OK
