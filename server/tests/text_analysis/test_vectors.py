import numpy as np
import pytest
from spacy.strings import hash_string

from hitokoma.text_analysis.vectors import embed_text, hash_word


@pytest.mark.parametrize("word", ["a", "海", "abcdefgh", "プラネタリウム"])
def test_word_hash_equals_spacys(word):
    assert hash_word(word) == hash_string(word)


def test_embedding_has_unit_length():
    assert np.linalg.norm(embed_text("海で泳いだ")) == pytest.approx(1, abs=1e-3)


def test_related_words_are_closer_than_unrelated_ones():
    assert embed_text("海") @ embed_text("砂浜") > embed_text("海") @ embed_text("税金")


def test_text_without_known_words_embeds_as_zeros():
    assert not embed_text("！？").any()
