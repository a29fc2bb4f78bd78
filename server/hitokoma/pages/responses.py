"""Rendering, security headers and the error page that the hosted pages share."""

from http import HTTPStatus
from typing import Any

from flask import Blueprint, make_response, render_template
from werkzeug import Response

from hitokoma.accounts.users import AccountDeletedError

PAGE_HEADERS = {
    # No form-action: browsers would apply it to the redirect that returns to the app.
    "Content-Security-Policy": "default-src 'self'; base-uri 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
}


class InvalidLinkError(Exception):
    """The page's parameters are invalid or expired, so the visitor must start again."""


def create_page_blueprint(name: str, import_name: str) -> Blueprint:
    blueprint = Blueprint(name, import_name)
    blueprint.after_request(_add_page_headers)
    blueprint.register_error_handler(InvalidLinkError, _render_invalid_link)
    blueprint.register_error_handler(AccountDeletedError, _render_invalid_link)
    return blueprint


def render_page(template_name: str, status: int = HTTPStatus.OK, **context: Any) -> Response:
    return make_response(render_template(template_name, **context), status)


def _add_page_headers(response: Response) -> Response:
    response.headers.update(PAGE_HEADERS)
    return response


def _render_invalid_link(_error: Exception) -> Response:
    return render_page("invalid_link.html", HTTPStatus.BAD_REQUEST)
