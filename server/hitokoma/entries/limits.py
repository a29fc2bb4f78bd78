"""Limits of an entry. Lengths are in code points."""

MAX_NOTE_LENGTH = 200
MAX_PLACE_NAME_LENGTH = 100
MAX_TAG_LENGTH = 30
MAX_TAGS_PER_ENTRY = 8
MAX_PHOTOS_PER_ENTRY = 4
# As many ids as fit in a JSON body with the other fields.
MAX_REMOVED_PHOTO_IDS = 6000
