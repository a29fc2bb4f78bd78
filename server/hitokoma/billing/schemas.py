from marshmallow import fields

from hitokoma.billing.receipts import Store
from hitokoma.schemas import CamelCaseSchema, Token


class ReceiptSchema(CamelCaseSchema):
    store = fields.Enum(Store, by_value=fields.String, required=True)
    receipt = Token(
        required=True,
        metadata={"description": "An App Store signed transaction or a Google Play purchase token"},
    )


class AppStoreNotificationSchema(CamelCaseSchema):
    signed_payload = Token(required=True)


class PubSubMessageSchema(CamelCaseSchema):
    data = Token(required=True)


class GooglePlayNotificationSchema(CamelCaseSchema):
    message = fields.Nested(PubSubMessageSchema, required=True)
