"""Lets tests back up the server and restore it, losing what was written in between."""

import shutil

from flask import Blueprint
from sqlalchemy import delete, insert, select

from hitokoma.accounts.restoring import finish_restore
from hitokoma.dependencies import get_now
from hitokoma.extensions import db


def create_database_backup():
    return {
        table: db.session.execute(select(table)).mappings().all()
        for table in db.metadata.sorted_tables
    }


def restore_database_backup(rows_by_table):
    """Replace every row, then do what `hitokoma finish-restore` does."""
    for table in reversed(rows_by_table):
        db.session.execute(delete(table))
    for table, rows in rows_by_table.items():
        for row in rows:
            db.session.execute(insert(table).values(**row))
    finish_restore(get_now())


def create_backup_blueprint(object_directory):
    blueprint = Blueprint("backups", __name__, url_prefix="/test")
    rows_by_table = {}
    contents_by_path = {}

    @blueprint.post("/backup")
    def create_backup():
        rows_by_table.update(create_database_backup())
        contents_by_path.update({path: path.read_bytes() for path in object_directory.glob("*/*")})
        return {}

    @blueprint.post("/restore")
    def restore_backup():
        for directory in object_directory.iterdir():
            shutil.rmtree(directory)
        for path, content in contents_by_path.items():
            path.parent.mkdir(exist_ok=True)
            path.write_bytes(content)
        restore_database_backup(rows_by_table)
        return {}

    return blueprint
