import pytest

from hitokoma.config import OperatorConfig

OPERATOR = OperatorConfig(
    name="テスト事業者",
    email="operator@example.com",
    representative="テスト責任者",
    address="テスト県テスト市1-2-3",
    phone_number="00-0000-0000",
)


@pytest.mark.parametrize("path", ["/legal/terms", "/legal/privacy", "/legal/commerce"])
def test_page_shows_the_configured_operator(start_app, path):
    page = start_app(operator=OPERATOR).test_client().get(path).text

    assert [detail for detail in vars(OPERATOR).values() if detail not in page] == []


def test_commerce_notice_offers_omitted_details_on_request(client):
    assert client.get("/legal/commerce").text.count("ご請求があれば、遅滞なく") == 3


def test_terms_state_the_free_plans_limits(client):
    assert "写真を100枚まで保存でき、AI検索を1日5回まで" in client.get("/legal/terms").text


def test_privacy_policy_says_that_encryption_is_not_end_to_end(client):
    assert "エンドツーエンド暗号化ではありません" in client.get("/legal/privacy").text
