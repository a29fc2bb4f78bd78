"""The production API process: `gunicorn --workers 1 --threads 200 hitokoma.wsgi:app`."""

from hitokoma.live.server import LiveUpdateServer
from hitokoma.production import create_production_app, preload_language_data

app = create_production_app()
preload_language_data(app)
LiveUpdateServer(app).start()
