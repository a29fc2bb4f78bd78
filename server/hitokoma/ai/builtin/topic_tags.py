"""Tags for the topics of an entry, selected from the ranked candidates by their probability."""

from collections.abc import Iterable, Sequence
from datetime import datetime

from hitokoma.ai.builtin.entry_facts import EntryFacts
from hitokoma.ai.builtin.tag_ranker import RankedTag, rank_tags
from hitokoma.ai.builtin.topic_model import load_topic_model
from hitokoma.text_analysis.concepts import load_concepts
from hitokoma.text_analysis.grammar import load_grammar
from hitokoma.text_analysis.tag_vocabulary import get_tag_set, matches_period

MAX_MAIN_TAG_COUNT = 3
MIN_PROBABILITY = 0.55
# A tag that the diary has not used yet needs more confidence, which keeps its tag list short.
MIN_NEW_TAG_PROBABILITY = 0.7
# For the likeliest tag that the note names: the shorter the text, the more its subject matters.
SUBJECT_PROBABILITY_PER_CHARACTER = 0.02
# From this length on, the threshold for the subject stays constant.
LONG_TEXT_LENGTH = 27
# For the two likeliest tags that the text does not contain.
MIN_IMPLIED_PROBABILITIES = (0.15, 0.3)
# For an implied tag that tagging.toml does not list as a category.
MIN_NON_CATEGORY_PROBABILITY = 0.35
MAX_SHORT_TEXT_LENGTH = 14
# For a guess from a short text, or one that would add a life area (育児) to the diary.
MIN_RISKY_GUESS_PROBABILITY = 0.65
# A filter by a dish should find it even where the note is mainly about something else.
MIN_DISH_PROBABILITY = 0.35
DISH_CONCEPT_NAMES = ("グルメ", "甘いもの")


def select_topic_tags(facts: EntryFacts, existing_tags: Sequence[str]) -> list[str]:
    """Return the subject, likeliest tags, implied topics and dishes. A tag may be repeated."""
    ranked_tags = [
        item
        for item in _drop_superseded_tags(rank_tags(facts, existing_tags))
        if item.probability >= _get_min_probability(item, facts, existing_tags)
        and (item.is_named or matches_period(item.tag, facts.occurred_at))
        and (not item.is_guess or _matches_hour(item.tag, facts.occurred_at))
    ]
    reusable_tags = [item for item in ranked_tags if not _is_rare_subject(item, existing_tags)]
    main_tags = _select_main_tags(reusable_tags, existing_tags)
    return [
        *_select_subject_tags(reusable_tags if main_tags else ranked_tags, facts),
        *main_tags,
        *_select_implied_tags(reusable_tags, facts),
        *_select_dish_tags(reusable_tags),
    ]


def _is_rare_subject(item: RankedTag, existing_tags: Sequence[str]) -> bool:
    """Return whether the note names a tag that few entries would share: 埼京線, but not 電車."""
    concept = load_concepts().get(item.tag)
    return item.is_named and not (
        item.tag in existing_tags
        or item.tag in load_topic_model().topic_indexes
        or (concept and item.tag in concept.tags)
    )


def _drop_superseded_tags(ranked_tags: Sequence[RankedTag]) -> list[RankedTag]:
    superseded_tags = {
        tag
        for item in ranked_tags
        if item.probability >= MIN_PROBABILITY
        for tag in load_grammar("tagging")["superseded_tags"].get(item.tag, "").split()
    }
    return [item for item in ranked_tags if item.tag not in superseded_tags]


def _get_min_probability(item: RankedTag, facts: EntryFacts, existing_tags: Sequence[str]) -> float:
    """Guesses need extra confidence, and so do implied non-categories, which may be sensitive."""
    is_short_text = len(facts.folded_text) <= MAX_SHORT_TEXT_LENGTH
    is_new_tag = item.tag not in existing_tags
    if item.is_guess:
        if is_short_text or (is_new_tag and item.tag in get_tag_set("life_areas")):
            return MIN_RISKY_GUESS_PROBABILITY
        return MIN_PROBABILITY if is_new_tag else 0
    if item.is_named or item.tag in get_tag_set("categories"):
        return 0
    return MIN_PROBABILITY if is_short_text else MIN_NON_CATEGORY_PROBABILITY


def _matches_hour(tag: str, occurred_at: datetime) -> bool:
    """The corpus has no time of day, so the models would call a dish at 20:00 ランチ."""
    first_hour, last_hour = load_grammar("calendar").get(tag, {}).get("hours", (0, 23))
    return occurred_at.hour in range(first_hour, last_hour + 1)


def _select_subject_tags(ranked_tags: Sequence[RankedTag], facts: EntryFacts) -> list[str]:
    length = min(len(facts.folded_text), LONG_TEXT_LENGTH)
    named_tags = (item for item in ranked_tags if item.is_named)
    return _apply_thresholds(named_tags, [length * SUBJECT_PROBABILITY_PER_CHARACTER])


def _select_main_tags(ranked_tags: Sequence[RankedTag], existing_tags: Sequence[str]) -> list[str]:
    return [
        item.tag
        for item in ranked_tags
        if item.probability
        >= (MIN_PROBABILITY if item.tag in existing_tags else MIN_NEW_TAG_PROBABILITY)
    ][:MAX_MAIN_TAG_COUNT]


def _select_implied_tags(ranked_tags: Sequence[RankedTag], facts: EntryFacts) -> list[str]:
    """Return topics that the text does not contain. They group entries that share no keyword."""
    implied_tags = (item for item in ranked_tags if not facts.contains_word(item.tag))
    return _apply_thresholds(implied_tags, MIN_IMPLIED_PROBABILITIES)


def _select_dish_tags(ranked_tags: Sequence[RankedTag]) -> list[str]:
    dishes = (
        item
        for item in ranked_tags
        if item.is_named
        and (concept := load_concepts().get(item.tag))
        and any(map(concept.is_kind_of, DISH_CONCEPT_NAMES))
    )
    return _apply_thresholds(dishes, [MIN_DISH_PROBABILITY])


def _apply_thresholds(ranked_tags: Iterable[RankedTag], thresholds: Sequence[float]) -> list[str]:
    """Return each of the first tags whose probability reaches the threshold at the same index."""
    pairs = zip(ranked_tags, thresholds, strict=False)
    return [item.tag for item, threshold in pairs if item.probability >= threshold]
