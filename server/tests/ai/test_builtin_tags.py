import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from hitokoma.ai.prompts import MAX_AI_TAG_COUNT
from tests.support.tags import get_tags


@pytest.mark.parametrize(
    ("note", "expected_tag"),
    [
        ("スタバで新作ラテ", "カフェ"),
        ("替え玉2回した", "ラーメン"),
        ("スニーカー買った", "買い物"),
        ("38.5度でダウン", "発熱"),
        ("朝から代かき", "農作業"),
        ("納戸のものを処分", "片付け"),
        ("ケアマネさんが来た", "介護"),
        ("回覧板をまわす", "町内会"),
        ("炉開きに招かれた", "茶道"),
        ("新人戦でベンチ入り", "部活"),
    ],
)
def test_entry_gets_a_category_that_it_does_not_name(note, expected_tag):
    assert expected_tag in get_tags(note)


@pytest.mark.parametrize(
    ("note", "expected_tag"),
    [("オムライス作った", "オムライス"), ("腕時計とまった", "腕時計"), ("🍣", "寿司")],
)
def test_short_note_is_tagged_with_the_concept_that_it_names(note, expected_tag):
    assert expected_tag in get_tags(note)


def test_noun_within_a_cue_is_tagged():
    assert "こたつ" in get_tags("こたつを出す")


@pytest.mark.parametrize(
    ("note", "word"),
    [("ブスすぎて無理", "ブス"), ("ダメ人間", "ダメ人間"), ("寝坊。オワタ", "オワタ")],
)
def test_noun_outside_the_vocabulary_is_not_a_tag(note, word):
    assert word not in get_tags(note)


def test_rare_subject_is_tagged_only_with_its_category():
    assert get_tags("埼京線ぎゅうぎゅう") == ["電車"]


def test_rare_subject_that_the_diary_uses_is_tagged():
    assert "埼京線" in get_tags("埼京線ぎゅうぎゅう", existing_tags=["埼京線"])


@pytest.mark.parametrize("note", ["味噌ラーメン", "塩ラーメン"])
def test_kinds_of_a_dish_share_the_tag_of_their_head_noun(note):
    assert [tag for tag in get_tags(note) if "ラーメン" in tag] == ["ラーメン"]


@pytest.mark.parametrize(
    ("note", "word"),
    [("満員電車むり", "満員電車むり"), ("バス乗り遅れた", "乗り遅れる"), ("www", "www")],
)
def test_word_that_is_no_noun_is_not_a_tag(note, word):
    assert word not in get_tags(note)


@pytest.mark.parametrize(("note", "is_expected"), [("グミうま", False), ("うまに乗った", True)])
def test_clipped_adjective_is_not_read_as_a_noun(note, is_expected):
    assert ("馬" in get_tags(note)) is is_expected


@pytest.mark.parametrize(
    ("note", "tag"),
    [
        ("財布なくした", "金欠"),
        ("タピオカ飲んだ", "体調不良"),
        ("水をたくさん飲む", "お酒"),
        ("尊すぎて死んだ", "訃報"),
        ("イルミネーションのあと、展望台から夜景を見た", "デート"),
    ],
)
def test_sensitive_tag_is_not_guessed(note, tag):
    assert tag not in get_tags(note, existing_tags=[tag])


@pytest.mark.parametrize("note", ["猫のむぎが、窓辺でひなたぼっこ", "動物病院でワクチン接種"])
def test_species_is_not_guessed(note):
    assert "犬" not in get_tags(note, existing_tags=["ペット", "犬"])


@pytest.mark.parametrize("note", ["味噌ラーメン", "会社の近くで味噌ラーメンを食べた"])
def test_date_alone_suggests_no_tag(note):
    assert "クリスマス" not in get_tags(note, occurred_at="2026-12-24T12:00+09:00")


@pytest.mark.parametrize("note", ["ただいま", "今日はなんだかよくわからない一日だった"])
def test_diary_alone_suggests_no_tag(note):
    assert get_tags(note, existing_tags=["育児", "子ども"]) == ["日常"]


@pytest.mark.parametrize(("time", "is_expected"), [("12:00", True), ("20:00", False)])
def test_guessed_meal_matches_the_hour(time, is_expected):
    tags = get_tags("社食で日替わりの生姜焼き定食を食べた", occurred_at=f"2026-06-10T{time}+09:00")

    assert ("ランチ" in tags) is is_expected


@pytest.mark.parametrize("note", ["セールで服を買った #節約", "セールで服を買った＃節約"])
def test_hashtag_comes_first(note):
    assert get_tags(note)[0] == "節約"


@pytest.mark.parametrize(("note", "word"), [("散歩 #12", "12"), ("example.com/a#top", "top")])
def test_number_or_url_fragment_is_no_hashtag(note, word):
    assert word not in get_tags(note)


def test_half_width_kana_gives_the_same_tags():
    assert get_tags("ｽﾀﾊﾞで新作ﾗﾃ") == get_tags("スタバで新作ラテ")


@pytest.mark.parametrize(("existing_tags", "is_expected"), [(["散歩"], True), ([], False)])
def test_uncertain_guess_adds_no_new_tag_to_the_diary(existing_tags, is_expected):
    tags = get_tags("駅まで歩いていたら知らない人に道を聞かれた", existing_tags=existing_tags)

    assert ("散歩" in tags) is is_expected


def test_subject_is_tagged_in_the_word_of_the_diarist():
    assert "スタバ" in get_tags("スタバで新作ラテ")


def test_outing_gets_its_place_season_and_subject():
    assert set(get_tags("海でかき氷", occurred_at="2026-08-01T15:00+09:00")) == {
        "海",
        "夏",
        "かき氷",
    }


def test_synonyms_share_one_tag():
    assert {"育児", "子育て"}.intersection(get_tags("子育てはたいへん")) == {"育児"}


def test_home_as_the_place_name_does_not_change_the_tags():
    assert get_tags("カレーを作った", "自宅") == get_tags("カレーを作った")


def test_home_made_dish_is_cooking_instead_of_dining():
    assert {"料理", "外食", "グルメ"}.intersection(get_tags("肉じゃが作った")) == {"料理"}


def test_verb_in_the_name_of_a_dish_is_not_cooking():
    assert "料理" not in get_tags("焼き牡蠣を食べた")


@pytest.mark.parametrize(
    ("note", "tag"),
    [("散歩した。看板に「ラーメン」の文字", "ラーメン"), ("コストコでディナーロール", "ディナー")],
)
def test_quoted_or_modifying_word_is_not_a_topic(note, tag):
    assert tag not in get_tags(note)


@pytest.mark.parametrize("note", ["温泉行きたい", "来週は温泉の予定", "温泉は中止になった"])
def test_event_that_did_not_happen_is_not_tagged(note):
    assert "温泉" not in get_tags(note, existing_tags=["温泉"])


@pytest.mark.parametrize("note", ["沖縄行きたい", "寿司食べたい"])
def test_wish_gets_no_related_event(note):
    assert get_tags(note) == ["願望"]


@pytest.mark.parametrize("note", ["喉いたい", "足いたい"])
def test_pain_in_hiragana_is_not_a_wish(note):
    assert "願望" not in get_tags(note)


def test_cancelled_event_keeps_its_life_area():
    assert set(get_tags("出張は中止になった", existing_tags=["仕事"])) == {"仕事", "中止"}


@pytest.mark.parametrize("note", ["コーヒー飲んだ", "紅茶を飲みながら読書", "タピオカ飲んだ"])
def test_soft_drink_is_not_tagged_as_alcohol(note):
    assert "お酒" not in get_tags(note)


def test_sensitive_tag_with_evidence_is_tagged():
    assert "お酒" in get_tags("ビールうまい")


@pytest.mark.parametrize(("existing_tags", "is_expected"), [(["育児"], True), ([], False)])
def test_frequent_tag_of_the_diary_explains_a_name(existing_tags, is_expected):
    tags = get_tags("はるとが9時すぎにやっと寝てくれた", existing_tags=existing_tags)

    assert ("育児" in tags) is is_expected


def test_existing_tag_replaces_the_topic_with_the_same_meaning():
    assert get_tags("猫がかわいい", existing_tags=["仕事", "にゃんこ"]) == ["にゃんこ", "ペット"]


def test_existing_tag_that_occurs_in_the_note_comes_first():
    assert get_tags("朝の日課で散歩", existing_tags=["日課"])[0] == "日課"


@pytest.mark.parametrize(("note", "tag"), [("パンダを見た", "パン"), ("駅のそばで散歩", "そば")])
def test_existing_tag_is_not_matched_by_a_homograph(note, tag):
    assert tag not in get_tags(note, existing_tags=[tag])


@pytest.mark.parametrize(
    ("note", "place_name", "expected_tags"),
    [
        ("あああ", None, ["日常"]),
        ("オーロラが見たい", None, ["願望"]),
        ("今年の目標は早寝早起き", None, ["目標"]),
        ("", None, []),
        ("", "自宅", []),
    ],
)
def test_entry_without_a_topic_gets_fallback_tags(note, place_name, expected_tags):
    assert get_tags(note, place_name) == expected_tags


@pytest.mark.parametrize(("spot_name", "is_expected"), [("代々木公園", True), ("神南2-1-1", False)])
def test_entry_without_a_note_is_tagged_with_a_named_spot(spot_name, is_expected):
    assert (spot_name in get_tags("", f"渋谷区 {spot_name}")) is is_expected


WORDS = ["USJ", "で", "寿司", "と", "ビール", "母", "温泉", "🍰", "。", " ", "買った", "たい", "3"]
texts = st.lists(st.sampled_from(WORDS), max_size=15).map("".join) | st.text(max_size=20)


@settings(derandomize=True, deadline=None, database=None)
@given(note=texts, place_name=st.none() | texts, existing_tags=st.lists(texts, max_size=3))
def test_tags_are_unique_lowercase_and_limited(note, place_name, existing_tags):
    tags = get_tags(note, place_name, existing_tags)

    assert len(set(tags)) == len(tags) <= MAX_AI_TAG_COUNT
    assert all(tag and tag == tag.lower() for tag in tags)


def test_funeral_gets_no_festive_tag():
    note = "叔父の葬儀。久しぶりに親戚が集まった"

    assert "正月" not in get_tags(note, existing_tags=["正月"], occurred_at="2027-01-06T12:00")


def test_dish_beside_the_main_subject_is_tagged():
    assert "ラーメン" in get_tags("動物園でレッサーパンダを見て、お昼はラーメン。")


def test_birthday_of_a_mother_in_may_is_not_mothers_day():
    assert "母の日" not in get_tags(
        "母の誕生日。いちごのケーキでお祝いした。", occurred_at="2026-05-21T15:00+09:00"
    )


def test_two_people_are_not_guessed_to_be_married():
    assert "夫婦" not in get_tags(
        "家でクリスマス。ケーキはふたりで食べきった。", occurred_at="2026-12-24T15:00+09:00"
    )
