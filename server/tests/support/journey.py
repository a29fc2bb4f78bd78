"""One user's use of every feature, with recognizable private values."""

from dataclasses import dataclass
from http import HTTPStatus

from flask.testing import FlaskClient

from tests.support.browser import EMAIL, read_mailed_code
from tests.support.entry_requests import delete_entry, save_new_entry_with_photos
from tests.support.search_requests import ask_question

NOTE = "砂浜でかき氷を食べた"
DELETED_NOTE = "捨てた下書き"
PLACE_NAME = "鎌倉市由比ガ浜"
USER_TAG = "夏休み"
AI_TAG = "甘いもの"
QUESTION = "かき氷を食べたのはいつ?"
UNMATCHED_QUESTION = "去年かき氷を食べた?"
NEW_EMAIL = "aki@example.com"
PURCHASE_TOKEN = "hkmplus.AO-J1Oz_journey"

# Single words reveal search data that is derived from the text.
PRIVATE_TEXTS = (
    *(NOTE, DELETED_NOTE, PLACE_NAME, USER_TAG, AI_TAG, QUESTION, UNMATCHED_QUESTION),
    *("かき氷", "砂浜", "鎌倉", EMAIL, NEW_EMAIL),
)


@dataclass(frozen=True)
class Journey:
    client: FlaskClient
    entry_id: str
    photo_id: str
    photo_url: str
    retryable_query_id: str
    answer: str


def complete_journey(browser, inbox, google_play, provider, run_jobs):
    client = browser.sign_in_by_email()
    entry = save_new_entry_with_photos(client, 2, note=NOTE, placeName=PLACE_NAME, tags=[USER_TAG])
    deleted_entry = save_new_entry_with_photos(client, 1, note=DELETED_NOTE)
    provider.tags = (AI_TAG,)
    run_jobs()
    _read_json(delete_entry(client, deleted_entry, 2))

    answered_query = _read_json(ask_question(client, QUESTION))
    retryable_query = _read_json(ask_question(client, UNMATCHED_QUESTION))
    assert answered_query["citedEntryIds"] == [entry["id"]]
    assert retryable_query["canRetryWithoutDateRange"]

    google_play.set_purchase(PURCHASE_TOKEN)
    receipt = {"store": "google_play", "receipt": PURCHASE_TOKEN}
    _read_json(client.post("/billing/receipts", json=receipt))

    client.post("/account/email/code", json={"email": NEW_EMAIL})
    code = read_mailed_code(inbox, NEW_EMAIL)
    _read_json(client.put("/account/email", json={"email": NEW_EMAIL, "code": code}))

    photo_id = entry["photoIds"][0]
    return Journey(
        client=client,
        entry_id=entry["id"],
        photo_id=photo_id,
        photo_url=_read_json(client.get(f"/photos/{photo_id}"))["url"],
        retryable_query_id=retryable_query["id"],
        answer=answered_query["answer"],
    )


def _read_json(response):
    assert response.status_code == HTTPStatus.OK
    return response.json
