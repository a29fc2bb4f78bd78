from datetime import datetime

from hitokoma.accounts.models import User

FREE_PHOTO_LIMIT = 100


def get_photo_limit(user: User, now: datetime) -> int | None:
    """Return how many photos user may store, or None if the plan has no limit."""
    return None if user.is_pro(now) else FREE_PHOTO_LIMIT


def can_add_photos(user: User, added_count: int, now: datetime) -> bool:
    limit = get_photo_limit(user, now)
    return limit is None or user.photo_count + added_count <= limit
