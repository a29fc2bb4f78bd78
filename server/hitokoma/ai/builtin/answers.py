"""Composes an answer of a few polite sentences that leads with the fact asked for."""

import re
from collections.abc import Callable, Sequence
from datetime import date

from hitokoma.ai.builtin.listings import (
    join_values,
)
from hitokoma.ai.builtin.quotations import (
    MAX_DETAILED_COUNT,
    MAX_QUOTED_COUNT,
    Source,
    quote_dated_sources,
    quote_sources,
    sort_by_time,
)
from hitokoma.ai.builtin.summaries import compose_summary
from hitokoma.ai.builtin.wording import (
    format_date,
    format_date_range,
    format_dates,
    join_words,
    list_words,
)
from hitokoma.ai.prompts import AnswerPrompt
from hitokoma.text_analysis.intents import Intent

MAX_LISTED_COUNT = 6
MAX_DATE_COUNT = 8
MAX_VALUES_PER_ENTRY = 3
MAX_QUOTED_SUMMARY_COUNT = 2
_NEGATION = re.compile("ない|なかった|ません")


def compose_answer(prompt: AnswerPrompt) -> str:
    """Return the answer to prompt, which has at least one entry."""
    if prompt.facts.compared:
        return _compose_comparison(prompt)
    sources = list(map(Source, prompt.entries, prompt.facts.evidence))
    if not prompt.facts.is_confirmed and _needs_only_quotation(prompt, sources):
        return _compose_quotation(prompt, sources)
    answer = _COMPOSERS[prompt.intent](prompt, sources)
    if prompt.facts.elapsed_day_count > 0:
        return f"{answer}それから{prompt.facts.elapsed_day_count}日になります。"
    return answer


def _needs_only_quotation(prompt: AnswerPrompt, sources: Sequence[Source]) -> bool:
    """Dates, places and counts hold for the records themselves. Other values need the note."""
    if prompt.intent in (Intent.WHEN, Intent.COUNT, Intent.MOST_FREQUENT):
        return False
    if prompt.intent is Intent.WHERE and not prompt.facts.is_approximate:
        return False
    return len(sources) <= MAX_DETAILED_COUNT


def _compose_quotation(prompt: AnswerPrompt, sources: Sequence[Source]) -> str:
    """Present the entries without asserting that they are what the question describes."""
    is_complete = len(sources) <= MAX_QUOTED_COUNT
    quotation = quote_dated_sources(
        sources, prompt.today, includes_place=len(sources) <= MAX_DETAILED_COUNT
    )
    if not is_complete:
        return f"関係がありそうな記録が{prompt.facts.match_count}件あります。{quotation}"
    # The quotation alone answers a question of yes or no, whichever way the note goes.
    needs_caveat = prompt.facts.is_approximate and prompt.intent is not Intent.YES_NO
    return f"関係がありそうな記録です。{quotation}" if needs_caveat else quotation


def _compose_comparison(prompt: AnswerPrompt) -> str:
    first, second = (item.alternative for item in prompt.facts.compared)
    first_value, second_value = (
        format_date(item.value, prompt.today) if isinstance(item.value, date) else item.value
        for item in prompt.facts.compared
    )
    if first_value == second_value:
        return f"{first}も{second}も、記録では同じ{first_value}です。"
    details = f"{first}が{first_value}、{second}が{second_value}でした。"
    return _state_fact(prompt, first) + details


def _compose_when(prompt: AnswerPrompt, sources: Sequence[Source]) -> str:
    days = sorted({source.local_date for source in sources})
    is_consecutive = (days[-1] - days[0]).days < len(days) and not prompt.facts.is_approximate
    if (len(days) == 1 or is_consecutive) and not _has_unlisted_matches(prompt):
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
    # はい would agree with a negative question: 遅刻してないよね?
    is_affirmed = prompt.facts.is_confirmed and not _NEGATION.search(prompt.question)
    confirmation = "はい、" if is_affirmed else ""
    sources = [source for source in sources if source.evidence.is_confirmed] or sources
    if len(sources) <= MAX_DETAILED_COUNT:
        return confirmation + quote_dated_sources(sources, prompt.today, includes_place=True)
    return confirmation + _compose_when(prompt, sources)


def _compose_count(prompt: AnswerPrompt, sources: Sequence[Source]) -> str:
    facts = prompt.facts
    if facts.is_confirmed:
        statement = _state_fact(prompt, f"{facts.occasion_count}{facts.counter}")
    else:
        counter = "件" if facts.occasion_count == facts.match_count else f"{facts.counter}分"
        statement = f"{facts.subject}は、{facts.occasion_count}{counter}見つかりました。"
    days = sorted({source.local_date for source in sources})
    if len(sources) <= MAX_QUOTED_SUMMARY_COUNT:
        return statement + quote_dated_sources(sources, prompt.today, includes_place=False)
    if facts.occasion_count == 1:
        return f"{statement}日付は{format_date_range(days[0], days[-1], prompt.today)}でした。"
    if len(days) > MAX_DATE_COUNT or len(days) != facts.occasion_count:
        return f"{statement}最後は{format_date(days[-1], prompt.today)}でした。"
    return f"{statement}日付は{join_words(format_dates(days, prompt.today))}でした。"


def _compose_most_frequent(prompt: AnswerPrompt, sources: Sequence[Source]) -> str:
    ranking = prompt.facts.most_frequent
    top_count = ranking[0].count
    leaders = [item.value for item in ranking if item.count == top_count]
    if len(leaders) > 1:
        names = list_words(leaders[:2], is_partial=len(leaders) > 2)
        if top_count == 1:
            return f"今のところ、{names}が1回ずつです。"
        return _state_fact(prompt, f"{names}で、それぞれ{top_count}回")
    if top_count == 1:
        return f"今のところ、{leaders[0]}の1回だけです。"
    runners_up = [f"{item.value}（{item.count}回）" for item in ranking[1:] if item.count > 1]
    statement = _state_fact(prompt, f"{leaders[0]}で、{top_count}回")
    return f"{statement}次いで{join_words(runners_up)}でした。" if runners_up else statement


def _compose_places_or_people(prompt: AnswerPrompt, sources: Sequence[Source]) -> str:
    """Answer where and who, whose values make sense without their dates."""
    quotation = quote_dated_sources(sources, prompt.today, includes_place=False)
    is_quoted = len(sources) <= MAX_QUOTED_SUMMARY_COUNT
    is_partial = not (is_quoted or all(source.evidence.values for source in sources))
    values = join_values(prompt, sources, MAX_LISTED_COUNT, is_partial=is_partial)
    if not values:
        return _compose_quotation(prompt, sources)
    return _state_fact(prompt, values) + (quotation if is_quoted else "")


def _compose_things(prompt: AnswerPrompt, sources: Sequence[Source]) -> str:
    """Answer what and how much. An entry without a value is represented by its own words."""
    with_values = [
        source
        for source in sources
        if source.evidence.values
        and (source.evidence.is_confirmed or not prompt.facts.is_confirmed)
    ]
    others = [source for source in sources if source not in with_values]
    distinct: dict[tuple[str, ...], Source] = {}
    for source in with_values:
        distinct.setdefault(source.evidence.values, source)
    if not distinct:
        return _compose_quotation(prompt, sources)
    if len(distinct) == 1:
        may_have_more = bool(others) or prompt.facts.has_weak_matches
        is_partial = prompt.intent is Intent.WHAT and may_have_more
        values = join_values(prompt, with_values, MAX_LISTED_COUNT, is_partial=is_partial)
        quotation = quote_dated_sources(sources, prompt.today, includes_place=len(sources) == 1)
        return _state_fact(prompt, values) + quotation

    listed = sort_by_time(list(distinct.values())[:MAX_LISTED_COUNT])
    date_texts = format_dates((source.local_date for source in listed), prompt.today)
    items = [
        f"{'・'.join(source.evidence.values[:MAX_VALUES_PER_ENTRY])}（{date_text}）"
        for source, date_text in zip(listed, date_texts, strict=True)
    ]
    is_partial = bool(others) or len(listed) < len(distinct) or _has_unlisted_matches(prompt)
    may_have_more = is_partial or prompt.facts.has_weak_matches
    statement = _state_fact(prompt, list_words(items, is_partial=may_have_more))
    if others and len(with_values) < MAX_LISTED_COUNT:
        quotation = quote_dated_sources(
            others[:MAX_DETAILED_COUNT], prompt.today, includes_place=False
        )
        return f"{statement}ほかにも、{quotation}"
    if is_partial:
        return statement + _state_match_count(prompt)
    return statement + (quote_sources(sources) if len(sources) <= MAX_QUOTED_SUMMARY_COUNT else "")


def _names_place(prompt: AnswerPrompt) -> bool:
    """Return whether the answer's subject already names the spot of its first entry."""
    return any(
        spot in prompt.facts.subject for spot in (prompt.entries[0].place_name or "").split()[-1:]
    )


def _has_unlisted_matches(prompt: AnswerPrompt) -> bool:
    return prompt.facts.occurrence is None and prompt.facts.match_count > len(prompt.entries)


def _state_fact(prompt: AnswerPrompt, fact: str) -> str:
    return f"{prompt.facts.subject}は、{fact}です。"


def _state_match_count(prompt: AnswerPrompt) -> str:
    return f"記録は全部で{prompt.facts.match_count}件あります。"


_COMPOSERS: dict[Intent, Callable[[AnswerPrompt, Sequence[Source]], str]] = {
    Intent.WHEN: _compose_when,
    Intent.YES_NO: _compose_yes_no,
    Intent.COUNT: _compose_count,
    Intent.MOST_FREQUENT: _compose_most_frequent,
    Intent.WHERE: _compose_places_or_people,
    Intent.WHO: _compose_places_or_people,
    Intent.WHAT: _compose_things,
    Intent.QUANTITY: _compose_things,
    Intent.SUMMARY: compose_summary,
}
