"""Adding or changing the address of a signed-in user."""

from datetime import datetime

from hitokoma.accounts.email_address import normalize_email
from hitokoma.accounts.email_codes import CodePurpose, CodeRequest, redeem_code, send_code
from hitokoma.accounts.identities import set_user_email
from hitokoma.accounts.models import User
from hitokoma.extensions import db
from hitokoma.live.events import LiveEvent, publish_event


def send_email_change_code(
    user: User, typed_email: str, ip_address: str | None, now: datetime
) -> None:
    """Mail a code whether or not the address is in use, which only its owner may learn."""
    send_code(_build_code_request(user, typed_email), ip_address, now, signed_in_user=user)


def change_email(user: User, typed_email: str, typed_code: str, now: datetime) -> None:
    code_request = _build_code_request(user, typed_email)
    redeem_code(code_request, typed_code, now)
    set_user_email(user, code_request.email)
    publish_event(user.id, LiveEvent.ACCOUNT_CHANGED)
    db.session.commit()


def _build_code_request(user: User, typed_email: str) -> CodeRequest:
    return CodeRequest(CodePurpose.EMAIL_CHANGE, str(user.id), normalize_email(typed_email))
