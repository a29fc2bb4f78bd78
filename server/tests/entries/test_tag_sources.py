from uuid import UUID

import pytest

from hitokoma.entries.models import EntryText
from hitokoma.entries.tagging import apply_ai_tags, end_pending_tagging
from hitokoma.extensions import db
from hitokoma.jobs.models import Job
from tests.support.clock import NOW
from tests.support.entry_requests import (
    delete_entry,
    edit_entry_body,
    fetch_entry,
    put_entry,
    save_new_entry,
)
from tests.support.inspection import count_rows, get_error


@pytest.fixture
def finish_tagging(user, signed_in_client):
    """Return a function that applies the AI's tags for a body's text and returns the entry."""

    def apply_tags(body, tags):
        apply_ai_tags(user, UUID(body["id"]), EntryText(body["note"], body["placeName"]), tags, NOW)
        db.session.commit()
        return fetch_entry(signed_in_client, body)

    return apply_tags


def test_ai_tags_replace_earlier_ai_tags(signed_in_client, finish_tagging):
    body = save_new_entry(signed_in_client)
    finish_tagging(body, ["海"])

    entry = finish_tagging(body, ["スイーツ"])

    assert (entry["tags"], entry["tagSource"]) == (["スイーツ"], "ai")


def test_ai_tags_are_appended_once_to_tags_typed_before_tagging(signed_in_client, finish_tagging):
    body = save_new_entry(signed_in_client, tags=["夏休み", "海"])
    finish_tagging(body, ["海", "スイーツ"])

    entry = finish_tagging(body, ["旅行"])

    assert (entry["tags"], entry["tagSource"]) == (["夏休み", "海", "スイーツ"], "mixed")


def test_appended_ai_tags_stop_at_eight(signed_in_client, finish_tagging):
    body = save_new_entry(signed_in_client, tags=list("あいうえおかき"))

    assert finish_tagging(body, ["海", "旅行"])["tags"] == list("あいうえおかき海")


@pytest.mark.parametrize("edited_tags", [["夏休み"], []])
def test_edited_ai_tags_are_never_overwritten(signed_in_client, finish_tagging, edited_tags):
    body = save_new_entry(signed_in_client)
    finish_tagging(body, ["海"])
    put_entry(signed_in_client, edit_entry_body(body, 2, tags=edited_tags))

    assert finish_tagging(body, ["旅行"])["tags"] == edited_tags


def test_repeated_save_keeps_the_appended_ai_tags(signed_in_client, finish_tagging):
    body = save_new_entry(signed_in_client, tags=["夏休み"])
    finish_tagging(body, ["海"])

    assert put_entry(signed_in_client, body).json["tags"] == ["夏休み", "海"]


def test_tags_for_an_outdated_note_are_discarded(signed_in_client, finish_tagging):
    body = save_new_entry(signed_in_client)
    put_entry(signed_in_client, edit_entry_body(body, 2, note="山でおにぎり"))

    entry = finish_tagging(body, ["海"])

    assert (entry["tags"], entry["isTaggingPending"]) == ([], True)


def test_offline_edit_persists_after_tagging_completed(signed_in_client, finish_tagging):
    body = save_new_entry(signed_in_client, note="ランチ")
    offline_edit = edit_entry_body(body, 2, note="ランチは蕎麦")
    finish_tagging(body, ["ランチ"])

    assert put_entry(signed_in_client, offline_edit).json["note"] == "ランチは蕎麦"


def test_tagging_assigns_a_new_revision_and_no_stamp(signed_in_client, finish_tagging):
    body = save_new_entry(signed_in_client)

    entry = finish_tagging(body, ["海"])

    assert (entry["revision"], entry["stamps"]) == (2, body["stamps"])


def test_failed_attempt_ends_the_pending_state(signed_in_client, user):
    body = save_new_entry(signed_in_client)

    end_pending_tagging(user, UUID(body["id"]), NOW)

    assert fetch_entry(signed_in_client, body)["isTaggingPending"] is False


@pytest.mark.parametrize(
    ("edit", "expected_job_count"),
    [({"note": "山"}, 2), ({"placeName": "江の島"}, 2), ({"isFavorite": True}, 1)],
)
def test_only_a_text_edit_enqueues_tagging_again(signed_in_client, edit, expected_job_count):
    body = save_new_entry(signed_in_client)

    put_entry(signed_in_client, edit_entry_body(body, 2, **edit))

    assert count_rows(Job) == expected_job_count


def test_repeated_tagging_request_enqueues_one_job(signed_in_client, finish_tagging):
    body = save_new_entry(signed_in_client)
    finish_tagging(body, ["海"])
    job_count = count_rows(Job)

    statuses = {signed_in_client.post(f"/entries/{body['id']}/tag").status_code for _ in range(3)}

    assert statuses == {202}
    assert count_rows(Job) == job_count + 1


def test_tagging_a_deleted_entry_is_refused(signed_in_client):
    body = save_new_entry(signed_in_client)
    delete_entry(signed_in_client, body, updated_at=2)

    assert get_error(signed_in_client.post(f"/entries/{body['id']}/tag")) == (404, "not_found")
