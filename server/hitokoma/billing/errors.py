from http import HTTPStatus

from hitokoma.errors import DomainError


class InvalidReceiptError(DomainError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_receipt"


class ReceiptOwnershipError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "receipt_belongs_to_another_account"


class PurchasePendingError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "purchase_pending"


class StoreUnavailableError(DomainError):
    status = HTTPStatus.BAD_GATEWAY
    code = "store_unavailable"
