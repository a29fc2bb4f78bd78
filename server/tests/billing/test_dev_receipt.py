import pytest

from dev.receipt_verifier import create_dev_receipt_verifiers
from hitokoma.billing.receipts import Store
from hitokoma.billing.verifiers import create_receipt_verifiers
from tests.support.factories import create_user

use_dev_verifiers = pytest.mark.parametrize("receipt_verifiers", [create_dev_receipt_verifiers()])


def submit_dev_receipt(client, buyer, store=Store.APP_STORE):
    return client.post(
        "/billing/receipts", json={"store": store, "receipt": f"dev-receipt:{buyer.id}"}
    )


@pytest.mark.parametrize("store", Store)
def test_production_verifiers_reject_the_dev_receipt(signed_in_client, user, store):
    response = submit_dev_receipt(signed_in_client, user, store)

    assert response.json["error"]["code"] == "invalid_receipt"
    assert user.pro_expires_at is None


def test_production_has_no_verifier_for_an_unconfigured_store(config):
    assert create_receipt_verifiers(config) == {}


@pytest.mark.parametrize("receipt_verifiers", [{}])
def test_unconfigured_store_rejects_the_dev_receipt(signed_in_client, user):
    assert submit_dev_receipt(signed_in_client, user).json["error"]["code"] == "invalid_receipt"


@use_dev_verifiers
@pytest.mark.parametrize("store", Store)
def test_dev_verifier_accepts_the_users_dev_receipt(signed_in_client, user, store):
    assert submit_dev_receipt(signed_in_client, user, store).json["plan"] == "pro"


@use_dev_verifiers
def test_dev_receipt_of_another_user_is_refused(signed_in_client):
    response = submit_dev_receipt(signed_in_client, create_user())

    assert response.json["error"]["code"] == "receipt_belongs_to_another_account"
