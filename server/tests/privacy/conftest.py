import pytest

from tests.support.journey import complete_journey


@pytest.fixture
def receipt_verifiers(store_verifiers):
    return store_verifiers


@pytest.fixture
def journey(browser, inbox, google_play, provider, run_jobs):
    return complete_journey(browser, inbox, google_play, provider, run_jobs)
