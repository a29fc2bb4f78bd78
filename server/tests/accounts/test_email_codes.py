from http import HTTPStatus

import pytest
from sqlalchemy import select

from hitokoma.accounts.email_codes import delete_expired_email_codes
from hitokoma.accounts.models import EmailCode, User
from hitokoma.extensions import db
from tests.support.browser import EMAIL, Browser, build_wrong_code, read_mailed_code
from tests.support.concurrency import run_concurrently
from tests.support.inspection import count_rows

FULL_WIDTH_DIGITS = str.maketrans("0123456789", "０１２３４５６７８９")


@pytest.fixture
def code(browser, inbox):
    browser.request_code()
    return read_mailed_code(inbox)


def assert_accepted(response):
    assert response.location.startswith("hitokoma://sign-in?code=")


def assert_rejected(response):
    assert response.status_code == HTTPStatus.UNPROCESSABLE_ENTITY
    assert "コードが違うか、有効期限が切れています" in response.text


def submit_concurrently(app, browser, codes):
    action = browser.get_form_action()
    return run_concurrently(lambda code: app.test_client().post(action, data={"code": code}), codes)


def test_code_goes_to_the_normalized_address(browser, inbox):
    browser.request_code(" ＨＡＲＵ＠Example.com ")

    assert [message.recipients for message in inbox.messages] == [(EMAIL,)]


def test_requesting_a_code_creates_no_account(code):
    assert count_rows(User) == 0


@pytest.mark.parametrize("template", [" {} {}\n", "{}-{}", "\u3000{}\u3000{}"])
def test_code_is_accepted_with_separators(browser, code, template):
    assert_accepted(browser.submit_form(code=template.format(code[:3], code[3:])))


def test_code_is_accepted_in_full_width_digits(browser, code):
    assert_accepted(browser.submit_form(code=code.translate(FULL_WIDTH_DIGITS)))


def test_wrong_code_is_rejected(browser, code):
    assert_rejected(browser.submit_form(code=build_wrong_code(code)))


def test_code_is_accepted_on_the_fifth_attempt(browser, code):
    for _ in range(4):
        browser.submit_form(code=build_wrong_code(code))

    assert_accepted(browser.submit_form(code=code))


def test_five_concurrent_wrong_attempts_invalidate_the_code(app, browser, code):
    submit_concurrently(app, browser, [build_wrong_code(code)] * 5)

    assert_rejected(browser.submit_form(code=code))


def test_incomplete_code_names_the_cause(browser, code):
    assert "6けたの数字を入力してください" in browser.submit_form(code=code[:5]).text


def test_incomplete_code_uses_no_attempt(browser, code):
    for _ in range(5):
        browser.submit_form(code=code[:5])

    assert_accepted(browser.submit_form(code=code))


def test_code_is_accepted_just_before_ten_minutes(browser, code, clock):
    clock.advance_time(minutes=9, seconds=59)

    assert_accepted(browser.submit_form(code=code))


def test_code_expires_after_ten_minutes(browser, code, clock):
    clock.advance_time(minutes=10)

    assert_rejected(browser.submit_form(code=code))


def test_code_is_single_use_under_concurrency(app, browser, code):
    responses = submit_concurrently(app, browser, [code] * 8)

    assert sorted(response.status_code for response in responses) == [303] + [422] * 7


def test_resent_code_is_accepted(browser, code):
    browser.resend_code()

    assert_accepted(browser.submit_mailed_code())


def test_resending_invalidates_the_earlier_code(browser, code):
    browser.resend_code()

    assert_rejected(browser.submit_form(code=code))


def test_code_is_rejected_in_another_browser(app, inbox, code):
    other_browser = Browser(app, inbox)
    other_browser.request_code()

    assert_rejected(other_browser.submit_form(code=code))


def test_another_browser_cannot_invalidate_the_code(app, inbox, browser, code):
    other_browser = Browser(app, inbox)
    other_browser.request_code()
    for _ in range(5):
        other_browser.submit_form(code=build_wrong_code(code))

    assert_accepted(browser.submit_form(code=code))


def test_concurrent_first_sign_ins_create_one_account(app, inbox):
    codes = {}
    for browser in [Browser(app, inbox) for _ in range(5)]:
        browser.request_code()
        codes[browser] = read_mailed_code(inbox)

    responses = run_concurrently(lambda browser: browser.submit_form(code=codes[browser]), codes)

    assert {response.status_code for response in responses} == {HTTPStatus.SEE_OTHER}
    assert count_rows(User) == 1


def test_cleanup_keeps_only_codes_that_count_toward_a_limit(browser, code, clock):
    clock.advance_time(minutes=30)
    browser.resend_code()
    expected_time = clock.now
    clock.advance_time(minutes=30)

    delete_expired_email_codes(clock.now)

    assert db.session.scalars(select(EmailCode.created_at)).all() == [expected_time]
