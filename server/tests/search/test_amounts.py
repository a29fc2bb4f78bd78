import pytest

from tests.support.diary import build_diary


@pytest.mark.parametrize(
    "note", ["靴4290円", "靴を4290円で買った", "靴を購入。4290円", "靴、4290円"]
)
def test_amount_next_to_the_noun_is_stated(note):
    assert build_diary(note).answer_question("靴はいくら？").startswith("靴は、4290円です。")


@pytest.mark.parametrize(
    ("question", "note"),
    [
        pytest.param("熱は何度だった？", "息子が熱38度", id="another person's amount"),
        pytest.param("ピアスはいくら？", "ランチ3000円。ピアスを買った", id="another price"),
        pytest.param("お年玉はいくら？", "お年玉は兄5000円、妹2000円", id="several amounts"),
        pytest.param("餃子はいくら？", "ラーメンと餃子で1200円", id="total"),
        pytest.param("ビール何本飲んだ？", "ビール6本買った", id="another verb"),
    ],
)
def test_amount_of_something_else_is_only_quoted(question, note):
    assert (
        build_diary(note).answer_question(question) == f"6月10日（水）に「{note}」と書いています。"
    )


@pytest.mark.parametrize(
    ("question", "expected_note"), [("今の体重は？", "体重74kg"), ("猫の体重は？", "猫は4.2kg")]
)
def test_measurement_without_an_owner_is_the_diarists(question, expected_note):
    diary = build_diary("体重74kg", "猫は4.2kg", "娘の体重は20kg")

    assert diary.find_notes(question) == {expected_note}
