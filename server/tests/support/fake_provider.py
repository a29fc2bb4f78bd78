from hitokoma.ai.prompts import AnswerPrompt, AnswerResult, TagPrompt, TagResult
from hitokoma.text_analysis.vectors import embed_text


def cite_all_entries(prompt):
    return AnswerResult("見つかりました。", tuple(entry.id for entry in prompt.entries))


class FakeAiProvider:
    """Logs every prompt. Tests assign `tags`, `build_answer` or `error` to set its results."""

    def __init__(self):
        self.prompts = []
        self.tags = ("日常",)
        self.build_answer = cite_all_entries
        self.error = None

    @property
    def answer_prompts(self):
        return [prompt for prompt in self.prompts if isinstance(prompt, AnswerPrompt)]

    def embed_text(self, text):
        return embed_text(text)

    def complete_prompt(self, prompt):
        self.prompts.append(prompt)
        if self.error:
            raise self.error
        return TagResult(self.tags) if isinstance(prompt, TagPrompt) else self.build_answer(prompt)
