"""Exceptions that services raise. `hitokoma.error_responses` turns them into HTTP responses."""

from http import HTTPStatus
from typing import ClassVar


class DomainError(Exception):
    """A refused operation. The message reaches the client, and `code` is stable."""

    status: ClassVar[HTTPStatus]
    code: ClassVar[str]


class InvalidRequestError(DomainError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_request"


class UnauthorizedError(DomainError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"


class NotFoundError(DomainError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"


class RateLimitedError(DomainError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"
