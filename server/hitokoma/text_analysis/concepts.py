"""The hierarchy of everyday concepts (パフェ → 洋菓子 → 甘いもの) and their mentions in text."""

import re
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from functools import cache

from hitokoma.text_analysis.hierarchy import (
    DATA_DIRECTORY,
    HierarchyNode,
    merge_ancestor_names,
    read_excluded_phrases,
    read_hierarchy,
)
from hitokoma.text_analysis.term_matcher import Span, TermMatch, TermMatcher
from hitokoma.text_analysis.tokenizer import Token

_AMBIGUOUS_AFFIXES = frozenset("本家人米空熱星親島川森港庭器")
# 雨やけど行く means "although", not a burn.
_KANSAI_CONJUNCTION = re.compile(
    "(?<=[たるいな]ん)やけど|(?<=[^でをにての。、 大])やけど(?![しをのでがにも。!]|$)"
)


@dataclass(frozen=True, slots=True, eq=False)
class Concept:
    name: str
    variants: tuple[str, ...]
    # Words that imply this concept without being a kind of it (おみくじ for 神社).
    cues: tuple[str, ...]
    # Every concept that this one is a kind of, the nearest first.
    ancestor_names: tuple[str, ...]
    # Concepts that this one is a cue for (ラーメン屋 for ラーメン), including inherited ones.
    implied_names: tuple[str, ...]
    # Its own tags, then those of the concepts that it is indented under.
    tags: tuple[str, ...]

    def is_kind_of(self, name: str) -> bool:
        """Return whether `name` is this concept or one of its ancestors."""
        return name == self.name or name in self.ancestor_names


@dataclass(frozen=True, slots=True)
class ConceptMention:
    concept: Concept
    span: Span
    # The text only implies the concept, so `span.text` is not an instance of it.
    is_implied: bool


@cache
def load_concepts() -> Mapping[str, Concept]:
    """Return every concept by name."""
    concepts: dict[str, Concept] = {}
    for node in read_hierarchy(DATA_DIRECTORY / "concepts", ("tags", "cues", "implies")):
        concepts[node.name] = _create_concept(node, [concepts[name] for name in node.parent_names])
    return concepts


def find_concept_mentions(tokens: Sequence[Token]) -> list[ConceptMention]:
    """Return the concepts that `tokens` name or imply, in text order."""
    return [
        mention
        for match in _build_matcher().find_matches(tokens)
        if not (_is_homograph(match, tokens) or _is_kansai_conjunction(match.span, tokens))
        for concept, is_cue in match.values
        for mention in create_concept_mentions(
            concept, match.span, is_implied=is_cue or match.is_modifier
        )
    ]


def create_concept_mentions(
    concept: Concept, span: Span, *, is_implied: bool
) -> Iterator[ConceptMention]:
    """Yield a mention of `concept` at `span`, then one for each concept that it implies."""
    yield ConceptMention(concept, span, is_implied)
    for name in concept.implied_names:
        yield ConceptMention(load_concepts()[name], span, is_implied=True)


def _is_homograph(match: TermMatch[tuple[Concept, bool]], tokens: Sequence[Token]) -> bool:
    """Return whether a one-character match is a counter (3本) or an affix (本日, 専門家)."""
    span = match.span
    if len(span.text) > 1 or not span.text.isalpha():
        return False
    is_counter = any(
        token.end == span.start and token.part_of_speech[1] == "数詞" for token in tokens
    )
    is_affix = not match.tokens[0].is_noun or tokens[span.token_start].surface != span.text
    return is_counter or (is_affix and span.text in _AMBIGUOUS_AFFIXES)


def _is_kansai_conjunction(span: Span, tokens: Sequence[Token]) -> bool:
    return span.text == "やけど" and bool(
        _KANSAI_CONJUNCTION.match("".join(token.surface for token in tokens), span.start)
    )


def _create_concept(node: HierarchyNode, parents: Sequence[Concept]) -> Concept:
    inherited_names = [name for parent in parents for name in parent.implied_names]
    inherited_tags = parents[0].tags if node.is_nested else ()
    return Concept(
        name=node.name,
        variants=node.variants,
        cues=node.attributes.get("cues", ()),
        ancestor_names=merge_ancestor_names(
            node.parent_names, [parent.ancestor_names for parent in parents]
        ),
        implied_names=tuple(dict.fromkeys([*node.attributes.get("implies", ()), *inherited_names])),
        tags=tuple(dict.fromkeys([*node.attributes.get("tags", ()), *inherited_tags])),
    )


@cache
def _build_matcher() -> TermMatcher[tuple[Concept, bool]]:
    """Return a matcher whose values are a concept and whether the term is one of its cues."""
    concepts = load_concepts().values()
    names = [
        (term, (concept, False))
        for concept in concepts
        for term in (concept.name, *concept.variants)
    ]
    cues = [(cue, (concept, True)) for concept in concepts for cue in concept.cues]
    return TermMatcher([*names, *cues], read_excluded_phrases())
