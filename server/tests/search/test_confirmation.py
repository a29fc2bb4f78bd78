import pytest

from tests.support.diary import build_diary


@pytest.mark.parametrize(
    ("question", "note", "expected_subject"),
    [
        ("息子が熱を出したのはいつ？", "息子が熱を出して小児科へ", "息子が熱を出したの"),
        ("結婚式に行ったのはいつ？", "親友の結婚式", "結婚式に行ったの"),
        ("寿司を食べたのはいつ？", "母が来て寿司を食べた", "寿司を食べたの"),
        ("焼肉を食べたのはいつ？", "焼肉に行った", "焼肉を食べたの"),
        ("カレーを食べたのはいつ？", "私はカレー", "カレーを食べたの"),
        ("水仙はいつ咲いた？", "水仙が咲いた", "水仙が咲いたの"),
        ("トマトはいつ採れた？", "トマトを収穫した", "トマトが採れたの"),
        ("転んだのはいつ？", "凍った道で転倒", "転んだの"),
        ("母に会ったのはいつ？", "母が来た", "母に会ったの"),
        ("彼女とどこ行った？", "彼女と箱根へ", "彼女と行ったの"),
        ("冷蔵庫いくらで売れた？", "冷蔵庫を売った。8000円", "冷蔵庫が売れたの"),
        ("味噌仕込んだのいつ", "味噌を仕込んだ", "味噌を仕込んだの"),
        ("洗濯機いくらした？", "洗濯機を買った。21万円", "洗濯機"),
    ],
)
def test_confirmed_question_is_restated(question, note, expected_subject):
    assert build_diary(note).answer_question(question).startswith(f"{expected_subject}は、")


@pytest.mark.parametrize(
    ("question", "note"),
    [
        pytest.param("熱を出したのはいつ？", "息子が熱を出して小児科へ", id="another agent"),
        pytest.param("車を買ったのはいつ？", "弟が車を買った", id="another buyer"),
        pytest.param("結婚したのはいつ？", "親友の結婚式", id="another owner"),
        pytest.param("結婚したのはいつ？", "結婚15周年", id="anniversary"),
        pytest.param("孫が生まれたのはいつ？", "お孫さんが生まれたそう", id="hearsay"),
        pytest.param("実家に行ったのはいつ？", "犬を実家に預けた", id="place as recipient"),
        pytest.param("病院に何回行った？", "病院に電話した", id="place that is called"),
        pytest.param("小説を読んだのはいつ？", "小説を買った", id="another verb"),
        pytest.param("トマトを食べたのはいつ？", "トマトを出荷した", id="another verbal noun"),
        pytest.param("水仙はいつ咲いた？", "水仙の球根を植えた", id="noun as modifier"),
        pytest.param("父に会ったのはいつ？", "父の命日", id="person as modifier"),
        pytest.param("母に会ったのはいつ？", "母と電話した", id="phone call"),
        pytest.param("ケーキを食べたのはいつ？", "ケーキ屋さんごっこ", id="pretend play"),
        pytest.param("ひとりで映画を観たのはいつ？", "姉と映画を観た", id="missing circumstance"),
        pytest.param("残業した？", "今日は残業なし", id="lack"),
        pytest.param("水仙はもう咲いた？", "蝋梅が咲いた。水仙は蕾", id="verb of another noun"),
        pytest.param("初詣は母と行った？", "初詣。母にお守りを買う", id="recipient as companion"),
        pytest.param("ヨガ行った？", "ヨガさぼってこたつ", id="unknown verb"),
        pytest.param("ライブ行った？", "ライブは家で視聴", id="seen from home"),
        pytest.param("忘年会行った？", "忘年会いけず", id="cancellation"),
        pytest.param("妻に何をあげた？", "時計を買った。妻は留守", id="purchase as gift"),
        pytest.param("娘に何を買った？", "娘から花が届いた", id="giver as recipient"),
        pytest.param("母は何をもらった？", "母から時計をもらった", id="giver as agent"),
        pytest.param("冷蔵庫売った？", "冷蔵庫を捨てた", id="another verb of the class"),
        pytest.param("レッスンした？", "レッスンはお休みにしました", id="decision"),
        pytest.param("サッカーした？", "サッカーを見た", id="seen as done"),
        pytest.param(
            "京都でたこ焼き食べた？", "京都で寺を見て、大阪でたこ焼きを食べた", id="another town"
        ),
        pytest.param("アジ食べた？", "健太と釣り。アジ5匹", id="catch as meal"),
        pytest.param("牛乳飲んだ？", "スーパーで卵と牛乳", id="purchase as drink"),
    ],
)
def test_question_is_not_confirmed_by_its_words_in_other_roles(question, note):
    prompt = build_diary(note).build_prompt(question)

    assert (len(prompt.entries), prompt.facts.is_confirmed) == (1, False)
