import pytest

from tests.support.tags import get_tags


@pytest.mark.parametrize(
    ("note", "expected_tag"),
    [
        ("佐藤課長と面談", "佐藤課長"),
        ("田中さんとランチ", "田中さん"),
        ("和子さんとお茶", "和子さん"),
        ("はるとと公園", "はると"),
        ("せがれと釣り", "息子"),
    ],
)
def test_companion_is_tagged(note, expected_tag):
    assert expected_tag in get_tags(note)


@pytest.mark.parametrize(
    ("name", "existing_tag"), [("和子さん", "和子"), ("和子", "和子さん"), ("そうたくん", "そうた")]
)
def test_person_keeps_the_existing_tag_with_or_without_an_honorific(name, existing_tag):
    tags = get_tags(f"{name}と散歩", existing_tags=[existing_tag])

    assert {name, existing_tag}.intersection(tags) == {existing_tag}


@pytest.mark.parametrize(
    ("name", "existing_tag"), [("ゆうくん", "ゆうちゃん"), ("山口さん", "山口")]
)
def test_person_does_not_get_the_tag_of_a_namesake(name, existing_tag):
    assert name in get_tags(f"{name}と散歩", existing_tags=[existing_tag])


@pytest.mark.parametrize(
    ("note", "relation"), [("友達の彼氏に会った", "彼氏"), ("田中さんの息子さんが合格", "息子")]
)
def test_relation_of_another_person_is_not_tagged(note, relation):
    assert relation not in get_tags(note)


@pytest.mark.parametrize(
    ("note", "word"),
    [("もう干さんでええ", "干さん"), ("運転手さんに挨拶", "運転手さん"), ("パパと公園", "父")],
)
def test_word_that_identifies_no_person_is_not_a_tag(note, word):
    assert word not in get_tags(note)
