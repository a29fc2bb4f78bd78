"""The confirmation step of deleting an account without the app."""

from contextlib import suppress
from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from flask import request
from werkzeug import Response

from hitokoma.accounts.deletion import delete_account
from hitokoma.accounts.identities import find_user_email
from hitokoma.accounts.models import User
from hitokoma.accounts.users import AccountDeletedError, get_user
from hitokoma.dependencies import get_now
from hitokoma.pages.responses import create_page_blueprint, render_page
from hitokoma.pages.tokens import decode_token, encode_token

CONFIRMATION_WORD = "削除"
TOKEN_KIND = "account_deletion"
TOKEN_LIFETIME = timedelta(minutes=15)

blueprint = create_page_blueprint("account_deletion", __name__)


@blueprint.post("/account-deletion")
def confirm_deletion() -> Response:
    user_id = UUID(decode_token(TOKEN_KIND, request.form.get("deletion_token", ""), get_now()))
    # A repeated submission finds the account deleted and gets the same page.
    with suppress(AccountDeletedError):
        user = get_user(user_id)
        if request.form.get("confirmation", "").strip() != CONFIRMATION_WORD:
            return render_confirmation(user, f"漢字で「{CONFIRMATION_WORD}」と入力してください")
        delete_account(user, get_now())
    return render_page("account_deletion/complete.html")


def render_confirmation(user: User, error: str | None = None) -> Response:
    return render_page(
        "account_deletion/confirm.html",
        HTTPStatus.UNPROCESSABLE_ENTITY if error else HTTPStatus.OK,
        email=find_user_email(user),
        deletion_token=encode_token(TOKEN_KIND, user.id, get_now() + TOKEN_LIFETIME),
        confirmation_word=CONFIRMATION_WORD,
        error=error,
    )
