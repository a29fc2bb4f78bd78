"""Reads a JSON document one value at a time, in bounded memory.

`json.load` holds the whole document, and ijson has no limit on the size of a value.
"""

import json
import re
from collections.abc import Iterator
from itertools import count
from typing import Any, TextIO

# In characters. A longer value may be reported as invalid JSON.
MAX_VALUE_LENGTH = 256 * 1024

_DECODER = json.JSONDecoder()
_NON_WHITESPACE = re.compile(r"[^ \t\r\n]")


class InvalidJsonError(Exception):
    pass


class JsonReader:
    """Every method raises InvalidJsonError, which names the line, at unexpected text."""

    def __init__(self, file: TextIO) -> None:
        self._file = file
        self._buffer = ""
        self._offset = 0
        self._discarded_line_count = 0

    def read_value(self) -> Any:
        self._peek_character()
        if len(self._buffer) - self._offset < MAX_VALUE_LENGTH:
            self._read_chunk()
        try:
            value, self._offset = _DECODER.raw_decode(self._buffer, self._offset)
        except json.JSONDecodeError as error:
            raise self._build_error(error.msg, error.pos) from error
        except (RecursionError, ValueError) as error:
            raise self._build_error(str(error), self._offset) from error
        return value

    def iterate_array_items(self) -> Iterator[Any]:
        for _ in self._iterate_elements("[", "]"):
            yield self.read_value()

    def iterate_object_keys(self) -> Iterator[str]:
        """Yield each key. The caller reads the key's value before it resumes the iteration."""
        for _ in self._iterate_elements("{", "}"):
            if self._peek_character() != '"':
                raise self._build_error("Expecting a key", self._offset)
            key = self.read_value()
            self._skip_delimiter(":")
            yield key

    def check_end_of_file(self) -> None:
        if self._peek_character():
            raise self._build_error("Extra data", self._offset)

    def _iterate_elements(self, opening_bracket: str, closing_bracket: str) -> Iterator[None]:
        self._skip_delimiter(opening_bracket)
        for index in count():
            if self._peek_character() == closing_bracket:
                break
            if index > 0:
                self._skip_delimiter(",")
            yield
        self._skip_delimiter(closing_bracket)

    def _skip_delimiter(self, delimiter: str) -> None:
        if self._peek_character() != delimiter:
            raise self._build_error(f"Expecting {delimiter!r}", self._offset)
        self._offset += 1

    def _peek_character(self) -> str:
        """Skip whitespace and return the next character, or "" at the end of the file."""
        while not (match := _NON_WHITESPACE.search(self._buffer, self._offset)):
            self._offset = len(self._buffer)
            if not self._read_chunk():
                return ""
        self._offset = match.start()
        return match[0]

    def _read_chunk(self) -> bool:
        """Replace the consumed text with more of the file. Return whether there was more."""
        chunk = self._file.read(MAX_VALUE_LENGTH)
        self._discarded_line_count += self._buffer.count("\n", 0, self._offset)
        self._buffer, self._offset = self._buffer[self._offset :] + chunk, 0
        return bool(chunk)

    def _build_error(self, message: str, offset: int) -> InvalidJsonError:
        line_number = self._discarded_line_count + self._buffer.count("\n", 0, offset) + 1
        return InvalidJsonError(f"{message}: line {line_number}")
