from datetime import UTC, datetime, timedelta

# Saturday, 26 September 2026, 12:00 JST.
NOW = datetime(2026, 9, 26, 3, 0, tzinfo=UTC)


class FakeClock:
    def __init__(self, now=NOW):
        self.now = now

    def __call__(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)
