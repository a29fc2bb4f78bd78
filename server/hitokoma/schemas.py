"""The base schema and the fields that all features share."""

import re
from collections.abc import Iterator, Mapping
from datetime import UTC, datetime
from typing import Any

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
_UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")
_MAX_DESCRIBED_ERRORS = 5
# Leaves room for any conversion between offsets.
_MIN_TIME = datetime(1900, 1, 1, tzinfo=UTC)
_MAX_TIME = datetime(9000, 12, 31, tzinfo=UTC)


class CamelCaseSchema(Schema):
    """Exposes snake_case attributes under camelCase keys, and ignores unknown keys."""

    class Meta:
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        first_word, *other_words = field_name.split("_")
        field_obj.data_key = field_obj.data_key or first_word + "".join(map(str.title, other_words))


class Text(fields.String):
    """Text that a user typed. Its length is counted in code points, as in the app."""

    def __init__(self, *, max_length: int, min_length: int = 0, **kwargs: Any) -> None:
        super().__init__(metadata={"minLength": min_length, "maxLength": max_length}, **kwargs)
        self.min_length = min_length
        self.max_length = max_length

    def normalize_text(self, text: str) -> str:
        return text

    def _deserialize(
        self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **kwargs: Any
    ) -> str:
        text = self.normalize_text(super()._deserialize(value, attr, data, **kwargs))
        if match := _UNSTORABLE_CHARACTER.search(text):
            raise ValidationError(f"U+{ord(match[0]):04X} at index {match.start()} is not allowed.")
        if not self.min_length <= len(text) <= self.max_length:
            raise ValidationError(
                f"Length must be {self.min_length} to {self.max_length} code points, "
                f"got {len(text)}."
            )
        return text


class TrimmedText(Text):
    """Text whose surrounding whitespace is removed before validation."""

    def normalize_text(self, text: str) -> str:
        return text.strip()


class Token(fields.String):
    """An opaque value that another system issued: printable ASCII without spaces."""

    def __init__(self, **kwargs: Any) -> None:
        is_token = validate.Regexp(r"^[!-~]+$", error="Must be printable ASCII without spaces.")
        super().__init__(validate=is_token, **kwargs)


class UtcDateTime(fields.AwareDateTime):
    """An ISO 8601 time, read with any offset and written in UTC."""

    def _deserialize(
        self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **kwargs: Any
    ) -> datetime:
        time = super()._deserialize(value, attr, data, **kwargs)
        if not _MIN_TIME <= time <= _MAX_TIME:
            raise ValidationError(
                f"Year must be {_MIN_TIME.year} to {_MAX_TIME.year} in UTC, got {time.isoformat()}."
            )
        return time.astimezone(UTC)

    def _serialize(
        self, value: datetime | None, attr: str | None, obj: Any, **kwargs: Any
    ) -> str | None:
        return None if value is None else format_utc_time(value)


class BoundedList(fields.List[Any]):
    """A list whose length is checked before any item is."""

    def __init__(self, item_field: fields.Field[Any], *, max_length: int, **kwargs: Any) -> None:
        super().__init__(item_field, metadata={"maxItems": max_length}, **kwargs)
        self.max_length = max_length

    def _deserialize(
        self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **kwargs: Any
    ) -> list[Any]:
        if isinstance(value, list) and len(value) > self.max_length:
            raise ValidationError(f"Must have at most {self.max_length} items, got {len(value)}.")
        return super()._deserialize(value, attr, data, **kwargs)


def format_utc_time(time: datetime) -> str:
    """Format time like JavaScript's `Date.toISOString`, so that the app can compare strings."""
    return time.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def describe_validation_error(error: ValidationError) -> str:
    """Return one line that names the first invalid fields by their paths."""
    return " ".join(list(_flatten_messages(error.messages, ()))[:_MAX_DESCRIBED_ERRORS])


def _flatten_messages(messages: Any, path: tuple[str, ...]) -> Iterator[str]:
    if isinstance(messages, Mapping):
        for key, nested_messages in messages.items():
            yield from _flatten_messages(nested_messages, (*path, str(key)))
    else:
        prefix = f"{'.'.join(path)}: " if path else ""
        yield prefix + " ".join(map(str, messages))
