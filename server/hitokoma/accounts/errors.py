from http import HTTPStatus

from hitokoma.errors import DomainError


class InvalidEmailError(DomainError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_email"


class InvalidCodeError(DomainError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_code"


class MalformedCodeError(InvalidCodeError):
    """The input cannot be a code, so it used no attempt."""


class EmailInUseError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "email_in_use"


class MailUnavailableError(DomainError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "mail_unavailable"


class InvalidGrantError(DomainError):
    status = HTTPStatus.BAD_REQUEST
    code = "invalid_grant"


class InvalidAppleTokenError(DomainError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_apple_token"


class AppleUnavailableError(DomainError):
    status = HTTPStatus.BAD_GATEWAY
    code = "apple_unavailable"
