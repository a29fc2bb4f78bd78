"""The daily and per-minute search limits."""

from datetime import datetime, time, timedelta
from http import HTTPStatus
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, delete, func, or_, select, update

from hitokoma.accounts.models import User
from hitokoma.accounts.users import lock_user
from hitokoma.dependencies import get_config
from hitokoma.errors import DomainError, RateLimitedError
from hitokoma.extensions import db
from hitokoma.search.models import SearchUsage

DAILY_SEARCH_LIMIT = 5
PER_MINUTE_SEARCH_LIMIT = 30
QUOTA_TIME_ZONE = ZoneInfo("Asia/Tokyo")
# The time allowed for a search besides the model server's timeout.
RESERVATION_DURATION = timedelta(seconds=30)
USAGE_RETENTION = timedelta(days=2)

_COUNT_USAGES = select(func.count()).where(SearchUsage.user_id == bindparam("user_id"))
_COUNT_RECENT_USAGES = _COUNT_USAGES.where(SearchUsage.created_at > bindparam("start"))
_COUNT_DAILY_USAGES = _COUNT_USAGES.where(
    SearchUsage.created_at >= bindparam("start"),
    ~SearchUsage.is_retry,
    or_(SearchUsage.reserved_until.is_(None), SearchUsage.reserved_until > bindparam("now")),
)
_CONFIRM_USAGE = (
    update(SearchUsage)
    .filter_by(user_id=bindparam("owner_id"), id=bindparam("usage_id"))
    .values(reserved_until=None)
    .execution_options(synchronize_session=False)
)


class DailySearchLimitError(DomainError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "daily_search_limit_reached"


def count_searches_left(user: User, now: datetime) -> int:
    """Return how many of the free plan's searches remain in the current JST day."""
    day_start = datetime.combine(now.astimezone(QUOTA_TIME_ZONE), time(), QUOTA_TIME_ZONE)
    used_count = db.session.scalars(
        _COUNT_DAILY_USAGES, {"user_id": user.id, "start": day_start, "now": now}
    ).one()
    return max(DAILY_SEARCH_LIMIT - used_count, 0)


def reserve_search(user: User, now: datetime, *, is_retry: bool) -> UUID:
    """Commit a reservation for one search and return its id.

    :raises DailySearchLimitError: a free user has no search left today.
    :raises RateLimitedError: the user reached PER_MINUTE_SEARCH_LIMIT.
    """
    lock_user(user)
    if not is_retry and not user.is_pro(now) and count_searches_left(user, now) == 0:
        raise DailySearchLimitError(
            f"The free plan allows {DAILY_SEARCH_LIMIT} searches per JST day"
        )
    recent_count = db.session.scalars(
        _COUNT_RECENT_USAGES, {"user_id": user.id, "start": now - timedelta(minutes=1)}
    ).one()
    if recent_count >= PER_MINUTE_SEARCH_LIMIT:
        raise RateLimitedError(f"At most {PER_MINUTE_SEARCH_LIMIT} searches per minute are allowed")

    model_server = get_config().model_server
    model_timeout = timedelta(seconds=model_server.timeout_seconds if model_server else 0)
    usage = SearchUsage(
        user_id=user.id,
        id=uuid4(),
        is_retry=is_retry,
        created_at=now,
        reserved_until=now + RESERVATION_DURATION + model_timeout,
    )
    db.session.add(usage)
    db.session.commit()
    return usage.id


def confirm_reservation(user: User, usage_id: UUID) -> None:
    """Count the search permanently, in the caller's transaction."""
    db.session.execute(_CONFIRM_USAGE, {"owner_id": user.id, "usage_id": usage_id})


def cancel_reservation(user_id: UUID, usage_id: UUID) -> None:
    db.session.execute(delete(SearchUsage).filter_by(user_id=user_id, id=usage_id))
    db.session.commit()


def delete_old_usages(now: datetime) -> None:
    db.session.execute(delete(SearchUsage).where(SearchUsage.created_at < now - USAGE_RETENTION))
    db.session.commit()
