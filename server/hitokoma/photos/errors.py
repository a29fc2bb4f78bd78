from http import HTTPStatus

from hitokoma.errors import DomainError, InvalidRequestError


class InvalidPhotoError(InvalidRequestError):
    code = "invalid_photo"


class PhotoLimitReachedError(DomainError):
    status = HTTPStatus.PAYMENT_REQUIRED
    code = "photo_limit_reached"


class PhotoNotReferencedError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "photo_not_referenced"


class PhotoUrlExpiredError(DomainError):
    status = HTTPStatus.FORBIDDEN
    code = "photo_url_expired"
