"""Asks questions of an in-memory diary, without the API or a database."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta, timezone
from uuid import uuid4

from hitokoma.ai.builtin import BuiltinProvider
from hitokoma.ai.prompts import PromptEntry
from hitokoma.search.index import DiaryIndex
from hitokoma.search.pipeline import build_answer_prompt
from hitokoma.text_analysis.entry_analysis import analyze_entry
from hitokoma.text_analysis.index_keys import FAVORITE_KEY

TODAY = date(2026, 10, 20)
JST = timezone(timedelta(hours=9))


def build_prompt_entry(note, occurred_at="2026-06-10T15:00", place_name=None, tags=()):
    local_time = datetime.fromisoformat(occurred_at).replace(tzinfo=JST)
    return PromptEntry(uuid4(), note, place_name, local_time, tags)


@dataclass
class Diary:
    index: DiaryIndex

    def build_prompt(self, question, **options):
        return build_answer_prompt(self.index, question, TODAY, BuiltinProvider(), **options)

    def find_notes(self, question, **options):
        return {entry.note for entry in self.build_prompt(question, **options).entries}

    def answer_question(self, question):
        return BuiltinProvider().complete_prompt(self.build_prompt(question)).answer


def build_diary(*entries, favorites=()):
    """Index entries and favorites, each of which is a PromptEntry or a note."""
    index = DiaryIndex()
    for item in (*entries, *favorites):
        entry = build_prompt_entry(item) if isinstance(item, str) else item
        analysis = analyze_entry(entry.note, entry.place_name)
        if item in favorites:
            analysis = analysis._replace(context_keys=[*analysis.context_keys, FAVORITE_KEY])
        index.put_entry(entry, analysis)
    return Diary(index)
