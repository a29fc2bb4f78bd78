from io import BytesIO
from random import Random
from types import SimpleNamespace

from hypothesis import given, settings
from hypothesis import strategies as st

from hitokoma.archives import spooling
from tests.support.archives import import_files, post_archive
from tests.support.factories import create_entry_with_photos
from tests.support.inspection import get_error

CONTENT = Random(0).randbytes(spooling.CHUNK_BYTES + 100)


@settings(max_examples=50)
@given(st.integers(len(CONTENT) - 200, len(CONTENT)), st.integers(0, 200))
def test_read_at_any_offset_returns_the_uploaded_bytes(offset, byte_count):
    with spooling.spool_stream(BytesIO(CONTENT)) as file:
        file.seek(offset)

        assert file.read(byte_count) == CONTENT[offset : offset + byte_count]


def test_uploaded_archive_reaches_the_disk_encrypted(signed_in_client, user, monkeypatch, tmp_path):
    create_entry_with_photos(user, note="海でかき氷")
    archive = signed_in_client.get("/archive").data
    path = tmp_path / "upload"
    monkeypatch.setattr(spooling, "TemporaryFile", lambda: path.open("w+b"))

    post_archive(signed_in_client, archive)

    assert path.stat().st_size == len(archive)
    assert [text for text in ("海でかき氷", "JFIF\0") if text.encode() in path.read_bytes()] == []


def test_upload_that_would_fill_the_disk_is_refused(signed_in_client, exported_files, monkeypatch):
    monkeypatch.setattr(spooling, "disk_usage", lambda _: SimpleNamespace(free=100))

    assert get_error(import_files(signed_in_client, exported_files)) == (507, "storage_full")
