"""Limits of an imported archive. docs/archive-format.md lists them."""

MAX_ARCHIVE_BYTES = 64 * 1024**3
MAX_CENTRAL_DIRECTORY_BYTES = 16 * 1024**2
MAX_MANIFEST_BYTES = 512 * 1024**2
MAX_ENTRY_COUNT = 200_000
