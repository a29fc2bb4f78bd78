import pytest

from hitokoma.text_analysis.normalization import fold_text, normalize_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("ｽﾀﾊﾞでＬａｔｔｅ２杯", "スタバでLatte2杯"),
        ("　海で \n かき氷 ", "海で かき氷"),
        ("☕\ufe0f", "☕"),
        ("🏃\U0001f3fd", "🏃"),
    ],
)
def test_normalize_text_unifies_width_spaces_and_emoji_presentation(text, expected):
    assert normalize_text(text) == expected


@pytest.mark.parametrize("text", ["usjのぱれーど", "USJノパレード", "ＵＳＪのﾊﾟﾚｰﾄﾞ"])
def test_fold_text_ignores_width_case_and_kana_type(text):
    assert fold_text(text) == "usjノパレード"
