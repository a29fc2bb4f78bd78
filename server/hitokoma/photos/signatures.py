"""Signatures that limit a photo URL to one user, photo, size and period."""

import hashlib
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from itsdangerous import Signer

from hitokoma.dependencies import get_config
from hitokoma.errors import NotFoundError
from hitokoma.photos.errors import PhotoUrlExpiredError
from hitokoma.photos.storage import PhotoSize

URL_LIFETIME = timedelta(minutes=5)


@dataclass(frozen=True)
class PhotoGrant:
    user_id: UUID
    photo_id: UUID
    size: PhotoSize
    expiry_timestamp: int

    def __str__(self) -> str:
        return f"{self.user_id} {self.photo_id} {self.size} {self.expiry_timestamp}"


def sign_grant(grant: PhotoGrant) -> str:
    return _create_signer().get_signature(str(grant)).decode()


def verify_grant(grant: PhotoGrant, signature: str, now: datetime) -> None:
    """Check that this server signed grant, and that grant is still valid.

    :raises NotFoundError: signature does not match, as for another user's URL.
    :raises PhotoUrlExpiredError: grant has expired.
    """
    if not _create_signer().verify_signature(str(grant), signature):
        raise NotFoundError(f"No photo with photo_id={grant.photo_id} and this signature")
    if now.timestamp() >= grant.expiry_timestamp:
        raise PhotoUrlExpiredError(f"The URL expired at expires={grant.expiry_timestamp}")


def _create_signer() -> Signer:
    return Signer(get_config().keys.signing_key, salt="photo-url", digest_method=hashlib.sha256)
