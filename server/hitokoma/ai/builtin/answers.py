"""Composes an answer of up to three polite sentences that leads with the fact asked for."""

from collections import defaultdict
from collections.abc import Callable, Sequence
from itertools import chain, zip_longest

from hitokoma.ai.builtin.quotations import Source, quote_dated_sources, quote_sources, sort_by_time
from hitokoma.ai.builtin.wording import (
    format_date,
    format_date_range,
    format_dates,
    format_months,
    join_words,
    list_words,
    remove_prefecture,
)
from hitokoma.ai.prompts import AnswerPrompt
from hitokoma.text_analysis.intents import Intent

MAX_LISTED_COUNT = 6
MAX_DATE_COUNT = 8
MAX_PLACE_COUNT_IN_SUMMARY = 3
MAX_VALUES_PER_ENTRY = 3
# With more entries than this, a list of dates or values stands without quotations.
MAX_DETAILED_COUNT = 3
MAX_QUOTED_SUMMARY_COUNT = 2
MAX_TOPIC_COUNT = 8
MAX_TOPICS_PER_ENTRY = 2
# Replaces です when the entries do not confirm all of the question.
UNCERTAIN_ENDING = "かもしれません。"


def compose_answer(prompt: AnswerPrompt) -> str:
    """Return the answer to prompt, which has at least one entry."""
    sources = list(map(Source, prompt.entries, prompt.facts.evidence))
    answer = _COMPOSERS[prompt.intent](prompt, sources)
    if prompt.facts.is_approximate and UNCERTAIN_ENDING not in answer:
        return _compose_without_fact(prompt, sources)
    return answer


def _compose_when(prompt: AnswerPrompt, sources: Sequence[Source]) -> str:
    days = sorted({source.local_date for source in sources})
    if (days[-1] - days[0]).days < len(days) and not _has_unlisted_matches(prompt):
        dates = format_date_range(days[0], days[-1], prompt.today)
        return _state_fact(prompt, dates) + quote_sources(
            sources, includes_place=not _names_place(prompt)
        )
    date_texts = format_dates(days[-MAX_DATE_COUNT:], prompt.today)
    if len(days) > MAX_DATE_COUNT or _has_unlisted_matches(prompt):
        return _state_fact(prompt, list_words(date_texts, is_partial=True)) + _state_match_count(
            prompt
        )
    details = quote_sources(sources) if len(days) <= MAX_DETAILED_COUNT else ""
    return _state_fact(prompt, join_words(date_texts)) + details


def _compose_yes_no(prompt: AnswerPrompt, sources: Sequence[Source]) -> str:
    places = _join_values(prompt, sources, MAX_PLACE_COUNT_IN_SUMMARY) if len(sources) > 1 else ""
    where = f"場所は{places}でした。" if places else ""
    confirmation = "" if prompt.facts.is_approximate else "はい、"
    return f"{confirmation}{_compose_when(prompt, sources)}{where}"


def _compose_count(prompt: AnswerPrompt, sources: Sequence[Source]) -> str:
    facts = prompt.facts
    statement = _state_fact(prompt, f"{facts.occasion_count}{facts.counter}")
    days = sorted({source.local_date for source in sources})
    if len(days) > MAX_DATE_COUNT or _has_unlisted_matches(prompt):
        return f"{statement}最後は{format_date(days[-1], prompt.today)}でした。"
    return f"{statement}{join_words(format_dates(days, prompt.today))}に記録があります。"


def _compose_most_frequent(prompt: AnswerPrompt, sources: Sequence[Source]) -> str:
    ranking = prompt.facts.most_frequent
    top_count = ranking[0].count
    leaders = [item.value for item in ranking if item.count == top_count]
    if len(leaders) > 1:
        names = list_words(leaders[:2], is_partial=len(leaders) > 2)
        return _state_fact(prompt, f"{names}で、それぞれ{top_count}回")
    runners_up = [f"{item.value}（{item.count}回）" for item in ranking[1:] if item.count > 1]
    statement = _state_fact(prompt, f"{leaders[0]}で、{top_count}回")
    return f"{statement}次いで{join_words(runners_up)}でした。" if runners_up else statement


def _compose_names(prompt: AnswerPrompt, sources: Sequence[Source]) -> str:
    """Answer where and who, whose values make sense without their dates."""
    asks_place = prompt.intent is Intent.WHERE
    quotation = quote_dated_sources(sources, prompt.today, includes_place=False)
    values = _join_values(prompt, sources, MAX_LISTED_COUNT)
    if not values:
        missing = "場所までは書かれていません" if asks_place else "どなたかは読み取れませんでした"
        return f"{missing}が、{quotation}"
    return _state_fact(prompt, values) + (_state_topics(sources) or quotation)


def _compose_things(prompt: AnswerPrompt, sources: Sequence[Source]) -> str:
    """Answer what and how much. An entry without a value is represented by its own words."""
    with_values = [source for source in sources if source.evidence.values]
    others = [source for source in sources if not source.evidence.values]
    if len(with_values) <= 1:
        values = _join_values(prompt, with_values, MAX_LISTED_COUNT)
        quotation = quote_dated_sources(sources, prompt.today, includes_place=len(sources) == 1)
        if not values or (prompt.facts.is_approximate and prompt.intent is Intent.WHAT):
            return (
                _compose_summary(prompt, sources)
                if len(sources) > MAX_DETAILED_COUNT
                else quotation
            )
        return _state_fact(prompt, values + ("など" if others else "")) + quotation

    distinct: dict[tuple[str, ...], Source] = {}
    for source in with_values:
        distinct.setdefault(source.evidence.values, source)
    listed = sort_by_time(list(distinct.values())[:MAX_LISTED_COUNT])
    date_texts = format_dates((source.local_date for source in listed), prompt.today)
    items = [
        f"{'・'.join(source.evidence.values[:MAX_VALUES_PER_ENTRY])}（{date_text}）"
        for source, date_text in zip(listed, date_texts, strict=True)
    ]
    is_partial = bool(others) or len(listed) < len(distinct) or _has_unlisted_matches(prompt)
    statement = _state_fact(prompt, list_words(items, is_partial=is_partial))
    if others and len(with_values) < MAX_LISTED_COUNT:
        quotation = quote_dated_sources(
            others[:MAX_DETAILED_COUNT], prompt.today, includes_place=False
        )
        return f"{statement}ほかにも、{quotation}"
    if is_partial:
        return statement + _state_match_count(prompt)
    return statement + (quote_sources(sources) if len(sources) <= MAX_QUOTED_SUMMARY_COUNT else "")


def _compose_summary(prompt: AnswerPrompt, sources: Sequence[Source]) -> str:
    if prompt.facts.first_date == prompt.facts.last_date and len(sources) <= MAX_DETAILED_COUNT:
        return quote_dated_sources(sources, prompt.today, includes_place=True)
    subject = prompt.facts.subject
    topic = f"{subject}の" if subject and not subject.endswith("の") else subject[:-1]
    places = _join_values(prompt, sources, MAX_PLACE_COUNT_IN_SUMMARY)
    where = f"{places}に出かけています" if prompt.date_range else f"場所は{places}です"
    ending = f"あり、{where}。" if places else "あります。"
    topics = _state_topics(sources)
    highlight = quote_dated_sources(
        sources[:1] if topics else sources, prompt.today, includes_place=False
    )
    return f"{topic}記録は{prompt.facts.match_count}件{ending}{topics}{highlight}"


def _compose_without_fact(prompt: AnswerPrompt, sources: Sequence[Source]) -> str:
    """Present the entries without asserting that they are what the question describes."""
    if len(sources) == 1:
        date_text = format_date(sources[0].local_date, prompt.today)
        return f"{date_text}のこと{UNCERTAIN_ENDING}{quote_sources(sources)}"
    quotation = quote_dated_sources(sources, prompt.today, includes_place=False)
    return f"関係がありそうな記録が{prompt.facts.match_count}件あります。{quotation}"


def _names_place(prompt: AnswerPrompt) -> bool:
    """Return whether the answer's subject already names the spot of its first entry."""
    return any(
        spot in prompt.facts.subject for spot in (prompt.entries[0].place_name or "").split()[-1:]
    )


def _has_unlisted_matches(prompt: AnswerPrompt) -> bool:
    return prompt.facts.occurrence is None and prompt.facts.match_count > len(prompt.entries)


def _state_fact(prompt: AnswerPrompt, fact: str) -> str:
    ending = UNCERTAIN_ENDING if prompt.facts.is_approximate else "です。"
    return f"{prompt.facts.subject or '記録にあるの'}は、{fact}{ending}"


def _state_match_count(prompt: AnswerPrompt) -> str:
    return f"記録は全部で{prompt.facts.match_count}件あります。"


def _state_topics(sources: Sequence[Source]) -> str:
    """Name what sources are about, if they are too many to quote."""
    topics = _list_topics(sources) if len(sources) > MAX_QUOTED_SUMMARY_COUNT else []
    return f"日記には、{list_words(topics, is_partial=True)}の話が出てきます。" if topics else ""


def _list_topics(sources: Sequence[Source]) -> list[str]:
    """Take the first topic of each source, then the second, and list them in time order."""
    topic_rows = zip_longest(*(source.evidence.topics[:MAX_TOPICS_PER_ENTRY] for source in sources))
    ranked = list(dict.fromkeys(filter(None, chain.from_iterable(topic_rows))))[:MAX_TOPIC_COUNT]
    ordered = (topic for source in sort_by_time(sources) for topic in source.evidence.topics)
    return [topic for topic in dict.fromkeys(ordered) if topic in ranked]


def _join_values(prompt: AnswerPrompt, sources: Sequence[Source], max_count: int) -> str:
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
    return list_words(
        _label_values(prompt, months_by_value), is_partial=len(ranked_values) > max_count
    )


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


_COMPOSERS: dict[Intent, Callable[[AnswerPrompt, Sequence[Source]], str]] = {
    Intent.WHEN: _compose_when,
    Intent.YES_NO: _compose_yes_no,
    Intent.COUNT: _compose_count,
    Intent.MOST_FREQUENT: _compose_most_frequent,
    Intent.WHERE: _compose_names,
    Intent.WHO: _compose_names,
    Intent.WHAT: _compose_things,
    Intent.QUANTITY: _compose_things,
    Intent.SUMMARY: _compose_summary,
}
