import os
from uuid import uuid4

import pytest

from hitokoma.object_store import ObjectStore


@pytest.fixture
def synced_inodes(monkeypatch):
    inodes = set()
    monkeypatch.setattr(os, "fsync", lambda descriptor: inodes.add(os.fstat(descriptor).st_ino))
    return inodes


def collect_inodes(directory, key):
    path = directory / key
    return {item.stat().st_ino for item in (path, path.parent, directory)}


def test_new_object_is_synced_with_its_directories(tmp_path, synced_inodes):
    key = ObjectStore(tmp_path).create_object(uuid4(), b"content")

    assert synced_inodes == collect_inodes(tmp_path, key)


def test_deferred_sync_includes_the_directories(tmp_path, synced_inodes):
    store = ObjectStore(tmp_path)
    key = store.create_object(uuid4(), b"content", defer_sync=True)

    store.sync_objects([key])

    assert synced_inodes == collect_inodes(tmp_path, key)
