"""Normalization of typed e-mail addresses."""

import re
import unicodedata

from hitokoma.accounts.errors import InvalidEmailError

MAX_EMAIL_LENGTH = 254

# Consecutive and trailing dots are allowed in the local part: Japanese carriers issued them.
# "?" is not, because mail software would decode "=?...?=" as an RFC 2047 encoded word.
EMAIL_PATTERN = re.compile(
    r"[a-z0-9!#$%&'*+/=^_`{|}~.-]{1,64}@(?:[a-z0-9][a-z0-9-]{0,62}\.)+[a-z][a-z0-9-]{1,62}"
)

# In kana mode an IME turns the hyphen and period keys into characters that NFKC leaves alone.
IME_PUNCTUATION = str.maketrans("ー−‐。", "---.")


def normalize_email(typed_email: str) -> str:
    """Return typed_email in lowercase ASCII without surrounding whitespace.

    :raises InvalidEmailError: The result is not an address.
    """
    email = unicodedata.normalize("NFKC", typed_email).translate(IME_PUNCTUATION).lower()
    # Text copied from a contact card or a web page can carry invisible format characters.
    email = "".join(character for character in email if unicodedata.category(character) != "Cf")
    email = "@".join(part.strip() for part in email.split("@"))
    if len(email) > MAX_EMAIL_LENGTH or not EMAIL_PATTERN.fullmatch(email):
        raise InvalidEmailError(
            f"email must have the form name@example.com and at most {MAX_EMAIL_LENGTH} characters"
        )
    return email
