"""Reads everything that the server stores, without its keys."""

from sqlalchemy import MetaData, select

from hitokoma.dependencies import get_config
from hitokoma.extensions import db


def dump_database():
    """Return one byte string per row of every table, including tables without a model."""
    metadata = MetaData()
    with db.engine.connect() as connection:
        metadata.reflect(connection)
        return sorted(
            b" ".join(map(_encode_value, (table.name, *row)))
            for table in metadata.sorted_tables
            for row in connection.execute(select(table))
        )


def dump_objects():
    """Return one byte string per file or directory: its path, followed by a file's content."""
    directory = get_config().object_directory
    return sorted(
        bytes(path.relative_to(directory)) + b" " + (path.read_bytes() if path.is_file() else b"")
        for path in directory.rglob("*")
    )


def _encode_value(value):
    return value if isinstance(value, bytes) else str(value).encode()
