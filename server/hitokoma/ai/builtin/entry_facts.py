"""What an entry says happened, in the form that tagging needs."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime

from hitokoma.text_analysis.actions import ActionMention
from hitokoma.text_analysis.concepts import Concept, ConceptMention, load_concepts
from hitokoma.text_analysis.entry_analysis import analyze_entry
from hitokoma.text_analysis.gazetteer import Place, PlaceMention
from hitokoma.text_analysis.index_keys import KeyKind, get_key_value, select_keys
from hitokoma.text_analysis.modality import Modality
from hitokoma.text_analysis.normalization import fold_text
from hitokoma.text_analysis.parsed_text import ParsedText, parse_place_name, parse_text
from hitokoma.text_analysis.term_matcher import Span
from hitokoma.text_analysis.visits import get_place_modality, states_presence
from hitokoma.text_analysis.words import join_surfaces

_QUOTATION = re.compile("「.*?」|『.*?』")


@dataclass(frozen=True)
class EntryFacts:
    """Wishes, plans and cancelled events remain only in `note`."""

    note: ParsedText
    # Empty for an entry at home, which says nothing about the topic.
    place_name: ParsedText
    # The note and the place name.
    folded_text: str
    # In the entry's own UTC offset.
    occurred_at: datetime
    mentions: list[ConceptMention]
    # Concepts that follow from a combination of words: 38.5度 is a fever.
    implied_concepts: list[Concept]
    # Concepts of which the entry has two typical words: あさり and 熊手 for 潮干狩り.
    suggested_concepts: list[Concept]
    # Visited places that the note names, and those that the place name does.
    note_places: list[Place]
    entry_places: list[Place]
    actions: list[ActionMention]

    def contains_word(self, word: str) -> bool:
        return fold_text(word) in self.folded_text


def extract_facts(note: str, place_name: str, occurred_at: datetime) -> EntryFacts:
    home = load_concepts()["家"]
    place_name = "" if place_name.strip() in (home.name, *home.variants) else place_name
    parsed_note = _drop_indirect_relations(parse_text(note))
    parsed_place_name = parse_place_name(place_name)
    entry_places = [item.place for item in parsed_place_name.places if item.is_location]
    venue_names = {item.concept.name for item in parsed_place_name.concepts}
    context_keys = analyze_entry(note, place_name).context_keys

    def select_concepts(kind: KeyKind) -> list[Concept]:
        names = map(get_key_value, select_keys(context_keys, kind))
        return [load_concepts()[name] for name in names if name not in venue_names]

    return EntryFacts(
        note=parsed_note,
        place_name=parsed_place_name,
        folded_text=fold_text(f"{note} {place_name}"),
        occurred_at=occurred_at,
        mentions=[item for item in parsed_note.concepts if is_factual(parsed_note, item.span)],
        implied_concepts=select_concepts(KeyKind.IMPLIED_CONCEPT),
        suggested_concepts=select_concepts(KeyKind.SUGGESTED_CONCEPT),
        note_places=[
            item.place
            for item in parsed_note.places
            if _is_visited(parsed_note, item, entry_places)
        ],
        entry_places=entry_places,
        actions=[item for item in parsed_note.actions if is_factual(parsed_note, item.span)],
    )


def _drop_indirect_relations(note: ParsedText) -> ParsedText:
    """Drop the mentions of another person's relation: 彼氏 in 友達の彼氏 is not the diarist's."""
    text, person_spans = join_surfaces(note.tokens), note.get_person_spans()
    indirect_spans = [
        span
        for span in person_spans
        if any(text[owner.end : span.start] == "の" for owner in person_spans)
    ]
    concepts = [item for item in note.concepts if item.span not in indirect_spans]
    return replace(note, concepts=concepts)


def _is_visited(note: ParsedText, mention: PlaceMention, entry_places: Sequence[Place]) -> bool:
    """A place abroad needs a sign of presence, which フランスのワイン lacks."""
    return get_place_modality(note, mention, entry_places) is Modality.FACTUAL and bool(
        entry_places or not mention.place.is_within("海外") or states_presence(note)
    )


def is_factual(text: ParsedText, span: Span) -> bool:
    return text.modalities[span.token_start] is Modality.FACTUAL


def is_quoted(text: ParsedText, span: Span) -> bool:
    quotations = _QUOTATION.finditer(join_surfaces(text.tokens))
    return any(match.start() < span.start < match.end() for match in quotations)
