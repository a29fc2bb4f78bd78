from datetime import timedelta

import pytest

from tests.support.entry_requests import delete_entry
from tests.support.factories import create_entry, update_row
from tests.support.search_requests import ask_question, get_searches_left, list_history

QUESTION_WITH_EMPTY_RANGE = "先月かき氷を食べた?"


@pytest.fixture(autouse=True)
def entry(user):
    return create_entry(user)


def retry_search(client, query_id):
    return client.post(f"/search/history/{query_id}/retry", json={})


def test_history_holds_the_answer_as_it_was_given(signed_in_client):
    answer = ask_question(signed_in_client, "今月かき氷を食べた?").json

    assert list_history(signed_in_client) == [answer]


def test_oldest_question_is_on_the_last_page(user, signed_in_client, clock):
    update_row(user, pro_expires_at=clock.now + timedelta(days=1))
    for number in range(51):
        ask_question(signed_in_client, f"質問{number}")
        clock.advance_time(minutes=1)

    offset = signed_in_client.get("/search/history").json["nextOffset"]
    last_page = signed_in_client.get(f"/search/history?offset={offset}").json

    assert [query["question"] for query in last_page["queries"]] == ["質問0"]
    assert last_page["nextOffset"] is None


def test_deleted_question_leaves_the_history(signed_in_client):
    query_id = ask_question(signed_in_client).json["id"]

    signed_in_client.delete(f"/search/history/{query_id}")

    assert list_history(signed_in_client) == []


def test_deleting_an_entry_removes_answers_that_cite_it(signed_in_client, entry):
    ask_question(signed_in_client)

    delete_entry(signed_in_client, {"id": entry.id}, updated_at=2)

    assert list_history(signed_in_client) == []


def test_retry_searches_all_dates(signed_in_client, entry):
    query_id = ask_question(signed_in_client, QUESTION_WITH_EMPTY_RANGE).json["id"]

    answer = retry_search(signed_in_client, query_id).json

    assert (answer["citedEntryIds"], answer["dateRange"]) == ([str(entry.id)], None)


def test_retry_costs_no_search(signed_in_client):
    query_id = ask_question(signed_in_client, QUESTION_WITH_EMPTY_RANGE).json["id"]

    retry_search(signed_in_client, query_id)

    assert get_searches_left(signed_in_client) == 4


def test_retry_works_with_no_search_left(signed_in_client):
    responses = [ask_question(signed_in_client, QUESTION_WITH_EMPTY_RANGE) for _ in range(5)]

    assert retry_search(signed_in_client, responses[-1].json["id"]).status_code == 200


def test_second_retry_is_refused(signed_in_client):
    query_id = ask_question(signed_in_client, "先月スキーに行った?").json["id"]
    retry_search(signed_in_client, query_id)

    assert retry_search(signed_in_client, query_id).json["error"]["code"] == "retry_unavailable"
