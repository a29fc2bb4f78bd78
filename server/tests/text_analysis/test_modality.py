import pytest

from hitokoma.text_analysis.modality import Modality
from hitokoma.text_analysis.parsed_text import parse_text


def get_modality(note, word):
    parsed = parse_text(note)
    return parsed.modalities[[token.surface for token in parsed.tokens].index(word)]


@pytest.mark.parametrize(
    "note",
    ["温泉に行きたい", "温泉、行きたいなあ", "来週は温泉", "温泉に行こうと思う", "温泉を予約した"],
)
def test_wish_or_plan_is_intended(note):
    assert get_modality(note, "温泉") is Modality.INTENDED


@pytest.mark.parametrize(
    "note",
    [
        "温泉はキャンセル",
        "温泉はまたの機会に",
        "温泉は控えるよう言われた",
        "しばらく温泉は禁止",
        "温泉どころではない",
        "温泉に行けなかった",
        "温泉に行かれへんかった",
        "楽しみにしていた温泉。台風で中止",
    ],
)
def test_called_off_event_is_cancelled(note):
    assert get_modality(note, "温泉") is Modality.CANCELLED


@pytest.mark.parametrize(
    "note", ["兄が温泉に行ったらしい", "テレビで温泉を紹介していた", "温泉みたいな匂い"]
)
def test_hearsay_broadcast_or_comparison_is_reported(note):
    assert get_modality(note, "温泉") is Modality.REPORTED


@pytest.mark.parametrize(
    "note",
    [
        "ずっと行きたかった温泉へ",
        "山奥の温泉、また行きたい",
        "登山は中止になったので温泉へ",
        "散歩のつもりが温泉まで来た",
        "温泉に入った。明日は仕事",
        "温泉はやっぱり冬がいい",
    ],
)
def test_event_beside_a_marker_is_factual(note):
    assert get_modality(note, "温泉") is Modality.FACTUAL


def test_reason_for_a_cancellation_is_factual():
    assert get_modality("風邪で飲み会は欠席", "風邪") is Modality.FACTUAL


def test_activity_that_only_implies_weather_is_no_reason():
    assert get_modality("スキーは中止", "スキー") is Modality.CANCELLED


@pytest.mark.parametrize(
    "note", ["遅刻しそうになった", "あやうく遅刻するところだった", "遅刻しかけた", "遅刻寸前"]
)
def test_near_miss_is_not_factual(note):
    assert get_modality(note, "遅刻") is Modality.REPORTED


@pytest.mark.parametrize("note", ["洗濯してない", "洗濯するの忘れた", "洗濯する気になれず"])
def test_omitted_action_is_cancelled(note):
    assert get_modality(note, "洗濯") is Modality.CANCELLED


def test_mistaken_belief_is_not_factual():
    assert get_modality("故障したと思ったら電池切れ", "故障") is Modality.REPORTED


@pytest.mark.parametrize("note", ["映画で泣きそうになった", "映画の感想書くの忘れた"])
def test_suffix_governs_only_the_preceding_word(note):
    assert get_modality(note, "映画") is Modality.FACTUAL
