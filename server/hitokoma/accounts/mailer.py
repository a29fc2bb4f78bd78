"""Delivery of mail over SMTP."""

import logging
import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Message

from hitokoma.accounts.errors import InvalidEmailError, MailUnavailableError

SMTP_TIMEOUT_SECONDS = 10
FIRST_PERMANENT_FAILURE_CODE = 500

logger = logging.getLogger(__name__)


class VerifiedConnection(Connection):
    """Adds the timeout and the TLS certificate check that Flask-Mail's connection lacks."""

    def configure_host(self) -> smtplib.SMTP:
        settings = current_app.extensions["mail"]
        address = (settings.server, settings.port)
        host = (
            smtplib.SMTP_SSL(
                *address, timeout=SMTP_TIMEOUT_SECONDS, context=ssl.create_default_context()
            )
            if settings.use_ssl
            else smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        )
        if settings.use_tls:
            host.starttls(context=ssl.create_default_context())
        if settings.username:
            host.login(settings.username, settings.password)
        return host


def send_mail(recipient: str, subject: str, body: str) -> None:
    """Send a plain-text message to recipient.

    :raises InvalidEmailError: The SMTP server permanently refused recipient.
    :raises MailUnavailableError: The SMTP server is unreachable or reported another failure.
    """
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(Message(subject, recipients=[recipient], body=body))
    except OSError as error:
        # SMTP replies can quote the recipient, so neither the log nor a traceback includes them.
        if _is_recipient_rejected(error):
            raise InvalidEmailError("The SMTP server refused email as a recipient") from None
        logger.error("SMTP delivery failed with %s", type(error).__name__)
        raise MailUnavailableError("The SMTP server did not accept the message") from None


def _is_recipient_rejected(error: OSError) -> bool:
    return isinstance(error, smtplib.SMTPRecipientsRefused) and all(
        reply_code >= FIRST_PERMANENT_FAILURE_CODE for reply_code, _ in error.recipients.values()
    )
