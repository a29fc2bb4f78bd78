from flask import has_app_context
from flask.testing import FlaskClient

from hitokoma.extensions import db


class IsolatedClient(FlaskClient):
    """Runs each request with its own database session, as a real server does.

    Flask's client would reuse the test's session, which hides a missing commit.
    """

    def open(self, *args, **kwargs):
        with self.application.app_context():
            response = super().open(*args, **{**kwargs, "buffered": True})
        if has_app_context():
            db.session.expire_all()
        return response
