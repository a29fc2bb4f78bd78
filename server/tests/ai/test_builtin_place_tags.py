import pytest

from tests.support.tags import get_tags


def test_venue_in_the_place_name_is_a_topic():
    assert "水族館" in get_tags("でっかい！", "大阪市港区 海遊館")


def test_town_in_the_place_name_is_not_a_topic():
    assert "広島" not in get_tags("ラーメン食べた", "広島市中区", existing_tags=["広島"])


@pytest.mark.parametrize(
    ("note", "expected_tag"),
    [("富士山きれい", "富士山"), ("逆さ富士", "富士山"), ("雨の鎌倉", "鎌倉")],
)
def test_place_named_in_the_note_is_tagged(note, expected_tag):
    assert expected_tag in get_tags(note)


def test_place_that_was_not_visited_is_not_tagged():
    assert "京都" not in get_tags("京都のお土産をもらった")


@pytest.mark.parametrize(
    ("note", "is_expected"), [("フランスに着いた", True), ("フランスのワインあけた", False)]
)
def test_place_abroad_needs_a_sign_of_presence(note, is_expected):
    assert ("フランス" in get_tags(note)) is is_expected


def test_place_abroad_is_tagged_with_its_country():
    assert "台湾" in get_tags("着いた", "台北")
