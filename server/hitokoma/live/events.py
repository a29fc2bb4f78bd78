"""Publishes change events to every API process through PostgreSQL's NOTIFY."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import bindparam, func, select

from hitokoma.extensions import db

CHANNEL = "live_updates"
# Any statement can publish an event by evaluating this with the result of format_notification.
NOTIFY_EXPRESSION = func.pg_notify(CHANNEL, bindparam("notification"))


class LiveEvent(StrEnum):
    ENTRIES_CHANGED = "entries_changed"
    ACCOUNT_CHANGED = "account_changed"


def publish_event(user_id: UUID, event: LiveEvent) -> None:
    """Send event to the user's connected phones if the caller's transaction commits."""
    notification = format_notification(user_id, event)
    db.session.execute(select(NOTIFY_EXPRESSION), {"notification": notification})


def format_notification(user_id: UUID, event: LiveEvent) -> str:
    return f"{user_id} {event}"


def parse_notification(payload: str) -> tuple[UUID, LiveEvent]:
    user_id, event = payload.split()
    return UUID(user_id), LiveEvent(event)
