"""Tags from the bundled models, and answers composed by rules from the entries themselves."""

from typing import overload

from hitokoma.ai.builtin.answers import compose_answer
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
        return AnswerResult(compose_answer(prompt), tuple(entry.id for entry in prompt.entries))
