import pytest

from tests.support.diary import build_diary, build_prompt_entry


@pytest.mark.parametrize(
    ("question", "note", "expected_values"),
    [
        ("どこに行った？", "多摩川を走った。富士山がくっきり", ("多摩川",)),
        ("どこに行った？", "浅草へ。スカイツリーが見えた", ("浅草",)),
        ("どこに行った？", "高校の同級生と伊豆へ。修学旅行に戻ったみたい", ("伊豆",)),
        ("どこに行った？", "鎌倉へ。家で餃子", ("鎌倉",)),
        ("どこに行った？", "銀座へ白髪染めに出かけた", ("銀座",)),
        ("何を食べた？", "昼はナポリタン。娘はホットドッグがよかったらしい", ("ナポリタン",)),
        ("何を食べた？", "夫はラーメン、私は餃子", ("餃子",)),
        ("夫は何を食べた？", "夫はラーメン、私は餃子", ("ラーメン",)),
        ("何を食べた？", "麻婆豆腐を作った。花椒入れすぎた", ("麻婆豆腐",)),
        ("何を食べた？", "スパイスからカレーを作った", ("カレー",)),
        ("何を食べた？", "湯豆腐は高いからやめてにしんそば", ("にしんそば",)),
        ("何を食べた？", "七草粥をいただきました", ("七草粥",)),
        ("何を飲んだ？", "忘年会。烏龍茶", ("烏龍茶",)),
        ("作った料理は？", "夕飯は麻婆豆腐を作った", ("麻婆豆腐",)),
        ("何を作った？", "ジャムを作った", ("ジャム",)),
        ("何を買った？", "カニ2杯8000円と鮭買った", ("カニ", "鮭")),
        ("何をあげた？", "母にカーディガン。兄からは花が届いた", ("カーディガン",)),
        ("何をもらった？", "母から電話。姉から花束", ("花束",)),
        ("咲いた花は？", "蝋梅が咲いた。水仙はまだ蕾", ("蝋梅",)),
        ("猫の名前は？", "猫のむぎが来た。孫の美咲が喜ぶ", ("むぎ",)),
        ("遊んだの誰？", "みゆとカラオケ。部活の高木くん", ("みゆ",)),
        ("誰と遊んだ？", "みゆとカラオケ。りなとけんかした", ("みゆ",)),
        ("誰とけんかした？", "みゆとカラオケ。りなとけんかした", ("りな",)),
        ("誰と行った？", "和子さんと植物園へ。娘にジャムを買った", ("和子さん",)),
        ("誰に会った？", "父の命日。姉と墓参り", ("姉",)),
        ("誰に会った？", "母からみかんが届いた。妹とランチ", ("妹",)),
        ("誰に会った？", "母が父と来た", ("母", "父")),
        ("時計をくれたのは誰？", "姉とランチ。母から時計", ("母",)),
        ("車を買ったのは誰？", "弟が車を買った。母とランチ", ("弟",)),
    ],
)
def test_values_have_the_role_that_the_question_asks_for(question, note, expected_values):
    evidence = build_diary(note).build_prompt(question).facts.evidence[0]

    assert (evidence.values, evidence.is_confirmed) == (expected_values, True)


def test_place_is_not_listed_as_a_person():
    diary = build_diary(*(build_prompt_entry("カフェへ", place_name="鎌倉市") for _ in range(5)))

    assert "鎌倉" not in diary.answer_question("カフェに誰と行った？")


def test_pet_named_after_food_is_not_a_dish():
    diary = build_diary("猫のきなこが来た", "今日もきなこ。夜は餃子")

    assert diary.answer_question("何を食べた？").startswith("食べたのは、餃子")


def test_entry_with_only_a_cue_is_omitted_beside_a_confirmed_value():
    diary = build_diary("マフラーを買った", "お年玉1万円")

    assert diary.find_notes("何を買った？") == {"マフラーを買った"}


def test_list_is_marked_as_partial_if_an_entry_has_no_value():
    diary = build_diary("姉とランチ", "姉と映画", "弟の家へ")

    assert diary.answer_question("誰に会った？").startswith("会った相手は、姉などです。")


def test_place_name_is_not_the_place_of_an_event_in_another_town():
    diary = build_diary(build_prompt_entry("大阪でたこ焼きを食べた", place_name="札幌市"))

    assert not diary.build_prompt("たこ焼きはどこで食べた？").facts.is_confirmed
