"""Registers the job handlers and periodic tasks of every feature."""

from datetime import timedelta

from flask import Flask

from hitokoma.accounts.authorization import delete_expired_authorization_codes
from hitokoma.accounts.deletion import PURGE_ACCOUNT_JOB, purge_account
from hitokoma.accounts.deletion_markers import delete_expired_markers
from hitokoma.accounts.email_codes import delete_expired_email_codes
from hitokoma.accounts.sessions import delete_expired_sessions
from hitokoma.billing.entitlements import delete_expired_refunds
from hitokoma.entries.purging import PURGE_ENTRY_JOB, purge_entry
from hitokoma.entries.tagging import TAG_ENTRY_JOB
from hitokoma.jobs.queue import JobHandler
from hitokoma.jobs.worker import PeriodicTask, Worker
from hitokoma.photos.orphans import delete_orphaned_objects
from hitokoma.search.batch_analysis import ANALYZE_ENTRIES_JOB, analyze_entries
from hitokoma.search.quota import delete_old_usages
from hitokoma.tagging.service import tag_entry

JOB_HANDLERS: dict[str, JobHandler] = {
    TAG_ENTRY_JOB: tag_entry,
    ANALYZE_ENTRIES_JOB: analyze_entries,
    PURGE_ENTRY_JOB: purge_entry,
    PURGE_ACCOUNT_JOB: purge_account,
}

PERIODIC_TASKS = [
    PeriodicTask(delete_orphaned_objects, timedelta(hours=12)),
    PeriodicTask(delete_expired_authorization_codes, timedelta(hours=1)),
    PeriodicTask(delete_expired_email_codes, timedelta(hours=1)),
    PeriodicTask(delete_expired_markers, timedelta(hours=1)),
    PeriodicTask(delete_expired_refunds, timedelta(hours=1)),
    PeriodicTask(delete_old_usages, timedelta(hours=1)),
    PeriodicTask(delete_expired_sessions, timedelta(days=1)),
]


def create_worker(app: Flask) -> Worker:
    return Worker(app, JOB_HANDLERS, PERIODIC_TASKS)
