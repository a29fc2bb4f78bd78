"""Tag selection of the built-in provider."""

import re
from collections.abc import Iterator, Mapping, Sequence
from datetime import datetime

from hitokoma.ai.builtin.entry_facts import EntryFacts, extract_facts, is_factual
from hitokoma.ai.builtin.person_tags import find_person_tags
from hitokoma.ai.builtin.topics import score_topics
from hitokoma.ai.prompts import MAX_AI_TAG_COUNT
from hitokoma.text_analysis.concepts import Concept
from hitokoma.text_analysis.gazetteer import Place
from hitokoma.text_analysis.grammar import load_grammar
from hitokoma.text_analysis.mentions import find_mentions
from hitokoma.text_analysis.normalization import normalize_text
from hitokoma.text_analysis.term_matcher import TermMatcher, build_spelling_key
from hitokoma.text_analysis.tokenizer import tokenize_text
from hitokoma.text_analysis.words import join_surfaces

# What a tag stands for; a string is the spelling key of a tag that names nothing known.
Meaning = Concept | Place | str

FREQUENT_TAG_COUNT = 30
MAX_TOPIC_COUNT = 3
MAX_PERSON_COUNT = 2
# A main topic scores at least STRONG_SCORE, or WEAK_SCORE and MIN_SCORE_RATIO of the best score.
STRONG_SCORE = 0.8
WEAK_SCORE = 0.45
MIN_SCORE_RATIO = 0.8
MIN_CATEGORY_SCORE = 0.25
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
    scores = _drop_superseded_tags(score_topics(facts, existing_tags[:FREQUENT_TAG_COUNT]))
    topic_tags = _select_topic_tags(facts, scores) or _find_fallback_tags(facts)
    person_tags = find_person_tags(facts.note, existing_tags)[:MAX_PERSON_COUNT]
    found_tags = [*topic_tags, *person_tags, *_find_spot_tags(facts)]
    tags_by_meaning = {_resolve_meaning(tag): tag for tag in reversed(existing_tags)}
    tags = [tags_by_meaning.get(_resolve_meaning(tag), tag) for tag in found_tags]
    custom_tags = [tag for tag in _find_custom_tags(facts, tags_by_meaning) if tag not in tags]
    return list(dict.fromkeys(tag.lower() for tag in (*custom_tags, *tags)))[:MAX_AI_TAG_COUNT]


def _drop_superseded_tags(scores: Mapping[str, float]) -> dict[str, float]:
    superseded_tags = {
        superseded_tag
        for tag, tags in load_grammar("tagging")["superseded_tags"].items()
        if scores.get(tag, 0) >= WEAK_SCORE
        for superseded_tag in tags.split()
    }
    return {tag: score for tag, score in scores.items() if tag not in superseded_tags}


def _select_topic_tags(facts: EntryFacts, scores: Mapping[str, float]) -> list[str]:
    """Return the main topics and a category, which groups entries that share no keyword."""
    ranked_tags = sorted(scores, key=lambda tag: -scores[tag])
    best_score = max(scores.values(), default=0)
    min_score = min(STRONG_SCORE, max(WEAK_SCORE, MIN_SCORE_RATIO * best_score))
    main_tags = [tag for tag in ranked_tags if scores[tag] >= min_score]
    text = build_spelling_key(join_surfaces([*facts.note.tokens, *facts.place_name.tokens]))
    category_tags = [
        tag
        for tag in ranked_tags
        if scores[tag] >= MIN_CATEGORY_SCORE and build_spelling_key(tag) not in text
    ]
    return [*main_tags[:MAX_TOPIC_COUNT], *category_tags[:1]]


def _find_fallback_tags(facts: EntryFacts) -> list[str]:
    fallback = load_grammar("tagging")["fallback"]
    words = {token.normalized_form for token in facts.note.tokens}
    if words.intersection(fallback["wish_words"].split()):
        return [fallback["wish_tag"]]
    return [fallback["remark_tag"]] if words else []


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
