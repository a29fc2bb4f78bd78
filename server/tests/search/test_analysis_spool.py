import pytest

from hitokoma.search import analysis_spool
from hitokoma.search.analysis_spool import AnalysisSpool

ITEMS = [b"first item", b"second item", b"", b"fourth item"]


@pytest.fixture
def file_path(tmp_path):
    return tmp_path / "spool"


@pytest.fixture
def spool(monkeypatch, file_path):
    """A spool of ITEMS whose memory limit admits only the first one."""
    monkeypatch.setattr(analysis_spool, "MAX_MEMORY_BYTES", len(ITEMS[0]))
    monkeypatch.setattr(analysis_spool, "TemporaryFile", lambda: file_path.open("w+b", buffering=0))
    spool = AnalysisSpool()
    for item in ITEMS:
        spool.append_item(item)
    return spool


def test_items_are_read_from_memory_and_from_the_file(spool):
    assert [spool.read_item(number) for number in range(len(ITEMS))] == ITEMS


def test_append_after_a_read_overwrites_nothing(spool):
    spool.read_item(1)

    spool.append_item(b"fifth item")

    assert [spool.read_item(3), spool.read_item(4)] == [b"fourth item", b"fifth item"]


def test_items_beyond_the_limit_take_no_memory(spool):
    assert spool.memory_byte_count == len(ITEMS[0])


@pytest.mark.usefixtures("spool")
def test_file_holds_no_plaintext(file_path):
    content = file_path.read_bytes()

    assert content
    assert b"item" not in content
