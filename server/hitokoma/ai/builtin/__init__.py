"""The default provider, which runs in process and is not a large language model."""

from hitokoma.ai.builtin.provider import BuiltinProvider

__all__ = ["BuiltinProvider"]
