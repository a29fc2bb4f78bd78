import pytest


@pytest.fixture
def receipt_verifiers(store_verifiers):
    return store_verifiers
