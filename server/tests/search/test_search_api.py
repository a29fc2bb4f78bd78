from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from hitokoma.ai.prompts import AnswerResult
from tests.support.entry_requests import delete_entry, edit_entry_body, put_entry, save_new_entry
from tests.support.factories import create_entry, create_user
from tests.support.fake_provider import cite_all_entries
from tests.support.search_requests import ask_question

NO_MATCH_ANSWER = "該当する記録が見つかりませんでした"


def test_finds_an_entry_before_its_job_has_run(user, signed_in_client):
    entry = create_entry(user)

    assert ask_question(signed_in_client).json["citedEntryIds"] == [str(entry.id)]


def test_finds_an_entry_from_its_stored_analysis(user, signed_in_client, run_jobs, monkeypatch):
    entry = create_entry(user)
    run_jobs()
    monkeypatch.delattr("hitokoma.search.analyses.analyze_entry")

    assert ask_question(signed_in_client).json["citedEntryIds"] == [str(entry.id)]


def test_edited_text_replaces_the_cached_and_stored_analysis(signed_in_client, run_jobs):
    body = save_new_entry(signed_in_client)
    run_jobs()
    ask_question(signed_in_client)

    put_entry(signed_in_client, edit_entry_body(body, updated_at=2, note="山で読書"))

    assert ask_question(signed_in_client).json["answer"] == NO_MATCH_ANSWER


def test_stale_copy_of_a_deleted_entry_is_not_searched(signed_in_client):
    body = save_new_entry(signed_in_client)
    assert ask_question(signed_in_client).json["citedEntryIds"] == [body["id"]]
    delete_entry(signed_in_client, body, updated_at=2)

    put_entry(signed_in_client, body)

    assert ask_question(signed_in_client).json["answer"] == NO_MATCH_ANSWER


def test_entry_deleted_during_the_model_call_is_not_cited(user, signed_in_client, provider):
    entry_id = create_entry(user).id

    def delete_then_answer(prompt):
        delete_entry(signed_in_client, {"id": entry_id}, updated_at=2)
        return cite_all_entries(prompt)

    provider.build_answer = delete_then_answer

    assert ask_question(signed_in_client).json["citedEntryIds"] == []


def test_other_users_entries_are_not_searched(signed_in_client):
    create_entry(create_user())

    assert ask_question(signed_in_client).json["answer"] == NO_MATCH_ANSWER


def test_invented_and_repeated_citations_are_dropped(user, signed_in_client, provider):
    entry_id = create_entry(user).id
    provider.build_answer = lambda _: AnswerResult("海です。", (uuid4(), entry_id, entry_id))

    assert ask_question(signed_in_client).json["citedEntryIds"] == [str(entry_id)]


def test_answer_without_citations_becomes_a_no_match(user, signed_in_client, provider):
    create_entry(user)
    provider.build_answer = lambda _: AnswerResult("たぶん8月です。", ())

    assert ask_question(signed_in_client).json["answer"] == NO_MATCH_ANSWER


def test_provider_receives_at_most_forty_entries(user, signed_in_client, provider, clock):
    for day_count in range(45):
        create_entry(user, occurred_at=clock.now - timedelta(days=day_count))

    ask_question(signed_in_client)

    assert len(provider.answer_prompts[0].entries) == 40


def test_provider_receives_the_entrys_own_local_time(user, signed_in_client, provider):
    create_entry(user, occurred_at=datetime.fromisoformat("2026-02-28T22:30:00Z"))

    ask_question(signed_in_client)

    [entry] = provider.answer_prompts[0].entries
    assert entry.occurred_at.isoformat() == "2026-03-01T07:30:00+09:00"


@pytest.mark.parametrize(
    ("time_zone", "expected_date"),
    [("Pacific/Honolulu", "2026-09-24"), (None, "2026-09-25"), ("GMT+09:00", "2026-09-25")],
)
def test_yesterday_follows_the_device_time_zone(signed_in_client, time_zone, expected_date):
    response = ask_question(signed_in_client, "昨日は何をした?", timeZone=time_zone)

    assert response.json["dateRange"] == {"startDate": expected_date, "endDate": expected_date}


@pytest.mark.parametrize("question", ["", "　", "あ" * 201, "海\0"])
def test_invalid_question_is_refused_by_name(signed_in_client, question):
    response = ask_question(signed_in_client, question)

    assert response.status_code == 422
    assert "question" in response.json["error"]["message"]
