"""Grammatical properties of a token in its context."""

import unicodedata
from collections.abc import Sequence
from itertools import takewhile

from hitokoma.text_analysis.grammar import is_in_word_class
from hitokoma.text_analysis.term_matcher import Span
from hitokoma.text_analysis.tokenizer import Token

_CONTENT_CATEGORIES = frozenset(["名詞", "動詞", "形容詞", "形状詞"])
_PARTNER_PRONOUNS = ("彼", "彼女")
_NEGATIONS = frozenset(["ない", "無い", "ず", "ぬ", "へん"])


def is_content_word(tokens: Sequence[Token], index: int) -> bool:
    token = tokens[index]
    return (
        (token.part_of_speech[0] in _CONTENT_CATEGORIES or token.surface in _PARTNER_PRONOUNS)
        and not is_in_word_class(token, "function_words")
        and not is_auxiliary_verb(tokens, index)
    )


def is_auxiliary_verb(tokens: Sequence[Token], index: int) -> bool:
    """Return whether tokens[index] only adds aspect, as みる does in 作ってみる."""
    return (
        index > 0
        and tokens[index].part_of_speech[:2] == ("動詞", "非自立可能")
        and is_conjunctive_particle(tokens[index - 1])
        and tokens[index - 1].surface in ("て", "で")
    )


def is_negated(tokens: Sequence[Token], index: int) -> bool:
    # Sudachi reads the ん of 終わらん as the classical conjectural む.
    if get_surface(tokens, index + 1) == "ん" and tokens[index].conjugation_form == "未然形-一般":
        return True
    endings = takewhile(
        lambda token: token.part_of_speech[0] == "助動詞" or token.normalized_form in _NEGATIONS,
        tokens[index + 1 :],
    )
    return any(token.normalized_form in _NEGATIONS for token in endings)


def is_verb(token: Token) -> bool:
    return token.part_of_speech[0] == "動詞"


def is_adjective(token: Token) -> bool:
    return token.part_of_speech[0] in ("形容詞", "形状詞")


def is_particle(token: Token) -> bool:
    return token.part_of_speech[0] == "助詞"


def is_conjunctive_particle(token: Token) -> bool:
    return token.part_of_speech[1] == "接続助詞"


def is_numeral(token: Token) -> bool:
    return token.part_of_speech[1] == "数詞"


def is_verbal_noun(token: Token) -> bool:
    """Return whether token forms a verb with する, as 勉強 does."""
    return token.part_of_speech[2].startswith("サ変")


def is_adverbial_noun(token: Token) -> bool:
    return token.part_of_speech[2] == "副詞可能"


def is_nominal(token: Token) -> bool:
    """Return whether token can be part of a compound noun."""
    if token.is_noun or token.surface in _PARTNER_PRONOUNS:
        return not _is_pictograph(token)
    return token.part_of_speech[0] == "接頭辞" or token.part_of_speech[1] == "名詞的"


def is_separator(token: Token) -> bool:
    """Return whether token is punctuation, an emoji or a space."""
    return token.part_of_speech[0] in ("補助記号", "空白") or _is_pictograph(token)


def _is_pictograph(token: Token) -> bool:
    """Sudachi tags the emoji from U+2600 to U+27BF, such as ✨, as nouns."""
    return "\u2600" <= token.surface < "\u27c0"


def get_surface(tokens: Sequence[Token], index: int) -> str:
    """Return the surface of tokens[index], or an empty string outside the sequence."""
    return tokens[index].surface if 0 <= index < len(tokens) else ""


def join_surfaces(tokens: Sequence[Token]) -> str:
    return "".join(token.surface for token in tokens)


def transcribe_tokens(tokens: Sequence[Token]) -> str:
    """Return the reading without voicing marks, which vary in compounds: カキ小屋, 牡蠣小屋."""
    reading = unicodedata.normalize("NFD", "".join(token.reading for token in tokens))
    return "".join(character for character in reading if not unicodedata.combining(character))


def create_span(tokens: Sequence[Token], token_start: int, token_end: int) -> Span:
    window = tokens[token_start:token_end]
    return Span(join_surfaces(window), window[0].start, window[-1].end, token_start, token_end)


def get_token_range(span: Span) -> range:
    return range(span.token_start, span.token_end)
