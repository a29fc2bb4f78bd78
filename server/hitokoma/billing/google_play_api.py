"""Client of the Google Play Developer API, authenticated as a service account."""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from http import HTTPStatus
from typing import Any
from urllib.parse import quote

import httpx
import jwt

from hitokoma.billing.errors import InvalidReceiptError, StoreUnavailableError
from hitokoma.config import GooglePlayConfig

API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
ASSERTION_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(minutes=5)
ACCESS_TOKEN_EXPIRY_MARGIN = timedelta(minutes=1)
REQUEST_TIMEOUT_SECONDS = 10
MAX_PURCHASE_TOKEN_LENGTH = 4096
UNKNOWN_TOKEN_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)


class GooglePlayApi:
    def __init__(self, config: GooglePlayConfig) -> None:
        application_url = (
            f"{config.base_url}/androidpublisher/v3/applications/{config.package_name}"
        )
        self._http_client = httpx.Client(
            base_url=f"{application_url}/purchases", timeout=REQUEST_TIMEOUT_SECONDS
        )
        self._service_account: dict[str, str] = json.loads(config.service_account_json)
        self._signing_key = jwt.Key.load(self._service_account["private_key"], "RS256")
        self._access_token = ""
        self._access_token_expires_at: datetime | None = None

    def get_purchase(self, purchase_token: str, now: datetime) -> dict[str, Any]:
        """Return the SubscriptionPurchaseV2 resource of purchase_token.

        :raises InvalidReceiptError: Google Play does not know purchase_token.
        """
        if len(purchase_token) > MAX_PURCHASE_TOKEN_LENGTH:
            raise InvalidReceiptError(
                f"A purchase token has at most {MAX_PURCHASE_TOKEN_LENGTH} characters"
            )
        path = f"/subscriptionsv2/tokens/{quote(purchase_token, safe='')}"
        with _translate_errors():
            response = self._http_client.get(path, headers=self._get_headers(now))
            if response.status_code in UNKNOWN_TOKEN_STATUSES:
                raise InvalidReceiptError(
                    f"Google Play rejected the purchase token with status={response.status_code}"
                )
            purchase: dict[str, Any] = response.raise_for_status().json()
        return purchase

    def acknowledge_purchase(self, product_id: str, purchase_token: str, now: datetime) -> None:
        path = f"/subscriptions/{product_id}/tokens/{quote(purchase_token, safe='')}:acknowledge"
        with _translate_errors():
            self._http_client.post(path, json={}, headers=self._get_headers(now)).raise_for_status()

    def _get_headers(self, now: datetime) -> dict[str, str]:
        if self._access_token_expires_at is None or self._access_token_expires_at <= now:
            self._refresh_access_token(now)
        return {"Authorization": f"Bearer {self._access_token}"}

    def _refresh_access_token(self, now: datetime) -> None:
        account = self._service_account
        claims = {
            "iss": account["client_email"],
            "aud": account["token_uri"],
            "scope": API_SCOPE,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        assertion = jwt.encode(
            claims, self._signing_key, headers={"kid": account["private_key_id"]}
        )
        fields = {"grant_type": ASSERTION_GRANT_TYPE, "assertion": assertion}
        grant = self._http_client.post(account["token_uri"], data=fields).raise_for_status().json()
        self._access_token = grant["access_token"]
        self._access_token_expires_at = (
            now + timedelta(seconds=grant["expires_in"]) - ACCESS_TOKEN_EXPIRY_MARGIN
        )


@contextmanager
def _translate_errors() -> Iterator[None]:
    # The text of an httpx error holds the URL, and therefore the purchase token.
    try:
        yield
    except httpx.HTTPStatusError as error:
        raise StoreUnavailableError(
            f"Google Play responded with status={error.response.status_code}"
        ) from None
    except (httpx.HTTPError, json.JSONDecodeError) as error:
        raise StoreUnavailableError(
            f"Request to Google Play failed with {type(error).__name__}"
        ) from None
