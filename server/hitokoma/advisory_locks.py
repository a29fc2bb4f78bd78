from sqlalchemy import BigInteger, func, literal, select

from hitokoma.extensions import db


def lock_hash(digest: bytes) -> None:
    """Lock digest until the transaction ends. Unlike a row lock, it needs no existing row."""
    lock_id = literal(int.from_bytes(digest[:8], signed=True), BigInteger)
    db.session.execute(select(func.pg_advisory_xact_lock(lock_id)))
