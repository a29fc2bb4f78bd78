from contextlib import contextmanager

from sqlalchemy import column, func, select, table

from dev.database import connect_to_server
from hitokoma.dependencies import get_config
from hitokoma.extensions import db, release_connection

CONNECTIONS = table(
    "pg_stat_activity", *map(column, ["datname", "pid", "query", "state", "usename"])
)


def delete_all_rows():
    db.session.rollback()
    for model_table in reversed(db.metadata.sorted_tables):
        db.session.execute(model_table.delete())
    db.session.commit()


def count_listening_connections():
    with db.engine.connect() as connection:
        return connection.scalar(
            select(func.count()).where(
                CONNECTIONS.c.datname == db.engine.url.database,
                CONNECTIONS.c.query.startswith("LISTEN"),
                CONNECTIONS.c.state == "idle",
            )
        )


@contextmanager
def suspend_database():
    """Close and refuse connections to the test database, as a restarting server does."""
    name = db.engine.url.database
    release_connection()
    with connect_to_server(get_config().database_url) as connection:
        connection.exec_driver_sql(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        try:
            connection.execute(
                select(func.pg_terminate_backend(CONNECTIONS.c.pid)).where(
                    CONNECTIONS.c.datname == name, CONNECTIONS.c.usename == func.current_user()
                )
            )
            yield
        finally:
            connection.exec_driver_sql(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")
