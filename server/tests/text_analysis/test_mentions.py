import pytest

from hitokoma.text_analysis.concepts import load_concepts
from hitokoma.text_analysis.mentions import find_mentions
from hitokoma.text_analysis.term_matcher import Span
from hitokoma.text_analysis.tokenizer import tokenize_text


def find_concepts(text):
    return find_mentions(tokenize_text(text)).concepts


def find_places(text):
    return find_mentions(tokenize_text(text)).places


def find_concept_names(text, is_implied=False):
    return [item.concept.name for item in find_concepts(text) if item.is_implied == is_implied]


def find_place_names(text):
    return [mention.place.name for mention in find_places(text)]


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("ｽﾀﾊﾞに寄った", "スターバックス"),
        ("ＳＴＡＲＢＵＣＫＳ", "スターバックス"),
        ("らーめん食べた", "ラーメン"),
        ("今日は🍜！", "ラーメン"),
        ("すいぞくかんに行った", "水族館"),
        ("ねこがいた", "猫"),
        ("トイストーリー", "トイ・ストーリー"),
        ("apple watch", "スマートウォッチ"),
    ],
)
def test_spelling_variant_names_the_concept(text, expected_name):
    assert find_concept_names(text) == [expected_name]


@pytest.mark.parametrize("text", ["髪を切る", "髪切った", "髪をちょっと切りました"])
def test_phrase_matches_across_inflection_particles_and_adverbs(text):
    assert find_concept_names(text) == ["美容院"]


def test_longest_term_wins_and_has_its_span():
    [mention] = find_concepts("今日は味噌ラーメン。")

    assert mention.concept.name == "味噌ラーメン"
    assert mention.span == Span("味噌ラーメン", start=3, end=9, token_start=2, token_end=4)


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("おみくじ引いた", "神社"),
        ("湯畑を見た", "温泉"),
        ("一蘭に並んだ", "ラーメン"),
        ("犬小屋", "犬"),
    ],
)
def test_cue_or_modifier_only_implies_the_concept(text, expected_name):
    assert expected_name in find_concept_names(text, is_implied=True)
    assert expected_name not in find_concept_names(text)


@pytest.mark.parametrize(
    "text",
    [
        "いるかと思った",
        "そばにいる",
        "山ほどある",
        "腹パン",
        "3本あった",
        "専門家",
        "ちゃんとやる",
        "手を上げた",
        "753",
    ],
)
def test_homograph_is_no_concept(text):
    assert find_concepts(text) == []


@pytest.mark.parametrize(
    "text",
    ["何をした", "なんでだろう", "いつどこへ行った", "誰と会った", "いくらだった", "最後は何回目"],
)
def test_question_words_mention_nothing(text):
    assert [*find_concepts(text), *find_places(text)] == []


def test_particle_does_not_join_the_next_word():
    assert find_concept_names("今日はスキー") == ["スキー"]


@pytest.mark.parametrize(
    ("name", "ancestor_name"),
    [("パフェ", "甘いもの"), ("パスタ", "麺類"), ("パスタ", "イタリアン"), ("頭痛", "体調不良")],
)
def test_concept_is_a_kind_of_its_ancestors(name, ancestor_name):
    assert load_concepts()[name].is_kind_of(ancestor_name)


def test_concept_is_no_kind_of_its_sibling():
    assert not load_concepts()["もつ鍋"].is_kind_of("キムチ鍋")


@pytest.mark.parametrize(
    ("text", "area_name"),
    [
        ("小樽に着いた", "北海道"),
        ("ｕｓｊ", "関西"),
        ("箱根町", "神奈川県"),
        ("富士山", "山梨県"),
        ("富士山", "静岡県"),
        ("草津", "群馬県"),
        ("草津市", "滋賀県"),
        ("タイへ", "海外"),
    ],
)
def test_place_is_within_its_area(text, area_name):
    [mention] = find_places(text)

    assert mention.place.is_within(area_name)


def test_place_name_inside_a_longer_one_is_ignored():
    assert find_place_names("東京都") == ["東京都"]


def test_shared_short_name_is_the_larger_area():
    assert find_place_names("京都") == ["京都府"]


def test_ward_of_another_city_is_ignored():
    assert find_place_names("大阪市港区") == ["大阪市"]


@pytest.mark.parametrize(
    "text",
    ["山口さんに会った", "宮崎と飲んだ", "行方を探す", "日光を浴びた", "食べたい", "沖縄そば"],
)
def test_homograph_is_no_place(text):
    assert find_places(text) == []


@pytest.mark.parametrize(
    ("text", "expected"), [("北海道物産展", False), ("京都のお土産", False), ("京都で散歩", True)]
)
def test_place_that_describes_something_else_is_no_location(text, expected):
    assert [mention.is_location for mention in find_places(text)] == [expected]


def test_sight_mentions_its_concept_instead_of_the_words_in_its_name():
    assert find_concept_names("白い恋人パーク") == ["名所"]
