"""Flask extensions, bound to an application by `create_app`, and the base class of the models."""

from collections.abc import Iterable
from contextlib import suppress
from datetime import datetime
from pathlib import Path
from typing import Any
from uuid import UUID

import orjson
from flask_mail import Mail
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    ARRAY,
    URL,
    ColumnElement,
    DateTime,
    MetaData,
    Row,
    Uuid,
    any_,
    literal,
    make_url,
)
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import DeclarativeBase, Mapped, registry

NAMING_CONVENTION = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(referred_table_name)s",
    "pk": "pk_%(table_name)s",
}

# libpq parameters, which DATABASE_URL can override. Without them, a server that disappears
# without closing its connections, as in a failover, blocks a thread for minutes or hours.
CONNECTION_PARAMETERS = {
    "connect_timeout": "10",
    "keepalives_idle": "10",
    "keepalives_interval": "10",
    "tcp_user_timeout": "30000",
}

# Column values without the ORM's change tracking, which doubles the time to load many rows.
ColumnRow = Row[*tuple[Any, ...]]


class Model(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={datetime: DateTime(timezone=True)},
    )


db = SQLAlchemy(
    metadata=Model.metadata,
    engine_options={
        # Keeps bound values out of exception messages, and therefore out of the logs.
        "hide_parameters": True,
        # Replaces connections that a database restart closed.
        "pool_pre_ping": True,
        "json_deserializer": orjson.loads,
        "pool_size": 10,
        "max_overflow": 10,
    },
    # A response is built from the committed objects without reloading them.
    session_options={"expire_on_commit": False},
)
mail = Mail()
migrate = Migrate(db=db, directory=str(Path(__file__).with_name("migrations")))


def build_engine_url(database_url: str) -> URL:
    url = make_url(database_url)
    return url.set(drivername="postgresql+psycopg", query={**CONNECTION_PARAMETERS, **url.query})


def match_any_id(column: Mapped[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Like `column.in_(ids)`, but with one array parameter instead of one parameter per id."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


def release_connection() -> None:
    """End a read-only transaction, so that slow work does not hold a pooled connection."""
    db.session.commit()


def close_session(_error: BaseException | None) -> None:
    """Close the session before Flask-SQLAlchemy does, which raises on a lost connection."""
    with suppress(OperationalError):
        db.session.close()
