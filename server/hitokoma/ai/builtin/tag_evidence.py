"""The tags that the lexical data proposes for an entry, each with its kinds of evidence."""

import re
from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from functools import cache

from hitokoma.ai.builtin.entry_facts import EntryFacts, is_factual, is_quoted
from hitokoma.text_analysis.clauses import split_sentences
from hitokoma.text_analysis.concepts import ConceptMention
from hitokoma.text_analysis.gazetteer import load_places
from hitokoma.text_analysis.grammar import load_grammar
from hitokoma.text_analysis.parsed_text import ParsedText
from hitokoma.text_analysis.term_matcher import Span, build_spelling_key

# A tag and the kind of evidence for it.
Evidence = tuple[str, str]

_KATAKANA_WORD = re.compile("[ァ-ヶー]+")
_PREFECTURE_NAME = re.compile(".+県|北海道|東京都|京都府|大阪府")
_MAX_TAG_LEVEL = 2


def collect_evidence(facts: EntryFacts, *, is_journey: bool) -> dict[str, list[str]]:
    """Return the kinds of evidence by tag. A kind is repeated for each occurrence."""
    kinds_by_tag = defaultdict(list)
    for tag, kind in (
        *_find_note_evidence(facts),
        *_find_context_evidence(facts),
        *_find_place_evidence(facts, is_journey=is_journey),
    ):
        kinds_by_tag[get_canonical_tag(tag)].append(kind)
    return dict(kinds_by_tag)


def drop_unrealized_topics(facts: EntryFacts, topics: Sequence[str]) -> list[str]:
    """Drop the `topics` that would present a wish, a plan or a cancelled event as an event."""
    settings, unrealized_tags = load_grammar("tagging"), _find_unrealized_tags(facts)
    exempt_tags = {*settings["life_areas"].split(), *settings["modality_tags"].split()}
    has_event = facts.mentions or facts.place_name.tokens or not unrealized_tags
    return [
        topic
        for topic in topics
        if topic in exempt_tags or (has_event and topic not in unrealized_tags)
    ]


def get_canonical_tag(tag: str) -> str:
    return _load_canonical_tags().get(tag.lower(), tag.lower())


@cache
def _load_canonical_tags() -> Mapping[str, str]:
    synonyms = load_grammar("tagging")["synonyms"]
    return {synonym: tag for tag, words in synonyms.items() for synonym in words.split()}


def _find_unrealized_tags(facts: EntryFacts) -> set[str]:
    note = facts.note
    concepts = [item.concept for item in note.concepts if not is_factual(note, item.span)]
    places = [item.place for item in note.places if not is_factual(note, item.span)]
    tags = {
        *(tag for concept in concepts for tag in (concept.name, *concept.tags)),
        *(tag for place in places for tag in (place.short_name, *place.tags)),
    }
    return set(map(get_canonical_tag, tags))


def _find_note_evidence(facts: EntryFacts) -> Iterator[Evidence]:
    for mention in facts.mentions:
        evidence = list(
            _describe_tags(mention.concept.tags, "cue" if mention.is_implied else "note")
        )
        if _is_named(mention):
            evidence.append((_get_subject_word(mention), "subject"))
        elif mention.is_implied:
            evidence.append((mention.concept.name, "cue_subject"))
        yield from evidence
        for trait in _find_mention_traits(facts.note, mention.span):
            yield from ((tag, trait) for tag, _kind in evidence)


def _find_context_evidence(facts: EntryFacts) -> Iterator[Evidence]:
    for mention in facts.place_name.concepts:
        yield from _describe_tags(mention.concept.tags, "venue")
        if _is_named(mention):
            yield _get_subject_word(mention), "venue_subject"
    for concept in facts.implied_concepts:
        yield from _describe_tags(concept.tags, "implication")
        yield concept.name, "implied_subject"
    for concept in facts.suggested_concepts:
        yield from _describe_tags(concept.tags, "suggestion")


def _describe_tags(tags: Sequence[str], source: str) -> Iterator[Evidence]:
    """`tags` are ordered from the narrowest to the broadest."""
    for level, tag in enumerate(tags):
        yield tag, f"{source}:{min(level, _MAX_TAG_LEVEL)}"


def _is_named(mention: ConceptMention) -> bool:
    """Exclude a sight that stands for the concept, and people, who are tagged separately."""
    concept = mention.concept
    term_keys = map(build_spelling_key, (concept.name, *concept.variants))
    return (
        not mention.is_implied
        and build_spelling_key(mention.span.text) in term_keys
        and not concept.is_kind_of("人")
    )


def _get_subject_word(mention: ConceptMention) -> str:
    """A shop keeps the diarist's short name for it: ミスド."""
    return mention.span.text if mention.concept.is_kind_of("店") else mention.concept.name


def _find_mention_traits(note: ParsedText, span: Span) -> list[str]:
    conditions = {
        "emoji": not any(map(str.isalnum, span.text)),
        "later_sentence": span.token_start not in split_sentences(note.tokens)[0],
        "modifier": _is_modifier(note, span),
        "quotation": is_quoted(note, span),
    }
    return [trait for trait, is_met in conditions.items() if is_met]


def _is_modifier(note: ParsedText, span: Span) -> bool:
    last_token, *following_tokens = note.tokens[span.token_end - 1 : span.token_end + 1]
    return span.end < last_token.end or any(
        token.part_of_speech[1:3] == ("普通名詞", "一般")
        or _KATAKANA_WORD.fullmatch(span.text + token.surface)
        for token in following_tokens
    )


def _find_place_evidence(facts: EntryFacts, *, is_journey: bool) -> Iterator[Evidence]:
    """An area in the place name counts on a journey; it is otherwise the diarist's town."""
    for place in dict.fromkeys((*facts.note_places, *facts.entry_places)):
        yield from _describe_tags(place.tags, "destination")
        if place.concept_names:
            yield place.short_name, "sight"
        elif place in facts.note_places:
            yield place.short_name, "note_place"
        elif is_journey:
            yield place.short_name, "journey_area"
        if is_journey:
            for name in filter(_PREFECTURE_NAME.fullmatch, (place.name, *place.ancestor_names)):
                yield load_places()[name].short_name, "journey_prefecture"
