from hitokoma.search.concept_model import load_concept_model
from hitokoma.text_analysis.concepts import load_concepts
from tests.support.diary import build_diary, build_prompt_entry

DESCRIPTION = "下りで膝の外側が痛い。整形外科で診てもらった"


def test_described_concept_is_an_approximate_match():
    prompt = build_diary(DESCRIPTION, "会議が長引いた").build_prompt("通院はいつ？")

    assert [entry.note for entry in prompt.entries] == [DESCRIPTION]
    assert prompt.facts.is_approximate


def test_likely_entry_is_added_to_the_stated_matches():
    diary = build_diary(DESCRIPTION, "通院の日")

    assert diary.find_notes("通院はいつ？") == {DESCRIPTION, "通院の日"}


def test_prediction_does_not_confirm_a_question_of_yes_or_no():
    diary = build_diary(build_prompt_entry(DESCRIPTION, "2026-09-10"), "通院の日")

    assert not diary.answer_question("先月通院した？").startswith("はい")


def test_removed_entry_is_not_predicted():
    entry = build_prompt_entry(DESCRIPTION)
    diary = build_diary(entry, "会議が長引いた")

    diary.index.remove_entry(entry.id)

    assert diary.find_notes("通院はいつ？") == set()


def test_model_has_only_concepts_of_the_hierarchy():
    assert set(load_concept_model().concept_names) <= load_concepts().keys()
