"""Encrypted storage of entry analyses, so that each entry is analyzed once."""

from collections.abc import Mapping
from hashlib import blake2b
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, literal, select
from sqlalchemy.dialects.postgresql import insert

from hitokoma.accounts.models import User
from hitokoma.accounts.users import lock_user
from hitokoma.ai.prompts import PromptEntry
from hitokoma.encryption import Cipher
from hitokoma.entries.models import Entry
from hitokoma.extensions import db
from hitokoma.search.models import StoredAnalysis
from hitokoma.text_analysis.entry_analysis import (
    EntryAnalysis,
    decode_analysis,
    encode_analysis,
    get_analyzer_version,
)

FINGERPRINT_BYTE_COUNT = 8


def encrypt_analysis(cipher: Cipher, entry: PromptEntry, analysis: EntryAnalysis) -> bytes:
    return cipher.encrypt_bytes(_compute_fingerprint(entry) + encode_analysis(analysis))


def decrypt_analysis(cipher: Cipher, entry: PromptEntry, token: bytes) -> EntryAnalysis | None:
    """Return the analysis in token, or None if it is of other text or another analyzer version."""
    plaintext = cipher.decrypt_bytes(token)
    if not plaintext.startswith(_compute_fingerprint(entry)):
        return None
    return decode_analysis(plaintext[FINGERPRINT_BYTE_COUNT:])


def store_analyses(user: User, tokens_by_entry_id: Mapping[UUID, bytes]) -> None:
    """Commit the encrypted analyses, except those of entries that were deleted meanwhile."""
    lock_user(user)
    entry_ids = db.session.scalars(
        select(Entry.id)
        .filter_by(user_id=user.id, deleted_at=None)
        .where(Entry.id == any_(literal(list(tokens_by_entry_id), ARRAY(Uuid))))
    )
    rows = [
        {
            "user_id": user.id,
            "entry_id": entry_id,
            "encrypted_analysis": tokens_by_entry_id[entry_id],
        }
        for entry_id in entry_ids
    ]
    if rows:
        statement = insert(StoredAnalysis)
        upsert = statement.on_conflict_do_update(
            index_elements=["user_id", "entry_id"],
            set_={"encrypted_analysis": statement.excluded.encrypted_analysis},
        )
        db.session.execute(upsert, rows)
    db.session.commit()


def _compute_fingerprint(entry: PromptEntry) -> bytes:
    source = f"{get_analyzer_version()}\0{entry.note}\0{entry.place_name or ''}"
    return blake2b(source.encode(), digest_size=FINGERPRINT_BYTE_COUNT).digest()
