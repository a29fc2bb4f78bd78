"""The application factory."""

from typing import Any

from flask import Flask, Response, request
from werkzeug.middleware.proxy_fix import ProxyFix

from hitokoma.ai.provider import AiProvider
from hitokoma.billing.receipts import ReceiptVerifiers
from hitokoma.blueprints import BLUEPRINTS, PAGE_BLUEPRINTS
from hitokoma.clock import Clock, read_system_clock
from hitokoma.config import Config
from hitokoma.dependencies import EXTENSION_NAME, Dependencies
from hitokoma.encryption import Cipher
from hitokoma.error_responses import register_error_handlers
from hitokoma.extensions import build_engine_url, close_session, db, mail, migrate
from hitokoma.logs import describe_exception
from hitokoma.object_store import ObjectStore
from hitokoma.pages.responses import render_routing_error
from hitokoma.web import Api

MAX_JSON_BYTES = 256 * 1024

# A view that sets one of these headers keeps its own value.
DEFAULT_RESPONSE_HEADERS = {
    "Cache-Control": "no-store",
    "Strict-Transport-Security": "max-age=63072000; includeSubDomains",
    "X-Content-Type-Options": "nosniff",
}


class _Application(Flask):
    def log_exception(self, exc_info: Any) -> None:
        self.logger.error(
            "%s %s raised %s", request.method, request.url_rule, describe_exception(exc_info[1])
        )


def create_app(
    config: Config,
    *,
    provider: AiProvider,
    receipt_verifiers: ReceiptVerifiers,
    clock: Clock = read_system_clock,
) -> Flask:
    app = _Application("hitokoma")
    app.config.from_mapping(_build_flask_settings(config))
    app.extensions[EXTENSION_NAME] = Dependencies(
        config=config,
        clock=clock,
        provider=provider,
        receipt_verifiers=receipt_verifiers,
        master_cipher=Cipher(*config.keys.master_keys),
        object_store=ObjectStore(config.object_directory),
    )
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=config.trusted_proxy_count, x_proto=config.trusted_proxy_count
    )
    db.init_app(app)
    app.teardown_appcontext(close_session)
    mail.init_app(app)
    migrate.init_app(app)
    _register_blueprints(app)
    register_error_handlers(app)
    app.after_request(_add_default_headers)
    app.after_request(render_routing_error)
    return app


def _build_flask_settings(config: Config) -> dict[str, object]:
    return {
        "API_TITLE": "Hitokoma API",
        "API_VERSION": "1",
        "OPENAPI_VERSION": "3.1.0",
        "MAX_CONTENT_LENGTH": MAX_JSON_BYTES,
        "SECRET_KEY": config.keys.signing_key,
        "SQLALCHEMY_DATABASE_URI": build_engine_url(config.database_url),
        "MAIL_SERVER": config.smtp.host,
        "MAIL_PORT": config.smtp.port,
        "MAIL_USE_TLS": config.smtp.security == "starttls",
        "MAIL_USE_SSL": config.smtp.security == "tls",
        "MAIL_USERNAME": config.smtp.username,
        "MAIL_PASSWORD": config.smtp.password,
        "MAIL_DEFAULT_SENDER": config.smtp.sender,
    }


def _register_blueprints(app: Flask) -> None:
    api = Api(app)
    api.spec.components.security_scheme("bearerAuth", {"type": "http", "scheme": "bearer"})
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
    for page_blueprint in PAGE_BLUEPRINTS:
        app.register_blueprint(page_blueprint)


def _add_default_headers(response: Response) -> Response:
    for name, value in DEFAULT_RESPONSE_HEADERS.items():
        response.headers.setdefault(name, value)
    return response
