"""Rendering, security headers and the error page that the hosted pages share."""

from http import HTTPStatus
from typing import Any

from flask import Blueprint, make_response, render_template, request
from werkzeug import Response

from hitokoma.errors import DomainError

PAGE_HEADERS = {
    # No form-action: browsers would apply it to the redirect that returns to the app.
    "Content-Security-Policy": "default-src 'self'; base-uri 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
}


class InvalidLinkError(DomainError):
    """The page's parameters are invalid or expired, so the visitor must start again."""

    status = HTTPStatus.BAD_REQUEST
    code = "invalid_link"


def create_page_blueprint(name: str, import_name: str) -> Blueprint:
    blueprint = Blueprint(name, import_name)
    blueprint.after_request(_finish_page_response)
    return blueprint


def render_page(template_name: str, status: int = HTTPStatus.OK, **context: Any) -> Response:
    return make_response(render_template(template_name, **context), status)


def render_routing_error(response: Response) -> Response:
    """Replace response with the error page if a browser opened a URL that has no route."""
    if request.url_rule is None and request.accept_mimetypes.best == "text/html":
        return _finish_page_response(response)
    return response


def _finish_page_response(response: Response) -> Response:
    # The application's error handlers answer in JSON, which a visitor cannot read.
    if response.is_json:
        is_server_error = response.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR
        response = render_page("error.html", response.status_code, is_server_error=is_server_error)
    response.headers.update(PAGE_HEADERS)
    return response
