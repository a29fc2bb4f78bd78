from collections import Counter
from datetime import datetime, timedelta

import pytest

from hitokoma.ai.provider import AiProviderError
from hitokoma.search.quota import delete_old_usages, reserve_search
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_entry, create_signed_in_client, update_row
from tests.support.search_requests import ask_question, get_searches_left


@pytest.fixture(autouse=True)
def entry(user):
    return create_entry(user)


def use_searches(client, search_count):
    return [ask_question(client).status_code for _ in range(search_count)]


def test_sixth_search_is_refused_without_a_model_call(signed_in_client, provider):
    use_searches(signed_in_client, 5)

    response = ask_question(signed_in_client)

    assert response.status_code == 429
    assert response.json["error"]["code"] == "daily_search_limit_reached"
    assert len(provider.answer_prompts) == 5


@pytest.mark.parametrize(
    ("time", "expected_count"), [("2026-09-26T23:59:59+09:00", 4), ("2026-09-27T00:00:00+09:00", 5)]
)
def test_count_resets_at_midnight_jst(signed_in_client, clock, time, expected_count):
    ask_question(signed_in_client)

    clock.now = datetime.fromisoformat(time)

    assert get_searches_left(signed_in_client) == expected_count


def test_failed_search_is_a_502_that_is_not_counted(signed_in_client, provider):
    provider.error = AiProviderError("The model server returned status=503")

    response = ask_question(signed_in_client)

    assert response.status_code == 502
    assert get_searches_left(signed_in_client) == 5


def test_reservation_of_a_killed_process_expires(user, signed_in_client, clock):
    reserve_search(user, clock.now, is_retry=False)

    clock.advance_time(seconds=31)

    assert get_searches_left(signed_in_client) == 5


def test_deleting_history_does_not_restore_a_search(signed_in_client):
    query_id = ask_question(signed_in_client).json["id"]

    signed_in_client.delete(f"/search/history/{query_id}")

    assert get_searches_left(signed_in_client) == 4


def test_cleanup_keeps_the_current_day(signed_in_client, clock):
    ask_question(signed_in_client)

    delete_old_usages(clock.now + timedelta(hours=11))

    assert get_searches_left(signed_in_client) == 4


def test_twenty_concurrent_searches_with_one_left_give_one_answer(user, signed_in_client):
    use_searches(signed_in_client, 4)

    responses = run_concurrently(ask_question, [create_signed_in_client(user) for _ in range(20)])

    assert Counter(response.status_code for response in responses) == {200: 1, 429: 19}


def test_paid_plan_is_limited_to_thirty_searches_a_minute(user, signed_in_client, clock):
    update_row(user, pro_expires_at=clock.now + timedelta(days=1))

    statuses = use_searches(signed_in_client, 30)

    assert set(statuses) == {200}
    assert ask_question(signed_in_client).json["error"]["code"] == "rate_limited"
