"""A user's plan and its usage."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import func, select

from hitokoma.accounts.identities import find_user_email
from hitokoma.accounts.models import User
from hitokoma.billing.entitlements import has_automatic_renewal
from hitokoma.extensions import db
from hitokoma.photos.quota import get_photo_limit
from hitokoma.search.models import SearchQuery
from hitokoma.search.quota import DAILY_SEARCH_LIMIT, count_searches_left


@dataclass(frozen=True)
class Profile:
    id: UUID
    email: str | None
    plan: Literal["free", "pro"]
    pro_expires_at: datetime | None
    pro_auto_renews: bool
    timezone: str
    photo_count: int
    photo_limit: int | None
    searches_left_today: int | None
    daily_search_limit: int | None
    search_query_count: int


def build_profile(user: User, now: datetime) -> Profile:
    is_pro = user.is_pro(now)
    count_queries = select(func.count()).where(SearchQuery.user_id == user.id)
    return Profile(
        id=user.id,
        email=find_user_email(user),
        plan="pro" if is_pro else "free",
        pro_expires_at=user.pro_expires_at if is_pro else None,
        pro_auto_renews=is_pro and has_automatic_renewal(user),
        timezone=user.timezone,
        photo_count=user.photo_count,
        photo_limit=get_photo_limit(user, now),
        searches_left_today=None if is_pro else count_searches_left(user, now),
        daily_search_limit=None if is_pro else DAILY_SEARCH_LIMIT,
        search_query_count=db.session.execute(count_queries).scalar_one(),
    )
