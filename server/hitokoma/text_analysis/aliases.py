"""Names that a note introduces: 孫の結衣, or 子猫が来た。名前はきなこ."""

import re
from collections.abc import Iterator
from typing import NamedTuple

from hitokoma.text_analysis.concepts import ConceptMention
from hitokoma.text_analysis.grammar import get_word_class, is_in_concept_group
from hitokoma.text_analysis.normalization import fold_text
from hitokoma.text_analysis.parsed_text import ParsedText
from hitokoma.text_analysis.words import join_surfaces

_NAME = "[「『]?([ぁ-ゖー]{2,4}?|[ァ-ヶー]{2,6}|[一-龥]{1,3})[」』]?"
_NAMING = re.compile(
    f"(?:名前は|命名[、 :]?){_NAME}(?=にし|に決|です|[。、! ]|$)|{_NAME}と(?:名[付づ]け|命名)"
)
_PET_APPOSITION = re.compile("の?([ァ-ヶー]{2,4})(?=[がとは、])")


class Alias(NamedTuple):
    name: str
    folded_name: str
    concept_name: str


def find_aliases(note: ParsedText) -> list[Alias]:
    return [
        Alias(name, fold_text(name), mention.concept.name)
        for mention in note.concepts
        if not mention.is_implied
        and any(is_in_concept_group(mention.concept, group) for group in ("people", "pets"))
        for name in _find_names(note, mention)
    ]


def _find_names(note: ParsedText, mention: ConceptMention) -> Iterator[str]:
    text, end = join_surfaces(note.tokens), mention.span.end
    for name in note.names:
        if name.span.start >= end and text[end : name.span.start] in ("", "の", "・", "("):
            yield name.name
    if not is_in_concept_group(mention.concept, "pets"):
        return
    if naming := _NAMING.search(text, end):
        yield naming[1] or naming[2]
    elif mention.span.text.startswith("愛") and (apposition := _PET_APPOSITION.match(text, end)):
        yield apposition[1]
    else:
        yield from (
            name for name in get_word_class("pet_names") if text.startswith(f"の{name}", end)
        )
