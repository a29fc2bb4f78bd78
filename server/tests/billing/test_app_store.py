from datetime import timedelta
from functools import partial
from http import HTTPStatus

import pytest

from hitokoma.billing.entitlements import delete_expired_refunds
from hitokoma.billing.models import Refund
from tests.support.app_store import (
    BILLING_PERIOD,
    BILLING_RETRY,
    EXPIRED,
    GRACE_PERIOD,
    REVOKED,
    AppStoreSigner,
    convert_to_milliseconds,
)
from tests.support.clock import NOW
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_signed_in_client, create_user
from tests.support.inspection import count_rows

RENEWED_AT = NOW + BILLING_PERIOD
REFUNDED_AT = NOW + timedelta(days=2)
GRACE_EXPIRES_AT = RENEWED_AT + timedelta(days=16)


def submit_receipt(client, receipt):
    return client.post("/billing/receipts", json={"store": "app_store", "receipt": receipt})


def post_notification(client, payload):
    return client.post("/billing/notifications/app-store", json={"signedPayload": payload})


@pytest.fixture
def receipt(signed_in_client, user, app_store):
    """The redeemed receipt of the user's first billing period."""
    signed_transaction = app_store.sign_transaction(user.id)
    submit_receipt(signed_in_client, signed_transaction)
    return signed_transaction


@pytest.fixture
def send_notification(client, app_store):
    def sign_and_post(*args, **kwargs):
        response = post_notification(client, app_store.sign_notification(*args, **kwargs))
        assert response.status_code == HTTPStatus.NO_CONTENT

    return sign_and_post


@pytest.fixture
def renewal(receipt, send_notification, app_store, user):
    send_notification("DID_RENEW", app_store.sign_transaction(user.id, RENEWED_AT), RENEWED_AT)


@pytest.fixture
def start_grace_period(receipt, send_notification):
    renewal_info = {"gracePeriodExpiresDate": convert_to_milliseconds(GRACE_EXPIRES_AT)}
    return partial(
        send_notification, "DID_FAIL_TO_RENEW", receipt, RENEWED_AT, GRACE_PERIOD, renewal_info
    )


@pytest.fixture
def grace_period(start_grace_period):
    start_grace_period()


@pytest.fixture
def refund_first_period(send_notification, app_store, user):
    def send_refund(refunded_at=REFUNDED_AT):
        transaction = app_store.sign_transaction(
            user.id, signed_at=refunded_at, revocationDate=convert_to_milliseconds(refunded_at)
        )
        send_notification("REFUND", transaction, refunded_at, REVOKED)

    return send_refund


def test_purchase_returns_the_paid_plan(signed_in_client, user, app_store):
    account = submit_receipt(signed_in_client, app_store.sign_transaction(user.id)).json

    assert (account["plan"], account["proExpiresAt"]) == ("pro", "2026-10-26T03:00:00.000Z")


def test_plan_lapses_at_expiry_without_a_notification(receipt, signed_in_client, clock):
    clock.now = RENEWED_AT

    assert signed_in_client.get("/account").json["plan"] == "free"


def test_replayed_receipt_does_not_reactivate_a_lapsed_plan(receipt, signed_in_client, clock):
    clock.now = RENEWED_AT

    assert submit_receipt(signed_in_client, receipt).json["plan"] == "free"


def test_notification_grants_access_before_the_receipt_arrives(send_notification, app_store, user):
    send_notification("SUBSCRIBED", app_store.sign_transaction(user.id), NOW)

    assert user.pro_expires_at == RENEWED_AT


def test_renewal_extends_the_plan(renewal, user):
    assert user.pro_expires_at == RENEWED_AT + BILLING_PERIOD


def test_old_receipt_does_not_undo_a_renewal(renewal, receipt, signed_in_client, user):
    submit_receipt(signed_in_client, receipt)

    assert user.pro_expires_at == RENEWED_AT + BILLING_PERIOD


def test_grace_period_keeps_access_until_it_ends(grace_period, user):
    assert user.pro_expires_at == GRACE_EXPIRES_AT


def test_restore_during_the_grace_period_keeps_it(grace_period, signed_in_client, app_store, user):
    receipt = app_store.sign_transaction(user.id, signed_at=RENEWED_AT + timedelta(days=1))

    submit_receipt(signed_in_client, receipt)

    assert user.pro_expires_at == GRACE_EXPIRES_AT


def test_grace_period_applies_when_its_notification_arrives_after_a_restore(
    start_grace_period, signed_in_client, app_store, user
):
    receipt = app_store.sign_transaction(user.id, signed_at=RENEWED_AT + timedelta(minutes=10))
    submit_receipt(signed_in_client, receipt)

    start_grace_period()

    assert user.pro_expires_at == GRACE_EXPIRES_AT


@pytest.mark.parametrize(
    ("statuses_by_day", "expected_flag"),
    [({}, False), ({1: 1}, True), ({1: 1, 2: 0}, False), ({2: 0, 1: 1}, False)],
    ids=["unreported", "enabled", "canceled", "canceled_and_delivered_in_reverse"],
)
def test_latest_renewal_status_decides_the_auto_renew_flag(
    receipt, send_notification, signed_in_client, statuses_by_day, expected_flag
):
    for day, status in statuses_by_day.items():
        send_notification(
            "DID_CHANGE_RENEWAL_STATUS",
            receipt,
            NOW + timedelta(days=day),
            renewal_info={"autoRenewStatus": status},
        )

    assert signed_in_client.get("/account").json["proAutoRenews"] is expected_flag


def test_expiry_during_the_grace_period_ends_it(grace_period, receipt, send_notification, user):
    send_notification("EXPIRED", receipt, RENEWED_AT + timedelta(days=1), EXPIRED)

    assert user.pro_expires_at == RENEWED_AT


def test_failed_renewal_without_grace_period_adds_no_time(receipt, send_notification, user):
    send_notification("DID_FAIL_TO_RENEW", receipt, RENEWED_AT, BILLING_RETRY)

    assert user.pro_expires_at == RENEWED_AT


def test_refund_ends_access_at_once(receipt, refund_first_period, user):
    refund_first_period()

    assert not user.is_pro(REFUNDED_AT)


def test_receipt_signed_before_its_refund_is_ignored(
    receipt, refund_first_period, signed_in_client
):
    refund_first_period()

    assert submit_receipt(signed_in_client, receipt).json["plan"] == "free"


def test_late_notification_does_not_undo_a_refund(
    receipt, refund_first_period, send_notification, user
):
    refund_first_period()

    send_notification("SUBSCRIBED", receipt, NOW)

    assert not user.is_pro(REFUNDED_AT)


def test_reversed_refund_restores_access_even_if_the_refund_is_redelivered(
    receipt, refund_first_period, send_notification, user
):
    refund_first_period()
    send_notification("REFUND_REVERSED", receipt, REFUNDED_AT + timedelta(days=1))

    refund_first_period()

    assert user.pro_expires_at == RENEWED_AT


def test_refund_of_an_earlier_period_keeps_the_current_one(renewal, refund_first_period, user):
    refund_first_period(RENEWED_AT + timedelta(days=1))

    assert user.pro_expires_at == RENEWED_AT + BILLING_PERIOD


def test_receipt_bought_by_another_account_is_refused(signed_in_client, app_store):
    response = submit_receipt(signed_in_client, app_store.sign_transaction(create_user().id))

    assert response.status_code == HTTPStatus.CONFLICT
    assert response.json["error"]["code"] == "receipt_belongs_to_another_account"


def test_receipt_without_a_buyer_goes_to_one_of_concurrent_accounts(app, app_store):
    clients = [create_signed_in_client(create_user()) for _ in range(6)]
    receipt = app_store.sign_transaction()

    responses = run_concurrently(lambda client: submit_receipt(client, receipt), clients)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5


def test_resubscribing_from_another_account_moves_the_subscription(receipt, user, app_store):
    other_user = create_user()
    new_receipt = app_store.sign_transaction(other_user.id, RENEWED_AT)

    submit_receipt(create_signed_in_client(other_user), new_receipt)

    assert (user.pro_expires_at, other_user.pro_expires_at) == (None, RENEWED_AT + BILLING_PERIOD)


def test_new_account_restores_the_purchase_of_a_deleted_one(receipt, signed_in_client):
    signed_in_client.delete("/account")

    response = submit_receipt(create_signed_in_client(create_user()), receipt)

    assert response.json["plan"] == "pro"


def test_renewal_follows_a_purchase_restored_after_deletion(
    receipt, signed_in_client, user, app_store, send_notification
):
    signed_in_client.delete("/account")
    new_user = create_user()
    submit_receipt(create_signed_in_client(new_user), receipt)

    send_notification("DID_RENEW", app_store.sign_transaction(user.id, RENEWED_AT), RENEWED_AT)

    assert new_user.pro_expires_at == RENEWED_AT + BILLING_PERIOD


def test_refund_outlives_account_deletion(receipt, refund_first_period, signed_in_client):
    refund_first_period()
    signed_in_client.delete("/account")

    response = submit_receipt(create_signed_in_client(create_user()), receipt)

    assert response.json["plan"] == "free"


@pytest.mark.parametrize(("now", "expected_count"), [(REFUNDED_AT, 1), (RENEWED_AT, 0)])
def test_refund_is_stored_until_its_period_ends(refund_first_period, now, expected_count):
    refund_first_period()

    delete_expired_refunds(now)

    assert count_rows(Refund) == expected_count


def test_notification_without_a_transaction_is_acknowledged(client, app_store):
    response = post_notification(client, app_store.sign_payload({"notificationType": "TEST"}, NOW))

    assert response.status_code == HTTPStatus.NO_CONTENT


def test_notification_from_another_signer_changes_nothing(client, app_store, user):
    transaction = app_store.sign_transaction(user.id)
    payload = AppStoreSigner().sign_notification("SUBSCRIBED", transaction, NOW)

    response = post_notification(client, payload)

    assert response.json["error"]["code"] == "invalid_receipt"
    assert user.pro_expires_at is None
