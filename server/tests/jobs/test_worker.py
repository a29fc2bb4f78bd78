from datetime import timedelta
from unittest.mock import Mock

import pytest

from hitokoma.accounts.users import get_user
from hitokoma.extensions import db
from hitokoma.jobs.models import Job
from hitokoma.jobs.queue import LEASE_DURATION, claim_job, enqueue_job
from hitokoma.jobs.worker import PeriodicTask, Worker
from tests.support.clock import NOW
from tests.support.concurrency import run_concurrently, wait_until
from tests.support.database import suspend_database
from tests.support.factories import create_user, update_row
from tests.support.inspection import count_rows


@pytest.fixture
def handler():
    return Mock()


@pytest.fixture
def worker(app, handler):
    return Worker(app, {"example": handler})


@pytest.fixture
def running_worker(worker):
    worker.start()
    yield worker
    worker.stop()


def create_job(user, run_at=NOW, **payload):
    enqueue_job("example", user.id, run_at, **payload)
    db.session.commit()


def test_successful_job_receives_its_payload_and_is_deleted(worker, handler, user):
    create_job(user, entry_id="42")

    worker.run_due_jobs()

    assert handler.call_args.args[0].payload == {"entry_id": "42"}
    assert count_rows(Job) == 0


def test_job_does_not_run_before_its_time(worker, handler, user):
    create_job(user, run_at=NOW + timedelta(seconds=1))

    worker.run_due_jobs()

    handler.assert_not_called()


def test_failed_job_is_retried_with_growing_delays(worker, handler, user, clock):
    handler.side_effect = RuntimeError
    create_job(user)

    for _ in range(8):
        worker.run_due_jobs()
        clock.advance_time(seconds=5)

    assert [(call.args[1] - NOW).seconds for call in handler.call_args_list] == [0, 5, 15, 35]


def test_failed_job_leaves_no_changes(worker, handler, user):
    def change_user_and_fail(job, now):
        get_user(job.user_id).photo_count = 7
        raise RuntimeError

    handler.side_effect = change_user_and_fail
    create_job(user)

    worker.run_due_jobs()

    db.session.refresh(user)
    assert user.photo_count == 0


def test_failure_is_logged_without_the_exception_message(worker, handler, user, caplog):
    handler.side_effect = ValueError("海でかき氷")
    create_job(user)

    worker.run_due_jobs()

    assert "ValueError" in caplog.text
    assert "海でかき氷" not in caplog.text


def test_job_of_a_deleted_account_is_dropped(worker, handler, user):
    handler.side_effect = lambda job, now: get_user(job.user_id)
    create_job(user)
    update_row(user, wrapped_data_key=None)

    worker.run_due_jobs()

    assert count_rows(Job) == 0


def test_job_of_a_killed_worker_runs_again_when_its_lease_ends(worker, handler, user, clock):
    create_job(user)
    claim_job(NOW)

    worker.run_due_jobs()
    clock.now += LEASE_DURATION
    worker.run_due_jobs()

    assert [call.args[1] for call in handler.call_args_list] == [NOW + LEASE_DURATION]


def test_concurrent_workers_run_each_job_once(app, handler, user):
    for index in range(20):
        create_job(user, index=str(index))

    run_concurrently(lambda _: Worker(app, {"example": handler}).run_due_jobs(), range(4))

    indexes = [int(call.args[0].payload["index"]) for call in handler.call_args_list]
    assert sorted(indexes) == list(range(20))


def test_running_job_delays_only_the_same_users_jobs(worker, handler, user):
    for index, owner in enumerate([user, user, create_user()]):
        create_job(owner, NOW - timedelta(minutes=3 - index), index=str(index))
    finished_indexes = []

    def poll_during_first_job(job, _now):
        if job.payload["index"] == "0":
            worker.run_due_jobs()
        finished_indexes.append(job.payload["index"])

    handler.side_effect = poll_during_first_job

    worker.run_due_jobs()

    assert finished_indexes == ["2", "0", "1"]


@pytest.mark.usefixtures("running_worker")
def test_running_worker_resumes_after_a_database_outage(handler, user, caplog):
    with suspend_database():
        wait_until(lambda: "The job queue is unreachable" in caplog.text)

    create_job(user)

    assert wait_until(lambda: handler.call_count) == 1


def test_periodic_task_runs_at_start_up(app):
    run_task = Mock()
    worker = Worker(app, {}, [PeriodicTask(run_task, timedelta(days=1))])

    worker.start()
    wait_until(lambda: run_task.called)
    worker.stop()

    run_task.assert_called_once_with(NOW)
