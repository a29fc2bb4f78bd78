"""The rules of tag_rules.toml, which combine concepts with an action, a location or a time."""

from collections.abc import Iterator, Mapping, Sequence
from datetime import datetime
from typing import Any

from hitokoma.ai.builtin.entry_facts import EntryFacts
from hitokoma.text_analysis.grammar import load_grammar


def find_rule_tags(facts: EntryFacts, frequent_tags: Sequence[str]) -> Iterator[tuple[str, float]]:
    """Yield the tag and the weight of each rule whose conditions all hold."""
    for tag, rules in load_grammar("tag_rules").items():
        for rule in rules:
            matches_diary = "diary_tag" not in rule or rule["diary_tag"] in frequent_tags
            if (
                matches_diary
                and _matches_content(rule, facts)
                and _matches_time(rule, facts.occurred_at)
            ):
                yield tag, rule["weight"]


def _matches_content(rule: Mapping[str, Any], facts: EntryFacts) -> bool:
    action_names = [mention.action.name for mention in facts.actions]
    return (
        ("concepts" not in rule or facts.has_concept(rule["concepts"]))
        and not facts.has_concept(rule.get("unless", ""))
        and ("action" not in rule or rule["action"] in action_names)
        and ("venues" not in rule or facts.has_venue(rule["venues"]))
        and ("locations" not in rule or facts.location in rule["locations"].split())
    )


def _matches_time(rule: Mapping[str, Any], occurred_at: datetime) -> bool:
    return all(
        rule[key][0] <= occurred_at.strftime(time_format) <= rule[key][1]
        for key, time_format in (("dates", "%m-%d"), ("times", "%H:%M"))
        if key in rule
    )
