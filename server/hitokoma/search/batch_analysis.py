"""Analyzes entries that bypass the tagging job, so that the next search does not have to."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from hitokoma.accounts.models import User
from hitokoma.accounts.users import get_user, get_user_cipher
from hitokoma.entries.models import Entry
from hitokoma.extensions import db, release_connection
from hitokoma.jobs.models import Job
from hitokoma.jobs.queue import enqueue_job
from hitokoma.search.analyses import encrypt_analysis, store_analyses
from hitokoma.search.prompt_entries import build_prompt_entry
from hitokoma.text_analysis.entry_analysis import analyze_entry

ANALYZE_ENTRIES_JOB = "analyze_entries"


def schedule_analysis(user: User, entry_ids: Iterable[UUID], run_at: datetime) -> None:
    """Enqueue one job for entry_ids. The caller commits."""
    enqueue_job(ANALYZE_ENTRIES_JOB, user.id, run_at, entry_ids=" ".join(map(str, entry_ids)))


def analyze_entries(job: Job, _now: datetime) -> None:
    user = get_user(job.user_id)
    entry_ids = [UUID(text) for text in job.payload["entry_ids"].split()]
    entries = db.session.scalars(
        select(Entry).filter_by(user_id=user.id, deleted_at=None).where(Entry.id.in_(entry_ids))
    ).all()
    release_connection()
    cipher = get_user_cipher(user)
    tokens_by_entry_id = {}
    for entry in entries:
        prompt_entry = build_prompt_entry(entry, entry.read_text(cipher))
        analysis = analyze_entry(prompt_entry.note, prompt_entry.place_name)
        tokens_by_entry_id[entry.id] = encrypt_analysis(cipher, prompt_entry, analysis)
    store_analyses(user, tokens_by_entry_id)
