"""Receipts from the app and notifications from the stores. Repeating either changes nothing."""

from datetime import datetime
from uuid import UUID

from hitokoma.accounts.models import User
from hitokoma.billing.entitlements import (
    find_owner_id,
    lock_subscription,
    record_refund,
    save_entitlement,
)
from hitokoma.billing.errors import InvalidReceiptError, PurchasePendingError, ReceiptOwnershipError
from hitokoma.billing.receipts import ReceiptVerifier, Store, Subscription, SubscriptionStatus
from hitokoma.dependencies import get_receipt_verifiers
from hitokoma.extensions import db, release_connection


def redeem_receipt(user: User, store: Store, receipt: str, now: datetime) -> None:
    """Give user the access that receipt currently grants, which is none if it has lapsed.

    :raises InvalidReceiptError: store did not issue receipt for this app and product.
    :raises PurchasePendingError: The first payment has not completed.
    :raises ReceiptOwnershipError: The subscription belongs to another existing account.
    :raises StoreUnavailableError: store did not respond; the call can be repeated.
    """
    release_connection()
    subscription = _get_verifier(store).verify_receipt(receipt, now)
    if subscription.status is SubscriptionStatus.PENDING:
        raise PurchasePendingError("The payment for receipt has not completed")
    lock_subscription(subscription)
    if find_owner_id(subscription) not in (None, user.id):
        raise ReceiptOwnershipError("receipt belongs to another account")
    _apply_subscription(subscription, user.id, now)


def process_notification(
    store: Store, payload: str, bearer_token: str | None, now: datetime
) -> None:
    subscription = _get_verifier(store).verify_notification(payload, bearer_token, now)
    if subscription is None or subscription.status is SubscriptionStatus.PENDING:
        return
    lock_subscription(subscription)
    _apply_subscription(subscription, find_owner_id(subscription), now)


def _apply_subscription(subscription: Subscription, owner_id: UUID | None, now: datetime) -> None:
    record_refund(subscription)
    if owner_id is None:
        db.session.commit()
        return
    save_entitlement(subscription, owner_id)
    db.session.commit()
    _get_verifier(subscription.store).acknowledge_purchase(subscription, now)


def _get_verifier(store: Store) -> ReceiptVerifier:
    verifier = get_receipt_verifiers().get(store)
    if verifier is None:
        raise InvalidReceiptError(f"store={store} is not configured on this server")
    return verifier
