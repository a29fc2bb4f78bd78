"""The entry points of a flow, and its e-mail and code steps."""

import re
from dataclasses import replace
from http import HTTPStatus

from flask import redirect, request, url_for
from werkzeug import Response

from hitokoma.accounts.authorization import CLIENT_ID, AuthorizationRequest
from hitokoma.accounts.email_address import normalize_email
from hitokoma.accounts.email_codes import CODE_LENGTH, send_code
from hitokoma.accounts.errors import (
    InvalidCodeError,
    InvalidEmailError,
    MailUnavailableError,
    MalformedCodeError,
)
from hitokoma.accounts.sign_in import identify_email_user
from hitokoma.dependencies import get_config, get_now
from hitokoma.errors import DomainError, RateLimitedError
from hitokoma.pages.completion import complete_flow, redirect_to_app
from hitokoma.pages.flow import Flow, decode_flow, encode_flow
from hitokoma.pages.responses import InvalidLinkError, create_page_blueprint, render_page

CODE_CHALLENGE_PATTERN = re.compile(r"[A-Za-z0-9_-]{43}")
MAX_STATE_LENGTH = 512

SEND_ERRORS = (InvalidEmailError, MailUnavailableError, RateLimitedError)
ERROR_MESSAGES: dict[type[DomainError], str] = {
    InvalidCodeError: "コードが違うか、有効期限が切れています",
    InvalidEmailError: "このアドレスには送れません。入力をお確かめください",
    MailUnavailableError: "メールを送れませんでした。少し待ってからお試しください",
    MalformedCodeError: f"{CODE_LENGTH}けたの数字を入力してください",
    RateLimitedError: "送信の回数が上限に達しました。1時間ほど待ってからお試しください",
}

blueprint = create_page_blueprint("sign_in", __name__)


@blueprint.get("/oauth/authorize")
def start_sign_in() -> Response:
    redirect_uri = request.args.get("redirect_uri", "")
    if request.args.get("client_id") != CLIENT_ID:
        raise InvalidLinkError("client_id is not registered")
    if not get_config().is_redirect_uri_allowed(redirect_uri):
        raise InvalidLinkError("redirect_uri is not registered")

    state = request.args.get("state")
    code_challenge = request.args.get("code_challenge", "")
    if request.args.get("response_type") != "code":
        return redirect_to_app(redirect_uri, error="unsupported_response_type", state=state)
    if (
        request.args.get("code_challenge_method") != "S256"
        or not CODE_CHALLENGE_PATTERN.fullmatch(code_challenge)
        or len(state or "") > MAX_STATE_LENGTH
    ):
        return redirect_to_app(redirect_uri, error="invalid_request", state=state)
    return render_email_step(Flow(AuthorizationRequest(redirect_uri, code_challenge, state)))


@blueprint.get("/account-deletion")
def start_deletion() -> Response:
    return render_email_step(Flow(authorization_request=None))


@blueprint.get("/sign-in/email")
def show_email_step() -> Response:
    flow = read_flow()
    return render_email_step(flow, email=flow.email or "")


@blueprint.post("/sign-in/email")
def submit_email() -> Response:
    flow = read_flow()
    typed_email = request.form.get("email", "")
    try:
        return _send_code(replace(flow, email=normalize_email(typed_email)))
    except SEND_ERRORS as error:
        message = ERROR_MESSAGES[type(error)]
        return render_email_step(flow, error.status, email=typed_email, error=message)


@blueprint.get("/sign-in/code")
def show_code_step() -> Response:
    return _render_code_step(read_flow(), is_resent="resent" in request.args)


@blueprint.post("/sign-in/code")
def submit_code() -> Response:
    flow = read_flow()
    typed_code = request.form.get("code", "")
    try:
        user = identify_email_user(
            flow.build_code_request(), typed_code, get_now(), can_register=not flow.is_deletion
        )
    except InvalidCodeError as error:
        message = ERROR_MESSAGES[type(error)]
        return _render_code_step(flow, error.status, code=typed_code, code_error=message)
    return complete_flow(flow, user)


@blueprint.post("/sign-in/code/resend")
def resend_code() -> Response:
    flow = read_flow()
    try:
        return _send_code(flow, is_resend=True)
    except SEND_ERRORS as error:
        return _render_code_step(flow, error.status, resend_error=ERROR_MESSAGES[type(error)])


def read_flow() -> Flow:
    return decode_flow(request.args.get("flow", ""))


def render_email_step(flow: Flow, status: int = HTTPStatus.OK, **context: object) -> Response:
    return render_page(
        "sign_in/email.html",
        status,
        flow=flow,
        flow_token=encode_flow(flow),
        is_apple_available=get_config().apple_sign_in is not None,
        **context,
    )


def _render_code_step(flow: Flow, status: int = HTTPStatus.OK, **context: object) -> Response:
    return render_page(
        "sign_in/code.html",
        status,
        flow=flow,
        flow_token=encode_flow(flow),
        email=flow.build_code_request().email,
        code_length=CODE_LENGTH,
        **context,
    )


def _send_code(flow: Flow, *, is_resend: bool = False) -> Response:
    send_code(flow.build_code_request(), request.remote_addr, get_now())
    # A browser may reload the page when the user returns from the mail app. After this redirect,
    # that sends no second code.
    url = url_for(".show_code_step", flow=encode_flow(flow), resent=1 if is_resend else None)
    return redirect(url, HTTPStatus.SEE_OTHER)
