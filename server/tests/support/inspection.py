"""Reads what the server stored or answered."""

from sqlalchemy import func, select

from hitokoma.dependencies import get_config
from hitokoma.extensions import db

UUID_GLOB = "*-*-*-*-*"


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))


def list_object_paths():
    return sorted(get_config().object_directory.glob(f"{UUID_GLOB}/*"))


def get_error(response):
    """Return the status and the error code."""
    return response.status_code, response.json["error"]["code"]


def get_error_message(response):
    return response.json["error"]["message"]
