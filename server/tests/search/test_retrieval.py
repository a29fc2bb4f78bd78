from dataclasses import replace

import pytest

from hitokoma.text_analysis.entry_analysis import analyze_entry
from tests.support.diary import build_diary, build_prompt_entry

UNRELATED_NOTES = ("洗濯物がよく乾いた", "会議が長引いた", "駅前で本を買った")


@pytest.mark.parametrize(
    ("question", "note"),
    [
        pytest.param("ﾄﾞﾄｰﾙ　いつ　行った", "ドトールで休憩", id="width and spacing"),
        pytest.param("ikeaで何買った？", "ＩＫＥＡで椅子を買った", id="letter case"),
        pytest.param("すいぞくかんいったのいつ", "水族館でクラゲを見た", id="kana only"),
        pytest.param("餃子食うたんいつやったっけ", "ぎょうざ定食", id="Kansai speech"),
        pytest.param("マクドナルドに行ったのは？", "マクドで休憩", id="abbreviation"),
        pytest.param("patagoniaで何買った？", "パタゴニアで帽子を買った", id="transliteration"),
        pytest.param("お寿司を食べたのはいつ？", "今夜は🍣", id="emoji"),
        pytest.param("甘いものは何を食べた？", "おやつにエクレア", id="concept hierarchy"),
        pytest.param("サウナに行ったのはいつ？", "ロウリュが熱かった", id="cue"),
        pytest.param("熱が出たのはいつ？", "38.7度。一日中寝ていた", id="implication"),
        pytest.param("潮干狩りはいつ？", "熊手を持ってバケツいっぱい", id="typical words"),
        pytest.param("四国に行ったのはいつ？", "道後温泉に到着", id="gazetteer"),
        pytest.param("炊飯器を購入したのはいつ？", "炊飯器をポチった", id="verb class"),
        pytest.param("いつきと何した？", "いつきとキャッチボール", id="hiragana name"),
        pytest.param("ゆうこと会ったのはいつ？", "ゆうちゃんに会った", id="nickname"),
        pytest.param("高田さんと会ったのは？", "髙田さんとお茶", id="kanji variant"),
        pytest.param("最後のしゃけんはいつ？", "車検に出した", id="hiragana in a question"),
        pytest.param("毛布を出したのはいつ？", "もうふを出した", id="hiragana in a note"),
        pytest.param("ニトリで何買った？", "NITORIでカーテン", id="romanized shop"),
        pytest.param("モルカリンタを見たのはいつ？", "モルカリを見た", id="unlisted abbreviation"),
        pytest.param("餃子を食べたのはいつかのう", "ぎょうざ定食", id="regional particle"),
        pytest.param(
            "フードコートに行ったのは？", "フードコートで昼", id="interrogative in a word"
        ),
        pytest.param("病気をしたのはいつ？", "髄膜炎だった", id="compound head"),
        pytest.param("テニスの道具は何を買った？", "ラケットを買った", id="equipment"),
        pytest.param("加湿器を買ったのはいつ？", "加湿器、6800円", id="price as purchase"),
        pytest.param("買ったりもらったりした食器は？", "急須を買った", id="either action"),
        pytest.param("体調どう？", "風邪で寝込む", id="general word"),
        pytest.param("今年の目標は？", "目標は毎日5km走ること", id="intention"),
        pytest.param("掃除したのいつ？", "換気扇をぴかぴかに", id="described housework"),
        pytest.param("真鯛を釣ったのはどこ？", "真鯛3キロ", id="detail without the verb"),
        pytest.param("中島さんの仕事は？", "中島さんは消防士", id="attribute"),
        pytest.param("ラーメン屋に行ったのはいつ？", "並んで醤油ラーメン", id="shop of a dish"),
        pytest.param("前に美容院行ってからどれくらい？", "美容院へ", id="previous visit"),
        pytest.param("初給料いくらだった？", "初給料48000円", id="different tokens"),
        pytest.param("ワクチン代いくら？", "ワクチン6600円", id="fee"),
        pytest.param("なんでプールやめた？", "熱でプールはキャンセル", id="reason"),
        pytest.param("バイク買ったの誰？", "木村さんがバイク買ったらしい", id="reported agent"),
    ],
)
def test_finds_a_note_in_other_words(question, note):
    diary = build_diary(note, *UNRELATED_NOTES)

    assert diary.find_notes(question) == {note}


@pytest.mark.parametrize(
    ("question", "note"),
    [
        pytest.param("屋久島に行ったのはいつ？", "いつか屋久島に行きたい", id="wish"),
        pytest.param("遠足はどこに行った？", "遠足は雨で中止", id="cancellation"),
        pytest.param("金沢に行ったのはいつ？", "同僚に金沢のお土産をもらった", id="souvenir"),
        pytest.param("パリに行ったことある？", "テレビでパリの街並みを見た", id="broadcast"),
        pytest.param("長崎に行ったのはいつ？", "夫は今日から長崎", id="another person's trip"),
        pytest.param("犬の記録を見せて", "猫が膝で寝ている", id="sibling concept"),
        pytest.param("石田さんと会ったのはいつ？", "石川さんと会った", id="another name"),
        pytest.param("自転車を買ったのはいつ？", "自転車で川沿いを走った", id="strict action"),
        pytest.param("こんにちは", "いい天気", id="no question"),
        pytest.param("わたしは何歳？", "いい天気", id="amount that no note states"),
        pytest.param("水族館に行ったのはいつ？", "水族館のお誘い", id="invitation"),
        pytest.param("マラソンに出たのはいつ？", "マラソンは欠場", id="withdrawal"),
        pytest.param("遊園地に行ったのは？", "遊園地の件。父の都合で延期", id="distant marker"),
        pytest.param("手術をしたのはいつ？", "手術はせず帰宅", id="negated occurrence"),
        pytest.param("入院したのはいつ？", "結局入院しなかった", id="negated verbal noun"),
        pytest.param("ライブに行ったのは？", "ライブのチケットを譲る", id="weak sign of absence"),
        pytest.param("温泉に行ったのは？", "母は温泉の日", id="another person's outing"),
        pytest.param("けがをしたのはいつ？", "雨やけど出かける", id="Kansai conjunction"),
        pytest.param("けがをしたのはいつ？", "言われたんやけど", id="final Kansai conjunction"),
        pytest.param("なくしたのいつ？", "財布なくしたと思ったら机にあった", id="mistaken belief"),
        pytest.param("朝ごはん食べたのいつ？", "朝ごはん抜き", id="omission"),
        pytest.param("キャンプしたのはいつ？", "煙の匂いでキャンプを思い出した", id="recollection"),
        pytest.param("行きたい場所は？", "カフェで休憩。早く寝たい", id="unrelated wish"),
    ],
)
def test_abstains(question, note):
    diary = build_diary(note, *UNRELATED_NOTES)

    assert diary.find_notes(question) == set()


def test_word_inside_a_sentence_is_found_among_300_entries():
    diary = build_diary("友達と浅草で天ぷらを食べた", *UNRELATED_NOTES * 100)

    assert diary.find_notes("浅草") == {"友達と浅草で天ぷらを食べた"}


def test_period_is_applied_before_the_entry_limit():
    diary = build_diary(build_prompt_entry("港のカフェ", "2026-09-05"), *["カフェで読書"] * 199)

    assert diary.find_notes("先月どこのカフェに行った?") == {"港のカフェ"}


def test_date_phrase_can_be_ignored():
    diary = build_diary(build_prompt_entry("港のカフェ", "2025-02-01"))

    assert diary.find_notes("先月どこのカフェに行った?", use_date_range=False) == {"港のカフェ"}


def test_every_named_thing_must_be_in_the_same_entry():
    diary = build_diary("姉と買い物", "ひとりでカラオケ")

    assert diary.find_notes("姉とカラオケに行ったのはいつ？") == set()


def test_question_about_a_wish_finds_the_wish():
    diary = build_diary("屋久島に行きたい", "鎌倉に行った")

    assert diary.find_notes("行きたいって書いた場所は？") == {"屋久島に行きたい"}


def test_excluded_term_removes_its_entries():
    diary = build_diary("塩ラーメン", "きつねうどん")

    assert diary.find_notes("ラーメン以外で食べた麺類は？") == {"きつねうどん"}


def test_either_of_two_alternatives_matches():
    diary = build_diary("動物園へ", "水族館へ", "美術館へ")

    assert diary.find_notes("動物園や水族館に行ったのはいつ？") == {"動物園へ", "水族館へ"}


def test_introduced_name_stands_for_its_role():
    diary = build_diary("孫の美咲が生まれた", "美咲と動物園へ", "妻と動物園へ")

    assert diary.find_notes("孫と動物園に行ったのはいつ？") == {"美咲と動物園へ"}


def test_question_for_a_name_finds_the_entry_that_introduces_it():
    diary = build_diary("猫のむぎが来た", "猫が膝で寝ている")

    assert diary.find_notes("猫の名前は？") == {"猫のむぎが来た"}


def test_pet_is_dropped_from_a_question_before_its_verb():
    diary = build_diary("朝から3回吐いた", "猫が膝で寝ている")

    assert diary.find_notes("猫が吐いたのはいつ？") == {"朝から3回吐いた"}


def test_summary_of_a_person_includes_plans():
    notes = {"和子さんと歌舞伎", "和子さんと文楽へ行く約束"}

    assert build_diary(*notes).find_notes("和子さん") == notes


def test_meal_is_recognized_by_its_hour():
    diary = build_diary(
        build_prompt_entry("親子丼", "2026-10-19T12:10"),
        build_prompt_entry("肉じゃが", "2026-10-19T19:30"),
    )

    assert diary.find_notes("昨日の晩ごはんは？") == {"肉じゃが"}


def test_outings_leave_out_places_of_the_daily_routine():
    diary = build_diary(
        build_prompt_entry("のんびり", place_name="自宅"),
        build_prompt_entry("風が気持ちいい", place_name="横浜市 山下公園"),
    )

    assert diary.find_notes("6月はどこに行った？") == {"風が気持ちいい"}


def test_place_without_a_visit_is_ignored_in_a_diary_that_records_places():
    outings = [build_prompt_entry("散歩", place_name="横浜市") for _ in range(20)]
    diary = build_diary("クイズの答えは函館", *outings)

    assert diary.find_notes("函館に行ったのはいつ？") == set()


@pytest.mark.parametrize("note", ["函館でイカ刺し", "函館。風が強い", "函館は寒かった"])
def test_stated_visit_needs_no_place_name(note):
    outings = [build_prompt_entry("散歩", place_name="横浜市") for _ in range(20)]
    diary = build_diary(note, *outings)

    assert diary.find_notes("函館に行ったのはいつ？") == {note}


def test_event_called_off_in_the_period_is_not_replaced_by_a_similar_one():
    diary = build_diary("将棋大会は中止", "父と将棋")

    assert diary.find_notes("今年の将棋大会はどうだった？") == set()


def test_rural_district_locates_an_unlisted_town():
    diary = build_diary(build_prompt_entry("川がきれい", place_name="吾川郡仁淀川町"))

    assert diary.find_notes("高知県に行ったのはいつ？") == {"川がきれい"}


def test_unlisted_spot_belongs_to_the_surrounding_trip_abroad():
    diary = build_diary(
        build_prompt_entry("到着", "2026-03-01", "ヘルシンキ"),
        build_prompt_entry("旧市街", "2026-03-02", "ポルヴォー"),
    )

    assert diary.find_notes("フィンランドではどこに行った？") == {"到着", "旧市街"}


@pytest.mark.parametrize("place_name", ["龍上海", "横浜市 ミラノ食堂"])
def test_foreign_place_in_a_shop_name_is_no_trip(place_name):
    diary = build_diary(build_prompt_entry("お昼", place_name=place_name))

    assert diary.find_notes("海外に行ったのはいつ？") == set()


def test_foreign_place_after_an_unlisted_region_is_a_trip():
    diary = build_diary(build_prompt_entry("お昼", place_name="イル・ド・フランス地域圏 パリ"))

    assert diary.find_notes("海外に行ったのはいつ？") == {"お昼"}


def test_new_diary_has_no_inferred_trips():
    diary = build_diary(
        *[build_prompt_entry("昼寝", place_name="千葉県 船橋市") for _ in range(2)],
        build_prompt_entry("会議", place_name="東京都 港区"),
    )

    assert diary.find_notes("出張はいつ？") == set()


def test_question_about_oneself_leaves_out_other_people():
    diary = build_diary("風邪で寝込む", "息子が風邪")

    assert diary.find_notes("私が風邪をひいたのはいつ？") == {"風邪で寝込む"}


def test_counted_holiday_spans_every_year():
    diary = build_diary(
        build_prompt_entry("実家に帰る", "2025-08-14"), build_prompt_entry("帰省", "2026-08-14")
    )

    assert diary.find_notes("お盆に何回帰省した？") == {"実家に帰る", "帰省"}


def test_category_includes_a_member_that_is_only_described():
    diary = build_diary("風邪で寝込む", "天井がぐるぐる")

    assert diary.find_notes("体調不良だったのはいつ？") == {"風邪で寝込む", "天井がぐるぐる"}


def test_users_own_tag_matches():
    diary = build_diary(build_prompt_entry("今日の一枚", tags=("ねこ部",)), *UNRELATED_NOTES)

    assert diary.find_notes("ねこ部") == {"今日の一枚"}


def test_replaced_entry_no_longer_matches_its_old_text():
    entry = build_prompt_entry("動物園へ")
    diary = build_diary(entry)

    diary.index.put_entry(replace(entry, note="水族館へ"), analyze_entry("水族館へ", None))

    assert diary.find_notes("動物園") == set()


def test_removed_entry_no_longer_matches():
    entry = build_prompt_entry("動物園へ")
    diary = build_diary(entry)

    diary.index.remove_entry(entry.id)

    assert diary.find_notes("動物園") == set()


@pytest.mark.parametrize("note", ["ポチの散歩", "今日もポチと散歩", "ポチ、元気", "うちのポチ"])
def test_noun_spelled_like_a_verb_stem_is_not_the_action(note):
    assert build_diary(note).find_notes("なに買った？") == set()


@pytest.mark.parametrize("note", ["靴をポチ。", "靴ポチした", "靴をポチった"])
def test_verb_stem_as_a_predicate_is_the_action(note):
    assert build_diary(note).find_notes("なに買った？") == {note}
