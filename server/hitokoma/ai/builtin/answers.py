"""Composes an answer of up to three polite sentences that leads with the fact asked for."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import date

from hitokoma.ai.builtin.wording import format_date, format_dates, join_words, quote_text
from hitokoma.ai.prompts import AnswerPrompt, PromptEntry
from hitokoma.text_analysis.intents import Intent

MAX_LISTED_COUNT = 6
MAX_QUOTED_COUNT = 4
MAX_VALUES_PER_ENTRY = 3
LONG_QUOTE_LENGTH = 70
SHORT_QUOTE_LENGTH = 28


@dataclass(frozen=True)
class _Source:
    """An entry together with its evidence."""

    entry: PromptEntry
    day: date
    values: tuple[str, ...]
    excerpt: str

    def quote_note(self, max_length: int) -> str:
        note = self.entry.note
        return quote_text(note if len(note) <= max_length else self.excerpt, max_length)


def compose_answer(prompt: AnswerPrompt) -> str:
    """Return the answer to prompt, which has at least one entry."""
    sources = [
        _Source(entry, entry.occurred_at.date(), evidence.values, evidence.excerpt)
        for entry, evidence in zip(prompt.entries, prompt.facts.evidence, strict=True)
    ]
    if prompt.facts.is_approximate:
        return _compose_approximate(prompt, sources)
    return _COMPOSERS[prompt.intent](prompt, sources)


def _compose_when(prompt: AnswerPrompt, sources: Sequence[_Source]) -> str:
    days = sorted({source.day for source in sources})
    if len(days) == 1:
        return _state_fact(prompt, format_date(days[0], prompt.today)) + _describe_entry(sources[0])
    listed_days = format_dates(days[-MAX_LISTED_COUNT:], prompt.today)
    dates = join_words(listed_days, is_partial=len(days) > MAX_LISTED_COUNT)
    return _state_fact(prompt, dates) + _describe_entry(sources[0], "直近の")


def _compose_yes_no(prompt: AnswerPrompt, sources: Sequence[_Source]) -> str:
    return "はい、" + _compose_when(prompt, sources)


def _compose_count(prompt: AnswerPrompt, sources: Sequence[_Source]) -> str:
    facts = prompt.facts
    statement = _state_fact(prompt, f"{facts.occasion_count}{facts.counter}")
    days = sorted({source.day for source in sources})
    if len(days) > MAX_LISTED_COUNT or facts.match_count > len(sources):
        return f"{statement}いちばん最近は{format_date(days[-1], prompt.today)}でした。"
    return f"{statement}{join_words(format_dates(days, prompt.today))}に記録があります。"


def _compose_most_frequent(prompt: AnswerPrompt, sources: Sequence[_Source]) -> str:
    ranking = prompt.facts.most_frequent
    top_count = ranking[0].count
    leaders = [item.value for item in ranking if item.count == top_count]
    if len(leaders) > 1:
        return _state_fact(
            prompt, f"{join_words(leaders, is_partial=True)}で、それぞれ{top_count}回"
        )
    runners_up = [f"{item.value}（{item.count}回）" for item in ranking[1:]]
    statement = _state_fact(prompt, f"{leaders[0]}で、{top_count}回")
    return f"{statement}次いで{join_words(runners_up)}でした。" if runners_up else statement


def _compose_names(prompt: AnswerPrompt, sources: Sequence[_Source]) -> str:
    """Answer where and who, whose values make sense without their dates."""
    values = _list_values(sources)
    if not values:
        missing = "場所" if prompt.intent is Intent.WHERE else "相手の名前"
        return f"{missing}は書かれていませんでした。{_describe_entries(prompt, sources)}"
    statement = _state_fact(prompt, _join_first(values))
    if len(sources) > MAX_QUOTED_COUNT // 2:
        return f"{statement}あわせて{prompt.facts.match_count}件の記録があります。"
    return statement + _describe_entries(prompt, sources)


def _compose_things(prompt: AnswerPrompt, sources: Sequence[_Source]) -> str:
    """Answer what and how much. An entry without a value is represented by its own words."""
    if not any(source.values for source in sources):
        return _describe_entries(prompt, sources)
    if len(sources) == 1:
        return _state_fact(prompt, _join_first(sources[0].values)) + _describe_entries(
            prompt, sources
        )
    with_values = _sort_by_time([source for source in sources if source.values][:MAX_LISTED_COUNT])
    dates = format_dates((source.day for source in with_values), prompt.today)
    items = [
        f"{'・'.join(source.values[:MAX_VALUES_PER_ENTRY])}（{day}）"
        for source, day in zip(with_values, dates, strict=True)
    ]
    others = [source for source in sources if not source.values]
    is_partial = len(with_values) + len(others) < prompt.facts.match_count
    statement = _state_fact(prompt, join_words(items, is_partial=is_partial))
    if not others or is_partial:
        return statement
    return f"{statement}ほかに、{_describe_entries(prompt, others[: MAX_QUOTED_COUNT // 2])}"


def _compose_summary(prompt: AnswerPrompt, sources: Sequence[_Source]) -> str:
    if len(sources) == 1:
        return _describe_entries(prompt, sources)
    facts = prompt.facts
    topic = f"{facts.subject.removesuffix('の')}の記録" if facts.subject else "記録"
    places = _list_values(sources)
    if places:
        listed_places = join_words(places[:3], is_partial=len(places) > 3)
        overview = f"{topic}は{facts.match_count}件あり、{listed_places}で過ごしています。"
    else:
        overview = f"{topic}は{facts.match_count}件あります。"
    return overview + _describe_entries(prompt, sources)


def _compose_approximate(prompt: AnswerPrompt, sources: Sequence[_Source]) -> str:
    """Present the entries without asserting that they are what the question describes."""
    if len(sources) == 1:
        day = format_date(sources[0].day, prompt.today)
        return f"いちばん近いのは、{day}の記録です。{_describe_entry(sources[0])}"
    return f"近い記録が{prompt.facts.match_count}件ありました。{_describe_entries(prompt, sources)}"


def _state_fact(prompt: AnswerPrompt, fact: str) -> str:
    return f"{prompt.facts.subject or '記録にあるの'}は、{fact}です。"


def _describe_entry(source: _Source, modifier: str = "") -> str:
    place_name = source.entry.place_name
    if not source.excerpt:
        return (
            f"{modifier}日記には、{f'{place_name}での' if place_name else ''}写真が残っています。"
        )
    quote = source.quote_note(LONG_QUOTE_LENGTH)
    return f"{modifier}日記には{quote}とあり{f'、場所は{place_name}でした' if place_name else 'ます'}。"


def _describe_entries(prompt: AnswerPrompt, sources: Sequence[_Source]) -> str:
    quoted = _sort_by_time([source for source in sources if source.excerpt][:MAX_QUOTED_COUNT])
    if len(quoted) <= 1:
        source = (quoted or sources)[0]
        return _describe_entry(source, f"{format_date(source.day, prompt.today)}の")
    quotes_by_day: dict[date, str] = {}
    for source in quoted:
        quotes_by_day[source.day] = quotes_by_day.get(source.day, "") + source.quote_note(
            SHORT_QUOTE_LENGTH
        )
    dates = format_dates(quotes_by_day, prompt.today)
    parts = [f"{day}に{quotes}" for day, quotes in zip(dates, quotes_by_day.values(), strict=True)]
    return f"{'、'.join(parts)}と書いています。"


def _list_values(sources: Sequence[_Source]) -> list[str]:
    return list(dict.fromkeys(value for source in sources for value in source.values))


def _join_first(values: Sequence[str]) -> str:
    return join_words(values[:MAX_LISTED_COUNT], is_partial=len(values) > MAX_LISTED_COUNT)


def _sort_by_time(sources: Sequence[_Source]) -> list[_Source]:
    return sorted(sources, key=lambda source: source.entry.occurred_at)


_COMPOSERS: dict[Intent, Callable[[AnswerPrompt, Sequence[_Source]], str]] = {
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
