"""Signs in without a code. Only the development and end-to-end servers register this."""

from http import HTTPStatus

from marshmallow import fields

from dev.demo.seeding import DEMO_EMAIL, seed_demo_diary
from hitokoma.accounts.authorization import create_token_grant
from hitokoma.accounts.identities import get_or_create_email_user
from hitokoma.accounts.schemas import TokenResponseSchema
from hitokoma.dependencies import get_now
from hitokoma.schemas import CamelCaseSchema
from hitokoma.web import Blueprint

blueprint = Blueprint("dev_sign_in", __name__)


class DevSessionRequestSchema(CamelCaseSchema):
    email = fields.String(load_default=DEMO_EMAIL)
    has_demo_diary = fields.Boolean(load_default=False)


@blueprint.post("/dev/sessions")
@blueprint.arguments(DevSessionRequestSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, TokenResponseSchema)
def create_dev_session(email: str, has_demo_diary: bool) -> object:
    now = get_now()
    user = get_or_create_email_user(email, now)
    if has_demo_diary or email == DEMO_EMAIL:
        seed_demo_diary(user, now)
    return create_token_grant(user, now)
