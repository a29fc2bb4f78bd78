from datetime import timedelta

import jwt
import pytest

from hitokoma.billing.app_store import AppStoreVerifier
from hitokoma.billing.errors import InvalidReceiptError
from hitokoma.billing.receipts import SubscriptionStatus
from tests.support.app_store import CERTIFICATE_EXPIRES_AT, AppStoreSigner
from tests.support.clock import NOW


@pytest.fixture
def verifier(app_store):
    return AppStoreVerifier(app_store.config)


def assert_rejected(verifier, receipt):
    with pytest.raises(InvalidReceiptError):
        verifier.verify_receipt(receipt, NOW)


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_production_and_sandbox_transactions_are_accepted(verifier, app_store, environment):
    subscription = verifier.verify_receipt(app_store.sign_transaction(environment=environment), NOW)

    assert subscription.status is SubscriptionStatus.PAID


@pytest.mark.parametrize(
    "fields",
    [
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
        {"bundleId": "example.other"},
        {"productId": "other_product"},
        {"signedDate": "yesterday"},
        {"signedDate": 10**30},
    ],
)
def test_transaction_with_a_wrong_field_is_rejected(verifier, app_store, fields):
    assert_rejected(verifier, app_store.sign_transaction(**fields))


def test_upgraded_transaction_is_inactive(verifier, app_store):
    subscription = verifier.verify_receipt(app_store.sign_transaction(isUpgraded=True), NOW)

    assert subscription.status is SubscriptionStatus.INACTIVE


@pytest.mark.parametrize("first_genuine_index", [0, 1, 2, 3])
def test_other_key_is_rejected_with_any_part_of_the_genuine_chain(
    verifier, app_store, first_genuine_index
):
    other_signer = AppStoreSigner()
    other_signer.chain[first_genuine_index:] = app_store.chain[first_genuine_index:]

    assert_rejected(verifier, other_signer.sign_transaction())


@pytest.mark.parametrize("markers", [{"leaf_marker": None}, {"intermediate_marker": None}])
def test_chain_without_an_app_store_marker_is_rejected(markers):
    signer = AppStoreSigner(**markers)

    assert_rejected(AppStoreVerifier(signer.config), signer.sign_transaction())


def test_chain_of_two_certificates_is_rejected():
    signer = AppStoreSigner()
    signer.chain.pop()

    assert_rejected(AppStoreVerifier(signer.config), signer.sign_transaction())


def test_transaction_signed_after_the_certificate_expired_is_rejected(verifier, app_store):
    signed_at = CERTIFICATE_EXPIRES_AT + timedelta(days=1)

    assert_rejected(verifier, app_store.sign_transaction(signed_at=signed_at))


def test_transaction_stays_valid_after_the_certificate_expires(verifier, app_store):
    receipt = app_store.sign_transaction(purchased_at=CERTIFICATE_EXPIRES_AT - timedelta(days=1))

    subscription = verifier.verify_receipt(receipt, CERTIFICATE_EXPIRES_AT + timedelta(days=1))

    assert subscription.status is SubscriptionStatus.PAID


def test_unsigned_transaction_is_rejected(verifier, app_store):
    token = jwt.decode_complete(app_store.sign_transaction(), options={"verify_signature": False})

    receipt = jwt.encode(token["payload"], None, "none", {"x5c": token["header"]["x5c"]})

    assert_rejected(verifier, receipt)


@pytest.mark.parametrize("chain", [None, 3, "abc", [1, 2, 3], ["YWJj"] * 3, {"a": 1}])
def test_malformed_chain_is_rejected(verifier, app_store, chain):
    receipt = jwt.encode({"signedDate": 0}, app_store.signing_key, headers={"x5c": chain})

    assert_rejected(verifier, receipt)


# A damaged serial number or name makes the certificate parser warn before the check fails.
@pytest.mark.filterwarnings("ignore::UserWarning")
@pytest.mark.parametrize("certificate_index", [0, 1])
def test_certificate_with_any_damaged_byte_is_rejected(certificate_index):
    signer = AppStoreSigner()
    verifier = AppStoreVerifier(signer.config)
    certificate = signer.chain[certificate_index]

    for byte_index in range(len(certificate)):
        signer.chain[certificate_index] = bytearray(certificate)
        signer.chain[certificate_index][byte_index] ^= 0x80
        assert_rejected(verifier, signer.sign_transaction())


def test_deeply_nested_payload_is_rejected(verifier, app_store):
    assert_rejected(verifier, jwt.PyJWS().encode(b"[" * 100_000, app_store.signing_key))


@pytest.mark.parametrize("fields", [{"appAppleId": 1}, {"bundleId": "example.other"}])
def test_notification_for_another_app_is_rejected(verifier, app_store, fields):
    payload = app_store.sign_notification("DID_RENEW", app_store.sign_transaction(), NOW, **fields)

    with pytest.raises(InvalidReceiptError):
        verifier.verify_notification(payload, None, NOW)


def test_transaction_inside_a_notification_is_verified_separately(verifier, app_store):
    payload = app_store.sign_notification("DID_RENEW", AppStoreSigner().sign_transaction(), NOW)

    with pytest.raises(InvalidReceiptError):
        verifier.verify_notification(payload, None, NOW)
