"""Tag selection of the built-in provider."""

import re
from collections.abc import Iterator, Mapping, Sequence

from hitokoma.ai.builtin.topics import EntryFacts, extract_facts, find_topic_tags, is_factual
from hitokoma.ai.prompts import MAX_AI_TAG_COUNT
from hitokoma.text_analysis.concepts import Concept
from hitokoma.text_analysis.gazetteer import Place
from hitokoma.text_analysis.grammar import is_in_concept_group, load_grammar
from hitokoma.text_analysis.mentions import find_mentions
from hitokoma.text_analysis.modality import Modality
from hitokoma.text_analysis.normalization import normalize_text
from hitokoma.text_analysis.parsed_text import ParsedText
from hitokoma.text_analysis.term_matcher import TermMatcher, build_spelling_key
from hitokoma.text_analysis.tokenizer import tokenize_text
from hitokoma.text_analysis.words import is_content_word

# What a tag stands for; a string is the spelling key of a tag that names nothing known.
Meaning = Concept | Place | str


_TOPIC_NOUN_CLASSES = ("一般", "サ変可能")
# Nouns in hiragana and single kanji are mostly too vague to filter by: うそ, 感じ, 日.
_TOPIC_NOUN_SPELLING = re.compile("[一-龥ァ-ヶーA-Za-z]{2,12}")


def select_tags(note: str, place_name: str | None, existing_tags: Sequence[str]) -> list[str]:
    """Return up to `MAX_AI_TAG_COUNT` lowercase topics of an entry.

    One of `existing_tags` replaces a topic with the same meaning (ねこ for 猫), and is added when
    the entry names it. Those tags come first.
    """
    facts = extract_facts(note, place_name or "")
    tags_by_meaning = {_resolve_meaning(tag): tag for tag in reversed(existing_tags)}
    topic_tags = [tags_by_meaning.get(_resolve_meaning(tag), tag) for tag in find_topic_tags(facts)]
    tags = [*topic_tags, *_find_named_tags(facts, tags_by_meaning)] or _find_fallback_tags(facts)
    ranked_tags = sorted(tags, key=lambda tag: tag not in existing_tags)
    return list(dict.fromkeys(tag.lower() for tag in ranked_tags))[:MAX_AI_TAG_COUNT]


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


def _find_named_tags(facts: EntryFacts, tags_by_meaning: Mapping[Meaning, str]) -> Iterator[str]:
    """Yield the tags whose concept or place the entry mentions, or that occur in it as words."""
    meanings: list[Meaning] = [*facts.concepts, *facts.note_places, *facts.entry_places]
    yield from (tags_by_meaning[meaning] for meaning in meanings if meaning in tags_by_meaning)
    matcher = TermMatcher(
        (tag, tag)
        for meaning, tag in tags_by_meaning.items()
        if meaning and isinstance(meaning, str)
    )
    for text in (facts.note, facts.place_name):
        for match in matcher.find_matches(text.tokens):
            if is_factual(text, match.span):
                yield match.values[0]


def _find_fallback_tags(facts: EntryFacts) -> list[str]:
    """Return tags for an entry that mentions no known topic."""
    rules = load_grammar("tagging")
    place_tags = [place.short_name for place in facts.entry_places[-1:]]
    if not facts.note.tokens:
        return [rules["outing_tag"], *place_tags] if place_tags else []
    verb_tags = [
        rules["verb_tags"][token.dictionary_form]
        for token, modality in zip(facts.note.tokens, facts.note.modalities, strict=True)
        if token.dictionary_form in rules["verb_tags"] and modality is Modality.FACTUAL
    ]
    return verb_tags or [next(_find_topic_nouns(facts.note), rules["remark_tag"])]


def _find_topic_nouns(text: ParsedText) -> Iterator[str]:
    """Yield the names of the things that `text` mentions, then its other nouns."""
    for mention in text.concepts:
        if is_factual(text, mention.span) and not is_in_concept_group(mention.concept, "feelings"):
            yield mention.concept.name
    for index, token in enumerate(text.tokens):
        if (
            token.is_noun
            and token.part_of_speech[2] in _TOPIC_NOUN_CLASSES
            and _TOPIC_NOUN_SPELLING.fullmatch(token.surface)
            and text.modalities[index] is Modality.FACTUAL
            and is_content_word(text.tokens, index)
        ):
            yield token.surface
