import json
from base64 import b64encode
from datetime import timedelta
from http import HTTPStatus

import pytest

from tests.support.clock import NOW
from tests.support.factories import create_signed_in_client, create_user
from tests.support.google_play import EXPIRES_AT, PRODUCT_ID
from tests.support.signing_keys import TokenIssuer

TOKEN = "hkmplus.AO-J1Oz_first"
NEW_TOKEN = "hkmplus.AO-J1Oz_second"
NEXT_EXPIRES_AT = EXPIRES_AT + timedelta(days=30)


def submit_receipt(client, token=TOKEN):
    return client.post("/billing/receipts", json={"store": "google_play", "receipt": token})


@pytest.fixture
def purchase(google_play, signed_in_client):
    """A redeemed purchase that does not name its buyer."""
    google_play.set_purchase(TOKEN)
    submit_receipt(signed_in_client)


@pytest.fixture
def send_notification(client, google_play, clock):
    def post_message(token=TOKEN, kind="subscriptionNotification", **push_claims):
        data = b64encode(json.dumps({kind: {"purchaseToken": token}}).encode()).decode()
        push_token = google_play.sign_push_token(clock.now, **push_claims)
        return client.post(
            "/billing/notifications/google-play",
            json={"message": {"data": data, "messageId": "1"}, "subscription": "play"},
            headers={"Authorization": f"Bearer {push_token}"},
        )

    return post_message


@pytest.mark.parametrize(
    ("state", "expected_plan"),
    [
        ("ACTIVE", "pro"),
        ("IN_GRACE_PERIOD", "pro"),
        ("CANCELED", "pro"),
        ("PAUSED", "free"),
        ("ON_HOLD", "free"),
        ("EXPIRED", "free"),
        ("PENDING_PURCHASE_CANCELED", "free"),
    ],
)
def test_state_decides_the_plan(google_play, signed_in_client, state, expected_plan):
    google_play.set_purchase(TOKEN, state)

    assert submit_receipt(signed_in_client).json["plan"] == expected_plan


@pytest.mark.parametrize(
    ("state", "expected_flag"), [("ACTIVE", True), ("CANCELED", False), ("IN_GRACE_PERIOD", False)]
)
def test_state_decides_the_auto_renew_flag(google_play, signed_in_client, state, expected_flag):
    google_play.set_purchase(TOKEN, state)

    assert submit_receipt(signed_in_client).json["proAutoRenews"] is expected_flag


def test_canceled_subscription_lapses_at_expiry(google_play, signed_in_client, clock):
    google_play.set_purchase(TOKEN, "CANCELED")
    submit_receipt(signed_in_client)

    clock.now = EXPIRES_AT

    assert signed_in_client.get("/account").json["plan"] == "free"


def test_replayed_token_is_acknowledged_once(purchase, google_play, signed_in_client):
    submit_receipt(signed_in_client)

    assert google_play.acknowledged_tokens == [TOKEN]


def test_pending_purchase_is_reported_and_not_acknowledged(google_play, signed_in_client):
    google_play.set_purchase(
        TOKEN, "PENDING", startTime=None, lineItems=[{"productId": PRODUCT_ID}]
    )

    response = submit_receipt(signed_in_client)

    assert response.json["error"]["code"] == "purchase_pending"
    assert google_play.acknowledged_tokens == []


def test_payment_completed_outside_the_app_is_granted_and_acknowledged(
    google_play, send_notification, user
):
    google_play.set_purchase(TOKEN, buyer_id=user.id)

    send_notification()

    assert user.pro_expires_at == EXPIRES_AT
    assert google_play.acknowledged_tokens == [TOKEN]


def test_purchase_without_a_known_owner_is_not_acknowledged(google_play, send_notification):
    google_play.set_purchase(TOKEN)

    assert send_notification().status_code == HTTPStatus.NO_CONTENT
    assert google_play.acknowledged_tokens == []


@pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD"])
def test_renewal_or_grace_period_extends_the_plan(
    purchase, google_play, send_notification, user, state
):
    google_play.set_purchase(TOKEN, state, NEXT_EXPIRES_AT)

    send_notification()

    assert user.pro_expires_at == NEXT_EXPIRES_AT


@pytest.mark.parametrize("kind", ["subscriptionNotification", "voidedPurchaseNotification"])
def test_refund_with_revocation_ends_access(purchase, google_play, send_notification, user, kind):
    google_play.set_purchase(TOKEN, "EXPIRED")

    send_notification(kind=kind)

    assert not user.is_pro(NOW)


def test_active_replacement_deactivates_the_linked_purchase(
    purchase, google_play, send_notification, user
):
    earlier_expiry = EXPIRES_AT - timedelta(days=10)
    google_play.set_purchase(NEW_TOKEN, expires_at=earlier_expiry, linkedPurchaseToken=TOKEN)

    send_notification(NEW_TOKEN)

    assert user.pro_expires_at == earlier_expiry


@pytest.mark.parametrize("state", ["PENDING", "PENDING_PURCHASE_CANCELED"])
def test_unpaid_replacement_keeps_the_linked_purchase(
    purchase, google_play, send_notification, user, state
):
    google_play.set_purchase(NEW_TOKEN, state, NEXT_EXPIRES_AT, linkedPurchaseToken=TOKEN)

    send_notification(NEW_TOKEN)

    assert user.pro_expires_at == EXPIRES_AT


def test_resubscription_in_the_store_finds_its_buyer(google_play, send_notification, user):
    context = {"expiredExternalAccountIdentifiers": {"obfuscatedExternalAccountId": str(user.id)}}
    google_play.set_purchase(TOKEN, outOfAppPurchaseContext=context)

    send_notification()

    assert user.pro_expires_at == EXPIRES_AT


def test_resubscription_in_the_store_finds_the_owner_of_the_expired_token(
    purchase, google_play, send_notification, user
):
    context = {"expiredPurchaseToken": TOKEN}
    google_play.set_purchase(NEW_TOKEN, expires_at=NEXT_EXPIRES_AT, outOfAppPurchaseContext=context)

    send_notification(NEW_TOKEN)

    assert user.pro_expires_at == NEXT_EXPIRES_AT


def test_token_redeemed_by_another_account_is_refused(purchase):
    response = submit_receipt(create_signed_in_client(create_user()))

    assert response.json["error"]["code"] == "receipt_belongs_to_another_account"


def test_new_account_restores_the_purchase_of_a_deleted_one(google_play, signed_in_client, user):
    google_play.set_purchase(TOKEN, buyer_id=user.id)
    submit_receipt(signed_in_client)
    signed_in_client.delete("/account")

    response = submit_receipt(create_signed_in_client(create_user()))

    assert response.json["plan"] == "pro"


@pytest.mark.parametrize("token", ["unknown", f"{TOKEN}?", f"{TOKEN}#", f"other/../{TOKEN}"])
def test_unknown_token_is_rejected(google_play, signed_in_client, token):
    google_play.set_purchase(TOKEN)

    assert submit_receipt(signed_in_client, token).json["error"]["code"] == "invalid_receipt"


def test_token_too_long_for_a_url_is_rejected(signed_in_client):
    response = submit_receipt(signed_in_client, "x" * 100_000)

    assert response.json["error"]["code"] == "invalid_receipt"


def test_purchase_of_another_product_is_rejected(google_play, signed_in_client):
    google_play.set_purchase(TOKEN, lineItems=[{"productId": "other_product"}])

    assert submit_receipt(signed_in_client).json["error"]["code"] == "invalid_receipt"


def test_store_outage_is_a_502_that_omits_the_token(google_play, signed_in_client):
    google_play.failing_methods = {"GET"}

    response = submit_receipt(signed_in_client)

    assert response.status_code == HTTPStatus.BAD_GATEWAY
    assert TOKEN not in response.text


def test_failed_acknowledgement_is_repeated_on_redelivery(google_play, send_notification, user):
    google_play.set_purchase(TOKEN, buyer_id=user.id)
    google_play.failing_methods = {"POST"}
    assert send_notification().status_code == HTTPStatus.BAD_GATEWAY

    google_play.failing_methods = set()
    send_notification()

    assert google_play.acknowledged_tokens == [TOKEN]


@pytest.mark.parametrize(("minutes", "expected_count"), [(30, 1), (60, 2)])
def test_access_token_is_reused_until_it_expires(
    purchase, google_play, signed_in_client, clock, minutes, expected_count
):
    clock.advance_time(minutes=minutes)

    submit_receipt(signed_in_client)

    assert google_play.access_token_count == expected_count


@pytest.mark.parametrize("message", [{"kind": "testNotification"}, {"token": "unknown"}])
def test_irrelevant_notification_is_acknowledged(send_notification, message):
    assert send_notification(**message).status_code == HTTPStatus.NO_CONTENT


@pytest.mark.parametrize(
    "claims",
    [
        {"aud": "https://other.example"},
        {"iss": "https://other.example"},
        {"email": "other@example.com"},
        {"email_verified": False},
        {"exp": NOW},
    ],
)
def test_push_token_with_a_wrong_claim_is_rejected(send_notification, claims):
    assert send_notification(**claims).status_code == HTTPStatus.UNAUTHORIZED


def test_push_token_signed_with_another_key_is_rejected(send_notification):
    assert send_notification(issuer=TokenIssuer()).status_code == HTTPStatus.UNAUTHORIZED


def test_push_without_a_token_is_rejected(client):
    response = client.post("/billing/notifications/google-play", json={"message": {"data": "e30="}})

    assert response.status_code == HTTPStatus.UNAUTHORIZED
