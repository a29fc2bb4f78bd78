"""Tags for the people of an entry: their names and their relations to the diarist."""

import re
from collections.abc import Collection

from hitokoma.ai.builtin.entry_facts import is_quoted
from hitokoma.text_analysis.concepts import ConceptMention
from hitokoma.text_analysis.grammar import is_in_concept_group
from hitokoma.text_analysis.parsed_text import ParsedText
from hitokoma.text_analysis.people import NameMention
from hitokoma.text_analysis.tag_vocabulary import get_tag_set
from hitokoma.text_analysis.words import join_surfaces

_SINGLE_SCRIPT_NAME = re.compile("[ぁ-ゖー]{2,4}|[ァ-ヶー]{2,4}|[一-龥々]{1,4}")
_HONORIFICS = ("さん", "ちゃん", "くん", "君")
_NAME_START = re.compile("(?:^|[^ぁ-ヶ一-龥]|[とがのはもにでを]|から)$")
_UNTITLED_NAME_START = re.compile("(?:^|[^ぁ-ヶ一-龥]|と|[孫娘子男女姉妹兄弟達]の)$")
_UNTITLED_NAME_END = re.compile("[とがのはもにを、\\d]|から")


def find_person_tags(note: ParsedText, existing_tags: Collection[str]) -> list[str]:
    names = [
        _get_name_tag(name, existing_tags)
        for name in note.names
        if name.span.text in existing_tags or _is_reliable_name(note, name)
    ]
    relations = [
        _get_relation_tag(note, item) for item in note.concepts if _is_relation(note, item)
    ]
    return list(dict.fromkeys([*names, *relations]))


def _get_name_tag(name: NameMention, existing_tags: Collection[str]) -> str:
    """Return `name` as written, unless `existing_tags` has it with or without an honorific.

    One honorific never replaces another: ゆうくん and ゆうちゃん may be two people.
    """
    suffixes = _HONORIFICS if name.span.text == name.name else ("",)
    spellings = (name.span.text, *(name.name + suffix for suffix in suffixes))
    return next((tag for tag in spellings if tag in existing_tags), name.span.text)


def _is_reliable_name(note: ParsedText, name: NameMention) -> bool:
    """Reject words that only look like a name: 干さん (a negated verb), はるか in 紅はるか."""
    text, span = join_surfaces(note.tokens), name.span
    token = note.tokens[span.token_start]
    if is_quoted(note, span) or token.parts or not _SINGLE_SCRIPT_NAME.fullmatch(name.name):
        return False
    if span.text == name.name:
        return bool(
            _UNTITLED_NAME_START.search(text[: span.start])
            and _UNTITLED_NAME_END.match(text, span.end)
        )
    is_nickname = span.text.endswith(("ちゃん", "くん"))
    return bool(_NAME_START.search(text[: span.start]) and (token.is_person_name or is_nickname))


def _get_relation_tag(note: ParsedText, mention: ConceptMention) -> str:
    """After a surname, the relation is a title: 岡本課長."""
    preceding_tokens = note.tokens[: mention.span.token_start][-1:]
    if any(token.part_of_speech[3] == "姓" for token in preceding_tokens):
        return join_surfaces(preceding_tokens) + mention.span.text
    if mention.concept.name in get_tag_set("verbatim_relations"):
        return mention.span.text
    return mention.concept.name


def _is_relation(note: ParsedText, mention: ConceptMention) -> bool:
    return is_in_concept_group(mention.concept, "people") and not (
        mention.is_implied
        or is_quoted(note, mention.span)
        or any(name.span.contains(mention.span) for name in note.names)
        or mention.concept.name in get_tag_set("vague_tags")
        or mention.span.text in get_tag_set("ambiguous_relations")
    )
