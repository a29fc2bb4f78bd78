"""Factories that supply every value a test does not depend on. They need the `app` fixture."""

from flask import current_app

from hitokoma.accounts.sessions import add_session
from hitokoma.accounts.users import add_user
from hitokoma.dependencies import get_now
from hitokoma.extensions import db


def create_user(**columns):
    user = add_user(get_now())
    update_row(user, **columns)
    return user


def update_row(row, **columns):
    for name, value in columns.items():
        setattr(row, name, value)
    db.session.commit()


def create_session_token(user):
    token = add_session(user, get_now())
    db.session.commit()
    return token


def create_signed_in_client(user):
    client = current_app.test_client()
    client.token = create_session_token(user)
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {client.token}"
    return client
