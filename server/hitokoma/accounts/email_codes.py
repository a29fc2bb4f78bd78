"""Mailed one-time codes that prove control of an address."""

import hmac
import re
import secrets
import unicodedata
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from ipaddress import IPv6Address, IPv6Network

from flask import render_template
from sqlalchemy import ColumnElement, delete, func, select

from hitokoma.accounts.errors import InvalidCodeError, MailUnavailableError, MalformedCodeError
from hitokoma.accounts.identities import find_email_user, hash_email
from hitokoma.accounts.mailer import send_mail
from hitokoma.accounts.models import EmailCode, User
from hitokoma.advisory_locks import lock_hash
from hitokoma.errors import RateLimitedError
from hitokoma.extensions import db
from hitokoma.identifiers import hash_identifier

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
RATE_LIMIT_WINDOW = timedelta(hours=1)
MAX_MAILS_PER_EMAIL = 5
MAX_MAILS_PER_NETWORK = 30
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64
MAIL_SUBJECT = "【ひとこま】確認コード"


class CodePurpose(StrEnum):
    SIGN_IN = "sign_in"
    EMAIL_CHANGE = "email_change"
    ACCOUNT_DELETION = "account_deletion"


@dataclass(frozen=True)
class CodeRequest:
    """What a code is valid for.

    :param requester_id: The browser flow or user that asked for the code. Nobody else can redeem
        it, replace it or exhaust its attempts.
    :param email: The normalized address.
    """

    purpose: CodePurpose
    requester_id: str
    email: str

    def compute_hash(self) -> bytes:
        return hash_identifier("code_request", self.purpose, self.requester_id, self.email)

    def compute_code_hash(self, code: str) -> bytes:
        return hash_identifier("email_code", self.requester_id, code)


def send_code(
    code_request: CodeRequest,
    ip_address: str | None,
    now: datetime,
    signed_in_user: User | None = None,
) -> None:
    """Mail a new code, which replaces any earlier code of code_request.

    :raises RateLimitedError: The address or ip_address has reached its hourly limit.
    :raises InvalidEmailError: The SMTP server refused the address.
    :raises MailUnavailableError: Nothing was sent. The request does not count toward a limit.
    """
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    user = signed_in_user or find_email_user(code_request.email)
    email_code = EmailCode(
        user_id=user.id if user else None,
        request_hash=code_request.compute_hash(),
        email_hash=hash_email(code_request.email),
        network_hash=hash_identifier("network", _get_network(ip_address or "")),
        code_hash=code_request.compute_code_hash(code),
        remaining_attempt_count=MAX_ATTEMPT_COUNT,
        created_at=now,
    )
    _insert_within_rate_limits(email_code, now)
    body = render_template(
        "mail/code.txt",
        code=code,
        purpose=code_request.purpose,
        lifetime_minutes=CODE_LIFETIME_MINUTES,
    )
    try:
        send_mail(code_request.email, MAIL_SUBJECT, body)
    except MailUnavailableError:
        db.session.delete(email_code)
        db.session.commit()
        raise


def redeem_code(code_request: CodeRequest, typed_code: str, now: datetime) -> None:
    """Consume the latest code of code_request. The caller commits.

    :raises InvalidCodeError: typed_code is wrong, expired, used, or has no attempt left.
    """
    code_hash = code_request.compute_code_hash(_normalize_code(typed_code))
    email_hash = hash_email(code_request.email)
    lock_hash(email_hash)
    email_code = db.session.scalar(
        select(EmailCode)
        .where(
            EmailCode.email_hash == email_hash,
            EmailCode.request_hash == code_request.compute_hash(),
            EmailCode.created_at > now - timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
        .order_by(EmailCode.id.desc())
        .limit(1)
    )
    if email_code is None or email_code.remaining_attempt_count == 0:
        raise InvalidCodeError("No valid code exists for email; request a new one")
    if not hmac.compare_digest(email_code.code_hash, code_hash):
        email_code.remaining_attempt_count -= 1
        db.session.commit()
        raise InvalidCodeError("code does not match the mailed code")
    email_code.remaining_attempt_count = 0


def delete_expired_email_codes(now: datetime) -> None:
    db.session.execute(delete(EmailCode).where(EmailCode.created_at <= now - RATE_LIMIT_WINDOW))
    db.session.commit()


def _normalize_code(typed_code: str) -> str:
    code = re.sub(r"[\s-]", "", unicodedata.normalize("NFKC", typed_code))
    if not re.fullmatch(f"[0-9]{{{CODE_LENGTH}}}", code):
        raise MalformedCodeError(f"code must have {CODE_LENGTH} digits")
    return code


def _get_network(ip_address: str) -> str:
    """Return the rate-limit key of ip_address. An IPv6 subscriber controls a whole prefix."""
    try:
        address = IPv6Address(ip_address)
    except ValueError:
        return ip_address
    prefix = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or prefix)


def _insert_within_rate_limits(email_code: EmailCode, now: datetime) -> None:
    """Commit email_code before the mail is sent, so that no lock waits for the SMTP server."""
    lock_hash(email_code.email_hash)
    lock_hash(email_code.network_hash)
    is_same_email = EmailCode.email_hash == email_code.email_hash
    is_same_network = EmailCode.network_hash == email_code.network_hash
    if _count_recent_codes(is_same_email, now) >= MAX_MAILS_PER_EMAIL:
        raise RateLimitedError(f"email has received {MAX_MAILS_PER_EMAIL} codes within an hour")
    if _count_recent_codes(is_same_network, now) >= MAX_MAILS_PER_NETWORK:
        raise RateLimitedError(
            f"The IP address has requested {MAX_MAILS_PER_NETWORK} codes within an hour"
        )
    db.session.add(email_code)
    db.session.commit()


def _count_recent_codes(condition: ColumnElement[bool], now: datetime) -> int:
    is_recent = EmailCode.created_at > now - RATE_LIMIT_WINDOW
    return db.session.execute(select(func.count()).where(condition, is_recent)).scalar_one()
