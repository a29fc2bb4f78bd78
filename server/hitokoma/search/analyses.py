"""Encrypted storage of entry analyses, so that each entry is analyzed once."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from hashlib import blake2b
from itertools import compress
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert

from hitokoma.accounts.models import User
from hitokoma.accounts.users import get_user_cipher, lock_user
from hitokoma.ai.prompts import PromptEntry
from hitokoma.encryption import Cipher
from hitokoma.entries.models import Entry, convert_to_local_time, decrypt_entry_text
from hitokoma.extensions import db, match_any_id, release_connection
from hitokoma.search.models import StoredAnalysis
from hitokoma.search.packed_analysis import (
    PackedAnalysis,
    decode_packed_analysis,
    encode_packed_analysis,
    pack_analysis,
)
from hitokoma.text_analysis.entry_analysis import EntryAnalysis, analyze_entry, get_analyzer_version
from hitokoma.text_analysis.index_keys import FLAG_KEYS

# While its batch loads, an entry takes about six times the memory that it takes in the index.
BATCH_SIZE = 200
FINGERPRINT_BYTE_COUNT = 8

_SELECT_CHANGED_ENTRIES = (
    select(
        Entry.id,
        Entry.revision,
        Entry.encrypted_text,
        Entry.occurred_at,
        Entry.utc_offset_minutes,
        Entry.deleted_at,
        Entry.is_favorite,
        (func.cardinality(Entry.photo_ids) > 0).label("has_photo"),
        select(StoredAnalysis.encrypted_analysis)
        .filter_by(user_id=Entry.user_id, entry_id=Entry.id)
        .label("token"),
    )
    .where(Entry.user_id == bindparam("user_id"), Entry.revision > bindparam("after_revision"))
    .order_by(Entry.revision)
    .limit(bindparam("limit"))
)

_INSERT_ANALYSIS = insert(StoredAnalysis)
_UPSERT_ANALYSIS = _INSERT_ANALYSIS.on_conflict_do_update(
    index_elements=["user_id", "entry_id"],
    set_={"encrypted_analysis": _INSERT_ANALYSIS.excluded.encrypted_analysis},
)


@dataclass
class AnalyzedBatch:
    last_revision: int
    is_last: bool
    entries: list[tuple[PromptEntry, PackedAnalysis]] = field(default_factory=list)
    deleted_ids: list[UUID] = field(default_factory=list)


def load_analyzed_batch(user: User, after_revision: int) -> AnalyzedBatch:
    """Return the next changed entries. A missing or outdated analysis is computed and stored."""
    parameters = {"user_id": user.id, "after_revision": after_revision, "limit": BATCH_SIZE}
    rows = db.session.execute(_SELECT_CHANGED_ENTRIES, parameters).all()
    release_connection()
    batch = AnalyzedBatch(rows[-1].revision if rows else after_revision, len(rows) < BATCH_SIZE)
    cipher = get_user_cipher(user)
    new_tokens: dict[UUID, bytes] = {}
    # The index keeps the entries, so equal tags and place names share one string.
    shared_texts: dict[str, str] = {}
    for row in rows:
        if row.deleted_at is not None:
            batch.deleted_ids.append(row.id)
            continue
        text = decrypt_entry_text(cipher, row.encrypted_text)
        occurred_at = convert_to_local_time(row.occurred_at, row.utc_offset_minutes)
        tags = tuple(shared_texts.setdefault(tag, tag) for tag in text.tags)
        place_name = text.place_name and shared_texts.setdefault(text.place_name, text.place_name)
        entry = PromptEntry(row.id, text.note, place_name, occurred_at, tags)
        packed = _decrypt_analysis(cipher, entry, row.token) if row.token else None
        if packed is None:
            analysis = analyze_entry(entry.note, entry.place_name)
            new_tokens[entry.id] = encrypt_analysis(cipher, entry, analysis)
            packed = pack_analysis(analysis)
        flag_keys = compress(FLAG_KEYS, (row.is_favorite, row.has_photo))
        batch.entries.append((entry, packed._replace(keys=[*packed.keys, *flag_keys])))
    if new_tokens:
        store_analyses(user, new_tokens)
    return batch


def encrypt_analysis(cipher: Cipher, entry: PromptEntry, analysis: EntryAnalysis) -> bytes:
    encoded_analysis = encode_packed_analysis(pack_analysis(analysis))
    return cipher.encrypt_bytes(_compute_fingerprint(entry) + encoded_analysis)


def store_analyses(user: User, tokens_by_entry_id: Mapping[UUID, bytes]) -> None:
    """Commit the encrypted analyses, except those of entries that were deleted meanwhile."""
    lock_user(user)
    entry_ids = db.session.scalars(
        select(Entry.id)
        .filter_by(user_id=user.id, deleted_at=None)
        .where(match_any_id(Entry.id, tokens_by_entry_id))
    )
    upsert_analyses(user, {entry_id: tokens_by_entry_id[entry_id] for entry_id in entry_ids})
    db.session.commit()


def upsert_analyses(locked_user: User, tokens_by_entry_id: Mapping[UUID, bytes]) -> None:
    """Write the encrypted analyses of entries that are not deleted. The caller commits."""
    rows = [
        {"user_id": locked_user.id, "entry_id": entry_id, "encrypted_analysis": token}
        for entry_id, token in tokens_by_entry_id.items()
    ]
    if rows:
        db.session.execute(_UPSERT_ANALYSIS, rows)


def _decrypt_analysis(cipher: Cipher, entry: PromptEntry, token: bytes) -> PackedAnalysis | None:
    """Return the analysis in token, or None if it is of other text or another analyzer version."""
    plaintext = cipher.decrypt_bytes(token)
    if not plaintext.startswith(_compute_fingerprint(entry)):
        return None
    return decode_packed_analysis(plaintext[FINGERPRINT_BYTE_COUNT:])


def _compute_fingerprint(entry: PromptEntry) -> bytes:
    source = f"{get_analyzer_version()}\0{entry.note}\0{entry.place_name or ''}"
    return blake2b(source.encode(), digest_size=FINGERPRINT_BYTE_COUNT).digest()
