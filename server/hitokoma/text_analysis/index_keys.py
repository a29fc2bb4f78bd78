"""The keys of the inverted index. Entries and questions build them with the same functions."""

import re
from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from enum import StrEnum
from functools import cache, lru_cache

from hitokoma.text_analysis.actions import load_actions
from hitokoma.text_analysis.concepts import Concept, load_concepts
from hitokoma.text_analysis.gazetteer import Place, load_places
from hitokoma.text_analysis.grammar import get_concept_group, get_word_class
from hitokoma.text_analysis.modality import Modality
from hitokoma.text_analysis.normalization import fold_text
from hitokoma.text_analysis.people import NameMention
from hitokoma.text_analysis.tokenizer import Token
from hitokoma.text_analysis.transliteration import extract_consonants

# Shorter readings have too many homophones (はし: 橋, 箸).
MIN_READING_LENGTH = 3
MIN_CONSONANT_COUNT = 3
FOREIGN_WORD = re.compile("[A-Za-z]+(?:[ -][A-Za-z]+)*|[ァ-ヶー]+")
_KANA = re.compile("[ァ-ヶー]+")
_KANJI_VARIANTS = str.maketrans("髙﨑嵜濵濱德栁邊邉齋齊澤嶋廣國", "高崎崎浜浜徳柳辺辺斎斉沢島広国")
_SMALL_VOWELS = str.maketrans("ァィゥェォヂヅ", "アイウエオジズ")
_LONG_VOWEL = re.compile(
    "(?<=[オコゴソゾトドノホボポモヨョロユュ])ウ|(?<=[エケゲセゼテデネヘベペメレ])イ"
)


class KeyKind(StrEnum):
    WORD = "word"
    NEGATED_WORD = "not"
    # The pronunciation of any noun, and of a noun that is written in kana.
    READING = "reading"
    KANA = "kana"
    # The consonants of a noun in Latin letters, and of one in katakana.
    LATIN = "latin"
    LOANWORD = "loan"
    SYNONYM_GROUP = "synonym"
    # The word vector of a word that names no concept, and of one that does.
    VECTOR_ROW = "vector"
    CONCEPT_VECTOR_ROW = "known"
    CONCEPT = "concept"
    # Evidence of a concept that the entry does not name, from the strongest to the weakest.
    IMPLIED_CONCEPT = "cue"
    SUGGESTED_CONCEPT = "suggestion"
    HINTED_CONCEPT = "hint"
    PLACE = "place"
    # A word of the entry's place name.
    ADDRESS = "address"
    NAME = "name"
    ACTION = "action"
    DIMENSION = "amount"
    MODALITY = "modality"
    TAG = "tag"
    # A property of the entry as a whole, such as naming a person.
    TRAIT = "has"


def build_key(kind: KeyKind, value: str | int) -> str:
    return f"{kind}:{value}"


PERSON_KEY = build_key(KeyKind.TRAIT, "person")
PLACE_KEY = build_key(KeyKind.TRAIT, "place")
OUTING_KEY = build_key(KeyKind.TRAIT, "outing")
# The entry has a place name other than home.
AWAY_KEY = build_key(KeyKind.TRAIT, "away")
# The gazetteer knows a part of the entry's place name.
LOCATED_KEY = build_key(KeyKind.TRAIT, "location")
# The note begins with someone else as its subject.
OTHER_SUBJECT_KEY = build_key(KeyKind.TRAIT, "subject")
# The note has a sign that the diarist stayed at home.
DOUBT_KEY = build_key(KeyKind.TRAIT, "doubt")
# The note says that the diarist went somewhere.
PRESENCE_KEY = build_key(KeyKind.TRAIT, "presence")
# The note introduces the name of a person or a pet.
ALIAS_KEY = build_key(KeyKind.TRAIT, "alias")
# Flags come from the entry's row, not from its text, so a stored analysis does not contain them.
FAVORITE_KEY = build_key(KeyKind.TRAIT, "favorite")
PHOTO_KEY = build_key(KeyKind.TRAIT, "photo")
FLAG_KEYS = (FAVORITE_KEY, PHOTO_KEY)


def get_key_value(key: str) -> str:
    return key.partition(":")[2]


def select_keys(keys: Iterable[str], kind: KeyKind) -> list[str]:
    prefix = build_key(kind, "")
    return [key for key in keys if key.startswith(prefix)]


def qualify_key(key: str, modality: Modality) -> str:
    """Keep what did not happen under keys of its own: intended/concept:温泉."""
    return key if modality is Modality.FACTUAL else f"{modality}/{key}"


def build_word_key(token: Token, *, is_negated: bool = False) -> str:
    kind = KeyKind.NEGATED_WORD if is_negated and token.is_predicate else KeyKind.WORD
    return build_key(kind, fold_text(token.normalized_form))


@cache
def build_concept_keys(concept: Concept, *, is_implied: bool) -> tuple[str, ...]:
    """Return the key of a mention of concept, and those of the actions that the mention shows."""
    action_keys = [
        build_key(KeyKind.ACTION, action.name)
        for action in load_actions().values()
        if any(map(concept.is_kind_of, action.implying_concept_names))
    ]
    kind = KeyKind.IMPLIED_CONCEPT if is_implied else KeyKind.CONCEPT
    return build_key(kind, concept.name), *action_keys


def build_synonym_keys(token: Token) -> list[str]:
    return [build_key(KeyKind.SYNONYM_GROUP, group_id) for group_id in token.synonym_group_ids]


def build_name_keys(mention: NameMention) -> list[str]:
    name = mention.name.translate(_KANJI_VARIANTS)
    spellings = dict.fromkeys(fold_text(text) for text in (name, mention.reading) if text)
    return [build_key(KeyKind.NAME, spelling) for spelling in spellings]


def build_entry_reading_keys(token: Token) -> list[str]:
    kind = KeyKind.KANA if _is_written_in_kana(token) else KeyKind.READING
    return _build_noun_reading_keys(token, [kind])


def build_question_reading_keys(token: Token) -> list[str]:
    """Kana matches every spelling of its reading. Kanji matches only kana, not its homophones."""
    kinds = [KeyKind.KANA, KeyKind.READING] if _is_written_in_kana(token) else [KeyKind.KANA]
    return _build_noun_reading_keys(token, kinds)


def build_consonant_keys(word: str, *, is_transliterated: bool = False) -> list[str]:
    """Return the key of a foreign word, or with is_transliterated its key in the other script."""
    if not FOREIGN_WORD.fullmatch(word):
        return []
    consonants = extract_consonants(word)
    kind = KeyKind.LATIN if word.isascii() != is_transliterated else KeyKind.LOANWORD
    return [build_key(kind, consonants)] if len(consonants) >= MIN_CONSONANT_COUNT else []


def get_concept_keys(concept_names: Iterable[str]) -> frozenset[str]:
    """Return the keys of the named concepts, of their descendants and of the cues of both."""
    return _merge_concept_keys(tuple(concept_names))


def get_concept_group_keys(group_name: str) -> frozenset[str]:
    return get_concept_keys(get_concept_group(group_name))


@cache
def get_word_class_keys(class_name: str) -> frozenset[str]:
    return frozenset(
        build_key(KeyKind.WORD, fold_text(word)) for word in get_word_class(class_name)
    )


def get_place_keys(place: Place) -> frozenset[str]:
    """Return the keys of place and of every place within it."""
    return _index_place_keys()[place.name]


@lru_cache(maxsize=1024)
def _merge_concept_keys(concept_names: tuple[str, ...]) -> frozenset[str]:
    keys_by_name = _index_concept_keys()
    return frozenset(key for name in concept_names for key in keys_by_name.get(name, ()))


@cache
def _index_concept_keys() -> dict[str, frozenset[str]]:
    return _index_descendant_keys(load_concepts(), [KeyKind.CONCEPT, KeyKind.IMPLIED_CONCEPT])


@cache
def _index_place_keys() -> dict[str, frozenset[str]]:
    return _index_descendant_keys(load_places(), [KeyKind.PLACE])


def _index_descendant_keys(
    nodes: Mapping[str, Concept | Place], kinds: Sequence[KeyKind]
) -> dict[str, frozenset[str]]:
    keys_by_name = defaultdict(list)
    for node in nodes.values():
        node_keys = [build_key(kind, node.name) for kind in kinds]
        for name in (node.name, *node.ancestor_names):
            keys_by_name[name].extend(node_keys)
    return {name: frozenset(keys) for name, keys in keys_by_name.items()}


def _build_noun_reading_keys(token: Token, kinds: list[KeyKind]) -> list[str]:
    reading = fold_text(token.surface) if _is_written_in_kana(token) else token.reading
    return build_reading_keys(reading, kinds) if token.is_noun else []


def build_reading_keys(reading: str, kinds: list[KeyKind]) -> list[str]:
    if len(reading) < MIN_READING_LENGTH:
        return []
    pronunciation = _LONG_VOWEL.sub("ー", reading.translate(_SMALL_VOWELS)).rstrip("ー")
    return [build_key(kind, pronunciation) for kind in kinds]


def _is_written_in_kana(token: Token) -> bool:
    return _KANA.fullmatch(fold_text(token.surface)) is not None
