"""Lists of the topics and values of several entries, as they appear in answers."""

from collections import defaultdict
from collections.abc import Sequence
from itertools import chain, zip_longest

from hitokoma.ai.builtin.quotations import Source, sort_by_time
from hitokoma.ai.builtin.wording import format_months, list_words, remove_prefecture
from hitokoma.ai.prompts import AnswerPrompt
from hitokoma.text_analysis.intents import Intent

MAX_PLACE_COUNT_IN_SUMMARY = 3
MAX_TOPIC_COUNT = 6
MAX_TOPICS_PER_ENTRY = 2


def join_topics(sources: Sequence[Source], stated_text: str) -> str:
    """Take the first topic of each source, then the second, except those within stated_text."""
    topic_rows = zip_longest(*(source.evidence.topics[:MAX_TOPICS_PER_ENTRY] for source in sources))
    ranked: list[str] = []
    for topic in filter(None, chain.from_iterable(topic_rows)):
        is_repeated = topic in stated_text or any(topic in item or item in topic for item in ranked)
        if not is_repeated and len(ranked) < MAX_TOPIC_COUNT:
            ranked.append(topic)
    ordered = (topic for source in sort_by_time(sources) for topic in source.evidence.topics)
    topics = [topic for topic in dict.fromkeys(ordered) if topic in ranked]
    return list_words(topics, is_partial=bool(topics))


def join_usual_places(prompt: AnswerPrompt, sources: Sequence[Source]) -> str:
    """Return no places unless at least half of sources have one, because few are not typical."""
    with_places = [source for source in sources if source.evidence.values]
    is_typical = len(with_places) * 2 >= len(sources)
    return join_values(prompt, with_places, MAX_PLACE_COUNT_IN_SUMMARY) if is_typical else ""


def join_values(
    prompt: AnswerPrompt, sources: Sequence[Source], max_count: int, *, is_partial: bool = False
) -> str:
    """Join the values of the best-ranked sources, in time order."""
    all_values = list(dict.fromkeys(value for item in sources for value in item.evidence.values))
    # 石垣市 adds nothing beside 石垣市の川平.
    ranked_values = [
        value
        for value in all_values
        if not any(other.startswith(f"{value}の") for other in all_values)
    ]
    months_by_value: defaultdict[str, list[int]] = defaultdict(list)
    for source in sort_by_time(sources):
        for value in source.evidence.values:
            if value in ranked_values[:max_count]:
                months_by_value[value].append(source.local_date.month)
    labels = _label_values(prompt, months_by_value)
    is_partial = is_partial or len(ranked_values) > max_count
    return list_words(labels, is_partial=is_partial) if labels else ""


def _label_values(prompt: AnswerPrompt, months_by_value: dict[str, list[int]]) -> list[str]:
    """Several places lose their prefectures, and those of a long period gain their months."""
    keeps_prefecture = len(months_by_value) == 1 or "県" in prompt.question
    spans_months = len(set(chain.from_iterable(months_by_value.values()))) > 1
    has_months = prompt.intent is Intent.WHERE and prompt.date_range is not None and spans_months
    return [
        (value if keeps_prefecture else remove_prefecture(value))
        + (f"（{format_months(months)}）" if has_months else "")
        for value, months in months_by_value.items()
    ]
