from werkzeug import Response

from hitokoma.dependencies import get_config
from hitokoma.pages.responses import create_page_blueprint, render_page
from hitokoma.photos.quota import FREE_PHOTO_LIMIT
from hitokoma.search.quota import DAILY_SEARCH_LIMIT

blueprint = create_page_blueprint("legal", __name__)


@blueprint.get("/legal/terms")
def show_terms() -> Response:
    return _render_document("legal/terms.html")


@blueprint.get("/legal/privacy")
def show_privacy_policy() -> Response:
    return _render_document("legal/privacy.html")


@blueprint.get("/legal/commerce")
def show_commerce_notice() -> Response:
    return _render_document("legal/commerce.html")


def _render_document(template_name: str) -> Response:
    return render_page(
        template_name,
        operator=get_config().operator,
        photo_limit=FREE_PHOTO_LIMIT,
        daily_search_limit=DAILY_SEARCH_LIMIT,
    )
