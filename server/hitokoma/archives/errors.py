from http import HTTPStatus

from hitokoma.errors import DomainError, InvalidRequestError


class ArchiveDamagedError(InvalidRequestError):
    code = "archive_damaged"


class ArchiveEntriesMissingError(InvalidRequestError):
    code = "archive_entries_missing"


class ArchiveEntriesInvalidError(InvalidRequestError):
    code = "archive_entries_invalid"


class ArchiveVersionUnsupportedError(InvalidRequestError):
    code = "archive_version_unsupported"


class ArchivePhotoInvalidError(InvalidRequestError):
    code = "archive_photo_invalid"


class ArchiveTooLargeError(DomainError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "archive_too_large"
