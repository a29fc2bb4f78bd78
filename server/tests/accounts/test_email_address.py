import pytest

from hitokoma.accounts.email_address import normalize_email
from hitokoma.accounts.errors import InvalidEmailError


@pytest.mark.parametrize(
    "typed_email",
    [
        "Haru-1@Example.COM",
        " haru-1@example.com\n",
        "\u3000haru-1 @ example.com\u3000",
        "ｈａｒｕ－１＠ｅｘａｍｐｌｅ．ｃｏｍ",
        "\u202aharu-1@\u200bexample.com\u202c",
        "haruー1@example。com",
    ],
)
def test_typed_variants_give_the_same_address(typed_email):
    assert normalize_email(typed_email) == "haru-1@example.com"


@pytest.mark.parametrize("email", ["haru+diary@example.com", "ha..ru.@mobile.example.jp"])
def test_unusual_local_part_is_kept(email):
    assert normalize_email(email) == email


@pytest.mark.parametrize(
    "typed_email",
    [
        "",
        "haru",
        "haru@example",
        "haru@example..com",
        "ha ru@example.com",
        "はる@example.com",
        "haru@example.com,aki@example.com",
        "haru@example.com\r\nBcc: aki@example.com",
        "haru\x00@example.com",
        "haru\ud800@example.com",
        "=?utf-8?q?aki?=@example.com",
        "a" * 65 + "@example.com",
        "haru@" + "example." * 31 + "com",
    ],
)
def test_anything_but_one_address_is_rejected(typed_email):
    with pytest.raises(InvalidEmailError):
        normalize_email(typed_email)
