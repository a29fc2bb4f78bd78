"""The interface between the server and whatever writes tags and answers."""

from typing import Protocol, overload

from hitokoma.ai.prompts import AnswerPrompt, AnswerResult, TagPrompt, TagResult
from hitokoma.text_analysis.vectors import Vector


class AiProviderError(Exception):
    """The provider is unreachable or returned an unusable result."""


class AiProvider(Protocol):
    def embed_text(self, text: str) -> Vector:
        """Return the unit vector of text in the space of text_analysis.vectors, or zeros."""

    @overload
    def complete_prompt(self, prompt: TagPrompt) -> TagResult: ...

    @overload
    def complete_prompt(self, prompt: AnswerPrompt) -> AnswerResult: ...
