from hitokoma.ai.prompts import PromptEntry
from hitokoma.entries.models import Entry, EntryText


def build_prompt_entry(entry: Entry, text: EntryText) -> PromptEntry:
    return PromptEntry(entry.id, text.note, text.place_name, entry.local_occurred_at, text.tags)
