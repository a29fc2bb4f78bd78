from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from dev.generate_openapi import OPENAPI_PATH, render_openapi_document
from hitokoma.extensions import db


def test_openapi_file_matches_the_views(app):
    is_current = OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi_document(app)

    assert is_current, "openapi.json is stale; run `npm run generate:api`"


def test_migrations_match_the_models(app):
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, db.metadata) == []
