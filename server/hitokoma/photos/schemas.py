from typing import Any

from marshmallow import fields, post_load
from marshmallow.validate import Range

from hitokoma.photos.service import PhotoUpload
from hitokoma.photos.storage import PhotoSize
from hitokoma.schemas import BoundedList, CamelCaseSchema, UtcDateTime

MAX_URL_BATCH_SIZE = 100


class PhotoUploadSchema(CamelCaseSchema):
    photo_id = fields.UUID(required=True)
    entry_id = fields.UUID(required=True)
    width = fields.Integer(required=True, validate=Range(min=1))
    height = fields.Integer(required=True, validate=Range(min=1))
    byte_count = fields.Integer(required=True, validate=Range(min=0), data_key="bytes")
    taken_at = UtcDateTime()

    @post_load
    def build_upload(self, values: dict[str, Any], **_: Any) -> PhotoUpload:
        return PhotoUpload(**values)


class StoredPhotoSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    object_key = fields.String(required=True)


class PhotoUrlsSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    url = fields.String(required=True)
    thumbnail_url = fields.String(required=True)
    expires_at = UtcDateTime(required=True)


class PhotoIdListSchema(CamelCaseSchema):
    photo_ids = BoundedList(fields.UUID(), required=True, max_length=MAX_URL_BATCH_SIZE)


class PhotoUrlsListSchema(CamelCaseSchema):
    photos = fields.List(fields.Nested(PhotoUrlsSchema), required=True)


class SignedUrlQuerySchema(CamelCaseSchema):
    size = fields.Enum(PhotoSize, by_value=fields.String, required=True)
    expires = fields.Integer(required=True)
    signature = fields.String(required=True)
