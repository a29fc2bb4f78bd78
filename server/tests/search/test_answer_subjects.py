import pytest

from tests.support.diary import build_diary, build_prompt_entry


@pytest.mark.parametrize(
    ("question", "expected_sentence"),
    [
        ("寿司を食べたのはいつ？", "寿司のことを書いたのは、6月10日（水）です。"),
        ("最後に寿司を食べたのは？", "見つかった中で最後の寿司の記録は、6月10日（水）です。"),
        ("今年、寿司を何回食べた？", "寿司の記録は、1件見つかりました。"),
        ("寿司はどこで食べた？", "寿司の記録にある場所は、小樽市です。"),
        ("寿司食べた？", "6月10日（水）に小樽市で「兄が寿司を食べた」と書いています。"),
    ],
)
def test_unconfirmed_question_gets_a_statement_about_the_record(question, expected_sentence):
    diary = build_diary(build_prompt_entry("兄が寿司を食べた", place_name="小樽市"))

    assert diary.answer_question(question).startswith(expected_sentence)


def test_nouns_that_only_a_verb_relates_are_not_joined():
    answer = build_diary("妻と仙台へ").answer_question("妻が仙台に来たのはいつ？")

    assert answer.startswith("関係がありそうな記録があるのは、")


def test_negative_question_is_not_answered_with_yes():
    assert build_diary("15分遅刻").answer_question("遅刻してないよね？").startswith("6月10日")


@pytest.mark.parametrize(
    "question", ["友達の子供はいつ生まれる？", "どら焼きは誰から？", "行きたい所はどこでしたか？"]
)
def test_question_without_a_grammatical_restatement_is_not_restated(question):
    diary = build_diary("友達の子供が生まれた", "母からどら焼き", "京都に行きたい")

    prompt = diary.build_prompt(question)

    assert (len(prompt.entries), prompt.facts.is_confirmed) == (1, False)


def test_passive_question_is_not_restated():
    assert not build_diary("息子を褒めた").build_prompt("褒められたのはいつ？").facts.is_confirmed


def test_most_frequent_value_of_another_person_is_not_the_diarists():
    answer = build_diary(*["兄が味噌ラーメンを食べた"] * 2).answer_question(
        "一番よく食べたラーメンは？"
    )

    assert answer.startswith("ラーメンの記録でいちばん多いのは、味噌ラーメン")
