"""The built-in provider's tags for an entry, in the words that the diary already uses."""

import re
from collections.abc import Iterator, Sequence
from datetime import datetime

from hitokoma.ai.builtin.entry_facts import EntryFacts, extract_facts, is_factual
from hitokoma.ai.builtin.person_tags import find_person_tags
from hitokoma.ai.builtin.tag_evidence import find_modality_tags
from hitokoma.ai.builtin.topic_tags import select_topic_tags
from hitokoma.ai.prompts import MAX_AI_TAG_COUNT
from hitokoma.text_analysis.concepts import Concept
from hitokoma.text_analysis.gazetteer import Place
from hitokoma.text_analysis.grammar import load_grammar
from hitokoma.text_analysis.mentions import find_mentions
from hitokoma.text_analysis.modality import Modality
from hitokoma.text_analysis.normalization import normalize_text
from hitokoma.text_analysis.parsed_text import ParsedText
from hitokoma.text_analysis.tag_vocabulary import get_canonical_tag
from hitokoma.text_analysis.term_matcher import TermMatcher, build_spelling_key
from hitokoma.text_analysis.tokenizer import tokenize_text
from hitokoma.text_analysis.words import join_surfaces

# What a tag stands for; a string is the spelling key of a tag that names nothing known.
Meaning = Concept | Place | str

MAX_PERSON_COUNT = 2
MAX_PLACE_COUNT = 2
# Excludes a number (#1) and the fragment of a URL.
_HASHTAG = re.compile(r"(?<![A-Za-z0-9/])#(?!\d+\b)(\w+)")
# Letters only, which excludes a street address.
_SPOT_NAME = re.compile(r"[^\W\d]{2,15}")


def select_tags(
    note: str, place_name: str | None, existing_tags: Sequence[str], occurred_at: datetime
) -> list[str]:
    """Return up to `MAX_AI_TAG_COUNT` lowercase tags: hashtags, places, topics, then people.

    `existing_tags` are the diary's tags, the most used first. One of them replaces a tag with the
    same meaning (ねこ for 猫). One that names nothing known is reused if it occurs in the entry.
    """
    facts = extract_facts(note, place_name or "", occurred_at)
    if not facts.folded_text:
        return []
    tags_by_meaning = {_resolve_meaning(tag): tag for tag in reversed(existing_tags)}
    custom_tags = [
        tag for meaning, tag in tags_by_meaning.items() if meaning and isinstance(meaning, str)
    ]
    person_tags = find_person_tags(facts.note, custom_tags)[:MAX_PERSON_COUNT]
    found_tags = [
        *_HASHTAG.findall(normalize_text(note)),
        *(tag for tag in _find_custom_tags(facts, custom_tags) if tag not in person_tags),
        *_find_place_tags(facts)[:MAX_PLACE_COUNT],
        *select_topic_tags(facts, existing_tags),
        *person_tags,
        *_find_spot_tags(facts),
    ] or _find_fallback_tags(facts.note)
    tags = (tags_by_meaning.setdefault(_resolve_meaning(tag), tag) for tag in found_tags)
    return list(dict.fromkeys(map(str.lower, tags)))[:MAX_AI_TAG_COUNT]


def _find_fallback_tags(note: ParsedText) -> list[str]:
    """A marker word does not count in a factual note: たい in 喉いたい is no wish."""
    is_factual_note = all(modality is Modality.FACTUAL for modality in note.modalities)
    if not is_factual_note and (modality_tags := find_modality_tags(note)):
        return modality_tags[:1]
    return [load_grammar("tagging")["remark_tag"]] if note.tokens else []


def _find_place_tags(facts: EntryFacts) -> list[str]:
    """Return the country of an entry abroad, and the visited places that the note names."""
    places_abroad = (place for place in facts.entry_places if place.is_within("海外"))
    countries = [tag for place in places_abroad for tag in place.tags]
    return [*countries[:1], *(get_canonical_tag(place.short_name) for place in facts.note_places)]


def _find_spot_tags(facts: EntryFacts) -> list[str]:
    """An entry without a note is about the last part of its place name: 渋谷区 代々木公園."""
    parts = join_surfaces(facts.place_name.tokens).split()
    return [] if facts.note.tokens else list(filter(_SPOT_NAME.fullmatch, parts[-1:]))


def _resolve_meaning(tag: str) -> Meaning:
    """Return the place or concept that the whole of `tag` names, or else its spelling key."""
    text = normalize_text(tag)
    mentions = find_mentions(tokenize_text(text))
    meanings: list[Concept | Place] = [
        *(item.place for item in mentions.places if item.span.text == text),
        *(
            item.concept
            for item in mentions.concepts
            if item.span.text == text and not item.is_implied
        ),
    ]
    return meanings[0] if meanings else build_spelling_key(text)


def _find_custom_tags(facts: EntryFacts, custom_tags: Sequence[str]) -> Iterator[str]:
    matcher = TermMatcher((tag, tag) for tag in custom_tags)
    for text in (facts.note, facts.place_name):
        for match in matcher.find_matches(text.tokens):
            if is_factual(text, match.span):
                yield match.values[0]
