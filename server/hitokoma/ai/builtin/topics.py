"""The topics of an entry, as the tags that the concept hierarchy and tagging.toml define."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import zip_longest

from hitokoma.text_analysis.actions import ActionMention
from hitokoma.text_analysis.concepts import Concept
from hitokoma.text_analysis.gazetteer import Place
from hitokoma.text_analysis.grammar import is_in_concept_group, load_grammar
from hitokoma.text_analysis.modality import Modality
from hitokoma.text_analysis.parsed_text import ParsedText, parse_text
from hitokoma.text_analysis.term_matcher import Span
from hitokoma.text_analysis.visits import get_place_modality


@dataclass(frozen=True)
class EntryFacts:
    """What an entry says happened. Wishes, plans and cancelled events are left out."""

    note: ParsedText
    place_name: ParsedText
    concepts: list[Concept]
    # Visited places that the note names, and those that the place name does.
    note_places: list[Place]
    entry_places: list[Place]
    actions: list[ActionMention]

    def has_concept(self, name: str) -> bool:
        return any(concept.is_kind_of(name) for concept in self.concepts)


def extract_facts(note: str, place_name: str) -> EntryFacts:
    parsed_note, parsed_place_name = parse_text(note), parse_text(place_name)
    concepts = [item.concept for item in parsed_note.concepts if is_factual(parsed_note, item.span)]
    entry_places = [item.place for item in parsed_place_name.places if item.is_location]
    return EntryFacts(
        note=parsed_note,
        place_name=parsed_place_name,
        concepts=[*concepts, *_find_venue_concepts(parsed_place_name)],
        note_places=[
            item.place
            for item in parsed_note.places
            if get_place_modality(parsed_note, item, entry_places) is Modality.FACTUAL
        ],
        entry_places=entry_places,
        actions=[item for item in parsed_note.actions if _is_performed(parsed_note, item)],
    )


def is_factual(text: ParsedText, span: Span) -> bool:
    return text.modalities[span.token_start] is Modality.FACTUAL


def find_topic_tags(facts: EntryFacts) -> list[str]:
    """Return the most specific tag of every topic, then their broader tags."""
    rules = load_grammar("tagging")
    tag_groups = [
        *(concept.tags for concept in facts.concepts if concept.tags),
        *((tag,) for tag in _find_action_tags(facts)),
        *_find_place_tag_groups(facts),
    ]
    tags = dict.fromkeys(tag for level in zip_longest(*tag_groups) for tag in level if tag)
    dropped_tags = {
        dropped_tag for tag in tags for dropped_tag in rules["superseded_tags"].get(tag, "").split()
    }
    incidental_tags = set(rules["incidental_tags"].split())
    if any(incidental_tags.isdisjoint(group) for group in tag_groups):
        dropped_tags |= incidental_tags
    return [tag for tag in tags if tag not in dropped_tags]


def _find_venue_concepts(place_name: ParsedText) -> list[Concept]:
    """Return what the venue is and implies. Other words are only its name: 桜 in 桜の森公園."""
    venue_spans = {item.span for item in place_name.places} | {
        item.span for item in place_name.concepts if is_in_concept_group(item.concept, "venues")
    }
    return [item.concept for item in place_name.concepts if item.span in venue_spans]


def _is_performed(text: ParsedText, mention: ActionMention) -> bool:
    """A verb inside the name of a thing is no action: 焼き in 焼き牡蠣."""
    return is_factual(text, mention.span) and not any(
        item.span.contains(mention.span) and mention.span.end < item.span.end
        for item in text.concepts
    )


def _find_action_tags(facts: EntryFacts) -> Iterator[str]:
    for rule in load_grammar("tagging")["actions"]:
        mentions = [mention for mention in facts.actions if mention.action.name == rule["name"]]
        if "objects" in rule:
            if mentions and any(map(facts.has_concept, rule["objects"].split())):
                yield rule["tag"]
        elif any(not mention.is_cue for mention in mentions):
            yield rule["tag"]


def _find_place_tag_groups(facts: EntryFacts) -> Iterator[tuple[str, ...]]:
    """An ordinary area counts in the note only: the place name is usually the diarist's town."""
    travel_rule = load_grammar("tagging")["travel"]
    for place in (*facts.note_places, *facts.entry_places):
        if place.tags:
            yield place.tags
        elif any(name in place.concept_names for name in travel_rule["concepts"].split()):
            yield travel_rule["tag"], place.short_name
        elif place in facts.note_places:
            yield (place.short_name,)
