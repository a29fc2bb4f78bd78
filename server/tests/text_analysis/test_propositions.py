import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from hitokoma.text_analysis.entry_analysis import analyze_entry, decode_analysis, encode_analysis
from hitokoma.text_analysis.normalization import normalize_text
from hitokoma.text_analysis.roles import Role


def find_propositions(note):
    return analyze_entry(note, None).propositions


@pytest.mark.parametrize(
    ("note", "expected_texts"),
    [
        ("海で泳いで、かき氷を食べた", ["海で泳いで、", "かき氷を食べた"]),
        ("母は団子、私は甘酒", ["母は団子、", "私は甘酒"]),
        ("注射5500円、体重は2kg", ["注射5500円、", "体重は2kg"]),
        ("ルンバ、ついに買った", ["ルンバ、ついに買った"]),
        ("きれいな梅を見に行った", ["きれいな梅を見に行った"]),
    ],
)
def test_note_is_split_after_each_predicate_or_fragment(note, expected_texts):
    assert [item.text for item in find_propositions(note)] == expected_texts


@pytest.mark.parametrize(
    ("note", "text", "expected_role"),
    [
        ("母とランチ", "母", Role.COMPANION),
        ("友達3人で鍋", "友達", Role.COMPANION),
        ("両親も一緒に初詣", "両親", Role.COMPANION),
        ("姉に会った", "姉", Role.COMPANION),
        ("高橋家と花見", "高橋家", Role.COMPANION),
        ("岡本部長と寿司", "岡本部長", Role.COMPANION),
        ("ゆいとカフェ", "ゆい", Role.COMPANION),
        ("なっちゃんと海", "なっちゃん", Role.COMPANION),
        ("母と姉から花束", "母", Role.GIVER),
        ("姉に時計をもらった", "姉", Role.GIVER),
        ("姉が時計をくれた", "姉", Role.GIVER),
        ("娘にジャムを買った", "娘", Role.RECIPIENT),
        ("弟が車を買った", "弟", Role.AGENT),
        ("餃子とビール", "餃子", Role.THEME),
        ("タオル2500円で買った", "タオル", Role.THEME),
        ("富士山が見えた", "富士山", Role.THEME),
        ("多摩川を走った", "多摩川", Role.DESTINATION),
        ("札幌出張", "札幌", Role.DESTINATION),
        ("公園でお弁当", "公園", Role.SETTING),
        ("高校の同級生と", "高校", Role.MODIFIER),
        ("水仙はまだ蕾", "水仙", Role.TOPIC),
        ("病院に電話した", "病院", Role.OTHER),
    ],
)
def test_noun_gets_the_role_of_its_particle(note, text, expected_role):
    roles = {phrase.text: phrase.role for phrase in find_propositions(note)[0].phrases}

    assert roles[text] == expected_role


@pytest.mark.parametrize(
    "note",
    [
        "蟹を食べた",
        "蟹を食べてきました",
        "蟹食べちゃった泣",
        "蟹を食べる",
        "夜は蟹",
        "3年ぶりに蟹を食べた",
        "蟹を食べたけど、おいしくなかった",
        "蟹を食べた。雪降るかも",
    ],
)
def test_plain_statement_is_asserted(note):
    assert find_propositions(note)[0].is_asserted


@pytest.mark.parametrize(
    "note",
    [
        pytest.param("蟹は食べへん", id="regional negation"),
        pytest.param("蟹を食べたとか", id="hearsay particle"),
        pytest.param("蟹を食べたとのこと", id="quotation"),
        pytest.param("蟹を食べたそう", id="hearsay stem"),
        pytest.param("蟹を食べて、温泉に入ったらしい", id="hearsay over a chain"),
        pytest.param("蟹を食べるぞ", id="intention"),
        pytest.param("蟹を食べろ", id="imperative"),
        pytest.param("蟹を食べさせられる", id="causative"),
        pytest.param("蟹を食べた店が閉まる", id="relative clause"),
        pytest.param("去年は蟹を食べた", id="another day"),
        pytest.param("6月に結婚式", id="own date"),
        pytest.param("ケーキ屋さんごっこ", id="pretend play"),
    ],
)
def test_other_statement_is_not_asserted(note):
    assert not find_propositions(note)[0].is_asserted


@pytest.mark.parametrize(
    ("note", "expected_has_agent"),
    [
        ("夫は釣りへ。アジを釣った", True),
        ("夫は釣りへ。私はアジを焼いた", False),
        ("母が来て寿司を食べた", False),
    ],
)
def test_agent_continues_until_the_diarist_takes_part(note, expected_has_agent):
    assert bool(find_propositions(note)[-1].agent_keys) is expected_has_agent


WORDS = (
    "母",
    "寿司",
    "京都",
    "と",
    "は",
    "を",
    "で",
    "の",
    "食べ",
    "た",
    "、",
    "。",
    " ",
    "🍣",
    "3",
)
notes = st.lists(st.sampled_from(WORDS), max_size=10).map("".join)


@settings(max_examples=200, derandomize=True, deadline=None)
@given(note=notes)
def test_propositions_cover_the_whole_note(note):
    assert "".join(item.text for item in find_propositions(note)) == normalize_text(note)


def test_analysis_round_trips_through_its_encoding():
    analysis = analyze_entry("孫の美咲と上野へ。弟は寿司を食べた", "台東区")

    assert decode_analysis(encode_analysis(analysis)) == analysis
