"""Every blueprint of the API. Importing them also declares every model."""

from hitokoma import health
from hitokoma.accounts import models as _a  # noqa: F401
from hitokoma.entries import models as _e  # noqa: F401
from hitokoma.jobs import models as _j  # noqa: F401
from hitokoma.photos import models as _p  # noqa: F401

BLUEPRINTS = [
    health.blueprint,
]
