"""The round trip of a flow through Apple's authorization page."""

import logging
from datetime import timedelta
from http import HTTPStatus

from flask import redirect, request
from werkzeug import Response

from hitokoma.accounts.apple_client import get_apple_client
from hitokoma.accounts.errors import AppleUnavailableError, InvalidAppleTokenError
from hitokoma.accounts.sign_in import identify_apple_user
from hitokoma.dependencies import get_now
from hitokoma.pages.completion import complete_flow
from hitokoma.pages.flow import decode_flow, encode_flow
from hitokoma.pages.responses import InvalidLinkError, create_page_blueprint
from hitokoma.pages.sign_in import read_flow, render_email_step
from hitokoma.web import build_public_url

FLOW_COOKIE = "__Host-apple-flow"
FLOW_COOKIE_LIFETIME = timedelta(minutes=15)
FAILURE_MESSAGE = "Appleでサインインできませんでした。もう一度お試しください"

logger = logging.getLogger(__name__)
blueprint = create_page_blueprint("apple", __name__)


@blueprint.get("/sign-in/apple")
def start_authorization() -> Response:
    flow = read_flow()
    url = get_apple_client().build_authorization_url(
        _get_callback_url(), state=flow.id, nonce=flow.id
    )
    response = redirect(url, HTTPStatus.SEE_OTHER)
    # Apple returns with a cross-site POST, which carries only SameSite=None cookies.
    response.set_cookie(
        FLOW_COOKIE,
        encode_flow(flow),
        max_age=FLOW_COOKIE_LIFETIME,
        secure=True,
        httponly=True,
        samesite="None",
    )
    return response


@blueprint.post("/sign-in/apple/callback")
def finish_authorization() -> Response:
    flow = decode_flow(request.cookies.get(FLOW_COOKIE, ""))
    if request.form.get("state") != flow.id:
        raise InvalidLinkError("state belongs to the flow of another browser")
    if request.form.get("error") == "user_cancelled_authorize":
        return render_email_step(flow)
    if "code" not in request.form:
        return render_email_step(flow, HTTPStatus.BAD_REQUEST, apple_error=FAILURE_MESSAGE)
    try:
        account = get_apple_client().exchange_code(
            request.form["code"], _get_callback_url(), nonce=flow.id, now=get_now()
        )
    except (AppleUnavailableError, InvalidAppleTokenError) as error:
        logger.warning("Sign in with Apple failed: %s", error)
        return render_email_step(flow, error.status, apple_error=FAILURE_MESSAGE)
    user = identify_apple_user(account, get_now(), can_register=not flow.is_deletion)
    return complete_flow(flow, user)


def _get_callback_url() -> str:
    return build_public_url("apple.finish_authorization")
