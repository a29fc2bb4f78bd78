"""Hypothesis strategies for any text that the API accepts."""

import re
from pathlib import Path
from random import Random

from hypothesis import strategies as st

from benchmarks.generation.text import generate_note, generate_place_name, generate_question
from hitokoma import text_analysis
from hitokoma.entries.limits import MAX_NOTE_LENGTH, MAX_PLACE_NAME_LENGTH, MAX_TAG_LENGTH
from hitokoma.entries.schemas import normalize_tag
from hitokoma.search.schemas import MAX_QUESTION_LENGTH

JAPANESE_WORD = re.compile("[ぁ-ヶー一-龥々]+")
NUMBERS = ["0", "1", "2", "12", "13", "29", "31", "1900", "2024", "9999", "1,", "1.", "9" * 30]
# Punctuation, other scripts' digits, invisible characters, and characters that NFKC expands.
SYMBOLS = "、。?!「」()/:-~.,#¥$%{}\\*+[ \n〇十百万億٣²½①Ⅻİß゛\u3099\u200b\u200d\ufe0f🍜🏽㍿㌔ﷺ"


def sample_rule_words(*glob_patterns):
    """Sample the words that the parsers' own rules mention, so that each rule is reachable."""
    directory = Path(text_analysis.__file__).parent
    paths = [path for pattern in glob_patterns for path in directory.glob(pattern)]
    words = {word for path in paths for word in JAPANESE_WORD.findall(path.read_text("utf-8"))}
    return st.sampled_from(sorted(words))


def join_fragments(fragments, max_length):
    """Join a few fragments, or repeat them up to max_length to expose superlinear parsing."""
    short_texts = st.lists(fragments, max_size=10).map("".join)
    repeated_texts = st.lists(fragments, max_size=3).map(lambda parts: "".join(parts) * max_length)
    return (short_texts | repeated_texts).map(lambda text: text[:max_length])


date_fragments = st.one_of(
    sample_rule_words("dates/*.py"),
    st.sampled_from(NUMBERS),
    st.sampled_from([*"年月日週前後の/", "から", "まで", "より後", "より前"]),
)
fragments = st.one_of(
    date_fragments,
    sample_rule_words("data/grammar/*.toml", "*.py"),
    sample_rule_words("data/grammar/questions.toml", "questions/*.py"),
    sample_rule_words("data/concepts/*.txt", "data/places/*.txt"),
    st.sampled_from("のにをがはでとへも何た"),
    st.sampled_from(SYMBOLS),
    st.text(st.characters(codec="utf-8", exclude_characters="\0"), max_size=3),
)


@st.composite
def mutate_sentences(draw, generate_sentence, max_length):
    """Replace up to three spans of a well-formed sentence with fragments."""
    text = generate_sentence(Random(draw(st.integers()))) or ""
    for fragment in draw(st.lists(fragments, max_size=3)):
        start_index = draw(st.integers(0, len(text)))
        text = text[:start_index] + fragment + text[start_index + draw(st.integers(0, 4)) :]
    return text[:max_length]


def build_texts(generate_sentence, max_length):
    return mutate_sentences(generate_sentence, max_length) | join_fragments(fragments, max_length)


date_phrases = join_fragments(date_fragments, MAX_QUESTION_LENGTH)
questions = build_texts(generate_question, MAX_QUESTION_LENGTH)
notes = build_texts(generate_note, MAX_NOTE_LENGTH)
place_names = st.none() | build_texts(generate_place_name, MAX_PLACE_NAME_LENGTH)
tags = fragments.map(normalize_tag).filter(lambda tag: 0 < len(tag) <= MAX_TAG_LENGTH)
