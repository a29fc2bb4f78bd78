import pytest

from tests.support.diary import build_diary, build_prompt_entry

PET_ENTRY = build_prompt_entry("知らん顔のあと腹に乗る", tags=("ペット",))
CAT_NOTES = ("猫が窓辺で昼寝", "猫の爪を切った")


@pytest.mark.parametrize(
    ("question", "named_note", "tag"),
    [
        pytest.param("喫茶店はいつ？", "喫茶店で休憩", "カフェ", id="variant"),
        pytest.param("園芸はいつ？", "園芸を楽しんだ", "ガーデニング", id="canonical tag"),
        pytest.param("運動はいつ？", "テニスをした", "ランニング", id="kind"),
    ],
)
def test_tag_matches_by_meaning(question, named_note, tag):
    tagged_entry = build_prompt_entry("いつもの", tags=(tag,))

    assert build_diary(named_note, tagged_entry).find_notes(question) == {named_note, "いつもの"}


def test_broader_tag_does_not_match():
    diary = build_diary(build_prompt_entry("いつもの", tags=("運動",)))

    assert diary.find_notes("テニスはいつ？") == set()


def test_pet_tag_stands_for_the_only_species_of_the_diary():
    assert PET_ENTRY.note in build_diary(PET_ENTRY, *CAT_NOTES).find_notes("猫のこと教えて")


def test_pet_tag_does_not_stand_for_another_species():
    assert build_diary(PET_ENTRY, *CAT_NOTES).find_notes("犬のこと教えて") == set()


def test_pet_tag_is_ambiguous_with_two_species():
    diary = build_diary(PET_ENTRY, *CAT_NOTES, "犬を洗った", "犬と昼寝")

    assert diary.find_notes("猫のこと教えて") == set(CAT_NOTES)
