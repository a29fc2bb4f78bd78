"""App Store signed transactions and Server Notifications V2."""

from dataclasses import replace
from datetime import datetime
from typing import Any

from cryptography.x509 import load_der_x509_certificate, verification

from hitokoma.billing.app_store_signatures import parse_timestamp, verify_signed_data
from hitokoma.billing.errors import InvalidReceiptError
from hitokoma.billing.receipts import (
    Renewal,
    Store,
    Subscription,
    SubscriptionStatus,
    parse_buyer_id,
)
from hitokoma.config import AppStoreConfig

PRODUCTION_ENVIRONMENT = "Production"
# App Review makes sandbox purchases against the production server.
ACCEPTED_ENVIRONMENTS = (PRODUCTION_ENVIRONMENT, "Sandbox")
GRACE_PERIOD_STATUS = 4


class AppStoreVerifier:
    def __init__(self, config: AppStoreConfig) -> None:
        self._config = config
        self._trusted_roots = verification.Store(
            [load_der_x509_certificate(certificate) for certificate in config.root_certificates]
        )

    def verify_receipt(self, receipt: str, now: datetime) -> Subscription:
        transaction = self._verify_transaction(receipt)
        if transaction.get("productId") != self._config.product_id:
            raise InvalidReceiptError(f"productId must be {self._config.product_id}")
        return _build_subscription(transaction)

    def verify_notification(
        self, payload: str, bearer_token: str | None, now: datetime
    ) -> Subscription | None:
        notification = verify_signed_data(payload, self._trusted_roots)
        data = notification.get("data", {})
        if "signedTransactionInfo" not in data:
            return None
        self._check_app(data)
        is_production = data["environment"] == PRODUCTION_ENVIRONMENT
        if is_production and data.get("appAppleId") != self._config.app_apple_id:
            raise InvalidReceiptError(f"appAppleId must be {self._config.app_apple_id}")

        transaction = self._verify_transaction(data["signedTransactionInfo"])
        if transaction["productId"] != self._config.product_id:
            return None
        return replace(
            _build_subscription(transaction),
            reported_at=parse_timestamp(notification["signedDate"]),
            renewal=self._verify_renewal(data),
        )

    def acknowledge_purchase(self, subscription: Subscription, now: datetime) -> None:
        """App Store transactions are finished on the device."""

    def _verify_transaction(self, signed_transaction: str) -> dict[str, Any]:
        transaction = verify_signed_data(signed_transaction, self._trusted_roots)
        self._check_app(transaction)
        return transaction

    def _check_app(self, payload: dict[str, Any]) -> None:
        if payload.get("bundleId") != self._config.bundle_id:
            raise InvalidReceiptError(f"bundleId must be {self._config.bundle_id}")
        if payload.get("environment") not in ACCEPTED_ENVIRONMENTS:
            raise InvalidReceiptError(f"environment must be one of {ACCEPTED_ENVIRONMENTS}")

    def _verify_renewal(self, data: dict[str, Any]) -> Renewal | None:
        if "signedRenewalInfo" not in data:
            return None
        renewal_info = verify_signed_data(data["signedRenewalInfo"], self._trusted_roots)
        if data.get("status") == GRACE_PERIOD_STATUS:
            grace_expires_at = parse_timestamp(renewal_info["gracePeriodExpiresDate"])
            return Renewal(is_automatic=False, grace_expires_at=grace_expires_at)
        return Renewal(is_automatic=bool(renewal_info.get("autoRenewStatus")))


def _build_subscription(transaction: dict[str, Any]) -> Subscription:
    return Subscription(
        store=Store.APP_STORE,
        purchase_id=f"{transaction['environment']}:{transaction['originalTransactionId']}",
        product_id=transaction["productId"],
        status=_get_status(transaction),
        purchased_at=parse_timestamp(transaction["purchaseDate"]),
        expires_at=parse_timestamp(transaction["expiresDate"]),
        reported_at=parse_timestamp(transaction["signedDate"]),
        buyer_id=parse_buyer_id(transaction.get("appAccountToken")),
    )


def _get_status(transaction: dict[str, Any]) -> SubscriptionStatus:
    if transaction.get("revocationDate"):
        return SubscriptionStatus.REFUNDED
    if transaction.get("isUpgraded"):
        return SubscriptionStatus.INACTIVE
    return SubscriptionStatus.PAID
