from concurrent.futures import ThreadPoolExecutor

from hypothesis import given, settings
from hypothesis import strategies as st

from hitokoma.text_analysis.normalization import normalize_text
from hitokoma.text_analysis.tokenizer import tokenize_text


def test_inflected_verb_has_its_dictionary_form_and_conjugation():
    token = tokenize_text("髪を切った")[2]

    assert (token.surface, token.dictionary_form, token.reading) == ("切っ", "切る", "キッ")
    assert token.conjugation_form == "連用形-促音便"


def test_compound_lists_its_parts_with_offsets_into_the_text():
    _, compound = tokenize_text("♨温泉街")

    assert [(part.surface, part.start) for part in compound.parts] == [("温泉", 1), ("街", 3)]


def test_each_emoji_is_one_token():
    assert [token.surface for token in tokenize_text("🍜🍜☕、")] == ["🍜", "🍜", "☕", "、"]


def test_blank_text_has_no_tokens():
    assert tokenize_text(" 　") == []


@settings(derandomize=True, deadline=None, database=None)
@given(st.text(max_size=30) | st.text("ｽﾀﾊﾞで新作ラテ🍜☕\ufe0f…㈱１2 　", max_size=30))
def test_token_offsets_partition_the_normalized_text(text):
    normalized_text = normalize_text(text)
    tokens = tokenize_text(text)

    assert "".join(token.surface for token in tokens) == normalized_text
    assert all(normalized_text[token.start : token.end] == token.surface for token in tokens)


def test_concurrent_threads_get_the_same_tokens():
    text = "家族で箱根の温泉に行った。" * 10

    with ThreadPoolExecutor(max_workers=4) as executor:
        results = list(executor.map(tokenize_text, [text] * 40))

    assert results == [tokenize_text(text)] * 40
