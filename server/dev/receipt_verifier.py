"""Accepts the receipts of the app's development Billing."""

from dataclasses import dataclass
from datetime import datetime

from dateutil.relativedelta import relativedelta

from hitokoma.billing.errors import InvalidReceiptError
from hitokoma.billing.receipts import (
    ReceiptVerifiers,
    Renewal,
    Store,
    Subscription,
    SubscriptionStatus,
    parse_buyer_id,
)

RECEIPT_PREFIX = "dev-receipt"
BILLING_PERIOD = relativedelta(months=1)


@dataclass(frozen=True)
class DevReceiptVerifier:
    store: Store

    def verify_receipt(self, receipt: str, now: datetime) -> Subscription:
        prefix, _, account_token = receipt.partition(":")
        buyer_id = parse_buyer_id(account_token)
        if prefix != RECEIPT_PREFIX or buyer_id is None:
            raise InvalidReceiptError(f"receipt must have the form {RECEIPT_PREFIX}:<userId>")
        return Subscription(
            store=self.store,
            purchase_id=receipt,
            product_id="dev_subscription",
            status=SubscriptionStatus.PAID,
            purchased_at=now,
            expires_at=now + BILLING_PERIOD,
            reported_at=now,
            renewal=Renewal(is_automatic=True),
            buyer_id=buyer_id,
        )

    def verify_notification(
        self, payload: str, bearer_token: str | None, now: datetime
    ) -> Subscription | None:
        raise InvalidReceiptError("The development store sends no notifications")

    def acknowledge_purchase(self, subscription: Subscription, now: datetime) -> None:
        """The development store needs no acknowledgement."""


def create_dev_receipt_verifiers() -> ReceiptVerifiers:
    return {store: DevReceiptVerifier(store) for store in Store}
