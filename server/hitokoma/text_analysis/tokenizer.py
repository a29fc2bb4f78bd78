"""Morphological analysis with Sudachi."""

import re
import threading
from dataclasses import dataclass
from functools import cache

from sudachipy import Dictionary, Morpheme, SplitMode, Tokenizer

from hitokoma.text_analysis.normalization import normalize_text

# Sudachi joins an emoji and the symbols next to it into one token, so each is analysed alone.
_EMOJI_RANGES = "\u2600-\u27bf\U0001f000-\U0001faff"
_SEGMENT = re.compile(f"[{_EMOJI_RANGES}]|[^{_EMOJI_RANGES}]+")

_thread_state = threading.local()


@dataclass(frozen=True, slots=True)
class Token:
    """One word. `start` and `end` are offsets into `normalize_text(text)`."""

    surface: str
    normalized_form: str
    dictionary_form: str
    reading: str
    # Sudachi's four levels, padded with "*": ("名詞", "固有名詞", "地名", "一般").
    part_of_speech: tuple[str, ...]
    conjugation_type: str
    conjugation_form: str
    synonym_group_ids: tuple[int, ...]
    is_out_of_vocabulary: bool
    start: int
    end: int
    # The shortest units of a compound (温泉街: 温泉, 街); empty for a simple word.
    parts: tuple["Token", ...]

    @property
    def is_noun(self) -> bool:
        return self.part_of_speech[0] == "名詞"

    @property
    def is_proper_noun(self) -> bool:
        return self.part_of_speech[1] == "固有名詞"

    @property
    def is_person_name(self) -> bool:
        return self.part_of_speech[2] == "人名"

    @property
    def is_place_name(self) -> bool:
        return self.part_of_speech[2] == "地名"

    @property
    def is_predicate(self) -> bool:
        return self.part_of_speech[0] in ("動詞", "形容詞")


def tokenize_text(text: str) -> list[Token]:
    """Split `normalize_text(text)` into Sudachi's longest units. Safe to call from any thread."""
    return [
        _create_token(morpheme, segment.start(), _split_compound(morpheme, segment.start()))
        for segment in _SEGMENT.finditer(normalize_text(text))
        for morpheme in _get_tokenizer().tokenize(segment.group())
    ]


def _split_compound(morpheme: Morpheme, offset: int) -> tuple[Token, ...]:
    parts = morpheme.split(SplitMode.A, add_single=False)
    return tuple(_create_token(part, offset, parts=()) for part in parts)


def _create_token(morpheme: Morpheme, offset: int, parts: tuple[Token, ...]) -> Token:
    part_of_speech = morpheme.part_of_speech()
    return Token(
        surface=morpheme.surface(),
        normalized_form=morpheme.normalized_form(),
        dictionary_form=morpheme.dictionary_form(),
        reading=morpheme.reading_form(),
        part_of_speech=part_of_speech[:4],
        conjugation_type=part_of_speech[4],
        conjugation_form=part_of_speech[5],
        synonym_group_ids=tuple(morpheme.synonym_group_ids()),
        is_out_of_vocabulary=morpheme.is_oov(),
        start=offset + morpheme.begin(),
        end=offset + morpheme.end(),
        parts=parts,
    )


@cache
def _load_dictionary() -> Dictionary:
    return Dictionary(dict="core")


def _get_tokenizer() -> Tokenizer:
    """Return this thread's tokenizer; a shared one raises `RuntimeError: Already borrowed`."""
    if not hasattr(_thread_state, "tokenizer"):
        _thread_state.tokenizer = _load_dictionary().create(SplitMode.C)
    tokenizer: Tokenizer = _thread_state.tokenizer
    return tokenizer
