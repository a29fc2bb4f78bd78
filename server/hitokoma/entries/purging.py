"""Erases the text and photos that a deletion or an edit removed."""

from datetime import datetime, timedelta
from uuid import UUID

from hitokoma.accounts.users import get_user, get_user_cipher, lock_user
from hitokoma.entries.merging import DELETION_STAMP, EntryCopy
from hitokoma.entries.models import Entry, TagSource
from hitokoma.extensions import db
from hitokoma.jobs.models import Job
from hitokoma.jobs.queue import enqueue_job
from hitokoma.photos.lifecycle import mark_deleted_photos_purged
from hitokoma.photos.storage import delete_photo_objects

PURGE_ENTRY_JOB = "purge_entry"
# Until then, a later edit from a phone that was offline restores the entry with its photos.
# The rest of the promised 24 hours is left for retries.
PURGE_DELAY = timedelta(hours=12)


def schedule_purge(entry: Entry, now: datetime) -> None:
    """Enqueue the purge job. The caller commits."""
    enqueue_job(PURGE_ENTRY_JOB, entry.user_id, now + PURGE_DELAY, entry_id=str(entry.id))


def purge_entry(job: Job, now: datetime) -> None:
    """Erase what was deleted at least PURGE_DELAY ago. Each later deletion has its own job."""
    cutoff_time = now - PURGE_DELAY
    user = get_user(job.user_id)
    lock_user(user)
    entry = db.session.get_one(Entry, (user.id, UUID(job.payload["entry_id"])))
    if entry.deleted_at is not None and entry.deleted_at <= cutoff_time:
        cipher = get_user_cipher(user)
        stamps = entry.read_copy(cipher).stamps
        # The erased fields lose their stamps, so a restoring copy supplies all of its values.
        kept_stamps = {name: stamp for name, stamp in stamps.items() if name == DELETION_STAMP}
        entry.write_copy(cipher, EntryCopy(stamps=kept_stamps))
        entry.tag_source = TagSource.AI
    purged_photos = mark_deleted_photos_purged(entry, cutoff_time)
    # Committed first, so that a crash cannot leave a restorable photo without its objects.
    db.session.commit()
    for photo in purged_photos:
        delete_photo_objects(photo)
