from sqlalchemy import select

from hitokoma.accounts.models import User
from hitokoma.dependencies import get_master_cipher
from hitokoma.extensions import db

BATCH_SIZE = 500


def rewrap_data_keys() -> int:
    """Wrap every user's data key with the first master key, and return the number of keys.

    The data keys themselves do not change, so it is safe to run, interrupt and repeat while the
    servers are running.
    """
    master_cipher = get_master_cipher()
    user_ids = db.session.scalars(select(User.id).where(User.wrapped_data_key.is_not(None))).all()
    for start in range(0, len(user_ids), BATCH_SIZE):
        # The lock keeps a concurrent account deletion from being overwritten.
        locked_users = db.session.scalars(
            select(User)
            .where(User.id.in_(user_ids[start : start + BATCH_SIZE]))
            .with_for_update(key_share=True)
        ).all()
        for user in locked_users:
            if user.wrapped_data_key is not None:
                data_key = master_cipher.decrypt_bytes(user.wrapped_data_key)
                user.wrapped_data_key = master_cipher.encrypt_bytes(data_key)
        db.session.commit()
    return len(user_ids)
