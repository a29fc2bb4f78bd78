from datetime import timedelta

from tests.support.clock import NOW
from tests.support.factories import create_entry_with_photos, update_row


def test_new_account_has_the_free_plans_limits(signed_in_client, user):
    assert signed_in_client.get("/account").json == {
        "id": str(user.id),
        "email": None,
        "plan": "free",
        "proExpiresAt": None,
        "proAutoRenews": False,
        "timezone": "Asia/Tokyo",
        "photoCount": 0,
        "photoLimit": 100,
        "searchesLeftToday": 5,
        "dailySearchLimit": 5,
        "searchQueryCount": 0,
    }


def test_account_counts_photos(signed_in_client, user):
    create_entry_with_photos(user, photo_count=2)

    assert signed_in_client.get("/account").json["photoCount"] == 2


def test_account_counts_searches(signed_in_client):
    signed_in_client.post("/search", json={"question": "海に行った?"})

    account = signed_in_client.get("/account").json

    assert (account["searchesLeftToday"], account["searchQueryCount"]) == (4, 1)


def test_paid_plan_has_no_limits(signed_in_client, user):
    update_row(user, pro_expires_at=NOW + timedelta(days=1))

    account = signed_in_client.get("/account").json

    limits = [account["photoLimit"], account["searchesLeftToday"], account["dailySearchLimit"]]
    assert limits == [None, None, None]
