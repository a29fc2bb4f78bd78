from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from hitokoma.accounts.models import UserId
from hitokoma.extensions import Model


class Entitlement(Model):
    """The latest known state of one store subscription. See `receipts.Subscription`."""

    __tablename__ = "entitlements"

    # Keyed hash of the App Store's originalTransactionId or Google Play's purchase token.
    purchase_hash: Mapped[bytes] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    product_id: Mapped[str]
    is_active: Mapped[bool]
    purchased_at: Mapped[datetime]
    reported_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    # Not every report describes the renewal, so the columns below are ordered by their own time.
    renewal_reported_at: Mapped[datetime | None]
    auto_renews: Mapped[bool] = mapped_column(default=False)
    grace_expires_at: Mapped[datetime | None]


class Refund(Model):
    """A refunded billing period.

    It has no owner, so it survives account deletion and stops a receipt that was signed before
    the refund from being redeemed in a new account.
    """

    __tablename__ = "refunds"

    purchase_hash: Mapped[bytes] = mapped_column(primary_key=True)
    purchased_at: Mapped[datetime] = mapped_column(primary_key=True)
    reported_at: Mapped[datetime] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]
