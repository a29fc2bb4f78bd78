"""Tag selection of the built-in provider."""

from collections.abc import Sequence

from hitokoma.text_analysis.mentions import find_mentions
from hitokoma.text_analysis.tokenizer import tokenize_text

MAX_TAG_COUNT = 5


def select_tags(note: str, place_name: str | None, existing_tags: Sequence[str]) -> list[str]:
    """Return up to `MAX_TAG_COUNT` lowercase topics of an entry, `existing_tags` first."""
    tags = dict.fromkeys(
        tag
        for text in (note, place_name or "")
        for mention in find_mentions(tokenize_text(text)).concepts
        for tag in mention.concept.tags
    )
    return sorted(tags, key=lambda tag: tag not in existing_tags)[:MAX_TAG_COUNT]
