"""Maps every exception to the API's one error format."""

import errno
import logging
from http import HTTPStatus

from flask import Flask, Response, jsonify, request
from marshmallow import Schema, fields
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from hitokoma.errors import DomainError

logger = logging.getLogger(__name__)


class ErrorDetailSchema(Schema):
    code = fields.String(required=True)
    message = fields.String(required=True)


class ErrorSchema(Schema):
    error = fields.Nested(ErrorDetailSchema, required=True)


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(DomainError, _handle_domain_error)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(RequestEntityTooLarge, _handle_oversized_request)
    app.register_error_handler(OperationalError, _handle_database_error)
    app.register_error_handler(PoolTimeoutError, _handle_database_error)
    app.register_error_handler(OSError, _handle_os_error)


def _build_error_response(status: int, code: str, message: str) -> Response:
    response = jsonify(error={"code": code, "message": message})
    response.status_code = status
    if status == HTTPStatus.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def _handle_domain_error(error: DomainError) -> Response:
    return _build_error_response(error.status, error.code, str(error))


def _handle_http_exception(error: HTTPException) -> Response:
    response = _build_error_response(
        error.code or HTTPStatus.INTERNAL_SERVER_ERROR,
        error.name.lower().replace(" ", "_"),
        error.description or error.name,
    )
    for name, value in error.get_headers():
        response.headers.setdefault(name, value)
    return response


def _handle_oversized_request(_error: RequestEntityTooLarge) -> Response:
    return _build_error_response(
        HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
        "payload_too_large",
        f"The request body exceeds {request.max_content_length} bytes",
    )


def _handle_database_error(error: Exception) -> Response:
    logger.error("The database is unavailable: %s", error)
    return _build_error_response(
        HTTPStatus.SERVICE_UNAVAILABLE, "database_unavailable", "The database is unavailable"
    )


def _handle_os_error(error: OSError) -> Response:
    if error.errno not in (errno.ENOSPC, errno.EDQUOT):
        raise error
    logger.error("The disk is full: %s", error)
    return _build_error_response(
        HTTPStatus.INSUFFICIENT_STORAGE, "storage_full", "The server has no free disk space"
    )
