"""Builds the application with its real collaborators, for the API and the command line."""

import gc
import logging
import os
from uuid import uuid4

from flask import Flask

from hitokoma.ai.builtin import BuiltinProvider
from hitokoma.ai.openai_compatible import OpenAiCompatibleProvider
from hitokoma.ai.prompts import PromptEntry
from hitokoma.ai.provider import AiProvider
from hitokoma.app import create_app
from hitokoma.billing.verifiers import create_receipt_verifiers
from hitokoma.config import Config
from hitokoma.dependencies import get_now, get_provider
from hitokoma.environment import load_config
from hitokoma.search.index import DiaryIndex
from hitokoma.search.pipeline import build_answer_prompt
from hitokoma.text_analysis.entry_analysis import analyze_entry

# Above the number of objects in one batch of entries, so that batches cause no collections.
GC_ALLOCATION_THRESHOLD = 50_000


def create_production_app() -> Flask:
    """Create the application from the environment.

    :raises ConfigError: a required variable is unset, or a value is invalid or unsafe.
    """
    logging.basicConfig(
        level=logging.WARNING, format="%(asctime)s %(levelname)s %(name)s %(message)s"
    )
    config = load_config(os.environ)
    return create_app(
        config, provider=create_provider(config), receipt_verifiers=create_receipt_verifiers(config)
    )


def create_provider(config: Config) -> AiProvider:
    if config.model_server is None:
        return BuiltinProvider()
    return OpenAiCompatibleProvider(config.model_server)


def preload_language_data(app: Flask) -> None:
    """Run one search, so that no user waits for the dictionaries and vectors to load."""
    with app.app_context():
        now = get_now()
        entry = PromptEntry(uuid4(), "海でかき氷", "江の島", now, ())
        index = DiaryIndex()
        index.put_entry(entry, analyze_entry(entry.note, entry.place_name))
        build_answer_prompt(index, "きょう、うみにいった？", now.date(), get_provider())


def configure_garbage_collector() -> None:
    """Exempt the objects loaded so far from collection, since scanning them pauses requests."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
