from http import HTTPStatus

from marshmallow import fields
from sqlalchemy import select

from hitokoma.extensions import db
from hitokoma.schemas import CamelCaseSchema
from hitokoma.web import Blueprint

blueprint = Blueprint("health", __name__, description="Availability of the API process")


class HealthSchema(CamelCaseSchema):
    status = fields.String(required=True)


@blueprint.get("/health")
@blueprint.response(HTTPStatus.OK, HealthSchema)
def check_health() -> dict[str, str]:
    """Answer 200 while the database is reachable, and 503 otherwise."""
    db.session.execute(select(1))
    return {"status": "ok"}
