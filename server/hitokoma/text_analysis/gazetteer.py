"""The hierarchy of named places (小樽市 → 北海道 → 国内) and their mentions in text."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache

from hitokoma.text_analysis.hierarchy import (
    DATA_DIRECTORY,
    merge_ancestor_names,
    read_excluded_phrases,
    read_hierarchy,
)
from hitokoma.text_analysis.term_matcher import Span, TermMatch, TermMatcher, build_spelling_key
from hitokoma.text_analysis.tokenizer import Token

_ADMINISTRATIVE_SUFFIX = re.compile("(?<=..)[都府県市区]$")
_PERSON_SUFFIX = re.compile(
    "さん(?!ぽ)|くん|君|ちゃん(?!ぽん)|様|氏|先生|先輩|社長|部長|課長|係長|主任|店長|選手|監督|コーチ"
    "|夫妻|夫婦|家(?![族具電])|と([飲呑会遊話]|一緒|[2二]人|ランチ|ご飯|ごはん)"
)
_NON_LOCATION_SUFFIX = re.compile(
    "の?お?(土産|みやげ)|料理|物産展|フェア|出身|代表|ドラマ|映画|コスメ|在住|[語産製風弁戦人線](?![一-龥])"
)
_DESTINATION_SUFFIX = re.compile("へ|に(行|着|到着|来|泊)|まで|旅行|観光|出張|駅")
_SUBJECT_OR_COMPANION_PARTICLE = re.compile("[とが]")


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
    # Its own tags, then those of the places that contain it.
    tags: tuple[str, ...]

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
    for node in read_hierarchy(DATA_DIRECTORY / "places", ("concepts", "tags")):
        parents = [places[name] for name in node.parent_names]
        inherited_tags = [tag for parent in parents for tag in parent.tags]
        concept_names = node.attributes.get("concepts", ())
        places[node.name] = Place(
            name=node.name,
            short_name=node.name if concept_names else _ADMINISTRATIVE_SUFFIX.sub("", node.name),
            variants=node.variants,
            ancestor_names=merge_ancestor_names(
                node.parent_names, [parent.ancestor_names for parent in parents]
            ),
            concept_names=concept_names,
            tags=(*node.attributes.get("tags", ()), *inherited_tags),
        )
    return places


def find_place_mentions(tokens: Sequence[Token]) -> list[PlaceMention]:
    """Return the places that `tokens` name, in text order."""
    text = "".join(token.surface for token in tokens)
    mentions: list[PlaceMention] = []
    for match in _build_matcher().find_matches(tokens):
        following_text = text[match.span.end :]
        mention = PlaceMention(
            match.values[0], match.span, is_location=not _NON_LOCATION_SUFFIX.match(following_text)
        )
        if not (
            _is_surname(match, following_text)
            or _is_common_word(match, following_text)
            or (mentions and _contradicts_address(mention, mentions[-1]))
        ):
            mentions.append(mention)
    return mentions


def _is_surname(match: TermMatch[Place], following_text: str) -> bool:
    return bool(
        _PERSON_SUFFIX.match(following_text)
        or (
            match.tokens[-1].is_person_name and _SUBJECT_OR_COMPANION_PARTICLE.match(following_text)
        )
    )


def _is_common_word(match: TermMatch[Place], following_text: str) -> bool:
    """Return whether an unlisted form of a name is an ordinary word here (行方 of 行方市)."""
    place, token = match.values[0], match.tokens[-1]
    listed_keys = map(build_spelling_key, (place.name, *place.variants))
    return (
        build_spelling_key(match.span.text) not in listed_keys
        and not (token.is_proper_noun and token.part_of_speech[3] != "名")
        and not _DESTINATION_SUFFIX.match(following_text)
    )


def _contradicts_address(mention: PlaceMention, previous: PlaceMention) -> bool:
    """Return whether `mention` continues an address in another area, as 港区 in 大阪市港区."""
    return (
        mention.span.start == previous.span.end
        and _ADMINISTRATIVE_SUFFIX.search(previous.span.text) is not None
        and not mention.place.is_within(previous.place.name)
    )


@cache
def _build_matcher() -> TermMatcher[Place]:
    """Of places that share a term, one that lists it comes first, then the larger area."""
    places = load_places().values()
    names = [(term, place) for place in places for term in (place.name, *place.variants)]
    short_names = [(place.short_name, place) for place in places if place.short_name != place.name]
    return TermMatcher([*names, *short_names], read_excluded_phrases())
