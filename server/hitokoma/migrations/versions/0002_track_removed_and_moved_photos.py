"""Track removed and moved photos."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column(
        "entries",
        sa.Column("removed_photo_ids", sa.ARRAY(sa.Uuid()), nullable=False, server_default="{}"),
    )
    op.add_column(
        "entries",
        sa.Column("photo_destinations", postgresql.JSONB(), nullable=False, server_default="{}"),
    )
    op.execute(
        """
        UPDATE entries SET removed_photo_ids = unlisted.photo_ids
        FROM (
            SELECT photos.user_id, photos.entry_id, array_agg(photos.id) AS photo_ids
            FROM photos
            JOIN entries ON (entries.user_id, entries.id) = (photos.user_id, photos.entry_id)
            WHERE photos.id <> ALL (entries.photo_ids)
            GROUP BY photos.user_id, photos.entry_id
        ) AS unlisted
        WHERE (entries.user_id, entries.id) = (unlisted.user_id, unlisted.entry_id)
        """
    )


def downgrade() -> None:
    op.drop_column("entries", "photo_destinations")
    op.drop_column("entries", "removed_photo_ids")
