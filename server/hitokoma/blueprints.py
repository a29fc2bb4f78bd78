"""Every blueprint of the API. Importing them also declares every model."""

from hitokoma import health
from hitokoma.accounts import session_views
from hitokoma.accounts import views as account_views
from hitokoma.archives import views as archive_views
from hitokoma.billing import views as billing_views
from hitokoma.entries import views as entry_views
from hitokoma.pages import account_deletion, apple, legal, sign_in
from hitokoma.photos import views as photo_views
from hitokoma.search import views as search_views

BLUEPRINTS = [
    health.blueprint,
    entry_views.blueprint,
    photo_views.blueprint,
    search_views.blueprint,
    session_views.blueprint,
    account_views.blueprint,
    billing_views.blueprint,
    archive_views.blueprint,
]

# HTML pages, which openapi.json does not describe.
PAGE_BLUEPRINTS = [sign_in.blueprint, apple.blueprint, account_deletion.blueprint, legal.blueprint]
