"""Tag selection of the built-in provider."""

import re
from collections.abc import Iterator, Mapping, Sequence
from datetime import datetime

from hitokoma.ai.builtin.entry_facts import EntryFacts, extract_facts, is_factual
from hitokoma.ai.builtin.person_tags import find_person_tags
from hitokoma.ai.builtin.tag_ranker import rank_tags
from hitokoma.ai.prompts import MAX_AI_TAG_COUNT
from hitokoma.text_analysis.concepts import Concept, load_concepts
from hitokoma.text_analysis.gazetteer import Place
from hitokoma.text_analysis.grammar import load_grammar
from hitokoma.text_analysis.mentions import find_mentions
from hitokoma.text_analysis.normalization import normalize_text
from hitokoma.text_analysis.term_matcher import TermMatcher, build_spelling_key
from hitokoma.text_analysis.tokenizer import tokenize_text
from hitokoma.text_analysis.words import join_surfaces

# What a tag stands for; a string is the spelling key of a tag that names nothing known.
Meaning = Concept | Place | str

MAX_TOPIC_COUNT = 3
MAX_PERSON_COUNT = 2
MIN_PROBABILITY = 0.55
# A tag that the diary has not used yet needs more confidence, which keeps its tag list short.
MIN_NEW_TAG_PROBABILITY = 0.7
# For the likeliest and the second likeliest tag that the text does not contain.
MIN_CATEGORY_PROBABILITIES = (0.25, 0.45)
# Letters only, which excludes a street address.
_SPOT_NAME = re.compile(r"[^\W\d]{2,15}")


def select_tags(
    note: str, place_name: str | None, existing_tags: Sequence[str], occurred_at: datetime
) -> list[str]:
    """Return up to `MAX_AI_TAG_COUNT` lowercase tags: the topics of an entry, then its people.

    `existing_tags` are the diary's tags, the most used first. One of them replaces a tag with the
    same meaning (ねこ for 猫). One that names nothing known comes first if it occurs in the entry.
    """
    facts = extract_facts(note, place_name or "", occurred_at)
    if not (facts.note.tokens or place_name):
        return []
    topic_tags = _select_topic_tags(facts, existing_tags) or _find_fallback_tags(facts)
    person_tags = find_person_tags(facts.note, existing_tags)[:MAX_PERSON_COUNT]
    found_tags = [*topic_tags, *person_tags, *_find_place_tags(facts), *_find_spot_tags(facts)]
    tags_by_meaning = {_resolve_meaning(tag): tag for tag in reversed(existing_tags)}
    tags = [tags_by_meaning.get(_resolve_meaning(tag), tag) for tag in found_tags]
    custom_tags = [
        tag for tag in _find_custom_tags(facts, tags_by_meaning) if tag not in person_tags
    ]
    return list(dict.fromkeys(tag.lower() for tag in (*custom_tags, *tags)))[:MAX_AI_TAG_COUNT]


def _select_topic_tags(facts: EntryFacts, existing_tags: Sequence[str]) -> list[str]:
    """Return the main topics and the categories, which group entries that share no keyword."""
    probabilities = {
        tag: probability
        for tag, probability in _drop_redundant_tags(rank_tags(facts, existing_tags)).items()
        if not _is_contradicted(tag, facts)
    }
    main_tags = [
        tag
        for tag, probability in probabilities.items()
        if probability >= (MIN_PROBABILITY if tag in existing_tags else MIN_NEW_TAG_PROBABILITY)
    ]
    unnamed_tags = (tag for tag in probabilities if not facts.contains_word(tag))
    category_tags = [
        tag
        for tag, min_probability in zip(unnamed_tags, MIN_CATEGORY_PROBABILITIES, strict=False)
        if probabilities[tag] >= min_probability
    ]
    return [*main_tags[:MAX_TOPIC_COUNT], *category_tags]


def _drop_redundant_tags(probabilities: Mapping[str, float]) -> dict[str, float]:
    settings = load_grammar("tagging")
    dropped_tags = set(settings["vague_tags"].split())
    for tag, superseded_tags in settings["superseded_tags"].items():
        if probabilities.get(tag, 0) >= MIN_PROBABILITY:
            dropped_tags.update(superseded_tags.split())
    return {tag: value for tag, value in probabilities.items() if tag not in dropped_tags}


def _is_contradicted(tag: str, facts: EntryFacts) -> bool:
    """Return whether the entry names only other kinds of the tag's category: 紅茶 is no お酒."""
    concept = load_concepts().get(tag)
    if concept is None or facts.contains_word(tag):
        return False
    categories = filter(concept.is_kind_of, load_grammar("tagging")["exclusive_categories"].split())
    named_kinds = [
        mention.concept
        for category in categories
        for mention in facts.mentions
        if category in mention.concept.ancestor_names
    ]
    return bool(named_kinds) and not any(kind.is_kind_of(tag) for kind in named_kinds)


def _find_fallback_tags(facts: EntryFacts) -> list[str]:
    fallback = load_grammar("tagging")["fallback"]
    words = {token.normalized_form for token in facts.note.tokens}
    if words.intersection(fallback["wish_words"].split()):
        return [fallback["wish_tag"]]
    return [fallback["remark_tag"]] if words else []


def _find_place_tags(facts: EntryFacts) -> list[str]:
    """Return the country of an entry abroad, and the first sight that the note names in full."""
    places_abroad = (place for place in facts.entry_places if place.is_within("海外"))
    countries = [tag for place in places_abroad for tag in place.tags]
    sights = [
        place.name
        for place in facts.note_places
        if place.concept_names and facts.contains_word(place.name)
    ]
    return [*countries[:1], *sights[:1]]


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


def _find_custom_tags(facts: EntryFacts, tags_by_meaning: Mapping[Meaning, str]) -> Iterator[str]:
    matcher = TermMatcher(
        (tag, tag)
        for meaning, tag in tags_by_meaning.items()
        if meaning and isinstance(meaning, str)
    )
    for text in (facts.note, facts.place_name):
        for match in matcher.find_matches(text.tokens):
            if is_factual(text, match.span):
                yield match.values[0]
