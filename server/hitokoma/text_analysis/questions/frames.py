"""Separates the interrogative frame of a question (最後に…いつ) from its content."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

from hitokoma.text_analysis.grammar import compile_alternatives, load_grammar
from hitokoma.text_analysis.intents import Intent, Occurrence
from hitokoma.text_analysis.quantities import Dimension, find_asked_dimension, list_units
from hitokoma.text_analysis.questions.spelling import replace_outside_names

_PERSON_PARTICLE = re.compile("誰か??(と|に|から)")


@dataclass(frozen=True)
class QuestionFrame:
    # The question without its frame. A space stands wherever words were removed.
    content: str
    # None when the question has no interrogative.
    intent: Intent | None
    occurrence: Occurrence | None
    dimension: Dimension | None
    # The particle after 誰, which tells a companion (と) from a giver (に, から).
    person_particle: str
    asks_most_frequent: bool
    asks_experience: bool
    # The question ends like one of yes or no (行ったっけ), not with a topic (行ったのは).
    asks_confirmation: bool
    includes_mentions: bool
    is_about_self: bool
    is_about_writing: bool
    asks_for_highlights: bool
    asks_for_plan: bool
    asks_elapsed_time: bool


def is_small_talk(text: str) -> bool:
    return bool(_compile_patterns(tuple(load_grammar("questions")["small_talk"])).search(text))


def parse_frame(text: str) -> QuestionFrame:
    """Parse text, which is in standard spelling and has no date phrase."""
    grammar = load_grammar("questions")
    content = text

    def remove_matches(patterns: Sequence[str]) -> bool:
        nonlocal content
        previous_content = content
        content = replace_outside_names(_compile_patterns(tuple(patterns)), " ", content).rstrip()
        return content != previous_content.rstrip()

    remove_matches(grammar["fillers"])
    includes_mentions = remove_matches(grammar["mentions"])
    is_about_self = remove_matches(grammar["first_person"])
    asks_for_highlights = remove_matches(grammar["highlights"])
    asks_for_plan = remove_matches(grammar["plans"])
    asks_elapsed_time = remove_matches(grammar["elapsed_time"])
    asks_most_frequent = remove_matches(grammar["most_frequent"])
    occurrences = [
        Occurrence(name) for name, rule in grammar["occurrences"].items() if remove_matches(rule)
    ]
    is_about_writing = remove_matches(grammar["writing"])
    interrogatives = grammar["interrogatives"]
    intents = [
        Intent(name)
        for name, rule in interrogatives.items()
        if remove_matches([pattern.replace("{units}", _join_units()) for pattern in rule])
    ]
    asks_experience = remove_matches(grammar["experience"])
    remove_matches(grammar["copulas"])
    asks_explanation = _compile_patterns(tuple(grammar["explanations"])).search(text)
    person_particle = _PERSON_PARTICLE.search(text)
    return QuestionFrame(
        content=content,
        intent=Intent.WHEN if asks_elapsed_time else next(iter(intents), None),
        occurrence=occurrences[0] if len(occurrences) == 1 else None,
        dimension=find_asked_dimension(text),
        person_particle=person_particle[1] if person_particle else "",
        asks_most_frequent=asks_most_frequent,
        asks_experience=asks_experience,
        asks_confirmation=not _compile_patterns(tuple(grammar["topic_endings"])).search(content),
        includes_mentions=includes_mentions or bool(asks_explanation),
        is_about_self=is_about_self,
        is_about_writing=is_about_writing,
        asks_for_highlights=asks_for_highlights,
        asks_for_plan=asks_for_plan,
        asks_elapsed_time=asks_elapsed_time,
    )


@cache
def _join_units() -> str:
    return "|".join(list_units())


_compile_patterns = cache(compile_alternatives)
