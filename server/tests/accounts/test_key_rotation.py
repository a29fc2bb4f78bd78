from dataclasses import replace

import pytest

from hitokoma.accounts.key_rotation import rewrap_data_keys
from hitokoma.encryption import generate_key
from tests.support.factories import create_entry, create_signed_in_client, create_user

NEW_KEY = generate_key()


@pytest.fixture
def use_master_keys(start_app, config):
    return lambda *master_keys: start_app(keys=replace(config.keys, master_keys=master_keys))


def fetch_note(user, entry):
    return create_signed_in_client(user).get(f"/entries/{entry.id}").json["note"]


def test_diary_is_readable_while_both_keys_are_configured(user, config, use_master_keys):
    entry = create_entry(user, note="雨の鎌倉")

    use_master_keys(NEW_KEY, *config.keys.master_keys)

    assert fetch_note(user, entry) == "雨の鎌倉"


def test_old_key_is_not_needed_after_rotation(user, config, use_master_keys):
    entry = create_entry(user, note="雨の鎌倉")
    use_master_keys(NEW_KEY, *config.keys.master_keys)

    rewrap_data_keys()

    use_master_keys(NEW_KEY)
    assert fetch_note(user, entry) == "雨の鎌倉"


def test_rotation_skips_deleted_accounts(user):
    create_user(wrapped_data_key=None)

    assert rewrap_data_keys() == 1
