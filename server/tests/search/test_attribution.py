import pytest

from tests.support.diary import build_diary


@pytest.mark.parametrize(
    ("question", "note", "expected_subject"),
    [
        ("最後に熱を出したのはいつ？", "息子が熱を出して小児科へ", "発熱に関する最後の記録"),
        ("最後に病院に行ったのはいつ？", "母が入院したと連絡", "病院に関する最後の記録"),
        ("結婚したのはいつ？", "親友の結婚式", "結婚に関する記録があるの"),
        ("結婚したのはいつ？", "結婚15周年", "結婚に関する記録があるの"),
        ("実家に行ったのはいつ？", "犬を実家に預けた", "実家に関する記録があるの"),
        ("実家に帰ったのはいつ？", "実家に荷物を送った", "帰省に関する記録があるの"),
        ("病院に何回行った？", "病院に電話した", "病院に関する記録があるの"),
        ("小説を読んだのはいつ？", "小説を買った", "小説に関する記録があるの"),
        ("父に会ったのはいつ？", "父の命日", "父に関する記録があるの"),
        ("体重は？", "猫の体重は4.2kg", "記録にあるの"),
        ("熱は何度だった？", "息子が熱38度", "記録にあるの"),
        ("今年、寿司を何回食べた？", "兄が寿司を食べた", "この期間で寿司に関する記録があるの"),
    ],
)
def test_indirect_match_asserts_only_the_record(question, note, expected_subject):
    answer = build_diary(note).answer_question(question)

    assert answer.startswith(f"{expected_subject}は、")
    assert note in answer


@pytest.mark.parametrize(
    ("question", "note", "expected_subject"),
    [
        ("息子が熱を出したのはいつ？", "息子が熱を出して小児科へ", "息子が熱を出したの"),
        ("病院に行ったのはいつ？", "息子が熱を出して小児科へ", "病院に行ったの"),
        ("結婚式に行ったのはいつ？", "親友の結婚式", "結婚式に行ったの"),
        ("寿司を食べたのはいつ？", "母が来て寿司を食べた", "寿司を食べたの"),
        ("温泉に行ったのはいつ？", "兄が温泉に連れて行ってくれた", "温泉に行ったの"),
        ("カレーを食べたのはいつ？", "私はカレーを食べた", "カレーを食べたの"),
    ],
)
def test_direct_match_restates_the_question(question, note, expected_subject):
    assert build_diary(note).answer_question(question).startswith(f"{expected_subject}は、")


def test_indirect_match_is_not_answered_with_yes():
    assert not build_diary("親友の結婚式").answer_question("結婚した？").startswith("はい")


@pytest.mark.parametrize(
    ("question", "note", "expected_values"),
    [
        ("どこに行った？", "多摩川を走った。富士山がくっきり", ("多摩川",)),
        ("どこに行った？", "浅草へ。スカイツリーが見えた", ("浅草",)),
        ("何を食べた？", "昼はナポリタン。娘はホットドッグがよかったらしい", ("ナポリタン",)),
        ("娘は何を食べた？", "娘とうどん。娘はピザがよかったらしい", ("うどん",)),
        ("何を食べた？", "夫はラーメン、私は餃子", ("餃子",)),
        ("何を食べた？", "麻婆豆腐を作った。花椒入れすぎた", ("麻婆豆腐",)),
        ("何を食べた？", "スパイスからカレーを作った", ("カレー",)),
        ("何を食べた？", "餃子にラー油", ("餃子",)),
        ("作った料理は？", "夕飯は麻婆豆腐を作った", ("麻婆豆腐",)),
        ("誰に会った？", "父の命日。姉と墓参り", ("姉",)),
        ("誰に会った？", "母からみかんが届いた。妹とランチ", ("妹",)),
        ("誰に会った？", "母が父と来た", ("母", "父")),
        ("何を作った？", "ジャムを作った", ("ジャム",)),
    ],
)
def test_values_are_objects_of_the_questions_action(question, note, expected_values):
    assert build_diary(note).build_prompt(question).facts.evidence[0].values == expected_values


@pytest.mark.parametrize(
    ("question", "expected_note"), [("今の体重は？", "体重74kg"), ("猫の体重は？", "猫は4.2kg")]
)
def test_measurement_without_an_owner_is_the_diarists(question, expected_note):
    diary = build_diary("体重74kg", "猫は4.2kg", "娘の体重は20kg")

    assert diary.find_notes(question) == {expected_note}


@pytest.mark.parametrize("absence", ["風邪で来られず残念", "来れなかった", "都合がつかず"])
def test_absent_person_is_not_a_companion(absence):
    diary = build_diary(f"佐藤さんと箱根に一泊。田中さんは{absence}")

    statement, _quotation = diary.answer_question("箱根には誰と行った？").split("。", 1)

    assert statement.endswith("は、佐藤さんです")


def test_occasion_is_not_the_gift():
    diary = build_diary("夫のお誕生日。プレゼントはセーター")

    assert "お誕生日です" not in diary.answer_question("夫の誕生日に何をあげた？")


def test_planting_does_not_confirm_flowering():
    answer = build_diary("水仙の球根を植えた").answer_question("水仙はいつ咲いた？")

    assert "咲いたの" not in answer


@pytest.mark.parametrize(
    ("question", "note"),
    [("水仙はいつ咲いた？", "水仙が咲いた"), ("トマトはいつ採れた？", "トマトが採れた")],
)
def test_subject_of_an_intransitive_verb_takes_ga(question, note):
    assert build_diary(note).answer_question(question).startswith(f"{note}のは、")
