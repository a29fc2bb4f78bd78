import pytest

from hitokoma.encryption import generate_key
from hitokoma.environment import ConfigError, load_config

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://hitokoma:database-password@db.example/hitokoma",
    "OBJECT_DIRECTORY": ".",
    "PUBLIC_URL": "https://hitokoma.example/",
    "MASTER_KEYS": generate_key(),
    "LOOKUP_KEY": generate_key(),
    "SIGNING_KEY": generate_key(),
    "SMTP_HOST": "smtp.example",
    "SMTP_SENDER": "no-reply@hitokoma.example",
    "OPERATOR_NAME": "ひとこま運営",
    "OPERATOR_EMAIL": "support@hitokoma.example",
}


def test_required_variables_suffice_and_enable_no_external_service():
    config = load_config(REQUIRED_VARIABLES)

    assert config.public_url == "https://hitokoma.example"
    assert not any(
        [config.apple_sign_in, config.app_store, config.google_play, config.model_server]
    )


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_blank_required_variable_is_named(name):
    with pytest.raises(ConfigError, match=f"{name} is not set"):
        load_config({**REQUIRED_VARIABLES, name: " "})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("PUBLIC_URL", "http://hitokoma.example"),
        ("PUBLIC_URL", "https://hitokoma.example/api"),
        ("DATABASE_URL", "sqlite:///hitokoma.db"),
        ("OBJECT_DIRECTORY", "absent-directory"),
        ("MASTER_KEYS", "secret"),
        ("LOOKUP_KEY", "secret"),
        ("SIGNING_KEY", "secret"),
        ("SMTP_SECURITY", "ssl"),
        ("MODEL_BASE_URL", "model.example/v1"),
        ("TRUSTED_PROXY_COUNT", "-1"),
    ],
)
def test_invalid_or_unsafe_value_is_refused(name, value):
    with pytest.raises(ConfigError, match=name):
        load_config({**REQUIRED_VARIABLES, name: value})


@pytest.mark.parametrize(
    ("variables", "missing_name"),
    [
        ({"MODEL_BASE_URL": "http://model.example/v1"}, "MODEL_NAME"),
        ({"SMTP_USERNAME": "hitokoma"}, "SMTP_PASSWORD"),
    ],
)
def test_partly_configured_service_names_the_missing_variable(variables, missing_name):
    with pytest.raises(ConfigError, match=missing_name):
        load_config(REQUIRED_VARIABLES | variables)


@pytest.mark.parametrize(
    "redirect_uri", ["exp://192.168.0.2:8081", "http://localhost:8081", "hitokoma://sign-in/other"]
)
def test_production_allows_only_the_exact_app_redirect(redirect_uri):
    assert not load_config(REQUIRED_VARIABLES).is_redirect_uri_allowed(redirect_uri)


def test_printed_configuration_contains_no_secret():
    printed_config = repr(load_config(REQUIRED_VARIABLES))

    for name in ("DATABASE_URL", "MASTER_KEYS", "LOOKUP_KEY", "SIGNING_KEY"):
        assert REQUIRED_VARIABLES[name] not in printed_config


@pytest.fixture
def credential_variables(tmp_path, apple, app_store, google_play):
    variables = {
        **REQUIRED_VARIABLES,
        "APPLE_CLIENT_ID": apple.config.client_id,
        "APPLE_TEAM_ID": apple.config.team_id,
        "APPLE_KEY_ID": apple.config.key_id,
        "APP_STORE_BUNDLE_ID": app_store.config.bundle_id,
        "APP_STORE_APP_APPLE_ID": str(app_store.config.app_apple_id),
        "GOOGLE_PLAY_PACKAGE_NAME": google_play.config.package_name,
        "GOOGLE_PLAY_NOTIFICATION_EMAIL": google_play.config.notification_email,
    }
    file_contents = {
        "APPLE_PRIVATE_KEY_FILE": apple.config.private_key.encode(),
        "APP_STORE_ROOT_CERTIFICATE_FILE": app_store.config.root_certificates[0],
        "GOOGLE_PLAY_SERVICE_ACCOUNT_FILE": google_play.config.service_account_json.encode(),
    }
    for name, content in file_contents.items():
        (tmp_path / name).write_bytes(content)
        variables[name] = str(tmp_path / name)
    return variables


def test_credential_files_are_loaded(credential_variables, apple, app_store, google_play):
    config = load_config(credential_variables)

    assert config.apple_sign_in.private_key == apple.config.private_key
    assert config.app_store == app_store.config
    assert config.google_play.service_account_json == google_play.config.service_account_json


@pytest.mark.parametrize("content", [b"", b"{}", b"[]", b"\xff"])
@pytest.mark.parametrize(
    "name",
    [
        "APPLE_PRIVATE_KEY_FILE",
        "APP_STORE_ROOT_CERTIFICATE_FILE",
        "GOOGLE_PLAY_SERVICE_ACCOUNT_FILE",
    ],
)
def test_malformed_credential_file_is_named(credential_variables, tmp_path, name, content):
    (tmp_path / name).write_bytes(content)

    with pytest.raises(ConfigError, match=name):
        load_config(credential_variables)
