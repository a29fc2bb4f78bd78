"""The store-independent result of verifying a purchase."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID


class Store(StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class SubscriptionStatus(StrEnum):
    PAID = "paid"  # Grants access until it expires.
    PENDING = "pending"
    INACTIVE = "inactive"
    REFUNDED = "refunded"


@dataclass(frozen=True)
class Renewal:
    """What follows the end of the current billing period."""

    is_automatic: bool
    grace_expires_at: datetime | None = None


@dataclass(frozen=True)
class Subscription:
    """The state of a subscription as its store reported it.

    :param purchase_id: Identifies the subscription across renewals.
    :param purchased_at: Orders the reports of different billing periods.
    :param reported_at: Orders the reports of one billing period.
    :param renewal: None if the report does not describe it, as in an App Store receipt.
    :param buyer_id: The user id that the app attached to the purchase.
    :param replaced_purchase_id: The purchase_id of the subscription that this one succeeds.
    """

    store: Store
    purchase_id: str
    product_id: str
    status: SubscriptionStatus
    purchased_at: datetime
    expires_at: datetime
    reported_at: datetime
    renewal: Renewal | None = None
    buyer_id: UUID | None = None
    replaced_purchase_id: str | None = None
    needs_acknowledgement: bool = False


class ReceiptVerifier(Protocol):
    """Each method raises InvalidReceiptError or StoreUnavailableError on failure."""

    def verify_receipt(self, receipt: str, now: datetime) -> Subscription: ...

    def verify_notification(
        self, payload: str, bearer_token: str | None, now: datetime
    ) -> Subscription | None:
        """Return None for an authentic notification that does not affect access."""

    def acknowledge_purchase(self, subscription: Subscription, now: datetime) -> None:
        """Tell the store that access was granted, if the store requires that."""


ReceiptVerifiers = Mapping[Store, ReceiptVerifier]


def parse_buyer_id(account_token: str | None) -> UUID | None:
    """Return the user id in account_token, or None if it is absent or not a UUID."""
    try:
        return UUID(account_token or "")
    except ValueError:
        return None
