from marshmallow import fields, validate

from hitokoma.schemas import CamelCaseSchema, TrimmedText, UtcDateTime

MAX_QUESTION_LENGTH = 200
MAX_HISTORY_OFFSET = 1_000_000


class SearchOptionsSchema(CamelCaseSchema):
    time_zone = fields.String(
        load_default=None, metadata={"description": "The device's IANA time zone."}
    )


class SearchRequestSchema(SearchOptionsSchema):
    question = TrimmedText(required=True, min_length=1, max_length=MAX_QUESTION_LENGTH)


class DateRangeSchema(CamelCaseSchema):
    start_date = fields.Date(
        required=True, metadata={"description": "1900-01-01 when the range has no start."}
    )
    end_date = fields.Date(required=True)


class SearchQuerySchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    question = fields.String(required=True)
    answer = fields.String(required=True)
    cited_entry_ids = fields.List(fields.UUID(), required=True)
    date_range = fields.Nested(DateRangeSchema, required=True, allow_none=True)
    can_retry_without_date_range = fields.Boolean(required=True)
    created_at = UtcDateTime(required=True)


class HistoryRequestSchema(CamelCaseSchema):
    offset = fields.Integer(load_default=0, validate=validate.Range(0, MAX_HISTORY_OFFSET))


class HistoryPageSchema(CamelCaseSchema):
    queries = fields.List(fields.Nested(SearchQuerySchema), required=True)
    next_offset = fields.Integer(required=True, allow_none=True)
