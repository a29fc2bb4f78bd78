"""A provider for the operator's own llama.cpp, Ollama or vLLM server."""

import logging
from typing import Any, overload

import httpx
import orjson
from marshmallow import Schema, ValidationError, fields

from hitokoma.ai.chat_requests import (
    MAX_OUTPUT_TOKENS,
    ChatRequest,
    build_answer_request,
    build_tag_request,
)
from hitokoma.ai.prompts import AnswerPrompt, AnswerResult, TagPrompt, TagResult
from hitokoma.ai.provider import AiProviderError
from hitokoma.config import ModelServerConfig
from hitokoma.schemas import CamelCaseSchema, TrimmedText
from hitokoma.text_analysis.vectors import Vector, embed_text

MAX_OUTPUT_TEXT_LENGTH = 1000

logger = logging.getLogger(__name__)


class _AnswerOutputSchema(CamelCaseSchema):
    answer = TrimmedText(required=True, max_length=MAX_OUTPUT_TEXT_LENGTH)
    cited_entry_ids = fields.List(fields.Integer(), required=True)


class _TagOutputSchema(CamelCaseSchema):
    tags = fields.List(TrimmedText(max_length=MAX_OUTPUT_TEXT_LENGTH), required=True)


class OpenAiCompatibleProvider:
    def __init__(self, config: ModelServerConfig) -> None:
        self._config = config
        self._client = httpx.Client(
            base_url=config.base_url,
            headers={"Authorization": f"Bearer {config.api_key}"} if config.api_key else {},
            timeout=config.timeout_seconds,
            # Diary text goes to the configured address only, never to a proxy from the environment.
            trust_env=False,
        )

    def embed_text(self, text: str) -> Vector:
        return embed_text(text)

    @overload
    def complete_prompt(self, prompt: TagPrompt) -> TagResult: ...

    @overload
    def complete_prompt(self, prompt: AnswerPrompt) -> AnswerResult: ...

    def complete_prompt(self, prompt: TagPrompt | AnswerPrompt) -> TagResult | AnswerResult:
        try:
            if isinstance(prompt, TagPrompt):
                return self._request_tags(prompt)
            return self._request_answer(prompt)
        except AiProviderError as error:
            logger.warning("%s", error)
            raise

    def _request_tags(self, prompt: TagPrompt) -> TagResult:
        request = build_tag_request(prompt, self._config.context_tokens)
        return TagResult(tuple(self._send_request(request, _TagOutputSchema())["tags"]))

    def _request_answer(self, prompt: AnswerPrompt) -> AnswerResult:
        request, entry_count = build_answer_request(prompt, self._config.context_tokens)
        output = self._send_request(request, _AnswerOutputSchema())
        cited_ids = tuple(
            prompt.entries[number - 1].id
            for number in output["cited_entry_ids"]
            if 1 <= number <= entry_count
        )
        if output["cited_entry_ids"] and not cited_ids:
            raise AiProviderError(f"The model cited only ids outside 1 to {entry_count}")
        if cited_ids and not output["answer"]:
            raise AiProviderError("The model returned citations with an empty answer")
        return AnswerResult(output["answer"], cited_ids)

    def _send_request(self, request: ChatRequest, output_schema: Schema) -> Any:
        try:
            response = self._client.post("chat/completions", json=self._build_body(request))
        except httpx.HTTPError as error:
            raise AiProviderError(f"The model request raised {type(error).__name__}") from error
        if not response.is_success:
            raise AiProviderError(f"The model server returned status={response.status_code}")
        try:
            content = response.json()["choices"][0]["message"]["content"]
            # Some servers leave the model's reasoning in front of its output.
            return output_schema.load(orjson.loads(content.rpartition("</think>")[2]))
        except (ValueError, LookupError, TypeError, AttributeError, ValidationError):
            # The cause is dropped because it can quote the output, which contains diary text.
            raise AiProviderError("The model's output does not match the JSON schema") from None

    def _build_body(self, request: ChatRequest) -> dict[str, object]:
        schema = {
            "type": "object",
            "properties": request.output_properties,
            "required": list(request.output_properties),
            "additionalProperties": False,
        }
        return {
            "model": self._config.model,
            "messages": [
                {"role": "system", "content": request.instruction},
                {"role": "user", "content": request.user_message},
            ],
            "max_tokens": MAX_OUTPUT_TOKENS,
            "temperature": 0,
            "reasoning_effort": "none",
            "response_format": {
                "type": "json_schema",
                "json_schema": {"name": "result", "schema": schema},
            },
        }
