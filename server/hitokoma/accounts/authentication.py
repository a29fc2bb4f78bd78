from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar, cast

from flask import g, request

from hitokoma.accounts.sessions import authenticate_token
from hitokoma.dependencies import get_now
from hitokoma.errors import UnauthorizedError
from hitokoma.web import Blueprint

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def require_user(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
    """Set `g.user` and `g.session` from the bearer token, or answer 401.

    Apply it directly below the route decorator, so that it runs before argument validation.
    """

    @wraps(view)
    def call_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
        authorization = request.authorization
        if authorization is None or authorization.type != "bearer" or not authorization.token:
            raise UnauthorizedError("The Authorization header has no bearer token")
        g.session = authenticate_token(authorization.token, get_now())
        g.user = g.session.user
        return view(*args, **kwargs)

    document_security = Blueprint.doc(security=[{"bearerAuth": []}])
    return cast(Callable[Parameters, Result], document_security(call_view))
