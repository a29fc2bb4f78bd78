"""The production API process: `gunicorn --workers 1 --threads 200 hitokoma.wsgi:app`."""

from hitokoma.live.server import LiveUpdateServer
from hitokoma.production import (
    configure_garbage_collector,
    create_production_app,
    preload_language_data,
)

app = create_production_app()
preload_language_data(app)
configure_garbage_collector()
LiveUpdateServer(app).start()
