"""The production API process: `gunicorn --workers 1 --threads 200 hitokoma.wsgi:app`."""

from datetime import UTC

from apscheduler.schedulers.background import BackgroundScheduler

from hitokoma.live.server import LiveUpdateServer
from hitokoma.production import (
    configure_garbage_collector,
    create_production_app,
    preload_language_data,
)
from hitokoma.search.index_cache import remove_expired_indexes

app = create_production_app()
preload_language_data(app)
configure_garbage_collector()
LiveUpdateServer(app).start()

scheduler = BackgroundScheduler(timezone=UTC)
scheduler.add_job(remove_expired_indexes, "interval", minutes=1)
scheduler.start()
