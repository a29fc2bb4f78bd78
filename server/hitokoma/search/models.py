from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Index, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from hitokoma.accounts.models import UserId
from hitokoma.extensions import Model


class SearchQuery(Model):
    """An answered question in the user's history."""

    __tablename__ = "search_queries"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # The question, the answer and the date range.
    encrypted_content: Mapped[bytes]
    cited_entry_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    created_at: Mapped[datetime]


class SearchUsage(Model):
    """One search for the quota. Deleting the history leaves these rows."""

    __tablename__ = "search_usages"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # A retry counts toward the per-minute limit but not the daily one.
    is_retry: Mapped[bool]
    created_at: Mapped[datetime]
    # None once the search is answered. A reservation that outlives its process expires.
    reserved_until: Mapped[datetime | None]


class StoredAnalysis(Model):
    __tablename__ = "entry_analyses"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    entry_id: Mapped[UUID] = mapped_column(primary_key=True)
    encrypted_analysis: Mapped[bytes]
