"""Tags from the bundled models, and answers composed by rules from the entries themselves."""

from typing import overload

from hitokoma.ai.builtin.answers import MAX_LISTED_COUNT, compose_answer
from hitokoma.ai.builtin.tags import select_tags
from hitokoma.ai.prompts import AnswerPrompt, AnswerResult, TagPrompt, TagResult
from hitokoma.text_analysis.vectors import Vector, embed_text


class BuiltinProvider:
    def embed_text(self, text: str) -> Vector:
        return embed_text(text)

    @overload
    def complete_prompt(self, prompt: TagPrompt) -> TagResult: ...

    @overload
    def complete_prompt(self, prompt: AnswerPrompt) -> AnswerResult: ...

    def complete_prompt(self, prompt: TagPrompt | AnswerPrompt) -> TagResult | AnswerResult:
        if isinstance(prompt, TagPrompt):
            entry = prompt.entry
            tags = select_tags(
                entry.note, entry.place_name, prompt.existing_tags, entry.occurred_at
            )
            return TagResult(tuple(tags))
        cited = list(prompt.entries)
        # An answer lists a few entries in time order. Of many, the most relevant stay first.
        if len(cited) <= MAX_LISTED_COUNT:
            cited.sort(key=lambda item: item.occurred_at)
        return AnswerResult(compose_answer(prompt), tuple(item.id for item in cited))
