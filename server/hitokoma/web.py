"""HTTP building blocks for the views."""

from typing import Any, NoReturn

import flask_smorest
import orjson
from flask import Request, Response, request, url_for
from marshmallow import Schema, ValidationError
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import BadRequest

from hitokoma.dependencies import get_config
from hitokoma.error_responses import ErrorSchema
from hitokoma.errors import InvalidRequestError
from hitokoma.schemas import describe_validation_error


class _ArgumentParser(FlaskParser):
    """Reports every invalid argument as an InvalidRequestError."""

    def load_json(self, req: Request, schema: Schema) -> Any:
        try:
            return super().load_json(req, schema)
        # Deep nesting raises RecursionError, and an overlong integer ValueError.
        except (BadRequest, RecursionError, ValueError) as error:
            raise InvalidRequestError("The request body is not valid JSON") from error

    def handle_error(self, error: ValidationError, *args: Any, **kwargs: Any) -> NoReturn:
        raise InvalidRequestError(describe_validation_error(error)) from error


class Blueprint(flask_smorest.Blueprint):
    ARGUMENTS_PARSER = _ArgumentParser()


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ErrorSchema


def build_json_response(body: object) -> Response:
    """Encode body directly. For large responses, where a schema dump would dominate the time."""
    return Response(orjson.dumps(body), mimetype="application/json")


def build_public_url(endpoint: str, **values: Any) -> str:
    """Return the absolute URL at which clients reach endpoint."""
    origin = get_config().public_url or request.host_url.rstrip("/")
    return origin + url_for(endpoint, **values)


def describe_binary_content(media_type: str) -> dict[str, Any]:
    """Return the OpenAPI description of a request or response body of raw bytes."""
    return {"content": {media_type: {"schema": {"type": "string", "format": "binary"}}}}
