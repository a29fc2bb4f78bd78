import socket
import ssl
from dataclasses import replace
from http import HTTPStatus

import pytest
from aiosmtpd.controller import Controller

from dev.config import LOOPBACK_HOST
from dev.mail_inbox import find_free_port
from hitokoma.accounts import mailer
from hitokoma.accounts.errors import InvalidEmailError, MailUnavailableError
from tests.support.app_store import CertifiedKey
from tests.support.browser import EMAIL, Browser
from tests.support.signing_keys import encode_private_key


class RecipientRefuser:
    def __init__(self, reply_code):
        self._reply_code = reply_code

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        return f"{self._reply_code} <{address}> refused"


@pytest.fixture
def use_smtp_server(request, start_app, config):
    def start_server(handler, security="none", **options):
        port = find_free_port()
        controller = Controller(
            handler, LOOPBACK_HOST, port, server_hostname="localhost", ready_timeout=30, **options
        )
        controller.start()
        request.addfinalizer(controller.stop)
        start_app(smtp=replace(config.smtp, port=port, security=security))

    return start_server


def test_japanese_subject_and_body_arrive_intact(app, inbox):
    mailer.send_mail(EMAIL, "【ひとこま】確認コード", "本文です。")

    (message,) = inbox.messages
    assert (message.subject, message.body.strip()) == ("【ひとこま】確認コード", "本文です。")


def test_smtp_outage_shows_an_error_and_keeps_the_typed_address(start_app, config, inbox):
    app = start_app(smtp=replace(config.smtp, port=find_free_port()))

    response = Browser(app, inbox).request_code()

    assert response.status_code == HTTPStatus.SERVICE_UNAVAILABLE
    assert "メールを送れませんでした" in response.text
    assert f'value="{EMAIL}"' in response.text


def test_unresponsive_smtp_server_times_out(start_app, config, monkeypatch):
    monkeypatch.setattr(mailer, "SMTP_TIMEOUT_SECONDS", 0.05)
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        start_app(smtp=replace(config.smtp, port=listener.getsockname()[1]))

        with pytest.raises(MailUnavailableError):
            mailer.send_mail(EMAIL, "subject", "body")


@pytest.mark.parametrize(
    ("reply_code", "expected_error"), [(550, InvalidEmailError), (451, MailUnavailableError)]
)
def test_refused_recipient_is_reported_without_logging_the_address(
    use_smtp_server, caplog, reply_code, expected_error
):
    use_smtp_server(RecipientRefuser(reply_code))

    with pytest.raises(expected_error):
        mailer.send_mail(EMAIL, "subject", "body")

    assert EMAIL not in caplog.text


def test_untrusted_smtp_certificate_is_refused(use_smtp_server, inbox, tmp_path, caplog):
    server_key = CertifiedKey("localhost", is_authority=False)
    key_path = tmp_path / "server.pem"
    key_path.write_text(
        encode_private_key(server_key.private_key)
        + ssl.DER_cert_to_PEM_cert(server_key.certificate)
    )
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    tls_context.load_cert_chain(key_path)
    use_smtp_server(inbox, security="starttls", tls_context=tls_context)

    with pytest.raises(MailUnavailableError):
        mailer.send_mail(EMAIL, "subject", "body")

    assert "SSLCertVerificationError" in caplog.text
