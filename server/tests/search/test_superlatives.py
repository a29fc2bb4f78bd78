import pytest

from tests.support.diary import build_diary


@pytest.mark.parametrize(
    ("question", "expected_note", "other_note"),
    [
        ("一番高かった買い物は？", "靴を買った。1万2000円", "帽子を買った。9,800円"),
        ("いちばん安かったランチは", "ランチ 650円", "ランチ 1100円"),
        ("一番長く走ったのは？", "3km走った", "800m走った"),
        ("一番速かったマラソンは？", "マラソン 3時間58分", "マラソン 4時間2分"),
        ("熱が一番高かったのは？", "熱が39.1度", "熱が38度5分"),
        ("一番長かった散歩は？", "散歩 1時間半", "散歩 50分"),
        ("一番高かった買い物は？", "靴を買った。9800円", "本を買った。30万円の時計がほしい"),
    ],
)
def test_superlative_selects_one_amount(question, expected_note, other_note):
    assert build_diary(expected_note, other_note).find_notes(question) == {expected_note}


def test_superlative_without_amounts_is_not_asserted():
    prompt = build_diary("靴を買った").build_prompt("一番高かった買い物は？")

    assert prompt.facts.is_approximate


def test_answer_states_only_the_selected_amount():
    diary = build_diary("靴を9800円、コートを3万円で買った")

    assert diary.answer_question("一番高かった買い物は？").startswith(
        "一番高かった買い物は、3万円です。"
    )


def test_reported_amount_is_not_selected():
    diary = build_diary("靴を買った。9800円", "先輩が車を買った。400万円だって")

    assert diary.find_notes("一番高かった買い物は？") == {"靴を買った。9800円"}
