from hitokoma.errors import InvalidRequestError


class FutureDateError(InvalidRequestError):
    code = "future_date"


class EmptyEntryError(InvalidRequestError):
    code = "empty_entry"


class AppOutdatedError(InvalidRequestError):
    code = "app_outdated"
