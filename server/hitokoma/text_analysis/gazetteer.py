"""The hierarchy of named places (小樽市 → 北海道 → 国内) and their mentions in text."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache

from hitokoma.text_analysis.hierarchy import DATA_DIRECTORY, merge_ancestor_names, read_hierarchy
from hitokoma.text_analysis.term_matcher import Span, TermMatch, TermMatcher
from hitokoma.text_analysis.tokenizer import Token

_ADMINISTRATIVE_SUFFIX = re.compile("(?<=..)[都府県市区町村]$")
_PERSONAL_TITLE = re.compile(
    "さん(?!ぽ)|くん|君|ちゃん(?!ぽん)|様|氏|先生|先輩|社長|部長|課長|係長|主任|店長|選手|監督|コーチ"
    "|夫妻|夫婦|家(?![族具電])"
)
_NON_LOCATION_SUFFIX = re.compile(
    "の?お?(土産|みやげ)|料理|物産展|フェア|出身|代表|ドラマ|映画|コスメ|在住|[語産製風弁戦人](?![一-龥])"
)
# A longer name is rarely also a common noun.
MAX_HOMOGRAPH_LENGTH = 2


@dataclass(frozen=True, slots=True, eq=False)
class Place:
    name: str
    # The name without its administrative suffix: 小樽 for 小樽市.
    short_name: str
    variants: tuple[str, ...]
    # Every place that contains this one, the nearest first.
    ancestor_names: tuple[str, ...]
    # What a sight is (寺, 水族館); empty for an area.
    concept_names: tuple[str, ...]

    def is_within(self, name: str) -> bool:
        """Return whether `name` is this place or contains it."""
        return name == self.name or name in self.ancestor_names


@dataclass(frozen=True, slots=True)
class PlaceMention:
    place: Place
    span: Span
    # False where the name only describes something else: 北海道物産展, 京都のお土産.
    is_location: bool


@cache
def load_places() -> Mapping[str, Place]:
    """Return every place by name, each after the places that contain it."""
    places: dict[str, Place] = {}
    for node in read_hierarchy(DATA_DIRECTORY / "places", ("concepts",)):
        concept_names = node.attributes.get("concepts", ())
        places[node.name] = Place(
            name=node.name,
            short_name=node.name if concept_names else _ADMINISTRATIVE_SUFFIX.sub("", node.name),
            variants=node.variants,
            ancestor_names=merge_ancestor_names(
                node.parent_names, [places[name].ancestor_names for name in node.parent_names]
            ),
            concept_names=concept_names,
        )
    return places


def find_place_mentions(tokens: Sequence[Token]) -> list[PlaceMention]:
    """Return the places that `tokens` name, in text order."""
    mentions = []
    for match in _build_matcher().find_matches(tokens):
        following_text = "".join(token.surface for token in tokens)[match.span.end :]
        if _PERSONAL_TITLE.match(following_text) or _is_common_noun(match):
            continue
        is_location = not _NON_LOCATION_SUFFIX.match(following_text)
        mentions.append(PlaceMention(match.values[0], match.span, is_location))
    return mentions


def _is_common_noun(match: TermMatch[Place]) -> bool:
    return len(match.span.text) <= MAX_HOMOGRAPH_LENGTH and not match.tokens[0].is_proper_noun


@cache
def _build_matcher() -> TermMatcher[Place]:
    return TermMatcher(
        (term, place)
        for place in load_places().values()
        for term in dict.fromkeys([place.name, place.short_name, *place.variants])
    )
