class RecordingProvider:
    """Passes every request on to another AiProvider and keeps it in `requests`."""

    def __init__(self, provider):
        self.requests = []
        self._provider = provider

    def embed_text(self, text):
        self.requests.append({"method": "embed_text", "text": text})
        return self._provider.embed_text(text)

    def complete_prompt(self, prompt):
        self.requests.append({"method": "complete_prompt", "prompt": prompt})
        return self._provider.complete_prompt(prompt)
