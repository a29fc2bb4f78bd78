"""What follows once a flow has identified its user."""

from http import HTTPStatus
from urllib.parse import urlencode

from flask import redirect
from werkzeug import Response

from hitokoma.accounts.authorization import issue_authorization_code
from hitokoma.accounts.models import User
from hitokoma.dependencies import get_now
from hitokoma.pages.account_deletion import render_confirmation
from hitokoma.pages.flow import Flow
from hitokoma.pages.responses import render_page


def complete_flow(flow: Flow, user: User | None) -> Response:
    """:param user: None if the verified identity has no account to delete."""
    if user is None:
        return render_page("account_deletion/no_account.html", HTTPStatus.NOT_FOUND)
    request = flow.authorization_request
    if request is None:
        return render_confirmation(user)
    code = issue_authorization_code(user, request, get_now())
    return redirect_to_app(request.redirect_uri, code=code, state=request.state)


def redirect_to_app(redirect_uri: str, **parameters: str | None) -> Response:
    query = urlencode({name: value for name, value in parameters.items() if value is not None})
    return redirect(f"{redirect_uri}?{query}", HTTPStatus.SEE_OTHER)
