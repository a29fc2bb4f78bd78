"""What the search needs from an entry's text. It is computed once per edit and stored."""

import hashlib
from collections.abc import Iterator, Sequence
from functools import cache
from importlib.metadata import version
from pathlib import Path
from typing import NamedTuple

import orjson

from hitokoma.text_analysis.aliases import Alias, find_aliases
from hitokoma.text_analysis.associations import find_associated_keys
from hitokoma.text_analysis.compounds import PhraseKind
from hitokoma.text_analysis.entry_keys import build_token_keys
from hitokoma.text_analysis.implications import find_implied_keys
from hitokoma.text_analysis.index_keys import (
    ALIAS_KEY,
    AWAY_KEY,
    DOUBT_KEY,
    LOCATED_KEY,
    OTHER_SUBJECT_KEY,
    OUTING_KEY,
    PERSON_KEY,
    PLACE_KEY,
    PRESENCE_KEY,
    KeyKind,
    build_key,
    get_concept_group_keys,
    select_keys,
)
from hitokoma.text_analysis.normalization import fold_text
from hitokoma.text_analysis.parsed_text import ParsedText, parse_place_name, parse_text
from hitokoma.text_analysis.predicates import VISITOR_ACTIONS
from hitokoma.text_analysis.propositions import (
    NounPhrase,
    Proposition,
    find_propositions,
    merge_keys,
)
from hitokoma.text_analysis.roles import Role
from hitokoma.text_analysis.visits import states_presence, suggests_absence
from hitokoma.text_analysis.words import transcribe_tokens

_MODEL_PACKAGES = ("SudachiPy", "SudachiDict-core", "ja-ginza")


class EntryAnalysis(NamedTuple):
    propositions: Sequence[Proposition]
    aliases: Sequence[Alias]
    # The keys of the place name.
    place_keys: Sequence[str]
    # The keys that the entry implies as a whole.
    context_keys: Sequence[str]
    # The note and the place name, for words that the tokenizer splits differently in a question.
    folded_text: str
    pronunciation: str

    def get_keys(self) -> set[str]:
        note_keys = (proposition.keys for proposition in self.propositions)
        return set(self.context_keys).union(self.place_keys, *note_keys)


def analyze_entry(note: str, place_name: str | None) -> EntryAnalysis:
    parsed_note = parse_text(note)
    parsed_place = parse_place_name(place_name or "")
    token_keys = build_token_keys(parsed_note, [mention.place for mention in parsed_place.places])
    place_keys = _build_place_keys(parsed_place)
    stated_keys = merge_keys([*token_keys, place_keys])
    factual_text = f"{parsed_note.get_factual_text()}。{parsed_place.get_factual_text()}"
    propositions = find_propositions(parsed_note, token_keys)
    phrases = [phrase for proposition in propositions for phrase in proposition.phrases]
    aliases = find_aliases(parsed_note)
    return EntryAnalysis(
        propositions=propositions,
        aliases=aliases,
        place_keys=place_keys,
        context_keys=[
            *find_implied_keys(factual_text, stated_keys),
            *find_associated_keys(factual_text),
            *_find_trait_keys(phrases, place_keys),
            *_find_presence_keys(parsed_note, propositions, place_keys),
            *_find_subject_keys(propositions),
            *([ALIAS_KEY] if aliases else []),
        ],
        folded_text=fold_text(f"{note} {place_name or ''}"),
        pronunciation=transcribe_tokens(parsed_note.tokens),
    )


def encode_analysis(analysis: EntryAnalysis) -> bytes:
    return orjson.dumps(analysis, default=list)


def decode_analysis(data: bytes) -> EntryAnalysis:
    propositions, aliases, *other_fields = orjson.loads(data)
    return EntryAnalysis(
        [
            Proposition([NounPhrase(*phrase) for phrase in phrases], *fields)
            for phrases, *fields in propositions
        ],
        [Alias(*fields) for fields in aliases],
        *other_fields,
    )


@cache
def get_analyzer_version() -> str:
    """Return a digest of this package's code and data files and of the dictionaries' versions."""
    digest = hashlib.sha256(" ".join(map(version, _MODEL_PACKAGES)).encode())
    for path in sorted(Path(__file__).parent.rglob("*")):
        if path.suffix in (".py", ".txt", ".toml"):
            digest.update(path.read_bytes())
    return digest.hexdigest()[:16]


def _build_place_keys(parsed_place: ParsedText) -> list[str]:
    address_keys = [
        build_key(KeyKind.ADDRESS, fold_text(word.surface))
        for token in parsed_place.tokens
        for word in (token, *token.parts[:1])
        if word.is_noun
    ]
    return merge_keys(
        [
            *build_token_keys(parsed_place, [item.place for item in parsed_place.places]),
            address_keys,
        ]
    )


def _find_trait_keys(phrases: Sequence[NounPhrase], place_keys: Sequence[str]) -> Iterator[str]:
    factual_phrases = [item for item in phrases if not select_keys(item.keys, KeyKind.MODALITY)]
    if any(phrase.kind == PhraseKind.PERSON for phrase in factual_phrases):
        yield PERSON_KEY
    note_places = [phrase.keys for phrase in factual_phrases if phrase.kind == PhraseKind.PLACE]
    keys_by_place = [place_keys] if place_keys else note_places
    if keys_by_place:
        yield PLACE_KEY
    routine_keys = get_concept_group_keys("routine_places")
    if any(routine_keys.isdisjoint(keys) for keys in keys_by_place):
        yield OUTING_KEY


def _find_presence_keys(
    note: ParsedText, propositions: Sequence[Proposition], place_keys: Sequence[str]
) -> Iterator[str]:
    if place_keys and get_concept_group_keys("home").isdisjoint(place_keys):
        yield AWAY_KEY
    if select_keys(place_keys, KeyKind.PLACE):
        yield LOCATED_KEY
    if suggests_absence(note):
        yield DOUBT_KEY
    if states_presence(note) or any(
        phrase.kind == PhraseKind.PLACE
        for item in propositions
        # A lone noun may be only the heading of a cancellation: 水族館。行けなかった。
        if item.is_asserted and item.select_phrases(Role.SETTING, Role.COMPANION)
        for phrase in item.select_phrases(Role.DESTINATION)
    ):
        yield PRESENCE_KEY


def _find_subject_keys(propositions: Sequence[Proposition]) -> Iterator[str]:
    if any(
        phrase.kind == PhraseKind.PERSON and VISITOR_ACTIONS.isdisjoint(proposition.action_names)
        for proposition in propositions[:1]
        for phrase in proposition.select_phrases(Role.AGENT)
    ):
        yield OTHER_SUBJECT_KEY
