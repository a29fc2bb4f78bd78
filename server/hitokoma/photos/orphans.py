"""Deletes objects that a process wrote before it died without committing their row."""

from datetime import datetime, timedelta

from sqlalchemy import select

from hitokoma.accounts.models import User
from hitokoma.dependencies import get_object_store
from hitokoma.extensions import db, release_connection
from hitokoma.photos.models import Photo

# Longer than any upload or archive import that has yet to commit its rows.
ORPHAN_MIN_AGE = timedelta(hours=6)


def delete_orphaned_objects(now: datetime) -> None:
    """Visit only users in the database, so a worker on the wrong database deletes nothing."""
    store = get_object_store()
    for user_id in db.session.scalars(select(User.id)).all():
        orphaned_keys = store.list_keys(user_id, created_before=now - ORPHAN_MIN_AGE)
        for referenced_keys in db.session.execute(
            select(Photo.object_key, Photo.thumbnail_key).filter_by(user_id=user_id)
        ):
            orphaned_keys.difference_update(referenced_keys)
        release_connection()
        for key in orphaned_keys:
            store.delete_object(key)
