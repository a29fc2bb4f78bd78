from click.testing import CliRunner

from hitokoma.cli import cli
from hitokoma.encryption import Cipher


def test_generated_key_is_usable_as_a_master_key():
    cipher = Cipher(CliRunner().invoke(cli, ["generate-key"]).stdout.strip())

    assert cipher.decrypt_text(cipher.encrypt_text("海")) == "海"


def test_worker_names_the_missing_variable_instead_of_starting():
    result = CliRunner().invoke(cli, ["worker"], env={"DATABASE_URL": None})

    assert (result.exit_code, result.stderr) == (1, "Error: DATABASE_URL is not set\n")
