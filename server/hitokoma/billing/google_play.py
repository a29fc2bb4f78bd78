"""Google Play purchase tokens and real-time developer notifications."""

import json
from base64 import b64decode
from datetime import datetime
from typing import Any

import jwt

from hitokoma.billing.errors import InvalidReceiptError, StoreUnavailableError
from hitokoma.billing.google_play_api import GooglePlayApi
from hitokoma.billing.receipts import (
    Renewal,
    Store,
    Subscription,
    SubscriptionStatus,
    parse_buyer_id,
)
from hitokoma.config import GooglePlayConfig
from hitokoma.errors import UnauthorizedError
from hitokoma.identity_tokens import IdentityTokenVerifier

GOOGLE_ISSUERS = ("https://accounts.google.com", "accounts.google.com")
GRACE_PERIOD_STATE = "SUBSCRIPTION_STATE_IN_GRACE_PERIOD"

# Every other state gives no access. A canceled subscription is paid for until it expires.
STATUS_BY_STATE = {
    "SUBSCRIPTION_STATE_ACTIVE": SubscriptionStatus.PAID,
    GRACE_PERIOD_STATE: SubscriptionStatus.PAID,
    "SUBSCRIPTION_STATE_CANCELED": SubscriptionStatus.PAID,
    "SUBSCRIPTION_STATE_PENDING": SubscriptionStatus.PENDING,
}


class GooglePlayVerifier:
    """:param notification_url: The Pub/Sub push endpoint, which is its tokens' audience."""

    def __init__(self, config: GooglePlayConfig, notification_url: str) -> None:
        self._config = config
        self._api = GooglePlayApi(config)
        self._push_token_verifier = IdentityTokenVerifier(
            config.keys_url, GOOGLE_ISSUERS, audiences=[notification_url]
        )

    def verify_receipt(self, receipt: str, now: datetime) -> Subscription:
        purchase = self._api.get_purchase(receipt, now)
        for line_item in purchase.get("lineItems", []):
            if line_item["productId"] == self._config.product_id:
                return _build_subscription(receipt, purchase, line_item, now)
        raise InvalidReceiptError(f"lineItems must include productId={self._config.product_id}")

    def verify_notification(
        self, payload: str, bearer_token: str | None, now: datetime
    ) -> Subscription | None:
        """A notification only names a purchase token; the state always comes from the API."""
        self._authenticate_push(bearer_token, now)
        notification = json.loads(b64decode(payload))
        event = notification.get("subscriptionNotification") or notification.get(
            "voidedPurchaseNotification"
        )
        if event is None:
            return None
        try:
            return self.verify_receipt(event["purchaseToken"], now)
        except InvalidReceiptError:
            # Pub/Sub redelivers after any error status, and this token never becomes valid.
            return None

    def acknowledge_purchase(self, subscription: Subscription, now: datetime) -> None:
        if subscription.needs_acknowledgement:
            self._api.acknowledge_purchase(subscription.product_id, subscription.purchase_id, now)

    def _authenticate_push(self, bearer_token: str | None, now: datetime) -> None:
        try:
            claims = self._push_token_verifier.verify_token(bearer_token or "", now)
        except jwt.PyJWKClientConnectionError as error:
            raise StoreUnavailableError("Google's signing keys could not be downloaded") from error
        except jwt.PyJWTError as error:
            raise UnauthorizedError(
                f"Pub/Sub token check failed with {type(error).__name__}"
            ) from error
        verified_email = claims.get("email") if claims.get("email_verified") else None
        if verified_email != self._config.notification_email:
            raise UnauthorizedError("The Pub/Sub token belongs to another service account")


def _build_subscription(
    purchase_token: str, purchase: dict[str, Any], line_item: dict[str, Any], now: datetime
) -> Subscription:
    status = STATUS_BY_STATE.get(purchase["subscriptionState"], SubscriptionStatus.INACTIVE)
    # During a grace period, expiryTime is the end of access and not a renewal date.
    is_in_grace_period = purchase["subscriptionState"] == GRACE_PERIOD_STATE
    is_renewal_enabled = line_item.get("autoRenewingPlan", {}).get("autoRenewEnabled", False)
    is_unacknowledged = purchase.get("acknowledgementState") == "ACKNOWLEDGEMENT_STATE_PENDING"
    # A resubscription made in the Play Store names its buyer only through the expired purchase.
    expired_purchase = purchase.get("outOfAppPurchaseContext", {})
    account_identifiers = purchase.get("externalAccountIdentifiers") or expired_purchase.get(
        "expiredExternalAccountIdentifiers", {}
    )
    return Subscription(
        store=Store.GOOGLE_PLAY,
        purchase_id=purchase_token,
        product_id=line_item["productId"],
        status=status,
        # A purchase has neither time until its first payment completes.
        purchased_at=_parse_time(purchase.get("startTime")) or now,
        expires_at=_parse_time(line_item.get("expiryTime")) or now,
        reported_at=now,
        renewal=Renewal(is_automatic=is_renewal_enabled and not is_in_grace_period),
        buyer_id=parse_buyer_id(account_identifiers.get("obfuscatedExternalAccountId")),
        replaced_purchase_id=(
            purchase.get("linkedPurchaseToken") or expired_purchase.get("expiredPurchaseToken")
        ),
        needs_acknowledgement=status is SubscriptionStatus.PAID and is_unacknowledged,
    )


def _parse_time(timestamp: str | None) -> datetime | None:
    return datetime.fromisoformat(timestamp) if timestamp else None
