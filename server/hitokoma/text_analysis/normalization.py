"""Unicode normalization shared by entry text, questions and the data files."""

import re
import unicodedata

# Variation selectors, the zero-width space and emoji skin tones do not change the meaning.
_PRESENTATION_CHARACTERS = re.compile("[\ufe00-\ufe0f\u200b\U0001f3fb-\U0001f3ff]")
_HIRAGANA_TO_KATAKANA = {
    code_point: code_point + ord("ァ") - ord("ぁ") for code_point in range(ord("ぁ"), ord("ゖ") + 1)
}


def normalize_text(text: str) -> str:
    """Return `text` in NFKC with single spaces. Letter case is kept, so it can be displayed."""
    return " ".join(unicodedata.normalize("NFKC", _PRESENTATION_CHARACTERS.sub("", text)).split())


def fold_text(text: str) -> str:
    """Return a comparison key for `text` that ignores width, letter case and kana type."""
    return normalize_text(text).lower().translate(_HIRAGANA_TO_KATAKANA)
