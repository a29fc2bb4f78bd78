"""Whether the diarist was at a place that a note names."""

import re
from collections.abc import Sequence
from functools import cache

from hitokoma.text_analysis.gazetteer import Place, PlaceMention, load_places
from hitokoma.text_analysis.grammar import compile_alternatives, is_in_concept_group, load_grammar
from hitokoma.text_analysis.modality import Modality
from hitokoma.text_analysis.parsed_text import ParsedText
from hitokoma.text_analysis.words import join_surfaces

_PREFECTURE_NAME = re.compile(".+県|道[東北南央]|東京都|京都府|大阪府")


def get_place_modality(
    note: ParsedText, mention: PlaceMention, entry_places: Sequence[Place]
) -> Modality:
    """Return the modality of mention. entry_places come from the entry's place name."""
    modality = note.modalities[mention.span.token_start]
    if modality is not Modality.FACTUAL:
        return modality
    text = join_surfaces(note.tokens)
    is_only_mentioned = (
        not mention.is_location
        or (not entry_places and _is_modifier(note, mention))
        or _compile_pattern("origin").match(text, mention.span.end)
        or _is_visited_by_another_person(note, text[: mention.span.start])
        or _is_far_from(mention.place, entry_places)
    )
    return Modality.REPORTED if is_only_mentioned else Modality.FACTUAL


def states_presence(note: ParsedText) -> bool:
    """Return whether note says that the diarist was somewhere, beyond naming the place."""
    text = note.get_factual_text()
    spans = [mention.span for mention in note.places] + [
        mention.span for mention in note.concepts if is_in_concept_group(mention.concept, "away")
    ]
    pattern_names = ["presence", "visit", *(["headline"] if _is_factual(note) else [])]
    if _is_factual(note) and _compile_pattern("impression").search(text):
        return True
    return _compile_pattern("outing").search(text) is not None or any(
        _compile_pattern(name).match(text, span.end) for span in spans for name in pattern_names
    )


def suggests_absence(note: ParsedText) -> bool:
    return not _is_factual(note) or bool(
        _compile_pattern("doubt").search(join_surfaces(note.tokens))
    )


@cache
def list_prefectures_and_countries() -> list[Place]:
    """北海道 counts as four areas. A country lies directly in an area of 海外, such as 東アジア."""
    return [
        place
        for place in load_places().values()
        if _PREFECTURE_NAME.fullmatch(place.name) or place.ancestor_names[1:] == ("海外",)
    ]


def _is_factual(note: ParsedText) -> bool:
    return all(modality is Modality.FACTUAL for modality in note.modalities)


def _is_modifier(note: ParsedText, mention: PlaceMention) -> bool:
    """Return whether the name begins a compound that is no visit: 名古屋公演, but not 京都旅行."""
    following_tokens = note.tokens[mention.span.token_end :]
    names_venue = any(
        item.span.start == mention.span.end and is_in_concept_group(item.concept, "visit_heads")
        for item in note.concepts
    ) or any(place.span.start == mention.span.end for place in note.places)
    return (
        any(token.is_noun for token in following_tokens[:1])
        and not names_venue
        and not _compile_pattern("visit").match(join_surfaces(following_tokens))
    )


def _is_visited_by_another_person(note: ParsedText, preceding_text: str) -> bool:
    pattern = _compile_pattern("other_subject")
    return any(pattern.fullmatch(preceding_text[span.end :]) for span in note.get_person_spans())


def _is_far_from(place: Place, entry_places: Sequence[Place]) -> bool:
    """Sights are exempt: a mountain or a bridge is seen from more than one prefecture."""
    if place.concept_names or not entry_places:
        return False
    areas = [
        place,
        *(area for area in list_prefectures_and_countries() if place.is_within(area.name)),
    ]
    return not any(
        entry_place.is_within(area.name) for entry_place in entry_places for area in areas
    )


@cache
def _compile_pattern(name: str) -> re.Pattern[str]:
    return compile_alternatives(load_grammar("visits")[name])
