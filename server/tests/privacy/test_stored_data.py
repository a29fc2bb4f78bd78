import json
import logging
import re
from base64 import b64encode, urlsafe_b64encode
from urllib.parse import quote_from_bytes

import pytest

from hitokoma.ai.provider import AiProviderError
from tests.support.apple import SUBJECT
from tests.support.browser import parse_query, read_mailed_code
from tests.support.dump import dump_database, dump_objects
from tests.support.entry_requests import save_new_entry
from tests.support.factories import build_jpeg
from tests.support.journey import NEW_EMAIL, NOTE, PRIVATE_TEXTS, PURCHASE_TOKEN, QUESTION
from tests.support.search_requests import ask_question

# The start of a JPEG's first quantization table, without which it cannot be decoded.
JPEG_MARKER = b"\xff\xdb\x00\x43\x00"


def list_encodings(secret):
    """Return the forms in which an encoding that is not encryption would store secret."""
    encodings = [secret, secret.hex().encode(), quote_from_bytes(secret).encode()]
    encodings.append(json.dumps(secret.decode(errors="replace"))[1:-1].encode())
    for offset in range(3):
        whole_groups = secret[offset : offset + (len(secret) - offset) // 3 * 3]
        # Shorter base64 strings occur in ciphertext by chance.
        if len(whole_groups) >= 6:
            encodings += [b64encode(whole_groups), urlsafe_b64encode(whole_groups)]
    return encodings


def find_secrets(secrets, dump):
    content = b"\n".join(dump)
    return [secret for secret in secrets if any(form in content for form in list_encodings(secret))]


@pytest.fixture
def secrets(journey, apple_browser, apple):
    """Extends the journey with an Apple sign-in and an unfinished sign-in."""
    apple_client = apple_browser.sign_in_with_apple(apple, email=NEW_EMAIL, email_verified=True)
    assert apple_client.user_id == journey.client.user_id
    authorization_code = parse_query(apple_browser.authorize_by_email(NEW_EMAIL).location)["code"]
    tokens = [
        journey.client.token,
        authorization_code,
        PURCHASE_TOKEN,
        *apple.issued_refresh_tokens,
    ]
    texts = [*PRIVATE_TEXTS, journey.answer, SUBJECT, *tokens]
    return [JPEG_MARKER, *map(str.encode, texts)]


@pytest.fixture(autouse=True)
def capture_debug_logs(caplog):
    caplog.set_level(logging.DEBUG, "hitokoma")


@pytest.mark.parametrize(
    "content",
    [NOTE.encode(), json.dumps(NOTE).encode(), b64encode(f"a{NOTE}".encode()), build_jpeg()],
    ids=["utf8", "json", "base64", "jpeg"],
)
def test_scan_finds_unencrypted_content(content):
    assert len(find_secrets([NOTE.encode(), JPEG_MARKER], [content])) == 1


def test_database_holds_no_plaintext(secrets):
    assert find_secrets(secrets, dump_database()) == []


def test_database_holds_no_mailed_code(browser, inbox):
    browser.request_code()

    assert find_secrets([read_mailed_code(inbox).encode()], dump_database()) == []


def test_object_directory_holds_no_plaintext(secrets):
    objects = dump_objects()

    assert len(objects) == 7  # The user's directory, and three photos with their thumbnails.
    assert find_secrets(secrets, objects) == []


@pytest.mark.parametrize("error_type", [AiProviderError, KeyError])
def test_logs_hold_no_plaintext_even_if_errors_quote_it(
    journey, secrets, provider, run_jobs, caplog, error_type
):
    provider.error = error_type(f"The model rejected {NOTE} and {QUESTION}")
    save_new_entry(journey.client, note=NOTE)
    run_jobs()
    ask_question(journey.client, QUESTION)

    records = caplog.get_records("setup") + caplog.records
    log_lines = [logging.Formatter().format(record).encode() for record in records]

    assert any(error_type.__name__.encode() in line for line in log_lines)
    assert find_secrets(secrets, log_lines) == []


def test_account_deletion_and_its_job_leave_only_an_empty_marker(journey, secrets, apple_worker):
    journey.client.delete("/account")

    apple_worker.run_due_jobs()

    assert [row.split()[0] for row in dump_database()] == [b"alembic_version"]
    assert re.fullmatch(rb"deletions deletions/[0-9a-f]{64} ", b"".join(dump_objects()))
