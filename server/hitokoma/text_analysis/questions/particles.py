"""Supplies the case particles that a casual question omits."""

import re

from hitokoma.text_analysis.actions import Action
from hitokoma.text_analysis.grammar import is_in_concept_group, is_in_word_class
from hitokoma.text_analysis.parsed_text import ParsedText
from hitokoma.text_analysis.questions.segments import Segment
from hitokoma.text_analysis.words import is_adjective, is_adverbial_noun

_ACTIONS_WITH_SETTING = ("eat", "drink", "buy", "make", "receive", "give")
_SETTING_PARTICLES = {"occasions": "に", "away": "で"}


def choose_particle(parsed: ParsedText, segment: Segment, following: Segment) -> str:
    """Return the particle of segment, also where は or って replaces it."""
    if segment.particle == "って" and following.text.startswith(("言", "聞", "思")):
        return "と"
    particle = re.sub("(は|って|(?<=で)と)$", "", segment.particle)
    if not particle and segment.text.endswith("以外") and not following.is_noun:
        return "で"
    if particle or not segment.is_noun or is_adverbial_noun(parsed.tokens[segment.token_range[-1]]):
        return particle
    is_person = any(
        span.token_end == segment.token_range.stop for span in parsed.get_person_spans()
    )
    if following.is_noun:
        return "が" if is_person and segment.particle else "の"
    predicate = parsed.tokens[following.token_range.start]
    if predicate.normalized_form == "出来る":
        return ""
    if is_in_word_class(predicate, "intransitive_verbs"):
        return "が"
    for mention in parsed.actions:
        if mention.span.token_start == following.token_range.start and mention.is_certain:
            is_agent = is_person and "person" not in mention.action.presumed_term_kinds
            return "が" if is_agent else _choose_argument_particle(parsed, segment, mention.action)
    return "が" if is_person else _choose_predicate_particle(parsed, following)


def _choose_predicate_particle(parsed: ParsedText, following: Segment) -> str:
    """Return the particle of a thing before following, a predicate that names no action."""
    predicate = parsed.tokens[following.token_range.start]
    next_forms = [token.dictionary_form for token in parsed.tokens[following.token_range.stop :]]
    # An adjective forms a transitive verb with する: 短くした, なくした.
    if is_adjective(predicate) and next_forms[:1] == ["する"]:
        return "を"
    if (
        is_adjective(predicate)
        or following.text.endswith("だった")
        or is_existential_verb(parsed, following)
    ):
        return "が"
    # Without knowing that the verb is transitive, no particle is better than a wrong one.
    return (
        "を"
        if is_in_word_class(predicate, "transitive_verbs")
        or predicate.dictionary_form.endswith("す")
        else ""
    )


def _choose_argument_particle(parsed: ParsedText, segment: Segment, action: Action) -> str:
    """In 誕生日は何を食べた, the topic is the setting of the meal and not its object."""
    concepts = [
        mention.concept
        for mention in parsed.concepts
        if not mention.is_implied and mention.span.token_end == segment.token_range.stop
    ]
    if action.name in _ACTIONS_WITH_SETTING:
        for group_name, particle in _SETTING_PARTICLES.items():
            if any(is_in_concept_group(concept, group_name) for concept in concepts):
                return particle
    return action.particle


def is_existential_verb(parsed: ParsedText, segment: Segment) -> bool:
    return parsed.tokens[segment.token_range.start].normalized_form == "有る"
