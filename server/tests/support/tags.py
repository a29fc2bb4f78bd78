from datetime import datetime

from hitokoma.ai.builtin.tags import select_tags


def get_tags(note, place_name=None, existing_tags=(), occurred_at="2026-06-10T15:00+09:00"):
    return select_tags(note, place_name, existing_tags, datetime.fromisoformat(occurred_at))
