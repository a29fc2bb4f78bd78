"""Writes openapi.json from the schemas of the views."""

import json
from pathlib import Path

from flask import Flask

from dev.config import build_local_config, generate_keys
from dev.database import DEFAULT_DATABASE_URL
from hitokoma.ai.builtin import BuiltinProvider
from hitokoma.app import create_app

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def render_openapi_document(app: Flask) -> str:
    result = app.test_cli_runner().invoke(args=["openapi", "print"], catch_exceptions=False)
    return json.dumps(json.loads(result.stdout), ensure_ascii=False, indent=2) + "\n"


def main() -> None:
    # The document depends only on the views: neither the database nor the directory is opened.
    config = build_local_config(DEFAULT_DATABASE_URL, Path(), generate_keys())
    app = create_app(config, provider=BuiltinProvider(), receipt_verifiers={})
    OPENAPI_PATH.write_text(render_openapi_document(app), encoding="utf-8")


if __name__ == "__main__":
    main()
