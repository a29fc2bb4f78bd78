"""Analysis, tagging and answering accept any text that the API does."""

from contextlib import contextmanager
from datetime import UTC, date, datetime, timedelta
from random import Random
from time import thread_time
from uuid import UUID

import pytest
from hypothesis import Phase, given, settings, target
from hypothesis import strategies as st

from benchmarks.generation.text import generate_note, generate_place_name
from hitokoma.ai.builtin import BuiltinProvider
from hitokoma.ai.prompts import MAX_AI_TAG_COUNT, PromptEntry, TagPrompt
from hitokoma.production import preload_language_data
from hitokoma.search.index import DiaryIndex
from hitokoma.search.pipeline import build_answer_prompt
from hitokoma.search.schemas import MAX_QUESTION_LENGTH
from hitokoma.text_analysis.dates import find_date_phrase
from hitokoma.text_analysis.entry_analysis import analyze_entry, decode_analysis, encode_analysis
from tests.support.clock import NOW
from tests.support.text_strategies import date_phrases, notes, place_names, questions, tags

DIARY_ENTRY_COUNT = 100
QUESTION_ENDINGS = (
    "? のはいつ? のはどこ? のは誰と? のは何回? はいくら? は何時間? で何を食べた? はどうだった? "
    "のはなぜ? の名前は? が一番多い月は? で一番多いのは? の最後はいつ? の次の日は何した?"
)

fewer_examples = settings(
    max_examples=settings.default.max_examples // 3, phases=[Phase.generate, Phase.shrink]
)
entries = st.builds(
    PromptEntry,
    id=st.just(UUID(int=0)),
    note=notes,
    place_name=place_names,
    occurred_at=st.dates(date(1900, 1, 1), NOW.date()).map(
        lambda day: datetime.combine(day, NOW.time(), UTC)
    ),
    tags=st.lists(tags, max_size=2, unique=True).map(tuple),
)


@pytest.fixture(scope="module", autouse=True)
def load_language_data(shared_app):
    """Keep the loading time out of the first example's CPU time."""
    preload_language_data(shared_app)


@pytest.fixture(scope="module")
def diary_index():
    random = Random(0)
    index = DiaryIndex()
    for number in range(DIARY_ENTRY_COUNT):
        note, place_name = generate_note(random), generate_place_name(random)
        entry = PromptEntry(UUID(int=number), note, place_name, NOW - timedelta(weeks=number), ())
        index.put_entry(entry, analyze_entry(note, place_name))
    return index


@contextmanager
def record_cpu_time():
    """Make --hypothesis-show-statistics report the slowest example."""
    start_time = thread_time()
    yield
    target(thread_time() - start_time, label="CPU seconds")


def assert_answered_or_unmatched(index, question):
    provider = BuiltinProvider()
    prompt = build_answer_prompt(index, question, NOW.date(), provider)
    if prompt.entries:
        result = provider.complete_prompt(prompt)
        assert result.answer.strip()
        assert set() < set(result.cited_entry_ids) <= {entry.id for entry in prompt.entries}


@fewer_examples
@given(text=date_phrases | questions, today=st.dates(date(2024, 1, 1), date(2100, 1, 1)))
def test_any_text_gives_an_ordered_date_range_or_none(text, today):
    with record_cpu_time():
        phrase = find_date_phrase(text, today)

    assert phrase is None or phrase.date_range.start_date <= phrase.date_range.end_date


@fewer_examples
@given(entry=entries)
def test_analysis_of_any_entry_survives_encoding(entry):
    with record_cpu_time():
        analysis = analyze_entry(entry.note, entry.place_name)

    assert decode_analysis(encode_analysis(analysis)) == analysis


@fewer_examples
@given(entry=entries)
def test_any_entry_gets_a_limited_number_of_distinct_tags(entry):
    with record_cpu_time():
        result = BuiltinProvider().complete_prompt(TagPrompt(entry, existing_tags=entry.tags))

    assert len(set(result.tags)) == len(result.tags) <= MAX_AI_TAG_COUNT


@fewer_examples
@given(question=questions)
def test_any_question_is_answered_or_unmatched(diary_index, question):
    with record_cpu_time():
        assert_answered_or_unmatched(diary_index, question)


@fewer_examples
@given(entry=entries, ending=st.sampled_from(QUESTION_ENDINGS.split()), data=st.data())
def test_question_about_any_entry_is_answered_or_unmatched(entry, ending, data):
    index = DiaryIndex()
    index.put_entry(entry, analyze_entry(entry.note, entry.place_name))
    subjects = [entry.note, entry.note[:8], entry.place_name or "", f"{entry.occurred_at.year}年"]
    question = data.draw(st.sampled_from(subjects)) + ending

    with record_cpu_time():
        assert_answered_or_unmatched(index, question[-MAX_QUESTION_LENGTH:])
