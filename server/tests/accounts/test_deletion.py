from http import HTTPStatus

from hitokoma.accounts.deletion import MAX_REVOCATION_ATTEMPT_COUNT
from hitokoma.accounts.models import User
from tests.support.factories import create_entry_with_photos, create_signed_in_client, create_user
from tests.support.inspection import count_rows


def test_deletion_signs_out_every_phone(signed_in_client, user):
    other_phone = create_signed_in_client(user)

    signed_in_client.delete("/account")

    assert other_phone.get("/account").status_code == HTTPStatus.UNAUTHORIZED


def test_deletion_destroys_the_data_key_before_the_job_runs(signed_in_client, user):
    signed_in_client.delete("/account")

    assert user.wrapped_data_key is None


def test_deletion_invalidates_an_unused_authorization_code(browser):
    redirect = browser.authorize_by_email()

    browser.sign_in_by_email().delete("/account")

    assert browser.exchange_code(redirect).json["error"]["code"] == "invalid_grant"


def test_address_gets_a_new_account_before_the_job_runs(browser):
    client = browser.sign_in_by_email()

    client.delete("/account")

    assert browser.sign_in_by_email().user_id != client.user_id


def test_apple_account_gets_a_new_account_before_the_job_runs(apple_browser, apple):
    client = apple_browser.sign_in_with_apple(apple)

    client.delete("/account")

    assert apple_browser.sign_in_with_apple(apple).user_id != client.user_id


def test_purge_keeps_the_photos_of_other_users(signed_in_client, user, run_jobs):
    (photo_id,) = create_entry_with_photos(user).photo_ids
    create_signed_in_client(create_user()).delete("/account")

    run_jobs()

    photo_url = signed_in_client.get(f"/photos/{photo_id}").json["url"]
    assert signed_in_client.get(photo_url).status_code == HTTPStatus.OK


def test_purge_revokes_the_apple_refresh_token(apple_browser, apple, apple_worker):
    apple_browser.sign_in_with_apple(apple).delete("/account")

    apple_worker.run_due_jobs()

    assert apple.revoked_refresh_tokens == apple.issued_refresh_tokens


def test_revocation_is_retried_after_an_apple_outage(apple_browser, apple, apple_worker, clock):
    client = apple_browser.sign_in_with_apple(apple)
    apple.is_available = False
    client.delete("/account")
    apple_worker.run_due_jobs()

    apple.is_available = True
    clock.advance_time(minutes=1)
    apple_worker.run_due_jobs()

    assert apple.revoked_refresh_tokens == apple.issued_refresh_tokens


def test_account_is_purged_even_if_apple_stays_unavailable(
    apple_browser, apple, apple_worker, clock
):
    apple_browser.sign_in_with_apple(apple).delete("/account")
    apple.is_available = False

    for _ in range(MAX_REVOCATION_ATTEMPT_COUNT):
        apple_worker.run_due_jobs()
        clock.advance_time(hours=1)

    assert count_rows(User) == 0
