"""One text with every kind of mention found in it. Notes and questions share this step."""

from dataclasses import dataclass, replace

from hitokoma.text_analysis.actions import ActionMention, find_action_mentions
from hitokoma.text_analysis.concepts import ConceptMention
from hitokoma.text_analysis.gazetteer import PlaceMention
from hitokoma.text_analysis.grammar import is_in_concept_group
from hitokoma.text_analysis.mentions import find_mentions
from hitokoma.text_analysis.modality import Modality, find_modalities
from hitokoma.text_analysis.people import NameMention, find_name_mentions, tokenize_with_names
from hitokoma.text_analysis.term_matcher import Span
from hitokoma.text_analysis.tokenizer import Token


@dataclass(frozen=True)
class ParsedText:
    tokens: list[Token]
    # One for each token.
    modalities: list[Modality]
    concepts: list[ConceptMention]
    places: list[PlaceMention]
    names: list[NameMention]
    actions: list[ActionMention]

    def get_factual_text(self) -> str:
        """Return the text with spaces in place of each token that is not factual."""
        return "".join(
            token.surface if modality is Modality.FACTUAL else " " * len(token.surface)
            for token, modality in zip(self.tokens, self.modalities, strict=True)
        )

    def get_person_spans(self) -> list[Span]:
        """Return the spans of names and of words for people, such as 母 or 同僚."""
        return [name.span for name in self.names] + [
            mention.span
            for mention in self.concepts
            if not mention.is_implied and is_in_concept_group(mention.concept, "people")
        ]


def parse_text(text: str) -> ParsedText:
    """Parse text. A name hides the concept or place with the same spelling: 森くん, 山口さん."""
    tokens = tokenize_with_names(text)
    mentions = find_mentions(tokens)
    names = find_name_mentions(tokens, mentions)
    name_indexes = {name.span.token_start for name in names}
    return ParsedText(
        tokens=tokens,
        modalities=find_modalities(tokens, mentions),
        concepts=[item for item in mentions.concepts if item.span.token_start not in name_indexes],
        places=[item for item in mentions.places if item.span.token_start not in name_indexes],
        names=names,
        actions=[
            item
            for item in find_action_mentions(tokens)
            if not _is_inside_term(item.span, mentions.concepts)
        ],
    )


def parse_place_name(place_name: str) -> ParsedText:
    """Keep what the venue is and implies. Other words are only its name: 桜 in 桜の森公園."""
    parsed = parse_text(place_name)
    places = [item for item in parsed.places if not _is_in_shop_name(parsed, item)]
    venue_spans = {item.span for item in places} | {
        item.span
        for item in parsed.concepts
        if is_in_concept_group(item.concept, "venues") or item.span.end == parsed.tokens[-1].end
    }
    concepts = [item for item in parsed.concepts if item.span in venue_spans]
    modalities = [Modality.FACTUAL] * len(parsed.tokens)
    return replace(
        parsed, modalities=modalities, concepts=concepts, places=places, names=[], actions=[]
    )


def _is_in_shop_name(place_name: ParsedText, mention: PlaceMention) -> bool:
    """Return whether a foreign place ends a word (龍上海) or follows a Japanese address."""
    earlier = [item for item in place_name.places if item.span.end <= mention.span.start]
    is_inside_word = any(
        token.is_noun and token.start < mention.span.start <= token.end
        for token in place_name.tokens
    )
    is_domestic = any(not item.place.is_within("海外") for item in earlier)
    return mention.place.is_within("海外") and (is_domestic or (is_inside_word and not earlier))


def _is_inside_term(span: Span, concepts: list[ConceptMention]) -> bool:
    """A verb that begins the name of a thing is no action: 焼き in 焼き鳥."""
    return any(
        item.span.contains(span) and span.end < item.span.end
        for item in concepts
        if not item.is_implied
    )
