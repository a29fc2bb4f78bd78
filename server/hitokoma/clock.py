from collections.abc import Callable
from datetime import UTC, datetime

# Returns the current time as an aware datetime.
Clock = Callable[[], datetime]


def read_system_clock() -> datetime:
    return datetime.now(UTC)
