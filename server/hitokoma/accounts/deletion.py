"""Account deletion: the request destroys the data key and all access, and a job purges the rest."""

import logging
from contextlib import suppress
from datetime import datetime

from sqlalchemy import delete

from hitokoma.accounts.apple_client import get_apple_client
from hitokoma.accounts.apple_identities import list_refresh_tokens
from hitokoma.accounts.deletion_markers import write_deletion_marker
from hitokoma.accounts.models import AppleIdentity, AuthorizationCode, EmailIdentity, User
from hitokoma.accounts.sessions import delete_user_sessions
from hitokoma.accounts.users import lock_user
from hitokoma.billing.models import Entitlement
from hitokoma.dependencies import get_config, get_object_store
from hitokoma.encryption import Cipher, derive_cipher
from hitokoma.errors import DomainError
from hitokoma.extensions import db
from hitokoma.jobs.models import Job
from hitokoma.jobs.queue import enqueue_job
from hitokoma.live.events import LiveEvent, publish_event

PURGE_ACCOUNT_JOB = "purge_account"
# With the queue's backoff, these attempts span about a day.
MAX_REVOCATION_ATTEMPT_COUNT = 32

logger = logging.getLogger(__name__)


def delete_account(user: User, now: datetime) -> None:
    lock_user(user)
    apple_tokens = _get_revocation_cipher().encrypt_json(list_refresh_tokens(user)).decode()
    for model in (AppleIdentity, AuthorizationCode, EmailIdentity, Entitlement):
        db.session.execute(delete(model).filter_by(user_id=user.id))
    delete_user_sessions(user)
    user.wrapped_data_key = None
    enqueue_job(PURGE_ACCOUNT_JOB, user.id, now, apple_tokens=apple_tokens)
    publish_event(user.id, LiveEvent.ACCOUNT_CHANGED)
    db.session.commit()
    # Restoring a backup can discard the job before it runs. The job retries a failed write.
    with suppress(OSError):
        write_deletion_marker(user.id)


def purge_account(job: Job, now: datetime) -> None:
    """Remove a deleted account. The user's row is last: its deletion cascades to the job."""
    write_deletion_marker(job.user_id)
    get_object_store().delete_user_objects(job.user_id)
    _revoke_apple_tokens(job, now)
    db.session.execute(delete(User).filter_by(id=job.user_id))
    db.session.commit()


def _revoke_apple_tokens(job: Job, now: datetime) -> None:
    refresh_tokens = _get_revocation_cipher().decrypt_json(job.payload["apple_tokens"].encode())
    try:
        for refresh_token in refresh_tokens:
            get_apple_client().revoke_refresh_token(refresh_token, now)
    except DomainError as error:
        if job.attempt_count < MAX_REVOCATION_ATTEMPT_COUNT:
            raise
        logger.error("Abandoned the Apple token revocation of job id=%d: %s", job.id, error)


def _get_revocation_cipher() -> Cipher:
    """Return a cipher that outlives both the user's data key and a master key rotation."""
    return derive_cipher(get_config().keys.lookup_key, "apple_revocation")
