from marshmallow import EXCLUDE, Schema, fields, validate

from hitokoma.accounts.authorization import CLIENT_ID
from hitokoma.schemas import CamelCaseSchema, Token, UtcDateTime


class AccountSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    email = fields.String(required=True, allow_none=True)
    plan = fields.String(required=True, validate=validate.OneOf(["free", "pro"]))
    pro_expires_at = UtcDateTime(required=True, allow_none=True)
    pro_auto_renews = fields.Boolean(required=True)
    timezone = fields.String(required=True)
    photo_count = fields.Integer(required=True)
    photo_limit = fields.Integer(required=True, allow_none=True)
    searches_left_today = fields.Integer(required=True, allow_none=True)
    daily_search_limit = fields.Integer(required=True, allow_none=True)
    search_query_count = fields.Integer(required=True)


class EmailCodeRequestSchema(CamelCaseSchema):
    email = fields.String(required=True)


class EmailChangeSchema(EmailCodeRequestSchema):
    code = fields.String(required=True)


class TokenRequestSchema(Schema):
    class Meta:
        unknown = EXCLUDE

    grant_type = fields.String(required=True, validate=validate.OneOf(["authorization_code"]))
    client_id = fields.String(required=True, validate=validate.OneOf([CLIENT_ID]))
    code = fields.String(required=True)
    redirect_uri = fields.String(required=True)
    code_verifier = fields.String(
        required=True, validate=validate.Regexp(r"^[A-Za-z0-9._~-]{43,128}$")
    )


class TokenResponseSchema(Schema):
    access_token = fields.String(required=True)
    token_type = fields.String(required=True)
    user_id = fields.UUID(required=True)


class AppleNotificationSchema(CamelCaseSchema):
    payload = Token(required=True)
