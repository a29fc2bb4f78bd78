"""The first statements of a transaction that changes one entry."""

from uuid import UUID

from sqlalchemy import bindparam, exists, select, update

from hitokoma.accounts.models import User
from hitokoma.accounts.users import AccountDeletedError
from hitokoma.entries.models import Entry
from hitokoma.extensions import db
from hitokoma.live.events import NOTIFY_EXPRESSION, LiveEvent, format_notification

_IS_REQUESTED_ENTRY = (Entry.user_id == bindparam("user_id")) & (Entry.id == bindparam("entry_id"))
_HAS_ENTRY = exists().where(_IS_REQUESTED_ENTRY).label("has_entry")
_INCREMENT_REVISION = (
    select(User, _HAS_ENTRY)
    .from_statement(
        update(User)
        .filter_by(id=bindparam("user_id"))
        .values(revision=User.revision + 1)
        .returning(User, _HAS_ENTRY, NOTIFY_EXPRESSION)
    )
    .execution_options(populate_existing=True)
)
_SELECT_ENTRY = select(Entry).where(_IS_REQUESTED_ENTRY).execution_options(populate_existing=True)


def begin_entry_change(user: User, entry_id: UUID) -> Entry | None:
    """Lock the user as `lock_user` does, increment user.revision and return the stored entry.

    The caller either gives the entry that revision and commits, which notifies the user's
    phones, or rolls back.

    :raises AccountDeletedError: the account was deleted after user was loaded.
    """
    notification = format_notification(user.id, LiveEvent.ENTRIES_CHANGED)
    parameters = {"user_id": user.id, "entry_id": entry_id}
    expected_revision = user.revision + 1
    row = db.session.execute(
        _INCREMENT_REVISION, {**parameters, "notification": notification}
    ).first()
    if row is None or row.User.is_deleted:
        raise AccountDeletedError(user.id)
    # has_entry is read before the lock is taken, so it holds only if no other change intervened.
    if not row.has_entry and user.revision == expected_revision:
        return None
    return db.session.scalar(_SELECT_ENTRY, parameters)
