from datetime import datetime

from sqlalchemy import BigInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from hitokoma.accounts.models import UserId
from hitokoma.extensions import Model


class Job(Model):
    __tablename__ = "jobs"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    kind: Mapped[str]
    user_id: Mapped[UserId] = mapped_column(index=True)
    # Stored in plaintext, so it holds only ids and ciphertext.
    payload: Mapped[dict[str, str]] = mapped_column(JSONB)
    # When a worker may next claim the job. A claim moves it to the end of the lease.
    run_at: Mapped[datetime] = mapped_column(index=True)
    # Includes the running attempt.
    attempt_count: Mapped[int] = mapped_column(default=0)
