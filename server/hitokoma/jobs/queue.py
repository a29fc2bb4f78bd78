"""A job queue in PostgreSQL. A job runs at least once, so handlers must be idempotent."""

from collections.abc import Callable, Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, insert, select, update

from hitokoma.extensions import db
from hitokoma.jobs.models import Job

LEASE_DURATION = timedelta(minutes=2)
FIRST_RETRY_DELAY_SECONDS = 5
MAX_RETRY_DELAY_SECONDS = 3600

# Receives the job and the current time, commits its own changes, and raises to be retried.
JobHandler = Callable[[Job, datetime], None]

# Skips the ORM's unit of work and the RETURNING clause, since no caller reads the job.
_INSERT_JOB = insert(Job).inline().execution_options(dml_strategy="raw")


def enqueue_job(kind: str, user_id: UUID, run_at: datetime, **payload: str) -> None:
    """Insert a job in the caller's transaction, so that it exists only if its cause does."""
    values = {"kind": kind, "user_id": user_id, "run_at": run_at, "payload": payload}
    db.session.execute(_INSERT_JOB, values)


def claim_job(now: datetime, excluded_user_ids: Collection[UUID] = ()) -> Job | None:
    """Lease the longest-waiting due job. It is due again if the lease ends before it does."""
    job = db.session.scalar(
        select(Job)
        .where(Job.run_at <= now, Job.user_id.not_in(excluded_user_ids))
        .order_by(Job.run_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if job is None:
        return None
    job.run_at = now + LEASE_DURATION
    job.attempt_count += 1
    db.session.commit()
    # Detached, the job stays readable after a rollback or the deletion of its user.
    db.session.expunge(job)
    return job


def complete_job(job: Job) -> None:
    db.session.execute(delete(Job).filter_by(id=job.id))
    db.session.commit()


def schedule_retry(job: Job, now: datetime) -> None:
    delay_seconds = min(
        FIRST_RETRY_DELAY_SECONDS * 2 ** (job.attempt_count - 1), MAX_RETRY_DELAY_SECONDS
    )
    db.session.execute(
        update(Job).filter_by(id=job.id).values(run_at=now + timedelta(seconds=delay_seconds))
    )
    db.session.commit()
