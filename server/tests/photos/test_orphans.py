from datetime import timedelta
from uuid import uuid4

from hitokoma.clock import read_system_clock
from hitokoma.dependencies import get_object_store
from hitokoma.photos.orphans import delete_orphaned_objects
from tests.support.factories import create_entry_with_photos
from tests.support.inspection import list_object_paths


def run_sweep_after(**duration):
    # An object's age comes from the file system, which the fake clock does not control.
    delete_orphaned_objects(read_system_clock() + timedelta(**duration))


def test_sweep_deletes_only_objects_without_a_row(user):
    create_entry_with_photos(user)
    referenced_paths = list_object_paths()
    get_object_store().create_object(user.id, b"orphan")

    run_sweep_after(days=1)

    assert list_object_paths() == referenced_paths


def test_sweep_keeps_the_object_of_an_upload_in_progress(user):
    get_object_store().create_object(user.id, b"uncommitted")

    run_sweep_after(minutes=10)

    assert len(list_object_paths()) == 1


def test_sweep_keeps_objects_of_a_user_that_the_database_lacks(app):
    get_object_store().create_object(uuid4(), b"belongs to another database")

    run_sweep_after(days=1)

    assert len(list_object_paths()) == 1
