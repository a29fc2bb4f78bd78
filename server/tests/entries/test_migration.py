import flask_migrate
import pytest

from hitokoma.extensions import release_connection
from tests.support.entry_requests import (
    delete_entry,
    edit_entry_body,
    fetch_entry,
    put_entry,
    save_new_entry_with_photos,
)


def upgrade_from_first_schema():
    """Reduce the stored rows to the columns of revision 0001, then migrate them."""
    release_connection()
    flask_migrate.downgrade(revision="0001")
    flask_migrate.upgrade()


@pytest.mark.parametrize("kept_count", [1, 2])
def test_entry_keeps_its_listed_and_removed_photos(signed_in_client, kept_count):
    body = save_new_entry_with_photos(signed_in_client, 2)
    edit = edit_entry_body(body, 2, photoIds=body["photoIds"][:kept_count])
    expected_entry = put_entry(signed_in_client, edit).json

    upgrade_from_first_schema()

    assert fetch_entry(signed_in_client, body) == expected_entry


def test_deleted_entry_can_be_restored_with_its_photos(signed_in_client):
    body = save_new_entry_with_photos(signed_in_client, 2)
    delete_entry(signed_in_client, body, updated_at=2)

    upgrade_from_first_schema()

    entry = put_entry(signed_in_client, edit_entry_body(body, 3, note="書きなおした")).json
    assert [photo["id"] for photo in entry["uploadedPhotos"]] == body["photoIds"]
