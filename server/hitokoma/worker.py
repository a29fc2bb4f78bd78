"""Registers the job handlers and periodic tasks of every feature."""

from datetime import timedelta

from flask import Flask

from hitokoma.accounts.sessions import delete_expired_sessions
from hitokoma.jobs.queue import JobHandler
from hitokoma.jobs.worker import PeriodicTask, Worker

JOB_HANDLERS: dict[str, JobHandler] = {}

PERIODIC_TASKS = [
    PeriodicTask(delete_expired_sessions, timedelta(days=1)),
]


def create_worker(app: Flask) -> Worker:
    return Worker(app, JOB_HANDLERS, PERIODIC_TASKS)
