import errno
from datetime import timedelta
from http import HTTPStatus
from pathlib import Path
from unittest.mock import patch

import pytest

from hitokoma.accounts.deletion_markers import delete_expired_markers, has_deletion_marker
from hitokoma.clock import read_system_clock
from tests.support.backups import create_database_backup, restore_database_backup
from tests.support.entry_requests import fetch_entry, save_new_entry


@pytest.fixture
def owner_client(browser):
    return browser.sign_in_by_email()


def test_session_revoked_after_the_backup_stays_revoked(owner_client):
    backup = create_database_backup()
    owner_client.delete("/session")

    restore_database_backup(backup)

    assert owner_client.get("/account").status_code == HTTPStatus.UNAUTHORIZED


def test_account_deleted_after_the_backup_stays_deleted(owner_client, browser, run_jobs):
    backup = create_database_backup()
    owner_client.delete("/account")
    run_jobs()

    restore_database_backup(backup)

    assert browser.sign_in_by_email().user_id != owner_client.user_id


def test_deleted_account_stays_deleted_if_its_purge_job_never_ran(owner_client, browser):
    backup = create_database_backup()
    owner_client.delete("/account")

    restore_database_backup(backup)

    assert browser.sign_in_by_email().user_id != owner_client.user_id


def test_purge_job_writes_the_marker_that_the_request_could_not(signed_in_client, user, run_jobs):
    user_id = user.id
    with patch.object(Path, "touch", side_effect=OSError(errno.ENOSPC, "No space left")):
        assert signed_in_client.delete("/account").status_code == HTTPStatus.NO_CONTENT

    run_jobs()

    assert has_deletion_marker(user_id)


def test_owner_signs_in_to_the_restored_diary(owner_client, browser):
    body = save_new_entry(owner_client, note="雨の鎌倉")

    restore_database_backup(create_database_backup())

    assert fetch_entry(browser.sign_in_by_email(), body)["note"] == "雨の鎌倉"


def test_cursor_from_before_the_restore_is_reset(owner_client, browser):
    cursor = owner_client.get("/entries").json["cursor"]

    restore_database_backup(create_database_backup())

    assert browser.sign_in_by_email().get(f"/entries?cursor={cursor}").json["isReset"] is True


@pytest.mark.parametrize(("day_count", "is_expected"), [(29, True), (31, False)])
def test_marker_lasts_as_long_as_a_backup(signed_in_client, user, run_jobs, day_count, is_expected):
    user_id = user.id
    signed_in_client.delete("/account")
    run_jobs()

    delete_expired_markers(read_system_clock() + timedelta(days=day_count))

    assert has_deletion_marker(user_id) is is_expected
