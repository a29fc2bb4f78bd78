"""One browser's progress through the pages that identify a user."""

import secrets
from dataclasses import dataclass, field
from datetime import timedelta

from hitokoma.accounts.authorization import AuthorizationRequest
from hitokoma.accounts.email_codes import CodePurpose, CodeRequest
from hitokoma.dependencies import get_now
from hitokoma.pages.responses import InvalidLinkError
from hitokoma.pages.tokens import decode_token, encode_token

TOKEN_KIND = "flow"
TOKEN_LIFETIME = timedelta(hours=2)


@dataclass(frozen=True)
class Flow:
    """:param authorization_request: None if the visitor came to delete the account."""

    authorization_request: AuthorizationRequest | None
    email: str | None = None
    id: str = field(default_factory=secrets.token_urlsafe)

    @property
    def is_deletion(self) -> bool:
        return self.authorization_request is None

    def build_code_request(self) -> CodeRequest:
        if self.email is None:
            raise InvalidLinkError("The flow has not passed the e-mail step")
        purpose = CodePurpose.ACCOUNT_DELETION if self.is_deletion else CodePurpose.SIGN_IN
        return CodeRequest(purpose, self.id, self.email)


def encode_flow(flow: Flow) -> str:
    return encode_token(TOKEN_KIND, flow, get_now() + TOKEN_LIFETIME)


def decode_flow(token: str) -> Flow:
    values = decode_token(TOKEN_KIND, token, get_now())
    request_values = values.pop("authorization_request")
    return Flow(AuthorizationRequest(**request_values) if request_values else None, **values)
