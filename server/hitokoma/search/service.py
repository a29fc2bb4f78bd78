"""Answers a question from the user's entries."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from http import HTTPStatus
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo, available_timezones

from sqlalchemy import exists, select

from hitokoma.accounts.models import User
from hitokoma.accounts.users import get_user_cipher, lock_user
from hitokoma.ai.prompts import AnswerPrompt, AnswerResult
from hitokoma.ai.provider import AiProviderError
from hitokoma.dependencies import get_provider
from hitokoma.entries.models import Entry
from hitokoma.errors import DomainError
from hitokoma.extensions import db
from hitokoma.search.history import (
    AnsweredQuestion,
    get_search_query,
    read_answered_question,
    write_answered_question,
)
from hitokoma.search.index_cache import open_diary_index
from hitokoma.search.models import SearchQuery
from hitokoma.search.pipeline import build_answer_prompt
from hitokoma.search.quota import cancel_reservation, confirm_reservation, reserve_search

NO_MATCH_RESULT = AnswerResult("該当する記録が見つかりませんでした", cited_entry_ids=())

_list_time_zones = cache(available_timezones)


class AiUnavailableError(DomainError):
    status = HTTPStatus.BAD_GATEWAY
    code = "ai_unavailable"


class RetryUnavailableError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "retry_unavailable"


@dataclass(frozen=True)
class _Search:
    query_id: UUID
    question: str
    time_zone: str | None
    use_date_range: bool


def answer_question(
    user: User, question: str, time_zone: str | None, now: datetime
) -> AnsweredQuestion:
    """Answer question, count it toward the quota and add it to the history.

    time_zone decides which day 昨日 is; the user's own replaces a missing or unknown one.
    """
    search = _Search(uuid4(), question, time_zone, use_date_range=True)
    with _count_search(user, now, is_retry=False):
        answered = _run_search_and_lock_user(user, search, now)
        write_answered_question(user, SearchQuery(user_id=user.id, id=answered.id), answered)
    return answered


def retry_without_date_range(
    user: User, query_id: UUID, time_zone: str | None, now: datetime
) -> AnsweredQuestion:
    """Replace a no-match answer with the answer over all dates, at no cost.

    :raises RetryUnavailableError: the query had a match or no date range.
    """
    previous = read_answered_question(get_search_query(user, query_id), get_user_cipher(user))
    if not previous.can_retry_without_date_range:
        raise RetryUnavailableError(f"query_id={query_id} is not a no-match with a date range")
    search = _Search(query_id, previous.question, time_zone, use_date_range=False)
    with _count_search(user, now, is_retry=True):
        answered = _run_search_and_lock_user(user, search, now)
        write_answered_question(user, get_search_query(user, query_id), answered)
    return answered


@contextmanager
def _count_search(user: User, now: datetime, *, is_retry: bool) -> Iterator[None]:
    """Commit the block's changes together with the usage. A block that raises is not counted."""
    user_id = user.id
    usage_id = reserve_search(user, now, is_retry=is_retry)
    try:
        yield
    except Exception:
        db.session.rollback()
        cancel_reservation(user_id, usage_id)
        raise
    confirm_reservation(user, usage_id)
    db.session.commit()


def _run_search_and_lock_user(user: User, search: _Search, now: datetime) -> AnsweredQuestion:
    """Return an answer that cites no deleted entry; the lock keeps that true until the commit."""
    while True:
        searched_revision = user.revision
        answered = _run_search(user, search, now)
        lock_user(user)
        is_diary_unchanged = user.revision == searched_revision
        if is_diary_unchanged or not _has_deleted_entry(user, answered.cited_entry_ids):
            return answered
        db.session.commit()


def _run_search(user: User, search: _Search, now: datetime) -> AnsweredQuestion:
    is_known_zone = search.time_zone in _list_time_zones()
    time_zone = search.time_zone if search.time_zone and is_known_zone else user.timezone
    today = now.astimezone(ZoneInfo(time_zone)).date()
    with open_diary_index(user) as index:
        prompt = build_answer_prompt(
            index, search.question, today, get_provider(), use_date_range=search.use_date_range
        )
    result = _complete_prompt(prompt) if prompt.entries else NO_MATCH_RESULT
    return AnsweredQuestion(
        id=search.query_id,
        question=search.question,
        answer=result.answer,
        cited_entry_ids=list(result.cited_entry_ids),
        date_range=prompt.date_range,
        created_at=now,
    )


def _complete_prompt(prompt: AnswerPrompt) -> AnswerResult:
    """Ask the provider, and keep only its citations of the supplied entries."""
    try:
        result = get_provider().complete_prompt(prompt)
    except AiProviderError as error:
        raise AiUnavailableError(str(error)) from error
    if not result.cited_entry_ids:
        return NO_MATCH_RESULT
    supplied_ids = {entry.id for entry in prompt.entries}
    cited_ids = tuple(
        entry_id for entry_id in dict.fromkeys(result.cited_entry_ids) if entry_id in supplied_ids
    )
    if not cited_ids:
        raise AiUnavailableError("The provider cited none of the supplied entries")
    return AnswerResult(result.answer, cited_ids)


def _has_deleted_entry(user: User, entry_ids: list[UUID]) -> bool:
    is_deleted = exists().where(
        Entry.user_id == user.id, Entry.id.in_(entry_ids), Entry.deleted_at.is_not(None)
    )
    return db.session.execute(select(is_deleted)).scalar_one()
