"""One text with every kind of mention found in it. Notes and questions share this step."""

from dataclasses import dataclass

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
        actions=find_action_mentions(tokens),
    )
