"""Factories that supply every value a test does not depend on. They need the `app` fixture."""

from io import BytesIO
from uuid import uuid4

from flask import current_app
from PIL import Image

from hitokoma.accounts.sessions import add_session
from hitokoma.accounts.users import add_user
from hitokoma.dependencies import get_now
from hitokoma.entries.merging import REQUIRED_STAMP_NAMES, EntryCopy, Stamp
from hitokoma.entries.service import save_entry
from hitokoma.extensions import db
from hitokoma.photos.service import PhotoUpload, upload_photo


def create_user(**columns):
    user = add_user(get_now())
    update_row(user, **columns)
    return user


def update_row(row, **columns):
    for name, value in columns.items():
        setattr(row, name, value)
    db.session.commit()


def create_session_token(user):
    token = add_session(user, get_now())
    db.session.commit()
    return token


def create_signed_in_client(user):
    client = current_app.test_client()
    client.token = create_session_token(user)
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {client.token}"
    return client


def create_entry(user, **fields):
    """Save an entry with the given EntryCopy fields. Tags are saved as the user's own."""
    now = get_now()
    stamp = Stamp(1, uuid4())
    stamps = dict.fromkeys([*REQUIRED_STAMP_NAMES, *(fields.keys() & {"tags"})], stamp)
    defaults = {"note": "海でかき氷", "occurred_at": now, "utc_offset_minutes": 540}
    return save_entry(user, uuid4(), EntryCopy(**(defaults | fields), stamps=stamps), now)


def create_entry_with_photos(user, photo_count=1, **fields):
    entry = create_entry(user, photo_ids=tuple(uuid4() for _ in range(photo_count)), **fields)
    for index, photo_id in enumerate(entry.photo_ids):
        width, height = 64 + index, 48
        jpeg = build_jpeg(width, height)
        upload = PhotoUpload(
            photo_id=photo_id, entry_id=entry.id, width=width, height=height, byte_count=len(jpeg)
        )
        upload_photo(user, upload, jpeg, get_now())
    return entry


def build_jpeg(width=64, height=48, **save_options):
    return build_image_file("JPEG", width, height, **save_options)


def build_image_file(image_format, width=64, height=48, **save_options):
    output = BytesIO()
    image = Image.radial_gradient("L").resize((width, height)).convert("RGB")
    image.save(output, image_format, **save_options)
    return output.getvalue()
