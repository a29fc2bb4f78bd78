"""The tags that the words of an entry support, each with its kinds of evidence."""

import re
from collections import defaultdict
from collections.abc import Container, Iterator, Sequence

from hitokoma.ai.builtin.entry_facts import EntryFacts, is_quoted
from hitokoma.ai.builtin.noun_evidence import find_noun_evidence
from hitokoma.text_analysis.clauses import split_sentences
from hitokoma.text_analysis.concepts import Concept, ConceptMention
from hitokoma.text_analysis.gazetteer import load_places
from hitokoma.text_analysis.grammar import load_grammar
from hitokoma.text_analysis.parsed_text import ParsedText
from hitokoma.text_analysis.tag_vocabulary import get_canonical_tag
from hitokoma.text_analysis.term_matcher import Span
from hitokoma.text_analysis.tokenizer import tokenize_text
from hitokoma.text_analysis.words import get_surface, is_adjective, is_particle

# A tag and the kind of evidence for it.
Evidence = tuple[str, str]

# The kinds of evidence by which the note names the tag, rather than implying it.
NAMING_KINDS = frozenset(["subject", "variant", "noun"])

_HIRAGANA_PAIR = re.compile("[ぁ-ゖ]{2}")
_KATAKANA_WORD = re.compile("[ァ-ヶー]+")
_PREFECTURE_NAME = re.compile(".+県|北海道|東京都|京都府|大阪府")
_MAX_TAG_LEVEL = 2


def collect_evidence(
    facts: EntryFacts, topics: Container[str], *, is_journey: bool
) -> dict[str, list[str]]:
    """Return the kinds of evidence by tag. A kind is repeated for each occurrence."""
    kinds_by_tag = defaultdict(list)
    for tag, kind in (
        *_find_concept_evidence(facts),
        *find_noun_evidence(facts.note, topics),
        *_find_context_evidence(facts),
        *_find_place_evidence(facts, is_journey=is_journey),
    ):
        kinds_by_tag[get_canonical_tag(tag)].append(kind)
    return dict(kinds_by_tag)


def find_modality_tags(note: ParsedText) -> list[str]:
    """Return the tags for a cancellation, a goal or a wish that `note` states."""
    words = {token.normalized_form for token in note.tokens}
    markers_by_tag = load_grammar("tagging")["modality_tags"]
    return [tag for tag, markers in markers_by_tag.items() if words.intersection(markers.split())]


def _find_concept_evidence(facts: EntryFacts) -> Iterator[Evidence]:
    for mention in facts.mentions:
        if _is_clipped_adjective(facts.note, mention.span):
            continue
        evidence = list(
            _describe_tags(mention.concept.tags, "cue" if mention.is_implied else "note")
        )
        if _is_subject(facts.note, mention):
            evidence += _describe_subject(facts.note, mention)
        elif mention.is_implied and _has_noun_name(mention.concept):
            evidence.append((mention.concept.name, "cue_subject"))
        yield from evidence
        for trait in _find_mention_traits(facts.note, mention.span):
            yield from ((tag, trait) for tag, _kind in evidence)


def _find_context_evidence(facts: EntryFacts) -> Iterator[Evidence]:
    for mention in facts.place_name.concepts:
        yield from _describe_tags(mention.concept.tags, "venue")
        if _is_subject(facts.place_name, mention):
            yield _get_subject_tag(mention), "venue_subject"
    for concept in facts.implied_concepts:
        yield from _describe_tags(concept.tags, "implication")
        if _has_noun_name(concept):
            yield concept.name, "implied_subject"
    for concept in facts.suggested_concepts:
        yield from _describe_tags(concept.tags, "suggestion")
    yield from ((tag, "modality") for tag in find_modality_tags(facts.note))


def _describe_tags(tags: Sequence[str], source: str) -> Iterator[Evidence]:
    """`tags` are ordered from the narrowest to the broadest."""
    for level, tag in enumerate(tags):
        yield tag, f"{source}:{min(level, _MAX_TAG_LEVEL)}"


def _is_clipped_adjective(note: ParsedText, span: Span) -> bool:
    """うま in グミうま is short for うまい. A horse would be followed by a particle."""
    first_token, *other_tokens = tokenize_text(f"{span.text}い")
    following_tokens = note.tokens[span.token_end : span.token_end + 1]
    return (
        bool(_HIRAGANA_PAIR.fullmatch(span.text))
        and is_adjective(first_token)
        and not (other_tokens or any(map(is_particle, following_tokens)))
    )


def _is_subject(text: ParsedText, mention: ConceptMention) -> bool:
    """Exclude a sight that stands for the concept, and people, who are tagged separately."""
    return _has_noun_name(mention.concept) and not (
        mention.is_implied
        or any(place.span == mention.span for place in text.places)
        or mention.concept.is_kind_of("人")
    )


def _has_noun_name(concept: Concept) -> bool:
    """A name such as 乗り遅れる or 悲しい is no tag."""
    return not tokenize_text(concept.name)[-1].conjugation_form.startswith(("終止形", "連体形"))


def _describe_subject(note: ParsedText, mention: ConceptMention) -> Iterator[Evidence]:
    """Only a whole noun names the concept. A verb may be a figure of speech: 尊すぎて死んだ."""
    tag, span = _get_subject_tag(mention), mention.span
    head = note.tokens[span.token_end - 1]
    if head.is_predicate and span.text != tag:
        yield tag, "predicate"
    elif _begins_loanword(note, span):
        yield tag, "fragment"
    else:
        yield tag, "subject"
        is_variant = tag == mention.concept.name and span.text in mention.concept.variants
        if is_variant and head.is_noun and span.text[0].isalpha():
            yield span.text, "variant"


def _get_subject_tag(mention: ConceptMention) -> str:
    """A shop keeps the diarist's word (ミスド). 味噌ラーメン gets its head noun, ラーメン."""
    concept = mention.concept
    if concept.is_kind_of("店") and mention.span.text[0].isalnum():
        return mention.span.text
    nearest_tags = map(get_canonical_tag, concept.tags[:1])
    head_tags = (tag for tag in nearest_tags if len(tag) > 1 and concept.name.endswith(tag))
    return next(head_tags, concept.name)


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
    return (
        span.end < last_token.end
        or _begins_loanword(note, span)
        or any(token.part_of_speech[1:3] == ("普通名詞", "一般") for token in following_tokens)
    )


def _begins_loanword(note: ParsedText, span: Span) -> bool:
    """Return whether more katakana follows the katakana of `span`: ディナー in ディナーロール."""
    following_text = get_surface(note.tokens, span.token_end)
    return bool(following_text and _KATAKANA_WORD.fullmatch(span.text + following_text))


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
