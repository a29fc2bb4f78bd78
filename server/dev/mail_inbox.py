"""An SMTP server on the loopback interface that keeps mail instead of delivering it."""

import email
import email.policy
import socket
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.config import LOOPBACK_HOST


@dataclass(frozen=True)
class ReceivedMail:
    recipients: tuple[str, ...]
    subject: str
    body: str


class MailInbox:
    def __init__(self, on_mail: Callable[[ReceivedMail], None] | None, port: int) -> None:
        self.port = port
        self.messages: list[ReceivedMail] = []
        self._on_mail = on_mail

    def list_messages(self, recipient: str) -> list[ReceivedMail]:
        """Return the mail for recipient, oldest first."""
        return [message for message in self.messages if recipient in message.recipients]

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        body = message.get_body(("plain",))
        received_mail = ReceivedMail(
            recipients=tuple(envelope.rcpt_tos),
            subject=str(message["Subject"]),
            body="" if body is None else body.get_content(),
        )
        self.messages.append(received_mail)
        if self._on_mail is not None:
            self._on_mail(received_mail)
        return "250 OK"


@contextmanager
def run_mail_inbox(
    on_mail: Callable[[ReceivedMail], None] | None = None, port: int | None = None
) -> Iterator[MailInbox]:
    inbox = MailInbox(on_mail, port or find_free_port())
    controller = Controller(
        inbox,
        hostname=LOOPBACK_HOST,
        port=inbox.port,
        server_hostname="localhost",
        ready_timeout=30,
    )
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])
