import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from hitokoma.ai.builtin.tags import select_tags
from hitokoma.ai.prompts import MAX_AI_TAG_COUNT


@pytest.mark.parametrize(
    ("note", "expected_tags"),
    [
        ("スタバで新作ラテ", ["カフェ", "コーヒー"]),
        ("ｽﾀﾊﾞで新作ﾗﾃ", ["カフェ", "コーヒー"]),
        ("海でかき氷", ["海", "かき氷", "スイーツ"]),
        ("替え玉2回した", ["ラーメン", "グルメ"]),
        ("スニーカー買った", ["買い物", "ファッション"]),
    ],
)
def test_specific_topics_precede_their_categories(note, expected_tags):
    assert select_tags(note, None, []) == expected_tags


def test_home_made_dish_is_tagged_as_cooking():
    assert select_tags("肉じゃが作った", None, []) == ["料理"]


def test_verb_in_the_name_of_a_dish_is_not_cooking():
    assert "料理" not in select_tags("焼き牡蠣を食べた", None, [])


def test_incidental_category_is_dropped_beside_another_topic():
    assert select_tags("電車で美術館へ", None, []) == ["美術館", "アート"]


def test_incidental_category_is_kept_when_it_is_the_only_topic():
    assert select_tags("コスモスがきれい", None, []) == ["花"]


@pytest.mark.parametrize("note", ["温泉行きたい", "来週は温泉の予定", "温泉は中止になった"])
def test_event_that_did_not_happen_is_not_tagged(note):
    assert "温泉" not in select_tags(note, None, ["温泉"])


def test_venue_in_the_place_name_is_a_topic():
    assert select_tags("でっかい！", "大阪市港区 海遊館", []) == ["水族館", "おでかけ"]


def test_town_in_the_place_name_is_not_a_topic():
    assert select_tags("ラーメン食べた", "杉並区 高円寺", []) == ["ラーメン", "グルメ"]


def test_place_abroad_is_tagged_with_its_country():
    assert select_tags("着いた", "台北", []) == ["台湾", "旅行"]


def test_existing_tag_replaces_the_topic_with_the_same_meaning():
    assert select_tags("子猫がかわいい", None, ["仕事", "にゃんこ"]) == ["にゃんこ", "ペット"]


def test_existing_tag_that_occurs_in_the_note_comes_first():
    assert select_tags("ポチと散歩", None, ["ポチ"]) == ["ポチ", "散歩"]


@pytest.mark.parametrize(("note", "tag"), [("パンダを見た", "パン"), ("駅のそばで散歩", "そば")])
def test_existing_tag_is_not_matched_by_a_homograph(note, tag):
    assert tag not in select_tags(note, None, [tag])


@pytest.mark.parametrize(
    ("note", "place_name", "expected_tags"),
    [
        ("テルミン触った", None, ["テルミン"]),
        ("七人の侍を観た", None, ["映画"]),
        ("なんかいい日だった", None, ["つぶやき"]),
        ("", "小樽市", ["おでかけ", "小樽"]),
        ("", None, []),
    ],
)
def test_entry_without_a_known_topic_gets_fallback_tags(note, place_name, expected_tags):
    assert select_tags(note, place_name, []) == expected_tags


WORDS = ["USJ", "で", "寿司", "と", "ビール", "母", "温泉", "🍰", "。", " ", "買った", "たい", "3"]
texts = st.lists(st.sampled_from(WORDS), max_size=15).map("".join) | st.text(max_size=20)


@settings(derandomize=True, deadline=None, database=None)
@given(note=texts, place_name=st.none() | texts, existing_tags=st.lists(texts, max_size=3))
def test_tags_are_unique_lowercase_and_limited(note, place_name, existing_tags):
    tags = select_tags(note, place_name, existing_tags)

    assert len(set(tags)) == len(tags) <= MAX_AI_TAG_COUNT
    assert all(tag and tag == tag.lower() for tag in tags)
