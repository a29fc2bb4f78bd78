"""Runs queued jobs and periodic tasks on background threads."""

import logging
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from threading import Event, Lock
from uuid import UUID

from apscheduler.schedulers.background import BackgroundScheduler
from flask import Flask
from sqlalchemy.exc import OperationalError

from hitokoma.accounts.users import AccountDeletedError
from hitokoma.dependencies import get_now
from hitokoma.extensions import db
from hitokoma.jobs.models import Job
from hitokoma.jobs.queue import JobHandler, claim_job, complete_job, schedule_retry
from hitokoma.logs import describe_exception

POLL_INTERVAL_SECONDS = 0.2
MAX_CONCURRENT_JOBS = 4

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PeriodicTask:
    """Maintenance that every worker runs at start-up and then once per interval."""

    run: Callable[[datetime], None]
    interval: timedelta


class Worker:
    def __init__(
        self,
        app: Flask,
        handlers: Mapping[str, JobHandler],
        periodic_tasks: Sequence[PeriodicTask] = (),
    ) -> None:
        self._app = app
        self._handlers = handlers
        self._periodic_tasks = periodic_tasks
        self._stop_event = Event()
        # A user's jobs run one at a time. Concurrent ones would occupy every thread, and would
        # delay the user's requests by competing for the user's lock.
        self._busy_user_ids: set[UUID] = set()
        self._claim_lock = Lock()
        self._scheduler = BackgroundScheduler(
            timezone=UTC, job_defaults={"misfire_grace_time": None}
        )

    def start(self) -> None:
        # APScheduler logs every poll, and warns about each one that finds all threads busy.
        logging.getLogger("apscheduler").setLevel(logging.ERROR)
        self._scheduler.add_job(
            self._poll_queue,
            "interval",
            seconds=POLL_INTERVAL_SECONDS,
            max_instances=MAX_CONCURRENT_JOBS,
        )
        for task in self._periodic_tasks:
            self._scheduler.add_job(
                self._run_periodic_task,
                "interval",
                args=[task],
                seconds=task.interval.total_seconds(),
                next_run_time=datetime.now(UTC),
            )
        self._scheduler.start()

    def stop(self) -> None:
        """Claim no further job, and wait for the running ones."""
        self._stop_event.set()
        self._scheduler.shutdown()

    def run_due_jobs(self) -> None:
        """Run jobs on the calling thread until none is due."""
        while not self._stop_event.is_set():
            with self._app.app_context():
                with self._claim_lock:
                    job = claim_job(get_now(), list(self._busy_user_ids))
                    if job is None:
                        return
                    self._busy_user_ids.add(job.user_id)
                try:
                    self._run_job(job)
                finally:
                    self._busy_user_ids.remove(job.user_id)

    def _poll_queue(self) -> None:
        try:
            self.run_due_jobs()
        except OperationalError as error:
            logger.warning("The job queue is unreachable: %s", error.orig)

    def _run_job(self, job: Job) -> None:
        try:
            self._handlers[job.kind](job, get_now())
        except AccountDeletedError:
            db.session.rollback()
        except Exception as error:
            _log_failure(job, error)
            db.session.rollback()
            schedule_retry(job, get_now())
            return
        complete_job(job)

    def _run_periodic_task(self, task: PeriodicTask) -> None:
        with self._app.app_context():
            task.run(get_now())


def _log_failure(job: Job, error: Exception) -> None:
    logger.error(
        "Job id=%d kind=%s attempt=%d raised %s",
        job.id,
        job.kind,
        job.attempt_count,
        describe_exception(error),
    )
