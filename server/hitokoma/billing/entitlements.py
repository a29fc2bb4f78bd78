"""Stores reported subscription states and derives `User.pro_expires_at` from them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, exists, func, select

from hitokoma.accounts.models import User
from hitokoma.accounts.users import get_user, lock_user
from hitokoma.advisory_locks import lock_hash
from hitokoma.billing.models import Entitlement, Refund
from hitokoma.billing.receipts import Subscription, SubscriptionStatus
from hitokoma.extensions import db
from hitokoma.identifiers import hash_identifier
from hitokoma.live.events import LiveEvent, publish_event


def lock_subscription(subscription: Subscription) -> None:
    """Serialize the reports of one subscription. Call it before the other functions."""
    lock_hash(_hash_purchase(subscription))


def find_owner_id(subscription: Subscription) -> UUID | None:
    """Return the id of the existing user to whom subscription belongs.

    The buyer of the latest purchase comes first, because the App Store keeps one id when its
    customer subscribes again from another diary account.
    """
    entitlement = db.session.get(Entitlement, _hash_purchase(subscription))
    if entitlement is not None and _is_outdated(subscription, entitlement):
        return entitlement.user_id
    buyer = db.session.get(User, subscription.buyer_id) if subscription.buyer_id else None
    if buyer is not None and not buyer.is_deleted:
        return buyer.id
    entitlement = entitlement or _find_replaced_entitlement(subscription)
    return entitlement.user_id if entitlement else None


def save_entitlement(subscription: Subscription, owner_id: UUID) -> None:
    """Apply the parts of subscription for which no later report is stored. The caller commits."""
    entitlement = db.session.get(Entitlement, _hash_purchase(subscription))
    replaced_entitlement = _find_replaced_entitlement(subscription)
    previous_owner_ids = {row.user_id for row in (entitlement, replaced_entitlement) if row}
    users = [get_user(user_id) for user_id in sorted({owner_id, *previous_owner_ids})]
    for user in users:
        lock_user(user)

    if entitlement is None or not _is_outdated(subscription, entitlement):
        entitlement = _save_billing_period(subscription, owner_id)
    _save_renewal(subscription, entitlement)
    if entitlement.is_active and replaced_entitlement is not None:
        replaced_entitlement.is_active = False
    for user in users:
        _update_plan(user)


def has_automatic_renewal(user: User) -> bool:
    """Return whether a store has reported that it renews the plan at user.pro_expires_at."""
    renewing_entitlement = exists().where(
        Entitlement.user_id == user.id,
        Entitlement.expires_at == user.pro_expires_at,
        Entitlement.is_active,
        Entitlement.auto_renews,
    )
    return db.session.execute(select(renewing_entitlement)).scalar_one()


def record_refund(subscription: Subscription) -> None:
    """Remember subscription's billing period if it was refunded. The caller commits."""
    if subscription.status is SubscriptionStatus.REFUNDED:
        db.session.merge(
            Refund(
                purchase_hash=_hash_purchase(subscription),
                purchased_at=subscription.purchased_at,
                reported_at=subscription.reported_at,
                expires_at=subscription.expires_at,
            )
        )


def delete_expired_refunds(now: datetime) -> None:
    db.session.execute(delete(Refund).where(Refund.expires_at <= now))
    db.session.commit()


def _hash_purchase(subscription: Subscription) -> bytes:
    return hash_identifier(subscription.store, subscription.purchase_id)


def _find_replaced_entitlement(subscription: Subscription) -> Entitlement | None:
    if subscription.replaced_purchase_id is None:
        return None
    purchase_hash = hash_identifier(subscription.store, subscription.replaced_purchase_id)
    return db.session.get(Entitlement, purchase_hash)


def _is_outdated(subscription: Subscription, entitlement: Entitlement) -> bool:
    """A report about an earlier billing period is outdated even if it was signed later."""
    stored_order = (entitlement.purchased_at, entitlement.reported_at)
    return (subscription.purchased_at, subscription.reported_at) < stored_order


def _is_refunded(subscription: Subscription) -> bool:
    later_refund = exists().where(
        Refund.purchase_hash == _hash_purchase(subscription),
        Refund.purchased_at == subscription.purchased_at,
        Refund.reported_at >= subscription.reported_at,
    )
    return db.session.execute(select(later_refund)).scalar_one()


def _save_billing_period(subscription: Subscription, owner_id: UUID) -> Entitlement:
    is_paid = subscription.status is SubscriptionStatus.PAID
    return db.session.merge(
        Entitlement(
            purchase_hash=_hash_purchase(subscription),
            user_id=owner_id,
            product_id=subscription.product_id,
            is_active=is_paid and not _is_refunded(subscription),
            purchased_at=subscription.purchased_at,
            reported_at=subscription.reported_at,
            expires_at=subscription.expires_at,
        )
    )


def _save_renewal(subscription: Subscription, entitlement: Entitlement) -> None:
    stored_at = entitlement.renewal_reported_at
    if subscription.renewal is None or (stored_at and subscription.reported_at < stored_at):
        return
    entitlement.renewal_reported_at = subscription.reported_at
    entitlement.auto_renews = subscription.renewal.is_automatic
    entitlement.grace_expires_at = subscription.renewal.grace_expires_at


def _update_plan(user: User) -> None:
    access_expiry = func.greatest(Entitlement.expires_at, Entitlement.grace_expires_at)
    user.pro_expires_at = db.session.scalar(
        select(func.max(access_expiry)).where(Entitlement.user_id == user.id, Entitlement.is_active)
    )
    publish_event(user.id, LiveEvent.ACCOUNT_CHANGED)
