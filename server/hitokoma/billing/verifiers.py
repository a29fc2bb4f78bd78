from hitokoma.billing.app_store import AppStoreVerifier
from hitokoma.billing.google_play import GooglePlayVerifier
from hitokoma.billing.receipts import ReceiptVerifier, ReceiptVerifiers, Store
from hitokoma.config import Config

GOOGLE_PLAY_NOTIFICATION_PATH = "/billing/notifications/google-play"


def create_receipt_verifiers(config: Config) -> ReceiptVerifiers:
    """Return a verifier for each store that config describes."""
    verifiers: dict[Store, ReceiptVerifier] = {}
    if config.app_store is not None:
        verifiers[Store.APP_STORE] = AppStoreVerifier(config.app_store)
    if config.google_play is not None:
        notification_url = f"{config.public_url}{GOOGLE_PLAY_NOTIFICATION_PATH}"
        verifiers[Store.GOOGLE_PLAY] = GooglePlayVerifier(config.google_play, notification_url)
    return verifiers
