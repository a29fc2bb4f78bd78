"""Compares a word in Latin letters with its spelling in katakana: marimekko, マリメッコ."""

import re
import unicodedata

# Each group of letters stands for consonants that Japanese does not tell apart.
_CONSONANT_RULES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        ("(?<=[aeiou])r(?![aeiou])|gh|[wy -]", ""),
        ("t?ch|ts", "t"),
        ("sh|th|c(?=[ei])", "s"),
        ("^x", "z"),
        ("x", "ks"),
        ("[cq]", "k"),
        ("ph|f", "h"),
        ("l", "r"),
        ("v", "b"),
        ("j", "z"),
        ("^[aeiou]+", "_"),
        (r"(.)\1+", r"\1"),
        ("[aeiou]", ""),
    )
]


def extract_consonants(word: str) -> str:
    """Return the consonants of word, which is in Latin letters or katakana."""
    letters = word.lower() if word.isascii() else "".join(map(_romanize_katakana, word))
    for pattern, replacement in _CONSONANT_RULES:
        letters = pattern.sub(replacement, letters)
    return letters


def _romanize_katakana(character: str) -> str:
    """Unicode names each katakana by its sound: KATAKANA LETTER MA."""
    return "" if character in "ッー" else unicodedata.name(character).split()[-1].lower()
