"""Composes an overview of the entries of a period or a topic."""

from collections.abc import Sequence

from hitokoma.ai.builtin.listings import (
    MAX_PLACE_COUNT_IN_SUMMARY,
    join_topics,
    join_usual_places,
    join_values,
)
from hitokoma.ai.builtin.quotations import (
    MAX_DETAILED_COUNT,
    Source,
    quote_dated_sources,
    sort_by_time,
)
from hitokoma.ai.prompts import AnswerPrompt

RECENT_DAY_COUNT = 7


def compose_summary(prompt: AnswerPrompt, sources: Sequence[Source]) -> str:
    facts = prompt.facts
    topic = _name_entries(facts.subject)
    if len(sources) <= MAX_DETAILED_COUNT:
        quotation = quote_dated_sources(sources, prompt.today, includes_place=True)
        is_one_day = len({source.local_date for source in sources}) == 1
        return quotation if is_one_day else f"{topic}は{facts.match_count}件あります。{quotation}"
    if prompt.date_range:
        places = join_values(prompt, sources, MAX_PLACE_COUNT_IN_SUMMARY)
        ending = f"あり、{places}に出かけています。" if places else "あります。"
    else:
        places = join_usual_places(prompt, sources)
        ending = f"あり、場所は{places}です。" if places else "あります。"
    return _describe_sources(prompt, sources, f"{topic}は{facts.match_count}件{ending}")


def _name_entries(subject: str) -> str:
    """Return 猫の記録 for 猫, and 泣いた記録 for 泣いたの."""
    subject = subject.removesuffix("のこと")
    if not subject or subject.endswith(("の", "記録")):
        return subject.removesuffix("の").removesuffix("記録") + "記録"
    return f"{subject}の記録"


def _describe_sources(prompt: AnswerPrompt, sources: Sequence[Source], introduction: str) -> str:
    """Quote the best source and the next best or a recent one, and name the others' topics."""
    best, *others = sources
    latest = sort_by_time(others)[-1]
    second = latest if (prompt.today - latest.local_date).days < RECENT_DAY_COUNT else others[0]
    others.remove(second)
    text = introduction + quote_dated_sources([best, second], prompt.today, includes_place=False)
    return text + _state_other_topics(others, text)


def _state_other_topics(sources: Sequence[Source], stated_text: str) -> str:
    topics = join_topics(sources, stated_text)
    return f"ほかに、{topics}の記録もあります。" if topics else ""
