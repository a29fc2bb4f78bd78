"""The first two statements of a transaction that changes one entry."""

from uuid import UUID

from sqlalchemy import bindparam, select, update

from hitokoma.accounts.models import User
from hitokoma.accounts.users import AccountDeletedError
from hitokoma.entries.models import Entry
from hitokoma.extensions import db
from hitokoma.live.events import NOTIFY_EXPRESSION, LiveEvent, format_notification

_INCREMENT_REVISION = (
    select(User)
    .from_statement(
        update(User)
        .filter_by(id=bindparam("user_id"))
        .values(revision=User.revision + 1)
        .returning(User, NOTIFY_EXPRESSION)
    )
    .execution_options(populate_existing=True)
)
_SELECT_ENTRY = (
    select(Entry)
    .filter_by(user_id=bindparam("user_id"), id=bindparam("entry_id"))
    .execution_options(populate_existing=True)
)


def begin_entry_change(user: User, entry_id: UUID) -> Entry | None:
    """Lock the user as `lock_user` does, increment user.revision and return the stored entry.

    The caller either gives the entry that revision and commits, which notifies the user's
    phones, or rolls back.

    :raises AccountDeletedError: the account was deleted after user was loaded.
    """
    notification = format_notification(user.id, LiveEvent.ENTRIES_CHANGED)
    locked_user = db.session.scalar(
        _INCREMENT_REVISION, {"user_id": user.id, "notification": notification}
    )
    if locked_user is None or locked_user.is_deleted:
        raise AccountDeletedError(user.id)
    return db.session.scalar(_SELECT_ENTRY, {"user_id": user.id, "entry_id": entry_id})
