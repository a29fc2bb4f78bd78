"""A local stand-in for Sign in with Apple that checks and makes real signatures."""

import json
import secrets
from datetime import timedelta
from http import HTTPStatus

import jwt
from cryptography.hazmat.primitives.asymmetric import ec
from flask import Flask, abort, request

from hitokoma.config import AppleSignInConfig
from tests.support.clock import NOW
from tests.support.signing_keys import TokenIssuer, encode_private_key

ISSUER = "https://appleid.apple.com"
CLIENT_ID = "example.hitokoma.sign-in"
TEAM_ID = "TEAM123456"
KEY_ID = "KEY1234567"
SUBJECT = "001234.5f3c9a7b.0815"


class AppleStandIn:
    def __init__(self):
        self._issuer = TokenIssuer()
        self._client_key = ec.generate_private_key(ec.SECP256R1())
        self.reset_state()
        self.wsgi_app = Flask(__name__)
        self.wsgi_app.get("/auth/keys")(self._issuer.get_key_set)
        self.wsgi_app.post("/auth/token")(self._exchange_code)
        self.wsgi_app.post("/auth/revoke")(self._revoke_token)

    def reset_state(self):
        self.is_available = True
        self.issued_refresh_tokens = []
        self.revoked_refresh_tokens = []
        self._grants = {}

    def build_config(self, base_url):
        return AppleSignInConfig(
            client_id=CLIENT_ID,
            team_id=TEAM_ID,
            key_id=KEY_ID,
            private_key=encode_private_key(self._client_key),
            base_url=base_url,
        )

    def approve_request(self, parameters, issuer=None, **claims):
        """Return the form that Apple posts back after the user approves the request."""
        default_claims = _build_common_claims(NOW) | {"sub": SUBJECT, "nonce": parameters["nonce"]}
        id_token = (issuer or self._issuer).sign_token(default_claims | claims)
        code = secrets.token_hex()
        self._grants[code, parameters["redirect_uri"]] = id_token
        return {"code": code, "state": parameters["state"]}

    def sign_event(self, event_type, issued_at=NOW, issuer=None):
        events = json.dumps({"type": event_type, "sub": SUBJECT})
        claims = _build_common_claims(issued_at) | {"events": events}
        return (issuer or self._issuer).sign_token(claims)

    def _authenticate_client(self):
        if not self.is_available:
            abort(HTTPStatus.SERVICE_UNAVAILABLE)
        secret = jwt.decode_complete(
            request.form["client_secret"],
            jwt.Key.load(self._client_key.public_key(), "ES256"),
            audience=ISSUER,
            issuer=TEAM_ID,
            subject=CLIENT_ID,
            options={"require": ["exp", "iat", "sub"], "verify_exp": False, "verify_iat": False},
        )
        assert secret["header"]["kid"] == KEY_ID
        assert request.form["client_id"] == CLIENT_ID

    def _exchange_code(self):
        self._authenticate_client()
        assert request.form["grant_type"] == "authorization_code"
        id_token = self._grants.pop((request.form["code"], request.form["redirect_uri"]), None)
        if id_token is None:
            return {"error": "invalid_grant"}, HTTPStatus.BAD_REQUEST
        refresh_token = secrets.token_hex()
        self.issued_refresh_tokens.append(refresh_token)
        return {"id_token": id_token, "refresh_token": refresh_token}

    def _revoke_token(self):
        self._authenticate_client()
        assert request.form["token_type_hint"] == "refresh_token"
        self.revoked_refresh_tokens.append(request.form["token"])
        return ""


def _build_common_claims(issued_at):
    expires_at = issued_at + timedelta(days=1)
    return {"iss": ISSUER, "aud": CLIENT_ID, "iat": issued_at, "exp": expires_at}
