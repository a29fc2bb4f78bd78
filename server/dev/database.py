"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import flask_migrate
from flask import Flask
from sqlalchemy import Connection, NullPool, column, create_engine, make_url, select, table

from hitokoma.extensions import build_engine_url

DEFAULT_DATABASE_URL = "postgresql:///hitokoma"

_DATABASES = table("pg_database", column("datname"))


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def create_database_if_absent(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if connection.scalar(select(_DATABASES).filter_by(datname=name)) is None:
            # SQLAlchemy has no construct for CREATE DATABASE or DROP DATABASE.
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty, uniquely named database, and drop the database afterwards."""
    name = f"hitokoma_temporary_{uuid4().hex}"
    url = make_url(get_database_url()).set(database=name).render_as_string(hide_password=False)
    create_database_if_absent(url)
    try:
        yield url
    finally:
        with connect_to_server(url) as connection:
            connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")


def migrate_database(app: Flask) -> None:
    with app.app_context():
        flask_migrate.upgrade()


def connect_to_server(database_url: str) -> Connection:
    url = build_engine_url(database_url).set(database="postgres")
    return create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect()
