"""Makes a database that was restored from a backup safe to serve."""

from datetime import datetime

from sqlalchemy import delete, select

from hitokoma.accounts.deletion import delete_account
from hitokoma.accounts.deletion_markers import has_deletion_marker
from hitokoma.accounts.models import AuthorizationCode, EmailCode, Session, User
from hitokoma.entries.changes import reset_sync_epochs
from hitokoma.extensions import db


def finish_restore(now: datetime) -> int:
    """Revoke all sessions, restart sync, and repeat the account deletions made since the backup.

    :returns: The number of repeated deletions.
    """
    # The backup does not show which of these were revoked or used later.
    for model in (AuthorizationCode, EmailCode, Session):
        db.session.execute(delete(model))
    reset_sync_epochs()
    marked_users = [
        user
        for user in db.session.scalars(select(User))
        if not user.is_deleted and has_deletion_marker(user.id)
    ]
    for user in marked_users:
        delete_account(user, now)
    return len(marked_users)
